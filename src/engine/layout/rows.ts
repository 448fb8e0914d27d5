import { centerY, overlapX, overlapY, right } from "../geometry";
import { splitBefore } from "../lists";
import type { Page } from "../types";
import { fontSizeOf, haveSameSize, lineOf } from "./lines";
import type { Line, Row, Token } from "./model";
import { isUsableBox, tokensOf } from "./tokens";

const MIN_CONFIDENCE = 0.5;
/** A wider gap between words parts two cells. */
const CELL_GAP_EM = 1.3;
/** Pieces closer than this are one line that the recognizer broke. */
const WORD_GAP_EM = 0.6;
/** The share of their height that two lines of one row have in common. */
const ROW_OVERLAP = 0.55;
/** A character that icons are often read as, before other words. */
const ICON_FIRST = /^[<=•©®QO] /;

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
