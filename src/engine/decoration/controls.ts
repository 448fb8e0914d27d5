import { namesFact } from "../layout/labels";
import { isBadge } from "../layout/markers";
import type { Line, Row } from "../layout/model";
import { shareCenter } from "../layout/neighbours";
import { areTableRows, standsOver } from "../layout/tables";
import { findButtons } from "./buttons";
import {
  type Context,
  isInBulletedList,
  isSmall,
  mayEndWrap,
  siblingsOf,
  VALUE_GAP_EM,
} from "./context";
import { framesPost, isControlRow, listsControls } from "./controlRows";
import { isPrompt, isScreenName, leadsAway } from "./wayfinding";
import {
  isAppAction,
  isControl,
  isDestination,
  isNotice,
  isPlainControl,
  isShelf,
} from "./wording/controls";
import { isBareCount, isCount, isPager, isPhotoNumber } from "./wording/counts";
import { endsInMark } from "./wording/phrases";

/** The number of a photo, or the counts beside a video, stand beyond this share of the width. */
const CORNER_FROM = 0.84;
const COPYRIGHT = /^(?:©|copyright\b).{0,40}\d{4}/i;

/** The words of a control are content in a sentence, a message or someone's list. */
function isWordedAsControl(line: Line, context: Context): boolean {
  const { text } = line;
  const { screen } = context;
  if (endsInMark(text) && !text.endsWith(",")) return false;
  if (isPlainControl(text)) return true;
  const { right, below } = context.neighboursOf(line);
  const mayBeLabel = right !== undefined || /\d/.test(below?.text ?? "");
  const namesAction = (words: string): boolean =>
    isControl(words) || isAppAction(words) || (isShelf(words) && !mayBeLabel);
  return (
    namesAction(text) &&
    (!screen.isChat || isSmall(line, screen)) &&
    siblingsOf(line, context).every((sibling) => namesAction(sibling.text))
  );
}

function isControlLine(line: Line, context: Context): boolean {
  const { text } = line;
  const { left } = context.neighboursOf(line);
  if (COPYRIGHT.test(text) || (isCount(text) && /\d,\d/.test(text))) return true;
  if (mayEndWrap(line, context) || isInBulletedList(line, context)) return false;
  if (isCount(text) || isNotice(text)) return true;
  // Beside a label, "3 / 5" is a score.
  if (isPager(text)) return !left || !/[a-z가-힣]{2}/i.test(left.text) || isControl(left.text);
  // A button at the end of a row that has its value already.
  if (left && isDestination(text) && /: \S/.test(left.text)) return true;
  if (!left && isPhotoNumber(text)) return line.x > CORNER_FROM * context.screen.width;
  return (
    listsControls([line], context) ||
    (!left && framesPost(line, context)) ||
    isPrompt(line, context) ||
    leadsAway(line, context) ||
    isScreenName(line, context) ||
    isWordedAsControl(line, context)
  );
}

/** The counts under icons down a video's right edge, some of which have a row to themselves. */
function findRail(rows: Row[], { screen }: Context): Line[] {
  const isAtEdge = ({ x, text }: Line): boolean =>
    x > CORNER_FROM * screen.width && isBareCount(text);
  const [first, second] = rows.flatMap(([line]) => (line && isAtEdge(line) ? [line] : []));
  const counts = rows.flat().filter((line) => first && isAtEdge(line) && shareCenter(first, line));
  const areAside = second !== undefined && counts.every((line) => isSmall(line, screen));
  return areAside || counts.some(({ text }) => /\p{L}$/u.test(text)) ? counts : [];
}

/** A step may name a control, as in "2  Sign in". Counts are smaller, or have more digits. */
const isStep = ([badge, words, other]: Row, { screen }: Context): boolean =>
  badge !== undefined &&
  words !== undefined &&
  !other &&
  isBadge(badge.text) &&
  !/^\d\d$/.test(badge.text) &&
  !isSmall(words, screen);

/** Buttons, tabs, counts and what else an app writes around the content. */
export function findControls(rows: Row[], context: Context): Line[] {
  const areControls = rows.map((row) => isControlRow(row, context));
  const labelsValue = (line: Line): boolean => {
    const { below } = context.neighboursOf(line);
    return (
      below !== undefined &&
      /\d/.test(below.text) &&
      standsOver(line, below, VALUE_GAP_EM) &&
      namesFact(line.text)
    );
  };
  // In a table any word may be a label or a value.
  const isInTable = (i: number): boolean =>
    (areTableRows(rows[i - 1], rows[i]) &&
      (!areControls[i - 1] || areTableRows(rows[i - 2], rows[i - 1]))) ||
    (areTableRows(rows[i], rows[i + 1]) && !areControls[i + 1]);
  const buttons = new Set(findButtons(rows, context));
  const controls = rows.flatMap((row, i) => {
    if (row.some(labelsValue) || isStep(row, context)) return [];
    if (isInTable(i) && !row.some(({ text }) => isCount(text))) return [];
    return areControls[i]
      ? row
      : row.filter((line) => buttons.has(line) || isControlLine(line, context));
  });
  return [...controls, ...findRail(rows, context)];
}
