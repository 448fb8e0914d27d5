import { isCentered } from "../layout/columns";
import type { Line, Row, Screen } from "../layout/model";
import { areTableRows } from "../layout/tables";
import { middleOf } from "./keyboard";
import { isBarWord, statesValue } from "./topBars";
import {
  isBareCount,
  isControl,
  isLabelLike,
  isPrompt,
  isWebAddress,
  soundsLikeButton,
} from "./wording";

// Distances from the bottom edge, as shares of the image's span.
const BARS_DEPTH = 0.42;
const LAST_BAR_DEPTH = 0.26;
const FEWEST_TABS = 3;
/** Content begins within this share of the width, and the label of a button further in. */
const WIDEST_MARGIN = 0.13;

const isButton = (line: Line): boolean => isBarWord(line) || soundsLikeButton(line.text);

function isBar(row: Row, depth: number, screen: Screen): boolean {
  const worded = row.filter(({ text }) => text.length > 1 && !isBareCount(text));
  const [first, second] = worded;
  if (!first) return false;
  const address = worded.find(
    (line) => isWebAddress(line.text) && (isCentered(line, screen) || isControl(first.text)),
  );
  if (address)
    return (
      row.length > 1 &&
      worded.every((line) => line === address || line.text.length <= 2 || isControl(line.text))
    );
  if (isPrompt(first.text)) return true;
  if (worded.some(statesValue)) return false;
  // A banner's plea with its button.
  if (worded.length === 2 && second && isControl(second.text) && soundsLikeButton(first.text))
    return true;
  if (!worded.every(({ text }) => isLabelLike(text))) return false;
  if (depth > LAST_BAR_DEPTH) return worded.length > 1 && worded.every(isButton);
  const isInset = worded.length > 1 && first.x > WIDEST_MARGIN * screen.width;
  return isInset || worded.length >= FEWEST_TABS || (row.length > 1 && worded.some(isButton));
}

/** The tabs, buttons, text field and address over `edge`, where the image or the keyboard ends. */
export function findBottomBars(rows: Row[], edge: number, screen: Screen): Line[] {
  return rows.flatMap((row, i) => {
    const depth = (edge - middleOf(row)) / screen.span;
    if (depth > BARS_DEPTH || !isBar(row, depth, screen)) return [];
    const above = rows[i - 1];
    const isTableRow =
      above && areTableRows(above, row) && above.every(({ text }) => text.length > 1);
    return isTableRow && !isBar(above, depth, screen) ? [] : row;
  });
}
