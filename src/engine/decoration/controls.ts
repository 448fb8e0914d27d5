import { centerX } from "../geometry";
import type { Line, Row } from "../layout/model";
import { shareCenter, shareLeftEdge } from "../layout/neighbours";
import { namesFact } from "../sections/headings";
import { findValues } from "../values/findValues";
import { type Context, isSmall, mayEndWrap, standsInText } from "./context";
import {
  isAge,
  isStamp,
  isBareCount,
  isControl,
  isCount,
  isDestination,
  isLabelLike,
  isNotice,
  isPager,
  soundsLikeTab,
  soundsLikeButton,
} from "./wording";

const BREADCRUMBS = /^[^>›»]{1,24}(?:[>›»][^>›»]{1,30}){2,}$|^(?:\S )?(?:home|홈) ?[>›»/]/i;
const COPYRIGHT = /^(?:©|copyright\b).*\d{4}/i;
const SEPARATOR = / ?[·•|] ?/;
/** A button in the middle stands this close to it, as a share of the image's width. */
const CENTERED = 0.05;
/** Against the body's size. Anything larger is a title. */
const LARGEST_BUTTON_TEXT = 1.25;

const isInterfaceWord = (text: string): boolean =>
  isControl(text) || isDestination(text) || isCount(text);

function isWordList(text: string): boolean {
  const parts = text.split(SEPARATOR).filter(Boolean);
  return parts.length > 1 && parts.every(isInterfaceWord);
}

const isPlainLabel = ({ text }: Line): boolean =>
  isLabelLike(text) && (isCount(text) || isBareCount(text) || findValues(text).length === 0);

/** Tabs, a row of buttons, or the counts under a post. */
function isControlRow(wholeRow: Row): boolean {
  const hasControl = wholeRow.some(({ text }) => isControl(text));
  const row = wholeRow.filter(
    ({ text }) =>
      !(
        hasControl &&
        (isAge(text) || isAge(`${text} ago`) || isAge(`${text} 전`) || isStamp(text))
      ),
  );
  if (
    row.length < wholeRow.length &&
    row.every(({ text }) => isInterfaceWord(text) || isWordList(text))
  )
    return true;
  if (row.length < 2 || !row.every(isPlainLabel)) return false;
  const known = row.filter(
    ({ text }) =>
      isInterfaceWord(text) || soundsLikeButton(text) || (row.length > 2 && soundsLikeTab(text)),
  ).length;
  const counts = row.filter(({ text }) => isBareCount(text)).length;
  if (counts > 0 && !row.some(({ text }) => isControl(text) || isCount(text))) return false;
  return known + counts === row.length || (row.length > 2 && known >= row.length / 2 - 0.5);
}

/** A button has room around it: it is centred, or at the end of a row, and in line with no text. */
function isLoneButton(line: Line, context: Context): boolean {
  if (
    !soundsLikeButton(line.text) ||
    !isPlainLabel(line) ||
    line.size > LARGEST_BUTTON_TEXT * context.screen.bodySize
  )
    return false;
  const { left, right, above, below } = context.neighboursOf(line);
  if (right || standsInText(line, context) || context.screen.isChat) return false;
  if (
    below &&
    below.y - line.y < 3.5 * line.size &&
    (shareCenter(line, below) || shareLeftEdge(line, below))
  )
    return false;
  if (above && shareLeftEdge(line, above)) return false;
  if (
    !left &&
    /^(?:\S )?[A-Z][a-z]+ [a-z]/.test(line.text) &&
    line.y > context.screen.height / 2 &&
    (!above || line.y - above.y > 2.5 * line.size)
  )
    return true;
  return left
    ? /기$|^[A-Z]/.test(line.text) && !isLabelLike(left.text.replace(/\d/, "."))
    : centerX(line) / context.screen.width > 0.5 - CENTERED;
}

function isControlLine(line: Line, context: Context): boolean {
  const { text } = line;
  if (isCount(text) || isWordList(text)) return !mayEndWrap(line, context) || text.includes(",");
  if (COPYRIGHT.test(text)) return true;
  if (isNotice(text) || isPager(text)) return !mayEndWrap(line, context);
  if (BREADCRUMBS.test(text)) return line.y < context.screen.span * 0.6;
  if (
    /\p{L} ?[>›]$/u.test(text) &&
    !text.includes("<") &&
    isPlainLabel(line) &&
    isSmall(line, context.screen)
  )
    return !context.neighboursOf(line).left;
  if (isControl(text)) {
    const isSureControl = /[가-힣]{3}|^\S+ \S/.test(text);
    return (
      text.startsWith("[") ||
      (!(isSureControl ? mayEndWrap : standsInText)(line, context) && !/[.!?]$/.test(text))
    );
  }
  return isLoneButton(line, context);
}

/** Buttons, tabs, counts and what else an app writes around the content. */
export function findControls(rows: Row[], context: Context): Line[] {
  const labelsValue = (line: Line): boolean => {
    const { below } = context.neighboursOf(line);
    return (
      namesFact(line.text) &&
      below !== undefined &&
      below.y - line.y < 2.5 * below.size &&
      /\d/.test(below.text)
    );
  };
  return rows
    .filter((row) => !row.some(labelsValue))
    .flatMap((row) =>
      isControlRow(row) ? row : row.filter((line) => isControlLine(line, context)),
    );
}
