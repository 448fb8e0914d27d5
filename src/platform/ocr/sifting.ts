import { bottom, overlapX, right } from "../../engine/geometry";
import { baselineOf, calmOf, inkedAlike, type Line, lineOf, merged, strokesOf } from "./line";
import type { Mark } from "./mark";
import { median, quantile } from "./statistics";

const SHORTEST_LINE = 7;

/** The lines of text in a row of marks: none, one, or one for each style. */
export function siftRow(row: Line): Line[] {
  const marks = withoutSignalBars(withoutEmoji(row));
  return marks.length > 0 ? splitAtNewStyle(lineOf(marks)).filter(looksLikeText) : [];
}

/** Emoji are shaded where letters are flat, and seldom in the letters' own shade. */
function withoutEmoji(row: Line): Mark[] {
  const { marks } = row;
  const shadings = marks.map(({ shading }) => shading);
  const usualShading = marks.length > 2 ? quantile(shadings, 0.3) : 0;
  const usualInk = median(marks.map(({ ink }) => ink));
  const emoji = marks.filter(({ w, h, ink, ground, shading }) => {
    if (h < 0.6 * row.h || w < 0.55 * h || w > 1.8 * h) return false;
    const isOtherShade = Math.abs(ink - usualInk) > 0.15 * Math.abs(ink - ground);
    return shading > (isOtherShade ? 0.08 : 0.25) + 3 * usualShading;
  });
  return marks.filter((mark) => !emoji.some((picture) => overlapX(picture, mark) > 0.8 * mark.w));
}

/** Three or more solid bars on one base, each taller than the last, which read as "all". */
function withoutSignalBars(marks: Mark[]): Mark[] {
  const solid = marks
    .filter(({ fill, crossings }) => fill > 0.75 && crossings < 1.15)
    .sort((a, b) => a.x - b.x);
  const rises = (low: Mark | undefined, high: Mark | undefined): boolean =>
    low !== undefined &&
    high !== undefined &&
    high.h > 1.12 * low.h &&
    high.x - right(low) < low.w &&
    Math.abs(high.w - low.w) + Math.abs(bottom(high) - bottom(low)) <= 2;
  const bars = solid.flatMap((bar, at) =>
    rises(solid[at - 1], bar) && rises(bar, solid[at + 1]) ? solid.slice(at - 1, at + 2) : [],
  );
  return marks.filter((mark) => !bars.includes(mark));
}

function splitAtNewStyle(line: Line): Line[] {
  const words: Mark[][] = [];
  let end = -Infinity;
  for (const mark of [...line.marks].sort((a, b) => a.x - b.x)) {
    if (mark.x - end < 0.28 * line.h) words.at(-1)!.push(mark);
    else words.push([mark]);
    end = Math.max(end, right(mark));
  }

  const parts: Line[] = [];
  for (const word of words.map(lineOf)) {
    const open = parts.at(-1);
    if (open && !differInStyle(open, word)) parts[parts.length - 1] = merged([open, word]);
    else parts.push(word);
  }
  return parts;
}

function differInStyle(left: Line, next: Line): boolean {
  const [small, large] = left.h < next.h ? [left, next] : [next, left];
  return isIconBeside(large, small) || isNoteBeside(small, large);
}

/** One square mark that reaches well above and below the text. */
function isIconBeside(icon: Line, text: Line): boolean {
  const isSquare = icon.marks.length === 1 && icon.w > 0.8 * icon.h && icon.w < 1.3 * icon.h;
  const isTaller = icon.h > 1.45 * text.h && icon.h < 2.5 * text.h;
  return isSquare && isTaller && bottom(icon) - baselineOf(text) > 0.12 * icon.h;
}

/** Smaller words in another shade, such as the time after a message. */
function isNoteBeside(note: Line, text: Line): boolean {
  if (note.h > 0.8 * text.h || strokesOf(note) < 3 || inkedAlike(note, text)) return false;
  const isApart = overlapX(note, text) < -0.45 * text.h;
  const isOffBaseline = Math.abs(baselineOf(note) - baselineOf(text)) > 0.2 * text.h;
  return note.h < 0.5 * text.h || isApart || isOffBaseline;
}

const isBlob = ({ w, h, fill, crossings }: Mark): boolean =>
  crossings < 1.1 && fill > 0.6 && w > 0.7 * h;

function looksLikeText({ marks, w, h }: Line): boolean {
  const large = marks.filter((mark) => Math.max(mark.w, mark.h) > 0.4 * h);
  if (h < SHORTEST_LINE || large.every(isBlob) || isSpeckled(marks, large)) return false;
  return calmOf(large) > (w > 4 * h ? 0.6 : 0.75);
}

/** Stars in a sky and crumbs on a plate line up by chance. */
function isSpeckled(marks: readonly Mark[], large: readonly Mark[]): boolean {
  if (marks.length <= 3) return false;
  if (large.length < 0.3 * marks.length && calmOf(marks) < 0.9) return true;
  return (
    marks.every(({ crossings }) => crossings < 1.25) && median(marks.map(({ calm }) => calm)) < 0.95
  );
}
