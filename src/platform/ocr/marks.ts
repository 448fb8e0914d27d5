import { bottom, centerX, centerY, right } from "../../engine/geometry";
import type { Box } from "../../engine/types";
import type { Bitmap } from "./bitmap";
import { indexBoxes } from "./clusters";
import { isInverse, type Mark, measure } from "./mark";
import { traceOutlines } from "./outlines";

const FAINTEST_INK = 28;
/** In shorter sides of the image, but never less than `TALLEST_IN_PIXELS`. */
const TALLEST = 0.25;
const TALLEST_IN_PIXELS = 200;
const RAYS = [-1, 0, 1]
  .flatMap((dx) => [-1, 0, 1].map((dy) => ({ dx, dy })))
  .filter(({ dx, dy }) => dx || dy);

/** The marks that may be text: without the holes of letters, or the buttons and bubbles around them. */
export function findMarks(grey: Bitmap): Mark[] {
  const { outlines, labels } = traceOutlines(grey);
  const tallest = Math.max(Math.min(grey.width, grey.height) * TALLEST, TALLEST_IN_PIXELS);
  const marks = outlines
    .filter(({ w, h }) => h <= tallest && w >= 2 && h >= 2 && w + h > 4)
    .map((outline) => measure(outline, grey, labels))
    .filter(({ ink, ground }) => ink !== ground);

  const encloses = (outer: Mark, inner: Mark): boolean =>
    RAYS.every(({ dx, dy }) => {
      let x = Math.floor(centerX(inner));
      let y = Math.floor(centerY(inner));
      while (x >= outer.x && x < right(outer) && y >= outer.y && y < bottom(outer)) {
        const at = y * grey.width + x;
        // A diagonal ray could slip between two pixels of a thin outline.
        if (labels[at] === outer.label || labels[at + dx] === outer.label) return true;
        x += dx;
        y += dy;
      }
      return false;
    });

  // A button or a badge reaches the middle of each side of its box, unlike a ㅍ or a bold 4.
  const isConvex = ({ label, x, y, w, h }: Mark): boolean => {
    const passes = (from: number, stride: number): boolean =>
      [0, 1, 2].some((i) => labels[from + i * stride] === label);
    const middle = (y + (h >> 1)) * grey.width + x;
    return w > 2 * h || (passes(middle, 1) && passes(middle + w - 1, -1));
  };

  const search = indexBoxes(marks);
  const dropped = new Set<Mark>();
  for (const outer of marks) {
    if (outer.h < 8) continue;
    const held = search(outer).filter((inner) => holds(outer, inner));
    if (isFrame(outer, held)) dropped.add(outer);
    const inside = held.filter((inner) => encloses(outer, inner));
    if (inside.some((inner) => isContent(inner, outer)) && isConvex(outer)) {
      dropped.add(outer);
      if (outer.w > 1.25 * outer.h || outer.h > 1.25 * outer.w) continue;
      for (const inner of inside) inner.badge ??= outer;
    } else {
      for (const inner of inside) if (isInverse(inner, outer)) dropped.add(inner);
    }
  }
  return marks.filter(
    (mark) => !dropped.has(mark) && Math.abs(mark.ink - mark.ground) >= FAINTEST_INK,
  );
}

const holds = (outer: Box, inner: Box): boolean =>
  inner.x > outer.x &&
  inner.y > outer.y &&
  right(inner) < right(outer) &&
  bottom(inner) < bottom(outer);

/** A banner or a bubble around words, even where the screen's edge leaves its outline open. */
const isFrame = (outer: Mark, held: readonly Mark[]): boolean =>
  (outer.fill < 0.2 || outer.fill > 0.65) &&
  outer.w > 2 * outer.h &&
  held.filter(({ h, crossings }) => h < 0.55 * outer.h && crossings > 1.3).length >= 3;

/** Tells a label on a button, or a digit in a ring, from the hole of a letter. */
function isContent(inner: Mark, outer: Mark): boolean {
  if (inner.h < 7) return false;
  // No letter with a hole is as solid as a bubble, or as thin as a card's border.
  if (
    inner.crossings > 1.25 &&
    inner.fill < 0.7 &&
    (outer.fill > 0.8 || (inner.h < 0.25 * outer.h && !isInverse(inner, outer)))
  )
    return true;
  if (outer.w < 0.8 * outer.h) return false;
  if (!isInverse(inner, outer)) return inner.h > 0.3 * outer.h || inner.crossings > 1.2;
  if (outer.fill < 0.6) return false;
  if (inner.crossings > 1.25 && inner.fill < 0.78)
    return inner.h > 0.3 * outer.h || outer.crossings < 1.8 || outer.w > 2 * outer.h;
  const isCentered = Math.abs(centerX(inner) - centerX(outer)) < 0.1 * outer.w;
  const isLikeOne =
    inner.w < (inner.fill < 0.6 ? 0.85 : 0.65) * inner.h &&
    inner.w * inner.h * inner.fill < 0.1 * outer.w * outer.h;
  return isCentered && isLikeOne && inner.h > 0.28 * outer.h && outer.w < 1.25 * outer.h;
}
