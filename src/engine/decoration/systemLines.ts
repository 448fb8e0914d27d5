import { centerX } from "../geometry";
import { isCentered } from "../layout/columns";
import type { Line, Row } from "../layout/model";
import { shareLeftEdge } from "../layout/neighbours";
import { blockAround, type Context, isSmall } from "./context";
import { soundsLikeButton } from "./wording/controls";
import { isLabelLike } from "./wording/phrases";
import { statesValue } from "./wording/times";

/** Against the body's size. */
const LARGEST_SYSTEM_TEXT = 1.05;
/** Where a card's button begins at the least, and has its middle at most, as shares of the width. */
const CARD_BUTTON = { from: 0.27, middle: 0.52 };

/** Who joined, what was changed: centred on the screen, and small or over several ragged lines. */
function isSystemLine(line: Line, context: Context): boolean {
  const { screen, neighboursOf } = context;
  const { left, above, below } = neighboursOf(line);
  if (left || !isCentered(line, screen)) return false;
  const isInBubble = [above, below].some(
    (other) => other && shareLeftEdge(line, other) && !isCentered(other, screen),
  );
  const block = blockAround(line, context);
  const isRagged = block.some((other) => !shareLeftEdge(line, other));
  return (
    !isInBubble &&
    (isSmall(line, screen) || isRagged) &&
    block.every((other) => isCentered(other, screen)) &&
    !block.some(({ text }) => statesValue(text) || /\d{3}/.test(text))
  );
}

/** Messages begin at the left or end at the right, but a card's buttons stand in its middle. */
function isCardButton(line: Line, context: Context): boolean {
  const { text, x } = line;
  const { width } = context.screen;
  const { left, right } = context.neighboursOf(line);
  if (left || right || x < CARD_BUTTON.from * width || centerX(line) > CARD_BUTTON.middle * width)
    return false;
  return (
    isLabelLike(text) &&
    soundsLikeButton(text) &&
    !/\d/.test(text) &&
    blockAround(line, context).length === 1
  );
}

/** What the app, and no person, says between the messages of a chat. */
export function findSystemLines(rows: Row[], context: Context): Line[] {
  const { isChat, bodySize } = context.screen;
  if (!isChat) return [];
  return rows
    .flat()
    .filter((line) => line.size < LARGEST_SYSTEM_TEXT * bodySize)
    .filter((line) => isSystemLine(line, context) || isCardButton(line, context));
}
