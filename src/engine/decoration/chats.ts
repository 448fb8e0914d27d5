import { lineOf } from "../layout/lines";
import type { Line, Row, Screen } from "../layout/model";
import { textOf } from "../layout/tokens";
import { isSmall } from "./context";
import { isClock, isDuration, isMessagePrompt, mentionsMessage } from "./wording";

const CLOCKS_OF_A_CHAT = 3;
/** The times of a timetable begin before this share of the width, where a chat's never do. */
const TIME_COLUMN = 0.15;
/** Against the body's size: a chat has no headline. */
const HEADLINE_SIZE = 1.35;
/** A clock at the end of a message's line is at most this share of the message's size. */
const INLINE_CLOCK_SIZE = 0.85;
const MOST_CLOCK_TOKENS = [3, 2, 1];

/** A chat has small clocks beside its messages, or a field for one and no headline. */
export function looksLikeChat(rows: Row[], screen: Screen): boolean {
  const lines = rows.flat();
  const clocks = lines.filter(
    (line) =>
      isSmall(line, screen) &&
      line.x > TIME_COLUMN * screen.width &&
      (isClock(line.text) || (isDuration(line.text) && line.x > screen.width / 4)),
  );
  // Labelled tiles stand in a row, and a chat's clocks do not.
  if (new Set(clocks.map((line) => Math.round(line.y / line.h))).size >= CLOCKS_OF_A_CHAT)
    return true;
  return (
    lines.some(
      ({ text, y }) => y > screen.height / 2 && mentionsMessage(text) && isMessagePrompt(text),
    ) && lines.every(({ size, text }) => size < HEADLINE_SIZE * screen.bodySize || text.length < 6)
  );
}

/** Parts a line from a smaller clock that the recognizer read as its last words. */
export function detachClock(line: Line): Line[] {
  const { tokens } = line;
  if (!/\d[:.]\d\d/.test(line.text.slice(-12))) return [line];
  const length = MOST_CLOCK_TOKENS.find(
    (n) => tokens.length > n && isClock(textOf(tokens.slice(-n))),
  );
  if (!length || isClock(line.text)) return [line];
  const [words, clock] = [lineOf(tokens.slice(0, -length)), lineOf(tokens.slice(-length))];
  return clock.size < INLINE_CLOCK_SIZE * words.size ? [words, clock] : [line];
}
