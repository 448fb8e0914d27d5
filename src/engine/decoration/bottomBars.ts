import { isCentered } from "../layout/columns";
import { middleOf } from "../layout/lines";
import type { Line, Row, Screen } from "../layout/model";
import { areStacked, shareCenter, shareLeftEdge } from "../layout/neighbours";
import { areTableRows } from "../layout/tables";
import { MARGIN } from "./navigationBar";
import {
  isBareCount,
  isBarWord,
  isControl,
  isLabelLike,
  isMessagePrompt,
  isStamp,
  isWebAddress,
  soundsLikeButton,
  statesValue,
} from "./wording";

// Distances from the bottom edge, as shares of the image's span.
const BARS_DEPTH = 0.42;
const LAST_BAR_DEPTH = 0.26;
const FEWEST_TABS = 3;
const BAR_GAP_EM = 3.5;
/** Against the body's size. */
const LARGEST_LABEL = 1.15;
/** Content begins within this share of the width, and the label of a button further in. */
const WIDEST_MARGIN = 0.13;

const isButton = ({ text }: Line): boolean => isBarWord(text) || soundsLikeButton(text);

function isBar(row: Row, depth: number, screen: Screen): boolean {
  const worded = row.filter(({ text }) => text.length > 1 && !isBareCount(text));
  const [first, second] = worded;
  if (!first) return false;
  const address = worded.find((line) => isWebAddress(line.text));
  if (address) {
    const hasControl = worded.some(({ text }) => isControl(text));
    return hasControl || (row.length > 1 && worded.length === 1 && isCentered(address, screen));
  }
  if (
    isMessagePrompt(first.text) ||
    (second && isLabelLike(first.text) && isMessagePrompt(second.text))
  )
    return true;
  if (worded.some(({ text }) => statesValue(text))) return false;
  // A banner's plea with its button.
  if (worded.length === 2 && isControl(second?.text ?? "") && soundsLikeButton(first.text))
    return true;
  if (!worded.every(({ text }) => isLabelLike(text))) return false;
  if (depth > LAST_BAR_DEPTH) return worded.length > 1 && worded.every(isButton);
  if (row.length > 1 && worded.some(isButton)) return true;
  const isInset = worded.length > 1 && first.x > WIDEST_MARGIN * screen.width;
  return (isInset || worded.length >= FEWEST_TABS) && !worded.some(({ text }) => /\d/.test(text));
}

/** A few words by themselves in the last row, far under the content and in line with none of it. */
function isLoneLabel([line, other]: Row, above: Row, screen: Screen): boolean {
  if (!line || other || above.length === 0 || !isLabelLike(line.text) || /[\d@./]/.test(line.text))
    return false;
  return (
    (screen.isChat ? isCentered(line, screen) : line.x > MARGIN * screen.span) &&
    line.size < LARGEST_LABEL * screen.bodySize &&
    middleOf([line]) - middleOf(above) > BAR_GAP_EM * line.size &&
    !above.some(
      (text) =>
        shareLeftEdge(text, line) ||
        (shareCenter(text, line) && !isStamp(text.text) && !screen.isChat),
    )
  );
}

/** The tabs, buttons, text field and address over `edge`, where the image or the keyboard ends. */
export function findBottomBars(rows: Row[], edge: number, screen: Screen): Line[] {
  const depthOf = (row: Row): number => (edge - middleOf(row)) / screen.span;
  const hasFigures = (row: Row): boolean =>
    row.some(({ text }) => /\d/.test(text) && !isBareCount(text));
  return rows.flatMap((row, i) => {
    const isLast = i === rows.length - 1 && depthOf(row) < LAST_BAR_DEPTH;
    if (isLast && isLoneLabel(row, rows[i - 1] ?? [], screen)) return row;
    if (depthOf(row) > BARS_DEPTH || !isBar(row, depthOf(row), screen)) return [];
    // A row of a table, the labels of tiles, or text that wraps.
    const [above = [], below = []] = [rows[i - 1], rows[i + 1]];
    const continuesTable =
      areTableRows(above, row) &&
      !above.every(isButton) &&
      above.some(({ text }) => text.length > 2);
    const wraps =
      row[0] && below[0] && areStacked(row[0], below[0]) && shareLeftEdge(row[0], below[0]);
    return continuesTable ||
      (wraps && !row.some(isButton)) ||
      (areTableRows(row, below) && hasFigures(below))
      ? []
      : row;
  });
}
