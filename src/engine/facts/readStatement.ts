import { stemsOf } from "../topics/stems";
import { remember } from "../values/remember";
import type { KnownLabel, Measure, Statement } from "./labels";
import { codeIn, placeIn } from "./names";
import { type StatedValue, statedValues } from "./statedValues";
import {
  CHANGE,
  CLAUSE_BREAK,
  cuedLabel,
  isRowLabel,
  LABEL_ENDING,
  LABEL_WORDS,
  OUTRIGHT,
  SUBJECT_FOLLOWS,
  subjectIn,
  suffixLabel,
  tierIn,
  wordsOf,
} from "./vocabulary";

interface Clause {
  before: string;
  after: string;
}

const LONGEST_STATEMENT = 400;
const MEASURES_BY_WEIGHT: Measure[] = [
  "percent",
  "quantity",
  "span",
  "temperature",
  "people",
  "time",
  "date",
  "money",
];
const SIDE_LABELS: (KnownLabel | null)[] = ["discount", "listPrice"];

/** The words of the value's own clause, up to the neighbouring values of its kind. */
function clauseAround(text: string, value: StatedValue, values: StatedValue[]): Clause {
  const siblings = values.filter((other) => other.measure === value.measure);
  const from = siblings.findLast((other) => other.end <= value.start)?.end ?? 0;
  const to = siblings.find((other) => other.start >= value.end)?.start ?? text.length;
  const before = text.slice(from, value.start).replace(/\(([^()]*)\)/g, " $1 ");
  return {
    before: before.split(CLAUSE_BREAK).at(-1) ?? "",
    after: text.slice(value.end, to).split(CLAUSE_BREAK)[0] ?? "",
  };
}

function labelOf(
  text: string,
  value: StatedValue,
  { before, after }: Clause,
  heading: string,
): KnownLabel | null {
  const { measure, start } = value;
  const suffix = value.value.includes("~") ? null : suffixLabel(after, measure);
  if (suffix === "discount") return suffix;
  // In "16 seats" the unit is the cue.
  const cued =
    cuedLabel(before, measure) ??
    cuedLabel(measure === "people" ? text.slice(start) : after, measure) ??
    suffix;
  if (cued) return cued === "time" && measure === "date" ? "date" : cued;
  if (subjectIn(before, measure).length > 0) return null;
  if (/\p{L}/u.test(text.slice(0, start) + after)) return cuedLabel(text.slice(0, start), measure);
  return cuedLabel(heading, measure) ?? (measure === "date" || measure === "time" ? measure : null);
}

/** The words without the small ones at either end: "The battery is" labels the battery. */
function asLabel(words: string[]): string {
  const isMeaningful = (word: string): boolean => stemsOf(word).length > 0;
  return words
    .slice(words.findIndex(isMeaningful), words.findLastIndex(isMeaningful) + 1)
    .join(" ")
    .replace(LABEL_ENDING, "");
}

function statementAbout(
  text: string,
  value: StatedValue,
  values: StatedValue[],
  heading: string,
): Statement {
  const { measure, start, end } = value;
  const clause = clauseAround(text, value, values);
  const [wordsBefore, wordsAfter] = [wordsOf(clause.before), wordsOf(clause.after)];
  const known = labelOf(text, value, clause, heading);
  const leading = subjectIn(clause.before, measure);
  // "2 tbsp soy sauce" and "$15 for the gift" name their subject after the value.
  const isListed = !known && wordsBefore.length === 0 && clause.after.startsWith(" ");
  const subjectFollows = leading.length === 0 && (isListed || SUBJECT_FOLLOWS.test(clause.after));
  const subject = subjectFollows ? subjectIn(clause.after, measure) : leading;
  const [lastWords, nextWords] = [
    wordsBefore.slice(-LABEL_WORDS),
    wordsAfter.slice(0, LABEL_WORDS),
  ];
  const countedNoun = /\d[ -]([a-z]+)$/.exec(text.slice(start, end))?.[1] ?? "";
  return {
    known: known ?? (measure === "money" && subject.length === 0 ? "price" : null),
    words:
      (subjectFollows ? "" : asLabel(lastWords)) ||
      asLabel(nextWords) ||
      countedNoun ||
      lastWords.join(" "),
    subject,
    tier: tierIn(
      [...wordsBefore.slice(-LABEL_WORDS - 1), ...wordsAfter.slice(0, LABEL_WORDS - 1)].join(" "),
    ),
    isRow: isRowLabel(text.slice(0, start), clause.after),
    isOutright: OUTRIGHT.test(clause.before),
    isChange: CHANGE.test(text),
    value: value.value,
    start,
    end,
  };
}

function weightOf({ known }: Statement, { measure }: StatedValue): number {
  const clarity = known === null ? 0 : SIDE_LABELS.includes(known) ? 1 : 2;
  return clarity * MEASURES_BY_WEIGHT.length + MEASURES_BY_WEIGHT.indexOf(measure);
}

function mainStatement(sentence: string, heading: string): Statement | null {
  const text = sentence.slice(0, LONGEST_STATEMENT).replace(/\s/g, " ");
  const values = statedValues(text);
  const namedPlace = placeIn(text, values, "namedPlaces");
  if (namedPlace) return namedPlace;
  const [best] = values
    .map((value) => ({ value, statement: statementAbout(text, value, values, heading) }))
    .filter(({ statement }) => statement.known || statement.words)
    .sort((a, b) => weightOf(b.statement, b.value) - weightOf(a.statement, a.value));
  if (best?.statement.known) return best.statement;
  return placeIn(text, values, "meetingPlaces") ?? codeIn(text, values) ?? best?.statement ?? null;
}

const withoutHeading = remember((sentence) => mainStatement(sentence, ""));

/** Of all that a sentence states, the value with the clearest label. The heading labels a bare value. */
export function readStatement(sentence: string, heading = ""): Statement | null {
  const statement = withoutHeading(sentence);
  return heading && !statement?.words ? mainStatement(sentence, heading) : statement;
}
