import { enclose, right } from "../../engine/geometry";
import type { Block, Box } from "../../engine/types";
import type { Band } from "./band";
import { soundness, trustIn } from "./choice";
import type { Ink } from "./ink";
import { settleWord } from "./lookalikes";
import type { Glyph } from "./placement";
import { isSyllable } from "./shapes";
import type { Transcript } from "./transcribe";
import { T } from "./tune";

/** A transcript as a block, or null if none of it is text. */
export function toBlock({ glyphs, band }: Transcript, ink: Ink): Block | null {
  const groups: Glyph[][] = [];
  glyphs.forEach((glyph, at) => {
    const previous = glyphs[at - 1];
    if (previous && !isSpace(previous, glyph, band)) groups.at(-1)!.push(glyph);
    else groups.push([glyph]);
  });
  const kept = groups.filter((group) => !isIcon(group, band));
  if (kept.length === 0) return null;

  const words = kept.map((group) => ({
    text: settleWord(group.map((glyph) => glyph.text).join("")),
    ...onBand(enclose(group), band),
  }));
  const slices = kept.at(-1)!.at(-1)!.to - kept[0]![0]!.from;
  const trust = soundness(kept.flat(), slices);
  return {
    text: words.map((word) => word.text).join(" "),
    ...enclose(words),
    confidence: trust,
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

function isSpace(before: Glyph, after: Glyph, band: Band): boolean {
  const gap = (after.x - right(before)) / band.height;
  return gap > (after.spaced ? 0.2 : 0.42);
}

/** An icon or an emoji among the words, which the models read as a character or two. */
function isIcon(word: readonly Glyph[], band: Band): boolean {
  const { w, h } = enclose(word);
  const weakest = Math.min(...word.map(trustIn));
  if (word.some(({ text }) => isSyllable(text))) return word.length === 1 && word[0]!.misfit > 1.5;
  if (word.length <= 2 && word.every((glyph) => trustIn(glyph) < 0.45)) return true;
  const isOnePiece = word.every((glyph, at) => at === 0 || glyph.x === right(word[at - 1]!));
  return (
    isOnePiece && w > 0.9 * band.height && h > 0.9 * band.height && w < 1.5 * h && weakest < 0.8
  );
}
