import { bottom, enclose, overlapX, overlapY } from "../geometry";
import { namesFact } from "../sections/headings";
import { markerOf } from "../sections/markers";
import { endsSentence } from "../sentences/grammar";
import { findValues } from "../values/findValues";
import { splitBefore } from "./lines";
import type { Entry, Paragraph, Screen } from "./model";
import { shareCenter, shareLeftEdge, shareRightEdge } from "./neighbours";
import { textOf } from "./tokens";

const LONGEST_LABEL_WORDS = 5;
/** A value stands at most this far under its label. */
const LABEL_GAP_EM = 1.5;
/** Cells share at least this much of the shorter one's height. */
const BAND_OVERLAP = 0.3;
const MOST_COLUMNS = 12;
/** Where the second of two equal columns begins, as shares of the width. */
const SECOND_COLUMN = { from: 0.48, to: 0.62 };
const COUNTED_THING = /^[\d½⅓⅔¼¾][\d½⅓⅔¼¾./]* [a-z]{3}/;

/** Paragraphs that stand one under another within a band. */
type Cell = Paragraph[];
/** Cells side by side, from left to right. */
type Band = Cell[];

export function entryOf(cells: Paragraph[]): Entry {
  const tokens = cells.flatMap((cell) => cell.tokens);
  const size = cells.reduce((a, b) => (b.text.length > a.text.length ? b : a)).size;
  return { ...enclose(cells), cells, tokens, text: textOf(tokens), size };
}

function findBands(paragraphs: Paragraph[]): Band[] {
  const byTop = [...paragraphs].sort((a, b) => a.y - b.y || a.x - b.x);
  const groups = splitBefore(byTop, (paragraph, _, band) =>
    band
      .slice(-MOST_COLUMNS)
      .every(
        (other) =>
          overlapX(paragraph, other) > 0 ||
          overlapY(paragraph, other) < BAND_OVERLAP * Math.min(paragraph.h, other.h),
      ),
  );
  return groups.map((band) =>
    splitBefore(
      band.sort((a, b) => a.x - b.x),
      (paragraph, last) => overlapX(paragraph, last) <= 0,
    ).map((cell) => cell.sort((a, b) => a.y - b.y)),
  );
}

const textIn = (cell: Cell): string => cell.map((paragraph) => paragraph.text).join(" ");
const hasNumber = (cell: Cell): boolean => /\d/.test(textIn(cell));
const isBrief = (cell: Cell): boolean =>
  cell.length === 1 &&
  textIn(cell).split(" ").length <= LONGEST_LABEL_WORDS &&
  !endsSentence(textIn(cell));
const isLabel = (cell: Cell): boolean =>
  isBrief(cell) && /\p{L}/u.test(textIn(cell)) && findValues(textIn(cell)).length === 0;

/** "레몬 5개" is a fact by itself, where "5개" needs a name. */
function namesItsValue(cell: Cell): boolean {
  const text = textIn(cell);
  const [value] = findValues(text);
  return value !== undefined && /\p{L}/u.test(text.slice(0, value.start) + text.slice(value.end));
}

function standsOver(upper: Cell, lower: Cell): boolean {
  const [a, b] = [upper.at(-1) as Paragraph, lower[0] as Paragraph];
  return (
    b.y - bottom(a) < LABEL_GAP_EM * Math.max(a.size, b.size) &&
    (shareLeftEdge(a, b) || shareCenter(a, b) || shareRightEdge(a, b))
  );
}

const areAligned = (upper: Band, lower: Band | undefined): lower is Band =>
  lower?.length === upper.length && upper.every((cell, i) => standsOver(cell, lower[i] as Cell));

const sizeIn = (band: Band): number =>
  band.flat().reduce((sum, cell) => sum + cell.size, 0) / band.flat().length;

/** Whether two bands are tiles, each a label over its value or a figure over its caption. */
function areTiles(upper: Band, lower: Band | undefined, next: Band | undefined): lower is Band {
  if (!areAligned(upper, lower)) return false;
  const growth = sizeIn(lower) / sizeIn(upper);
  if (upper.length === 1) {
    const [label, value] = [upper[0] as Cell, lower[0] as Cell];
    if (
      !isLabel(label) ||
      markerOf(textIn(value))?.kind === "bullet" ||
      markerOf(textIn(value))?.kind === "step"
    )
      return false;
    if (isLabel(value) && namesFact(textIn(value))) return false;
    if (textIn(value).includes(": ")) return false;
    return namesFact(textIn(label))
      ? growth > 0.88
      : growth > 1.08 &&
          isBrief(value) &&
          !namesItsValue(value) &&
          findValues(textIn(value)).length > 0;
  }
  if (upper.every(isLabel)) {
    const headsTable = areAligned(lower, next) && !next.every(isLabel);
    const named = upper.filter((cell) => namesFact(textIn(cell))).length;
    return !headsTable && (lower.every(hasNumber) || growth > 1.12 || named === upper.length);
  }
  return (
    upper.every((cell) => isBrief(cell) && hasNumber(cell)) && lower.every(isLabel) && growth < 0.9
  );
}

/** Reads a band as one row of a table, as labels each with its value, or as separate texts. */
function readBand(band: Band, screen: Screen): Paragraph[][] {
  const apart = band.flat().map((paragraph) => [paragraph]);
  const [first, second] = band;
  if (!first || !second) return apart;
  const marker = markerOf(textIn(first));
  const isBadge = marker?.length === textIn(first).length;
  if (isBadge) return [band.flat()];

  if (
    band.every(namesItsValue) &&
    band.every((cell) => /^\D/.test(textIn(cell)) || !isBrief(cell)) &&
    band.length !== 2
  )
    return apart;
  if (band.length === 2) {
    const start = (second[0] as Paragraph).x / screen.width;
    const isGrid = start > SECOND_COLUMN.from && start < SECOND_COLUMN.to;
    if (isGrid && band.every((cell) => namesItsValue(cell) || COUNTED_THING.test(textIn(cell))))
      return apart;
    const isValue = isBrief(second) && hasNumber(second) && !namesItsValue(second);
    return isBrief(first) || isValue ? [band.flat()] : apart;
  }
  const alternates = band.length % 2 === 0 && band.every((cell, i) => i % 2 === 1 || isLabel(cell));
  if (alternates && band.some(hasNumber)) {
    return band.flatMap((cell, i) => (i % 2 === 0 ? [[...cell, ...(band[i + 1] ?? [])]] : []));
  }
  return isLabel(first) || !band.every(isBrief) ? [band.flat()] : apart;
}

/** Puts paragraphs in reading order, each label together with its value. */
export function findEntries(paragraphs: Paragraph[], screen: Screen): Entry[] {
  const bands = findBands(paragraphs);
  const groups: Paragraph[][][] = [];
  for (let i = 0; i < bands.length; i++) {
    const [band, below] = [bands[i] as Band, bands[i + 1]];
    if (areTiles(band, below, bands[i + 2])) {
      groups.push(band.map((cell, column) => [...cell, ...(below[column] ?? [])]));
      i++;
    } else groups.push(readBand(band, screen));
  }
  return groups.flat().map(entryOf);
}
