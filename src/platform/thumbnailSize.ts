import type { Size } from "../engine/types";

const THUMBNAIL_WIDTH = 240;
const TALLEST_RATIO = 2.2;
export const THUMBNAIL_QUALITY = 0.7;

/** The height to keep from the top of an image, and the size to scale that part to. */
export function thumbnailGeometry(image: Size): Size & { cropHeight: number } {
  const cropHeight = Math.min(image.height, Math.ceil(image.width * TALLEST_RATIO));
  const width = Math.min(image.width, THUMBNAIL_WIDTH);
  return { cropHeight, width, height: Math.max(1, Math.round((cropHeight * width) / image.width)) };
}
