/** What each output of a model stands for. A Hangul syllable is spelled by three outputs. */
export interface Alphabet {
  /** By output: a character, a space, a conjoining jamo, or `NO_FINAL`. */
  letters: string[];
  /** Tesseract names an output after an unrelated character; this leads back to the output. */
  outputs: Map<string, number>;
}

/** Stands in the place of the final consonant of a syllable that has none. */
export const NO_FINAL = "\u11a7";

const CHARACTER_SET = 21;
const RECODER = 22;
/** The character set opens with a space and two entries that no model emits. */
const RESERVED = 3;

/** Reads the character set and its encoding as outputs from a `.traineddata` file. */
export function readAlphabet(model: Uint8Array): Alphabet {
  const view = new DataView(model.buffer, model.byteOffset, model.byteLength);
  const offsetOf = (part: number): number => view.getUint32(4 + 8 * part, true);
  const characters = new TextDecoder()
    .decode(model.subarray(offsetOf(CHARACTER_SET), offsetOf(RECODER)))
    .trim()
    .split("\n")
    .slice(1)
    .map((entry, id) => (id === 0 ? " " : entry.slice(0, entry.indexOf(" "))));

  const letters = [" "];
  const outputs = new Map([[" ", 0]]);
  let at = offsetOf(RECODER) + 4;
  characters.forEach((character, id) => {
    const length = view.getInt32(at + 1, true);
    const parts = length === 1 ? [character] : [...character.normalize("NFD"), NO_FINAL];
    if (id >= RESERVED) {
      outputs.set(character, id - RESERVED + 1);
      for (let i = 0; i < length; i++) letters[view.getInt32(at + 5 + 4 * i, true)] = parts[i]!;
    }
    at += 5 + 4 * length;
  });
  return { letters, outputs };
}
