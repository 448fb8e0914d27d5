import { centerY, right } from "../geometry";
import { lineOf } from "../layout/lines";
import type { Line, Row, Screen } from "../layout/model";
import { textOf } from "../layout/tokens";
import { isSmall } from "./context";
import { isClock, isDuration, isLabelLike, isMessagePrompt, mentionsMessage } from "./wording";

const CLOCKS_OF_A_CHAT = 3;
/** The times of a timetable begin before this share of the width, where a chat's never do. */
const TIME_COLUMN = 0.15;
/** At least this large against the body's size, and this long. */
const HEADLINE = { size: 1.35, length: 6 };
const TABLE_VALUE_EM = { gap: 2, drop: 0.25 };
/** A clock at the end of a message's line is at most this share of the message's size. */
const INLINE_CLOCK_SIZE = 0.85;
const CLOCK_TOKEN_COUNTS = [3, 2, 1];

/** Whether a line stands level with a label and well apart from it, as a table's value does. */
const isTableValue = (line: Line, label: Line | undefined): boolean =>
  label !== undefined &&
  isLabelLike(label.text) &&
  line.x - right(label) > TABLE_VALUE_EM.gap * label.size &&
  Math.abs(centerY(line) - centerY(label)) < TABLE_VALUE_EM.drop * label.size;

/** A chat has small clocks beside its messages, or a field for one and no headline. */
export function looksLikeChat(rows: Row[], screen: Screen): boolean {
  const isChatClock = (line: Line, i: number, row: Row): boolean =>
    isSmall(line, screen) &&
    line.x > TIME_COLUMN * screen.width &&
    (isClock(line.text) || isDuration(line.text)) &&
    !isTableValue(line, row[i - 1]);
  if (rows.filter((row) => row.some(isChatClock)).length >= CLOCKS_OF_A_CHAT) return true;
  const lines = rows.flat();
  const hasField = lines.some(
    ({ text, y }) => y > screen.height / 2 && mentionsMessage(text) && isMessagePrompt(text),
  );
  const hasHeadline = lines.some(
    ({ size, text }) => size > HEADLINE.size * screen.bodySize && text.length >= HEADLINE.length,
  );
  return hasField && !hasHeadline;
}

/** Parts a line from a smaller clock that the recognizer read as its last words. */
export function detachClock(line: Line): Line[] {
  const { tokens } = line;
  if (!/\d[:.]\d\d/.test(line.text.slice(-12))) return [line];
  const length = CLOCK_TOKEN_COUNTS.find(
    (n) => tokens.length > n && isClock(textOf(tokens.slice(-n))),
  );
  if (!length || isClock(line.text)) return [line];
  const [words, clock] = [lineOf(tokens.slice(0, -length)), lineOf(tokens.slice(-length))];
  return clock.size < INLINE_CLOCK_SIZE * words.size ? [words, clock] : [line];
}
