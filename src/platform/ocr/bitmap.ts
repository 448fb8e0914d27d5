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

export function toGrey(image: Rgba): Bitmap {
  const { data } = image;
  const grey = createBitmap(image.width, image.height);
  const shades = grey.data;
  const opacity = shadePixels(new Int32Array(data.buffer, data.byteOffset, shades.length), shades);
  if (opacity < 255) flatten(shades, data);
  return grey;
}

/** Returns 255 if every pixel is opaque. */
function shadePixels(pixels: Int32Array, shades: Uint8Array): number {
  let opacity = 255;
  for (let i = 0; i < pixels.length;) {
    const pixel = pixels[i]!;
    const shade =
      (77 * (pixel & 255) + 150 * ((pixel >> 8) & 255) + 29 * ((pixel >> 16) & 255)) >> 8;
    opacity &= pixel >> 24;
    do shades[i++] = shade;
    while (i < pixels.length && pixels[i] === pixel);
  }
  return opacity;
}

/** Lays a transparent image on white or black, whichever shows what borders on its clear parts. */
function flatten(shades: Uint8Array, rgba: Rgba["data"]): void {
  const isSolid = (i: number): boolean => rgba[4 * i + 3]! >= 128;
  let lightness = 0;
  for (let i = 1; i < shades.length; i++) {
    if (isSolid(i) !== isSolid(i - 1)) lightness += shades[isSolid(i) ? i : i - 1]! - 160;
  }
  const backdrop = lightness > 0 ? 0 : 255;
  for (let i = 0; i < shades.length; i++) {
    shades[i] = backdrop + ((shades[i]! - backdrop) * rgba[4 * i + 3]!) / 255;
  }
}
