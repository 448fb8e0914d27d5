import { bottom, overlapX, overlapY } from "../engine/geometry";
import type { Block, Box, Size } from "../engine/types";

export interface Strip {
  top: number;
  height: number;
}

export interface ReadStrip extends Strip {
  /** In the strip's own coordinates. */
  blocks: Block[];
}

/** Taller than any phone's screen, in image widths. */
const STRIP_ASPECT = 2.5;
/** Lines up to half this tall are whole in the strip that keeps them. */
const OVERLAP_ASPECT = 0.3;
/** A narrow image is planned as if it were this wide, so that its strips still hold whole lines. */
const MIN_WIDTH = 720;

/** One strip for a usual screenshot, and overlapping strips of equal height for a very tall one. */
export function planStrips({ width, height }: Size): Strip[] {
  const unit = Math.max(width, MIN_WIDTH);
  const tallest = Math.round(unit * STRIP_ASPECT);
  if (height <= tallest) return [{ top: 0, height }];

  const overlap = Math.round(unit * OVERLAP_ASPECT);
  const count = Math.ceil((height - overlap) / (tallest - overlap));
  const stripHeight = Math.ceil((height - overlap) / count) + overlap;
  return Array.from({ length: count }, (_, index) => ({
    top: Math.round((index * (height - stripHeight)) / (count - 1)),
    height: stripHeight,
  }));
}

/**
 * The lines of all strips in image coordinates. A line that two strips saw is taken from the one
 * in which it lies farther from the cut, and a line that only one saw is kept.
 */
export function joinStrips(strips: readonly ReadStrip[]): Block[] {
  const seen = strips.map(({ top, blocks }) => blocks.map((block) => lowered(block, top)));

  const clearance = (block: Block, index: number): number => {
    const { top, height } = strips[index]!;
    const above = index === 0 ? Infinity : block.y - top;
    const below = index === strips.length - 1 ? Infinity : top + height - bottom(block);
    return Math.min(above, below);
  };
  const isBetterSeenIn = (other: number, block: Block, index: number): boolean =>
    (seen[other] ?? []).some((rival) => {
      if (!isSameLine(block, rival)) return false;
      const lead = clearance(rival, other) - clearance(block, index);
      return lead > 0 || (lead === 0 && other < index);
    });

  return seen.flatMap((blocks, index) =>
    blocks.filter(
      (block) =>
        !isBetterSeenIn(index - 1, block, index) && !isBetterSeenIn(index + 1, block, index),
    ),
  );
}

const isSameLine = (a: Box, b: Box): boolean =>
  overlapY(a, b) > Math.min(a.h, b.h) / 2 && overlapX(a, b) > Math.min(a.w, b.w) / 2;

function lowered(block: Block, by: number): Block {
  const moved = { ...block, y: block.y + by };
  if (block.words) moved.words = block.words.map((word) => ({ ...word, y: word.y + by }));
  return moved;
}
