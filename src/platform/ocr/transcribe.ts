import { enclose, right } from "../../engine/geometry";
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

export interface Transcript {
  glyphs: Glyph[];
  band: Band;
}

/** The slices `from` up to `to` of a line. */
interface Stretch {
  from: number;
  to: number;
}

const SURE = 0.88;
/** Other sizes at which a doubtful word is read again. */
const SECOND_LOOKS = {
  kor: [{ zoom: 1.35 }, { zoom: 1.1, stretch: 1.1 }],
  eng: [{ zoom: 1.2 }, { zoom: 1, stretch: 1.3 }],
};
/** The Korean model has no Latin letters, and reads them as digits with full confidence. */
const DOUBT_IN_KOREAN_DIGITS = 0.5;

const within = (glyphs: readonly Glyph[], { from, to }: Stretch): Glyph[] =>
  glyphs.filter((glyph) => glyph.from >= from && glyph.to <= to);

const isSureSyllable = (glyph: Glyph): boolean => isSyllable(glyph.text) && trustIn(glyph) > 0.55;

/** Reads a line in the language that is `expected`, and in the other as well if that goes badly. */
export function transcribe(tesseract: Tesseract, ink: Ink, expected: Language): Transcript {
  const { slices } = ink;
  const whole = { from: 0, to: slices.length };
  const quality = ({ glyphs }: Transcript): number => soundness(glyphs, slices.length);

  const hangulShare = ({ glyphs }: Transcript): number =>
    soundness(glyphs.filter(isSureSyllable), slices.length);

  function read({ from, to }: Stretch, attempt: Attempt): Transcript {
    const guesses = guess(tesseract, ink, slices.slice(from, to), attempt);
    let { band } = attempt;
    let glyphs = place(guesses, slices, from, to, band);
    const truer = to - from === slices.length ? bandUnder(glyphs, band) : band;
    if (truer !== band) glyphs = place(guesses, slices, from, to, (band = truer));
    return { band, glyphs: glyphs.map((glyph) => refit(glyph, ink, band)) };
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
    // No second look makes sense of an icon.
    if (language === "eng" && soundness(first, stretch.to - stretch.from) < 0.4) return first;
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
    return settle(
      first.band,
      wordStretches(first.band).flatMap((word) => confirm(word, first, "eng")),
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
      (glyph) => isSyllable(glyph.text) && glyph.chance > 0.6 && glyph.misfit < 0.25,
    );
    const latin = [...fences, null]
      .map((fence, at) => ({ from: fences[at - 1]?.to ?? 0, to: fence?.from ?? slices.length }))
      .filter((stretch) => mayBeLatin(within(voted, stretch), stretch, band))
      .flatMap((stretch) => {
        // A price or a step's number is often set larger than the words around it.
        const digits = within(voted, stretch).filter(({ text }) => /\d/.test(text));
        const isLarger =
          digits.length > 0 &&
          digits.every(({ h }) => h > (digits.length >= 3 ? 1.08 : 1.16) * band.height);
        const english = read(stretch, {
          language: "eng",
          band: isLarger ? bandOf(digits, "eng") : band,
        });
        return confirm(stretch, english, "eng");
      });
    const isDisputed = (glyph: Glyph): boolean =>
      !isSyllable(glyph.text) &&
      latin.some(
        (other) =>
          /[A-Za-z]/.test(other.text) &&
          (other.chance > 0.9 || trustIn(other) > 0.6) &&
          other.from < glyph.to &&
          glyph.from < other.to,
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
      glyphs.some(({ text }) => /[\dㄱ-ㅣ가-힣]/.test(text)) || isInDoubt(glyphs, stretch, band)
    );
  }

  /** Whether some word as wide as a syllable or two made little sense in English. */
  function mayHoldHangul({ glyphs, band }: Transcript): boolean {
    return (
      soundness(glyphs, slices.length) < 0.7 ||
      wordStretches(band).some((word) => {
        const { w, h } = enclose(slices.slice(word.from, word.to));
        return (
          h > 0.8 * band.height &&
          w > 1.45 * h &&
          soundness(within(glyphs, word), word.to - word.from) < 0.75
        );
      })
    );
  }

  const { w, h } = enclose(ink.cells);
  // So short a line is an icon or a single character, and worth one look.
  if (w < 1.45 * h) {
    const only = firstLook(expected);
    return expected === "kor" && hangulShare(only) > 0 ? finishKorean(only) : only;
  }
  const first = firstLook(expected);
  if (expected === "kor" && hangulShare(first) > 0 && quality(first) > 0.7)
    return finishKorean(first);
  if (expected === "eng" && !mayHoldHangul(first)) return finishEnglish(first);

  const [korean, english] =
    expected === "kor" ? [first, firstLook("eng")] : [firstLook("kor"), first];
  if (hangulShare(korean) > 0.4) return best([english, finishKorean(korean)], quality);
  const { band, glyphs } = finishEnglish(english);
  const mixed = settle(band, [...glyphs, ...korean.glyphs.filter(isSureSyllable)]);
  if (korean.glyphs.filter(isSureSyllable).length >= 2)
    return best([mixed, finishKorean(korean)], quality);
  return quality(korean) > quality(mixed) + 0.15 ? korean : mixed;
}
