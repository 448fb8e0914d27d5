import { centerX, right } from "../geometry";
import { textWidth } from "./glyphs";
import type { Line, Screen } from "./model";

/** Lines that begin within this distance of each other, in body sizes, are in one column. */
const COLUMN_WIDTH_EM = 1.5;
/** What the estimates of widths may be off by. */
const SLACK_EM = 0.35;
const SPACE_EM = 0.26;
const WIDEST_MARGIN = 0.1;
/** A chat's bubble grows to at least this share of the width before its text wraps. */
const NARROWEST_FULL_BUBBLE = 0.55;

/** The furthest that any line reaches among those that begin where a line begins. */
export function findColumnEdges(lines: Line[], screen: Screen): (line: Line) => number {
  const columnOf = (line: Line): number => Math.floor(line.x / (COLUMN_WIDTH_EM * screen.bodySize));
  const edges = new Map<number, number>();
  for (const line of lines) {
    edges.set(columnOf(line), Math.max(edges.get(columnOf(line)) ?? 0, right(line)));
  }
  return (line) => Math.max(...[-1, 0, 1].map((step) => edges.get(columnOf(line) + step) ?? 0));
}

/** How wide `above` would be with the first word of `below` on it. */
export function widthWithNextWord(above: Line, below: Line): number {
  const word = below.tokens[0]?.text ?? "";
  return above.w + (SPACE_EM + textWidth(word) + SLACK_EM) * above.size;
}

export const isCentered = (line: Line, screen: Screen): boolean =>
  Math.abs(centerX(line) - screen.width / 2) < line.size / 2;

/** Where text that begins with this line would meet the screen's margin or its bubble's edge. */
export function marginOf(line: Line, screen: Screen): number {
  const margin = screen.width - Math.min(line.x, WIDEST_MARGIN * screen.width);
  return screen.isChat ? Math.min(margin, line.x + NARROWEST_FULL_BUBBLE * screen.width) : margin;
}
