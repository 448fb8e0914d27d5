import { isSyllable } from "../../engine/hangul";
import type { Glyph } from "./placement";
import { sum } from "./statistics";

const costOf = (glyph: Glyph): number =>
  -2 * Math.log(glyph.chance) + 0.7 * Math.min(glyph.misfit, 4);

/** From 0 to 1: how sure the model was of a character, and how well its ink bears that out. */
export const trustIn = (glyph: Glyph): number => Math.exp(-costOf(glyph) / 2);

/** The trust in some glyphs, spread over the `slices` of ink that they should account for. */
export const soundness = (glyphs: readonly Glyph[], slices: number): number =>
  sum(glyphs.map((glyph) => trustIn(glyph) * (glyph.to - glyph.from))) / slices;

/** Pools several readings of the same ink: a glyph's chance becomes its mean over all of them. */
export function vote(readings: readonly Glyph[][]): Glyph[] {
  const all = readings.flat();
  return all.map((glyph) => {
    const agreeing = all.filter(
      ({ text, from, to }) =>
        text === glyph.text &&
        2 * (Math.min(to, glyph.to) - Math.max(from, glyph.from)) > glyph.to - glyph.from,
    );
    return {
      ...glyph,
      chance: Math.min(sum(agreeing.map(({ chance }) => chance)) / readings.length, 1),
    };
  });
}

const UNREAD_SLICE = 3;
const PER_GLYPH = 0.15;
/** The English model reads any doubtful syllable as a letter or two, so a letter beside Hangul must earn its place. */
const SCRIPT_CHANGE = 0.8;

interface Way {
  cost: number;
  glyph: Glyph | null;
  previous: Way | null;
}

/** Of all the glyphs proposed for a line of `slices`, the sequence that explains its ink at the least cost. */
export function choose(proposed: readonly Glyph[], slices: number): Glyph[] {
  const endingAt: Glyph[][] = Array.from({ length: slices + 1 }, () => []);
  for (const glyph of proposed) endingAt[glyph.to]!.push(glyph);
  const cheapest = (ways: Way[]): Way => ways.reduce((a, b) => (b.cost < a.cost ? b : a));

  const waysTo: Way[][] = [[{ cost: 0, glyph: null, previous: null }]];
  for (let end = 1; end <= slices; end++) {
    const skipped = cheapest(waysTo[end - 1]!);
    const read = endingAt[end]!.map((glyph) =>
      cheapest(
        waysTo[glyph.from]!.map((previous) => ({
          cost: previous.cost + costOf(glyph) + PER_GLYPH + joinCost(previous.glyph, glyph),
          glyph,
          previous,
        })),
      ),
    );
    waysTo.push([...read, { ...skipped, cost: skipped.cost + UNREAD_SLICE }]);
  }

  const glyphs: Glyph[] = [];
  for (let way = cheapest(waysTo[slices]!); way.glyph; way = way.previous!) glyphs.push(way.glyph);
  const afterSpace = new Set(proposed.filter(({ spaced }) => spaced).map(({ from }) => from));
  return glyphs.reverse().map((glyph) => ({ ...glyph, spaced: afterSpace.has(glyph.from) }));
}

const isForeign = (text: string): boolean => /[A-Za-z|&=『「£€¥§©®¢«»{}\\]/.test(text);

function joinCost(before: Glyph | null, after: Glyph): number {
  if (!before) return 0;
  const changes =
    (isSyllable(before.text) && isForeign(after.text)) ||
    (isForeign(before.text) && isSyllable(after.text));
  return changes ? SCRIPT_CHANGE : 0;
}
