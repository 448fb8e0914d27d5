import { type ImageMeta, imageMeta } from "image-meta";

import type { Size } from "../engine/types";
import { ScreenshotFailure } from "./types";

export const MAX_IMAGE_BYTES = 50_000_000;
export const MAX_IMAGE_PIXELS = 60_000_000;
const FORMATS = ["png", "jpg", "webp", "gif"];
/** EXIF orientations from 5 up turn the image on its side. */
const FIRST_SIDEWAYS_ORIENTATION = 5;

/** An image's upright size and true format, from its header alone. */
export function inspectImage(bytes: Uint8Array): Size & { extension: string } {
  if (bytes.length > MAX_IMAGE_BYTES) throw new ScreenshotFailure("tooLarge");
  const { type = "", width, height, orientation = 1 } = readHeader(bytes);
  if (!FORMATS.includes(type) || !(width * height > 0)) throw new ScreenshotFailure("notAnImage");
  if (width * height > MAX_IMAGE_PIXELS) throw new ScreenshotFailure("tooLarge");
  return orientation >= FIRST_SIDEWAYS_ORIENTATION
    ? { width: height, height: width, extension: type }
    : { width, height, extension: type };
}

function readHeader(bytes: Uint8Array): ImageMeta {
  try {
    return imageMeta(bytes);
  } catch {
    throw new ScreenshotFailure("notAnImage");
  }
}
