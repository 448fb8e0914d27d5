import type { Row } from "../layout/model";
import { isClock, isControl, isDestination, isLabelLike, isStamp, statesValue } from "./wording";

const APP_GRID = { rows: 2, columns: 4, knownNames: 4 };
const DIAL_KEYS = 6;
const DIAL_KEY = /^(?:\S )?[\d①-⑨]$/;
/** A lock screen's clock is at least this large, against the image's span. */
const LOCK_CLOCK_SIZE = 0.12;

/** A home screen, a lock screen or a dial pad: only apps' names, a clock or keys. */
export function isLauncher(rows: Row[], span: number): boolean {
  const lines = rows.flat();
  const texts = lines.map((line) => line.text);
  if (texts.filter((text) => DIAL_KEY.test(text)).length >= DIAL_KEYS) {
    return texts.every(
      (text) =>
        DIAL_KEY.test(text) ||
        isDestination(text) ||
        isControl(text) ||
        /^[A-Z *#+]{1,7}$/.test(text),
    );
  }
  const grid = rows.filter((row) => row.length >= APP_GRID.columns);
  if (grid.length >= APP_GRID.rows) {
    return (
      grid.flat().filter(({ text }) => isDestination(text)).length >= APP_GRID.knownNames &&
      texts.every((text) => isLabelLike(text) && !statesValue(text))
    );
  }
  return (
    lines.some(({ text, size }) => isClock(text) && size > LOCK_CLOCK_SIZE * span) &&
    texts.every((text) => isStamp(text) || isControl(text))
  );
}
