import { bottom, enclose, overlapX } from "../../engine/geometry";
import type { Box } from "../../engine/types";
import { indexBoxes } from "./clusters";
import type { Mark } from "./mark";
import { mean, median, sum } from "./statistics";

/** Marks that stand in one row, with no column gap between them. */
export interface Line extends Box {
  marks: Mark[];
  badge: Mark | null;
}

export function lineOf(marks: Mark[]): Line {
  const { x, y, w, h } = enclose(marks);
  return { x, y, w, h, marks, badge: marks[0]!.badge };
}

export const merged = (lines: Line[]): Line => lineOf(lines.flatMap((line) => line.marks));

/** About two for each letter, and none for dots and bars. */
export const strokesOf = ({ marks }: Line): number =>
  sum(marks.map(({ crossings }) => (crossings > 1.2 ? crossings : 0)));

export const baselineOf = ({ marks }: Line): number => median(marks.map(bottom));

export const groundOf = ({ marks }: Line): number => median(marks.map(({ ground }) => ground));

export const calmOf = (marks: readonly Mark[]): number => mean(marks.map(({ calm }) => calm));

export const contrastOf = ({ marks }: Line): number =>
  mean(marks.map(({ ink, ground }) => Math.abs(ink - ground)));

export function inkedAlike(a: Line, b: Line): boolean {
  const contrasts = [contrastOf(a), contrastOf(b)];
  return Math.min(...contrasts) > 0.78 * Math.max(...contrasts);
}

/** Whether wide marks often stand over one another, as the parts of Hangul syllables do. */
export function isStacked({ marks, w, h }: Line): boolean {
  const search = indexBoxes(marks);
  const upper = marks.filter((mark) =>
    search(mark, 0, h).some(
      (other) => other.y >= bottom(mark) - 2 && other !== mark && overlapX(mark, other) > h / 4,
    ),
  );
  return upper.length >= Math.max(2, (0.1 * w) / h);
}
