import { isCentered } from "../layout/columns";
import { hasValue, namesFact } from "../layout/labels";
import type { Line, Row } from "../layout/model";
import { shareLeftEdge } from "../layout/neighbours";
import { authorOf, isSender } from "./authors";
import { findCommentHeads, HANDLE, isByline } from "./bylines";
import { type Context, isSmall, mayEndWrap } from "./context";
import { isControl, isNotice } from "./wording/controls";
import { isBareCount, isCount } from "./wording/counts";
import {
  isAge,
  isDuration,
  isNameAndClock,
  isNameAndDay,
  isRecentDay,
  isStamp,
} from "./wording/times";

/** A chat's stamp is at most this share of the size of the message over it. */
const STAMP_SIZE = 0.87;

const READ_TICKS = /[ \d][v✓✔]{1,2}$/;

/** In a chat, clocks and counts of unread are small, and a day's divider is centred. */
function isChatStamp(line: Line, { screen, neighboursOf }: Context): boolean {
  const { text, size } = line;
  const { left, right, above } = neighboursOf(line);
  if (size < screen.bodySize && isNameAndDay(text)) return true;
  if (READ_TICKS.test(text) && (isStamp(text) || isDuration(text))) return true;
  if (isSmall(line, screen) || (above && size < STAMP_SIZE * above.size)) {
    return [isStamp, isAge, isDuration, isBareCount, isNameAndClock].some((test) => test(text));
  }
  return !left && !right && isCentered(line, screen) && isStamp(text);
}

/** Whether a time or a day says when something was posted. In doubt it states a fact. */
function isPostStamp(line: Line, context: Context): boolean {
  const { text } = line;
  const { screen, neighboursOf } = context;
  const { left, right, above } = neighboursOf(line);
  if (!left && !right && isCentered(line, screen) && isRecentDay(text)) return true;
  if (left && HANDLE.test(left.text) && isAge(text)) return true;
  if (!isSmall(line, screen) || !(isAge(text) || isStamp(text))) return false;
  // It is a value beside or under its label, or a condition as in "3일 전  50% 환불".
  if ([left, above].some((label) => label && namesFact(label.text))) return false;
  if (right) return isCount(right.text) || (isAge(text) && isControl(right.text));
  if (authorOf(line, context)) return true;
  if (left && (!isSmall(left, screen) || (!isCount(left.text) && hasValue(left.text))))
    return false;
  return isAge(text) || /\d:\d\d/.test(text) || !above || isNotice(above.text);
}

/** Who posted and when. */
export function findStamps(rows: Row[], context: Context): Line[] {
  const { screen } = context;
  const isStampLine = screen.isChat ? isChatStamp : isPostStamp;
  const authorsOf = (line: Line): Line[] => [authorOf(line, context) ?? []].flat();
  const senders = new Map(
    rows.flat().flatMap((line) => (isSender(line, context) ? [[line.text, line] as const] : [])),
  );
  const stamps = rows.flat().flatMap((line) => {
    if (mayEndWrap(line, context) && !isSmall(line, screen)) return [];
    if (isByline(line, screen) || isStampLine(line, context)) return [line, ...authorsOf(line)];
    // A handle names the source and stays, without the name that repeats it.
    if (line.tokens.length === 1 && HANDLE.test(line.text) && isSmall(line, screen))
      return authorsOf(line);
    const sender = senders.get(line.text);
    return sender && shareLeftEdge(sender, line) ? [line] : [];
  });
  return [...stamps, ...findCommentHeads(rows, context)];
}
