import { OnnxGraph } from "./onnx";
import type { Matrix } from "./traineddata";

export const INPUT = "line";
/** In pixels: the side of the squares that are pooled, and so the width of one step. */
export const STEP_WIDTH = 3;

type Layers = [
  filters: Matrix,
  down: Matrix,
  forward: Matrix,
  backward: Matrix,
  wide: Matrix,
  output: Matrix,
];

/**
 * Tesseract's network as an ONNX model. It takes a line of `height` rows inside a border of one
 * pixel, from -1 for black to 1 for white, and gives each output's chance at each step.
 */
export function toOnnx(layers: readonly Matrix[][], height: number): Uint8Array {
  const [filters, down, forward, backward, wide, output] = layers.map(stacked) as Layers;
  const graph = new OnnxGraph();
  let steps = readDown(graph, findFeatures(graph, filters, height), down);
  steps = readAlong(graph, steps, forward, "forward");
  steps = readAlong(graph, steps, backward, "reverse");
  steps = readAlong(graph, steps, wide, "forward");
  return graph.encode(INPUT, toChances(graph, steps, output));
}

/** By row, step and filter. */
function findFeatures(graph: OnnxGraph, filters: Matrix, height: number): string {
  const { rows } = filters;
  // Tesseract lists a filter's pixels column by column.
  const kernels = graph.apply(
    "Transpose",
    [graph.constant(weightsOf(filters, 0, 9), rows, 1, 3, 3)],
    { perm: [0, 1, 3, 2] },
  );
  const filtered = graph.apply("Conv", [INPUT, kernels, graph.constant(biasesOf(filters), rows)]);
  const square = [STEP_WIDTH, STEP_WIDTH];
  // Tesseract pools after the tanh, which gives the same for nine times the work.
  const pooled = graph.apply("MaxPool", [filtered], { kernel_shape: square, strides: square });
  const features = graph.reshape(graph.apply("Tanh", [pooled]), rows, height / STEP_WIDTH, -1);
  return graph.apply("Transpose", [features], { perm: [1, 2, 0] });
}

/** Sums up each step's column. All columns go at once, which makes bytes faster than floats. */
function readDown(graph: OnnxGraph, features: string, gates: Matrix): string {
  const { rows, size, inputs } = sizesOf(gates);
  const bytes = (from: number, count: number): string => {
    const transposed = Int8Array.from(
      { length: count * rows },
      (_, at) => gates.bytes[(at % rows) * gates.columns + from + Math.floor(at / rows)]!,
    );
    return graph.constant(transposed, 1, count, rows);
  };
  const scaling = [
    graph.constant(gates.scales, 1, rows),
    graph.constant(new Int8Array(rows), 1, rows),
  ];
  const weights = [bytes(0, inputs), bytes(inputs, size), gateBiases(graph, gates)];
  const unused = ["", "", "", ""];
  const lastState = graph.apply(
    "DynamicQuantizeLSTM",
    [features, ...weights, ...unused, ...scaling, ...scaling],
    { hidden_size: size },
    1,
  );
  return graph.reshape(lastState, -1, 1, size);
}

function readAlong(graph: OnnxGraph, steps: string, gates: Matrix, direction: string): string {
  const { rows, size, inputs } = sizesOf(gates);
  const floats = (from: number, count: number): string =>
    graph.constant(weightsOf(gates, from, count), 1, rows, count);
  const weights = [floats(0, inputs), floats(inputs, size), gateBiases(graph, gates)];
  const states = graph.apply("LSTM", [steps, ...weights], { hidden_size: size, direction });
  return graph.reshape(states, -1, 1, size);
}

function toChances(graph: OnnxGraph, steps: string, output: Matrix): string {
  const size = output.columns - 1;
  const weights = graph.constant(weightsOf(output, 0, size), output.rows, size);
  const biases = graph.constant(biasesOf(output), output.rows);
  const scores = graph.apply("Gemm", [graph.reshape(steps, -1, size), weights, biases], {
    transB: 1,
  });
  return graph.apply("Softmax", [scores]);
}

/** An LSTM's rows weigh its inputs, then its own last state. */
const sizesOf = ({ rows, columns }: Matrix): { rows: number; size: number; inputs: number } => ({
  rows,
  size: rows / 4,
  inputs: columns - 1 - rows / 4,
});

/** ONNX has a second set for the state, which stays zero. */
function gateBiases(graph: OnnxGraph, gates: Matrix): string {
  const biases = new Float32Array(2 * gates.rows);
  biases.set(biasesOf(gates));
  return graph.constant(biases, 1, biases.length);
}

/** An LSTM's gates as one matrix, from Tesseract's order (cell, input, forget, output) to ONNX's. */
function stacked(layer: readonly Matrix[]): Matrix {
  const { rows, columns } = layer[0]!;
  const bytes = new Int8Array(layer.length * rows * columns);
  const scales = new Float32Array(layer.length * rows);
  (layer.length === 1 ? [0] : [1, 3, 2, 0]).forEach((gate, at) => {
    bytes.set(layer[gate]!.bytes, at * rows * columns);
    scales.set(layer[gate]!.scales, at * rows);
  });
  return { rows: scales.length, columns, bytes, scales };
}

const biasesOf = (matrix: Matrix): Float32Array => weightsOf(matrix, matrix.columns - 1, 1);

/** `count` columns of each row, starting at `from`. */
function weightsOf(
  { rows, columns, bytes, scales }: Matrix,
  from: number,
  count: number,
): Float32Array {
  const weights = new Float32Array(rows * count);
  for (let row = 0, at = 0; row < rows; row++) {
    for (let column = from; column < from + count; column++)
      weights[at++] = bytes[row * columns + column]! * scales[row]!;
  }
  return weights;
}
