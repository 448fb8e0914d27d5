import { bottom, right } from "../geometry";
import { isWide } from "../layout/columns";
import { hasValue, namesFact } from "../layout/labels";
import type { Line } from "../layout/model";
import { areStacked, shareLeftEdge } from "../layout/neighbours";
import type { Context } from "./context";
import { mentionsAudience } from "./wording/counts";
import { isLabelLike } from "./wording/phrases";
import { isAge, isStamp } from "./wording/times";

const LONGEST_NAME_WORDS = 3;
/** A name stands at most this far over its bubble, over its text or stamp, or beside its stamp. */
const NAME_GAP_EM = { bubble: 1.6, text: 0.75, beside: 2 };
/** A name is at most this share of its message's size. */
const NAME_SIZE = 0.92;
/** Against the body's size. Anything larger is a title, and neither a name nor a message. */
const TITLE_SIZE = 1.15;
/** Text beside a profile picture begins at least this far in, as a share of the width. */
const AVATAR_WIDTH = 0.11;
/** When something was posted, and never when it takes place. */
const MOMENT = /:\d\d:\d\d$| ago$/;

const isNameLike = ({ text, tokens, size }: Line, { screen }: Context): boolean =>
  tokens.length <= LONGEST_NAME_WORDS &&
  size < TITLE_SIZE * screen.bodySize &&
  isLabelLike(text) &&
  !hasValue(text) &&
  !namesFact(text);

const isBesideAvatar = (line: Line, { screen }: Context): boolean =>
  line.x > AVATAR_WIDTH * screen.width;

const standsJustOver = (name: Line, line: Line): boolean =>
  shareLeftEdge(name, line) && line.y - bottom(name) < NAME_GAP_EM.text * name.size;

/** Whether a line is no later line of a block of text. */
function standsFirst(line: Line, { neighboursOf }: Context): boolean {
  const { above } = neighboursOf(line);
  return !above || !areStacked(above, line) || !shareLeftEdge(above, line);
}

export function headsText(name: Line, { neighboursOf }: Context): boolean {
  const { below } = neighboursOf(name);
  return below !== undefined && isWide(below) && !neighboursOf(below).right;
}

/** The name that stands just before a stamp or a handle, on its row or over it. */
export function authorOf(stamp: Line, context: Context): Line | undefined {
  const { left, above } = context.neighboursOf(stamp);
  const name = left ?? above;
  if (!name || context.screen.isChat || !isNameLike(name, context)) return undefined;
  const isAuthor = left
    ? stamp.x - right(name) < NAME_GAP_EM.beside * name.size ||
      (isAge(stamp.text) && isBesideAvatar(name, context)) ||
      (MOMENT.test(stamp.text) && headsText(name, context))
    : (isBesideAvatar(name, context) || mentionsAudience(stamp.text)) &&
      standsJustOver(name, stamp) &&
      standsFirst(name, context);
  return isAuthor ? name : undefined;
}

/** A sender's name stands just over the message: smaller than it, or with a clock beside it. */
export function isSender(line: Line, context: Context): boolean {
  const { isChat, bodySize } = context.screen;
  const { below, left, right: next } = context.neighboursOf(line);
  if (!below || left || below.size > TITLE_SIZE * bodySize) return false;
  if (!standsFirst(line, context) || !isNameLike(line, context)) return false;
  const isSmaller = line.size < NAME_SIZE * below.size;
  if (isChat && isSmaller) return below.y - bottom(line) < NAME_GAP_EM.bubble * below.size;
  if (!isBesideAvatar(line, context) || !standsJustOver(line, below)) return false;
  if (next) return isChat && isStamp(next.text) && next.x - right(line) < line.size;
  return isSmaller && !isLabelLike(below.text);
}
