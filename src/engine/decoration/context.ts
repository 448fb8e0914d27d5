import { isWide } from "../layout/columns";
import { haveSameSize } from "../layout/lines";
import { isBulleted } from "../layout/markers";
import type { Line, Run, Screen } from "../layout/model";
import {
  areStacked,
  type NeighboursOf,
  pitchBetween,
  shareCenter,
  shareLeftEdge,
} from "../layout/neighbours";
import { hangsUnder } from "../layout/stacks";

/** Under this share of the body's size, text is an aside. */
const SMALL_TEXT = 0.9;
/** Tabs and a search field stand within this share of the span from the top. */
const TOP_DEPTH = 0.3;
const TITLE_SIZE = { ofBody: 1.1, ofSpan: 0.046 };
const FOOTNOTE_SIZE = 0.85;
const MEASURABLE_LENGTH = 5;
/** The entries of an airy list, such as a checklist, stand at most this far apart. */
const LIST_PITCH_EM = 3.2;
/** How many lines up and down a block is followed. */
const BLOCK_REACH = 4;

/** What a rule may ask about a line's surroundings. */
export interface Context {
  screen: Screen;
  neighboursOf: NeighboursOf;
}

export const isSmall = (run: Run, screen: Screen): boolean =>
  run.size < SMALL_TEXT * screen.bodySize;

/** Fields and buttons keep the platform's size, however small the body is. */
export const isTitleSized = (run: Run, screen: Screen, ofBody = TITLE_SIZE.ofBody): boolean =>
  run.size > Math.max(ofBody * screen.bodySize, TITLE_SIZE.ofSpan * screen.span);

export const isHigh = (run: Run, screen: Screen): boolean => run.y < TOP_DEPTH * screen.span;

/** Short words give a rough size, so that they pass for the same type though plainly smaller. */
const isFootnoteTo = (line: Line, other: Line): boolean =>
  line.text.length >= MEASURABLE_LENGTH && line.size < FOOTNOTE_SIZE * other.size;

const inOneBlock = (above: Line, below: Line): boolean =>
  areStacked(above, below) &&
  (shareLeftEdge(above, below) || shareCenter(above, below) || hangsUnder(above, below));

const inOneList = (above: Line, below: Line): boolean =>
  shareLeftEdge(above, below) &&
  haveSameSize(above, below) &&
  pitchBetween(above, below) < LIST_PITCH_EM;

/** The lines next to this one in its running text or list, where any word may be content. */
export function siblingsOf(line: Line, { neighboursOf }: Context): Line[] {
  const { above, below } = neighboursOf(line);
  return [
    ...(above && (inOneBlock(above, line) || inOneList(above, line)) ? [above] : []),
    ...(below && (inOneBlock(line, below) || inOneList(line, below)) ? [below] : []),
  ].filter((other) => !isFootnoteTo(line, other));
}

export const isInBulletedList = (line: Line, context: Context): boolean =>
  isBulleted(line.text) && siblingsOf(line, context).some(({ text }) => text[0] === line.text[0]);

/** Whether a line may be the last words of the line above. */
export function mayEndWrap(line: Line, { neighboursOf }: Context): boolean {
  const { above } = neighboursOf(line);
  return (
    above !== undefined &&
    inOneBlock(above, line) &&
    above.w > line.w &&
    !isFootnoteTo(line, above) &&
    isWide(above) &&
    above.tokens.length > 1 &&
    !/[.!?]$|^#/.test(above.text) &&
    !(isBulleted(above.text) && /^[A-Z]\S* \S+ \S/.test(line.text))
  );
}

/** The line and the others of its block of text. */
export function blockAround(line: Line, { neighboursOf }: Context): Line[] {
  const block = [line];
  for (const side of ["above", "below"] as const) {
    let last = line;
    for (let n = 0; n < BLOCK_REACH; n++) {
      const next = neighboursOf(last)[side];
      if (!next || !(side === "above" ? areStacked(next, last) : areStacked(last, next))) break;
      block.push((last = next));
    }
  }
  return block;
}

/** Content begins within this share of the width, and the label of a button further in. */
export const WIDEST_MARGIN = 0.13;

/** A value stands at most this far under its label. */
export const VALUE_GAP_EM = 1.2;
