import { overlapY, right } from "../../engine/geometry";
import type { Bitmap } from "./bitmap";
import { cluster } from "./clusters";
import { contrastOf, groundOf, inkedAlike, type Line, merged } from "./line";

/** In line heights: an emoji with a space on each side. */
const WIDEST_BRIDGE = 2.3;
/** The share of the gap that an emoji covers, and a line icon or a table's border does not. */
const COVERED = 0.35;

/** Rejoins the parts of a line around an emoji, which would otherwise pass for a column gap. */
export function joinAcrossEmoji(lines: readonly Line[], grey: Bitmap): Line[] {
  return cluster(lines, (line, search) =>
    search(line, WIDEST_BRIDGE * line.h).filter(
      (next) => continues(line, next) && isCovered(line, next, grey),
    ),
  ).map(merged);
}

const continues = (line: Line, next: Line): boolean =>
  next.x > right(line) + line.h &&
  line.badge === next.badge &&
  overlapY(line, next) > 0.7 * Math.max(line.h, next.h) &&
  Math.min(line.marks.length, next.marks.length) > 1 &&
  inkedAlike(line, next) &&
  Math.abs(groundOf(line) - groundOf(next)) < 0.05 * contrastOf(line);

/** Whether something solid stands in the gap, clear of both sides, unlike the page between two chips. */
function isCovered(line: Line, next: Line, { width, data }: Bitmap): boolean {
  const ground = groundOf(line);
  const coverOf = (from: number, to: number, top: number, height: number): number => {
    let covered = 0;
    for (let y = top; y < top + height; y++) {
      for (let x = from; x < to; x++) if (Math.abs(data[y * width + x]! - ground) > 24) covered++;
    }
    return covered / ((to - from) * height);
  };
  const above = Math.round(line.y - 0.35 * line.h);
  return (
    coverOf(right(line), next.x, line.y, line.h) > COVERED &&
    coverOf(right(line), next.x, above, 1) < 0.1
  );
}
