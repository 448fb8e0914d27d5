import type { Line, Run, Screen } from "../layout/model";
import { areStacked, type NeighboursOf, shareCenter, shareLeftEdge } from "../layout/neighbours";

/** Under this share of the body's size, text is an aside. */
const SMALL_TEXT = 0.9;

/** What a rule may ask about a line's surroundings. */
export interface Context {
  screen: Screen;
  neighboursOf: NeighboursOf;
}

export const isSmall = (line: Run, screen: Screen, share: number = SMALL_TEXT): boolean =>
  line.size < share * screen.bodySize;

const inOneBlock = (above: Line, below: Line): boolean =>
  areStacked(above, below) &&
  (shareLeftEdge(above, below) ||
    shareCenter(above, below) ||
    above.tokens.slice(1, 3).some((token) => shareLeftEdge(below, { ...below, x: token.x })));

/** Whether a line is part of running text or a list, where any word may be content. */
export function standsInText(line: Line, { neighboursOf }: Context): boolean {
  const { above, below } = neighboursOf(line);
  return Boolean((above && inOneBlock(above, line)) || (below && inOneBlock(line, below)));
}

/** Whether a line may be the last words of the line above. */
export function mayEndWrap(line: Line, { neighboursOf }: Context): boolean {
  const { above } = neighboursOf(line);
  return Boolean(
    above &&
    inOneBlock(above, line) &&
    above.w > line.w &&
    above.tokens.length > 2 &&
    !/[.!?]$|^#/.test(above.text),
  );
}
