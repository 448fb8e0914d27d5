import { centerX, right } from "../geometry";
import { hasValue, namesFact } from "../layout/labels";
import { haveSameSize } from "../layout/lines";
import type { Line, Row } from "../layout/model";
import { shareLeftEdge } from "../layout/neighbours";
import { textOf } from "../layout/tokens";
import { splitBefore } from "../lists";
import { endsSentence } from "../sentences/grammar";
import { type Context, isHigh, isSmall, WIDEST_MARGIN } from "./context";
import {
  isAllFilter,
  isAppAction,
  isClothingSize,
  isControl,
  isDestination,
  isNotice,
  isPlainControl,
  isPostAction,
  soundsLikeButton,
  soundsLikeTab,
} from "./wording/controls";
import { isBareCount, isCount } from "./wording/counts";
import { isLabelLike, partsOf } from "./wording/phrases";
import { isAge, isDuration, isStamp, statesValue } from "./wording/times";

const FEWEST_SIZES = 3;
const FEWEST_TABS = 3;
/** An icon in each of two buttons shifts their labels by up to this in all. */
const ICONS_WIDTH_EM = 2.5;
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
  const [, lead = "", rest = ""] = /^(\d+ ?\p{L}+(?: 전| ago)?) (.+)$/u.exec(phrase) ?? [];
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

/** Words in a row with the names of tabs, small or at the top of the screen. */
const isTabRow = (row: Row, { screen }: Context): boolean =>
  row.length >= FEWEST_TABS &&
  (isInterfaceWord(row[0]?.text ?? "") ||
    row.filter(({ text }) => isInterfaceWord(text) || soundsLikeTab(text)).length > 1) &&
  row.every(
    (line) =>
      isLabelLike(line.text) &&
      !/\d/.test(line.text) &&
      (isSmall(line, screen) || isHigh(line, screen)),
  );

/** "All", and the filters that follow it. */
function isFilterRow(row: Row): boolean {
  if (!isAllFilter(row[0]?.tokens[0]?.text ?? "")) return false;
  const others = row.flatMap(phrasesOf).slice(1);
  return (
    others.length >= FEWEST_TABS && others.every((text) => isLabelLike(text) && !/\d/.test(text))
  );
}

/** Two buttons that halve the screen's width, of which one is known. A table begins at the margin. */
function isButtonPair([first, second, third]: Row, context: Context): boolean {
  const { width } = context.screen;
  if (!first || !second || third || first.x < WIDEST_MARGIN * width) return false;
  const { above, below } = context.neighboursOf(first);
  return (
    Math.abs(centerX(first) + centerX(second) - width) < ICONS_WIDTH_EM * first.size &&
    haveSameSize(first, second) &&
    !/\d/.test(first.text + second.text) &&
    [first, second].some(({ text }) => isPlainControl(text) && !isPostAction(text)) &&
    // A product's name beside its picture is in line with its price.
    ![above, below].some((other) => other && shareLeftEdge(first, other))
  );
}

/** Tabs, a row of buttons, a choice of sizes, or the counts under a post. */
export function isControlRow(row: Row, context: Context): boolean {
  if (isFilterRow(row)) return true;
  if (row.length < 2) return false;
  if (listsControls(row, context) || isTabRow(row, context)) return true;
  if (row.length >= FEWEST_SIZES && row.every(({ text }) => isClothingSize(text))) return true;
  if (!row.every(isPlainLabel)) return false;
  if (isButtonPair(row, context)) return true;
  const texts = row.map((line) => line.text).filter((text) => !isBareCount(text));
  if (texts.length < row.length && !texts.some((text) => isControl(text) || isCount(text)))
    return false;
  const known = texts.filter(
    (text) =>
      isInterfaceWord(text) || soundsLikeButton(text) || (row.length > 2 && soundsLikeTab(text)),
  );
  return known.length === texts.length || (row.length > 2 && 2 * known.length >= row.length);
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
