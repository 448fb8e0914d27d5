import { enclose, right } from "../../engine/geometry";
import { isSyllable } from "../../engine/hangul";
import type { Box } from "../../engine/types";
import type { Band } from "./band";
import { fillOf, type Ink, isInkedAt } from "./ink";
import type { Glyph } from "./placement";
import { misfit, shapeOf } from "./shapes";
import { signAt } from "./signs";
import { best, mean } from "./statistics";

/** The glyphs of a line that their shape alone identifies, each with its chance against a model's reading. */
export function findSymbols(ink: Ink, band: Band): Glyph[] {
  const symbols: Glyph[] = [];
  let to = 0;
  ink.cells.forEach((cell, at) => {
    const from = to;
    while (to < ink.slices.length && ink.slices[to]!.x < right(cell)) to++;
    const propose = (text: string | null, chance: number): void => {
      if (text) symbols.push({ ...cell, text, chance, spaced: false, from, to, misfit: 0 });
    };
    const punctuation = punctuationIn(cell, ink, band);
    if (punctuation) propose(punctuation, 0.85);
    else if (isStem(cell, ink, band)) propose("l", 0.55);
    else if (isBracketSized(cell, band)) propose(parenthesisIn(cell, ink), 0.7);
    else propose(signAt(at, ink, band), 1);
  });
  return symbols;
}

/** A character spreads over a sign that its model missed. A syllable gives that ink back, and ₹ keeps it. */
export function clearOf(symbols: readonly Glyph[], glyphs: readonly Glyph[], ink: Ink): Glyph[] {
  const signs = symbols.filter(({ text }) => "()₹".includes(text));
  return glyphs.flatMap((glyph) => {
    const sign = signs.find(({ from, to }) => glyph.from <= from && to <= glyph.to);
    if (!sign || sign.to - sign.from === glyph.to - glyph.from) return [glyph];
    if (!isSyllable(glyph.text)) return sign.text === "₹" ? [] : [glyph];
    const [from, to] = sign.from === glyph.from ? [sign.to, glyph.to] : [glyph.from, sign.from];
    return [{ ...glyph, ...enclose(ink.slices.slice(from, to)), from, to }];
  });
}

function punctuationIn(cell: Box, ink: Ink, band: Band): string | null {
  const isRound = cell.w < 1.5 * cell.h && cell.h < 1.5 * cell.w;
  const misfitAs = (speck: string): number => misfit(shapeOf(speck), cell, band);
  const text = best([...(isRound ? ".,·•" : ",-—_")], (speck) => -misfitAs(speck));
  return misfitAs(text) < 0.5 && (text === "," || fillOf(ink, cell) > 0.62) ? text : null;
}

/** An l or an I in a sans-serif typeface, between which the model often splits its belief. */
const isStem = (cell: Box, ink: Ink, band: Band): boolean =>
  cell.w < 0.2 * cell.h && misfit(shapeOf("l"), cell, band) === 0 && fillOf(ink, cell) > 0.75;

const isBracketSized = (cell: Box, band: Band): boolean =>
  cell.w < 0.35 * cell.h && cell.h > 1.1 * band.height && misfit(shapeOf("("), cell, band) < 0.3;

/** One bowed stroke, which the models often miss at the end of a short line. */
function parenthesisIn({ x, y, w, h }: Box, ink: Ink): string | null {
  const columns = Array.from({ length: w }, (_, at) => at);
  const [top, upper, middle, lower, end] = [0.04, 0.27, 0.5, 0.73, 0.96].map((share) =>
    mean(columns.filter((at) => isInkedAt(ink, x + at, y + share * h))),
  ) as [number, number, number, number, number];
  const bow = middle - (top + end) / 2;
  const isRound = Math.abs(middle - (upper + lower) / 2) < 0.4 * Math.abs(bow);
  if (!isRound || Math.abs(bow) < 0.4 * w || Math.abs(top - end) > 0.25 * w) return null;
  return bow > 0 ? ")" : "(";
}
