import { bottom, centerX } from "../../engine/geometry";
import type { Band } from "./band";
import { coverageAt, fillOf, type Ink, isInkedAt } from "./ink";
import type { Glyph } from "./placement";
import { misfit, shapeOf } from "./shapes";
import { best } from "./statistics";

/** Characters drawn alike but for their size or place in the line, which the models barely see. */
const TWINS = [
  "0o",
  "Oo",
  "9g",
  "8g",
  "cC",
  "sS",
  "vV",
  "wW",
  "xX×",
  "zZ",
  "pP",
  ".,·•",
  "*•·",
  "-—_",
  ":;",
];

/** The Korean model's full-width and jamo stand-ins for common characters. */
const PLAIN: Record<string, string> = {
  Ｌ: "L",
  ｌ: "l",
  "＊": "*",
  "，": ",",
  "、": ",",
  "：": ":",
  "｜": "|",
  ㅣ: "|",
  ㆍ: "·",
  ㅡ: "-",
  "。": ".",
  "`": "'",
  "‥": "…",
};

export const plainForm = (text: string): string => PLAIN[text] ?? text;

/** Swaps a character for its twin where the ink plainly has the twin's size and place. */
export function refit(glyph: Glyph, ink: Ink, band: Band): Glyph {
  if (
    glyph.text === "h" &&
    glyph.misfit === 0 &&
    strokesDownMiddle(glyph, ink) === 2 &&
    isInkedAt(ink, centerX(glyph), bottom(glyph) - 1.5)
  )
    return { ...glyph, text: "b" };
  if (glyph.text === "e" && glyph.misfit === 0 && !hasCrossbar(glyph, ink))
    return { ...glyph, text: "c" };
  if (
    glyph.text === "1" &&
    glyph.chance < 0.9 &&
    glyph.w < 0.2 * glyph.h &&
    fillOf(ink, glyph) > 0.9
  )
    return { ...glyph, text: "l", chance: 0.9 };
  // The model splits its belief between I and l, which `settleWord` tells apart.
  if (/[Il]/.test(glyph.text) && glyph.misfit === 0 && glyph.w < 0.25 * glyph.h)
    return { ...glyph, chance: Math.max(glyph.chance, 0.9) };
  // A bar that ends at the baseline is a letter.
  if (glyph.text === "|" && bottom(glyph) < band.top + 1.07 * band.height)
    return {
      ...glyph,
      text: "I",
      chance: Math.max(glyph.chance, 0.9),
      misfit: misfit(shapeOf("I"), glyph, band),
    };
  if (glyph.text === "-" && glyph.w < 1.3 * glyph.h) glyph = { ...glyph, text: "·" };
  if (glyph.text === "," && glyph.h < 1.3 * glyph.w && glyph.h < 0.25 * band.height)
    return { ...glyph, text: ".", misfit: 0 };
  if (glyph.text === "0" && glyph.w > 0.95 * glyph.h && glyph.h > 0.85 * band.height)
    return { ...glyph, misfit: glyph.misfit + 3 };
  const twins = TWINS.filter((group) => group.includes(glyph.text)).join("");
  if (!twins) return glyph;
  const misfitAs = (text: string): number => misfit(shapeOf(text), glyph, band);
  const text = best([...twins], (twin) => -misfitAs(twin));
  const gain = misfitAs(glyph.text) - misfitAs(text);
  if (gain < 0.3 || misfitAs(text) > 0.3) return glyph;
  return { ...glyph, text, misfit: Math.max(glyph.misfit - gain, 0) };
}

/** The most strokes that every column near the middle of a glyph crosses: 1 for h and 2 for b. */
function strokesDownMiddle(glyph: Glyph, ink: Ink): number {
  const counts = [0.4, 0.5, 0.6].map((share) => {
    const x = glyph.x + share * glyph.w;
    let strokes = 0;
    for (let y = glyph.y; y < bottom(glyph); y++) {
      if (isInkedAt(ink, x, y) && (y === glyph.y || !isInkedAt(ink, x, y - 1))) strokes++;
    }
    return strokes;
  });
  return Math.min(...counts);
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
    .replace(/(?<=[a-z])[I|](?=[a-z]|\W*$)/g, "l")
    .replace(/^(\W*)l(?=$|['’][a-z]|[cdf-hjkmnp-tvwx]|[A-Z]{2})/, "$1I")
    .replace(/^[I1](?=bs?\W*$)/, "l")
    .replace(/(?<=[A-Z]{2})l(?![a-z])|(?<=\bA)l(?![a-z])|(?<=[A-Z])l(?=[A-Z])/g, "I")
    .replace(/(?<![A-Za-z])(?:\d|O(?=[.,:]?\d\d))[\dOo.,:]*(?![A-Za-z])/g, (number) =>
      number.replace(/o/gi, "0"),
    )
    .replace(/^0(?=[A-Z]+(?![\da-z]))/, "O");
