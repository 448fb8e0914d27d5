import { right } from "../../engine/geometry";
import type { Band } from "./band";
import type { Glyph } from "./placement";
import { median, quantile } from "./statistics";

/** In band heights, like every width here. */
const USUAL_SPACE = 0.46;

export function splitAtSpaces(glyphs: readonly Glyph[], band: Band): Glyph[][] {
  const gaps = glyphs.map((glyph, at) =>
    at === 0 ? Infinity : (glyph.x - right(glyphs[at - 1]!)) / band.height,
  );
  // A wider gap is where an icon was left out, unless the letters stand far apart too.
  const widest = Math.max(0.8, 4.5 * quantile(gaps, 0.4));
  const spaces = gaps.filter((gap, at) => glyphs[at]!.spaced && gap > 0.2 && gap < widest);
  const space = median([USUAL_SPACE, ...spaces]);
  const words: Glyph[][] = [];
  glyphs.forEach((glyph, at) => {
    if (at === 0 || gaps[at]! > narrowestSpace(glyphs[at - 1]!, glyph, space)) words.push([glyph]);
    else words.at(-1)!.push(glyph);
  });
  return words;
}

/** The models miss spaces beside digits and signs, so a gap near the line's usual `space` is one too. */
function narrowestSpace(before: Glyph, after: Glyph, space: number): number {
  if (before.text === "1" && /[\d.,:]/.test(after.text)) return 0.58;
  if (after.spaced) return /[A-Za-z]/.test(before.text) ? 0.14 : 0.22;
  const pair = before.text + after.text;
  if (/^[ㄱ-ㅣ]{2}$|[.,:;!?%)\]’”」』]$|^[([‘“「『]/.test(pair)) return Math.max(1.2 * space, 0.55);
  if (/^[★☆]{2}$/.test(pair)) return Infinity;
  // A 1 stands in the middle of a cell as wide as any digit's.
  const padding =
    (before.text !== "1" ? 0 : /[a-z]/.test(after.text) ? 0.05 : 0.16) +
    (after.text === "1" ? 0.03 : 0);
  return Math.max((/^([\d.,:]{2}|[A-Za-z]{2})$/.test(pair) ? 0.86 : 0.73) * space, 0.31) + padding;
}
