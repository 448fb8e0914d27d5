import { bottom } from "../geometry";
import { bodySizeOf } from "../layout/lines";
import type { Line, Row, Screen } from "../layout/model";
import { findNeighbours } from "../layout/neighbours";
import { middleOf } from "../layout/rows";
import type { Size } from "../types";
import { removeAccountNames } from "./accountNames";
import { detach } from "./attachments";
import { findBottomBars } from "./bottomBars";
import { looksLikeChat } from "./chats";
import type { Context } from "./context";
import { findControls } from "./controls";
import { findIcons } from "./icons";
import { findKeyboard } from "./keyboard";
import { findGarbled, findPictureText } from "./noise";
import { findOverlays } from "./overlays";
import { findStamps } from "./stamps";
import { findStatusSigns, isStatusBar } from "./statusBar";
import { findSystemLines } from "./systemLines";
import { findSystemScreens } from "./systemScreens";
import { findTopBars } from "./topBars";

/** With this many lines of three words or more, they alone set the body's size. */
const FEWEST_PROSE_LINES = 3;
/** As a share of the span. Smaller words are on a cover or a package in a photo. */
const SMALLEST_BODY = 0.018;
/** Height against width, at the least. Posters and stories have the shape of an old phone. */
const SHAPE = { oldPhone: 1.7, phone: 1.9, scroll: 2.4 };

export interface Content {
  rows: Row[];
  screen: Screen;
  barTitle: string | null;
  /** The heights between which the content scrolls. */
  top: number;
  bottom: number;
}

function without(rows: Row[], lines: Line[]): Row[] {
  const unwanted = new Set(lines);
  return rows
    .map((row) => row.filter((line) => !unwanted.has(line)))
    .filter((row) => row.length > 0);
}

/** The rows without the lines that any of the rules finds, each rule seeing all of them. */
function sift(
  rows: Row[],
  screen: Screen,
  ...rules: ((rows: Row[], context: Context) => Line[])[]
): Row[] {
  const context = { screen, neighboursOf: findNeighbours(rows) };
  return without(
    rows,
    rules.flatMap((find) => find(rows, context)),
  );
}

function describeScreen(rows: Row[], { width, height }: Size): Screen {
  const span = Math.min(width, height);
  const all = rows.flat();
  const legible = all.filter((line) => line.size > SMALLEST_BODY * span);
  const lines = legible.length >= FEWEST_PROSE_LINES && height > width ? legible : all;
  const prose = lines.filter((line) => line.tokens.length > 2);
  const bodySize = bodySizeOf(prose.length >= FEWEST_PROSE_LINES ? prose : lines);
  const screen = { width, height, span, bodySize, isChat: false, isWhole: false };
  const hasStatusBar = rows[0] !== undefined && isStatusBar(rows[0], screen);
  const isWhole =
    height > (hasStatusBar ? SHAPE.oldPhone : SHAPE.phone) * width && height < SHAPE.scroll * width;
  return { ...screen, isWhole, isChat: looksLikeChat(rows, screen) };
}

/** Takes out the lines that belong to the phone or the app. */
export function removeDecoration(pageRows: Row[], size: Size): Content {
  const allRows = pageRows.map((row) => row.flatMap(detach));
  const screen = describeScreen(allRows, size);
  const keyboard = findKeyboard(allRows, screen);
  const edge = keyboard < 0 ? size.height : middleOf(allRows[keyboard] as Row);
  const textRows = sift(
    keyboard < 0 ? allRows : allRows.slice(0, keyboard),
    screen,
    findIcons,
    findGarbled,
  );
  const { rowCount, title } = findTopBars(textRows, screen);
  const underBars = textRows.slice(rowCount);
  const inFrame = without(underBars, findBottomBars(underBars, edge, screen));
  const rules = [
    findStatusSigns,
    findSystemScreens,
    findPictureText,
    findOverlays,
    findControls,
    findStamps,
    findSystemLines,
  ];
  const lastBar = textRows[rowCount - 1]?.[0];
  return {
    rows: removeAccountNames(sift(inFrame, screen, ...rules), title),
    screen,
    barTitle: title,
    top: lastBar ? bottom(lastBar) : 0,
    bottom: edge,
  };
}
