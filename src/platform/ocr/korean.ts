import { enclose } from "../../engine/geometry";
import type { Box } from "../../engine/types";
import { type Band, bandOf } from "./band";
import { choose, soundness, trustIn } from "./choice";
import type { Ink } from "./ink";
import {
  confirm,
  isInDoubt,
  look,
  settle,
  SURE,
  type Transcript,
  within,
  wordStretches,
} from "./looks";
import type { Glyph, Stretch } from "./placement";
import { isSyllable } from "./shapes";
import type { Tesseract } from "./tesseract";

/** What is left of the chance of a digit or a sign where the English model sees a letter. */
const DISPUTED = 0.5;

/**
 * Completes the Korean model's reading of a line. That model has no Latin letters and reads them as
 * digits with full confidence (300g as 3009), so all but the sure syllables go to the English one too.
 */
export function finishKorean(tesseract: Tesseract, ink: Ink, first: Transcript): Transcript {
  const { band } = first;
  const korean = wordStretches(ink, band).flatMap((word) => {
    const glyphs = within(first.glyphs, word);
    return glyphs.some(isUnsureSyllable) ? confirm(tesseract, ink, word, first, "kor") : glyphs;
  });

  const chosen = choose(korean, ink.slices.length);
  const latin = betweenSyllables(chosen, ink).flatMap((stretch) => {
    const glyphs = within(chosen, stretch);
    const isPunctuation = !glyphs.some(({ text }) => /[\dㄱ-ㅣ가-힣]/.test(text));
    if (isPunctuation && !isInDoubt({ glyphs, band }, ink, stretch)) return [];
    const english = look(tesseract, ink, stretch, {
      language: "eng",
      band: bandOfDigits(glyphs, ink.slices.slice(stretch.from, stretch.to), band),
    });
    const isJunk = soundness(english.glyphs, stretch.to - stretch.from) < 0.3;
    return isJunk ? [] : confirm(tesseract, ink, stretch, english, "eng");
  });

  const letters = latin.filter(
    (glyph) => /[A-Za-z]/.test(glyph.text) && (glyph.chance > 0.9 || trustIn(glyph) > 0.6),
  );
  const weighed = korean.map((glyph) => {
    const isDisputed =
      !isSyllable(glyph.text) && letters.some(({ from, to }) => from < glyph.to && glyph.from < to);
    return isDisputed ? { ...glyph, chance: glyph.chance * DISPUTED } : glyph;
  });
  return settle([...weighed, ...latin], ink, band);
}

const isUnsureSyllable = (glyph: Glyph): boolean =>
  isSyllable(glyph.text) && trustIn(glyph) <= SURE && glyph.misfit < 1;

/** The stretches around the syllables that are likely and have a syllable's size. */
function betweenSyllables(glyphs: readonly Glyph[], ink: Ink): Stretch[] {
  const fences = glyphs.filter(
    ({ text, chance, misfit }) => isSyllable(text) && chance > 0.6 && misfit < 0.25,
  );
  return [...fences, null].map((fence, at) => ({
    from: fences[at - 1]?.to ?? 0,
    to: fence?.from ?? ink.slices.length,
  }));
}

/** A price or a step's number is often set larger than the words around it. */
function bandOfDigits(glyphs: readonly Glyph[], slices: readonly Box[], line: Band): Band {
  const digits = glyphs.filter(({ text }) => /\d/.test(text));
  const measured = digits.length === 1 && glyphs.length === 1 ? [enclose(slices)] : digits;
  const tall = (digits.length >= 3 ? 1.08 : 1.16) * line.height;
  return digits.length > 0 && measured.every(({ h }) => h > tall) ? bandOf(measured, "eng") : line;
}
