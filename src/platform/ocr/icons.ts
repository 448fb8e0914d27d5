import { enclose, right } from "../../engine/geometry";
import { isSyllable } from "../../engine/hangul";
import type { Band } from "./band";
import { trustIn } from "./choice";
import { type Ink, strokeWidth } from "./ink";
import type { Glyph } from "./placement";
import { median } from "./statistics";

/** In band heights. Even bold letters have thinner strokes. */
const HEAVIEST_STROKE = 0.24;

/** An icon or an emoji among the words of a line, which the models read as a character or two. */
export function isIcon(word: Glyph[], line: readonly Glyph[][], ink: Ink, band: Band): boolean {
  const { w, h } = enclose(word);
  if (word.every(({ text, chance }) => /\d/.test(text) && chance > 0.7) && w < word.length * h)
    return false;
  if (word.every(({ text }) => /[•·★●■▶▲▼◆]/.test(text))) return false;
  if (w < 1.5 * h && w > 0.65 * h && h > 0.6 * band.height && isHeavy(word, line, ink, band))
    return true;
  if (word.some(({ text }) => isSyllable(text)))
    return word.length === 1 && trustIn(word[0]!) < 0.3;
  if (word.length <= 2 && word.every((glyph) => trustIn(glyph) < 0.45)) return true;
  const isOnePiece = word.every((glyph, at) => at === 0 || glyph.x === right(word[at - 1]!));
  const isLarge = w > 0.9 * band.height && h > 0.9 * band.height && w < 1.5 * h;
  return isOnePiece && isLarge && word.some((glyph) => trustIn(glyph) < 0.8);
}

/** Whether a word's strokes are too thick for a letter's, and for this line's. */
function isHeavy(word: Glyph[], line: readonly Glyph[][], ink: Ink, band: Band): boolean {
  const weightOf = (glyphs: Glyph[]): number => strokeWidth(ink, enclose(glyphs));
  const weight = weightOf(word);
  const heaviest = HEAVIEST_STROKE * band.height;
  // A short word that was clearly read may be bold for emphasis, and may be a "no".
  const isClear = word.every((glyph) => trustIn(glyph) > 0.8);
  if (weight < (isClear || line.length === 1 ? heaviest : heaviest / 2)) return false;
  if (line.length === 1) return true;
  const weights = line.map(weightOf);
  const limit = line.length > 2 ? Math.min(2 * median(weights), heaviest) : heaviest;
  return weight > Math.max(limit, 1.5 * Math.min(...weights));
}
