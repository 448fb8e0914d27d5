import { centerY, enclose, overlapX, overlapY, right } from "../geometry";
import type { Page } from "../types";
import { textWidth } from "./glyphs";
import type { Line, Row, Run, Token } from "./model";
import { isUsableBox, textOf, tokensOf } from "./tokens";

const MIN_CONFIDENCE = 0.5;
/** A wider gap between words parts two cells. */
const CELL_GAP_EM = 1.3;
/** Pieces closer than this are one line that the recognizer broke. */
const WORD_GAP_EM = 0.6;
/** The share of their height that two lines of one row have in common. */
const ROW_OVERLAP = 0.55;
/** Bounds the font size by the box's height, against spaced-out or misread letters. */
const SIZE_PER_HEIGHT = { least: 0.6, most: 1.7 };
/** Two font sizes within this ratio may be one. Few letters give a rougher estimate. */
const SAME_SIZE = { long: 1.16, short: 1.32 };
const SHORT_WIDTH_EM = 4;

/** A character that icons are often read as, before other words. */
const ICON_FIRST = /^[<=•©®QO] /;

/** Heights vary with the letters and the recognizer, so the size comes from the words' widths. */
const fontSizeOf = (tokens: Token[]): number =>
  tokens.reduce((sum, token) => sum + token.w, 0) /
  tokens.reduce((sum, token) => sum + textWidth(token.text), 0);

export function lineOf(tokens: Token[]): Line {
  const { x, y, w, h } = enclose(tokens);
  const text = textOf(tokens);
  // A lone first character may be an icon, a bullet or a badge, of any size.
  const words =
    tokens.length > 1 && /^[^가-힣]$/.test(tokens[0]?.text ?? "") ? tokens.slice(1) : tokens;
  const size = Math.min(
    Math.max(fontSizeOf(words), h * SIZE_PER_HEIGHT.least),
    h * SIZE_PER_HEIGHT.most,
  );
  return { x, y, w, h, tokens, text, size };
}

export function haveSameSize(a: Run, b: Run): boolean {
  const isShort = Math.min(a.w / a.size, b.w / b.size) < SHORT_WIDTH_EM;
  const ratio = Math.max(a.size / b.size, b.size / a.size);
  return ratio < (isShort ? SAME_SIZE.short : SAME_SIZE.long);
}

/** Cuts a list before each element for which `startsGroup` holds. */
export function splitBefore<T>(
  list: readonly T[],
  startsGroup: (element: T, previous: T, group: T[]) => boolean,
): T[][] {
  const groups: T[][] = [];
  for (const element of list) {
    const group = groups.at(-1);
    if (group && !startsGroup(element, group.at(-1) as T, group)) group.push(element);
    else groups.push([element]);
  }
  return groups;
}

function splitCells(tokens: Token[]): Line[] {
  const size = fontSizeOf(tokens);
  return splitBefore(tokens, (token, last) => token.x - right(last) > CELL_GAP_EM * size).map(
    lineOf,
  );
}

/** Joins the neighbours in a row for which `belongTogether` holds. */
export const joinPieces = (row: Row, belongTogether: (left: Line, next: Line) => boolean): Row =>
  splitBefore(row, (line, last) => !belongTogether(last, line)).map((pieces) =>
    pieces.length === 1 ? (pieces[0] as Line) : lineOf(pieces.flatMap((piece) => piece.tokens)),
  );

const byPosition = (a: Line, b: Line): number =>
  centerY(a) - centerY(b) ||
  a.x - b.x ||
  a.w - b.w ||
  a.h - b.h ||
  Number(a.text > b.text) - Number(a.text < b.text);

/** A recognizer that reads in strips can return one line twice. */
const repeats = (line: Line, last: Line | undefined): boolean =>
  line.text === last?.text &&
  overlapX(line, last) > line.w / 2 &&
  overlapY(line, last) > line.h / 2;

function startsRow(line: Line, last: Line, [first = last]: Line[]): boolean {
  return (
    overlapY(line, first) < ROW_OVERLAP * Math.min(line.h, first.h) ||
    overlapX(line, last) > Math.min(line.w, last.w) / 2
  );
}

/** The readable lines of a page in rows, from the top down. */
export function findRows(page: Page): Row[] {
  const lines = page.blocks.flatMap((block, index) =>
    block.confidence >= MIN_CONFIDENCE && isUsableBox(block)
      ? splitCells(tokensOf(block, index))
      : [],
  );
  const distinct = lines.sort(byPosition).filter((line, i) => !repeats(line, lines[i - 1]));
  return splitBefore(distinct, startsRow).map((row) =>
    joinPieces(
      row.sort((a, b) => a.x - b.x),
      (left, next) =>
        next.x - right(left) < WORD_GAP_EM * Math.min(left.size, next.size) &&
        haveSameSize(left, next) &&
        !ICON_FIRST.test(next.text),
    ),
  );
}

export const middleOf = (row: Row): number =>
  row.reduce((top, line) => Math.min(top, centerY(line)), Infinity);

/** The font size that half of the characters do not exceed. */
export function bodySizeOf(runs: readonly Run[]): number {
  let remaining = runs.reduce((sum, run) => sum + run.text.length, 0) / 2;
  const bySize = [...runs].sort((a, b) => a.size - b.size);
  return bySize.find((run) => (remaining -= run.text.length) <= 0)?.size ?? 0;
}
