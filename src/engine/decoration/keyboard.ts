import type { Row, Screen } from "../layout/model";
import { middleOf } from "../layout/rows";
import * as en from "../lexicon/en/interface";
import * as ko from "../lexicon/ko/interface";
import { lettersOf } from "../lexicon/wordList";
import { isMessagePrompt, isSpaceKey } from "./wording/controls";
import { isLabelLike } from "./wording/phrases";

const KEYS_IN_A_ROW = 6;
// Shares of the image's span.
const KEYBOARD_DEPTH = 1;
/** From the space bar up to the first row of letters, and from there up to the suggestions. */
const LETTERS_HEIGHT = 0.46;
const SUGGESTIONS_HEIGHT = 0.165;

const DIGITS_KEY = /^(?:\??123|!#1)$/;
const LETTER_RUNS = [...en.keyboardRows, ...ko.keyboardRows].map((keys) =>
  keys.slice(0, KEYS_IN_A_ROW),
);

function isKeyRow(row: Row, fewestKeys: number): boolean {
  const tokens = row.flatMap((line) => line.tokens);
  const keys = tokens.filter(({ text }) => text.length === 1 && !/\d/.test(text));
  const letters = lettersOf(tokens.map((token) => token.text).join(""));
  return (
    (new Set(keys.map((key) => key.text)).size >= fewestKeys &&
      keys.length > tokens.length * 0.6) ||
    LETTER_RUNS.some((run) => letters.includes(run))
  );
}

/** The index of the row where a keyboard begins with its suggested words, or -1. */
export function findKeyboard(rows: Row[], { height, span }: Screen): number {
  const isLow = (row: Row): boolean => middleOf(row) > height - KEYBOARD_DEPTH * span;
  // Over a space bar, a few letters that were read, or the key for digits, are proof enough.
  const spaceBar = rows.findLast((row) => isLow(row) && row.some((line) => isSpaceKey(line.text)));
  const keyRows = rows.filter((row) => isLow(row) && isKeyRow(row, spaceBar ? 3 : KEYS_IN_A_ROW));
  const hasDigitsKey = spaceBar?.some(({ text }) => DIGITS_KEY.test(text)) === true;
  if (!hasDigitsKey && keyRows.length < (spaceBar ? 1 : 2)) return -1;
  const top = Math.min(
    keyRows[0] ? middleOf(keyRows[0]) : Infinity,
    spaceBar ? middleOf(spaceBar) - LETTERS_HEIGHT * span : Infinity,
  );
  return rows.findIndex(
    (row) =>
      middleOf(row) >= top ||
      (middleOf(row) > top - SUGGESTIONS_HEIGHT * span &&
        row.every(({ text }) => isLabelLike(text) && !isMessagePrompt(text))),
  );
}
