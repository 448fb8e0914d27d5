import { right } from "../../engine/geometry";
import { type Band, bandOf, bandUnder } from "./band";
import { choose, soundness, trustIn, vote } from "./choice";
import { type Attempt, guess, textOf } from "./guesses";
import type { Ink } from "./ink";
import type { Language } from "./languages";
import { refit } from "./lookalikes";
import type { Networks } from "./networks";
import { type Glyph, place, type Stretch } from "./placement";
import { best } from "./statistics";
import { clearOf, findSymbols } from "./symbols";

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

/** The glyphs that `read` finds in some stretches, one after another. */
export async function gather(
  stretches: readonly Stretch[],
  read: (stretch: Stretch) => Promise<Glyph[]>,
): Promise<Glyph[]> {
  const glyphs: Glyph[] = [];
  for (const stretch of stretches) glyphs.push(...(await read(stretch)));
  return glyphs;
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
export async function look(
  networks: Networks,
  ink: Ink,
  stretch: Stretch,
  attempt: Attempt,
  isBandKnown = stretch.to - stretch.from < ink.slices.length,
): Promise<Transcript> {
  const slices = ink.slices.slice(stretch.from, stretch.to);
  const guesses = await guess(networks, ink, slices, attempt);
  const placed = place(guesses, ink.slices, stretch, attempt.band);
  const band = isBandKnown ? attempt.band : bandUnder(placed, attempt.band);
  const glyphs = band === attempt.band ? placed : place(guesses, ink.slices, stretch, band);
  return { band, glyphs: glyphs.map((glyph) => refit(glyph, ink, band)) };
}

/** Reads a whole line with one model, and again if its size was badly misjudged. */
export async function firstLook(
  networks: Networks,
  ink: Ink,
  language: Language,
): Promise<Transcript> {
  const whole = { from: 0, to: ink.slices.length };
  const supposed = bandOf(ink.cells, language);
  const looks = [await look(networks, ink, whole, { language, band: supposed })];
  const { band } = looks[0]!;
  if (Math.abs(band.height / supposed.height - 1) > 0.25 && qualityOf(looks[0]!, ink) < 0.97) {
    looks.push(await look(networks, ink, whole, { language, band }));
  }
  const chosen = soundest(looks, ink);
  // Syllables keep all their ink for now, as their share of it decides the language.
  const proposed = [...findSymbols(ink, chosen.band), ...chosen.glyphs];
  return { band: chosen.band, glyphs: choose(proposed, ink.slices.length) };
}

/** What the English model makes of an icon, which no second look improves. */
const isGibberish = (glyphs: readonly Glyph[], { from, to }: Stretch): boolean =>
  soundness(glyphs, to - from) < 0.55 || !/[A-Za-z\d]/.test(textOf(glyphs));

/** The glyphs of a stretch, or where they are in doubt, the vote of up to three readings. */
export async function confirm(
  networks: Networks,
  ink: Ink,
  stretch: Stretch,
  first: Transcript,
  language: Language,
): Promise<Glyph[]> {
  const { band } = first;
  const glyphs = within(first.glyphs, stretch);
  if (!isInDoubt({ glyphs, band }, ink, stretch)) return glyphs;
  if (language === "eng" && isGibberish(glyphs, stretch)) return glyphs;

  const readings = [glyphs];
  for (const size of SECOND_LOOKS[language]) {
    const { glyphs: again } = await look(networks, ink, stretch, { language, band, ...size });
    readings.push(again);
    if (textOf(again) === textOf(glyphs)) break;
  }
  return vote(readings);
}
