import { markerOf } from "./markers";
import type { Line, Row } from "./model";
import {
  areStacked,
  type NeighboursOf,
  shareCenter,
  shareLeftEdge,
  shareRightEdge,
} from "./neighbours";

/** A bullet, an emoji or a paragraph's indent shifts a line by up to this. */
const INDENT_EM = 2.2;

/** Whether `below` begins where the text after the bullet, number or label of `above` does. */
export function hangsUnder(above: Line, below: Line): boolean {
  if (shareLeftEdge(above, below)) return false;
  const isLed = markerOf(above.text) !== null || /^\S{1,2} /.test(above.text);
  return above.tokens
    .slice(1, 4)
    .some(
      (token, i) =>
        (isLed || above.tokens[i]?.text.endsWith(":")) &&
        shareLeftEdge(below, { ...below, x: token.x }),
    );
}

const areAligned = (above: Line, below: Line): boolean =>
  Math.abs(above.x - below.x) < INDENT_EM * above.size ||
  shareCenter(above, below) ||
  shareRightEdge(above, below) ||
  hangsUnder(above, below);

/** Blocks of text: runs of like lines, each close under the last. A list is one, and so is prose. */
export function findStacks(rows: Row[], neighboursOf: NeighboursOf): Line[][] {
  const stacks: Line[][] = [];
  const stackEndingIn = new Map<Line, Line[]>();
  for (const line of rows.flat()) {
    const { above } = neighboursOf(line);
    const fits = above !== undefined && areStacked(above, line) && areAligned(above, line);
    const stack = (fits && stackEndingIn.get(above)) || [];
    if (fits) stackEndingIn.delete(above);
    if (stack.length === 0) stacks.push(stack);
    stack.push(line);
    stackEndingIn.set(line, stack);
  }
  return stacks;
}
