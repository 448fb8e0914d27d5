import { overlapX, overlapY } from "../../engine/geometry";
import type { Block, Box } from "../../engine/types";
import type { Bitmap } from "./bitmap";
import { type Line, strokesOf } from "./line";
import { findLines } from "./lines";
import { findMarks } from "./marks";
import { scratch } from "./scratch";

/** Darker shades than this are taken for the photo. */
const OFF_WHITE = 205;
/** In pixels, between the points at which an image is probed for a photo. */
const PROBE = 8;
/** The confidence that a caption needs, and that a line needs to stand against one. */
const CLEAR = 0.75;

const whiteMemory = scratch(Uint8Array);

/**
 * Adds the white text on photos, whose edges run into the photo's own. It is looked for again in an
 * image of the lightest shades alone. `read` reads lines of that image.
 */
export async function withCaptions(
  blocks: Block[],
  grey: Bitmap,
  read: (lines: Line[], image: Bitmap) => Promise<Block[]>,
): Promise<Block[]> {
  if (!holdsPhoto(grey)) return blocks;
  const whites = { ...grey, data: whiteMemory(grey.data.length) };
  keepWhites(grey.data, whites.data);

  const clear = blocks.filter(({ confidence }) => confidence >= CLEAR);
  const lines = findLines(findMarks(whites).filter(({ ink, ground }) => ink - ground > 200)).filter(
    (line) =>
      line.w > 2 * line.h &&
      strokesOf(line) > 6 &&
      !clear.some((block) => shareIn(block, line) > 0.6),
  );
  const captions = (await read(lines, whites)).filter(({ confidence }) => confidence >= CLEAR);
  return [
    ...blocks.filter((block) => !captions.some((caption) => shareIn(caption, block) > 0.5)),
    ...captions,
  ];
}

function keepWhites(shades: Uint8Array, whites: Uint8Array): void {
  for (let at = 0; at < shades.length; at++)
    whites[at] = Math.min(Math.max(6 * (shades[at]! - OFF_WHITE), 0), 255);
}

/** A photo's shades change a little from point to point, and a screen's change not at all or sharply. */
function holdsPhoto({ width, height, data }: Bitmap): boolean {
  const isNear = (a: number, b: number): boolean => Math.abs(a - b) > 4 && Math.abs(a - b) < 80;
  let textured = 0;
  for (let y = 0; y + PROBE < height; y += PROBE) {
    for (let at = y * width; at + PROBE < (y + 1) * width; at += PROBE) {
      const shade = data[at]!;
      if (isNear(shade, data[at + PROBE]!) && isNear(shade, data[at + PROBE * width]!)) textured++;
    }
  }
  return textured > 0.012 * (width / PROBE) * (height / PROBE);
}

/** The share of `box` that lies in `area`. */
const shareIn = (area: Box, box: Box): number =>
  (Math.max(overlapX(area, box), 0) * Math.max(overlapY(area, box), 0)) / (box.w * box.h);
