import { overlapX } from "../../engine/geometry";
import type { Box } from "../../engine/types";
import type { Band } from "./band";
import { fillOf, type Ink, isInkedAt } from "./ink";
import { misfit, shapeOf } from "./shapes";
import { best } from "./statistics";

/** Whether a point of a sign's box is inked. Both coordinates run from -1 to 1. */
type Figure = (x: number, y: number) => boolean;

const GRID = 12;
const POINTS = Array.from({ length: GRID * GRID }, (_, i) => ({
  x: (2 * (i % GRID) + 1) / GRID - 1,
  y: (2 * Math.floor(i / GRID) + 1) / GRID - 1,
}));
const sample = (figure: Figure): boolean[] => POINTS.map(({ x, y }) => figure(x, y));

/** A point of a star lies beyond at most one side of its inner pentagon. */
function star(x: number, y: number): boolean {
  const [across, up] = [0.95 * x, 0.1 - 0.9 * y];
  const sides = [0, 1, 2, 3, 4].map((side) => side * 0.4 * Math.PI);
  return (
    sides.filter((angle) => across * Math.sin(angle) + up * Math.cos(angle) > 0.37).length <= 1
  );
}

/** Each with the share of ink that it and a cell must have in common. */
const SOLIDS = [
  { text: "★", likeness: 0.76, inked: sample(star) },
  { text: "●", likeness: 0.85, inked: sample((x, y) => x * x + y * y < 1) },
  { text: "■", likeness: 0.93, inked: sample(() => true) },
  { text: "▶", likeness: 0.85, inked: sample((x, y) => x < 1 - 2 * Math.abs(y)) },
  { text: "▲", likeness: 0.85, inked: sample((x, y) => y > 2 * Math.abs(x) - 1) },
  { text: "▼", likeness: 0.85, inked: sample((x, y) => y < 1 - 2 * Math.abs(x)) },
  { text: "◆", likeness: 0.85, inked: sample((x, y) => Math.abs(x) + Math.abs(y) < 1) },
];

const ANY_DIGIT = { ...shapeOf("0"), width: [0.1, 0.9] } as const;

/** The sign that a line's cell number `at` shows, among those that neither model knows. */
export function signAt(at: number, ink: Ink, band: Band): string | null {
  const [cell, next] = [ink.cells[at]!, ink.cells[at + 1]];
  if (cell.w < 0.45 * band.height || cell.h < 0.3 * band.height) return null;
  const isInked: Figure = (x, y) => {
    const column = Math.min(Math.floor(((x + 1) / 2) * cell.w), cell.w - 1);
    const row = Math.min(Math.floor(((y + 1) / 2) * cell.h), cell.h - 1);
    return isInkedAt(ink, cell.x + column, cell.y + row);
  };
  if (isArrow(cell, isInked) && fillOf(ink, cell) < 0.5) return "→";
  if (next && misfit(ANY_DIGIT, next, band) === 0 && isWonSign(cell, isInked, band)) return "₩";
  if (next && misfit(ANY_DIGIT, cell, band) < 1 && isRupeeSign(cell, isInked)) return "₹";
  if (cell.w > 1.25 * cell.h || cell.h > 1.25 * cell.w) return null;

  // An empty circle or square is a bullet or a check box only where it leads a line.
  const leads = at === 0 && ink.cells.length > 2 && -overlapX(cell, next!) > 0.3 * band.height;
  return solidSign(isInked) ?? (leads ? hollowSign(cell, isInked) : null);
}

function solidSign(isInked: Figure): string | null {
  if (!isInked(0, 0) || !isInked(0.15, 0.15) || !isInked(-0.15, 0.15)) return null;
  const seen = sample(isInked);
  const likenessTo = ({ inked }: { inked: boolean[] }): number =>
    seen.filter((on, i) => on && inked[i]).length / seen.filter((on, i) => on || inked[i]).length;
  const nearest = best(SOLIDS, likenessTo);
  return likenessTo(nearest) > nearest.likeness ? nearest.text : null;
}

function hollowSign({ w, h }: Box, isInked: Figure): string | null {
  if (Math.abs(w - h) > 0.07 * h + 1) return null;
  if (POINTS.some(({ x, y }) => x * x + y * y < 0.45 && isInked(x, y))) return null;
  const meets = (x: number, y: number, from: number, to: number): boolean =>
    [0, 1, 2, 3, 4, 5, 6]
      .map((i) => from + ((to - from) * i) / 6)
      .some((far) => isInked(x * far, y * far));
  if (![-1, 1].every((side) => meets(side, 0, 0.8, 1) && meets(0, side, 0.8, 1))) return null;
  const hasCorners = (from: number, to: number): boolean =>
    [-1, 1].every((x) => meets(x, -1, from, to) && meets(x, 1, from, to));
  return hasCorners(0.8, 1) ? "□" : hasCorners(0.55, 0.75) ? "○" : null;
}

/** A row of a sign that is `w` pixels wide, with # for ink. */
function rowOf(w: number, y: number, isInked: Figure): string {
  let row = "";
  for (let x = 0; x < w; x++) row += isInked((2 * x + 1) / w - 1, y) ? "#" : " ";
  return row;
}

/** Two bars across the top half, and a leg down to the right. The models read it as a sure 3. */
function isRupeeSign({ w, h }: Box, isInked: Figure): boolean {
  const rowAt = (y: number): string => rowOf(w, (2 * y + 1) / h - 1, isInked);
  const isOpenAtLeft = (row: string): boolean => /^ +#+ *$/.test(row) && row.indexOf("#") > 0.3 * w;
  const isBar = (row: string): boolean => /^ {0,2}#+ {0,2}$/.test(row);
  // Nearly every letter fails here, before all its rows are drawn.
  if (!isOpenAtLeft(rowAt(h - 1)) || !(isBar(rowAt(0)) || isBar(rowAt(1)))) return false;

  const rows = Array.from({ length: h }, (_, y) => rowAt(y));
  const bars = rows.map((row) => (isBar(row) ? "=" : " ")).join("");
  return (
    /^ ?=+ +=+ /.test(bars.slice(0, 0.5 * h)) &&
    rows.slice(0, 0.3 * h).some(isOpenAtLeft) &&
    rows.slice(0.9 * h).every(isOpenAtLeft) &&
    rows[Math.floor(0.7 * h)]!.lastIndexOf("#") < rows[h - 1]!.lastIndexOf("#") - 0.1 * w
  );
}

/** A W, with three arms above and two feet below, and a bar right across it. */
function isWonSign({ w, h }: Box, isInked: Figure, band: Band): boolean {
  if (w < 0.85 * h || w > 1.6 * h || h > 1.1 * band.height || h < 0.85 * band.height) return false;
  const rowAt = (y: number): string => rowOf(w, y, isInked);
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
