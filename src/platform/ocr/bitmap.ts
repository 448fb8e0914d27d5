import type { Size } from "../../engine/types";

/** One byte a pixel, row by row. */
export interface Bitmap extends Size {
  data: Uint8Array;
}

/** Four bytes a pixel: red, green, blue and alpha. */
export interface Rgba extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

export const createBitmap = (width: number, height: number): Bitmap => ({
  width,
  height,
  data: new Uint8Array(width * height),
});

export function toGrey({ width, height, data }: Rgba): Bitmap {
  const grey = createBitmap(width, height);
  for (let i = 0; i < grey.data.length; i++) {
    grey.data[i] = (77 * data[4 * i]! + 150 * data[4 * i + 1]! + 29 * data[4 * i + 2]!) >> 8;
  }
  return grey;
}
