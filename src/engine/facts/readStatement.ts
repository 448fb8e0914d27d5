import { fold } from "../topics/stems";
import type { KnownLabel, Measure } from "./labels";
import { type StatedValue, statedValues } from "./statedValues";
import { CHANGE, CLAUSE_BREAK, CODE, cuedLabel, PLACES, subjectIn, tierIn } from "./vocabulary";

/** The main thing that a sentence states. */
export interface Statement {
  /** The general label, where the words call for one. */
  known: KnownLabel | null;
  /** The sentence's own words for the value. */
  words: string;
  /** Stems of what the value belongs to. Empty in "Price: $5" and in "it costs $5". */
  subject: string[];
  tier: string;
  /** A label and its value, rather than prose. */
  isRow: boolean;
  isChange: boolean;
  value: string;
  start: number;
  end: number;
}

const LONGEST_STATEMENT = 400;
const LABEL_WORDS = 4;
const MEASURES_BY_WEIGHT: Measure[] = [
  "percent",
  "quantity",
  "span",
  "people",
  "time",
  "date",
  "money",
];
const BARE_LABELS: Partial<Record<Measure, KnownLabel>> = {
  money: "price",
  date: "date",
  time: "time",
};

const trimmed = (words: string): string => words.replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu, "");
const wordsOf = (text: string): string[] => trimmed(text).split(/\s+/).filter(Boolean);

function isRowLabel(before: string, after: string): boolean {
  const prose =
    /\b(?:is|are|was|be|it|i|we|you|they|the|at)\b|['’]s |[은는가을를] |[요다야래어자]\W*$|[a-z]{3}[.!]$/i;
  return (
    wordsOf(before).length <= LABEL_WORDS &&
    wordsOf(after).length <= LABEL_WORDS &&
    !prose.test(`${before} ${after}`)
  );
}

/** The words of the value's own clause, up to the neighbouring values of its kind. */
function clauseAround(
  text: string,
  value: StatedValue,
  values: StatedValue[],
): [before: string, after: string] {
  const siblings = values.filter((other) => other.measure === value.measure);
  const from = siblings.findLast((other) => other.end <= value.start)?.end ?? 0;
  const to = siblings.find((other) => other.start >= value.end)?.start ?? text.length;
  const before = text.slice(from, value.start).replace(/\(([^()]*)\)/g, "$1");
  return [
    before.split(CLAUSE_BREAK).at(-1) ?? "",
    text.slice(value.end, to).split(CLAUSE_BREAK)[0] ?? "",
  ];
}

function labelOf(
  text: string,
  value: StatedValue,
  values: StatedValue[],
  [before, after]: [string, string],
): KnownLabel | null {
  const { measure } = value;
  if (/^ off\b|^ ?할인/i.test(after) && !/^ ?할인가/.test(after)) return "discount";
  const near =
    cuedLabel(before, measure) ??
    cuedLabel(measure === "people" ? text.slice(value.start) : after, measure);
  if (near === "time" && measure === "date") return "date";
  if (near === "hours" && !value.value.includes("~"))
    return after.startsWith("까지") || /(?:until|till) $/.test(before) ? "endTime" : "opening";
  if (near) return near;
  if (measure === "date" && after.startsWith("까지") && !value.value.includes("~"))
    return "deadline";
  const isAlone = values.every((other) => other === value || other.measure !== measure);
  const hasSubject = subjectIn(before, measure).length > 0;
  return isAlone && !hasSubject ? cuedLabel(text.slice(0, value.start), measure) : null;
}

function statementAbout(
  text: string,
  value: StatedValue,
  values: StatedValue[],
  heading: string,
): Statement {
  const { measure, start, end } = value;
  const clause = clauseAround(text, value, values);
  const [before, after] = clause;
  const isRow = isRowLabel(text.slice(0, start), after);
  const isBare = !/\p{L}/u.test(text.slice(0, start) + after);
  const known =
    labelOf(text, value, values, clause) ??
    (isBare ? (cuedLabel(heading, measure) ?? BARE_LABELS[measure] ?? null) : null);
  const leading = subjectIn(before, measure);
  // "2 tbsp soy sauce" and "$15 for the gift" name their subject after the value.
  const namesAfter =
    leading.length === 0 &&
    (/^(?: each)? (?:for|of) /.test(after) ||
      (!known && !trimmed(before) && !/^[가-힣]/.test(after)));
  const subject = namesAfter ? subjectIn(after, measure) : leading;
  const ownWords =
    namesAfter || !trimmed(before)
      ? wordsOf(after).slice(0, LABEL_WORDS)
      : wordsOf(before).slice(-LABEL_WORDS);
  const countedNoun = /\d[ -]([a-z]+)$/.exec(text.slice(start, end))?.[1] ?? "";
  return {
    known: known ?? (measure === "money" && subject.length === 0 ? "price" : null),
    words: ownWords.join(" ") || countedNoun,
    subject,
    tier: tierIn(
      [
        ...wordsOf(before).slice(-LABEL_WORDS - 1),
        ...wordsOf(after).slice(0, LABEL_WORDS - 1),
      ].join(" "),
    ),
    isRow,
    isChange: CHANGE.test(text),
    value: value.value,
    start,
    end,
  };
}

function namedValue(text: string, match: RegExpExecArray, sign: "@" | "#"): Statement | null {
  const name = trimmed(match.groups?.value ?? "");
  const start = text.indexOf(name, match.index + match[0].lastIndexOf(name));
  const words = fold(name)
    .replace(/'s\b|['.]/g, "")
    .match(/[\p{L}\p{N}]+/gu)
    ?.filter((word) => word !== "the");
  if (!words?.length) return null;
  const label = match.groups?.label ?? "";
  const before =
    text
      .slice(0, match.index + label.length)
      .split(CLAUSE_BREAK)
      .at(-1) ?? "";
  return {
    known: sign === "@" ? "place" : null,
    words: label,
    subject: sign === "@" ? [] : subjectIn(before, "quantity"),
    tier: "",
    isRow: match.index === 0 && isRowLabel(text.slice(0, start), ""),
    isChange: CHANGE.test(text),
    value: sign + words.join(" "),
    start,
    end: start + name.length,
  };
}

function placeIn(text: string, values: StatedValue[]): Statement | null {
  for (const pattern of PLACES) {
    const match = pattern.exec(text);
    const place = match && namedValue(text, match, "@");
    if (
      place &&
      !values.some(
        ({ start, end }) =>
          start < place.end && place.start < end && (!place.isRow || start <= place.start),
      )
    )
      return place;
  }
  return null;
}

/** Of all that a sentence states, the value with the clearest label. */
export function readStatement(sentence: string, heading = ""): Statement | null {
  const text = sentence.slice(0, LONGEST_STATEMENT).replace(/\s/g, " ");
  const values = statedValues(text);
  const place = placeIn(text, values);
  if (place?.isRow) return place;
  let best: Statement | null = null;
  let bestWeight = -1;
  for (const value of values) {
    const statement = statementAbout(text, value, values, heading);
    const isMain =
      statement.known !== null && statement.known !== "discount" && statement.known !== "listPrice";
    const weight =
      (isMain ? 20 : statement.known ? 10 : 0) +
      MEASURES_BY_WEIGHT.indexOf(value.value.includes("°") ? "people" : value.measure);
    if (weight > bestWeight && (statement.known || statement.words))
      [best, bestWeight] = [statement, weight];
  }
  if (best?.known) return best;
  const code = CODE.exec(text);
  const isCode =
    code &&
    !values.some(({ start, end }) => start < code.index + code[0].length && code.index < end);
  return place ?? (isCode ? namedValue(text, code, "#") : best);
}
