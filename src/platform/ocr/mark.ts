import { bottom, right } from "../../engine/geometry";
import type { Box } from "../../engine/types";
import type { Bitmap } from "./bitmap";
import type { Outline } from "./outlines";

/** A letter, a part of one, or a few that touch. Some icons and specks pass for marks too. */
export interface Mark extends Outline {
  /** The shades of the mark and of what it lies on. */
  ink: number;
  ground: number;
  /** The share of its surroundings that is plain ground. Low in photos. */
  calm: number;
  /** The share of its box that is inked. */
  fill: number;
  /** The share of its box that is neither ink, ground nor an edge. High in emoji and photos. */
  shading: number;
  /** How many strokes a row or a column crosses on average. About 1 for a blob or a bar. */
  crossings: number;
  /** The same for rows alone. It grows with each letter that touches the next. */
  stems: number;
  /** The small circle or square around it, as on a step's number. */
  badge: Mark | null;
}

/** Whether `inner` lies on `outer` itself, as a hole or a button's label does, or on its ground. */
export const isInverse = (inner: Mark, outer: Mark): boolean =>
  Math.abs(inner.ground - outer.ground) > Math.abs(inner.ground - outer.ink);

export function measure(outline: Outline, grey: Bitmap, labels: Int32Array): Mark {
  const { width, data } = grey;
  const { label, x, y, w, h } = outline;
  const around = surroundings(outline, grey).sort();
  const ground = around[around.length >> 1]!;

  let darkest = 255;
  let lightest = 0;
  for (let row = y; row < y + h; row++) {
    for (let at = row * width + x, end = at + w; at < end; at++) {
      const shade = data[at]!;
      if (shade < darkest) darkest = shade;
      if (shade > lightest) lightest = shade;
    }
  }
  const ink = ground - darkest > lightest - ground ? darkest : lightest;
  const contrast = Math.abs(ink - ground);

  // An outline starts one pixel before its ink.
  let inked = 0;
  let shaded = 0;
  let rowStarts = 0;
  let columnStarts = 0;
  const isInk = (at: number): boolean => 2 * Math.abs(data[at]! - ink) < contrast;
  for (let row = y + 1; row < y + h; row++) {
    for (let at = row * width + x + 1, end = at + w - 1; at < end; at++) {
      const distance = Math.abs(data[at]! - ink);
      if (
        labels[at] === 0 &&
        3.3 * distance > contrast &&
        5 * Math.abs(data[at]! - ground) > contrast
      )
        shaded++;
      if (2 * distance >= contrast) continue;
      inked++;
      if (!isInk(at - 1)) rowStarts++;
      if (!isInk(at - width)) columnStarts++;
    }
  }
  let plain = 0;
  for (const shade of around) if (6 * Math.abs(shade - ground) <= contrast) plain++;

  const area = (w - 1) * (h - 1);
  return {
    label,
    x,
    y,
    w,
    h,
    ink,
    ground,
    calm: plain / around.length,
    fill: inked / area,
    shading: shaded / area,
    crossings: Math.max(rowStarts / (h - 1), columnStarts / (w - 1)),
    stems: rowStarts / (h - 1),
    badge: null,
  };
}

/** The shades on a frame just outside the box. */
function surroundings(box: Box, { width, height, data }: Bitmap): Uint8Array {
  const left = Math.max(box.x - 1, 0);
  const top = Math.max(box.y - 1, 0);
  const last = Math.min(right(box) + 1, width - 1);
  const lowest = Math.min(bottom(box) + 1, height - 1);
  const shades = new Uint8Array(2 * (last - left + lowest - top));
  let count = 0;
  for (let x = left; x < last; x++) {
    shades[count++] = data[top * width + x]!;
    shades[count++] = data[lowest * width + x + 1]!;
  }
  for (let y = top; y < lowest; y++) {
    shades[count++] = data[(y + 1) * width + left]!;
    shades[count++] = data[y * width + last]!;
  }
  return shades;
}
