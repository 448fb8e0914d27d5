import { THUMBNAIL_QUALITY, thumbnailGeometry } from "../thumbnailSize";
import type { Files, Thumbnailer } from "../types";
import { blobOf, bytesOf } from "./blobs";

export function createWebThumbnailer(files: Files): Thumbnailer {
  return {
    async thumbnail(imagePath) {
      const bytes = await files.read(imagePath);
      if (!bytes) throw new Error("The image copy is missing");
      const image = await createImageBitmap(blobOf(bytes));
      const { cropHeight, width, height } = thumbnailGeometry(image);
      const canvas = new OffscreenCanvas(width, height);
      try {
        const context = canvas.getContext("2d", { willReadFrequently: true });
        if (!context) throw new Error("The browser gave no canvas");
        context.fillStyle = "white";
        context.fillRect(0, 0, width, height);
        context.imageSmoothingQuality = "medium";
        context.drawImage(image, 0, 0, image.width, cropHeight, 0, 0, width, height);
        const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: THUMBNAIL_QUALITY });
        return await bytesOf(jpeg);
      } finally {
        image.close();
        // The canvas holds on to the full-size image until it is emptied.
        canvas.width = 0;
      }
    },
  };
}
