import { enclose } from "../geometry";
import { textWidth } from "./glyphs";
import type { Line, Run, Token } from "./model";
import { textOf } from "./tokens";

/** Bounds the font size by the box's height, against spaced-out or misread letters. */
const SIZE_PER_HEIGHT = { least: 0.6, most: 1.7 };
/** Two font sizes within this ratio may be one. Few letters give a rougher estimate. */
const SAME_SIZE = { long: 1.16, short: 1.32 };
const SHORT_WIDTH_EM = 4;

/** Heights vary with the letters and the recognizer, so the size comes from the words' widths. */
export const fontSizeOf = (tokens: Token[]): number =>
  tokens.reduce((sum, token) => sum + token.w, 0) /
  tokens.reduce((sum, token) => sum + textWidth(token.text), 0);

export function lineOf(tokens: Token[]): Line {
  const { x, y, w, h } = enclose(tokens);
  const text = textOf(tokens);
  // A lone first character may be an icon, a bullet or a badge, of any size.
  const words =
    tokens.length > 1 && /^[^가-힣]$/.test(tokens[0]?.text ?? "") ? tokens.slice(1) : tokens;
  const size = Math.min(
    Math.max(fontSizeOf(words), h * SIZE_PER_HEIGHT.least),
    h * SIZE_PER_HEIGHT.most,
  );
  return { x, y, w, h, tokens, text, size };
}

export function haveSameSize(a: Run, b: Run): boolean {
  const isShort = Math.min(a.w / a.size, b.w / b.size) < SHORT_WIDTH_EM;
  const ratio = Math.max(a.size / b.size, b.size / a.size);
  return ratio < (isShort ? SAME_SIZE.short : SAME_SIZE.long);
}

/** The font size that half of the characters do not exceed. */
export function bodySizeOf(runs: readonly Run[]): number {
  let remaining = runs.reduce((sum, run) => sum + run.text.length, 0) / 2;
  const bySize = [...runs].sort((a, b) => a.size - b.size);
  return bySize.find((run) => (remaining -= run.text.length) <= 0)?.size ?? 0;
}
