import { bottom, enclose, right } from "../../engine/geometry";
import type { Box } from "../../engine/types";
import { type Bitmap, createBitmap } from "./bitmap";
import { cluster } from "./clusters";
import type { Mark } from "./mark";

/** The marks of one line alone, lifted off their ground: 0 is bare and 255 is full ink. */
export interface Ink extends Box {
  coverage: Bitmap;
  /** The stretches of inked columns, left to right, in image coordinates. */
  cells: Box[];
  /** The cells cut into narrow pieces, between any two of which a character may end. */
  slices: Box[];
  /** The small marks, which may share their columns with a neighbour, as the point in 7.5 does. */
  dots: Box[];
}

/** JPEG ripples and gradients stay within this share of the contrast. */
const NOISE = 0.08;
const INKED = 100;
const SLICES_PER_HEIGHT = 7;
/** In line heights. No letter has a longer stroke. */
const LONGEST_STROKE = 2.5;

export function liftInk(marks: readonly Mark[], grey: Bitmap): Ink {
  const tight = enclose(marks);
  const box = {
    ...tight,
    w: Math.min(tight.w + 1, grey.width - tight.x),
    h: Math.min(tight.h + 1, grey.height - tight.y),
  };
  const coverage = createBitmap(box.w, box.h);
  for (const mark of marks) liftMark(mark, grey, coverage, box);
  if (marks.some((mark) => mark.w > LONGEST_STROKE * box.h)) eraseRules(coverage);
  const dots = marks
    .filter(({ w, h }) => w < 0.3 * box.h && h < 0.45 * box.h)
    .map(({ x, y, w, h }) => ({ x: x + 1, y: y + 1, w: w - 1, h: h - 1 }));
  return inkOf(coverage, box, dots);
}

function liftMark(mark: Mark, { width, data }: Bitmap, coverage: Bitmap, box: Box): void {
  const gain = 255 / ((mark.ink - mark.ground) * (1 - 2 * NOISE));
  const zero = mark.ground + (mark.ink - mark.ground) * NOISE;
  const last = Math.min(right(mark), right(box) - 1);
  const lowest = Math.min(bottom(mark), bottom(box) - 1);
  const lifted = coverage.data;
  for (let y = mark.y; y <= lowest; y++) {
    for (let x = mark.x, at = (y - box.y) * box.w + x - box.x; x <= last; x++, at++) {
      const value = Math.min((data[y * width + x]! - zero) * gain, 255);
      if (value > lifted[at]!) lifted[at] = value;
    }
  }
}

function inkOf(coverage: Bitmap, box: Box, dots: Box[]): Ink {
  const slices = joinTouching(inkedColumns(coverage, box), Math.max(box.h / SLICES_PER_HEIGHT, 2));
  const { x, y, w, h } = box;
  return { x, y, w, h, coverage, slices, dots, cells: joinTouching(slices) };
}

/** The unconnected pieces of the ink in a small box, each by itself. */
export function piecesOf(ink: Ink, within: Box): Ink[] {
  const solid: Box[] = [];
  for (let y = within.y; y < bottom(within); y++) {
    for (let x = within.x; x < right(within); x++) {
      const start = x;
      while (x < right(within) && isInkedAt(ink, x, y)) x++;
      if (x > start) solid.push({ x: start, y, w: x - start, h: 1 });
    }
  }
  return cluster(solid, (run, search) => search(run)).map((runs) => {
    const box = enclose(runs);
    const coverage = createBitmap(box.w, box.h);
    for (const { x, y, w } of runs) {
      for (let at = x; at < x + w; at++)
        coverage.data[(y - box.y) * box.w + at - box.x] = coverageAt(ink, at, y);
    }
    return inkOf(coverage, box, []);
  });
}

/** Removes underlines and strike-throughs, but not the strokes that cross them. */
function eraseRules({ width, height, data }: Bitmap): void {
  const ruled = new Uint8Array(data.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0, start = 0; x <= width; x++) {
      if (x < width && data[y * width + x]! > 30) continue;
      if (x - start > LONGEST_STROKE * height) ruled.fill(1, y * width + start, y * width + x);
      start = x + 1;
    }
  }
  for (let at = 0; at < data.length; at++) {
    if (!ruled[at]) continue;
    let below = at;
    while (ruled[below]) below += width;
    data[at] = Math.min(data[at - width] ?? 0, data[below] ?? 0);
  }
}

function inkedColumns({ width, height, data }: Bitmap, origin: Box): Box[] {
  const columns: Box[] = [];
  for (let x = 0; x < width; x++) {
    let top = 0;
    let lowest = height - 1;
    while (top < height && data[top * width + x]! < INKED) top++;
    if (top === height) continue;
    while (data[lowest * width + x]! < INKED) lowest--;
    columns.push({ x: origin.x + x, y: origin.y + top, w: 1, h: lowest + 1 - top });
  }
  return columns;
}

/** Joins boxes that follow each other without a gap, until they are `widest` wide. */
export function joinTouching(boxes: readonly Box[], widest = Infinity): Box[] {
  const joined: Box[] = [];
  for (const box of boxes) {
    const open = joined.at(-1);
    if (open && right(open) === box.x && open.w < widest)
      joined[joined.length - 1] = enclose([open, box]);
    else joined.push(box);
  }
  return joined;
}

/** The coverage at a point of the image that lies within the line. */
export const coverageAt = (ink: Ink, x: number, y: number): number =>
  ink.coverage.data[(Math.floor(y) - ink.y) * ink.w + Math.floor(x) - ink.x]!;

export const isInkedAt = (ink: Ink, x: number, y: number): boolean =>
  coverageAt(ink, x, y) >= INKED;

/** The share of a box that is inked. */
export function fillOf(ink: Ink, box: Box): number {
  let inked = 0;
  for (let y = box.y; y < bottom(box); y++) {
    for (let x = box.x; x < right(box); x++) if (isInkedAt(ink, x, y)) inked++;
  }
  return inked / (box.w * box.h);
}

/** The mean width of the strokes in a box: twice their area over the length of their edges. */
export function strokeWidth(ink: Ink, box: Box): number {
  let inked = 0;
  let starts = 0;
  for (let y = box.y; y < bottom(box); y++) {
    for (let x = box.x; x < right(box); x++) {
      if (!isInkedAt(ink, x, y)) continue;
      inked++;
      if (x === box.x || !isInkedAt(ink, x - 1, y)) starts++;
      if (y === box.y || !isInkedAt(ink, x, y - 1)) starts++;
    }
  }
  return inked / starts;
}

/** How many strokes a column crosses between two rows. */
export function strokesDown(ink: Ink, x: number, top: number, end: number): number {
  let strokes = 0;
  for (let y = top, wasInked = false; y < end; y++) {
    const isInked = isInkedAt(ink, x, y);
    if (isInked && !wasInked) strokes++;
    wasInked = isInked;
  }
  return strokes;
}
