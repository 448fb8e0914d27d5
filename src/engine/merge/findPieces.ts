import type { Box } from "../types";
import type { Entry } from "./entries";
import { joinAtOverlap, negationsIn, positionIn } from "./wording";

/** How an arriving entry relates to held ones that do not have quite its words. */
export type Overlap =
  | { kind: "piece"; of: Entry }
  | { kind: "whole"; of: Entry; absorbed: Entry[] }
  | { kind: "join"; of: Entry; text: string };

const boxesOf = ({ item }: Entry): Box[] => item.sightings.flatMap((sighting) => sighting.boxes);

const isAmong = (line: Box, lines: Box[]): boolean =>
  lines.some(({ x, w }) => Math.abs(x - line.x) + Math.abs(w - line.w) < line.h / 2);

/** Whether the piece's lines are some of the whole's, as when both show one page. */
function hasLinesOf(piece: Entry, whole: Entry): boolean {
  const [lines, wholeLines] = [piece.item.sightings[0].boxes, whole.item.sightings[0].boxes];
  return (
    lines.length > 0 &&
    lines.length < wholeLines.length &&
    lines.every((line) => isAmong(line, wholeLines))
  );
}

/** That its words occur in a longer sentence does not make a title or a list entry a piece of it. */
function isPieceOf(piece: Entry, whole: Entry, isNeighbour: boolean): boolean {
  const position = positionIn(whole.key, piece.key);
  const [pieceStep, wholeStep] = [piece.item.stepNumber, whole.item.stepNumber];
  if (position === null || (pieceStep !== null && wholeStep !== null && pieceStep !== wholeStep))
    return false;
  if (hasLinesOf(piece, whole)) return true;
  if (!isNeighbour) return false;
  // The lower lines of a step, read without its number, can be several sentences.
  if (pieceStep === null && wholeStep !== null && /[.!?]$/.test(piece.text)) return true;
  const isCut =
    (position === "start" || piece.cutAtStart) && (position === "end" || piece.cutAtEnd);
  return isCut && (position === "start" || negationsIn(piece.text) === negationsIn(whole.text));
}

/** Two parts of one sentence show one of its lines alike. Shared words alone could be a name. */
function joinedText(head: Entry, tail: Entry): string | null {
  const canJoin =
    head.cutAtEnd && tail.cutAtStart && boxesOf(tail).some((line) => isAmong(line, boxesOf(head)));
  return canJoin ? joinAtOverlap(head.text, tail.text) : null;
}

/** Looks among `candidates`, the neighbours first, for the arriving entry's whole form, its pieces or its other half. */
export function findOverlap(
  arriving: Entry,
  candidates: Entry[],
  neighbours: Set<Entry>,
): Overlap | null {
  const whole = candidates.find((held) => isPieceOf(arriving, held, neighbours.has(held)));
  if (whole) return { kind: "piece", of: whole };
  const [piece, ...morePieces] = candidates.filter((held) =>
    isPieceOf(held, arriving, neighbours.has(held)),
  );
  if (piece) return { kind: "whole", of: piece, absorbed: morePieces };
  for (const held of candidates) {
    const text = joinedText(held, arriving) ?? joinedText(arriving, held);
    if (text !== null) return { kind: "join", of: held, text };
  }
  return null;
}
