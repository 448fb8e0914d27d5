import { centerX, enclose, right } from "../../engine/geometry";
import type { Block, Box } from "../../engine/types";
import type { Band } from "./band";
import { trustIn } from "./choice";
import { confidenceIn } from "./confidence";
import { type Ink, strokeWidth } from "./ink";
import { settleWord } from "./lookalikes";
import type { Glyph } from "./placement";
import { isSyllable, misfit, shapeOf } from "./shapes";
import { median } from "./statistics";
import type { Transcript } from "./transcribe";
import { T } from "./tune";

/** In band heights. */
const USUAL_SPACE = 0.46;
const HEAVIEST_STROKE = 0.24;

/** A transcript as a block, or null if none of it is text. */
export function toBlock({ glyphs, band }: Transcript, ink: Ink): Block | null {
  const all = splitAtSpaces(glyphs, band);
  const weights = all.map((word) => strokeWidth(ink, enclose(word)));
  const heaviest =
    all.length > 2
      ? Math.min(2 * median(weights), HEAVIEST_STROKE * band.height)
      : HEAVIEST_STROKE * band.height;
  const kept = all.filter(
    (word, at) =>
      !isIcon(
        word,
        band,
        weights[at]! > Math.max(heaviest, 1.5 * (all.length > 1 ? Math.min(...weights) : 0)),
      ),
  );
  if (!kept.flat().some(({ text }) => /[\p{L}\d]/u.test(text))) return null;

  const words = kept.map((word) => ({
    text: settleWord(
      word.map((glyph, at) => pointBetween(word[at - 1], glyph, ink, band) + glyph.text).join(""),
    ),
    ...onBand(enclose(word), band),
  }));
  const text = words.map((word) => word.text).join(" ");
  return {
    text,
    ...enclose(words),
    confidence: confidenceIn(kept, ink),
    words,
    ...(T("DBG", 0) && { glyphs, band }),
  };
}

/** Every line of one type size gets the same height, whatever its letters reach. */
export const onBand = ({ x, w }: Box, { top, height }: Band): Box => ({
  x,
  w,
  y: Math.round(top - 0.2 * height),
  h: Math.round(1.5 * height),
});

function splitAtSpaces(glyphs: readonly Glyph[], band: Band): Glyph[][] {
  const gaps = glyphs.map((glyph, at) =>
    at === 0 ? Infinity : (glyph.x - right(glyphs[at - 1]!)) / band.height,
  );
  const space = median([
    USUAL_SPACE,
    ...gaps.filter((gap, at) => glyphs[at]!.spaced && gap > 0.2 && gap < 1.3),
  ]);
  const words: Glyph[][] = [];
  glyphs.forEach((glyph, at) => {
    if (at === 0 || gaps[at]! > narrowestSpace(glyphs[at - 1]!, glyph, space)) words.push([glyph]);
    else words.at(-1)!.push(glyph);
  });
  return words;
}

/** The models miss spaces beside digits and signs, so a gap near the line's usual `space` is one too. */
function narrowestSpace(before: Glyph, after: Glyph, space: number): number {
  if (after.spaced) return /[A-Za-z]/.test(before.text) ? 0.14 : 0.22;
  const pair = before.text + after.text;
  if (/^[ㄱ-ㅣ]{2}$|[.,:;!?%)\]’”」』]$|^[([‘“「『]/.test(pair)) return Math.max(1.2 * space, 0.55);
  if (pair === "11") return 0.6;
  if (/^[★☆]{2}$/.test(pair)) return Infinity;
  // A 1 stands in the middle of a cell as wide as any digit's.
  const padding =
    (before.text !== "1" ? 0 : /[a-z]/.test(after.text) ? 0.05 : 0.16) +
    (after.text === "1" ? 0.03 : 0);
  return Math.max((/^([\d.,:]{2}|[A-Za-z]{2})$/.test(pair) ? 0.86 : 0.73) * space, 0.31) + padding;
}

/** The point in a number, or the apostrophe in a word, that was overlooked for lying in its neighbour's columns. */
function pointBetween(before: Glyph | undefined, after: Glyph, ink: Ink, band: Band): string {
  const pair = `${before?.text}${after.text}`;
  const points = /^\d\d$/.test(pair) ? ".," : /^[a-hk-z][dmst]$/.test(pair) ? "'" : "";
  const dot =
    before &&
    ink.dots.find((box) => centerX(box) > centerX(before) && centerX(box) < centerX(after));
  return (dot && [...points].find((text) => misfit(shapeOf(text), dot, band) < 0.1)) ?? "";
}

/** An icon or an emoji among the words, which the models read as a character or two. */
function isIcon(word: readonly Glyph[], band: Band, isHeavy: boolean): boolean {
  const { w, h } = enclose(word);
  const [first] = word;
  if (word.every(({ text, chance }) => /\d/.test(text) && chance > 0.7) && w < word.length * h)
    return false;
  if (word.every(({ text }) => /[•·★●■▶▲▼◆]/.test(text))) return false;
  if (isHeavy && w < 1.5 * h && w > 0.65 * h && h > 0.6 * band.height) return true;
  if (word.some(({ text }) => isSyllable(text))) return word.length === 1 && trustIn(first!) < 0.3;
  if (word.length <= 2 && word.every((glyph) => trustIn(glyph) < 0.45)) return true;
  const isOnePiece = word.every((glyph, at) => at === 0 || glyph.x === right(word[at - 1]!));
  const isLarge = w > 0.9 * band.height && h > 0.9 * band.height && w < 1.5 * h;
  return isOnePiece && isLarge && word.some((glyph) => trustIn(glyph) < 0.8);
}
