import { patternOf } from "./patterns";

const PROSE = new RegExp(
  patternOf((words) => words.prose),
  "i",
);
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
