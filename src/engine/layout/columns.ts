import { centerX, enclose, right } from "../geometry";
import type { Box } from "../types";
import { textWidth } from "./glyphs";
import type { Line, Run, Screen } from "./model";
import { type NeighboursOf, shareCenter, shareLeftEdge, shareRightEdge } from "./neighbours";
import { hangsUnder } from "./stacks";

/** Lines that begin within this distance of each other are in one column. */
const COLUMN_WIDTH_EM = 1.5;
/** A space, and what the estimate of a word's width may be off by. */
const SPACE_EM = 0.6;
/** Text narrower than this does not wrap unless something beside it makes it. */
const NARROWEST_COLUMN_EM = 9;
const CELL_PADDING_EM = 2;
/** An edge at which this many blocks of text break is the margin of a card or a bubble. */
const BLOCKS_AT_A_MARGIN = 2;
// Shares of the image's width.
const WIDEST_MARGIN = 0.1;
const NARROWEST_FULL_BUBBLE = 0.55;

/**
 * How near a line comes to wrapping by itself: the furthest edge that the next line's first word
 * would have passed on it. That of its own block, of all text in its column, or the margin.
 */
export type Fullness = "none" | "block" | "column" | "margin";

export interface Columns {
  screen: Screen;
  neighboursOf: NeighboursOf;
  /** The furthest that any line reaches among those that begin where this one does. */
  edgeOf: (line: Line) => number;
}

const columnOf = (line: Line, screen: Screen): number =>
  Math.floor(line.x / (COLUMN_WIDTH_EM * screen.bodySize));

export function findColumns(lines: Line[], neighboursOf: NeighboursOf, screen: Screen): Columns {
  const edges = new Map<number, number>();
  for (const line of lines) {
    const column = columnOf(line, screen);
    edges.set(column, Math.max(edges.get(column) ?? 0, right(line)));
  }
  const edgeOf = (line: Line): number =>
    Math.max(...[-1, 0, 1].map((step) => edges.get(columnOf(line, screen) + step) ?? 0));
  return { screen, neighboursOf, edgeOf };
}

export const isCentered = (run: Run, screen: Screen): boolean =>
  Math.abs(centerX(run) - screen.width / 2) < run.size * 0.75;

export const isWide = (run: Run): boolean => run.w > NARROWEST_COLUMN_EM * run.size;

/** Where text that begins with this line would meet the screen's margin or its bubble's edge. */
function marginOf(line: Line, { width, isChat }: Screen): number {
  const margin = width - Math.min(line.x, WIDEST_MARGIN * width);
  return isChat ? Math.min(margin, line.x + NARROWEST_FULL_BUBBLE * width) : margin;
}

function fullnessOf(
  above: Line,
  below: Line,
  block: Box,
  nextCellX: number,
  { screen, neighboursOf, edgeOf }: Columns,
): Fullness {
  const w = above.w + (SPACE_EM + textWidth(below.tokens[0]?.text ?? "")) * above.size;
  const isRagged =
    !shareLeftEdge(above, below) &&
    !hangsUnder(above, below) &&
    (shareCenter(above, below) || shareRightEdge(above, below));
  const reach = (isRagged ? block.x : above.x) + w;
  if (reach < right(block)) return "none";
  const wouldBeWide = isWide({ ...above, w });
  const meetsCell = reach > nextCellX - CELL_PADDING_EM * above.size;
  if (meetsCell && (wouldBeWide || !neighboursOf(below).right)) return "margin";
  if (isRagged && isCentered(above, screen)) {
    return w > (1 - 2 * WIDEST_MARGIN) * screen.width ? "margin" : "block";
  }
  if (reach > marginOf(above, screen) && (wouldBeWide || neighboursOf(above).left)) return "margin";
  return reach > edgeOf(above) && wouldBeWide ? "column" : "block";
}

/** The last line has nothing to wrap into. */
function measureStack(stack: Line[], columns: Columns): Fullness[] {
  const block = enclose(stack);
  let nextCellX = Infinity;
  return stack.map((line, i) => {
    const [next, below] = [columns.neighboursOf(line).right, stack[i + 1]];
    if (next || right(line) > nextCellX) nextCellX = next?.x ?? Infinity;
    return below ? fullnessOf(line, below, block, nextCellX, columns) : "none";
  });
}

/** The fullness of each line of each block of text. */
export function measureFullness(stacks: Line[][], columns: Columns): Fullness[][] {
  const measured = stacks.map((stack) => measureStack(stack, columns));
  const edges = stacks.map(([first]) => columns.edgeOf(first as Line));
  const blocksAt = new Map<number | undefined, number>();
  measured.forEach((fullness, i) => {
    if (fullness.includes("column")) blocksAt.set(edges[i], (blocksAt.get(edges[i]) ?? 0) + 1);
  });
  return measured.map((fullness, i) =>
    (blocksAt.get(edges[i]) ?? 0) < BLOCKS_AT_A_MARGIN
      ? fullness
      : fullness.map((own) => (own === "column" ? "margin" : own)),
  );
}
