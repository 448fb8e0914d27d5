import { right } from "../../engine/geometry";
import { isSyllable } from "../../engine/hangul";
import type { Box } from "../../engine/types";
import type { Band } from "./band";
import { STEP_WIDTH } from "./graph";
import type { Ink } from "./ink";
import { INPUT_HEIGHTS, type Language } from "./languages";
import { plainForm } from "./lookalikes";
import type { Networks } from "./networks";
import { drawScaled } from "./resample";
import { spell } from "./spelling";

/** One recognized character. */
export interface Guess {
  text: string;
  /** Roughly its middle, in image coordinates. */
  x: number;
  chance: number;
  /** Whether the model saw a space before it. */
  spaced: boolean;
}

export const textOf = (characters: readonly { text: string }[]): string =>
  characters.map(({ text }) => text).join("");

/**
 * In pixels of each model's input: the height and the middle of the band at which it
 * reads screen text best, and the margin before a line. English sees a quote in a wider margin.
 */
const INPUTS = {
  kor: { band: 20.5, middle: 23, margin: 8 },
  eng: { band: 19.5, middle: 17.2, margin: 4 },
};
const END_MARGIN = 8;
/** In band heights: how far ahead of a syllable's middle the model spells it. */
const SYLLABLE_LEAD = 0.28;

export interface Attempt {
  language: Language;
  band: Band;
  /** Scales the text against its usual size, and its width against its height. */
  zoom?: number;
  stretch?: number;
}

/** Reads some neighbouring cells of a line with one model. */
export async function guess(
  networks: Networks,
  ink: Ink,
  cells: readonly Box[],
  attempt: Attempt,
): Promise<Guess[]> {
  const { language, band, zoom = 1, stretch = 1 } = attempt;
  const input = INPUTS[language];
  const height = INPUT_HEIGHTS[language];
  const scaleY = (input.band * zoom) / band.height;
  const scaleX = scaleY * stretch;
  const [left, end] = [cells[0]!.x, right(cells.at(-1)!)];
  const width = Math.ceil((end - left) * scaleX) + input.margin + END_MARGIN;
  const start = left - input.margin / scaleX;
  const view = {
    x: start - ink.x,
    y: band.top + band.height / 2 - input.middle / scaleY - ink.y,
    w: width / scaleX,
    h: height / scaleY,
  };
  const image = drawScaled(
    ink.coverage,
    view,
    Math.max(left - ink.x - 1, 0),
    Math.min(end - ink.x + 1, ink.w),
    { width, height },
  );

  const spelled = spell(await networks(language, image));
  return spelled.flatMap(({ text, first, last, chance }, at) =>
    text === " "
      ? []
      : [
          {
            text: plainForm(text),
            chance,
            x:
              start +
              (((first + last) / 2 + 0.5) * STEP_WIDTH) / scaleX +
              (isSyllable(text) ? SYLLABLE_LEAD * band.height : 0),
            spaced: spelled[at - 1]?.text === " ",
          },
        ],
  );
}
