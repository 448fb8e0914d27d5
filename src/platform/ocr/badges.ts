import { centerY, enclose, right } from "../../engine/geometry";
import type { Block, Box, Word } from "../../engine/types";
import { guess } from "./guesses";
import { fillOf, type Ink } from "./ink";
import type { Mark } from "./marks";
import { mean } from "./statistics";
import type { Tesseract } from "./tesseract";

const RINGED_ONE = 0x2460;
const LAST_RINGED = 20;

/** Neither model is steady on a lone digit, but they seldom fail together. */
const ATTEMPTS = [
  { language: "eng", zoom: 1.1 },
  { language: "kor" },
  { language: "kor", zoom: 1.4 },
] as const;

/** The number that a short line shows alone, as on a step's badge, or null if it shows none. */
export function readNumber(
  tesseract: Tesseract,
  ink: Ink,
  isOnBadge: boolean,
): { text: string; confidence: number } | null {
  const { cells } = ink;
  const { y, h, w } = enclose(cells);
  if (cells.length > (isOnBadge ? 2 : 1) || cells.some((cell) => cell.h < 0.85 * h)) return null;
  if (w > (cells.length === 2 ? 1.7 : isOnBadge ? 1.15 : 0.9) * h) return null;
  // A bare stroke is a cursor or a divider, unless it stands on a badge.
  if (cells.length === 1 && fillOf(ink, cells[0]!) > 0.85)
    return isOnBadge && w < 0.3 * h ? { text: "1", confidence: 0.6 } : null;

  for (const attempt of ATTEMPTS) {
    const guesses = guess(tesseract, ink, cells, { ...attempt, band: { top: y, height: h } });
    const text = guesses.map((found) => found.text).join("");
    const confidence = mean(guesses.map(({ chance }) => chance));
    if (confidence < 0.7 || text.length !== cells.length) continue;
    if (/^\d+$/.test(text)) return { text, confidence };
    if (confidence > 0.95) break;
  }
  return null;
}

/** A number in a thin ring is the character ①, and any other badge shows a plain number. */
export function ringedForm(number: string, digit: Mark, badge: Mark): Word | null {
  const isRinged =
    digit.h > 0.25 * badge.h &&
    Math.abs(digit.ground - badge.ground) < Math.abs(digit.ground - badge.ink) &&
    +number >= 1 &&
    +number <= LAST_RINGED;
  const { x, y, w, h } = badge;
  return isRinged
    ? { text: String.fromCharCode(RINGED_ONE + Number(number) - 1), x, y, w, h }
    : null;
}

/** Puts a ringed number back into the line that it opens or interrupts. */
export function withRingedNumber(blocks: readonly Block[], ring: Block): Block[] {
  const touches = (block: Box, gap: number): boolean =>
    gap > -2 &&
    gap < 0.7 * block.h &&
    Math.abs(centerY(block) - centerY(ring)) < 0.3 * block.h &&
    ring.h < 1.25 * block.h;
  const after = blocks.find((block) => touches(block, block.x - right(ring)));
  if (!after) return [...blocks, ring];
  const before = blocks.find((block) => touches(block, ring.x - right(block)));
  const words = [
    ...(before?.words ?? []),
    { text: ring.text, x: ring.x, y: after.y, w: ring.w, h: after.h },
    ...(after.words ?? []),
  ];
  const joined = {
    ...after,
    ...enclose(words),
    text: words.map(({ text }) => text).join(" "),
    words,
  };
  return [...blocks.filter((block) => block !== before && block !== after), joined];
}
