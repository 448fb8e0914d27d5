import { expose } from "comlink";

import type { ImageReader } from "../ocr/pool";
import { readImage } from "../ocr/readImage";
import { type Core, startTesseract } from "../ocr/tesseract";

declare function importScripts(url: string): void;
/** Defined by the core's script. */
declare function TesseractCore(): Promise<Core>;

const starting = startTesseract({
  core(name) {
    importScripts(`${name}.js`);
    return TesseractCore();
  },
  async model(language) {
    const response = await fetch(`${language}.model`);
    if (!response.ok) throw new Error(`The ${language} language data did not load`);
    return new Uint8Array(await response.arrayBuffer());
  },
});

const reader: ImageReader = {
  async read(bytes) {
    const tesseract = await starting;
    const image = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    const { width } = image;
    const canvas = new OffscreenCanvas(0, 0);
    const context = canvas.getContext("2d", { willReadFrequently: true })!;
    try {
      return readImage(
        {
          width,
          height: image.height,
          pixels({ top, height }) {
            Object.assign(canvas, { width, height });
            context.drawImage(image, 0, -top);
            return context.getImageData(0, 0, width, height);
          },
        },
        tesseract,
      );
    } finally {
      image.close();
      canvas.width = 0;
    }
  },
};

expose(reader);
