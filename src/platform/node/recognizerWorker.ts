import { parentPort } from "node:worker_threads";

import { expose } from "comlink";
import nodeEndpoint from "comlink/dist/umd/node-adapter";

import type { ImageReader } from "../ocr/pool";
import { readImage } from "../ocr/readImage";
import { startTesseract } from "../ocr/tesseract";
import { decode } from "./decode";
import { installedAssets } from "./tesseractAssets";

const starting = startTesseract(installedAssets);

const reader: ImageReader = {
  async read(bytes) {
    const tesseract = await starting;
    return readImage(await decode(bytes), tesseract);
  },
};

expose(reader, nodeEndpoint(parentPort!));
