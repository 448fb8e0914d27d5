import { bottom } from "../geometry";
import { haveSameSize } from "../layout/lines";
import type { Line, Row, Screen } from "../layout/model";
import { shareLeftEdge } from "../layout/neighbours";
import { middleOf } from "../layout/rows";
import { endsSentence } from "../sentences/grammar";
import {
  hasBarWord,
  isNavigationBar,
  MARGIN,
  nameIn,
  showsBarAlone,
  SUBTITLE_SIZE,
} from "./navigationBar";
import { isAtTop, isStatusBar } from "./statusBar";
import { isBarWord, isControl, isWebAddress } from "./wording/controls";
import { isBareCount } from "./wording/counts";
import { isLabelLike } from "./wording/phrases";

/** From the middle of one bar to the middle of the next, at most, as a share of the span. */
const BAR_PITCH = 0.165;
/** A second line under a bar's name stands closer than this. */
const SUBTITLE_GAP_EM = 0.7;
/** How low the middle of the first bar stands, as a share of the span. */
const BAR_DEPTH = 0.24;
const ICON = /^(?:[^가-힣]{2}|.)$/;

function isAddressField({ tokens }: Line, screen: Screen): boolean {
  const [address, other] = tokens.filter(({ text }) => !ICON.test(text) && !isControl(text));
  // A field hides the scheme, which a link in a message shows.
  return (
    address !== undefined &&
    !other &&
    address.x > MARGIN * screen.span &&
    isWebAddress(address.text) &&
    !address.text.includes("://")
  );
}

const isInText = (line: Line, under: Row = []): boolean =>
  under.some((other) => shareLeftEdge(line, other) && haveSameSize(line, other));

/** Under an address bar the page begins, whose own bar has a control or a short name. */
const isSiteBar = (row: Row): boolean =>
  hasBarWord(row) || row.every(({ text, tokens }) => isLabelLike(text) && tokens.length <= 2);

const isSubtitle = (row: Row, bar: Row): boolean =>
  row.every((line) =>
    bar.some(
      (title) =>
        !endsSentence(line.text) &&
        !/\d{4}/.test(line.text) &&
        line.y - bottom(title) < SUBTITLE_GAP_EM * title.size &&
        (line.size < SUBTITLE_SIZE * title.size || isBarWord(line.text)),
    ),
  );

/** Under the place of a status bar that was not read, or showing itself in an image without one. */
const mayOpenWithBar = (row: Row, next: Row, screen: Screen): boolean =>
  isAtTop(row, screen)
    ? showsBarAlone(row, next, screen)
    : screen.isWhole && middleOf(row) < BAR_DEPTH * screen.span;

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
    if (!above) return mayOpenWithBar(row, rows[1] ?? [], screen) ? row : undefined;
    return middleOf(row) - middleOf(above) < BAR_PITCH * screen.span ? row : undefined;
  };
  const addressRow = nextRow()?.filter(({ text }) => text.length > 2 && !isBareCount(text)) ?? [];
  const hasAddress =
    !screen.isChat &&
    addressRow.length === 1 &&
    addressRow.every((line) => isAddressField(line, screen) && !isInText(line, rows[rowCount + 1]));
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
  return {
    rowCount: subtitle && isSubtitle(subtitle, bar) ? rowCount + 1 : rowCount,
    title: nameIn(bar),
  };
}
