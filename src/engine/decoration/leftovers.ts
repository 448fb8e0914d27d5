import { isCentered } from "../layout/columns";
import type { Entry, Screen } from "../layout/model";
import { shareLeftEdge } from "../layout/neighbours";
import { markerOf } from "../sections/markers";
import type { Unit } from "../sections/steps";
import { findValues } from "../values/findValues";
import { isSmall } from "./context";
import { isBareCount, isLabelLike } from "./wording";

/** Says nothing by itself: one character, laughter, or numbers that had an icon. */
function isFragment({ text, cells, tokens }: Entry): boolean {
  const marker = markerOf(text);
  if (marker?.kind === "step" && marker.length === text.length) return true;
  if (
    cells.every((cell) =>
      cell.tokens.every(
        (token) =>
          isBareCount(token.text) || (token.text.length === 1 && !/[가-힣]/.test(token.text)),
      ),
    )
  ) {
    return cells.length > 1 || tokens.length < 3 || text.length < 12;
  }
  return (text.match(/[\p{L}\p{N}]/gu) ?? []).filter((c) => !/[ㄱ-ㅣ]/.test(c)).length < 2;
}

/** A few small words in line with nothing, such as a street's name on a map. */
function isAdrift(entry: Entry, others: Entry[], screen: Screen): boolean {
  return (
    entry.cells.every((cell) => isLabelLike(cell.text) && isSmall(cell, screen)) &&
    findValues(entry.text).length === 0 &&
    !/[@./]/.test(entry.text) &&
    !isCentered(entry, screen) &&
    !others.some((other) => other !== entry && shareLeftEdge(entry, other))
  );
}

/** Takes out what shows as decoration only once labels have found their values. */
export function removeLeftovers(units: Unit[], screen: Screen): Unit[] {
  const entries = units.map((unit) => unit.entry);
  return units.filter(
    ({ entry, step }, i) =>
      step ||
      (!isFragment(entry) && !isAdrift(entry, entries.slice(Math.max(0, i - 4), i + 5), screen)),
  );
}
