import { isCentered } from "../layout/columns";
import type { Line, Row, Screen } from "../layout/model";
import { areStacked, shareLeftEdge } from "../layout/neighbours";
import { middleOf } from "../layout/rows";
import { areTableRows } from "../layout/tables";
import { WIDEST_MARGIN } from "./context";
import {
  isBarWord,
  isControl,
  isMessagePrompt,
  isWebAddress,
  soundsLikeButton,
} from "./wording/controls";
import { isBareCount } from "./wording/counts";
import { isLabelLike } from "./wording/phrases";
import { statesValue } from "./wording/times";

// Distances from the bottom edge, as shares of the image's span.
const BARS_DEPTH = 0.42;
const LAST_BAR_DEPTH = 0.26;
const FEWEST_TABS = 3;
const LONGEST_TAB_WORDS = 3;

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
  return (
    (isInset || worded.length >= FEWEST_TABS) &&
    worded.every(({ text, tokens }) => tokens.length <= LONGEST_TAB_WORDS && !/\d/.test(text))
  );
}

/** The tabs, buttons, text field and address over `edge`, where the image or the keyboard ends. */
export function findBottomBars(rows: Row[], edge: number, screen: Screen): Line[] {
  const depthOf = (row: Row): number => (edge - middleOf(row)) / screen.span;
  const hasFigures = (row: Row): boolean =>
    row.some(({ text }) => /\d/.test(text) && !isBareCount(text));
  return rows.flatMap((row, i) => {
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
