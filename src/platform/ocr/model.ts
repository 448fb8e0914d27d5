/** A `.traineddata` file, changed so that Tesseract reports every output of its network. */
export interface OpenModel {
  file: Uint8Array;
  /** By output: a space, a character, a conjoining jamo, `NO_FINAL`, or "" for the blank. */
  letters: string[];
}

/** Stands in the place of the final consonant of a syllable that has none. */
export const NO_FINAL = "\u11a7";

// The parts of a `.traineddata` file, by their place in its table of contents.
const NETWORK = 17;
const CHARACTER_SET = 21;
const RECODER = 22;
/** A character set opens with a space and two entries that stand for the network's blank. */
const RESERVED = ["NULL", "Joined", "|Broken|0|1"];
/** The size of the last hidden layer, and a bias. */
const WEIGHTS_PER_OUTPUT = 513;
/** Three of the English model's and three of the Korean one's. */
const RAREST_SIGNS = "§™«‥`ｌ";
const FIRST_NAME = 0x100;

/** The output that Tesseract reports under `name`. */
export const outputNamed = (name: string): number =>
  name === " " ? 0 : name.charCodeAt(0) - FIRST_NAME;

/**
 * Tesseract drops the parts of a line that spell a syllable outside its character set. Here each
 * output becomes a character of its own, so that nothing is dropped.
 */
export function openModel(file: Uint8Array): OpenModel {
  const view = new DataView(file.buffer, file.byteOffset, file.byteLength);
  const offsetOf = (part: number): number => view.getUint32(4 + 8 * part, true);
  const characters = new TextDecoder()
    .decode(file.subarray(offsetOf(CHARACTER_SET), offsetOf(RECODER)))
    .trim()
    .split("\n")
    .slice(1)
    .map((entry) => entry.slice(0, entry.indexOf(" ")));
  // The last output is the blank, which the network emits between letters.
  const letters = [...readLetters(view, offsetOf(RECODER), characters), ""];

  // Tesseract splits a line at output 0 and prints no name for the last two, so rare signs go there.
  const last = letters.length - 1;
  const signs = [...RAREST_SIGNS].filter((sign) => letters.includes(sign));
  for (const output of [0, last - 1, last]) {
    const sign = signs.shift()!;
    const spare = letters.indexOf(sign);
    swapOutputs(view, offsetOf(NETWORK), letters.length, output, spare);
    [letters[output], letters[spare]] = [sign, letters[output]!];
  }

  const names = letters.slice(1, -1).map((_, at) => String.fromCharCode(FIRST_NAME + 1 + at));
  const entries = [...RESERVED, ...names].map((name) => `${name} 0 Common 0\n`);
  file.set(
    new TextEncoder().encode(`${entries.length}\n${entries.join("")}`),
    offsetOf(CHARACTER_SET),
  );
  // Its own search goes unused, so it is left one character to find: the blank, which every line has.
  writeRecoder(view, offsetOf(RECODER), [0, last, last, letters.indexOf("")]);
  return { file, letters };
}

/** The recoder holds, for each character, a flag byte, a count, and that many outputs. */
function readLetters(view: DataView, recoder: number, characters: readonly string[]): string[] {
  const letters = [" "];
  let at = recoder + 4;
  characters.forEach((character, id) => {
    const count = view.getInt32(at + 1, true);
    const parts = count === 1 ? [character] : [...character.normalize("NFD"), NO_FINAL];
    for (let i = 0; id >= RESERVED.length && i < count; i++)
      letters[view.getInt32(at + 5 + 4 * i, true)] = parts[i]!;
    at += 5 + 4 * count;
  });
  return letters;
}

function writeRecoder(view: DataView, recoder: number, outputs: readonly number[]): void {
  view.setInt32(recoder, outputs.length, true);
  outputs.forEach((output, id) => {
    const at = recoder + 4 + 9 * id;
    view.setInt8(at, 1);
    view.setInt32(at + 1, 1, true);
    view.setInt32(at + 5, output, true);
  });
}

/** The last layer holds its two sizes, a byte, a row of weights for each output, a count, and a scale for each. */
function swapOutputs(view: DataView, network: number, outputs: number, a: number, b: number): void {
  let layer = network;
  while (
    view.getInt32(layer, true) !== outputs ||
    view.getInt32(layer + 4, true) !== WEIGHTS_PER_OUTPUT
  )
    layer++;
  const weights = layer + 9;
  const scales = weights + outputs * WEIGHTS_PER_OUTPUT + 4;
  for (const [table, size] of [
    [weights, WEIGHTS_PER_OUTPUT],
    [scales, 8],
  ] as const) {
    const row = (output: number): Uint8Array =>
      new Uint8Array(view.buffer, view.byteOffset + table + output * size, size);
    const first = row(a).slice();
    row(a).set(row(b));
    row(b).set(first);
  }
}
