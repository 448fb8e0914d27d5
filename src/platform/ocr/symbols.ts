import { right } from "../../engine/geometry";
import type { Box } from "../../engine/types";
import type { Band } from "./band";
import { fillOf, type Ink } from "./ink";
import type { Glyph } from "./placement";
import { misfit, shapeOf } from "./shapes";
import { signAt } from "./signs";
import { best } from "./statistics";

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
    else propose(signAt(at, ink, band), 1);
  });
  return symbols;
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
