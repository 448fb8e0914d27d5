import { right } from "../../engine/geometry";
import { type Band, bandOf, bandUnder } from "./band";
import { choose, soundness, trustIn, vote } from "./choice";
import { type Attempt, guess } from "./guesses";
import type { Ink } from "./ink";
import { refit } from "./lookalikes";
import { type Glyph, place } from "./placement";
import { isSyllable } from "./shapes";
import { best } from "./statistics";
import { findSymbols } from "./symbols";
import type { Language, Tesseract } from "./tesseract";
import { T } from "./tune";

export interface Transcript {
  glyphs: Glyph[];
  band: Band;
}

/** The slices `from` up to `to` of a line. */
interface Stretch {
  from: number;
  to: number;
}

const SURE = T("SK", 0.88);
/** Other sizes at which a doubtful word is read again. */
const SECOND_LOOKS = {
  kor: [{ zoom: T("Z1", 1.3) }, { zoom: T("Z2", 0.9), stretch: T("Z3", 1.25) }],
  eng: [
    { zoom: 1.12, stretch: 1.1 },
    { zoom: 0.85, stretch: 1.25 },
  ],
};
/** The Korean model has no Latin letters, and reads them as digits with full confidence. */
const DOUBT_IN_KOREAN_DIGITS = T("KD", 0.8);

const within = (glyphs: readonly Glyph[], { from, to }: Stretch): Glyph[] =>
  glyphs.filter((glyph) => glyph.from >= from && glyph.to <= to);

const hasHangul = ({ glyphs }: Transcript): boolean =>
  glyphs.some((glyph) => isSyllable(glyph.text) && trustIn(glyph) > 0.6);

/** Reads a line in the language that is `expected`, and in the other as well if that goes badly. */
export function transcribe(tesseract: Tesseract, ink: Ink, expected: Language): Transcript {
  const { slices } = ink;
  const whole = { from: 0, to: slices.length };
  const quality = ({ glyphs }: Transcript): number => soundness(glyphs, slices.length);

  function read({ from, to }: Stretch, attempt: Attempt): Transcript {
    const guesses = guess(tesseract, ink, slices.slice(from, to), attempt);
    let { band } = attempt;
    let glyphs = place(guesses, slices, from, to, band);
    const truer = bandUnder(glyphs, band);
    if (truer !== band) glyphs = place(guesses, slices, from, to, (band = truer));
    return { band, glyphs: glyphs.map((glyph) => refit(glyph, band)) };
  }

  function firstLook(language: Language): Transcript {
    const supposed = bandOf(ink.cells, language);
    let reading = read(whole, { language, band: supposed });
    if (Math.abs(reading.band.height / supposed.height - 1) > 0.25 && quality(reading) < 0.97) {
      reading = best([reading, read(whole, { language, band: reading.band })], quality);
    }
    return {
      ...reading,
      glyphs: choose([...findSymbols(ink, reading.band), ...reading.glyphs], slices.length),
    };
  }

  /** The glyphs of a stretch, or where they are in doubt, the vote of three readings. */
  function confirm(stretch: Stretch, { glyphs, band }: Transcript, language: Language): Glyph[] {
    const first = within(glyphs, stretch);
    if (!isInDoubt(first, stretch, band)) return first;
    const others = SECOND_LOOKS[language].map(
      (look) => read(stretch, { language, band, ...look }).glyphs,
    );
    return vote([first, ...others]);
  }

  function isInDoubt(glyphs: Glyph[], { from, to }: Stretch, band: Band): boolean {
    const isRead = (at: number): boolean =>
      glyphs.some(
        (glyph) =>
          glyph.from <= at &&
          at < glyph.to &&
          (trustIn(glyph) > SURE || glyph.h < 0.5 * band.height),
      );
    return slices
      .slice(from, to)
      .some((slice, at) => slice.h > 0.5 * band.height && !isRead(from + at));
  }

  function wordStretches(band: Band): Stretch[] {
    const starts = slices.flatMap((slice, at) =>
      at === 0 || slice.x - right(slices[at - 1]!) > 0.33 * band.height ? [at] : [],
    );
    return starts.map((from, at) => ({ from, to: starts[at + 1] ?? slices.length }));
  }

  function settle(band: Band, proposed: Glyph[]): Transcript {
    return { band, glyphs: choose([...findSymbols(ink, band), ...proposed], slices.length) };
  }

  function finishEnglish(first: Transcript): Transcript {
    if (quality(first) < 0.5) return first;
    const straddling = first.glyphs;
    return settle(
      first.band,
      wordStretches(first.band).flatMap((word) =>
        confirm(word, { ...first, glyphs: straddling }, "eng"),
      ),
    );
  }

  function finishKorean(first: Transcript): Transcript {
    const { band } = first;
    const korean = wordStretches(band).flatMap((word) => {
      const glyphs = within(first.glyphs, word);
      const isUnsure = glyphs.some(
        (glyph) => isSyllable(glyph.text) && trustIn(glyph) <= SURE && glyph.misfit < 1,
      );
      return isUnsure ? confirm(word, first, "kor") : glyphs;
    });
    const voted = choose(korean, slices.length);

    const fences = voted.filter(
      (glyph) => isSyllable(glyph.text) && glyph.chance > 0.6 && glyph.misfit < T("FM", 0.25),
    );
    const latin = [...fences, null]
      .map((fence, at) => ({ from: fences[at - 1]?.to ?? 0, to: fence?.from ?? slices.length }))
      .filter((stretch) => mayBeLatin(within(voted, stretch), stretch, band))
      .flatMap((stretch) => {
        const english = read(stretch, {
          language: "eng",
          band: bandUnder(
            within(voted, stretch).filter(({ text }) => !isSyllable(text)),
            band,
          ),
        });
        return soundness(english.glyphs, stretch.to - stretch.from) < 0.5
          ? english.glyphs
          : confirm(stretch, english, "eng");
      });
    const isDisputed = (glyph: Glyph): boolean =>
      /\d/.test(glyph.text) &&
      latin.some(
        ({ text, from, to }) => /[A-Za-z]/.test(text) && from < glyph.to && glyph.from < to,
      );
    return settle(band, [
      ...korean.map((glyph) =>
        isDisputed(glyph) ? { ...glyph, chance: glyph.chance * DOUBT_IN_KOREAN_DIGITS } : glyph,
      ),
      ...latin,
    ]);
  }

  function mayBeLatin(glyphs: Glyph[], stretch: Stretch, band: Band): boolean {
    return (
      glyphs.some(({ text }) => /\d/.test(text) || isSyllable(text)) ||
      isInDoubt(glyphs, stretch, band)
    );
  }

  if (expected === "kor") {
    const korean = firstLook("kor");
    if (hasHangul(korean) && quality(korean) > 0.75) return finishKorean(korean);
    const english = finishEnglish(firstLook("eng"));
    return best(
      [english, hasHangul(korean) && quality(english) < 0.95 ? finishKorean(korean) : korean],
      quality,
    );
  }
  const english = firstLook("eng");
  if (quality(english) > T("SE", 0.85)) return finishEnglish(english);
  const korean = firstLook("kor");
  if (!hasHangul(korean)) return finishEnglish(english);
  return best([english, finishKorean(korean)], quality);
}
