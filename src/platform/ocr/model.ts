/** A `.traineddata` file, changed so that Tesseract reports every output of its network. */
export interface OpenModel {
  file: Uint8Array;
  /** By output: a space, a character, a conjoining jamo, or `NO_FINAL`. Three spell a syllable. */
  letters: string[];
}

/** Stands in the place of the final consonant of a syllable that has none. */
export const NO_FINAL = "\u11a7";

// The parts of a `.traineddata` file, by their place in its table of contents.
const NETWORK = 17;
const CHARACTER_SET = 21;
const RECODER = 22;
/** A character set opens with a space and two entries that stand for the network's blank. */
const RESERVED = 3;
/** The size of the last hidden layer, and a bias. */
const WEIGHTS_PER_OUTPUT = 513;
const FIRST_NAME = 0x100;

/** The output that Tesseract reports under `name`. */
export const outputNamed = (name: string): number =>
  name === " " ? 0 : name.charCodeAt(0) - FIRST_NAME;

/**
 * Tesseract drops the parts of a line that spell a syllable outside its character set. Here each
 * output becomes a character of its own, so that nothing is dropped and its search has little to do.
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
  const letters = readLetters(view, offsetOf(RECODER), characters);

  // Tesseract splits a line at output 0, a space, and prints the last letter, é or a final ㅎ, as a blank.
  for (const [output, spare] of [
    [0, letters.indexOf("}")],
    [letters.length - 1, letters.indexOf("\\")],
  ] as const) {
    swapOutputs(view, offsetOf(NETWORK), letters.length + 1, output, spare);
    [letters[output], letters[spare]] = [letters[spare]!, letters[output]!];
  }

  const outputs = letters.map((_, output) => output).slice(1);
  const names = [
    "NULL",
    "Joined",
    "|Broken|0|1",
    ...outputs.map((output) => String.fromCharCode(FIRST_NAME + output)),
  ];
  const entries = names.map((name) => `${name} 0 Common 0\n`).join("");
  file.set(new TextEncoder().encode(`${names.length}\n${entries}`), offsetOf(CHARACTER_SET));
  writeRecoder(view, offsetOf(RECODER), [0, letters.length, letters.length, ...outputs]);
  return { file, letters };
}

/** The recoder holds, for each character, a flag byte, a count, and that many outputs. */
function readLetters(view: DataView, recoder: number, characters: readonly string[]): string[] {
  const letters = [" "];
  let at = recoder + 4;
  characters.forEach((character, id) => {
    const count = view.getInt32(at + 1, true);
    const parts = count === 1 ? [character] : [...character.normalize("NFD"), NO_FINAL];
    for (let i = 0; id >= RESERVED && i < count; i++)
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
