import { isCentered } from "../layout/columns";
import { hasValue, namesFact } from "../layout/labels";
import type { Line, Row, Screen } from "../layout/model";
import { shareLeftEdge } from "../layout/neighbours";
import { standsOver } from "../layout/tables";
import { authorOf, isSender } from "./authors";
import { findCommentHeads, HANDLE, isByline } from "./bylines";
import { type Context, isSmall, mayEndWrap } from "./context";
import { isBarWord, isNotice } from "./wording/controls";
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
/** A list sets its ages beyond this share of the width. */
const AGE_FROM = 0.7;
/** As a share of the span. Where the body is this small too, a stamp is hardly smaller. */
const FINE_PRINT = 0.029;
const TABLE_GAP_EM = 2.4;

const READ_TICKS = /[ \d][v✓✔]{1,2}$/;

const isFinePrint = (line: Line, screen: Screen): boolean =>
  isSmall(line, screen) || line.size < Math.min(screen.bodySize, FINE_PRINT * screen.span);

/** Whether the next row up or down has a label and a value in the same places. */
function isInTable(line: Line, { neighboursOf }: Context): boolean {
  const { above, below } = neighboursOf(line);
  return [
    above && standsOver(above, line, TABLE_GAP_EM) && neighboursOf(above).left,
    below && standsOver(line, below, TABLE_GAP_EM) && neighboursOf(below).left,
  ].some(Boolean);
}

/** The count of views that follows an author and a stamp. */
function countAfter(stamp: Line, context: Context): Line | undefined {
  const { left, right } = context.neighboursOf(stamp);
  const follows = left && right && isBareCount(right.text) && isFinePrint(right, context.screen);
  return follows && !isInTable(stamp, context) ? right : undefined;
}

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
  if (!isFinePrint(line, screen) || !(isAge(text) || isStamp(text))) return false;
  // It is a value beside or under its label, or a condition as in "3일 전  50% 환불".
  if ([left, above].some((label) => label && namesFact(label.text))) return false;
  const saysWhen = isAge(text) || /\d:\d\d/.test(text);
  if (right)
    return (
      isCount(right.text) ||
      (isAge(text) && isBarWord(right.text)) ||
      (saysWhen && countAfter(line, context) !== undefined)
    );
  const endsRow = line.x > AGE_FROM * screen.width && !isInTable(line, context);
  if (authorOf(line, context) || (isAge(text) && endsRow)) return true;
  if (left && (!isSmall(left, screen) || (!isCount(left.text) && hasValue(left.text))))
    return false;
  return saysWhen || !above || isNotice(above.text);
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
    if (isByline(line, screen) || isStampLine(line, context))
      return [line, ...authorsOf(line), countAfter(line, context) ?? []].flat();
    // A handle names the source and stays, without the name that repeats it.
    if (line.tokens.length === 1 && HANDLE.test(line.text) && isSmall(line, screen))
      return authorsOf(line);
    const sender = senders.get(line.text);
    return sender && shareLeftEdge(sender, line) ? [line] : [];
  });
  return [...stamps, ...findCommentHeads(rows, context)];
}
