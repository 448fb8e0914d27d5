import { availableParallelism } from "node:os";
import { Worker } from "node:worker_threads";

import { wrap } from "comlink";
import nodeEndpoint from "comlink/dist/umd/node-adapter";
// sharp must load on the main thread first, or its libraries unload with the first worker to end.
import "sharp";

import { createPooledRecognizer, type ImageReader } from "../ocr/pool";
import type { Files, Recognizer } from "../types";

const MAX_THREADS = 4;

export function createNodeRecognizer(files: Files): Recognizer {
  return createPooledRecognizer(files, Math.min(availableParallelism(), MAX_THREADS), (onCrash) => {
    const worker = new Worker(require.resolve("./recognizerWorker"), {
      execArgv: ["--require", require.resolve("tsx/cjs")],
    });
    worker.on("error", onCrash);
    return { reader: wrap<ImageReader>(nodeEndpoint(worker)), end: () => worker.terminate() };
  });
}
