import { right } from "../../engine/geometry";
import type { Box } from "../../engine/types";
import type { Band } from "./band";
import { fillOf, type Ink, isInkedAt } from "./ink";
import type { Glyph } from "./placement";
import { misfit, shapeOf } from "./shapes";
import { best } from "./statistics";

/** Whether a point of a symbol's box is inked. Both coordinates run from -1 to 1. */
type Figure = (x: number, y: number) => boolean;

function star(x: number, y: number): boolean {
  const [across, up] = [0.95 * x, 0.1 - 0.9 * y];
  const sides = [0, 1, 2, 3, 4].map((side) => side * 0.4 * Math.PI);
  return (
    sides.filter((angle) => across * Math.sin(angle) + up * Math.cos(angle) > 0.37).length <= 1
  );
}

const SOLIDS: Record<string, Figure> = {
  "★": star,
  "●": (x, y) => x * x + y * y < 1,
  "■": () => true,
  "▶": (x, y) => x < 1 - 2 * Math.abs(y),
  "▲": (x, y) => y > 2 * Math.abs(x) - 1,
  "▼": (x, y) => y < 1 - 2 * Math.abs(x),
  "◆": (x, y) => Math.abs(x) + Math.abs(y) < 1,
};
const GRID = 12;
const POINTS = Array.from({ length: GRID * GRID }, (_, i) => ({
  x: (2 * (i % GRID) + 1) / GRID - 1,
  y: (2 * Math.floor(i / GRID) + 1) / GRID - 1,
}));

/** The punctuation and signs of a line that their shape alone identifies, most of which no model knows. */
export function findSymbols(ink: Ink, band: Band): Glyph[] {
  let to = 0;
  return ink.cells.flatMap((cell, at) => {
    const from = to;
    while (to < ink.slices.length && ink.slices[to]!.x < right(cell)) to++;
    const gapAfter = (ink.cells[at + 1]?.x ?? Infinity) - right(cell);
    const leads = at === 0 && gapAfter > 0.3 * band.height;
    const speck = speckIn(cell, ink, band) ?? (isStem(cell, ink, band) ? "l" : null);
    const text = speck ?? signIn(cell, ink.cells[at + 1], ink, band, leads);
    return text
      ? [
          {
            ...cell,
            text,
            chance: speck === "l" ? 0.55 : speck ? 0.85 : 1,
            spaced: false,
            from,
            to,
            misfit: 0,
          },
        ]
      : [];
  });
}

function speckIn(cell: Box, ink: Ink, band: Band): string | null {
  const isRound = cell.w < 1.5 * cell.h && cell.h < 1.5 * cell.w;
  const misfitAs = (speck: string): number => misfit(shapeOf(speck), cell, band);
  const text = best([...(isRound ? ".,·•" : ",-—_")], (speck) => -misfitAs(speck));
  return misfitAs(text) < 0.5 && (text === "," || fillOf(ink, cell) > 0.62) ? text : null;
}

/** An l or an I in a sans-serif typeface, between which the model often splits its belief. */
const isStem = (cell: Box, ink: Ink, band: Band): boolean =>
  cell.w < 0.2 * cell.h && misfit(shapeOf("l"), cell, band) === 0 && fillOf(ink, cell) > 0.75;

function signIn(
  cell: Box,
  next: Box | undefined,
  ink: Ink,
  band: Band,
  leads: boolean,
): string | null {
  if (cell.w < 0.45 * band.height || cell.h < 0.3 * band.height) return null;
  const isInked: Figure = (x, y) => {
    const column = Math.min(Math.floor(((x + 1) / 2) * cell.w), cell.w - 1);
    const row = Math.min(Math.floor(((y + 1) / 2) * cell.h), cell.h - 1);
    return isInkedAt(ink, cell.x + column, cell.y + row);
  };
  const share = (holds: Figure, within: Figure): number => {
    const points = POINTS.filter(({ x, y }) => within(x, y));
    return points.filter(({ x, y }) => holds(x, y)).length / points.length;
  };
  if (fillOf(ink, cell) < 0.5 && isArrow(cell, isInked)) return "→";
  const isPrice =
    next !== undefined && misfit({ ...shapeOf("0"), width: [0.1, 0.9] }, next, band) === 0;
  if (isPrice && isWonSign(cell, isInked, band)) return "₩";
  if (cell.w > 1.25 * cell.h || cell.h > 1.25 * cell.w) return null;

  const likeness = (figure: Figure): number =>
    share(
      (x, y) => figure(x, y) && isInked(x, y),
      (x, y) => figure(x, y) || isInked(x, y),
    );
  if (isInked(0, 0) && isInked(0.15, 0.15) && isInked(-0.15, 0.15)) {
    const [text, figure] = best(Object.entries(SOLIDS), ([, solid]) => likeness(solid));
    if (likeness(figure) > (text === "★" ? 0.76 : text === "■" ? 0.93 : 0.85)) return text;
  }

  // An empty circle or square is a bullet or a check box only where it leads a line.
  if (!leads || Math.abs(cell.w - cell.h) > 0.07 * cell.h + 1 || ink.cells.length < 3) return null;
  if (share(isInked, (x, y) => x * x + y * y < 0.45) > 0) return null;
  const reaches = (x: number, y: number, from: number, until: number): boolean =>
    [0, 1, 2, 3, 4, 5, 6].some((i) =>
      isInked(x * (from + ((until - from) * i) / 6), y * (from + ((until - from) * i) / 6)),
    );
  if (![-1, 1].every((side) => reaches(side, 0, 0.8, 1) && reaches(0, side, 0.8, 1))) return null;
  const corners = (from: number, until: number): boolean =>
    [-1, 1].every((x) => reaches(x, -1, from, until) && reaches(x, 1, from, until));
  return corners(0.8, 1) ? "□" : corners(0.55, 0.75) ? "○" : null;
}

/** A W, with three arms above and two feet below, and a bar right across it. */
function isWonSign({ w, h }: Box, isInked: Figure, band: Band): boolean {
  if (w < 0.85 * h || w > 1.6 * h || h > 1.1 * band.height || h < 0.85 * band.height) return false;
  const rowAt = (y: number): string =>
    Array.from({ length: w }, (_, x) => (isInked((2 * x + 1) / w - 1, y) ? "#" : " ")).join("");
  if (!/^ *#+ +#+ +#+ *$/.test(rowAt(-0.85)) || !/^ +#+ +#+ +$/.test(rowAt(0.85))) return false;
  return Array.from({ length: 13 }, (_, i) => rowAt(i / 16 - 0.45)).some((row) =>
    /^ ?#+ ?$/.test(row),
  );
}

/** The barbs close in on the shaft towards its end. */
const hasTip = (isInked: Figure): boolean =>
  [-1, 1].every(
    (side) =>
      !isInked(0.9, 0.7 * side) && [0.5, 0.6, 0.7, 0.8].some((x) => isInked(x, 0.35 * side)),
  );

/** A shaft along the middle, with a head at its right end only. */
function isArrow({ w, h }: Box, isInked: Figure): boolean {
  if (w < h || w > 3 * h) return false;
  const along = [-0.9, -0.7, -0.5, -0.3, -0.1, 0.1, 0.3, 0.5, 0.7, 0.85];
  const hasShaft = along.every((x) => isInked(x, 0) || isInked(x, -0.08) || isInked(x, 0.08));
  const isBare = (x: number): boolean =>
    [0.45, 0.7, 0.95].every((y) => !isInked(x, y) && !isInked(x, -y));
  const hasBarb = (y: number): boolean => along.some((x) => x > 0 && isInked(x, y));
  return (
    hasShaft &&
    [-0.9, -0.7, -0.5, -0.35].every(isBare) &&
    hasTip(isInked) &&
    hasBarb(-0.65) &&
    hasBarb(0.65)
  );
}
