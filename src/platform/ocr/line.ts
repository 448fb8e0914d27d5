import { bottom, enclose } from "../../engine/geometry";
import type { Box } from "../../engine/types";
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
