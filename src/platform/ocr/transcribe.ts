import { enclose } from "../../engine/geometry";
import { isSyllable } from "../../engine/hangul";
import { soundness, trustIn } from "./choice";
import type { Ink } from "./ink";
import { finishKorean } from "./korean";
import type { Language } from "./languages";
import {
  confirm,
  firstLook,
  gather,
  qualityOf,
  settle,
  soundest,
  SURE,
  type Transcript,
  within,
  wordStretches,
} from "./looks";
import type { Networks } from "./networks";
import type { Glyph } from "./placement";

/** In its own heights. Anything narrower is an icon or a single character. */
const TWO_SYLLABLES = 1.45;
/** The quality from which a first look is taken to be in the right language. */
const PLAUSIBLE = 0.7;

/** Reads a line in the language that is `expected`, and in the other as well if that goes badly. */
export async function transcribe(
  networks: Networks,
  ink: Ink,
  expected: Language,
): Promise<Transcript> {
  const first = await firstLook(networks, ink, expected);
  const { w, h } = enclose(ink.cells);
  const isSingle = w < TWO_SYLLABLES * h;

  if (expected === "eng") {
    if (isSingle) return first;
    if (!mayHoldHangul(first, ink)) return finishEnglish(networks, ink, first);
    return reconcile(networks, ink, await firstLook(networks, ink, "kor"), first);
  }
  const isKorean = syllablesIn(first).length > 0 && (isSingle || qualityOf(first, ink) > PLAUSIBLE);
  if (isKorean) return finishKorean(networks, ink, first);
  return isSingle
    ? first
    : await reconcile(networks, ink, first, await firstLook(networks, ink, "eng"));
}

const syllablesIn = ({ glyphs }: Transcript): Glyph[] =>
  glyphs.filter((glyph) => isSyllable(glyph.text) && trustIn(glyph) > 0.55);

/** Whether the line, or some word as wide as two syllables, made little sense in English. */
function mayHoldHangul(english: Transcript, ink: Ink): boolean {
  if (qualityOf(english, ink) < PLAUSIBLE) return true;
  return wordStretches(ink, english.band).some((word) => {
    const { w, h } = enclose(ink.slices.slice(word.from, word.to));
    const isLarge = h > 0.8 * english.band.height && w > TWO_SYLLABLES * h;
    return isLarge && soundness(within(english.glyphs, word), word.to - word.from) < 0.75;
  });
}

async function finishEnglish(networks: Networks, ink: Ink, first: Transcript): Promise<Transcript> {
  if (qualityOf(first, ink) < 0.5) return first;
  const glyphs = await gather(wordStretches(ink, first.band), (word) =>
    confirm(networks, ink, word, first, "eng"),
  );
  return settle(glyphs, ink, first.band);
}

/** Makes one transcript of both models' first looks at a line. */
async function reconcile(
  networks: Networks,
  ink: Ink,
  korean: Transcript,
  english: Transcript,
): Promise<Transcript> {
  const syllables = syllablesIn(korean);
  if (soundness(syllables, ink.slices.length) > 0.4) {
    return soundest([english, await finishKorean(networks, ink, korean)], ink);
  }
  const { band, glyphs } = await finishEnglish(networks, ink, english);
  const mixed = settle([...glyphs, ...syllables], ink, band);
  // Words of mixed sizes fit one band badly, however surely they were read.
  const likely = korean.glyphs.filter(({ text, chance }) => isSyllable(text) && chance > 0.9);
  if (syllables.length >= 2 || (likely.length >= 2 && qualityOf(mixed, ink) < SURE))
    return soundest([mixed, await finishKorean(networks, ink, korean)], ink);
  return qualityOf(korean, ink) > qualityOf(mixed, ink) + 0.15 ? korean : mixed;
}
