import { bottom, centerX, centerY } from "../geometry";
import type { Line, Row, Screen } from "../layout/model";
import { lettersOf } from "../lexicon/wordList";
import { findValues } from "../values/findValues";
import {
  isControl,
  isDestination,
  isLabelLike,
  isPager,
  isPrompt,
  isStamp,
  isWebAddress,
  keyboardRows,
  soundsLikeButton,
} from "./wording";

// Distances from the image's edge, as shares of its span.
const STATUS_BAR_DEPTH = 0.105;
/** From the middle of one bar to the middle of the next, at most. */
const BAR_PITCH = 0.165;
const BOTTOM_BARS_DEPTH = 0.42;
const TAB_BAR_DEPTH = 0.26;
/** Text in a bar is never as large as a page's title, against the span. */
const LARGEST_BAR_TEXT = 0.056;
const WIDEST_BAR_TITLE = 0.62;
/** A second line under a bar's title stands closer than this. */
const SUBTITLE_GAP_EM = 0.7;
const KEYS_IN_A_ROW = 6;

const STATUS_SIGNS = /\d[:.]\d\d|\d ?%|\b(?:LTE|[345]G)\b/;

function isStatusBar(row: Row, screen: Screen): boolean {
  return (
    row.every((line) => centerY(line) < STATUS_BAR_DEPTH * screen.span) &&
    row.every((line) => (line.text.match(/\p{L}/gu)?.length ?? 0) <= 12) &&
    row.some((line) => STATUS_SIGNS.test(line.text))
  );
}

const topOf = (row: Row): number => Math.min(...row.map(centerY));
const isBarWord = ({ text }: Line): boolean =>
  isControl(text) || isDestination(text) || isPrompt(text);
const statesValue = ({ text }: Line): boolean => !isStamp(text) && findValues(text).length > 0;

function fitsInBar(line: Line, screen: Screen): boolean {
  if (isWebAddress(line.text) || isBarWord(line)) return true;
  return (
    line.w < WIDEST_BAR_TITLE * screen.width &&
    line.size < LARGEST_BAR_TEXT * screen.span &&
    !/[^.][.!?,]$/.test(line.text)
  );
}

export interface TopBars {
  /** How many of the first rows are bars. */
  rowCount: number;
  /** What the bar calls the screen: a chat's name, a page's title or only the app's. */
  title: Line | null;
}

/** The status bar, and under it the address bar and the navigation bar. */
export function findTopBars(rows: Row[], screen: Screen): TopBars {
  let rowCount = rows.slice(0, 4).findLastIndex((row) => isStatusBar(row, screen)) + 1;
  let title: Line | null = null;
  // Without a status bar the image was cropped, and may begin with content.
  const [first] = rows;
  if (
    rowCount === 0 &&
    first &&
    first.length > 1 &&
    topOf(first) < STATUS_BAR_DEPTH * screen.span &&
    first.some((line) => isBarWord(line) || isPager(line.text))
  ) {
    return { rowCount: 1, title: null };
  }
  let above = rows[rowCount - 1];
  while (above) {
    const row = rows[rowCount];
    if (!row || topOf(row) - topOf(above) > BAR_PITCH * screen.span) break;
    if (!row.every((line) => fitsInBar(line, screen))) break;
    if (row.length > 1 && row.some(statesValue) && !row.some(isBarWord)) break;
    const followsAddress = above.some((line) => isWebAddress(line.text));
    if (
      followsAddress &&
      row.length === 1 &&
      !row.every((line) => isLabelLike(line.text) && line.tokens.length < 3)
    )
      break;
    rowCount++;
    above = row.some((line) => isWebAddress(line.text)) ? row : undefined;
    if (above) continue;
    title = row.find((line) => !isBarWord(line) && /\p{L}{2}/u.test(line.text)) ?? null;
    if (isSubtitle(rows[rowCount], row)) rowCount++;
  }
  return { rowCount, title };
}

function isSubtitle(row: Row | undefined, bar: Row): boolean {
  return (
    row?.every((line) =>
      bar.some(
        (title) =>
          line.y - bottom(title) < SUBTITLE_GAP_EM * title.size &&
          (line.size < 0.9 * title.size || isBarWord(line)),
      ),
    ) ?? false
  );
}

function isKeyRow(row: Row): boolean {
  const keys = row.flatMap((line) => line.tokens).filter(({ text }) => /^[a-zㄱ-ㅣ]$/i.test(text));
  const letters = lettersOf(row.map((line) => line.text).join(""));
  return (
    keys.length >= KEYS_IN_A_ROW ||
    keyboardRows.some((keyRow) => letters.includes(keyRow.slice(0, KEYS_IN_A_ROW)))
  );
}

/** The row where a keyboard begins, with its suggested words, or the number of rows. */
function findKeyboard(rows: Row[], screen: Screen): number {
  const isLow = (row: Row): boolean => topOf(row) > screen.height - screen.span;
  const [first, second] = rows.flatMap((row, i) => (isLow(row) && isKeyRow(row) ? [i] : []));
  if (first === undefined || second === undefined) return rows.length;
  const [before, keys] = [rows[first - 1], rows[first] as Row];
  const suggests =
    before &&
    before.every((line) => isLabelLike(line.text)) &&
    topOf(keys) - topOf(before) < BAR_PITCH * screen.span;
  return suggests ? first - 1 : first;
}

/** Whether a row near the bottom edge holds only tabs, buttons, a text field or an address. */
function isBottomBar(row: Row, screen: Screen, edge: number): boolean {
  const depth = (edge - topOf(row)) / screen.span;
  if (depth > BOTTOM_BARS_DEPTH) return false;
  const worded = row.filter((line) => lettersOf(line.text).length > 1);
  const isAddress = (line: Line): boolean =>
    isWebAddress(line.text) && Math.abs(centerX(line) / screen.width - 0.5) < 0.07;
  if (worded.some((line) => isPrompt(line.text))) return true;
  if (row.length > 1 && worded.some(isAddress))
    return worded.every((l) => isAddress(l) || l.text.length < 5);
  if (worded.some(statesValue)) return false;
  if (
    worded.length === 2 &&
    isControl(worded[1]?.text ?? "") &&
    soundsLikeButton(worded[0]?.text ?? "")
  )
    return true;
  if (!worded.every((line) => isLabelLike(line.text))) return false;
  if (worded.length >= 3 && depth < TAB_BAR_DEPTH) return true;
  return (
    worded.length > 1 && worded.every((line) => isBarWord(line) || soundsLikeButton(line.text))
  );
}

export interface BottomBars {
  lines: Line[];
  /** Where the keyboard begins, or else the image ends. */
  edge: number;
}

export function findBottomBars(rows: Row[], screen: Screen): BottomBars {
  const keyboard = rows.slice(findKeyboard(rows, screen));
  const edge = keyboard[0] ? topOf(keyboard[0]) : screen.height;
  const bars = rows.filter((row) => topOf(row) < edge && isBottomBar(row, screen, edge));
  return { lines: [...bars, ...keyboard].flat(), edge };
}
