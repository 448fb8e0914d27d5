import { enclose } from "../../engine/geometry";
import { isSyllable } from "../../engine/hangul";
import type { Box } from "../../engine/types";
import { type Band, bandOf, distanceBetween } from "./band";
import { choose, soundness, trustIn } from "./choice";
import { type Ink, joinTouching } from "./ink";
import {
  confirm,
  gather,
  isInDoubt,
  look,
  settle,
  SURE,
  type Transcript,
  within,
  wordStretches,
} from "./looks";
import type { Networks } from "./networks";
import type { Glyph, Stretch } from "./placement";

/** What is left of the chance of a digit or a sign where the English model sees a letter. */
const DISPUTED = 0.5;

/**
 * Completes the Korean model's reading of a line. That model has no Latin letters and reads them as
 * digits with full confidence (300g as 3009), so all but the sure syllables go to the English one too.
 */
export async function finishKorean(
  networks: Networks,
  ink: Ink,
  first: Transcript,
): Promise<Transcript> {
  const { band } = first;
  const korean = await gather(wordStretches(ink, band), async (word) => {
    const reading = await atOwnSize(networks, ink, word, {
      glyphs: within(first.glyphs, word),
      band,
    });
    return reading.glyphs.some(isUnsureSyllable) || skipsSyllable(reading, ink)
      ? confirm(networks, ink, word, reading, "kor")
      : reading.glyphs;
  });

  const chosen = choose(korean, ink.slices.length);
  const latin = await gather(betweenSyllables(chosen, ink), async (stretch) => {
    const glyphs = within(chosen, stretch);
    const isPunctuation = !glyphs.some(({ text }) => /[\dㄱ-ㅣ가-힣]/.test(text));
    if (isPunctuation && !isInDoubt({ glyphs, band }, ink, stretch)) return [];
    const english = await look(networks, ink, stretch, {
      language: "eng",
      band: bandOfDigits(glyphs, ink.slices.slice(stretch.from, stretch.to), band),
    });
    const isJunk = soundness(english.glyphs, stretch.to - stretch.from) < 0.3;
    return isJunk ? [] : confirm(networks, ink, stretch, english, "eng");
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

/** Reads a word again if it is set larger or smaller than the rest of its line, as a price often is. */
async function atOwnSize(
  networks: Networks,
  ink: Ink,
  word: Stretch,
  reading: Transcript,
): Promise<Transcript> {
  const soundnessOf = ({ glyphs }: Transcript): number => soundness(glyphs, word.to - word.from);
  const slices = ink.slices.slice(word.from, word.to);
  if (
    !reading.glyphs.some(
      ({ text, chance, misfit }) => /[\d가-힣]/.test(text) && chance > 0.7 && misfit > 1,
    )
  )
    return reading;
  const hasHangul = reading.glyphs.some(({ text }) => isSyllable(text));
  const band = bandOf(joinTouching(slices), hasHangul ? "kor" : "eng");
  const again = await look(networks, ink, word, { language: "kor", band }, false);
  const isOtherSize = distanceBetween(again.band, reading.band) > 0.15 * reading.band.height;
  // Without a final consonant to show its height, a small "syllable" is Latin letters: AI, not 시.
  const isPlausible =
    again.glyphs.some(({ text }) => text.normalize("NFD").length === 3) ||
    again.band.height > reading.band.height;
  return isOtherSize && isPlausible && soundnessOf(again) > Math.max(soundnessOf(reading), 0.7)
    ? again
    : reading;
}

const isUnsureSyllable = (glyph: Glyph): boolean =>
  isSyllable(glyph.text) && trustIn(glyph) <= SURE && glyph.misfit < 1;

/** Whether the model passed over a syllable's width of ink between two that it read. */
const skipsSyllable = ({ glyphs, band }: Transcript, ink: Ink): boolean =>
  glyphs.some((glyph, at) => {
    const next = glyphs[at + 1];
    if (!next || next.from === glyph.to || !isSyllable(glyph.text) || !isSyllable(next.text))
      return false;
    return enclose(ink.slices.slice(glyph.to, next.from)).w > 0.6 * band.height;
  });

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
