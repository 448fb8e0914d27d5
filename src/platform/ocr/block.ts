import { centerX, enclose } from "../../engine/geometry";
import type { Block, Box } from "../../engine/types";
import type { Band } from "./band";
import { confidenceIn } from "./confidence";
import { isIcon } from "./icons";
import type { Ink } from "./ink";
import { settleWord } from "./lookalikes";
import type { Transcript } from "./looks";
import type { Glyph } from "./placement";
import { misfit, shapeOf } from "./shapes";
import { splitAtSpaces } from "./spacing";

/** A transcript as a block, or null if none of it is text. */
export function toBlock({ glyphs, band }: Transcript, ink: Ink): Block | null {
  const kept = splitAtSpaces(glyphs.filter(isBelieved), band).filter(
    (word, _, line) => !isIcon(word, line, ink, band),
  );
  if (!kept.flat().some(({ text }) => /[\p{L}\d]/u.test(text))) return null;

  const words = kept.map((word) => {
    const characters = word.map(
      (glyph, at) =>
        pointBetween(word[at - 1], glyph, ink, band) +
        (at === 0 && isLetterO(glyph, word[1]) ? "O" : glyph.text),
    );
    return { text: settleWord(characters.join("")), ...onBand(enclose(word), band) };
  });
  const text = words.map((word) => word.text).join(" ");
  return { text, ...enclose(words), confidence: confidenceIn(kept, ink), words };
}

/** Every line of one type size gets the same height, whatever its letters reach. */
export const onBand = ({ x, w }: Box, { top, height }: Band): Box => ({
  x,
  w,
  y: Math.round(top - 0.2 * height),
  h: Math.round(1.5 * height),
});

/** An unlikely sign is what a model makes of a scrap of ink, and a wrong ¢ or ! changes the meaning. */
const isBelieved = ({ text, chance }: Glyph): boolean =>
  chance >= 0.35 || /[\p{L}\d.,]/u.test(text);

/** Rounder than a zero, at the head of a word in capitals. */
const isLetterO = ({ text, w, h }: Glyph, next: Glyph | undefined): boolean =>
  text === "0" && w > 0.8 * h && /[A-Z]/.test(next?.text ?? "");

/** The point in a number, or the apostrophe in a word, that was overlooked for lying in its neighbour's columns. */
function pointBetween(before: Glyph | undefined, after: Glyph, ink: Ink, band: Band): string {
  const pair = `${before?.text}${after.text}`;
  const points = /^\d\d$/.test(pair) ? ".," : /^[a-hk-z][dmst]$/.test(pair) ? "'" : "";
  const dot =
    before &&
    ink.dots.find((box) => centerX(box) > centerX(before) && centerX(box) < centerX(after));
  return (dot && [...points].find((text) => misfit(shapeOf(text), dot, band) < 0.1)) ?? "";
}
