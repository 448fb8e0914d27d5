import type { Language } from "../ocr/languages";

export const languageDataPath = (language: Language): string =>
  require.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`);
