import { bottom, centerY, enclose, overlapX, overlapY, right } from "../../engine/geometry";
import type { Box } from "../../engine/types";
import { cluster, indexBoxes, type Search } from "./clusters";
import type { Mark } from "./marks";
import { mean, median, sum } from "./statistics";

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
  const syllables = cluster(pieces, stackedOn).map(merged);
  const runs = cluster(syllables, alongside).map(merged);
  return absorbSmaller(runs).flatMap(splitAtNewStyle).filter(looksLikeText);
}

const lineOf = (marks: Mark[]): Line => ({ ...enclose(marks), marks, badge: marks[0]!.badge });
const merged = (lines: Line[]): Line => lineOf(lines.flatMap((line) => line.marks));

/** A divider, an underline or a scroll bar. */
const isRule = ({ w, h, fill }: Mark): boolean =>
  (w > 24 * h && fill > 0.5) || h > 24 * w || fill < 0.08;

/** The other parts of a syllable such as 소 or 큰, which lie above and below a flat vowel or a final. */
function stackedOn(piece: Line, search: Search<Line>): Line[] {
  const { w, h, fill, crossings, stems } = piece.marks[0]!;
  if (w < 1.15 * h || stems > 2.4) return [];
  const thickness = (h - 1) * fill;
  const isVowel = crossings < 1.7 && w > 4.5 * thickness && w < 30 * thickness;
  const reach = isVowel ? Math.min(0.27 * w, 3.6 * thickness) : Math.min(0.24 * w, 0.5 * h);
  const parts = search(piece, 0, reach).filter(
    (part) =>
      part.badge === piece.badge &&
      overlapX(part, piece) > 0.6 * Math.min(part.w, w) &&
      Math.max(part.w, part.h) > reach &&
      part.h < 1.1 * w,
  );
  const tallest = isVowel ? Math.min(1.45 * w, 16 * thickness) : Math.min(1.75 * w, 3.6 * h);
  return enclose([piece, ...parts]).h < tallest ? parts : [];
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

const isWord = (run: Line): boolean => run.w > 1.2 * run.h && strokesOf(run) > 3;

const groundOf = ({ marks }: Line): number => median(marks.map(({ ground }) => ground));

const contrastOf = ({ marks }: Line): number =>
  mean(marks.map(({ ink, ground }) => Math.abs(ink - ground)));

function belongsTo(row: Box, run: Line, seed: Line): boolean {
  if (run.h > 1.5 * seed.h) return false;
  // A picture or a frame must not gather the lines in and beside it.
  if (run.h < 0.45 * seed.h && run.w > 1.5 * run.h && strokesOf(run) > 5) return false;
  if (contrastOf(run) < 0.2 * contrastOf(seed)) return false;
  if (overlapX(row, run) < 0 && Math.abs(groundOf(run) - groundOf(seed)) > 0.4 * contrastOf(seed))
    return false;
  if (run.h > 0.5 * row.h) return overlapY(row, run) > 0.65 * Math.min(run.h, row.h);
  if (run.w > 1.5 * row.h && run.y > centerY(row) + 0.25 * row.h) return false;
  // The dot of an i stands well above a word that has no tall letter.
  const above = run.w < 0.35 * row.h && overlapX(row, run) > 0 ? 0.42 : 0.22;
  return centerY(run) > row.y - above * row.h && centerY(run) < bottom(row) + 0.15 * row.h;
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
  if (strokesOf(small) < 3 || small.h > 0.8 * large.h) return false;
  const contrasts = [contrastOf(a), contrastOf(b)];
  if (Math.min(...contrasts) > 0.8 * Math.max(...contrasts)) return false;
  const baseOf = ({ marks }: Line): number => median(marks.map(bottom));
  return (
    small.h < 0.5 * large.h ||
    b.x - right(a) > 0.45 * large.h ||
    Math.abs(baseOf(a) - baseOf(b)) > 0.2 * large.h
  );
}

function looksLikeText({ marks, w, h }: Line): boolean {
  if (h < SHORTEST_LINE) return false;
  const large = marks.filter((mark) => Math.max(mark.w, mark.h) > 0.4 * h);
  if (large.every((mark) => mark.crossings < 1.1 && mark.w > 0.7 * mark.h)) return false;
  return mean(large.map((mark) => mark.calm)) > (w > 4 * h ? 0.6 : 0.75);
}
