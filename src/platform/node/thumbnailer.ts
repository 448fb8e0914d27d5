import sharp from "sharp";

import { THUMBNAIL_QUALITY, thumbnailGeometry } from "../thumbnailSize";
import type { Files, Thumbnailer } from "../types";

export function createNodeThumbnailer(files: Files): Thumbnailer {
  return {
    async thumbnail(imagePath) {
      const bytes = await files.read(imagePath);
      if (!bytes) throw new Error(`No such image: ${imagePath}`);
      const image = sharp(bytes, { autoOrient: true, failOn: "truncated" });
      const { width, height } = thumbnailGeometry((await image.metadata()).autoOrient);
      return image
        .resize(width, height, { fit: "cover", position: "top" })
        .flatten({ background: "white" })
        .jpeg({ quality: THUMBNAIL_QUALITY * 100 })
        .toBuffer();
    },
  };
}
