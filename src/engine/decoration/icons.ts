import { haveSameSize, lineOf } from "../layout/lines";
import { isBadge, withoutBullet } from "../layout/markers";
import type { Line, Row } from "../layout/model";
import { textOf } from "../layout/tokens";
import { type Context, siblingsOf } from "./context";
import { isClothingSize, isControl } from "./wording";

/** Text under both of these, against the body's size and the span, is inside a photo. */
const TINY = { ofBody: 0.45, ofSpan: 0.018 };

/** A line that the screen's edge cut through is read as this many odd letters, or more. */
const GARBLED_TOKENS = 5;

/** Against the body's size. A larger ring holds an icon, and no step's number. */
const LARGEST_BADGE = 2.8;

const WORD = /\d|[가-힣]{2}|[a-z]{3}/i;
/** Words too short to tell by their letters: "ok", "할 일", "N/A". */
const SHORT_WORDS =
  /^(?:#?[A-Za-z가-힣]+(?:(?:,? |[,/~·]| [/~-] )[A-Za-z가-힣]+)*[.!?~:)]*|[A-Z][A-Z&/+#-]+)$/;
/** Signal bars, or the button for recent apps. */
const BARS = /^[.,]?[Il]?l{2,3}$/;
const CONNECTOR = /^[-–~→=+×÷]$/;
const TRAILING_ICON = /^[•·|©®@=_\\ㄱ-ㅣ]$/;

/** One letter is text where a list, a wrap or a value goes with it: "파", "물" beside "200ml". */
function isLoneLetter(line: Line, context: Context): boolean {
  const next = context.neighboursOf(line).right;
  return (
    !(next && isClothingSize(line.text) && isClothingSize(next.text)) &&
    !siblingsOf(line, context).some(
      (sibling) =>
        sibling.text.length > 1 ||
        (next && sibling.text !== line.text && /[가-힣]/.test(line.text)),
    ) &&
    !(next && haveSameSize(line, next) && /^\d/.test(next.text))
  );
}

function isIcon(line: Line, context: Context): boolean {
  const { bodySize, span } = context.screen;
  if (line.size < Math.min(TINY.ofBody * bodySize, TINY.ofSpan * span)) return !isBadge(line.text);
  if (/^[①-⑳]$/.test(line.text) && line.size > LARGEST_BADGE * bodySize) return true;
  const text = textOf(withoutBullet(line.tokens));
  if (
    line.tokens.length >= GARBLED_TOKENS &&
    !/\d\d|[가-힣]{2}|[a-z]{3}/i.test(text) &&
    /[가-힣]/.test(text) &&
    /[A-Zㄱ-ㅣ]/.test(text)
  )
    return true;
  if (BARS.test(text)) return true;
  if (WORD.test(text) || isControl(text) || (text !== "" && isBadge(text))) return false;
  const { left, right } = context.neighboursOf(line);
  if (CONNECTOR.test(text)) return !left || !right;
  // Other scripts are passed on as they are.
  if (/[^\P{L}\p{Script=Latin}\p{Script=Hangul}]{2}|\p{Script=Latin}{3}/u.test(text)) return false;
  return !SHORT_WORDS.test(text) || (text.length === 1 && isLoneLetter(line, context));
}

/** Icons, specks and bits of photos that were read as characters. */
export const findIcons = (rows: Row[], context: Context): Line[] =>
  rows.flat().filter((line) => isIcon(line, context));

/** A line without the icon that was read as its last word. */
export function trimIcon(line: Line): Line {
  const { tokens } = line;
  const hasIcon = tokens.length > 1 && TRAILING_ICON.test(tokens.at(-1)?.text ?? "");
  return hasIcon ? lineOf(tokens.slice(0, -1)) : line;
}
