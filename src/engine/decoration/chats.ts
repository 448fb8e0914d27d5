import { centerY, right } from "../geometry";
import type { Line, Row, Screen } from "../layout/model";
import { areStacked, shareLeftEdge } from "../layout/neighbours";
import { isSmall } from "./context";
import { isAtTop } from "./statusBar";
import { isBarWord, isMessagePrompt, mentionsMessage } from "./wording/controls";
import { isLabelLike } from "./wording/phrases";
import { isClock, isDuration } from "./wording/times";

const SIGNS_OF_A_CHAT = 3;
/** The times of a timetable begin before this share of the width, where a chat's never do. */
const TIME_COLUMN = 0.15;
/** At least this large against the body's size, and this long. */
const HEADLINE = { size: 1.35, length: 6 };
const TABLE_VALUE_EM = { gap: 2, drop: 0.25 };
/** Where a sent message begins and ends, as shares of the width, and how many signs it is worth. */
const SENT = { from: 0.2, to: 0.85, weight: 1.5 };
const FULL_WIDTH = 0.9;

/** Whether a line stands level with a label and well apart from it, as a table's value does. */
const isTableValue = (line: Line, label: Line | undefined): boolean =>
  label !== undefined &&
  isLabelLike(label.text) &&
  line.x - right(label) > TABLE_VALUE_EM.gap * label.size &&
  Math.abs(centerY(line) - centerY(label)) < TABLE_VALUE_EM.drop * label.size;

/** How many messages stand alone at the right, on a page where no text runs from edge to edge. */
function countSentMessages(rows: Row[], screen: Screen): number {
  if (screen.width > screen.height) return 0;
  const isLeft = (line: Line): boolean => line.x < SENT.from * screen.width;
  const isRight = (line: Line): boolean => right(line) > SENT.to * screen.width;
  const worded = rows.map((row) => row.filter((line) => !isSmall(line, screen)));
  if (worded.flat().some((line) => isLeft(line) && right(line) > FULL_WIDTH * screen.width))
    return 0;
  const sent = worded.flatMap(([line, other], i) => {
    const above = worded[i - 1]?.at(-1);
    if (!line || other || isLeft(line) || !isRight(line)) return [];
    const isWrapped = above !== undefined && isRight(above) && areStacked(above, line);
    return !isWrapped && /\p{L}{2}/u.test(line.text) && !isBarWord(line.text) ? [line] : [];
  });
  // Bubbles begin where their length puts them, and an indented column at one edge.
  return sent.filter((line, i) => i === 0 || !shareLeftEdge(line, sent[i - 1] as Line)).length;
}

/** A chat has small clocks by its messages, or else no headline and a field or sent messages. */
export function looksLikeChat(allRows: Row[], screen: Screen): boolean {
  const rows = allRows.filter((row) => !isAtTop(row, screen));
  const isChatClock = (line: Line, i: number, row: Row): boolean =>
    isSmall(line, screen) &&
    line.x > TIME_COLUMN * screen.width &&
    (isClock(line.text) || isDuration(line.text)) &&
    !isTableValue(line, row[i - 1]);
  const clocks = rows.filter((row) => row.some(isChatClock)).length;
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
