import { centerX, centerY, right } from "../geometry";
import { isCentered } from "../layout/columns";
import type { Line, Row, Screen } from "../layout/model";
import { areStacked, shareLeftEdge } from "../layout/neighbours";
import { blockAround, type Context, isSmall } from "./context";
import { isAtTop } from "./statusBar";
import {
  isBarWord,
  isClock,
  isDuration,
  isLabelLike,
  isMessagePrompt,
  mentionsMessage,
  soundsLikeButton,
  statesValue,
} from "./wording";

const SIGNS_OF_A_CHAT = 3;
/** The times of a timetable begin before this share of the width, where a chat's never do. */
const TIME_COLUMN = 0.15;
/** At least this large against the body's size, and this long. */
const HEADLINE = { size: 1.35, length: 6 };
const TABLE_VALUE_EM = { gap: 2, drop: 0.25 };
/** A sent message begins and ends beyond these shares of the width, and counts for this many clocks. */
const SENT = { from: 0.2, to: 0.85, weight: 1.5 };
const FULL_WIDTH = 0.9;
/** Against the body's size. */
const LARGEST_SYSTEM_TEXT = 1.05;
/** Shares of the width. */
const CARD_BUTTON = { from: 0.27, middle: 0.52 };

/** Whether a line stands level with a label and well apart from it, as a table's value does. */
const isTableValue = (line: Line, label: Line | undefined): boolean =>
  label !== undefined &&
  isLabelLike(label.text) &&
  line.x - right(label) > TABLE_VALUE_EM.gap * label.size &&
  Math.abs(centerY(line) - centerY(label)) < TABLE_VALUE_EM.drop * label.size;

/** How many messages stand alone at the right edge, on a page where no text runs from edge to edge. */
function countSentMessages(rows: Row[], screen: Screen): number {
  if (screen.width > screen.height) return 0;
  const isLeft = (line: Line): boolean => line.x < SENT.from * screen.width;
  const isRight = (line: Line): boolean => right(line) > SENT.to * screen.width;
  const worded = rows.map((row) => row.filter((line) => !isSmall(line, screen)));
  if (worded.flat().some((line) => isLeft(line) && right(line) > FULL_WIDTH * screen.width))
    return 0;
  return worded.filter(([line, other], i) => {
    const above = worded[i - 1]?.at(-1);
    if (!line || other || isLeft(line) || !isRight(line)) return false;
    const isWrapped = above !== undefined && isRight(above) && areStacked(above, line);
    return !isWrapped && /\p{L}{2}/u.test(line.text) && !isBarWord(line.text);
  }).length;
}

/** A chat has small clocks beside its messages, or bubbles on the right or a field, and no headline. */
export function looksLikeChat(rows: Row[], screen: Screen): boolean {
  const isChatClock = (line: Line, i: number, row: Row): boolean =>
    isSmall(line, screen) &&
    line.x > TIME_COLUMN * screen.width &&
    (isClock(line.text) || isDuration(line.text)) &&
    !isTableValue(line, row[i - 1]);
  const clocks = rows.filter((row) => !isAtTop(row, screen) && row.some(isChatClock)).length;
  if (clocks >= SIGNS_OF_A_CHAT) return true;
  const lines = rows.flat();
  const hasField = lines.some(
    ({ text, y }) => y > screen.height / 2 && mentionsMessage(text) && isMessagePrompt(text),
  );
  const hasHeadline = lines.some(
    ({ size, text }) => size > HEADLINE.size * screen.bodySize && text.length >= HEADLINE.length,
  );
  const signs = clocks + SENT.weight * countSentMessages(rows, screen);
  return !hasHeadline && (hasField || signs >= SIGNS_OF_A_CHAT);
}

/** Who joined, what was changed: centred on the screen, small or over several ragged lines. */
function isSystemLine(line: Line, context: Context): boolean {
  const { screen, neighboursOf } = context;
  if (!isCentered(line, screen) || neighboursOf(line).left) return false;
  const block = blockAround(line, context);
  const isRagged = block.some((other) => !shareLeftEdge(line, other));
  return (
    (isSmall(line, screen) || (isRagged && line.size < LARGEST_SYSTEM_TEXT * screen.bodySize)) &&
    block.every(
      (other) => isCentered(other, screen) && !statesValue(other.text) && !/\d{3}/.test(other.text),
    )
  );
}

/** Messages begin at the left or end at the right, but a card's buttons stand in its middle. */
const isCardButton = (line: Line, context: Context): boolean =>
  line.x > CARD_BUTTON.from * context.screen.width &&
  centerX(line) < CARD_BUTTON.middle * context.screen.width &&
  line.size < LARGEST_SYSTEM_TEXT * context.screen.bodySize &&
  isLabelLike(line.text) &&
  soundsLikeButton(line.text) &&
  !/\d/.test(line.text) &&
  !context.neighboursOf(line).left &&
  !context.neighboursOf(line).right &&
  blockAround(line, context).length === 1;

/** What the app, and no person, says between the messages of a chat. */
export const findSystemLines = (rows: Row[], context: Context): Line[] =>
  context.screen.isChat
    ? rows.flat().filter((line) => isSystemLine(line, context) || isCardButton(line, context))
    : [];
