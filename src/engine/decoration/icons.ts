import { right } from "../geometry";
import { isCentered } from "../layout/columns";
import { haveSameSize } from "../layout/lines";
import { isBadge, withoutBullet } from "../layout/markers";
import type { Line, Row } from "../layout/model";
import { shareCenter, shareLeftEdge, shareRightEdge } from "../layout/neighbours";
import { textOf } from "../layout/tokens";
import { type Context, siblingsOf } from "./context";
import { isClothingSize, isControl, isLabelLike, isYesOrNo } from "./wording";

/** Text under both of these, against the body's size and the span, is inside a photo. */
const TINY = { ofBody: 0.45, ofSpan: 0.018 };

/** Against the body's size. */
const PICTURE_TEXT = 0.65;

const GARBLED_TOKENS = 5;
/** Against the body's size. A larger ring holds an icon, and no step's number. */
const LARGEST_BADGE = 2.8;

const WORD = /\d|[가-힣]{2}|[a-z]{3}/i;
/** Accented words and other scripts, which are passed on as they are. */
const FOREIGN_WORD = /[À-ɏ]\p{L}|\p{L}[À-ɏ]|[^\P{L}a-zㄱ-ㅣ가-힣A-Z]{2}/u;

/** Words too short to tell by their letters: "ok", "할 일", "N/A". */
const SHORT_WORDS =
  /^(?:#?[A-Za-z가-힣]+(?:(?:,? |[,/~·]| [/~-] )[A-Za-z가-힣]+)*[.!?~:)]*|[A-Z][A-Z&/+#-]+)$/;
/** Signal bars, or the button for recent apps. */
const BARS = /^[.,]?[Il]?l{2,3}$/;
const CONNECTOR = /^[-–~→=+×÷]$/;
/** Shapes inside words, as where text shows through a bar. */
const BLOTTED = /[a-z][■●][a-z].{0,40}[■●]/;

/** One letter is text where a list, a wrap or a value goes with it: "파", "물" beside "200ml". */
function belongsToText(letter: Line, context: Context): boolean {
  const next = context.neighboursOf(letter).right;
  const siblings = siblingsOf(letter, context);
  if (siblings.some(({ text }) => text.length > 1)) return true;
  if (!next) return false;
  // Days of the week differ from row to row, where an icon repeats.
  const isLabel = /[가-힣]/.test(letter.text) && siblings.some(({ text }) => text !== letter.text);
  const areSizes = isClothingSize(letter.text) && isClothingSize(next.text);
  return isLabel || areSizes || (haveSameSize(letter, next) && /^\d/.test(next.text));
}

/** Single Korean and Latin letters in a jumble, as when the screen's edge cuts through a line. */
const isGarbled = ({ text, tokens }: Line): boolean =>
  tokens.length >= GARBLED_TOKENS &&
  /[가-힣]/.test(text) &&
  /[A-Zㄱ-ㅣ]/.test(text) &&
  !/\d\d|[가-힣]{2}|[a-z]{3}/i.test(text);

/** Very small words that are in line with nothing, such as a street's name on a map. */
function isInPicture(line: Line, { screen, neighboursOf }: Context): boolean {
  if (
    line.size > PICTURE_TEXT * screen.bodySize ||
    !isLabelLike(line.text) ||
    /[\d@#]/.test(line.text)
  )
    return false;
  const { above, below, left } = neighboursOf(line);
  return (
    !isCentered(line, screen) &&
    !(left && line.x - right(left) < screen.bodySize) &&
    ![above, below].some(
      (other) =>
        other &&
        (shareLeftEdge(other, line) || shareCenter(other, line) || shareRightEdge(other, line)),
    )
  );
}

function isIcon(line: Line, context: Context): boolean {
  const { bodySize, span } = context.screen;
  const tiny = Math.min(TINY.ofBody * bodySize, TINY.ofSpan * span);
  // The width of "1" says little of its size.
  if (line.size < tiny) return !isBadge(line.text) || line.h < tiny;
  if (/^[①-⑳]$/.test(line.text)) return line.size > LARGEST_BADGE * bodySize;
  const text = textOf(withoutBullet(line.tokens));
  if (BARS.test(text) || BLOTTED.test(text) || isGarbled(line)) return true;
  if (
    WORD.test(text) ||
    FOREIGN_WORD.test(text) ||
    isControl(text) ||
    isYesOrNo(text) ||
    isBadge(text)
  )
    return false;
  const sides = context.neighboursOf(line);
  if (CONNECTOR.test(text)) return !sides.left || !sides.right;
  return !SHORT_WORDS.test(text) || (text.length === 1 && !belongsToText(line, context));
}

/** Icons, specks and bits of photos that were read as characters. */
export const findIcons = (rows: Row[], context: Context): Line[] =>
  rows.flat().filter((line) => isIcon(line, context));

export const findPictureText = (rows: Row[], context: Context): Line[] =>
  rows.flat().filter((line) => isInPicture(line, context));
