import { bottom } from "../geometry";
import { isCentered } from "../layout/columns";
import { hasValue } from "../layout/labels";
import type { Line, Row, Screen } from "../layout/model";
import { areStacked, shareLeftEdge } from "../layout/neighbours";
import { areTableRows } from "../layout/tables";
import { middleOf } from "./keyboard";
import {
  isControl,
  isDestination,
  isLabelLike,
  isPager,
  isPrompt,
  isStamp,
  isWebAddress,
} from "./wording";

// Shares of the image's span.
const STATUS_BAR_DEPTH = 0.105;
/** From the middle of one bar to the middle of the next, at most. */
const BAR_PITCH = 0.165;
/** Text in a bar is never as large as a page's title. */
const LARGEST_BAR_TEXT = 0.056;
const WIDEST_BAR_TITLE = 0.62;
/** A second line under a bar's title stands closer than this, and is smaller. */
const SUBTITLE = { gapEm: 0.7, size: 0.9 };
/** The status bar's icons begin beyond this share of the width. */
const STATUS_ICONS_FROM = 0.5;
/** Whatever stands alone beyond this share of it is those icons. */
const STATUS_CORNER = 0.7;

const STATUS_CLOCK = /\b\d\d?[:.]\d\d(?!\d)|^\d\d? \d\d$/;
const NETWORK = /^(?:\S+ )?(?:LTE|[345]G)\b(?: \S+)?$/;

export const isBarWord = ({ text }: Line): boolean =>
  isControl(text) || isDestination(text) || isPrompt(text) || isPager(text);
export const statesValue = ({ text }: Line): boolean =>
  !isStamp(text) && !isPager(text) && hasValue(text);
const isAddress = ({ tokens }: Line): boolean =>
  tokens.length <= 3 && tokens.some((token) => isWebAddress(token.text));

const isAtTop = (row: Row, screen: Screen): boolean =>
  middleOf(row) < STATUS_BAR_DEPTH * screen.span;

/** A clock, a network or a charge, with no more beside it than a carrier's name or icons. */
function showsStatus(line: Line, screen: Screen): boolean {
  const rest = line.text.replace(STATUS_CLOCK, "");
  if (rest !== line.text) return !/[가-힣]{3}|[A-Za-z]{5}|\d[:.]\d/.test(rest);
  return (
    NETWORK.test(line.text) ||
    (/\d ?%/.test(line.text) && line.x > STATUS_ICONS_FROM * screen.width)
  );
}

function isStatusBar(row: Row, screen: Screen): boolean {
  if (!isAtTop(row, screen)) return false;
  const signs = row.filter((line) => showsStatus(line, screen));
  if (
    row.every(({ x, text }) => x > STATUS_CORNER * screen.width && !/[가-힣]{2}|[$£€]/.test(text))
  )
    return true;
  // Where the clock is in the middle, the carrier is on the left.
  const hasCarrier = signs.length > 1 || signs.some((line) => isCentered(line, screen));
  const mayBeIcons = (line: Line): boolean =>
    !/[가-힣]{3}|[A-Za-z]{5}/.test(line.text) &&
    (line.x > STATUS_ICONS_FROM * screen.width || line.text.length <= 2);
  return (
    signs.length > 0 &&
    row.every(
      (line) => signs.includes(line) || mayBeIcons(line) || (hasCarrier && isLabelLike(line.text)),
    )
  );
}

const fitsInBar = (line: Line, screen: Screen): boolean =>
  isBarWord(line) ||
  line.text.length <= 2 ||
  (line.w < WIDEST_BAR_TITLE * screen.width &&
    line.size < LARGEST_BAR_TEXT * screen.span &&
    !/[^.][.!?,]$/.test(line.text));

/** Whether a row goes on in the next as text or a table does, being content under the status bar. */
function runsOn(row: Row, next: Row = []): boolean {
  const [[line], [below]] = [row, next];
  if (row.some(isBarWord) || !line || !below) return false;
  return areTableRows(row, next) || (areStacked(line, below) && shareLeftEdge(line, below));
}

function isNavigationBar(row: Row, screen: Screen): boolean {
  const isPair = row.length > 1 && row.some(statesValue) && !row.some(isBarWord);
  const isFact =
    row.length === 1 && row.every((line) => statesValue(line) && line.x < screen.width / 10);
  return !isPair && !isFact && row.every((line) => fitsInBar(line, screen));
}

/** Under an address bar the page begins, whose own bar has a short name or a control. */
const isSiteBar = (row: Row): boolean =>
  row.some(isBarWord) ||
  (row.length === 1 && row.every(({ text, tokens }) => isLabelLike(text) && tokens.length <= 2));

const isSubtitle = (row: Row, bar: Row): boolean =>
  row.every((line) =>
    bar.some(
      (title) =>
        line.y - bottom(title) < SUBTITLE.gapEm * title.size &&
        (line.size < SUBTITLE.size * title.size || isBarWord(line)),
    ),
  );

export interface TopBars {
  /** How many of the first rows are bars. */
  rowCount: number;
  /** What the bar calls the screen: a chat's name, a page's title or only the app's. */
  title: string | null;
}

/** The status bar, and under it the address bar and the navigation bar. */
export function findTopBars(rows: Row[], screen: Screen): TopBars {
  let rowCount = rows.findLastIndex((row) => isStatusBar(row, screen)) + 1;
  if (rowCount === 0) {
    // The image was cropped, and may begin with content, or the app fills the screen.
    const [first] = rows;
    const isBar = first && first.length > 1 && isAtTop(first, screen) && first.some(isBarWord);
    return { rowCount: isBar ? 1 : 0, title: null };
  }
  const nextRow = (): Row | undefined => {
    const [above, row] = [rows[rowCount - 1] as Row, rows[rowCount]];
    return row && middleOf(row) - middleOf(above) < BAR_PITCH * screen.span ? row : undefined;
  };
  const hasAddress = nextRow()?.some(isAddress) === true;
  if (hasAddress) rowCount++;
  const bar = nextRow();
  if (
    !bar ||
    !isNavigationBar(bar, screen) ||
    runsOn(bar, rows[rowCount + 1]) ||
    (hasAddress && !isSiteBar(bar))
  )
    return { rowCount, title: null };
  rowCount++;
  const subtitle = nextRow();
  const title = bar.find(
    (line) => !isBarWord(line) && !isStamp(line.text) && /\p{L}{2}/u.test(line.text),
  );
  return {
    rowCount: subtitle && isSubtitle(subtitle, bar) ? rowCount + 1 : rowCount,
    title: title?.text ?? null,
  };
}
