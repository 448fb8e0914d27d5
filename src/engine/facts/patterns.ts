import { lowerCaseTest } from "../lexicon/wordList";
import { ENGLISH } from "./english";
import type { FactWords } from "./factWords";
import { KOREAN } from "./korean";

type Choice = (words: FactWords) => string | undefined;

export const LANGUAGES = [ENGLISH, KOREAN];
export const NOTHING = "(?!)";

/** The chosen pattern of every language, as alternatives. */
export const patternOf = (choose: Choice): string =>
  `(?:${LANGUAGES.map((words) => choose(words) ?? NOTHING).join("|")})`;

/** The same for lists of words. English ones stand alone, while Korean ones carry particles. */
export const wordsPattern = (choose: Choice): string =>
  `(?:(?<![a-z])(?:${choose(ENGLISH) ?? NOTHING})(?![a-z])|${choose(KOREAN) ?? NOTHING})`;

export const anywhere = (choose: Choice): ((text: string) => boolean) =>
  lowerCaseTest(wordsPattern(choose));
export const rightBefore = (choose: Choice): RegExp => new RegExp(`${patternOf(choose)}:? $`, "i");
export const rightAfter = (choose: Choice): RegExp => new RegExp(`^${patternOf(choose)}`, "i");
export const eachOf = (choose: (words: FactWords) => string[]): RegExp[] =>
  LANGUAGES.flatMap(choose).map((source) => new RegExp(source));
