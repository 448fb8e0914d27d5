/** One row of weights for each output, as bytes with a scale for each row. A row ends in its bias. */
export interface Matrix {
  rows: number;
  columns: number;
  bytes: Int8Array;
  scales: Float32Array;
}

/** What a `.traineddata` file says of its network. */
export interface TrainedData {
  /** The weights of each layer that has any, in order. An LSTM has a matrix for each gate. */
  layers: Matrix[][];
  /** By output: a space, a character, a conjoining jamo, `NO_FINAL`, or "" for the blank. */
  letters: string[];
}

/** Stands in the place of the final consonant of a syllable that has none. */
export const NO_FINAL = "\u11a7";

// The parts of the file, by their place in its table of contents.
const NETWORK = 17;
const CHARACTER_SET = 21;
const RECODER = 22;
/** A character set opens with a space and two entries that stand for the network's blank. */
const RESERVED = 3;

export function readTrainedData(file: Uint8Array): TrainedData {
  const part = (index: number): Cursor => new Cursor(file, new Cursor(file, 4 + 8 * index).int());
  const characterSet = part(CHARACTER_SET);
  const characters = characterSet
    .text(part(RECODER).at - characterSet.at)
    .trim()
    .split("\n")
    .slice(1)
    .map((entry) => entry.slice(0, entry.indexOf(" ")));
  return { layers: readLayer(part(NETWORK)), letters: readLetters(part(RECODER), characters) };
}

/** The recoder holds, for each character, a flag, a count, and that many outputs. */
function readLetters(recoder: Cursor, characters: readonly string[]): string[] {
  const letters = [" "];
  recoder.skip(4);
  characters.forEach((character, id) => {
    const outputs = recoder.skip(1).list(() => recoder.int());
    const parts = outputs.length === 1 ? [character] : [...character.normalize("NFD"), NO_FINAL];
    if (id >= RESERVED) outputs.forEach((output, at) => (letters[output] = parts[at]!));
  });
  // The last output is the blank, which the network emits between letters.
  return [...letters, ""];
}

/** A layer holds its type, its flags and sizes, its name, and then what its type needs. */
function readLayer(file: Cursor): Matrix[][] {
  const type = file.text(file.skip(1).int());
  file.skip(file.skip(18).int());
  switch (type) {
    case "Series":
    case "XYTranspose":
    case "RTLReversed": {
      const layers = file.list(() => readLayer(file)).flat();
      // A learning rate for each of them.
      file.skip(4 * file.int());
      return layers;
    }
    case "LSTM":
    case "SummLSTM":
      file.skip(4);
      return [Array.from({ length: 4 }, () => readMatrix(file))];
    case "Tanh":
    case "Softmax":
      return [[readMatrix(file)]];
    case "Input":
    case "Convolve":
    case "Maxpool":
      file.skip(type === "Input" ? 20 : 8);
      return [];
    default:
      throw new Error("The language data holds an unknown layer");
  }
}

function readMatrix(file: Cursor): Matrix {
  const rows = file.skip(1).int();
  const columns = file.int();
  const { buffer, byteOffset, length } = file.skip(1).bytes(rows * columns);
  // The scales may be padded.
  const scales = Float32Array.from(file.list(() => file.double()).slice(0, rows));
  return { rows, columns, bytes: new Int8Array(buffer, byteOffset, length), scales };
}

class Cursor {
  private readonly view: DataView;

  constructor(
    private readonly file: Uint8Array,
    public at: number,
  ) {
    this.view = new DataView(file.buffer, file.byteOffset, file.byteLength);
  }

  skip(length: number): this {
    this.at += length;
    return this;
  }

  int(): number {
    return this.view.getInt32(this.skip(4).at - 4, true);
  }

  double(): number {
    return this.view.getFloat64(this.skip(8).at - 8, true);
  }

  bytes(length: number): Uint8Array {
    return this.file.subarray(this.at, this.skip(length).at);
  }

  text(length: number): string {
    return new TextDecoder().decode(this.bytes(length));
  }

  /** A count, and that many items. */
  list<Item>(read: () => Item): Item[] {
    return Array.from({ length: this.int() }, read);
  }
}
