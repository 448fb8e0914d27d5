import { wrap } from "comlink";

import { createPooledRecognizer, type ImageReader, MAX_THREADS } from "../ocr/pool";
import type { Files, Recognizer } from "../types";

export function createWebRecognizer(files: Files): Recognizer {
  // One core is left to the screen, where there are more than two.
  const threads = Math.min(Math.max(navigator.hardwareConcurrency - 1, 2), MAX_THREADS);
  return createPooledRecognizer(files, threads, (onCrash) => {
    const worker = new Worker(`${location.origin}/ocr/worker.js`, { type: "module" });
    worker.addEventListener("error", () => onCrash(new Error("The recognizer's worker stopped")));
    return { reader: wrap<ImageReader>(worker), end: () => worker.terminate() };
  });
}
