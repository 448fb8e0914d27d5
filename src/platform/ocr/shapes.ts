import { bottom } from "../../engine/geometry";
import { isSyllable } from "../../engine/hangul";
import type { Box } from "../../engine/types";
import { type Band, HANGUL_ABOVE, HANGUL_BELOW } from "./band";

type Range = readonly [min: number, max: number];

/** Where a character's ink lies in common typefaces, in band heights: 0 is the band's top and 1 the baseline. */
interface Shape {
  width: Range;
  top: Range;
  bottom: Range;
  height?: Range;
}

const TALL: Range = [-0.08, 0.14];
const SHORT: Range = [0.2, 0.42];
const BASELINE: Range = [0.93, 1.07];
const DESCENDER: Range = [1.13, 1.4];
const USUAL: Range = [0.42, 0.85];
const WIDE: Range = [0.75, 1.4];

const SHAPES: [characters: string, width: Range, top: Range, bottom: Range][] = [
  ["023456789bdhké£¥?", USUAL, TALL, BASELINE],
  ["1", [0.1, 0.65], TALL, BASELINE],
  ["ABEFHKLNPRSTUVXYZ&#€", [0.48, 1.1], TALL, BASELINE],
  ["CDGO", [0.6, 1.1], TALL, BASELINE],
  ["JQ", [0.25, 1.1], TALL, [0.93, 1.3]],
  ["MW%", WIDE, TALL, BASELINE],
  ["Iil!", [0.06, 0.48], TALL, BASELINE],
  ["ft", [0.25, 0.62], [-0.08, 0.25], BASELINE],
  ["j", [0.1, 0.45], TALL, DESCENDER],
  ["acenosuvxz", USUAL, SHORT, BASELINE],
  ["r", [0.25, 0.58], SHORT, BASELINE],
  ["mw", WIDE, SHORT, BASELINE],
  ["gpqy", USUAL, SHORT, DESCENDER],
  ["()[]{}", [0.12, 0.45], [-0.25, 0.1], [1.03, 1.4]],
  ["|", [0.04, 0.22], [-0.25, 0.1], [1.08, 1.4]],
  ["/\\$", [0.25, 0.8], [-0.25, 0.1], [0.95, 1.3]],
  ["@", WIDE, [-0.1, 0.2], [1, 1.35]],
  [".", [0.06, 0.3], [0.7, 0.95], BASELINE],
  [",", [0.06, 0.32], [0.7, 0.95], [1.07, 1.35]],
  [":", [0.06, 0.3], [0.15, 0.45], [0.8, 1.07]],
  [";", [0.06, 0.32], [0.15, 0.45], [1.07, 1.35]],
  ["'‘’", [0.06, 0.3], [-0.15, 0.14], [0.2, 0.5]],
  ['"“”°*', [0.25, 0.65], [-0.15, 0.2], [0.2, 0.7]],
  ["·", [0.06, 0.28], [0.35, 0.65], [0.5, 0.78]],
  ["•", [0.24, 0.6], [0.2, 0.55], [0.55, 0.9]],
  ["-", [0.25, 0.9], [0.4, 0.7], [0.5, 0.78]],
  ["—", [0.9, 1.5], [0.4, 0.7], [0.5, 0.78]],
  ["~", [0.45, 1.1], [0.3, 0.6], [0.5, 0.8]],
  ["_", [0.4, 0.9], [0.95, 1.25], [1, 1.35]],
  ["+=<>×", [0.35, 0.9], [0.1, 0.45], [0.65, 1.05]],
  ["…", [0.7, 1.4], [0.4, 0.95], [0.5, 1.07]],
];
const BY_CHARACTER = new Map(
  SHAPES.flatMap(([characters, width, top, base]) =>
    [...characters].map((character): [string, Shape] => [character, { width, top, bottom: base }]),
  ),
);

const SYLLABLE: Shape = {
  width: [0.88, 1.35],
  height: [1.12, 1.5],
  top: [-HANGUL_ABOVE - 0.1, 0.08],
  bottom: [1.04, 1 + HANGUL_BELOW + 0.1],
};
/** Such as 고 or 스, which end in a flat vowel above the baseline. */
const OPEN_SYLLABLE: Shape = {
  width: SYLLABLE.width,
  top: [SYLLABLE.top[0], 0.15],
  bottom: [0.8, SYLLABLE.bottom[1]],
};
const ANY: Shape = { width: [0.25, 1.3], top: [-0.2, 0.6], bottom: [0.5, 1.3] };

export function shapeOf(text: string): Shape {
  if (!isSyllable(text)) return BY_CHARACTER.get(text) ?? ANY;
  return /[\u1169\u116d\u1173]$/.test(text.normalize("NFD")) ? OPEN_SYLLABLE : SYLLABLE;
}

/** In band heights. Ink that is this far off costs 1. */
const TOLERANCE = 0.12;

/** How unlike a shape the ink in `box` is: 0 when it fits, and over 1 when it plainly does not. */
export function misfit(shape: Shape, box: Box, band: Band): number {
  const squared =
    (shape.height ? 3 * strayOf(box.h, shape.height, band) : 0) +
    strayOf(box.w, shape.width, band) +
    strayOf(box.y - band.top, shape.top, band) +
    strayOf(bottom(box) - band.top, shape.bottom, band);
  return squared < 1 ? squared : 2 * Math.sqrt(squared) - 1;
}

function strayOf(pixels: number, range: Range, band: Band): number {
  const value = pixels / band.height;
  // Half a pixel is lost to rounding, which matters in small text.
  const excess = (Math.max(range[0] - value, value - range[1]) - 0.5 / band.height) / TOLERANCE;
  return excess > 0 ? excess * excess : 0;
}
