import { bottom, overlapX, overlapY } from "../geometry";
import { splitBefore } from "../lists";
import { isBadge, isListed } from "./markers";
import type { Paragraph } from "./model";
import { shareLeftEdge, shareRightEdge } from "./neighbours";

/** Paragraphs side by side share at least this much of the shorter one's height. */
const BAND_OVERLAP = 0.3;
const MOST_COLUMNS = 12;
/** The further lines of a value stand closer than this under its first. */
const VALUE_GAP_EM = 0.6;

/** Paragraphs that stand one under another within a band. Never empty. */
export type Cell = Paragraph[];
/** Cells side by side, from left to right. */
export type Band = Cell[];

const areSideBySide = (a: Paragraph, b: Paragraph): boolean =>
  overlapX(a, b) <= 0 && overlapY(a, b) >= BAND_OVERLAP * Math.min(a.h, b.h);

/** Whether a paragraph is one more line of the value that stands beside a label. */
function extendsValue(paragraph: Paragraph, band: Paragraph[]): boolean {
  const label = band.find((other) => other.x + other.w < paragraph.x);
  return (
    label?.lines.length === 1 &&
    !isBadge(label.text) &&
    !isListed(paragraph.text) &&
    band.some(
      (value) =>
        value !== label &&
        (shareLeftEdge(value, paragraph) || shareRightEdge(value, paragraph)) &&
        paragraph.y - bottom(value) < VALUE_GAP_EM * paragraph.size,
    )
  );
}

const toCells = (band: Paragraph[]): Band =>
  splitBefore(
    band.sort((a, b) => a.x - b.x),
    (paragraph, last) => overlapX(paragraph, last) <= 0,
  ).map((cell) => cell.sort((a, b) => a.y - b.y));

/** Cuts the page across wherever no two paragraphs stand side by side, from the top down. */
export function findBands(paragraphs: Paragraph[]): Band[] {
  const byTop = [...paragraphs].sort((a, b) => a.y - b.y || a.x - b.x);
  const bands = splitBefore(byTop, (paragraph, _, band) =>
    band.slice(-MOST_COLUMNS).every((other) => !areSideBySide(paragraph, other)),
  );
  return splitBefore(
    bands,
    ([paragraph, ...others], _, before) =>
      !paragraph ||
      others.length > 0 ||
      before.length > MOST_COLUMNS ||
      !extendsValue(paragraph, before.flat()),
  ).map((parts) => toCells(parts.flat()));
}
