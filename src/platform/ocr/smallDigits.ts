import { bottom, centerX, centerY, enclose, overlapX, right } from "../../engine/geometry";
import type { Box } from "../../engine/types";
import { readNumber } from "./badges";
import type { Band } from "./band";
import { trustIn } from "./choice";
import { type Ink, piecesOf } from "./ink";
import type { Transcript } from "./looks";
import type { Networks } from "./networks";
import type { Glyph } from "./placement";

const FRACTIONS = new Map([..."½⅓⅔¼¾⅕⅖⅗⅘⅙⅚⅛⅜⅝⅞"].map((sign) => [sign.normalize("NFKC"), sign]));
const POWERS: Record<string, string> = { "2": "m²", "3": "m³" };

/** Puts in the signs drawn with small digits, such as ½ and m², which the models read as % or as a wrong number. */
export async function withSmallDigits(
  networks: Networks,
  { glyphs, band }: Transcript,
  ink: Ink,
): Promise<Transcript> {
  for (const [at, own] of ink.cells.entries()) {
    if (own.w < 0.6 * band.height || own.h < 0.55 * band.height) continue;
    // The small digits may stand just clear of the slash or the m.
    const isAttached = (other: Box | undefined): other is Box =>
      other !== undefined &&
      overlapX(own, other) > -0.3 * band.height &&
      other.h < 0.7 * band.height &&
      other.h > 0.3 * band.height &&
      bottom(other) < band.top + 0.75 * band.height;
    const cell = enclose([own, ...[ink.cells[at - 1], ink.cells[at + 1]].filter(isAttached)]);
    const isInside = (glyph: Glyph): boolean =>
      centerX(glyph) > cell.x && centerX(glyph) < right(cell);
    const read = glyphs.filter(isInside);
    if (
      cell.w > 1.8 * band.height ||
      cell.h < 0.8 * band.height ||
      (read.length > 0 && read.every(isPlainlyOther))
    )
      continue;

    const text = await signIn(networks, piecesOf(ink, cell), band);
    if (!text) continue;
    const from = ink.slices.findIndex((slice) => slice.x >= cell.x);
    const to = ink.slices.findLastIndex((slice) => slice.x < right(cell)) + 1;
    const sign = { ...cell, text, chance: 0.9, spaced: false, from, to, misfit: 0 };
    glyphs = [...glyphs.filter((glyph) => !isInside(glyph)), sign].sort((a, b) => a.x - b.x);
  }
  return { glyphs, band };
}

const isPlainlyOther = (glyph: Glyph): boolean =>
  !"%m".includes(glyph.text) && trustIn(glyph) > 0.9;

async function signIn(networks: Networks, pieces: Ink[], band: Band): Promise<string | undefined> {
  const digitIn = async (piece: Ink): Promise<string> =>
    (await readNumber(networks, piece, true))?.text ?? "";
  const isSmall = ({ w, h }: Box): boolean =>
    h > 0.3 * band.height && h < 0.72 * band.height && w < h;
  const isRaised = (piece: Box): boolean =>
    isSmall(piece) && centerY(piece) < band.top + 0.42 * band.height;
  const [first, second, third] = pieces.sort((a, b) => centerX(a) - centerX(b));
  if (!first || !second || pieces.length > 3) return undefined;

  if (!third) {
    const isM =
      first.w > first.h && first.h < 0.85 * band.height && first.y > band.top + 0.12 * band.height;
    return isM && isRaised(second) ? POWERS[await digitIn(second)] : undefined;
  }
  if (!isRaised(first) || !isSmall(third) || isRaised(third) || second.h < 0.65 * band.height)
    return undefined;
  const numerator = await digitIn(first);
  return /[1-7]/.test(numerator)
    ? FRACTIONS.get(`${numerator}⁄${await digitIn(third)}`)
    : undefined;
}
