import { bottom, centerY } from "../../engine/geometry";
import type { Box, Word } from "../../engine/types";
import type { Language } from "./languages";
import { median, quantile } from "./statistics";

/** The rows from the top of a line's capitals to its baseline. */
export interface Band {
  top: number;
  height: number;
}

/** How far a Hangul syllable reaches above the band and below it, in band heights. */
export const HANGUL_ABOVE = 0.1;
export const HANGUL_BELOW = 0.11;

const X_HEIGHT = 0.73;
/** A syllable such as 요 is shorter than the others, so its width gives its size. */
const OPEN_SYLLABLE_WIDTH = 1.13;

/** The band of a line, supposing that it is written in `language`. */
export function bandOf(cells: readonly Box[], language: Language): Band {
  const tall = quantile(
    cells.map((cell) => cell.h),
    0.9,
  );
  const letters = cells.filter((cell) => cell.h >= 0.45 * tall);
  const tops = letters.map((cell) => cell.y);
  const bottoms = letters.map(bottom);
  if (language === "eng") {
    const base = quantile(bottoms, 0.35);
    const ordinary = tops.filter((top) => base - top < 1.55 * (base - quantile(tops, 0.5)));
    const top = quantile([quantile(tops, 0.5), ...ordinary], 0.04);
    return { top, height: Math.max(base - top, 0.45 * tall) };
  }
  const top = quantile(tops, 0.15);
  const height =
    Math.max(quantile(bottoms, 0.85) - top, 0.45 * tall) / (1 + HANGUL_ABOVE + HANGUL_BELOW);
  return { top: top + HANGUL_ABOVE * height, height };
}

/** The band that some recognized characters stand in, or `supposed` itself if that is near enough. */
export function bandUnder(glyphs: readonly (Word & { chance: number })[], supposed: Band): Band {
  const among = (pattern: RegExp): Word[] =>
    glyphs.filter(({ text, chance }) => chance > 0.8 && pattern.test(text.normalize("NFD")));
  const syllables = among(/^[\u1100-\u1112][^\u1169\u116d\u1173]$|[\u11a8-\u11c2]$/);
  const open = among(/[\u1169\u116d\u1173]$/);
  const tall = among(/^[0-9A-IK-PRTYbdhkl]$/);
  const short = among(/^[aemnr]$/);
  const heightOf = (letters: Word[]): number =>
    quantile(
      letters.map(({ h }) => h),
      0.6,
    );

  let band = supposed;
  if (syllables.length > 0) {
    const height = heightOf(syllables) / (1 + HANGUL_ABOVE + HANGUL_BELOW);
    band = { top: median(syllables.map(({ y }) => y)) + HANGUL_ABOVE * height, height };
  } else if (tall.length + short.length > 0) {
    const fromShort = short.length > 0 ? heightOf(short) / X_HEIGHT : 0;
    const height =
      tall.length > 0 && heightOf(tall) > 0.85 * fromShort ? heightOf(tall) : fromShort;
    band = { top: median([...tall, ...short].map(bottom)) - height, height };
  } else if (open.length > 0) {
    const height = median(open.map(({ w }) => w)) / OPEN_SYLLABLE_WIDTH;
    band = { top: median(open.map(centerY)) - 0.45 * height, height };
  }
  return distanceBetween(band, supposed) > 0.05 * supposed.height + 0.5 ? band : supposed;
}

/** In pixels, at the top or at the baseline, whichever differs more. */
export const distanceBetween = (a: Band, b: Band): number =>
  Math.max(Math.abs(a.top - b.top), Math.abs(a.top + a.height - b.top - b.height));
