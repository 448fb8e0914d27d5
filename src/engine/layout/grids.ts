import { bottom, enclose } from "../geometry";
import { splitBefore } from "../lists";
import type { Band, Cell } from "./bands";
import { hasNumber, standsOverBand, textIn } from "./cells";
import { isOnlyValue, namesFact } from "./labels";
import { haveSameSize } from "./lines";
import type { Paragraph, Screen } from "./model";

/** Where the second of two equal columns begins, as shares of the width. */
const SECOND_COLUMN = { from: 0.48, to: 0.62 };
/** The rows of a grid stand at most this far apart. */
const GRID_GAP_EM = 3.5;
/** A gap this tall holds a picture. */
const PICTURE_EM = 7;

export interface Grids {
  /** The bands of lists that are set in two columns. */
  lists: Set<Band>;
  /** The bands of cards that stand side by side, each with the number of its pair of cards. */
  cards: Map<Band, number>;
}

export function isSecondColumn([first]: Cell, screen: Screen): boolean {
  const start = (first as Paragraph).x / screen.width;
  return start > SECOND_COLUMN.from && start < SECOND_COLUMN.to;
}

/** Text in two equal columns, where no row is a label and its value. */
export function findGrids(bands: Band[], screen: Screen): Grids {
  const areEquals = ([first, second, third]: Band): boolean =>
    first !== undefined &&
    second !== undefined &&
    !third &&
    isSecondColumn(second, screen) &&
    !namesFact(textIn(first)) &&
    !textIn(first).endsWith(":") &&
    !isOnlyValue(textIn(second));
  const margin = bands.reduce((least, band) => Math.min(least, band[0]?.[0]?.x ?? least), Infinity);
  // An icon or a tick leads each entry, where a table's labels begin at the margin.
  const isInset = ([cell]: Band): boolean => (cell?.[0]?.x ?? 0) - margin > screen.bodySize / 2;
  const isList = (table: Band[]): boolean =>
    table.length > 1 &&
    table.every((band) => areEquals(band) && isInset(band)) &&
    table.some(([cell = []]) => textIn(cell).includes(" "));
  const tables = splitBefore(bands, (band, above) => !standsOverBand(above, band, GRID_GAP_EM));
  // Cards have their pictures over them.
  const areCards = ([band = [], ...lower]: Band[], before: Band | undefined): boolean => {
    const [first, second] = band.map(([paragraph]) => paragraph as Paragraph);
    if (!before || !first || !second || !areEquals(band)) return false;
    const hasLabel = ([left = [], right = []]: Band): boolean =>
      namesFact(textIn(left)) || (hasNumber(right) && !hasNumber(left));
    // A table's labels are all set alike, and have no figures.
    const isUnlike = ([left = []]: Band): boolean =>
      hasNumber(left) || !haveSameSize(first, left[0] as Paragraph);
    return (
      first.y - bottom(enclose(before.flat())) > PICTURE_EM * first.size &&
      haveSameSize(first, second) &&
      !lower.some(hasLabel) &&
      (lower.length === 0 || lower.some(isUnlike))
    );
  };
  return {
    lists: new Set(tables.filter(isList).flat()),
    cards: new Map(
      tables.flatMap((table, i) =>
        areCards(table, tables[i - 1]?.at(-1)) ? table.map((band) => [band, i] as const) : [],
      ),
    ),
  };
}
