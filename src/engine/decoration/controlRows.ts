import { centerX, right } from "../geometry";
import { hasValue, namesFact } from "../layout/labels";
import { haveSameSize } from "../layout/lines";
import type { Line, Row } from "../layout/model";
import { shareLeftEdge } from "../layout/neighbours";
import { textOf } from "../layout/tokens";
import { splitBefore } from "../lists";
import { endsSentence } from "../sentences/grammar";
import { type Context, isHigh, isSmall, isTitleSized, WIDEST_MARGIN } from "./context";
import {
  isAllFilter,
  isAppAction,
  isClothingSize,
  isControl,
  isDestination,
  isNotice,
  isPlainControl,
  isPostAction,
  isState,
  soundsLikeButton,
  soundsLikeTab,
} from "./wording/controls";
import { isBareCount, isCount } from "./wording/counts";
import { isLabelLike, partsOf } from "./wording/phrases";
import { isAge, isDuration, isStamp, statesValue } from "./wording/times";

const FEWEST_SIZES = 3;
const FEWEST_TABS = 3;
/** An icon or a margin shifts a label from the middle of its share by up to this. */
const ICON_SHIFT_EM = 2.5;
/** Tabs that come first stand within this share of the span from the top. */
const TABS_DEPTH = 0.4;
const PRICE_PITCH_EM = 2.5;
const PHRASE_GAP_EM = 0.55;

const isInterfaceWord = (text: string): boolean =>
  isControl(text) || isDestination(text) || isCount(text) || isNotice(text) || isAppAction(text);

/** A line's parts, apart by dots, bars or gaps wider than a space. */
const phrasesOf = ({ tokens, size }: Line): string[] =>
  splitBefore(tokens, (token, last) => token.x - right(last) > PHRASE_GAP_EM * size).flatMap(
    (phrase) => partsOf(textOf(phrase)),
  );

const isWhen = (text: string): boolean => isAge(text) || isDuration(text) || isStamp(text);

/** Parts an age or a count from the controls that follow it after a mere space: "3h Like Reply". */
function partFooter(phrase: string): string[] {
  const [, lead = "", rest = ""] = /^(\d+ ?[A-Za-z가-힣]+(?: 전| ago)?) (.+)$/.exec(phrase) ?? [];
  if (!isWhen(lead) && !isCount(lead)) return [phrase];
  return [lead, ...(isInterfaceWord(rest) ? [rest] : rest.split(" "))];
}

/** "Privacy · Terms", or the line under a comment. */
export function listsControls(row: Row, { screen }: Context): boolean {
  const parts = row.flatMap((line) =>
    isSmall(line, screen) ? phrasesOf(line).flatMap(partFooter) : phrasesOf(line),
  );
  if (parts.length < 2) return false;
  return (
    parts.every(isInterfaceWord) ||
    (parts.some(isControl) && parts.every((part) => isInterfaceWord(part) || isWhen(part)))
  );
}

export const isPlainLabel = ({ text }: Line): boolean =>
  isLabelLike(text) && (isCount(text) || isBareCount(text) || !hasValue(text));

/** Words in a row that come first on the page, or else are small or high and name tabs. */
function isTabRow(cells: Row, { screen, neighboursOf }: Context): boolean {
  // An icon among them may be read as a large digit.
  const row = cells.filter((line) => line.text.length > 1 || !isTitleSized(line, screen));
  const [first] = row as [Line];
  if (row.length < FEWEST_TABS || !row.every(({ text }) => isLabelLike(text) && !/\d/.test(text)))
    return false;
  const comesFirst = (line: Line): boolean =>
    line.y < TABS_DEPTH * screen.span &&
    !neighboursOf(line).above &&
    haveSameSize(first, line) &&
    !isTitleSized(line, screen);
  const known = row.filter(({ text }) => isInterfaceWord(text) || soundsLikeTab(text));
  return (
    (row.length > FEWEST_TABS && !namesFact(first.text) && row.every(comesFirst)) ||
    ((isInterfaceWord(first.text) || known.length > 1) &&
      row.every((line) => isSmall(line, screen) || isHigh(line, screen)))
  );
}

/** "All", and the filters that follow it. */
function isFilterRow(row: Row): boolean {
  if (!isAllFilter(row[0]?.tokens[0]?.text ?? "")) return false;
  const others = row.flatMap(phrasesOf).slice(1);
  return others.length > 1 && others.every((text) => isLabelLike(text) && !/\d/.test(text));
}

/** Labels that share out the screen's width evenly, of which one is known. */
function isSegmented(row: Row, { screen, neighboursOf }: Context): boolean {
  const [first, last] = [row[0] as Line, row.at(-1) as Line];
  // An author beside "Follow", or a name between "Previous" and "Next".
  if (isPostAction(last.text) || (isControl(first.text) && isControl(last.text))) return false;
  // An order's button beside its state.
  if (row.length === 2 && row.some(({ text }) => isState(text))) return false;
  const { above, below } = neighboursOf(first);
  const share = screen.width / row.length;
  const isEven = row.every(
    (line, i) => Math.abs(centerX(line) - (i + 0.5) * share) < ICON_SHIFT_EM * line.size,
  );
  const isMirrored =
    Math.abs(centerX(first) + centerX(last) - screen.width) < ICON_SHIFT_EM * first.size;
  return (
    (isEven || (isMirrored && isPlainControl(last.text))) &&
    row.every((line) => haveSameSize(first, line) && !/\d/.test(line.text)) &&
    row.some(({ text }) => isInterfaceWord(text) || soundsLikeButton(text)) &&
    // A table begins at the margin, and a product's name is in line with its price.
    first.x > (2 * WIDEST_MARGIN * screen.width) / row.length &&
    ![above, below].some(
      (other) =>
        other &&
        shareLeftEdge(first, other) &&
        Math.abs(other.y - first.y) < PRICE_PITCH_EM * first.size,
    )
  );
}

/** Tabs, a row of buttons, a choice of sizes, or the counts under a post. */
export function isControlRow(row: Row, context: Context): boolean {
  if (isFilterRow(row)) return true;
  if (row.length < 2) return false;
  if (listsControls(row, context) || isTabRow(row, context)) return true;
  if (row.length >= FEWEST_SIZES && row.every(({ text }) => isClothingSize(text))) return true;
  if (!row.every(isPlainLabel)) return false;
  if (isSegmented(row, context)) return true;
  const texts = row.map((line) => line.text).filter((text) => !isBareCount(text));
  if (texts.length < row.length && !texts.some((text) => isControl(text) || isCount(text)))
    return false;
  const known = texts.filter(
    (text) =>
      isInterfaceWord(text) || soundsLikeButton(text) || (row.length > 2 && soundsLikeTab(text)),
  );
  // Products side by side have a count each.
  const areMost = 2 * known.length >= row.length + Number(known.every(isCount));
  return known.length === texts.length || (row.length > 2 && areMost);
}

/** The line over or under a post, known by one action among its parts: "Ravi Rao · Follow". */
export function framesPost(line: Line, { screen }: Context): boolean {
  const phrases = phrasesOf(line);
  if (phrases.length < 2) return false;
  const isAside = isSmall(line, screen) || isHigh(line, screen);
  const isName = (phrase: string): boolean =>
    isLabelLike(phrase) &&
    !(endsSentence(phrase) || namesFact(phrase) || statesValue(phrase) || /@\w/.test(phrase));
  return (
    phrases.some((phrase) => isPostAction(phrase) || (isAside && isPlainControl(phrase))) &&
    phrases.every((phrase) => isInterfaceWord(phrase) || isWhen(phrase) || isName(phrase))
  );
}
