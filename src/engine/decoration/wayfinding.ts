import { isCentered } from "../layout/columns";
import { isOnlyValue } from "../layout/labels";
import type { Line } from "../layout/model";
import { standsOver } from "../layout/tables";
import { knownHeadingOf } from "../sections/headings";
import { type Context, isHigh, isSmall, siblingsOf, VALUE_GAP_EM } from "./context";
import { isPlainLabel } from "./controlRows";
import {
  isDestination,
  isMessagePrompt,
  isSearchPrompt,
  namesScreen,
  soundsLikeButton,
  startsAtHome,
} from "./wording/controls";
import { isLabelLike } from "./wording/phrases";

// How low they stand at most, as shares of the span. The header has breadcrumbs and a search field.
const HEADER_DEPTH = 0.6;
const SCREEN_NAME_DEPTH = 0.45;
/** Against the body's size. Anything larger is a title. */
const LARGEST_PROMPT = 1.1;

const BREADCRUMBS = /^[^>›»]{1,24}(?:[>›»][^>›»]{1,30}){2,}$/;
/** Without this, "Reply to Sam" may be something to do. */
const TRAILS_OFF = /^\D*(?:\.\.|…|세요)$/;
const LINK_ARROW = /^[^<]*\p{L}(?: ?[>›▾▼]| v)$/u;

/** The grey words of an empty field: for a search near the top, or for a comment anywhere. */
export function isPrompt(line: Line, context: Context): boolean {
  const { text, size, y } = line;
  const { screen } = context;
  const isInHeader =
    isHigh(line, screen) || (!screen.isChat && isLabelLike(text) && y < HEADER_DEPTH * screen.span);
  const invites = isSearchPrompt(text)
    ? isInHeader && size < LARGEST_PROMPT * screen.bodySize
    : !screen.isChat && TRAILS_OFF.test(text) && isMessagePrompt(text);
  return invites && siblingsOf(line, context).length === 0;
}

/** A way to another screen: breadcrumbs, or a link with an arrow. */
export function leadsAway(line: Line, context: Context): boolean {
  const { text } = line;
  const { screen } = context;
  const isAloneAtTop = isHigh(line, screen) && siblingsOf(line, context).length === 0;
  const crumbs = text.split(/ ?[>›»] ?/);
  const isTrail =
    BREADCRUMBS.test(text) ||
    (crumbs.length > 1 && isSmall(line, screen) && isDestination(crumbs.at(-1) ?? ""));
  if ((isTrail && (isSmall(line, screen) || isAloneAtTop)) || startsAtHome(text))
    return line.y < HEADER_DEPTH * screen.span;
  return (
    LINK_ARROW.test(text) &&
    !context.neighboursOf(line).left &&
    (isSmall(line, screen) ? isPlainLabel(line) : soundsLikeButton(text))
  );
}

/** What a screen calls itself at its top, in a bar or as a large title. Over a value it is a label. */
export function isScreenName(line: Line, context: Context): boolean {
  const { screen, neighboursOf } = context;
  const { left, right, below } = neighboursOf(line);
  if (line.y > SCREEN_NAME_DEPTH * screen.span || left || right || !below) return false;
  return (
    namesScreen(line.text) &&
    (line.size > screen.bodySize || isCentered(line, screen)) &&
    !knownHeadingOf(line.text)?.section &&
    !(standsOver(line, below, VALUE_GAP_EM) && isOnlyValue(below.text)) &&
    siblingsOf(line, context).length === 0
  );
}
