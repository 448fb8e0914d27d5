import { relaxedSimd, simd } from "wasm-feature-detect";

import type { Bitmap } from "./bitmap";
import { withMemory } from "./memory";
import { openModel, outputNamed } from "./model";

export const LANGUAGES = ["kor", "eng"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Fastest first. */
export const CORES = [
  "tesseract-core-relaxedsimd-lstm",
  "tesseract-core-simd-lstm",
  "tesseract-core-lstm",
] as const;

interface BaseApi {
  Init(dataPath: null, language: string, engineMode: number, configPath: string): number;
  SetImageFile(): number;
  Recognize(monitor: null): number;
  GetHOCRText(page: number): string;
}

export interface Core {
  FS: {
    writeFile(path: string, content: Uint8Array | string): void;
    unlink(path: string): void;
  };
  TessBaseAPI: new () => BaseApi;
}

export interface TesseractAssets {
  core(name: string): Promise<Core>;
  /** The gzipped `.traineddata` file. */
  model(language: Language): Promise<Uint8Array>;
}

/** What a model sees in one narrow slice of a line. The letter "" is no letter. */
export type Step = { letter: string; chance: number }[];

/** Runs one model over one line of dark text on white, as tall as the model's input. */
export type Tesseract = (language: Language, line: Bitmap) => Step[];

const LSTM_ONLY = 1;
const RAW_LINE = 13;
/** No layout analysis and no dictionaries: only the network, with its outputs at every step. */
const CONFIG = `
tessedit_pageseg_mode ${RAW_LINE}
tessedit_do_invert 0
user_defined_dpi 300
load_system_dawg 0
load_punc_dawg 0
load_number_dawg 0
lstm_choice_mode 1
lstm_choice_iterations 0
`;

export async function startTesseract(assets: TesseractAssets): Promise<Tesseract> {
  const core = await assets.core(CORES[(await relaxedSimd()) ? 0 : (await simd()) ? 1 : 2]);
  core.FS.writeFile("/config", CONFIG);

  async function load(language: Language): Promise<{ api: BaseApi; letters: string[] }> {
    const { file, letters } = openModel(await gunzip(await assets.model(language)));
    const path = `${language}.traineddata`;
    core.FS.writeFile(path, file);
    const api = new core.TessBaseAPI();
    if (api.Init(null, language, LSTM_ONLY, "/config") !== 0) {
      throw new Error(`The ${language} language data did not load`);
    }
    core.FS.unlink(path);
    return { api, letters };
  }
  const [kor, eng] = await Promise.all([load("kor"), load("eng")]);

  return withMemory((language, line) => {
    const { api, letters } = { kor, eng }[language];
    core.FS.writeFile("/input", toPgm(line));
    if (api.SetImageFile() !== 0 || api.Recognize(null) !== 0) {
      throw new Error("Tesseract could not read a line");
    }
    return parseSteps(api.GetHOCRText(0), letters);
  });
}

async function gunzip(bytes: Uint8Array): Promise<Uint8Array> {
  const packed = new Blob([bytes as Uint8Array<ArrayBuffer>]).stream();
  const unpacked = new Response(packed.pipeThrough(new DecompressionStream("gzip")));
  return new Uint8Array(await unpacked.arrayBuffer());
}

function toPgm({ width, height, data }: Bitmap): Uint8Array {
  const header = new TextEncoder().encode(`P5 ${width} ${height} 255\n`);
  const file = new Uint8Array(header.length + data.length);
  file.set(header);
  file.set(data, header.length);
  return file;
}

/** hOCR is the only output that holds the steps. */
function parseSteps(hocr: string, letters: readonly string[]): Step[] {
  return hocr
    .split("id='timestep")
    .slice(1)
    .map((step) =>
      Array.from(step.matchAll(/x_confs (\d+)'>([^<]?)</g), ([, percent, name]) => ({
        letter: letters[outputNamed(name!)] ?? "",
        chance: (Number(percent) + 0.5) / 100,
      })),
    );
}
