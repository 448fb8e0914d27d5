import { centerY, enclose, right } from "../../engine/geometry";
import type { Block, Box, Word } from "../../engine/types";
import { guess } from "./guesses";
import type { Ink } from "./ink";
import type { Mark } from "./marks";
import { mean } from "./statistics";
import type { Tesseract } from "./tesseract";

const RINGED_ONE = 0x2460;
const LAST_RINGED = 20;

/** The number that a short line shows alone, as on a step's badge, or null if it shows none. */
export function readNumber(
  tesseract: Tesseract,
  ink: Ink,
): { text: string; confidence: number } | null {
  const { y, h, w } = enclose(ink.cells);
  if (ink.cells.length > 2 || w > 1.7 * h || ink.cells.some((cell) => cell.h < 0.85 * h))
    return null;
  const band = { top: y, height: h };
  // Neither model is steady on a lone digit, but they seldom fail together.
  for (const attempt of [
    { language: "eng" },
    { language: "kor" },
    { language: "eng", zoom: 0.8, stretch: 1.2 },
  ] as const) {
    const guesses = guess(tesseract, ink, ink.cells, { ...attempt, band });
    const text = guesses.map((found) => found.text).join("");
    const confidence = mean(guesses.map(({ chance }) => chance));
    if (
      /^\d\d?$/.test(text) &&
      w < 0.9 * h * text.length &&
      text.length >= ink.cells.length &&
      confidence > 0.75
    )
      return { text, confidence };
  }
  return null;
}

/** A number in a thin ring is the character ①, and any other badge shows a plain number. */
export function ringedForm(number: string, digit: Mark, badge: Mark): Word | null {
  const isRinged =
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
