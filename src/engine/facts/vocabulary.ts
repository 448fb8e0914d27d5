import { stemsOf } from "../topics/stems";
import { ENGLISH } from "./english";
import { KOREAN } from "./korean";
import type { FactWords, KnownLabel, Measure } from "./labels";

type CuedLabel = keyof FactWords["cues"];

/** English words stand alone, while Korean ones carry particles. */
const inEitherLanguage = (pick: (words: FactWords) => string | undefined): string =>
  `(?<![a-z])(?:${pick(ENGLISH) ?? "(?!)"})(?![a-z])|${pick(KOREAN) ?? "(?!)"}`;

/** The labels that each kind of value can have, the most particular first. */
const LABELS_BY_MEASURE: Record<Measure, CuedLabel[]> = {
  date: ["announcement", "deadline", "opening", "date", "time"],
  time: ["announcement", "hours", "opening", "endTime", "deadline", "time"],
  money: ["listPrice", "shipping", "deposit", "prize", "fee", "price", "discount"],
  percent: ["deposit", "discount"],
  people: ["capacity"],
  span: ["duration"],
  quantity: [],
};

const CUES = new Map(
  Object.values(LABELS_BY_MEASURE)
    .flat()
    .map((label) => [
      label,
      new RegExp(
        inEitherLanguage((words) => words.cues[label]),
        "i",
      ),
    ]),
);
const TIERS = Object.keys({ ...ENGLISH.tiers, ...KOREAN.tiers }).map(
  (tier) =>
    [
      tier,
      new RegExp(
        inEitherLanguage((words) => words.tiers[tier]),
        "i",
      ),
    ] as const,
);
const NOT_SUBJECT = new RegExp(
  `(?:${inEitherLanguage((words) => [words.fillers, words.change, ...Object.values(words.tiers)].join("|"))})[가-힣]*`,
  "gi",
);
const ASIDES = new RegExp(`${ENGLISH.asides}|${KOREAN.asides}`, "gi");
const SYNONYMS = new Map(
  [...ENGLISH.synonyms, ...KOREAN.synonyms].flatMap((group) =>
    stemsOf(group).map((stem, _, [first]) => [stem, first ?? stem] as const),
  ),
);

export const CHANGE = new RegExp(
  inEitherLanguage((words) => words.change),
  "i",
);
export const CLAUSE_BREAK = new RegExp(
  `[;!?()]|, | [-–—·|/] |${ENGLISH.clauseBreaks}|${KOREAN.clauseBreaks}`,
  "gi",
);
export const BEFORE_OLD_VALUE = new RegExp(
  `(?:${ENGLISH.beforeOldValue}|${KOREAN.beforeOldValue}):? $`,
  "i",
);
export const AFTER_OLD_VALUE = new RegExp(`^(?:${KOREAN.afterOldValue})`);
export const PLACES = [...ENGLISH.places, ...KOREAN.places].map((source) => new RegExp(source));
export const CODE = new RegExp(
  `(?<label>${inEitherLanguage((words) => words.codes)})(?:[은는이가]| is(?: now)?| (?:has )?changed to| number| no\\.)?:? (?<value>[a-z#*]{0,12}-?\\d[\\w#*]{0,15})`,
  "i",
);

/** The label that the words call for, for a value of this kind. */
export function cuedLabel(words: string, measure: Measure): KnownLabel | null {
  return LABELS_BY_MEASURE[measure].find((label) => CUES.get(label)?.test(words)) ?? null;
}

/** The tier that the words name. The ordinary one, such as adults or the first prize, is "". */
export const tierIn = (words: string): string =>
  TIERS.find(([tier, pattern]) => tier && pattern.test(words))?.[0] ?? "";

/** The stems of a text, with one stem for all the words that name one property. */
export const meaningsOf = (text: string): string[] =>
  stemsOf(text).map((stem) => SYNONYMS.get(stem) ?? stem);

const ANY_CUE = new Map(
  Object.entries(LABELS_BY_MEASURE).map(([measure, labels]) => [
    measure,
    new RegExp(
      `(?:${labels.map((label) => CUES.get(label)?.source).join("|") || "(?!)"})[가-힣]*`,
      "gi",
    ),
  ]),
);

/** What the words speak of, once all that merely labels a value is taken out. */
export function subjectIn(words: string, measure: Measure): string[] {
  const rest = words
    .replace(ANY_CUE.get(measure) ?? "", " ")
    .trimStart()
    .replace(ASIDES, " ")
    .replace(NOT_SUBJECT, " ");
  return [...new Set(meaningsOf(rest))].filter((stem) => !/^\d/.test(stem));
}
