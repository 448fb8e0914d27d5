import { type ImageMeta, imageMeta } from "image-meta";

import type { Size } from "../engine/types";
import { ScreenshotFailure } from "./errors";

export const MAX_IMAGE_BYTES = 50_000_000;
export const MAX_IMAGE_PIXELS = 60_000_000;
export const IMAGE_EXTENSIONS = ["png", "jpg", "webp", "gif"];

/** An image's size as stored and its true format, from its header alone. */
export function inspectImage(bytes: Uint8Array): Size & { extension: string } {
  if (bytes.length > MAX_IMAGE_BYTES) throw new ScreenshotFailure("tooLarge");
  const { type = "", width, height } = readHeader(bytes);
  if (!IMAGE_EXTENSIONS.includes(type) || !(width * height > 0))
    throw new ScreenshotFailure("notAnImage");
  if (width * height > MAX_IMAGE_PIXELS) throw new ScreenshotFailure("tooLarge");
  return { width, height, extension: type };
}

/** Any format can hold an EXIF rotation. The thumbnail shows whether this device applied one. */
export function uprightSize({ width, height }: Size, thumbnail: Uint8Array): Size {
  const shown = readHeader(thumbnail);
  const isTurned = (shown.width - shown.height) * (width - height) < 0;
  return isTurned ? { width: height, height: width } : { width, height };
}

/** Bytes that are no image have no type and no size. */
function readHeader(bytes: Uint8Array): ImageMeta {
  try {
    return imageMeta(bytes);
  } catch {
    return { width: 0, height: 0 };
  }
}
