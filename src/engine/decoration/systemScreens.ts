import { isCentered } from "../layout/columns";
import type { Line, Row } from "../layout/model";
import type { Context } from "./context";
import { isBarWord, isDestination } from "./wording/controls";
import { isLabelLike } from "./wording/phrases";
import { isClock, isStamp, isWeekdays, statesValue } from "./wording/times";

/** The size of its names is a share of the span, at most. */
const APP_GRID = { rows: 2, columns: 4, knownNames: 3, size: 0.036 };
/** A lock screen's clock is at least this large, against the span. */
const LOCK_CLOCK_SIZE = 0.12;
/** How to unlock is said below this share of the height. */
const LOCK_HINT_FROM = 0.88;
const KEYPAD_ROWS = /123|456|789/;
/** Against the span. The figures of a table are smaller. */
const SMALLEST_KEY = 0.05;
const LONGEST_KEY = 7;
const DAYS_IN_A_ROW = 5;

/** The names under the icons of a home screen. What its widgets say is left. */
function findAppNames(rows: Row[], { screen }: Context): Line[] {
  const grid = rows.filter((row) => row.length >= APP_GRID.columns);
  const isName = ({ text }: Line): boolean => isLabelLike(text) && !statesValue(text);
  const known = grid
    .flat()
    .filter(({ text, size }) => size < APP_GRID.size * screen.span && isDestination(text));
  if (grid.length < APP_GRID.rows || known.length < APP_GRID.knownNames) return [];
  const hasProse = rows.flat().some((line) => !isName(line) && line.w > screen.width / 2);
  return (hasProse ? grid.filter((row) => row.every(isName)) : rows).flat().filter(isName);
}

/** A lock screen's clock, its day and how to unlock it. Its notifications are left. */
function findLockScreen(rows: Row[], { screen }: Context): Line[] {
  const isHugeClock = ({ text, size }: Line): boolean =>
    size > LOCK_CLOCK_SIZE * screen.span && text.includes(":") && isClock(text);
  const isHint = (line: Line): boolean =>
    line.y > LOCK_HINT_FROM * screen.height && isCentered(line, screen) && isLabelLike(line.text);
  const at = rows.slice(0, 2).findIndex((row) => row.some(isHugeClock));
  if (at < 0) return [];
  const top = rows.slice(0, at + 2).flat();
  const days = top.filter((line) => !isHugeClock(line) && isStamp(line.text));
  // Under a heading, or with words and no day, it is a time that someone kept.
  const isLocked =
    days.length > 0
      ? rows
          .slice(0, at)
          .flat()
          .every((line) => days.includes(line))
      : rows.flat().every((line) => isHugeClock(line) || isBarWord(line.text));
  return isLocked ? [...top.filter(isHugeClock), ...days, ...rows.flat().filter(isHint)] : [];
}

/** The keys of a dial pad or a calculator. What was typed is left. */
function findKeypad(rows: Row[], { screen }: Context): Line[] {
  const isKey = ({ text }: Line): boolean => text.length <= LONGEST_KEY;
  const digitsOf = (row: Row): string =>
    row.map(({ text }) => text.normalize("NFKC").replace(/\D/g, "")).join("");
  const isKeyRow = (row: Row): boolean => row.length > 1 && row.every(isKey);
  const digitRows = rows.filter(
    (row) =>
      isKeyRow(row) &&
      row.some(({ size }) => size > SMALLEST_KEY * screen.span) &&
      digitsOf(row).length <= 4 &&
      KEYPAD_ROWS.test(digitsOf(row)),
  );
  if (digitRows.length < 2) return [];
  const first = rows.indexOf(digitRows[0] as Row);
  const top = rows.findLastIndex((row, i) => i < first && !isKeyRow(row)) + 1;
  return rows.slice(top).flat().filter(isKey);
}

/** The days of a month's grid, and the weekdays over them. */
function findCalendar(rows: Row[]): Line[] {
  const daysIn = (row: Row = []): number[] =>
    /^\d/.test(row[0]?.text ?? "")
      ? row.flatMap((line) => line.tokens).map(({ text }) => Number(text))
      : [];
  const isWeek = (row?: Row): boolean =>
    daysIn(row).filter((day, i, days) => day - 1 === days[i - 1]).length + 1 >= DAYS_IN_A_ROW;
  const weeks = rows.map((row) => isWeek(row));
  const runsOn = (row: Row, i: number): boolean =>
    weeks[i] === true &&
    isWeek(rows[i + 1]) &&
    (daysIn(rows[i + 1])[0] ?? 0) - 1 === daysIn(row).at(-1);
  if (!rows.some(runsOn)) return [];
  const isDays = (row: Row): boolean => row.every(({ text }) => /^\d\d?$/.test(text));
  return rows
    .filter(
      (row, i) =>
        weeks[i] ||
        (isDays(row) && (weeks[i - 1] || weeks[i + 1])) ||
        isWeekdays(row.map(({ text }) => text).join("")),
    )
    .flat();
}

/** What the phone's own screens show: apps' names, a clock, keys or the days of a month. */
export const findSystemScreens = (rows: Row[], context: Context): Line[] =>
  [findAppNames, findLockScreen, findKeypad, findCalendar].flatMap((find) => find(rows, context));
