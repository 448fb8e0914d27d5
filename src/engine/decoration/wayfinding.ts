import { isCentered } from "../layout/columns";
import { isOnlyValue } from "../layout/labels";
import type { Line } from "../layout/model";
import { shareLeftEdge } from "../layout/neighbours";
import { standsOver } from "../layout/tables";
import { knownHeadingOf } from "../sections/headings";
import { type Context, isHigh, isSmall, isTitleSized, siblingsOf, VALUE_GAP_EM } from "./context";
import { isPlainLabel } from "./controlRows";
import {
  isBarWord,
  isDestination,
  isFieldPrompt,
  isMessagePrompt,
  isSearchPrompt,
  namesScreen,
  soundsLikeButton,
  startsAtHome,
} from "./wording/controls";
import { isCount } from "./wording/counts";
import { isLabelLike } from "./wording/phrases";

// How low they stand at most, as shares of the span. The header has breadcrumbs and a search field.
const HEADER_DEPTH = 0.6;
const SCREEN_NAME_DEPTH = 0.45;
const LONGEST_PROMPT_WORDS = 6;

const BREADCRUMBS = /^[^>›»]{1,24}(?:[>›»][^>›»]{1,30}){2,}$/;
/** Without this, "Reply to Sam" may be something to do. */
const TRAILS_OFF = /^\D*(?:\.\.,?|…|세요)$/;
const LINK_ARROW = /^[^<]*\p{L}(?: ?[>›▾▼]| v)$/u;
const endsInArrow = (text: string): boolean => /[>›▾▼v]$/.test(text) && LINK_ARROW.test(text);

/** A field's padding sets its words in from the text around it, unless they stand beside a label. */
function isInField(line: Line, { screen, neighboursOf }: Context): boolean {
  const { left, above, below } = neighboursOf(line);
  if (left) return isPlainLabel(left) && !/\d/.test(left.text);
  return (
    !isCentered(line, screen) &&
    ![above, below].some((other) => other && shareLeftEdge(line, other))
  );
}

/** The grey words of an empty field: for a search near the top, or for a comment or a form. */
export function isPrompt(line: Line, context: Context): boolean {
  const { text, tokens, y } = line;
  const { screen } = context;
  const fitsField = (): boolean =>
    !screen.isChat && tokens.length <= LONGEST_PROMPT_WORDS && isInField(line, context);
  const isInHeader = (): boolean =>
    isHigh(line, screen) ||
    (y < HEADER_DEPTH * screen.span && (fitsField() || (!screen.isChat && isLabelLike(text))));
  const invites = isSearchPrompt(text)
    ? isInHeader() && !isTitleSized(line, screen)
    : (!screen.isChat && TRAILS_OFF.test(text) && isMessagePrompt(text)) ||
      (isFieldPrompt(text) && fitsField() && !isTitleSized(line, screen));
  return invites && siblingsOf(line, context).length === 0;
}

/** A way to another screen: breadcrumbs, or a link with an arrow. */
export function leadsAway(line: Line, context: Context): boolean {
  const { text } = line;
  const { screen } = context;
  const { left } = context.neighboursOf(line);
  const isAloneAtTop = isHigh(line, screen) && siblingsOf(line, context).length === 0;
  const crumbs = text.split(/ ?[>›»] ?/);
  const isTrail =
    BREADCRUMBS.test(text) ||
    (crumbs.length > 1 && isSmall(line, screen) && isDestination(crumbs.at(-1) ?? ""));
  if ((isTrail && (isSmall(line, screen) || isAloneAtTop)) || startsAtHome(text))
    return line.y < HEADER_DEPTH * screen.span;
  return (
    endsInArrow(text) &&
    (!left || isCount(left.text) || endsInArrow(left.text)) &&
    (isSmall(line, screen) ? isPlainLabel(line) : soundsLikeButton(text))
  );
}

/** What a screen calls itself at its top, in a bar or as a large title. Over a value it is a label. */
export function isScreenName(line: Line, context: Context): boolean {
  const { screen, neighboursOf } = context;
  const { left, right, below } = neighboursOf(line);
  if (line.y > SCREEN_NAME_DEPTH * screen.span) return false;
  if ([left, right].some((other) => other && !isBarWord(other.text))) return false;
  return (
    namesScreen(line.text) &&
    (line.size > screen.bodySize || isCentered(line, screen)) &&
    !knownHeadingOf(line.text)?.section &&
    !(below && standsOver(line, below, VALUE_GAP_EM) && isOnlyValue(below.text)) &&
    siblingsOf(line, context).length === 0
  );
}
