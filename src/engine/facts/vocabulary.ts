import { stemsOf } from "../topics/stems";
import { ENGLISH } from "./english";
import { KOREAN } from "./korean";
import type { FactWords, KnownLabel, Measure } from "./labels";

type Choice = (words: FactWords) => string | undefined;

const LANGUAGES = [ENGLISH, KOREAN];
const NOTHING = "(?!)";

/** The chosen pattern of every language, as alternatives. */
const patternOf = (choose: Choice): string =>
  `(?:${LANGUAGES.map((words) => choose(words) ?? NOTHING).join("|")})`;

/** The same for lists of words. English ones stand alone, while Korean ones carry particles. */
const wordsPattern = (choose: Choice): string =>
  `(?:(?<![a-z])(?:${choose(ENGLISH) ?? NOTHING})(?![a-z])|${choose(KOREAN) ?? NOTHING})`;

const anywhere = (choose: Choice): RegExp => new RegExp(wordsPattern(choose), "i");
const rightBefore = (choose: Choice): RegExp => new RegExp(`${patternOf(choose)}:? $`, "i");
const rightAfter = (choose: Choice): RegExp => new RegExp(`^${patternOf(choose)}`, "i");
const eachOf = (choose: (words: FactWords) => string[]): RegExp[] =>
  LANGUAGES.flatMap(choose).map((source) => new RegExp(source));

/** The labels that each kind of value can have, the most particular first. */
const LABELS_BY_MEASURE: Record<Measure, (keyof FactWords["cues"])[]> = {
  date: ["announcement", "deadline", "opening", "date", "time"],
  time: ["announcement", "hours", "opening", "endTime", "deadline", "time"],
  money: ["listPrice", "shipping", "deposit", "prize", "fee", "price", "discount"],
  percent: ["deposit", "discount"],
  people: ["capacity"],
  span: ["duration"],
  temperature: [],
  quantity: [],
  figure: ["shipping", "deposit", "prize", "fee", "price", "capacity", "time"],
};

const CUES = new Map(
  Object.entries(LABELS_BY_MEASURE).map(([measure, labels]) => [
    measure,
    labels.map((label) => ({
      label,
      cue: anywhere((words) => words.cues[label]),
      suffix: new RegExp(`^ ?${wordsPattern((words) => words.suffixes[label])}`, "i"),
    })),
  ]),
);
const ANY_CUE = new Map(
  [...CUES].map(([measure, cues]) => [
    measure,
    new RegExp(`(?:${cues.map(({ cue }) => cue.source).join("|") || NOTHING})[가-힣]*`, "gi"),
  ]),
);
const TIERS = Object.keys({ ...ENGLISH.tiers, ...KOREAN.tiers })
  .filter(Boolean)
  .map((tier) => ({
    tier,
    pattern: anywhere((words) => words.tiers[tier]),
  }));
const NOT_SUBJECT = new RegExp(
  `${wordsPattern((words) => [words.fillers, words.change, words.noChange, ...Object.values(words.tiers)].join("|"))}[가-힣]*`,
  "gi",
);
// Korean hints are endings, and the whole predicate goes with them.
const HINTING_WORD = new RegExp(
  `(?<![가-힣])[가-힣]{0,8}?${wordsPattern((words) => words.hint)}[가-힣]*`,
  "gi",
);
const ASIDES = new RegExp(
  patternOf((words) => words.asides),
  "gi",
);
const PROSE = new RegExp(
  patternOf((words) => words.prose),
  "i",
);
const SYNONYMS = new Map(
  LANGUAGES.flatMap((words) => words.synonyms).flatMap((group) =>
    stemsOf(group).map((stem, _, [first]) => [stem, first ?? stem] as const),
  ),
);

export const CHANGE = anywhere((words) => words.change);
export const HINT = anywhere((words) => words.hint);
export const NO_CHANGE = anywhere((words) => words.noChange);
export const CLAUSE_BREAK = new RegExp(
  `[;!?()]|, | [-–—·|/] |${patternOf((words) => words.clauseBreaks)}`,
  "i",
);
export const OUTRIGHT = rightBefore((words) => words.outright);
export const SUBJECT_FOLLOWS = rightAfter((words) => words.subjectFollows);
export const BEFORE_OLD_VALUE = rightBefore((words) => words.beforeOldValue);
export const AFTER_OLD_VALUE = rightAfter((words) => words.afterOldValue);
export const BEFORE_NEW_VALUE = rightBefore((words) => words.beforeNewValue);
export const AFTER_NEW_VALUE = rightAfter((words) => words.afterNewValue);
export const BEFORE_DIFFERENCE = rightBefore((words) => words.beforeDifference);
export const AFTER_DIFFERENCE = rightAfter((words) => words.afterDifference);
export const BEFORE_FIGURE = rightBefore((words) => words.beforeFigure);
export const AFTER_FIGURE = rightAfter((words) => words.afterFigure);
export const VAGUE_UNITS = new Map(
  LANGUAGES.flatMap((words) => Object.entries(words.vagueUnits ?? {})),
);
export const BEFORE_CHANGED_RANGE = new RegExp(
  `${patternOf((words) => words.beforeChangedRange)}$`,
  "i",
);
export const MOMENT_JOINT = new RegExp(
  `^[.,]? ?(?:${patternOf((words) => words.momentJoints)}|[@·|-])? ?$`,
  "i",
);
export const AFTER_DAY_OF_MONTH = rightAfter((words) => words.afterDayOfMonth);
export const LABEL_ENDING = new RegExp(`${patternOf((words) => words.labelEndings)}$`);
export const NAME_FILLER = new RegExp(`${patternOf((words) => words.nameFillers)}|['.]`, "g");
export const CODE = new RegExp(
  `(?<label>${wordsPattern((words) => words.codes)})${patternOf((words) => words.codeJoints)}?:? (?<value>[a-z#*]{0,12}-?\\d[\\w#*]{0,15})`,
  "i",
);
export const NAMED_PLACES = eachOf((words) => words.namedPlaces);
export const MEETING_PLACES = eachOf((words) => words.meetingPlaces);
export const PASSING_PLACES = eachOf((words) => words.passingPlaces);

/** The most words that a label has. */
export const LABEL_WORDS = 4;

export const wordsOf = (text: string): string[] =>
  text
    .replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu, "")
    .split(" ")
    .filter(Boolean);

/** Whether the words around a value are only its label. */
export const isRowLabel = (before: string, after: string): boolean =>
  wordsOf(before).length <= LABEL_WORDS &&
  wordsOf(after).length <= LABEL_WORDS &&
  !PROSE.test(`${before} ${after}`);

/** The label that the words call for, for a value of this kind. */
export const cuedLabel = (words: string, measure: Measure): KnownLabel | null =>
  CUES.get(measure)?.find(({ cue }) => cue.test(words))?.label ?? null;

export const suffixLabel = (after: string, measure: Measure): KnownLabel | null =>
  CUES.get(measure)?.find(({ suffix }) => suffix.test(after))?.label ?? null;

/** The tier that the words name. The ordinary one, such as adults or the first prize, is "". */
export const tierIn = (words: string): string =>
  TIERS.find(({ pattern }) => pattern.test(words))?.tier ?? "";

/** The stems of a text, with one stem for all the words that name one property. */
export const meaningsOf = (text: string): string[] =>
  stemsOf(text).map((stem) => SYNONYMS.get(stem) ?? stem);

const namingStems = (words: string): string[] =>
  [...new Set(meaningsOf(words.replace(HINTING_WORD, " ").replace(NOT_SUBJECT, " ")))].filter(
    (stem) => !/^\d/.test(stem),
  );

const withoutCues = (words: string, measure: Measure): string =>
  words.replace(ANY_CUE.get(measure) ?? "", " ").trimStart();

/** All that the words speak of, once what merely labels a value is taken out. */
export const contextIn = (words: string, measure: Measure): string[] =>
  namingStems(withoutCues(words, measure));

/** The same without the asides: what a value belongs to. */
export const subjectIn = (words: string, measure: Measure): string[] =>
  namingStems(withoutCues(words, measure).replace(ASIDES, " "));
