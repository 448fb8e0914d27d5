import type { Box } from "./types";

export const right = (box: Box): number => box.x + box.w;
export const bottom = (box: Box): number => box.y + box.h;
export const centerX = (box: Box): number => box.x + box.w / 2;
export const centerY = (box: Box): number => box.y + box.h / 2;

/** The smallest box around all of `boxes`, of which there must be at least one. */
export function enclose(boxes: readonly Box[]): Box {
  let [x, y, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const box of boxes) {
    x = Math.min(x, box.x);
    y = Math.min(y, box.y);
    maxX = Math.max(maxX, right(box));
    maxY = Math.max(maxY, bottom(box));
  }
  return { x, y, w: maxX - x, h: maxY - y };
}

/** The width that two boxes share. Negative when there is a gap between them. */
export const overlapX = (a: Box, b: Box): number =>
  Math.min(right(a), right(b)) - Math.max(a.x, b.x);

/** The height that two boxes share. Negative when there is a gap between them. */
export const overlapY = (a: Box, b: Box): number =>
  Math.min(bottom(a), bottom(b)) - Math.max(a.y, b.y);
