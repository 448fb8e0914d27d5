import { bottom, centerY, enclose, overlapX, overlapY } from "../../engine/geometry";
import type { Box } from "../../engine/types";
import { cluster, indexBoxes, type Search } from "./clusters";
import {
  calmOf,
  contrastOf,
  groundOf,
  inkedAlike,
  type Line,
  lineOf,
  merged,
  strokesOf,
} from "./line";
import type { Mark } from "./mark";
import { siftRow } from "./sifting";

/** In line heights. A wider gap parts two columns. */
const COLUMN_GAP = 1.15;

/** Joins marks into characters, characters into runs, and runs into lines. */
export function findLines(marks: readonly Mark[]): Line[] {
  const pieces = marks.filter((mark) => !isRule(mark)).map((mark) => lineOf([mark]));
  const characters = cluster(pieces, (piece, search) => [
    ...stackedOn(piece, search),
    ...stemUnder(piece, search),
  ]).map(merged);
  const runs = cluster(characters, alongside).map(merged);
  return cluster(gatherRows(runs).flatMap(siftRow), strayParts).map(merged);
}

/** A divider, an underline or a scroll bar. */
const isRule = ({ w, h, fill }: Mark): boolean =>
  (w > 24 * h && fill > 0.5) || h > 24 * w || fill < 0.08;

/** The other parts of a syllable such as 소 or 큰, which lie above and below a flat vowel or a final. */
function stackedOn(piece: Line, search: Search<Line>): Line[] {
  const { w, h, fill, crossings, stems, shading } = piece.marks[0]!;
  if (w < 1.3 * h || stems > 2.4 || shading > 0.1) return [];
  const thickness = (h - 1) * fill;
  const isVowel = crossings < 1.7 && w > 4.5 * thickness && w < 30 * thickness;
  const reach = isVowel ? Math.min(0.27 * w, 3.6 * thickness) : Math.min(0.24 * w, 0.5 * h);
  const parts = search(piece, 0, reach).filter(
    (part) =>
      part.badge === piece.badge &&
      inkedAlike(part, piece) &&
      overlapX(part, piece) > 0.6 * Math.min(part.w, w) &&
      Math.max(part.w, part.h) > reach &&
      part.h < 1.1 * w &&
      (isVowel || !isTallBelow(part, piece)),
  );
  const tallest = Math.min(1.75 * w, isVowel ? 16 * thickness : 3.6 * h);
  return enclose([piece, ...parts]).h < tallest ? parts : [];
}

/** No final consonant is tall and narrow, but a letter on the next line may be. */
const isTallBelow = (part: Box, piece: Box): boolean =>
  part.y > bottom(piece) && part.h > 1.4 * part.w && part.h > 0.7 * piece.h;

/** The stem of an i or a j, given its dot. */
function stemUnder(dot: Line, search: Search<Line>): Line[] {
  if (dot.w > 1.4 * dot.h || dot.h > 1.4 * dot.w || dot.marks[0]!.fill < 0.6) return [];
  return search({ ...dot, y: bottom(dot), h: 1.3 * dot.h }).filter(
    (stem) =>
      stem.badge === dot.badge &&
      stem.y >= bottom(dot) - 1 &&
      stem.h > 2.5 * dot.h &&
      stem.h < 8 * dot.h &&
      stem.w < 0.55 * stem.h,
  );
}

/** Close neighbours of about the same height. An icon beside two lines is too tall to link them. */
const alongside = (line: Line, search: Search<Line>): Line[] =>
  search(line, 0.6 * line.h).filter(
    (other) =>
      other.badge === line.badge &&
      other.h <= line.h &&
      overlapY(line, other) > Math.max(0.6 * line.h, 0.7 * other.h) &&
      overlapX(line, other) > -0.6 * other.h,
  );

/** Lets each run, tallest first, take in the dots, strokes and further words along its row. */
function gatherRows(runs: Line[]): Line[] {
  const search = indexBoxes(runs);
  const taken = new Set<Line>();
  const lines: Line[] = [];
  // Words go first, so that no icon takes their punctuation.
  const words = new Set(runs.filter(isWord));
  const rank = (a: Line, b: Line): number =>
    Number(words.has(b)) - Number(words.has(a)) || b.h - a.h;
  for (const seed of [...runs].sort(rank)) {
    if (taken.has(seed)) continue;
    const members: Line[] = [];
    let box: Box = seed;
    for (let found = [seed]; found.length > 0;) {
      for (const run of found) taken.add(run);
      members.push(...found);
      box = enclose([box, ...found.filter((run) => run.h > 0.6 * seed.h)]);
      const { x, w } = enclose(members);
      const row = { ...box, x, w };
      found = search(row, COLUMN_GAP * row.h, 0.4 * row.h).filter(
        (run) => !taken.has(run) && standsIn(run, row) && suits(run, row, seed),
      );
    }
    lines.push(merged(members));
  }
  return lines;
}

const isLetter = ({ w, h, fill, calm }: Mark): boolean =>
  fill > 0.2 && fill < 0.68 && calm > 0.8 && w < 6 * h;

const isWord = (run: Line): boolean =>
  run.w > 1.2 * run.h &&
  strokesOf(run) > 3 &&
  run.marks.some((mark) => mark.h > 0.35 * run.h && isLetter(mark));

/** Whether a run is of the size and the shades of the row that grew from `seed`. */
function suits(run: Line, row: Box, seed: Line): boolean {
  const isBracket = run.w < 0.4 * run.h;
  if (run.badge !== seed.badge || run.h > (isBracket ? 2 : 1.5) * seed.h) return false;
  // A picture or a frame must not gather the lines in and beside it.
  const isText = run.w > 1.5 * run.h && strokesOf(run) > 5;
  if (run.h < 0.45 * seed.h && (isText || (!isWord(seed) && !inkedAlike(run, seed)))) return false;

  const gap = -overlapX(row, run);
  const contrast = contrastOf(seed);
  if (gap > 0.3 * row.h && calmOf(run.marks) < 0.7) return false;
  if (gap > 0 && Math.abs(groundOf(run) - groundOf(seed)) > 0.4 * contrast) return false;
  return contrastOf(run) >= 0.2 * contrast;
}

function standsIn(run: Line, row: Box): boolean {
  if (run.h > 0.5 * row.h) return overlapY(row, run) > 0.65 * Math.min(run.h, row.h);
  const isUnderline = run.h < 0.2 * row.h && run.w > 1.5 * row.h && run.y > row.y + 0.75 * row.h;
  return (
    !isUnderline && centerY(run) > row.y - 0.22 * row.h && centerY(run) < bottom(row) + 0.15 * row.h
  );
}

/** Pieces of a short Korean word that went their own way, and lie within its box. */
const strayParts = (line: Line, search: Search<Line>): Line[] =>
  search(line).filter(
    (part) =>
      part.badge === line.badge &&
      line.w < 4 * line.h &&
      part.h > 0.45 * line.h &&
      overlapX(line, part) * overlapY(line, part) > 0.7 * part.w * part.h &&
      inkedAlike(line, part),
  );
