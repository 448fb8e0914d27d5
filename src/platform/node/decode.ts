import sharp from "sharp";

import type { Picture } from "../ocr/readImage";

// The cache would keep the pixels of images that are never read again.
sharp.cache(false);

export async function decode(bytes: Uint8Array): Promise<Picture> {
  const { data, info } = await sharp(bytes, { autoOrient: true, failOn: "error" })
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width } = info;
  return {
    width,
    height: info.height,
    pixels: ({ top, height }) => ({
      width,
      height,
      data: data.subarray(4 * width * top, 4 * width * (top + height)),
    }),
  };
}
