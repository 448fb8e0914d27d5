import { enclose } from "../geometry";
import { endsSentence } from "../sentences/grammar";
import { type Band, type Cell, findBands } from "./bands";
import { hasValue, isOnlyValue, namesFact, startsWithLabel } from "./labels";
import { isBadge, isListed } from "./markers";
import type { Entry, Paragraph, Screen } from "./model";
import { standsOver } from "./tables";
import { textOf } from "./tokens";

const LONGEST_LABEL_WORDS = 5;
/** A value stands at most this far under its label, or under a name that is not known as one. */
const VALUE_GAP_EM = { label: 1.5, name: 0.8 };
/** One font size against another, from which it is plainly smaller or larger. */
const SMALLER = 0.88;
const SLIGHTLY_LARGER = 1.05;
const LARGER = 1.12;
const TITLE_SIZE = 1.3;
/** Where the second of two equal columns begins, as shares of the width. */
const SECOND_COLUMN = { from: 0.48, to: 0.62 };
const COUNTED_THING = /^[\d½⅓⅔¼¾][\d½⅓⅔¼¾./]* [a-z]{3}/;

export function entryOf(cells: Paragraph[]): Entry {
  const tokens = cells.flatMap((cell) => cell.tokens);
  const { size } = cells.reduce((a, b) => (b.text.length > a.text.length ? b : a));
  const { x, y, w, h } = enclose(cells);
  return { x, y, w, h, cells, tokens, text: textOf(tokens), size };
}

const textIn = (cell: Cell): string => cell.map((paragraph) => paragraph.text).join(" ");
const sizeIn = (band: Band): number =>
  band.reduce((sum, cell) => sum + (cell[0] as Paragraph).size, 0) / band.length;
const hasNumber = (cell: Cell): boolean => /\d/.test(textIn(cell));
const isBrief = (cell: Cell): boolean =>
  textIn(cell).split(" ").length <= LONGEST_LABEL_WORDS && !endsSentence(textIn(cell));
const isLabel = (cell: Cell): boolean =>
  isBrief(cell) && /\p{L}/u.test(textIn(cell)) && !hasValue(textIn(cell));
const isWholeFact = (cell: Cell): boolean =>
  COUNTED_THING.test(textIn(cell)) || (hasNumber(cell) && !isOnlyValue(textIn(cell)));

const areAligned = (upper: Band, lower: Band | undefined, gapEm: number): lower is Band =>
  lower?.length === upper.length &&
  upper.every((cell, i) => standsOver(cell.at(-1) as Paragraph, lower[i]?.[0] as Paragraph, gapEm));

/** Whether one text is a label, or the name of a thing, over its value. */
function labelsValue(upper: Band, lower: Band, screen: Screen): boolean {
  const [label, value] = [upper.flat(), lower.flat()];
  const growth = sizeIn(lower) / sizeIn(upper);
  if (!isLabel(label) || isListed(textIn(value)) || startsWithLabel(textIn(value))) return false;
  if (namesFact(textIn(label))) return growth > SMALLER && !namesFact(textIn(value));
  return (
    !screen.isChat &&
    isOnlyValue(textIn(value)) &&
    growth > SMALLER &&
    sizeIn(upper) < LARGER * screen.bodySize &&
    areAligned(upper, lower, VALUE_GAP_EM.name)
  );
}

/** Whether two bands are tiles, each a label over its value or a figure over its caption. */
function areTiles(upper: Band, lower: Band, next: Band | undefined, screen: Screen): boolean {
  if (!areAligned(upper, lower, VALUE_GAP_EM.label)) return false;
  if (upper.length === 1) return labelsValue(upper, lower, screen);
  const growth = sizeIn(lower) / sizeIn(upper);
  if (!upper.every(isLabel)) {
    const areFigures = upper.every((cell) => isBrief(cell) && hasNumber(cell));
    return areFigures && lower.every(isLabel) && growth < SMALLER;
  }
  const headsTable = areAligned(lower, next, VALUE_GAP_EM.label) && !next.every(isLabel);
  // "Shipping  Free" over "Total  $75" is two rows of a table.
  if (headsTable || namesFact(textIn(lower[0] ?? []))) return false;
  return (
    growth > LARGER ||
    upper.every((cell) => namesFact(textIn(cell))) ||
    (lower.every(hasNumber) &&
      (upper.length > 2 || !isWholeFact(lower[0] ?? []) || growth > SLIGHTLY_LARGER))
  );
}

function isPair(label: Cell, value: Cell, screen: Screen): boolean {
  const start = (value[0] as Paragraph).x / screen.width;
  const isSecondColumn = start > SECOND_COLUMN.from && start < SECOND_COLUMN.to;
  if (isSecondColumn && isWholeFact(label) && isWholeFact(value)) return false;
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
  const groups: Paragraph[][][] = [];
  for (let i = 0; i < bands.length; i++) {
    const [band, below] = [bands[i] as Band, bands[i + 1]];
    if (below && areTiles(band, below, bands[i + 2], screen)) {
      groups.push(band.map((cell, column) => [...cell, ...(below[column] ?? [])]));
      i++;
    } else groups.push(readBand(band, screen));
  }
  return groups.flat().map(entryOf);
}
