import { copyFile } from "node:fs/promises";
import { join } from "node:path";

import { build } from "esbuild";

import { languageDataPath } from "../../src/platform/node/languageData";
import { LANGUAGES } from "../../src/platform/ocr/languages";

/** The runtime looks for this beside the worker. */
const RUNTIME = "ort-wasm-simd-threaded.wasm";

/** Puts the recognizer's worker, its WebAssembly and the language data under `outDir/ocr/`. */
export async function writeOcrAssets(outDir: string): Promise<void> {
  const folder = join(outDir, "ocr");
  await build({
    entryPoints: [require.resolve("../../src/platform/web/recognizerWorker")],
    outfile: join(folder, "worker.js"),
    bundle: true,
    minify: true,
    format: "esm",
    target: "es2022",
    // The build for the CPU alone, which is half the size.
    alias: { "onnxruntime-web": "onnxruntime-web/wasm" },
  });
  await Promise.all([
    copyFile(require.resolve(`onnxruntime-web/${RUNTIME}`), join(folder, RUNTIME)),
    // Not named .gz, which some servers would send with an encoding that unpacks it on the way.
    ...LANGUAGES.map((language) =>
      copyFile(languageDataPath(language), join(folder, `${language}.model`)),
    ),
  ]);
}
