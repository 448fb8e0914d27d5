import { env, InferenceSession, Tensor } from "onnxruntime-web";

import type { Bitmap } from "./bitmap";
import { INPUT, toOnnx } from "./graph";
import { INPUT_HEIGHTS, type Language } from "./languages";
import { withMemory } from "./memory";
import { readTrainedData } from "./traineddata";

/** What a model sees in one narrow slice of a line. The letter "" is no letter. */
export type Step = { letter: string; chance: number }[];

/**
 * Runs one model over one line of dark text on white, as tall as the model's input.
 * Calls must not overlap: the runtime's would share one stack.
 */
export type Networks = (language: Language, line: Bitmap) => Promise<Step[]>;

/** A less likely letter is left out of its step. */
const LEAST_CHANCE = 0.01;

/** `load` gives a language's gzipped `.traineddata` file. */
export async function startNetworks(
  load: (language: Language) => Promise<Uint8Array>,
): Promise<Networks> {
  // The pool already has a worker for each core.
  env.wasm.numThreads = 1;

  async function start(language: Language): Promise<(line: Bitmap) => Promise<Step[]>> {
    const { layers, letters } = readTrainedData(await gunzip(await load(language)));
    const session = await InferenceSession.create(toOnnx(layers, INPUT_HEIGHTS[language]), {
      // It finds nothing to gain here, and slows the start.
      graphOptimizationLevel: "disabled",
    });
    return async (line) => {
      const [chances] = Object.values(await session.run({ [INPUT]: toTensor(line) }));
      return toSteps(chances!.data as Float32Array, letters);
    };
  }
  const models = { kor: await start("kor"), eng: await start("eng") };
  return withMemory((language, line) => models[language](line));
}

async function gunzip(bytes: Uint8Array): Promise<Uint8Array> {
  const packed = new Blob([bytes as Uint8Array<ArrayBuffer>]).stream();
  const unpacked = new Response(packed.pipeThrough(new DecompressionStream("gzip")));
  return new Uint8Array(await unpacked.arrayBuffer());
}

/** With a white border of one pixel, for the filters at the edges. */
function toTensor({ width, height, data }: Bitmap): Tensor {
  const shades = new Float32Array((width + 2) * (height + 2)).fill(1);
  for (let y = 0; y < height; y++) {
    for (let x = 0, at = (y + 1) * (width + 2) + 1; x < width; x++)
      shades[at++] = data[y * width + x]! * (2 / 255) - 1;
  }
  return new Tensor(shades, [1, 1, height + 2, width + 2]);
}

function toSteps(chances: Float32Array, letters: readonly string[]): Step[] {
  const steps: Step[] = [];
  for (let at = 0; at < chances.length;) {
    const step: Step = [];
    for (const letter of letters) {
      const chance = chances[at++]!;
      if (chance >= LEAST_CHANCE) step.push({ letter, chance });
    }
    steps.push(step);
  }
  return steps;
}
