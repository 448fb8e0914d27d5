import { right } from "../../engine/geometry";
import { type Band, bandOf, bandUnder } from "./band";
import { choose, soundness, trustIn, vote } from "./choice";
import { type Attempt, guess } from "./guesses";
import type { Ink } from "./ink";
import { refit } from "./lookalikes";
import { type Glyph, place, type Stretch } from "./placement";
import { best } from "./statistics";
import { clearOf, findSymbols } from "./symbols";
import type { Language, Tesseract } from "./tesseract";

/** The characters read in a line, or in a stretch of it. */
export interface Transcript {
  glyphs: Glyph[];
  band: Band;
}

/** The trust from which a character needs no second look. */
export const SURE = 0.88;
/** Other sizes at which a doubtful word is read again. */
const SECOND_LOOKS = {
  kor: [{ zoom: 1.35 }, { zoom: 1.1, stretch: 1.1 }],
  eng: [{ zoom: 1.2 }, { zoom: 1, stretch: 1.3 }],
};

export const within = (glyphs: readonly Glyph[], { from, to }: Stretch): Glyph[] =>
  glyphs.filter((glyph) => glyph.from >= from && glyph.to <= to);

export const qualityOf = ({ glyphs }: Transcript, ink: Ink): number =>
  soundness(glyphs, ink.slices.length);

export const soundest = (transcripts: Transcript[], ink: Ink): Transcript =>
  best(transcripts, (transcript) => qualityOf(transcript, ink));

/** The best transcript that can be made of some proposed glyphs and the line's own symbols. */
export function settle(proposed: Glyph[], ink: Ink, band: Band): Transcript {
  const symbols = findSymbols(ink, band);
  const glyphs = [...symbols, ...clearOf(symbols, proposed, ink)];
  return { band, glyphs: choose(glyphs, ink.slices.length) };
}

export function wordStretches({ slices }: Ink, band: Band): Stretch[] {
  const starts = slices.flatMap((slice, at) =>
    at === 0 || slice.x - right(slices[at - 1]!) > 0.33 * band.height ? [at] : [],
  );
  return starts.map((from, at) => ({ from, to: starts[at + 1] ?? slices.length }));
}

/** Whether any ink of a stretch, punctuation aside, lacks a sure glyph. */
export function isInDoubt({ glyphs, band }: Transcript, ink: Ink, { from, to }: Stretch): boolean {
  const sure = glyphs.filter((glyph) => trustIn(glyph) > SURE || glyph.h < 0.5 * band.height);
  const isRead = (at: number): boolean => sure.some((glyph) => glyph.from <= at && at < glyph.to);
  return ink.slices
    .slice(from, to)
    .some((slice, at) => slice.h > 0.5 * band.height && !isRead(from + at));
}

/** Reads a stretch with one model. A band that was only supposed is corrected by what is read. */
export function look(
  tesseract: Tesseract,
  ink: Ink,
  stretch: Stretch,
  attempt: Attempt,
  isBandKnown = stretch.to - stretch.from < ink.slices.length,
): Transcript {
  const slices = ink.slices.slice(stretch.from, stretch.to);
  const guesses = guess(tesseract, ink, slices, attempt);
  const placed = place(guesses, ink.slices, stretch, attempt.band);
  const band = isBandKnown ? attempt.band : bandUnder(placed, attempt.band);
  const glyphs = band === attempt.band ? placed : place(guesses, ink.slices, stretch, band);
  return { band, glyphs: glyphs.map((glyph) => refit(glyph, ink, band)) };
}

/** Reads a whole line with one model, and again if its size was badly misjudged. */
export function firstLook(tesseract: Tesseract, ink: Ink, language: Language): Transcript {
  const whole = { from: 0, to: ink.slices.length };
  const supposed = bandOf(ink.cells, language);
  const looks = [look(tesseract, ink, whole, { language, band: supposed })];
  const { band } = looks[0]!;
  if (Math.abs(band.height / supposed.height - 1) > 0.25 && qualityOf(looks[0]!, ink) < 0.97) {
    looks.push(look(tesseract, ink, whole, { language, band }));
  }
  const chosen = soundest(looks, ink);
  // Syllables keep all their ink for now, as their share of it decides the language.
  const proposed = [...findSymbols(ink, chosen.band), ...chosen.glyphs];
  return { band: chosen.band, glyphs: choose(proposed, ink.slices.length) };
}

/** The glyphs of a stretch, or where they are in doubt, the vote of up to three readings. */
export function confirm(
  tesseract: Tesseract,
  ink: Ink,
  stretch: Stretch,
  first: Transcript,
  language: Language,
): Glyph[] {
  const { band } = first;
  const glyphs = within(first.glyphs, stretch);
  if (!isInDoubt({ glyphs, band }, ink, stretch)) return glyphs;
  // No second look makes sense of an icon.
  if (language === "eng" && soundness(glyphs, stretch.to - stretch.from) < 0.4) return glyphs;

  const textOf = (reading: Glyph[]): string => reading.map(({ text }) => text).join("");
  const readings = [glyphs];
  for (const size of SECOND_LOOKS[language]) {
    const again = look(tesseract, ink, stretch, { language, band, ...size }).glyphs;
    readings.push(again);
    if (textOf(again) === textOf(glyphs)) break;
  }
  return vote(readings);
}
