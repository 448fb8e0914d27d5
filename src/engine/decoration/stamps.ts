import { bottom, centerX, right } from "../geometry";
import { lineOf } from "../layout/lines";
import type { Line, Row, Screen } from "../layout/model";
import { shareLeftEdge } from "../layout/neighbours";
import { namesFact } from "../sections/headings";
import { findValues } from "../values/findValues";
import { type Context, isSmall, mayEndWrap } from "./context";
import {
  endsWithAge,
  isAge,
  isBareCount,
  isClock,
  isControl,
  isCount,
  isLabelLike,
  isPrompt,
  isStamp,
} from "./wording";

const CLOCKS_OF_A_CHAT = 3;
const LONGEST_BYLINE_WORDS = 8;
/** A stamp at the end of a message's line is at most this share of the message's size. */
const INLINE_STAMP_SIZE = 0.85;
/** A name stands this close above its stamp or its message. */
const NAME_GAP_EM = { bubble: 1.6, text: 0.65 };
const NAME_SIZE = 0.94;
/** Text beside a profile picture begins at least this far in, as a share of the width. */
const AVATAR_WIDTH = 0.11;

const MESSAGE_FIELD = /message|메[시세]지/i;
const HANDLE = /^@[\w.]+$/;
const NAME_AND_STAMP =
  /^\S+(?: \S+)? (?:(Today at|Yesterday at|오늘|어제) )?(?:오[전후] )?\d\d?:\d\d(?: ?[AP]M)?$/;
const MINUTES = /^(?:\S )?\d\d? ?min$/;

/** A chat has a field for a message, or small clocks that are in no column of times. */
export function looksLikeChat(rows: Row[], screen: Screen): boolean {
  const lines = rows.flat();
  const clocks = rows.flatMap((row) =>
    row.filter(
      (line, i) =>
        (isClock(line.text) || MINUTES.test(line.text)) &&
        isSmall(line, screen) &&
        (i > 0 || line.x > screen.width * 0.15),
    ),
  );
  return (
    clocks.length >= CLOCKS_OF_A_CHAT ||
    (lines.some(
      ({ text, y }) => y > screen.height / 2 && isPrompt(text) && MESSAGE_FIELD.test(text),
    ) &&
      lines.every((line) => line.size < 1.35 * screen.bodySize || line.text.length < 6))
  );
}

/** Parts a line from a smaller clock that the recognizer read as its last words. */
export function detachClock(line: Line): Line[] {
  const { tokens } = line;
  const length = [3, 2, 1].find(
    (n) =>
      tokens.length > n &&
      isClock(
        tokens
          .slice(-n)
          .map((token) => token.text)
          .join(" "),
      ),
  );
  if (!length) return [line];
  const [words, clock] = [lineOf(tokens.slice(0, -length)), lineOf(tokens.slice(-length))];
  return clock.size < INLINE_STAMP_SIZE * words.size ? [words, clock] : [line];
}

/** "Ravi @ravi · 1d", "By Hattie · Nov 22, 2026", "오후 3:12 · 조회 12만회". */
function isByline(line: Line, screen: Screen): boolean {
  const { text, tokens } = line;
  if (tokens.length > LONGEST_BYLINE_WORDS + 4) return false;
  const header = screen.isChat ? NAME_AND_STAMP.exec(text) : null;
  if (header && isSmall(line, screen, header[1] ? 0.98 : undefined)) return true;
  const parts = text.split(/ ?[·•|] ?/).filter(Boolean);
  if (endsWithAge(text) && tokens.length <= LONGEST_BYLINE_WORDS && !/[.!?]$/.test(text)) {
    const isShortAge = /\d[a-z]{1,2}$/.test(text);
    if (tokens.some((token) => HANDLE.test(token.text))) return true;
    if (
      isShortAge
        ? /^[\w.]+ (?:\S )?\w+$/.test(text) && /[_.·•]/.test(text)
        : parts.length > 1 || isSmall(line, screen)
    )
      return true;
  }
  return (
    parts.length > 1 &&
    parts.some(
      (part) => isCount(part) || isAge(part) || /^by /i.test(part) || /@\w+$/.test(part),
    ) &&
    parts.every(
      (part) =>
        isCount(part) ||
        isStamp(part) ||
        isAge(part) ||
        (isLabelLike(part) && findValues(part).length === 0),
    )
  );
}

/** A time or a day that says when something was sent or posted, rather than stating a fact. */
function isPostingStamp(line: Line, context: Context): boolean {
  const { screen, neighboursOf } = context;
  const { left, right: next, above } = neighboursOf(line);
  if (isAge(line.text))
    return (
      !mayEndWrap(line, context) &&
      (isSmall(line, screen) || (!left && !next && /\D{2}$/.test(line.text)))
    );
  const isChatStamp = screen.isChat && (MINUTES.test(line.text) || isBareCount(line.text));
  if (!isStamp(line.text) && !isClock(line.text) && !isChatStamp) return false;
  if (mayEndWrap(line, context) && !isSmall(line, screen)) return false;
  if (screen.isChat) {
    const isDivider = !left && !next && Math.abs(centerX(line) / screen.width - 0.5) < 0.03;
    return isDivider || isSmall(line, screen);
  }
  if ((left && namesFact(left.text)) || (above && namesFact(above.text))) return false;
  const isInTable = [left, next].some(
    (other) =>
      other && !isCount(other.text) && other.size < line.size * 1.1 && !isSmall(other, screen),
  );
  const leadsRow =
    !left && next && !isCount(next.text) && !isControl(next.text.split(/ [·•] /)[0] ?? "");
  return isSmall(line, screen) && !isInTable && !leadsRow;
}

const isNameLike = ({ text, tokens }: Line): boolean =>
  isLabelLike(text) && tokens.length <= 3 && findValues(text).length === 0;

/** A name stands just above its message or comment: smaller than it, or with a clock beside it. */
function isSender(line: Line, context: Context): boolean {
  const { screen, neighboursOf } = context;
  const { below, left, right: next } = neighboursOf(line);
  if (!below || left || !isNameLike(line) || namesFact(line.text) || mayEndWrap(line, context))
    return false;
  const gap = (below.y - bottom(line)) / below.size;
  const isSmaller = line.size < NAME_SIZE * below.size;
  if (screen.isChat && isSmaller && isSmall(line, screen)) return gap < NAME_GAP_EM.bubble;
  if (gap > NAME_GAP_EM.text || !shareLeftEdge(line, below) || line.x < AVATAR_WIDTH * screen.width)
    return false;
  if (next) return screen.isChat && isStamp(next.text) && next.x - right(line) < line.size;
  return (
    isSmaller &&
    line.tokens.length <= 2 &&
    below.size < 1.1 * screen.bodySize &&
    !isLabelLike(below.text)
  );
}

/** The name that stands just before a stamp, on its row or over it. */
function authorOf(stamp: Line, { screen, neighboursOf }: Context): Line[] {
  if (screen.isChat) return [];
  const { left, above } = neighboursOf(stamp);
  if (left) return isNameLike(left) && stamp.x - right(left) < 2 * left.size ? [left] : [];
  const isIndented = above && above.x > screen.width * AVATAR_WIDTH && shareLeftEdge(above, stamp);
  const overAuthor = above && neighboursOf(above).above;
  const standsFirst = above && (!overAuthor || above.y - bottom(overAuthor) > above.size);
  return isIndented &&
    standsFirst &&
    isNameLike(above) &&
    above.size < 1.15 * screen.bodySize &&
    stamp.y - bottom(above) < above.size * 0.8
    ? [above]
    : [];
}

/** Who posted and when. */
export function findStamps(rows: Row[], context: Context): Line[] {
  return rows.flat().flatMap((line) => {
    if (isByline(line, context.screen) || isPostingStamp(line, context)) {
      return [line, ...authorOf(line, context)];
    }
    return isSender(line, context) ? [line] : [];
  });
}
