import { centerX, centerY, overlapX, right } from "../geometry";
import { haveSameSize } from "./lines";
import type { Line, Row, Run } from "./model";

/** How far the search for a neighbour goes, which keeps it linear on any input. */
const REACH = { rows: 4, linesPerRow: 12 };
/** From the middle of one line to the middle of the next in one block of text, at most. */
const WIDEST_PITCH_EM = 2.15;
const ALIGNED_EM = 0.5;

export interface Neighbours {
  left?: Line;
  right?: Line;
  /** The nearest line above that shares some of this line's width. */
  above?: Line;
  below?: Line;
}

export type NeighboursOf = (line: Line) => Neighbours;

function nearest(line: Line, rows: Row[]): Line | undefined {
  for (const row of rows) {
    const sharing = row.slice(0, REACH.linesPerRow).filter((other) => overlapX(line, other) > 0);
    if (sharing.length > 0)
      return sharing.reduce((a, b) => (overlapX(line, b) > overlapX(line, a) ? b : a));
  }
  return undefined;
}

export function findNeighbours(rows: Row[]): NeighboursOf {
  const neighbours = new Map<Line, Neighbours>();
  rows.forEach((row, r) => {
    const rowsAbove = rows.slice(Math.max(0, r - REACH.rows), r).reverse();
    const rowsBelow = rows.slice(r + 1, r + 1 + REACH.rows);
    row.forEach((line, i) =>
      neighbours.set(line, {
        left: row[i - 1],
        right: row[i + 1],
        above: nearest(line, rowsAbove),
        below: nearest(line, rowsBelow),
      }),
    );
  });
  return (line) => neighbours.get(line) ?? {};
}

const near = (a: number, b: number, run: Run): boolean => Math.abs(a - b) < ALIGNED_EM * run.size;
export const shareLeftEdge = (a: Run, b: Run): boolean => near(a.x, b.x, a);
export const shareRightEdge = (a: Run, b: Run): boolean => near(right(a), right(b), a);
export const shareCenter = (a: Run, b: Run): boolean => near(centerX(a), centerX(b), a);
export const isInColumnOf = (a: Run, b: Run): boolean =>
  shareLeftEdge(a, b) || shareCenter(a, b) || shareRightEdge(a, b);

/** The distance between two lines, as a multiple of the longer one's font size. */
export const pitchBetween = (above: Line, below: Line): number =>
  (centerY(below) - centerY(above)) / (above.w > below.w ? above : below).size;

/** Whether two lines are as alike and as close as those of one block of text. */
export const areStacked = (above: Line, below: Line): boolean =>
  haveSameSize(above, below) && pitchBetween(above, below) < WIDEST_PITCH_EM;
