import { bottom, right } from "../geometry";
import { isCentered } from "../layout/columns";
import { hasValue, namesFact } from "../layout/labels";
import type { Line, Row, Screen } from "../layout/model";
import { shareLeftEdge } from "../layout/neighbours";
import { type Context, isSmall, mayEndWrap } from "./context";
import {
  endsWithAge,
  isAge,
  isBareCount,
  isControl,
  isCount,
  isDuration,
  isLabelLike,
  isNameAndClock,
  isNameAndDay,
  isNotice,
  isRecentDay,
  endsWithViews,
  isStamp,
  partsOf,
} from "./wording";

const LONGEST_BYLINE_WORDS = 8;
const LONGEST_NAME_WORDS = 3;
/** A name stands at most this far over its bubble, over its text or stamp, or beside its stamp. */
const NAME_GAP_EM = { bubble: 1.6, text: 0.75, beside: 2 };
/** A name or a stamp is at most this share of its message's size. */
const NAME_SIZE = 0.94;
const STAMP_SIZE = 0.87;
/** Against the body's size. Anything larger is a title, and no author. */
const LARGEST_NAME = 1.15;
/** Text beside a profile picture begins at least this far in, as a share of the width. */
const AVATAR_WIDTH = 0.11;

const HANDLE = /(?:^| )@[\w.]+(?: |$)/;
/** An account's name and a short age: "rainy_spokes · 3d". */
const ACCOUNT_AND_AGE = /^(?=.*[_.·•])[\w./]+ (?:\S )?\w+$/;

const isNameLike = ({ text, tokens }: Line): boolean =>
  tokens.length <= LONGEST_NAME_WORDS && isLabelLike(text) && !hasValue(text) && !namesFact(text);

/** "Ravi @ravi · 1d", "By Hattie · Nov 22, 2026", "오후 3:12 · 조회 12만회". */
function isByline(line: Line, screen: Screen): boolean {
  const { text, tokens } = line;
  if (
    screen.isChat &&
    (isNameAndDay(text)
      ? line.size < screen.bodySize
      : isSmall(line, screen) && isNameAndClock(text))
  ) {
    return true;
  }
  if (isSmall(line, screen) && endsWithViews(text)) return true;
  const parts = partsOf(text);
  if (tokens.length <= LONGEST_BYLINE_WORDS && !/[.!?]$/.test(text) && endsWithAge(text)) {
    // "2m" and "5d" are also a length and a camera.
    const isAmbiguous = /\d[a-z]{1,2}$/i.test(text);
    if (HANDLE.test(text) || ACCOUNT_AND_AGE.test(text) || (!isAmbiguous && parts.length > 1)) {
      return true;
    }
  }
  const isAboutPost = (part: string): boolean => isCount(part) || isAge(part) || /^by /i.test(part);
  return (
    parts.length > 1 &&
    parts.some((part) => isAboutPost(part) || HANDLE.test(part)) &&
    parts.every(
      (part) => isAboutPost(part) || isStamp(part) || (isLabelLike(part) && !hasValue(part)),
    )
  );
}

/** The name that stands just before a stamp, on its row or over it beside a profile picture. */
function authorOf(stamp: Line, { screen, neighboursOf }: Context): Line | undefined {
  const { left, above } = neighboursOf(stamp);
  const name = left ?? above;
  if (!name || screen.isChat || name.size > LARGEST_NAME * screen.bodySize || !isNameLike(name))
    return undefined;
  if (left)
    return stamp.x - right(left) < NAME_GAP_EM.beside * left.size ||
      (isAge(stamp.text) && left.x > AVATAR_WIDTH * screen.width)
      ? left
      : undefined;
  const over = neighboursOf(name).above;
  const standsFirst = !over || name.y - bottom(over) > name.size;
  const isClose =
    shareLeftEdge(name, stamp) && stamp.y - bottom(name) < NAME_GAP_EM.text * name.size;
  return standsFirst && isClose && name.x > AVATAR_WIDTH * screen.width ? name : undefined;
}

/** In a chat, clocks and counts of unread are small, and a day's divider is centred. */
function isChatStamp(line: Line, { screen, neighboursOf }: Context): boolean {
  const { text } = line;
  const { left, right: next, above } = neighboursOf(line);
  if (isSmall(line, screen) || (above && line.size < STAMP_SIZE * above.size))
    return isStamp(text) || isAge(text) || isDuration(text) || isBareCount(text);
  return !left && !next && isCentered(line, screen) && isStamp(text);
}

/** Whether a time or a day says when something was posted. In doubt it states a fact. */
function isPostStamp(line: Line, context: Context): boolean {
  const { screen, neighboursOf } = context;
  const { left, right: next, above } = neighboursOf(line);
  // "3일 전" beside "50% 환불" is a condition.
  if (
    [left, next].some(
      (cell) => cell && !isCount(cell.text) && (hasValue(cell.text) || namesFact(cell.text)),
    )
  )
    return false;
  if (isAge(line.text))
    return (
      (isSmall(line, screen) && (!next || isCount(next.text) || isControl(next.text))) ||
      (!left && !next && /\D\D$/.test(line.text))
    );
  if (!left && !next && isCentered(line, screen) && isRecentDay(line.text)) return true;
  if (!isSmall(line, screen) || !isStamp(line.text)) return false;
  if (above && namesFact(above.text)) return false;
  if (next && isCount(next.text)) return true;
  if (next || (left && !isSmall(left, screen) && !authorOf(line, context))) return false;
  return (
    !above ||
    /\d:\d\d/.test(line.text) ||
    isNotice(above.text) ||
    authorOf(line, context) !== undefined
  );
}

/** A name stands just over its message or comment: smaller than it, or with a clock beside it. */
function isSender(line: Line, { screen, neighboursOf }: Context): boolean {
  const { below, left, right: next } = neighboursOf(line);
  if (!below || left || line.tokens.length > LONGEST_NAME_WORDS) return false;
  const gap = (below.y - bottom(line)) / below.size;
  const isSmaller = line.size < NAME_SIZE * below.size;
  if (screen.isChat && isSmaller && below.size < LARGEST_NAME * screen.bodySize)
    return gap < NAME_GAP_EM.bubble && isNameLike(line);
  if (
    gap > NAME_GAP_EM.text ||
    !shareLeftEdge(line, below) ||
    line.x < AVATAR_WIDTH * screen.width ||
    !isNameLike(line)
  ) {
    return false;
  }
  if (next) return screen.isChat && isStamp(next.text) && next.x - right(line) < line.size;
  return (
    isSmaller &&
    line.tokens.length <= 2 &&
    below.size < LARGEST_NAME * screen.bodySize &&
    !isLabelLike(below.text)
  );
}

/** Who posted and when. */
export function findStamps(rows: Row[], context: Context): Line[] {
  const isStampLine = context.screen.isChat ? isChatStamp : isPostStamp;
  return rows.flat().flatMap((line) => {
    if (mayEndWrap(line, context) && !isSmall(line, context.screen)) return [];
    if (isByline(line, context.screen) || isStampLine(line, context)) {
      const author = authorOf(line, context);
      return author ? [line, author] : [line];
    }
    // A handle names the source and stays, without the name that repeats it.
    const owner =
      line.tokens.length === 1 &&
      HANDLE.test(line.text) &&
      isSmall(line, context.screen) &&
      authorOf(line, context);
    if (owner) return [owner];
    return isSender(line, context) && !mayEndWrap(line, context) ? [line] : [];
  });
}
