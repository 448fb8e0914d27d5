import type * as ExpoImageManipulator from "expo-image-manipulator";
import type { ImageManipulatorContext, ImageRef } from "expo-image-manipulator";

import type { Disk } from "./disk";

export type ManipulatorLibrary = Pick<
  typeof ExpoImageManipulator,
  "ImageManipulator" | "SaveFormat"
>;

/** Decoded images, held on the native side. */
export interface Images {
  /**
   * Lends `work` the upright image, after an optional edit, and then frees its pixels.
   * Rejects if it does not decode.
   */
  withImage<T>(
    source: string | ImageRef,
    work: (image: ImageRef) => Promise<T>,
    edit?: (context: ImageManipulatorContext) => void,
  ): Promise<T>;
  toPng(image: ImageRef): Promise<Uint8Array>;
  toJpeg(image: ImageRef, quality: number): Promise<Uint8Array>;
}

export function createImages(
  { ImageManipulator, SaveFormat }: ManipulatorLibrary,
  disk: Disk,
): Images {
  async function encode(
    image: ImageRef,
    options: ExpoImageManipulator.SaveOptions,
  ): Promise<Uint8Array> {
    const saved = new disk.File((await image.saveAsync(options)).uri);
    try {
      return await saved.bytes();
    } finally {
      saved.delete();
    }
  }

  return {
    async withImage(source, work, edit) {
      const context = ImageManipulator.manipulate(source);
      let image: ImageRef | undefined;
      try {
        edit?.(context);
        image = await context.renderAsync();
        return await work(image);
      } finally {
        image?.release();
        context.release();
      }
    },
    toPng: (image) => encode(image, { format: SaveFormat.PNG }),
    toJpeg: (image, quality) => encode(image, { format: SaveFormat.JPEG, compress: quality }),
  };
}
