import { type Clue, weigh } from "../clues";
import { bottom, centerX } from "../geometry";
import { isCentered } from "../layout/columns";
import { namesFact } from "../layout/labels";
import { haveSameSize } from "../layout/lines";
import type { Line, Row, Screen } from "../layout/model";
import { shareLeftEdge } from "../layout/neighbours";
import { standsOver } from "../layout/tables";
import { knownHeadingOf } from "../sections/headings";
import { warns } from "../sections/sectionOf";
import { endsSentence } from "../sentences/grammar";
import { type Context, isHigh, isSmall, isTitleSized, mayEndWrap, siblingsOf } from "./context";
import { isPlainLabel } from "./controlRows";
import {
  endsInButtonNoun,
  isControl,
  isDestination,
  isState,
  soundsLikeButton,
  soundsLikeName,
  soundsLikeSignature,
} from "./wording/controls";
import { isLabelLike } from "./wording/phrases";

/** The weight of clues at which a label is taken for a button. */
const BUTTON_WEIGHT = 4;
/** The middle of a button that fills a row lies beyond this share of the width. */
const BUTTON_MIDDLE = 0.45;
/** Against the body's size. */
const LARGEST_TEXT = 1.35;
/** A button has at least this much room over and under its label. */
const ROOM_EM = 1.4;
/** A button stands most often within this share of the span from the bottom. */
const DEPTH = 0.4;
/** An icon shifts a label from the middle of its button by up to this. */
const ICON_SHIFT_EM = 1.3;

const CAPITALS = /^[^a-z가-힣]*[A-Z]{3}[^a-z가-힣]*$/;
/** A plus before the words, or an arrow after them. */
const SIGN = /^\+{1,2} ?[a-z가-힣]|^[^<]*[a-z가-힣](?: ?[>›→▾▼]| v)$/i;

const isLow = (line: Line, screen: Screen): boolean => screen.height - line.y < DEPTH * screen.span;

/** Whether a line is a few words by themselves, which neither head nor belong to other text. */
function standsAlone(line: Line, context: Context): boolean {
  const { screen, neighboursOf } = context;
  const { left, below } = neighboursOf(line);
  const { text } = line;
  return (
    !isTitleSized(line, screen, LARGEST_TEXT) &&
    isPlainLabel(line) &&
    !endsSentence(text) &&
    (!isState(text) || (isLow(line, screen) && isCentered(line, screen))) &&
    !(left && (namesFact(left.text) || left.text.endsWith(":"))) &&
    !(below && standsOver(line, below, ROOM_EM)) &&
    !mayEndWrap(line, context) &&
    siblingsOf(line, context).length === 0 &&
    !knownHeadingOf(text)
  );
}

function hasRoomAbove(line: Line, { screen, neighboursOf }: Context): boolean {
  const { above } = neighboursOf(line);
  return above ? line.y - bottom(above) > ROOM_EM * line.size : !isHigh(line, screen);
}

/** Whether unknown words may be an app's main button, and no poster's last line or notice's signer. */
const mayFillBar = (line: Line, screen: Screen): boolean =>
  screen.isWhole &&
  isLow(line, screen) &&
  !isSmall(line, screen) &&
  line.tokens.length <= (soundsLikeName(line.text) || /[가-힣]/.test(line.text) ? 2 : 3) &&
  !/[\d:.@#()-]/.test(line.text) &&
  !soundsLikeSignature(line.text) &&
  !warns(line.text);

/** A verb says most, and a noun that could name an action or a screen less. */
function wordingClues(line: Line, isRepeated: boolean, context: Context): Clue[] {
  const { text } = line;
  const { screen } = context;
  const isVerb = soundsLikeButton(text) && !endsInButtonNoun(text);
  const isNoun = !isVerb && (endsInButtonNoun(text) || isDestination(text) || isControl(text));
  const isKnown = isVerb || isNoun;
  return [
    [isVerb, 3],
    [isNoun, 2],
    [isNoun && isLow(line, screen) && isSmall(line, screen), 1],
    [!isKnown && mayFillBar(line, screen), 1],
    [isKnown && CAPITALS.test(text), 1],
    [SIGN.test(text) && hasRoomAbove(line, context), 2],
    // Each card of a list has the same button. At the margin it is an event that recurs.
    [isKnown && isRepeated && line.x > screen.width / 2, 1],
  ];
}

function placeClues(line: Line, context: Context): Clue[] {
  const { screen, neighboursOf } = context;
  const { left, right: next, above, below } = neighboursOf(line);
  const hasRoom = hasRoomAbove(line, context);
  const isOffMargin = centerX(line) > BUTTON_MIDDLE * screen.width;
  const isInset = hasRoom && line.x > (above?.x ?? Infinity) && /[A-Z][a-z]+ [a-z]/.test(line.text);
  const isInMiddle = Math.abs(centerX(line) - screen.width / 2) < ICON_SHIFT_EM * line.size;
  const leavesColumn = above ? !isCentered(above, screen) : line.y > screen.span;
  const followsLabel =
    left !== undefined &&
    isLabelLike(left.text) &&
    !/\d/.test(left.text) &&
    left.text !== line.text &&
    (left.size < line.size || haveSameSize(left, line));
  return [
    [(isOffMargin && (hasRoom || above !== undefined)) || isInset, 1],
    [isLow(line, screen) && !below, 1],
    [isInMiddle && leavesColumn && hasRoom && !left, 1],
    [above !== undefined && shareLeftEdge(line, above) && !(left && hasRoom), -1],
    // After a label it may be the value, and before other words their label.
    [followsLabel, -1],
    [next !== undefined && next.text !== line.text, -3],
  ];
}

/** Labels that their grammar and their place together show to be buttons. */
export function findButtons(rows: Row[], context: Context): Line[] {
  if (context.screen.isChat) return [];
  const labels = rows.flat().filter((line) => standsAlone(line, context));
  const uses = new Map<string, number>();
  for (const { text } of labels) uses.set(text, (uses.get(text) ?? 0) + 1);
  return labels.filter(
    (line) =>
      weigh([
        ...wordingClues(line, uses.get(line.text) !== 1, context),
        ...placeClues(line, context),
      ]) >= BUTTON_WEIGHT,
  );
}
