import { bottom, centerX } from "../../engine/geometry";
import { isSyllable } from "../../engine/hangul";
import type { Band } from "./band";
import { coverageAt, type Ink, isInkedAt, strokesDown } from "./ink";
import { recheckSyllable } from "./jamo";
import type { Glyph } from "./placement";
import { misfit, shapeOf } from "./shapes";
import { best } from "./statistics";

/** Characters drawn alike but for their size or place in the line, which the models barely see. */
const TWINS = "0o Oo 9g 8g cC sS vV wW xX× zZ pP .,·• *•· -—_ :;".split(" ");

/** The Korean model's full-width and jamo stand-ins for common characters. */
const PLAIN: Record<string, string> = {
  Ｌ: "L",
  "＊": "*",
  "，": ",",
  "、": ",",
  "：": ":",
  "｜": "|",
  ㅣ: "|",
  ㆍ: "·",
  ㅡ: "-",
  "。": ".",
  "‥": "…",
};

export const plainForm = (text: string): string => PLAIN[text] ?? text;

/** Swaps a character for its look-alike where the ink plainly shows the other one. */
export function refit(glyph: Glyph, ink: Ink, band: Band): Glyph {
  const { text, w, h } = glyph;
  if (isSyllable(text)) return { ...glyph, text: recheckSyllable(glyph, ink) };
  const fits = glyph.misfit === 0;
  if (text === "h" && fits && hasBowl(glyph, ink)) return { ...glyph, text: "b" };
  if (text === "e" && fits && !hasCrossbar(glyph, ink)) return { ...glyph, text: "c" };
  if (text === "," && h < 1.3 * w && h < 0.25 * band.height)
    return { ...glyph, text: ".", misfit: 0 };
  if (text === "-" && w < 1.3 * h) return bestTwin({ ...glyph, text: "·" }, band);
  // No zero is as wide as it is tall.
  if (text === "0" && w > 0.95 * h && h > 0.85 * band.height)
    return { ...glyph, misfit: glyph.misfit + 3 };

  // The model splits its belief over these bars, and `settleWord` tells them apart.
  const letter = barLetter(glyph, ink, band);
  if (!letter) return bestTwin(glyph, band);
  return {
    ...glyph,
    text: letter,
    chance: Math.max(glyph.chance, 0.9),
    misfit: misfit(shapeOf(letter), glyph, band),
  };
}

/** The letter that an upright bar on the baseline stands for. */
function barLetter(glyph: Glyph, ink: Ink, band: Band): string | null {
  const { text, w, h, chance } = glyph;
  if (text === "|") return bottom(glyph) < band.top + 1.07 * band.height ? "I" : null;
  // A scrap of underline passes for the dot, but then the stroke above it reaches the baseline.
  if (text === "!")
    return h > band.height && isUnbroken({ ...glyph, h: 0.95 * band.height }, ink) ? "l" : null;
  if (text === "i")
    return w < 0.25 * h && h > 0.9 * band.height && isUnbroken(glyph, ink) ? "l" : null;
  if (text === "1") return chance < 0.9 && w < 0.45 * h && fillsCorners(glyph, ink) ? "l" : null;
  return /[Il]/.test(text) && glyph.misfit === 0 && w < 0.25 * h ? text : null;
}

/** With no trace of the gap beside a dot. */
const isUnbroken = (glyph: Glyph, ink: Ink): boolean =>
  Array.from({ length: glyph.h - 2 }, (_, row) => glyph.y + 1 + row).every(
    (y) => coverageAt(ink, centerX(glyph), y) > 200,
  );

/** A bare or a serifed I reaches all four corners of its box, which no 1 does. */
const fillsCorners = ({ x, y, w, h }: Glyph, ink: Ink): boolean =>
  [x, x + w - 1].every((side) =>
    [y, y + h - 2].every((end) => coverageAt(ink, side, end) + coverageAt(ink, side, end + 1) > 90),
  );

function bestTwin(glyph: Glyph, band: Band): Glyph {
  const twins = TWINS.filter((group) => group.includes(glyph.text)).join("");
  if (!twins) return glyph;
  const misfitAs = (text: string): number => misfit(shapeOf(text), glyph, band);
  const text = best([...twins], (twin) => -misfitAs(twin));
  const gain = misfitAs(glyph.text) - misfitAs(text);
  if (gain < 0.3 || misfitAs(text) > 0.3) return glyph;
  return { ...glyph, text, misfit: Math.max(glyph.misfit - gain, 0) };
}

/** Two strokes down the middle, the lower one on the baseline, which a b has and an h lacks. */
function hasBowl(glyph: Glyph, ink: Ink): boolean {
  const strokesAt = (x: number): number => strokesDown(ink, x, glyph.y, bottom(glyph));
  const isClosed = isInkedAt(ink, centerX(glyph), bottom(glyph) - 1.5);
  return isClosed && [0.4, 0.5, 0.6].every((share) => strokesAt(glyph.x + share * glyph.w) >= 2);
}

/** Even the faintest stroke through the middle, which an e has and a c lacks. */
function hasCrossbar(glyph: Glyph, ink: Ink): boolean {
  for (let y = glyph.y + 0.25 * glyph.h; y < glyph.y + 0.7 * glyph.h; y++) {
    if (coverageAt(ink, centerX(glyph), y) > 0) return true;
  }
  return false;
}

/** Settles, by the rest of the word, the characters that most typefaces draw the same: I and l, O and 0. */
export const settleWord = (word: string): string =>
  word
    .replace(/(?<=[a-z])[I|](?=[aeiouyl]|\W*$)/g, "l")
    .replace(/^(\W*)l(?=$|['’][a-z]|[cdf-hjkmnp-tvwx]|[A-Z]{2})/, "$1I")
    .replace(/(?<=\d)ㄴ(?![ㄱ-힣])/, "L")
    .replace(/^I(?=bs?\W*$)/, "l")
    .replace(/(?<=[A-Z]{2})l(?![a-z])|(?<=\bA)l(?![a-z])|(?<=[A-Z])l(?=[A-Z])/g, "I")
    .replace(/(?<![A-Za-z])(?:\d|O(?=[.,:]?\d\d))[\dOo.,:]*(?![A-Za-z])/g, (number) =>
      number.replace(/o/gi, "0"),
    )
    .replace(/(?<=\d[/-])[Oo](?=\d)/g, "0");
