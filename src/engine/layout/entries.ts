import { enclose } from "../geometry";
import { splitBefore } from "../lists";
import { type Band, type Cell, findBands } from "./bands";
import { hasNumber, isBrief, isLabel, isWholeFact, sizeIn, standsOverBand, textIn } from "./cells";
import { isOnlyValue, namesFact, startsWithLabel } from "./labels";
import { isBadge, isListed, markerOf } from "./markers";
import type { Entry, Paragraph, Screen } from "./model";
import { findTiles } from "./tiles";
import { textOf } from "./tokens";

const TITLE_SIZE = 1.3;
/** Where the second of two equal columns begins, as shares of the width. */
const SECOND_COLUMN = { from: 0.48, to: 0.62 };
/** The rows of a grid stand at most this far apart. */
const GRID_GAP_EM = 3.5;

export function entryOf(cells: Paragraph[]): Entry {
  const tokens = cells.flatMap((cell) => cell.tokens);
  const { size } = cells.reduce((a, b) => (b.text.length > a.text.length ? b : a));
  const { x, y, w, h } = enclose(cells);
  return { x, y, w, h, cells, tokens, text: textOf(tokens), size };
}

function isSecondColumn([first]: Cell, screen: Screen): boolean {
  const start = (first as Paragraph).x / screen.width;
  return start > SECOND_COLUMN.from && start < SECOND_COLUMN.to;
}

/** The bands of a list that is set in two equal columns, where no row is a label and its value. */
function findGrids(bands: Band[], screen: Screen): Set<Band> {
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
  const isGrid = (table: Band[]): boolean =>
    table.length > 1 &&
    table.every((band) => areEquals(band) && isInset(band)) &&
    table.some(([cell = []]) => textIn(cell).includes(" "));
  const tables = splitBefore(bands, (band, above) => !standsOverBand(above, band, GRID_GAP_EM));
  return new Set(tables.filter(isGrid).flat());
}

function isPair(label: Cell, value: Cell, screen: Screen): boolean {
  const needsLabel = isOnlyValue(textIn(value)) && !isWholeFact(value);
  if (isSecondColumn(value, screen) && isWholeFact(label) && !needsLabel) return false;
  if (markerOf(textIn(value))?.kind === "step" && !isBrief(value)) return false;
  if (isListed(textIn(label)) && isListed(textIn(value))) return false;
  if (startsWithLabel(textIn(label)) && !textIn(label).endsWith(":") && !hasNumber(value))
    return false;
  return isBrief(label) || isOnlyValue(textIn(value));
}

/** Reads a band as one row of a table, as labels each with its value, or as separate texts. */
function readBand(band: Band, screen: Screen): Paragraph[][] {
  const [whole, apart] = [[band.flat()], band.flat().map((paragraph) => [paragraph])];
  const [first, second] = band;
  if (!first || !second) return apart;
  if (isBadge(textIn(first))) return whole;
  // A title or a large price with tags beside it.
  if (sizeIn([first]) > TITLE_SIZE * Math.max(screen.bodySize, sizeIn([second]))) return apart;
  if (band.length === 2) return isPair(first, second, screen) ? whole : apart;
  if (band.every(isWholeFact)) return apart;
  const alternates = band.length % 2 === 0 && band.every((cell, i) => i % 2 === 1 || isLabel(cell));
  if (alternates && band.some(hasNumber)) {
    return band.flatMap((cell, i) => (i % 2 === 0 ? [[...cell, ...(band[i + 1] ?? [])]] : []));
  }
  const areTags = band.every(isBrief) && !isLabel(first) && !/\d:\d\d|\d[./]\d/.test(textIn(first));
  return areTags && /\p{L}/u.test(textIn(first)) ? apart : whole;
}

/** Puts paragraphs in reading order, each label together with its value. */
export function findEntries(paragraphs: Paragraph[], screen: Screen): Entry[] {
  const bands = findBands(paragraphs);
  const [tiles, grids] = [findTiles(bands, screen), findGrids(bands, screen)];
  const groups: Paragraph[][][] = [];
  for (let i = 0; i < bands.length; i++) {
    const [band, below] = [bands[i] as Band, bands[i + 1]];
    if (below && tiles.has(i)) {
      groups.push(band.map((cell, column) => [...cell, ...(below[column] ?? [])]));
      i++;
    } else groups.push(grids.has(band) ? band : readBand(band, screen));
  }
  return groups.flat().map(entryOf);
}
