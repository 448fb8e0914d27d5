import type { Row } from "../layout/model";
import { isClock, isControl, isDestination, isLabelLike, isStamp } from "./wording";

const APP_GRID = { rows: 2, columns: 4, knownNames: 4 };

const DIAL_KEYS = 9;

/** A home screen, a lock screen or a dial pad: only apps' names, a clock or keys. */
export function isLauncher(rows: Row[]): boolean {
  const texts = rows.flat().map((line) => line.text);
  if (texts.some(isClock) && texts.length <= 3) {
    return texts.every((text) => isClock(text) || isStamp(text) || isControl(text));
  }
  const keys = texts.filter((text) => /^(?:\S )?\d$/.test(text));
  if (keys.length >= DIAL_KEYS)
    return texts.every(
      (text) =>
        text.length < 4 || isDestination(text) || isControl(text) || /^[A-Z ]{3,7}$/.test(text),
    );
  return (
    texts.every(isLabelLike) &&
    texts.filter(isDestination).length >= APP_GRID.knownNames &&
    rows.filter((row) => row.length >= APP_GRID.columns).length >= APP_GRID.rows
  );
}
