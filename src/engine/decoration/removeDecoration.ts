import { bottom } from "../geometry";
import { bodySizeOf } from "../layout/lines";
import type { Line, Row, Screen } from "../layout/model";
import { findNeighbours } from "../layout/neighbours";
import type { Size } from "../types";
import { findBottomBars, findTopBars } from "./bars";
import { removeAccountNames } from "./captions";
import { findControls } from "./controls";
import { isLauncher } from "./launcher";
import { findOverlays } from "./overlays";
import { detachClock, findStamps, looksLikeChat } from "./stamps";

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

function describeScreen(rows: Row[], { width, height }: Size): Screen {
  const lines = rows.flat();
  const prose = lines.filter((line) => line.tokens.length > 2);
  const bodySize = bodySizeOf(prose.length > 2 ? prose : lines);
  const screen = { width, height, span: Math.min(width, height), bodySize, isChat: false };
  return { ...screen, isChat: looksLikeChat(rows, screen) };
}

/** Takes out the lines that belong to the phone or the app. */
export function removeDecoration(pageRows: Row[], size: Size): Content {
  const allRows = pageRows.map((row) => row.flatMap(detachClock));
  const screen = describeScreen(allRows, size);
  const topBars = findTopBars(allRows, screen);
  const underBars = allRows.slice(topBars.rowCount);
  const bottomBars = findBottomBars(underBars, screen);
  const rows = isLauncher(underBars) ? [] : without(underBars, bottomBars.lines);
  const context = { screen, neighboursOf: findNeighbours(rows) };
  const decoration = [findOverlays, findControls, findStamps].flatMap((find) =>
    find(rows, context),
  );
  const lastBar = allRows[topBars.rowCount - 1]?.[0];
  return {
    rows: removeAccountNames(without(rows, decoration), topBars.title?.text ?? null),
    screen,
    barTitle: topBars.title?.text ?? null,
    top: lastBar ? bottom(lastBar) : 0,
    bottom: bottomBars.edge,
  };
}
