import { enclose } from "../geometry";
import { type Band, type Cell, findBands } from "./bands";
import { hasNumber, isBrief, isLabel, isWholeFact, sizeIn, textIn } from "./cells";
import { findGrids, isSecondColumn } from "./grids";
import { isOnlyValue, startsWithLabel } from "./labels";
import { isBadge, isListed, markerOf } from "./markers";
import type { Entry, Paragraph, Screen } from "./model";
import { findTiles } from "./tiles";
import { textOf } from "./tokens";

const TITLE_SIZE = 1.3;

export function entryOf(cells: Paragraph[]): Entry {
  const tokens = cells.flatMap((cell) => cell.tokens);
  const { size } = cells.reduce((a, b) => (b.text.length > a.text.length ? b : a));
  const { x, y, w, h } = enclose(cells);
  return { x, y, w, h, cells, tokens, text: textOf(tokens), size };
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
  const [tiles, { lists, cards }] = [findTiles(bands, screen), findGrids(bands, screen)];
  const groups: Paragraph[][][] = [];
  // The card on the right follows the whole of the one on the left.
  const rightCard: Paragraph[][] = [];
  for (let i = 0; i < bands.length; i++) {
    const [band, below] = [bands[i] as Band, bands[i + 1]];
    const isTile = below !== undefined && tiles.has(i);
    const cells = isTile ? band.map((cell, column) => [...cell, ...(below[column] ?? [])]) : band;
    if (isTile) i++;
    const card = cards.get(band);
    if (card === undefined) groups.push(isTile || lists.has(band) ? cells : readBand(band, screen));
    else {
      groups.push(cells.slice(0, 1));
      rightCard.push(...cells.slice(1));
      if (cards.get(bands[i + 1] as Band) !== card) groups.push(rightCard.splice(0));
    }
  }
  return groups.flat().map(entryOf);
}
