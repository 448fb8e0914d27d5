import { haveSameSize } from "../layout/lines";
import { isBadge, withoutBullet } from "../layout/markers";
import type { Line, Row } from "../layout/model";
import { shareLeftEdge } from "../layout/neighbours";
import { textOf } from "../layout/tokens";
import { type Context, siblingsOf } from "./context";
import { isClothingSize, isControl } from "./wording/controls";
import { isYesOrNo } from "./wording/smallTalk";

/** Text under both of these, against the body's size and the span, is inside a photo. */
const TINY = { ofBody: 0.45, ofSpan: 0.018 };

/** Against the body's size. A larger ring holds an icon, and no step's number. */
const LARGEST_BADGE = 2.8;

const WORD = /\d|[가-힣]{2}|[a-z]{3}/i;
/** Accented words and other scripts, which are passed on as they are. */
const FOREIGN_WORD = /[À-ɏ]\p{L}|\p{L}[À-ɏ]|(?:(?![a-zㄱ-ㅣ가-힣A-Z])\p{L}){2}/u;

/** Words too short to tell by their letters: "ok", "할 일", "N/A". */
const SHORT_WORDS =
  /^(?:#?[A-Za-z가-힣]+(?:(?:,? |[,/~·-]| [/~-] )[A-Za-z가-힣]+)*[.!?~:)]*|[A-Z][A-Z&/+#-]+)$/;
/** Signal bars, or the button for recent apps. */
const BARS = /^[.,]?[Il]?l{2,3}$/;
const ICON_AND_COUNT = /^[@©®♡♥ㄱ-ㅣ] \d{1,3}$/;
const CONNECTOR = /^[-–~→=+×÷]$/;

/** One letter is text where a list, a wrap or a value goes with it: "파", "물" beside "200ml". */
function belongsToText(letter: Line, context: Context): boolean {
  const { right: next, above, below } = context.neighboursOf(letter);
  const siblings = siblingsOf(letter, context);
  if (siblings.some(({ text }) => text.length > 1)) return true;
  const isEntry = (other?: Line): boolean =>
    other !== undefined &&
    shareLeftEdge(letter, other) &&
    haveSameSize(letter, other) &&
    /^[가-힣]{2,6}$/.test(other.text);
  if (/[가-힣]/.test(letter.text) && isEntry(above) && isEntry(below)) return true;
  if (!next) return false;
  // Days of the week differ from row to row, where an icon repeats.
  const isLabel = /[가-힣]/.test(letter.text) && siblings.some(({ text }) => text !== letter.text);
  const areSizes = isClothingSize(letter.text) && isClothingSize(next.text);
  return isLabel || areSizes || (haveSameSize(letter, next) && /^\d/.test(next.text));
}

function isIcon(line: Line, context: Context): boolean {
  const { bodySize, span } = context.screen;
  const tiny = Math.min(TINY.ofBody * bodySize, TINY.ofSpan * span);
  const { left, right, above, below } = context.neighboursOf(line);
  if (line.size < tiny) {
    // The width of "1" says little of its size, but a dashed border is read as one over another.
    const isRepeated = [above, below].some((other) => other?.text === line.text);
    return !/^1[.)]?$/.test(line.text) || line.h < tiny || isRepeated;
  }
  if (/^[①-⑳]$/.test(line.text)) return line.size > LARGEST_BADGE * bodySize;
  const text = textOf(withoutBullet(line.tokens));
  if (BARS.test(text) || ICON_AND_COUNT.test(line.text)) return true;
  if (
    WORD.test(text) ||
    FOREIGN_WORD.test(text) ||
    isControl(text) ||
    isYesOrNo(text) ||
    isBadge(text)
  )
    return false;
  if (CONNECTOR.test(text)) return !left || !right;
  return !SHORT_WORDS.test(text) || (text.length === 1 && !belongsToText(line, context));
}

/** Icons, specks and bits of photos that were read as characters. */
export const findIcons = (rows: Row[], context: Context): Line[] =>
  rows.flat().filter((line) => isIcon(line, context));
