import { bottom } from "../../engine/geometry";
import { soundness } from "./choice";
import { textOf } from "./guesses";
import type { Ink } from "./ink";
import type { Glyph } from "./placement";
import { median } from "./statistics";

/** The soundness from which a line is text. A few icons pass for a short word more easily than for a sentence. */
const READABLE = 0.55;
const READABLE_IF_SHORT = 0.72;
const SHORT = 8;

/** From 0 to 1, and at least 0.5 for readable text. */
export function confidenceIn(words: readonly Glyph[][], ink: Ink): number {
  const glyphs = words.flat();
  const texts = words.map(textOf);
  const length = texts.join("").normalize("NFD").length;
  const slices = glyphs.at(-1)!.to - glyphs[0]!.from;
  const own = soundness(glyphs, slices);
  // What was left out as icons counts against a remainder that is hardly more than they are.
  const score =
    length < SHORT && own < 0.95 && !/\d|[가-힣]{2}/.test(texts.join(" "))
      ? soundness(glyphs, ink.slices.length)
      : own;

  const readable = length < SHORT ? READABLE_IF_SHORT : READABLE;
  const confidence =
    score < readable ? score / readable / 2 : 0.5 + (score - readable) / (1 - readable) / 2;
  const hasWord =
    texts.some((text) => /[\d가-힣]|\p{L}{2}/u.test(text)) ||
    (ink.cells.length === 1 && ink.w < ink.h);
  return hasWord && !isSliced(glyphs) ? confidence : 0.49 * confidence;
}

/** A line that a bar or the screen's edge cuts lengthwise, whose halves of letters read as other letters. */
function isSliced(glyphs: readonly Glyph[]): boolean {
  const upright = glyphs.filter(({ text }) =>
    /^[aenosu]$|[\u11a8-\u11c2]$|[\u1161-\u1168\u1175]$/.test(text.normalize("NFD")),
  );
  if (upright.length < 4 || median(upright.map(({ w, h }) => w / h)) < 1.06) return false;
  const isLevel = (edges: number[]): boolean => {
    const usual = median(edges);
    return edges.filter((edge) => edge === usual).length > 0.75 * edges.length;
  };
  return isLevel(glyphs.map(bottom)) || isLevel(glyphs.map(({ y }) => y));
}
