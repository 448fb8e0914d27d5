import type { Box, Size } from "../../engine/types";
import { type Bitmap, createBitmap } from "./bitmap";

/** The source pixels that make up one target pixel, and their weights. */
interface Taps {
  first: number;
  weights: number[];
}

/**
 * Draws the area `view` of an ink coverage as dark on white at another size.
 * Only the columns from `left` up to `right` are drawn, and the view may reach past the bitmap.
 */
export function drawScaled(
  coverage: Bitmap,
  view: Box,
  left: number,
  right: number,
  size: Size,
): Bitmap {
  const columns = tapsFor(view.x, view.w, size.width, left, right);
  const rows = tapsFor(view.y, view.h, size.height, 0, coverage.height);

  const { width, height, data } = coverage;
  const narrowed = new Float32Array(size.width * height);
  for (let x = 0; x < size.width; x++) {
    const { first, weights } = columns[x]!;
    for (let y = 0, start = first; y < height; y++, start += width) {
      let value = 0;
      for (let i = 0; i < weights.length; i++) value += weights[i]! * data[start + i]!;
      narrowed[y * size.width + x] = value;
    }
  }

  const drawn = createBitmap(size.width, size.height);
  drawn.data.fill(255);
  for (let y = 0; y < size.height; y++) {
    const { first, weights } = rows[y]!;
    for (let x = 0; x < size.width && weights.length > 0; x++) {
      const start = first * size.width + x;
      let value = 0;
      for (let i = 0; i < weights.length; i++)
        value += weights[i]! * narrowed[start + i * size.width]!;
      if (value > 0) drawn.data[y * size.width + x] = value < 255 ? 255 - value : 0;
    }
  }
  return drawn;
}

function tapsFor(start: number, length: number, count: number, min: number, max: number): Taps[] {
  const step = length / count;
  const spread = Math.max(step, 1);
  return Array.from({ length: count }, (_, index) => {
    const center = start + (index + 0.5) * step - 0.5;
    const first = Math.max(Math.ceil(center - 2 * spread), min);
    const weights: number[] = [];
    for (let at = first; at < center + 2 * spread && at < max; at++) {
      weights.push(catmullRom(Math.abs(at - center) / spread) / spread);
    }
    return { first, weights };
  });
}

const catmullRom = (t: number): number =>
  t < 1 ? (1.5 * t - 2.5) * t * t + 1 : ((2.5 - 0.5 * t) * t - 4) * t + 2;
