import { bottom, right } from "../../engine/geometry";
import { isSyllable } from "../../engine/hangul";
import type { Box } from "../../engine/types";
import type { Band } from "./band";
import type { Guess } from "./guesses";
import { misfit, shapeOf } from "./shapes";

/** The slices `from` up to `to` of a line. */
export interface Stretch {
  from: number;
  to: number;
}

/** A recognized character on its ink. */
export interface Glyph extends Box, Stretch {
  text: string;
  chance: number;
  spaced: boolean;
  /** How badly the ink suits the character. */
  misfit: number;
}

interface Path {
  cost: number;
  glyph: Glyph | null;
  previous: Path | null;
}

/** In band heights: how far from its ink a model may place a character, and the widest of them. */
const DRIFT = 1.1;
const WIDEST = 1.9;
const CUT_THROUGH_INK = 0.35;
const UNREAD_SLICE = 0.55;
const UNREAD_SPECK = 0.2;

/**
 * Lays guesses on a stretch of slices, in order, so that each covers ink of its own shape.
 * A guess that no ink accounts for is left out, and ink that no guess accounts for is left bare.
 */
export function place(
  guesses: readonly Guess[],
  slices: readonly Box[],
  { from, to }: Stretch,
  band: Band,
): Glyph[] {
  // The best way to have placed the guesses so far, by the slice at which it ends.
  let paths = new Map<number, Path>([[from, { cost: 0, glyph: null, previous: null }]]);
  const offer = (into: Map<number, Path>, end: number, path: Path, extra: number): void => {
    const cost = path.cost + extra;
    if (cost < (into.get(end)?.cost ?? Infinity))
      into.set(end, { cost, glyph: path.glyph, previous: path.previous });
  };
  const skipUntil = (x: number): void => {
    for (let at = Math.min(...paths.keys()); at < to && slices[at]!.x < x; at++) {
      const path = paths.get(at);
      const isSpeck = slices[at]!.h < 0.4 * band.height;
      if (path) offer(paths, at + 1, path, isSpeck ? UNREAD_SPECK : UNREAD_SLICE);
    }
  };
  const cutCost = (at: number): number =>
    at > from && at < to && right(slices[at - 1]!) === slices[at]!.x ? CUT_THROUGH_INK : 0;

  for (const guess of guesses) {
    const reach = DRIFT * band.height;
    const shape = shapeOf(guess.text);
    const hasParts = isSyllable(guess.text) || /[^\w.,]/.test(guess.text);
    // Sure punctuation often lies in its neighbour's columns, where no ink seems to suit it.
    const omission = (/[.,'’]/.test(guess.text) && guess.chance > 0.85 ? 5 : 3) * guess.chance;
    skipUntil(guess.x + reach);
    const next = new Map<number, Path>();
    const latest = Math.max(...paths.keys());
    for (const [start, path] of paths) {
      if (start < latest && slices[start]!.x < guess.x - reach - WIDEST * band.height) continue;
      offer(next, start, path, omission);
      if (start === to || slices[start]!.x > guess.x + reach) continue;

      const { x } = slices[start]!;
      let top = slices[start]!.y;
      let base = top;
      let gaps = 0;
      for (let end = start + 1; end <= to; end++) {
        const slice = slices[end - 1]!;
        if (end > start + 1) {
          if (right(slice) - x > WIDEST * band.height) break;
          const gap = (slice.x - right(slices[end - 2]!)) / band.height;
          if (gap > 0)
            gaps += (hasParts ? 0 : 0.4) + 12 * Math.max(gap - (hasParts ? 0.25 : 0.05), 0);
        }
        top = Math.min(top, slice.y);
        base = Math.max(base, bottom(slice));
        const w = right(slice) - x;
        const distance = (x + w / 2 - guess.x) / band.height;
        const beforeShape =
          path.cost + gaps + cutCost(start) + cutCost(end) + 2 * distance * distance;
        const toBeat = next.get(end)?.cost ?? Infinity;
        if (beforeShape >= toBeat) continue;
        const box = { x, y: top, w, h: base - top };
        const unfit = misfit(shape, box, band) + gaps;
        const cost = beforeShape + Math.min(unfit, 1 + unfit / 4);
        if (cost >= toBeat) continue;
        const { text, chance, spaced } = guess;
        const glyph = {
          x,
          y: top,
          w,
          h: box.h,
          text,
          chance,
          spaced,
          from: start,
          to: end,
          misfit: unfit,
        };
        next.set(end, { cost, glyph, previous: path });
      }
    }
    paths = next;
  }
  skipUntil(Infinity);

  const glyphs: Glyph[] = [];
  for (let path = paths.get(to); path?.glyph; path = path.previous!) glyphs.push(path.glyph);
  return glyphs.reverse();
}
