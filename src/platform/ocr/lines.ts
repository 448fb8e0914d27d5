import { bottom, centerY, enclose, overlapX, overlapY, right } from "../../engine/geometry";
import type { Box } from "../../engine/types";
import { cluster, indexBoxes, type Search } from "./clusters";
import type { Mark } from "./marks";
import { mean, median, quantile, sum } from "./statistics";

/** Marks that stand in one row, with no column gap between them. */
export interface Line extends Box {
  marks: Mark[];
  badge: Mark | null;
}

/** In line heights. A wider gap parts two columns. */
const COLUMN_GAP = 1.15;
const SHORTEST_LINE = 7;

export function findLines(marks: readonly Mark[]): Line[] {
  const pieces = marks.filter((mark) => !isRule(mark)).map((mark) => lineOf([mark]));
  const syllables = cluster(pieces, (piece, search) => [
    ...stackedOn(piece, search),
    ...stemUnder(piece, search),
  ]).map(merged);
  const runs = cluster(syllables, alongside).map(merged);
  const lines = absorbSmaller(runs)
    .flatMap(withoutEmoji)
    .flatMap(splitAtNewStyle)
    .filter(looksLikeText);
  return cluster(lines, strayParts).map(merged);
}

const lineOf = (marks: Mark[]): Line => ({ ...enclose(marks), marks, badge: marks[0]!.badge });
const merged = (lines: Line[]): Line => lineOf(lines.flatMap((line) => line.marks));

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
      part.h < 1.1 * w,
  );
  const tallest = Math.min(1.75 * w, isVowel ? 16 * thickness : 3.6 * h);
  return enclose([piece, ...parts]).h < tallest ? parts : [];
}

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

/** Lets each run, longest first, take in the dots, strokes and further words along its row. */
function absorbSmaller(runs: Line[]): Line[] {
  const search = indexBoxes(runs);
  const taken = new Set<Line>();
  const lines: Line[] = [];
  // Words go first, so that no icon takes their punctuation.
  const rank = (a: Line, b: Line): number => Number(isWord(b)) - Number(isWord(a)) || b.h - a.h;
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
        (run) => !taken.has(run) && run.badge === seed.badge && belongsTo(row, run, seed),
      );
    }
    lines.push(merged(members));
  }
  return lines;
}

/** About two for each letter, and none for dots and bars. */
const strokesOf = ({ marks }: Line): number =>
  sum(marks.map(({ crossings }) => (crossings > 1.2 ? crossings : 0)));

const isWord = (run: Line): boolean =>
  run.w > 1.2 * run.h &&
  strokesOf(run) > 3 &&
  run.marks.some(
    (mark) =>
      mark.h > 0.35 * run.h &&
      mark.fill > 0.2 &&
      mark.fill < 0.68 &&
      mark.calm > 0.8 &&
      mark.w < 6 * mark.h,
  );

const groundOf = ({ marks }: Line): number => median(marks.map(({ ground }) => ground));

const contrastOf = ({ marks }: Line): number =>
  mean(marks.map(({ ink, ground }) => Math.abs(ink - ground)));

const inkedAlike = (a: Line, b: Line): boolean =>
  Math.min(contrastOf(a), contrastOf(b)) > 0.78 * Math.max(contrastOf(a), contrastOf(b));

function belongsTo(row: Box, run: Line, seed: Line): boolean {
  if (run.h > (run.w < 0.4 * run.h ? 2 : 1.5) * seed.h) return false;
  // A picture or a frame must not gather the lines in and beside it.
  if (run.h < 0.45 * seed.h && run.w > 1.5 * run.h && strokesOf(run) > 5) return false;
  if (run.h < 0.45 * seed.h && !isWord(seed) && !inkedAlike(run, seed)) return false;
  if (overlapX(row, run) < -0.3 * row.h && mean(run.marks.map(({ calm }) => calm)) < 0.7)
    return false;
  if (contrastOf(run) < 0.2 * contrastOf(seed)) return false;
  if (overlapX(row, run) < 0 && Math.abs(groundOf(run) - groundOf(seed)) > 0.4 * contrastOf(seed))
    return false;
  if (run.h > 0.5 * row.h) return overlapY(row, run) > 0.65 * Math.min(run.h, row.h);
  if (run.h < 0.2 * row.h && run.w > 1.5 * row.h && run.y > centerY(row) + 0.25 * row.h)
    return false;

  return centerY(run) > row.y - 0.22 * row.h && centerY(run) < bottom(row) + 0.15 * row.h;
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

/** Emoji are shaded where letters are flat. Nothing is left of a line that holds only one. */
function withoutEmoji(line: Line): Line[] {
  const usual =
    line.marks.length > 2
      ? quantile(
          line.marks.map(({ shading }) => shading),
          0.3,
        )
      : 0;
  const pictures = line.marks.filter(
    ({ w, h, shading }) =>
      h > 0.6 * line.h && w > 0.55 * h && w < 1.8 * h && shading > 0.08 + 3 * usual,
  );
  const marks = line.marks.filter(
    (mark) => !pictures.some((picture) => overlapX(picture, mark) > 0.8 * mark.w),
  );
  return marks.length > 0 ? [lineOf(marks)] : [];
}

/** Parts a line from a smaller, paler note beside it, such as the time after a message. */
function splitAtNewStyle(line: Line): Line[] {
  const words: Line[] = [];
  for (const mark of [...line.marks].sort((a, b) => a.x - b.x)) {
    const open = words.at(-1);
    if (open && mark.x - right(open) < 0.28 * line.h)
      words[words.length - 1] = lineOf([...open.marks, mark]);
    else words.push(lineOf([mark]));
  }
  const parts = words.slice(0, 1);
  for (const word of words.slice(1)) {
    const open = parts.at(-1)!;
    if (differInStyle(open, word)) parts.push(word);
    else parts[parts.length - 1] = merged([open, word]);
  }
  return parts;
}

function differInStyle(a: Line, b: Line): boolean {
  const [small, large] = a.h < b.h ? [a, b] : [b, a];
  const baseOf = ({ marks }: Line): number => median(marks.map(bottom));
  const isIcon = large.marks.length === 1 && large.w > 0.8 * large.h && large.w < 1.3 * large.h;
  if (
    isIcon &&
    large.h > 1.45 * small.h &&
    small.h > 0.4 * large.h &&
    bottom(large) - baseOf(small) > 0.12 * large.h
  )
    return true;
  if (strokesOf(small) < 3 || small.h > 0.8 * large.h) return false;
  if (inkedAlike(a, b)) return false;
  return (
    small.h < 0.5 * large.h ||
    b.x - right(a) > 0.45 * large.h ||
    Math.abs(baseOf(a) - baseOf(b)) > 0.2 * large.h
  );
}

function looksLikeText({ marks, w, h }: Line): boolean {
  if (h < SHORTEST_LINE) return false;
  const large = marks.filter((mark) => Math.max(mark.w, mark.h) > 0.4 * h);
  if (large.every((mark) => mark.crossings < 1.1 && mark.fill > 0.6 && mark.w > 0.7 * mark.h))
    return false;
  // Stars in a sky and crumbs on a plate line up by chance.
  if (
    marks.every((mark) => mark.crossings < 1.25) &&
    marks.length > 3 &&
    median(marks.map(({ calm }) => calm)) < 0.95
  )
    return false;
  if (
    marks.length > 4 &&
    large.length < 0.3 * marks.length &&
    mean(marks.map((mark) => mark.calm)) < 0.9
  )
    return false;
  return mean(large.map((mark) => mark.calm)) > (w > 4 * h ? 0.6 : 0.75);
}
