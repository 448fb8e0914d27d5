import { bottom } from "../../engine/geometry";
import type { Band } from "./band";
import type { Glyph } from "./placement";
import { misfit, shapeOf } from "./shapes";
import { best } from "./statistics";

/** Characters drawn alike but for their size or place in the line, which the models barely see. */
const TWINS = [
  "0o",
  "Oo",
  "9g",
  "cC",
  "sS",
  "vV",
  "wW",
  "xX×",
  "zZ",
  "pP",
  ".,·•",
  "*•·",
  "-—_·",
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
  "。": "•",
  "`": "'",
  "‥": "…",
};

export const plainForm = (text: string): string => PLAIN[text] ?? text;

/** Swaps a character for its twin where the ink plainly has the twin's size and place. */
export function refit(glyph: Glyph, band: Band): Glyph {
  // A bar that ends at the baseline is a letter.
  if (glyph.text === "|" && bottom(glyph) < band.top + 1.07 * band.height)
    return {
      ...glyph,
      text: "I",
      chance: Math.max(glyph.chance, 0.9),
      misfit: misfit(shapeOf("I"), glyph, band),
    };
  if (glyph.text === "-" && glyph.w < 1.35 * glyph.h) glyph = { ...glyph, text: "·" };
  const twins = TWINS.filter((group) => group.includes(glyph.text)).join("");
  if (!twins) return glyph;
  const misfitAs = (text: string): number => misfit(shapeOf(text), glyph, band);
  const text = best([...twins], (twin) => -misfitAs(twin));
  const gain = misfitAs(glyph.text) - misfitAs(text);
  if (gain < 0.3 || misfitAs(text) > 0.3) return glyph;
  return { ...glyph, text, misfit: glyph.misfit - gain };
}

/** Settles, by the rest of the word, the characters that most typefaces draw the same: I and l, O and 0. */
export const settleWord = (word: string): string =>
  word
    .replace(/(?<=[a-z])[I|](?=[a-z]|\W*$)/g, "l")
    .replace(/^(\W*)l(?=$|['’][a-z]|[fnst]\W*$|[A-Z]{2})/, "$1I")
    .replace(/^[I1](?=bs?\W*$)/, "l")
    .replace(/(?<=[A-Z]{2})l(?![a-z])|(?<=\bA)l(?![a-z])|(?<=[A-Z])l(?=[A-Z])/g, "I")
    .replace(/(?<=\d[.,:]?)O+(?![A-Za-z])|(?<![A-Za-z])O(?=[.,:]?\d\d)/g, (letters) =>
      "0".repeat(letters.length),
    );
