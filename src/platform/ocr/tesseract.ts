import { gunzipSync } from "fflate";
import { relaxedSimd, simd } from "wasm-feature-detect";

import type { Bitmap } from "./bitmap";

export const LANGUAGES = ["kor", "eng"] as const;
export type Language = (typeof LANGUAGES)[number];

export const CORES = [
  "tesseract-core-relaxedsimd-lstm",
  "tesseract-core-simd-lstm",
  "tesseract-core-lstm",
] as const;

interface BaseApi {
  Init(dataPath: null, language: string, engineMode: number): number;
  SetVariable(name: string, value: string): boolean;
  SetImageFile(): number;
  Recognize(monitor: null): number;
  GetJSONText(): string;
}

export interface Core {
  FS: { writeFile(path: string, bytes: Uint8Array): void };
  TessBaseAPI: new () => BaseApi;
}

export interface TesseractAssets {
  core(name: string): Promise<Core>;
  /** The gzipped model. */
  model(language: Language): Promise<Uint8Array>;
}

export type Tesseract = (image: Bitmap) => string;

export async function startTesseract(assets: TesseractAssets): Promise<Tesseract> {
  const core = await assets.core(CORES[(await relaxedSimd()) ? 0 : (await simd()) ? 1 : 2]);
  for (const language of LANGUAGES) {
    core.FS.writeFile(`${language}.traineddata`, gunzipSync(await assets.model(language)));
  }
  const api = new core.TessBaseAPI();
  if (api.Init(null, "kor+eng", 1) !== 0) throw new Error("The language data did not load");
  api.SetVariable("tessedit_pageseg_mode", "11");
  return ({ width, height, data }) => {
    const header = new TextEncoder().encode(`P5 ${width} ${height} 255\n`);
    const file = new Uint8Array(header.length + data.length);
    file.set(header);
    file.set(data, header.length);
    core.FS.writeFile("/input", file);
    api.SetImageFile();
    api.Recognize(null);
    return api.GetJSONText();
  };
}
