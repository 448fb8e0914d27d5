import { copyFile } from "node:fs/promises";
import { join } from "node:path";

import { build } from "esbuild";

import { modelPath } from "../../src/platform/node/tesseractAssets";
import { CORES, LANGUAGES } from "../../src/platform/ocr/tesseract";

/** Puts the recognizer's worker, WebAssembly cores and language data under `outDir/ocr/`. */
export async function writeOcrAssets(outDir: string): Promise<void> {
  const folder = join(outDir, "ocr");
  await build({
    entryPoints: [require.resolve("../../src/platform/web/recognizerWorker")],
    outfile: join(folder, "worker.js"),
    bundle: true,
    minify: true,
    target: "es2022",
  });
  await Promise.all([
    ...CORES.flatMap((core) => [`${core}.js`, `${core}.wasm`]).map((name) =>
      copyFile(require.resolve(`tesseract.js-core/${name}`), join(folder, name)),
    ),
    // Not named .gz, which some servers would send with an encoding that unpacks it on the way.
    ...LANGUAGES.map((language) =>
      copyFile(modelPath(language), join(folder, `${language}.model`)),
    ),
  ]);
}
