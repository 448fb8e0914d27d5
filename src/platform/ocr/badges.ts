import { centerY, enclose, right } from "../../engine/geometry";
import type { Block, Box } from "../../engine/types";
import { onBand } from "./block";
import { guess, textOf } from "./guesses";
import { fillOf, type Ink } from "./ink";
import { isInverse, type Mark } from "./mark";
import type { Networks } from "./networks";
import { mean } from "./statistics";

const RINGED_ONE = 0x2460;
const LAST_RINGED = 20;

/** Neither model is steady on a lone digit, but they seldom fail together. */
const ATTEMPTS = [
  { language: "eng", zoom: 1.1 },
  { language: "kor" },
  { language: "kor", zoom: 1.4 },
] as const;

/** The number that a short line shows alone, as on a step's badge, or null if it shows none. */
export async function readNumber(
  networks: Networks,
  ink: Ink,
  isOnBadge: boolean,
): Promise<Block | null> {
  const { cells } = ink;
  const box = enclose(cells);
  const { w, h } = box;
  const band = { top: box.y, height: h };
  const found = (text: string, confidence: number): Block => {
    const word = { text, ...onBand(box, band) };
    return { ...word, confidence, words: [word] };
  };
  if (cells.length > (isOnBadge ? 2 : 1) || cells.some((cell) => cell.h < 0.85 * h)) return null;
  if (w > (cells.length === 2 ? 1.7 : isOnBadge ? 1.15 : 0.9) * h) return null;
  // A bare stroke is a cursor or a divider, unless it stands on a badge.
  if (cells.length === 1 && fillOf(ink, cells[0]!) > 0.85)
    return isOnBadge && w < 0.3 * h ? found("1", 0.6) : null;

  for (const attempt of ATTEMPTS) {
    const guesses = await guess(networks, ink, cells, { ...attempt, band });
    const text = textOf(guesses);
    const confidence = mean(guesses.map(({ chance }) => chance));
    if (confidence < 0.7 || text.length !== cells.length) continue;
    if (/^\d+$/.test(text)) return found(text, confidence);
    if (confidence > 0.95) break;
  }
  return null;
}

/** A number in a thin ring is the character ①. Null on any other badge, which shows a plain number. */
export function ringedForm({ text, confidence }: Block, digit: Mark, badge: Mark): Block | null {
  const number = Number(text);
  if (isInverse(digit, badge) || digit.h < 0.25 * badge.h || number < 1 || number > LAST_RINGED)
    return null;
  const word = { text: String.fromCharCode(RINGED_ONE + number - 1), ...enclose([badge]) };
  return { ...word, confidence, words: [word] };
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
