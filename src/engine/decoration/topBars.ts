import { bottom } from "../geometry";
import { isCentered } from "../layout/columns";
import { startsWithLabel } from "../layout/labels";
import { middleOf } from "../layout/lines";
import { isListed } from "../layout/markers";
import type { Line, Row, Screen } from "../layout/model";
import { areStacked, pitchBetween, shareCenter, shareLeftEdge } from "../layout/neighbours";
import { areTableRows } from "../layout/tables";
import { endsSentence } from "../sentences/grammar";
import type { Box } from "../types";
import { isAtTop, isStatusBar } from "./statusBar";
import {
  isBareCount,
  isBarWord,
  isClock,
  isLabelLike,
  isPhotoNumber,
  isStamp,
  isWebAddress,
  statesValue,
} from "./wording";

// Shares of the image's span.
/** From the middle of one bar to the middle of the next, at most. */
const BAR_PITCH = 0.165;
/** Text in a bar is never as large as a page's title. */
const LARGEST_BAR_TEXT = 0.056;
const WIDEST_BAR_TITLE = 0.62;
/** A title that the bar cut short with an ellipsis. */
const WIDEST_CUT_TITLE = 0.75;
/** Content begins within this, where a bar has its back arrow or a logo. */
const MARGIN = 0.1;
/** Against the body's size. */
const SMALLEST_LOGO = 1.05;
const LONGEST_BAR_TITLE_WORDS = 5;
/** A second line under a bar's title stands closer than this, and is smaller. */
const SUBTITLE = { gapEm: 0.7, size: 0.9 };
/** How far the edges and sizes of two lines of one style differ, and how far apart they stand. */
const TWIN = { edgeEm: 0.2, size: 0.04, pitchEm: 3.5 };
const BACK_ARROW = /^(?:[<{(=•←‹]+ ?|[QO] )/;

const hasBarWord = (row: Row): boolean => row.some(({ text }) => isBarWord(text));

const isAddressField = ({ tokens }: Line, screen: Screen): boolean =>
  tokens.some(({ text, x }) => text.length > 2 && x > MARGIN * screen.span) &&
  // A field hides the scheme, which a link in a message shows.
  tokens.every(({ text }) => text.length <= 2 || (isWebAddress(text) && !text.includes("://")));

function mayBeBarTitle({ text, tokens, w, size }: Line, screen: Screen): boolean {
  if (
    /\p{L}(?:\.\.\.|…)$/u.test(text) &&
    w < WIDEST_CUT_TITLE * screen.width &&
    (tokens[0] as Box).x > MARGIN * screen.span
  )
    return true;
  const isLogo = /^(?:\S )?[a-z]+$/i.test(text) && (tokens.at(-1) as Box).x > MARGIN * screen.span;
  if (w > WIDEST_BAR_TITLE * screen.width || (size > LARGEST_BAR_TEXT * screen.span && !isLogo))
    return false;
  if (tokens.length > LONGEST_BAR_TITLE_WORDS || endsSentence(text)) return false;
  return (
    !/^\d\d?[.)] /.test(text) && !(startsWithLabel(text) && tokens.length > 1) && !statesValue(text)
  );
}

/** Whether a line is set as the content under it is: as the next entries are, or a later heading. */
function isSetLikeContent(title: Line, under: Row[], screen: Screen): boolean {
  const isNear = (a: number, b: number): boolean => Math.abs(a - b) < TWIN.edgeEm * title.size;
  const hasSameSize = (line: Line): boolean => Math.abs(line.size / title.size - 1) < TWIN.size;
  if (title.size < SMALLEST_LOGO * screen.bodySize) {
    const isInLine = (line: Line): boolean =>
      isNear(title.x, line.x) || (isCentered(title, screen) && isCentered(line, screen));
    const next = under.slice(0, 2).flat();
    return next.some(
      (line) => hasSameSize(line) && isInLine(line) && pitchBetween(title, line) < TWIN.pitchEm,
    );
  }
  const twin = under.findIndex((row) =>
    row.some((line) => hasSameSize(line) && isNear(title.x, line.x)),
  );
  // A heading has its text straight under it.
  const text = under[0]?.[0];
  return twin > 0 && text !== undefined && isNear(title.x, text.x) && text.size < title.size;
}

/** Whether a row is a bar, rather than content that has scrolled up to the status bar. */
function isNavigationBar(row: Row, under: Row[], screen: Screen): boolean {
  const [next] = under;
  const titles = row
    .filter(({ text }) => text.length > 2 || /[가-힣]{2}/.test(text))
    .filter(({ text }) => !isBarWord(text));
  const [title, below] = [titles[0], next?.[0]];
  if (areTableRows(row, next) && !hasBarWord(next ?? [])) return false;
  if (!title || (isCentered(title, screen) && isPhotoNumber(title.text))) return true;
  if (titles.length > 1 || !mayBeBarTitle(title, screen)) return false;
  if (hasBarWord(row)) return true;
  if (row.length > 1 && row.some(({ text }) => isClock(text))) return false;
  const isAtMargin = title.x < MARGIN * screen.span && title.size < SMALLEST_LOGO * screen.bodySize;
  const runsOn =
    below !== undefined &&
    areStacked(title, below) &&
    below.size > SUBTITLE.size * title.size &&
    (shareLeftEdge(title, below) || shareCenter(title, below));
  return (
    !isAtMargin &&
    !runsOn &&
    !isSetLikeContent(title, under, screen) &&
    !(isListed(title.text) && title.size < SMALLEST_LOGO * screen.bodySize)
  );
}

/** Under an address bar the page begins, whose own bar has a control or a short name. */
const isSiteBar = (row: Row): boolean =>
  hasBarWord(row) || row.every(({ text, tokens }) => isLabelLike(text) && tokens.length <= 2);

const isSubtitle = (row: Row, bar: Row): boolean =>
  row.every((line) =>
    bar.some(
      (title) =>
        !endsSentence(line.text) &&
        line.y - bottom(title) < SUBTITLE.gapEm * title.size &&
        (line.size < SUBTITLE.size * title.size || isBarWord(line.text)),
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
  let rowCount = rows.findIndex((row) => !isStatusBar(row, screen));
  if (rowCount < 0) return { rowCount: rows.length, title: null };
  const nextRow = (): Row | undefined => {
    const [above, row] = [rows[rowCount - 1], rows[rowCount]];
    if (!row) return undefined;
    // Without a status bar the image was cropped, and only a control shows a bar.
    if (!above) return isAtTop(row, screen) && row.length > 1 && hasBarWord(row) ? row : undefined;
    return middleOf(row) - middleOf(above) < BAR_PITCH * screen.span ? row : undefined;
  };
  const addressRow = nextRow()?.filter(({ text }) => text.length > 2 && !isBareCount(text)) ?? [];
  const hasAddress =
    addressRow.length === 1 && addressRow.every((line) => isAddressField(line, screen));
  if (hasAddress) rowCount++;
  const bar = nextRow();
  if (
    !bar ||
    !isNavigationBar(bar, rows.slice(rowCount + 1), screen) ||
    (hasAddress && !isSiteBar(bar))
  ) {
    return { rowCount, title: null };
  }
  rowCount++;
  const subtitle = nextRow();
  const title = bar.find(
    ({ text }) => !isBarWord(text) && !isStamp(text) && /\p{L}{2}/u.test(text),
  );
  return {
    rowCount: subtitle && isSubtitle(subtitle, bar) ? rowCount + 1 : rowCount,
    title: title ? title.text.replace(BACK_ARROW, "") : null,
  };
}
