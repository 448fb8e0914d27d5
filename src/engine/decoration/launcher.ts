import type { Row } from "../layout/model";
import { isClock, isControl, isDestination, isLabelLike, isStamp } from "./wording";

const APP_GRID = { rows: 3, columns: 3, knownNames: 4 };

/** A home screen or a lock screen: only a grid of apps' names, or a clock and the day. */
export function isLauncher(rows: Row[]): boolean {
  const texts = rows.flat().map((line) => line.text);
  if (texts.some(isClock) && texts.length <= 3) {
    return texts.every((text) => isClock(text) || isStamp(text) || isControl(text));
  }
  return (
    texts.every(isLabelLike) &&
    texts.filter(isDestination).length >= APP_GRID.knownNames &&
    rows.filter((row) => row.length >= APP_GRID.columns).length >= APP_GRID.rows
  );
}
