import { readFile } from "node:fs/promises";

import type { Core, Language, TesseractAssets } from "../ocr/tesseract";

export const modelPath = (language: Language): string =>
  require.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`);

export const installedAssets: TesseractAssets = {
  core: (name) => (require(require.resolve(`tesseract.js-core/${name}`)) as () => Promise<Core>)(),
  model: (language) => readFile(modelPath(language)),
};
