import type { Entry } from "./entries";
import { joinAtOverlap, negationsIn, positionIn } from "./wording";

/** How an arriving entry relates to held ones that do not have quite its words. */
export type Overlap =
  | { kind: "piece"; of: Entry }
  | { kind: "whole"; of: Entry; absorbed: Entry[] }
  | { kind: "join"; of: Entry; text: string };

const SHORTEST_FAR_PIECE = 10;
const SHORTEST_UNFLAGGED_PIECE = 6;

/** Whether the piece's lines are as wide as some of the whole's, as when both show one page. */
function hasLinesOf(piece: Entry, whole: Entry): boolean {
  const [lines, wholeLines] = [piece.item.sightings[0].boxes, whole.item.sightings[0].boxes];
  return (
    lines.length > 0 &&
    lines.length < wholeLines.length &&
    lines.every((line) =>
      wholeLines.some(({ x, w }) => Math.abs(x - line.x) + Math.abs(w - line.w) < line.h / 2),
    )
  );
}

function isPieceOf(piece: Entry, whole: Entry, isNeighbour: boolean): boolean {
  const position = positionIn(whole.key, piece.key);
  if (position === null) return false;
  const { stepNumber } = piece.item;
  if (stepNumber !== null && whole.item.stepNumber !== null && stepNumber !== whole.item.stepNumber)
    return false;
  if (hasLinesOf(piece, whole)) return true;
  // The lower lines of a step, read without its number, can be several sentences.
  if (
    isNeighbour &&
    stepNumber === null &&
    whole.item.stepNumber !== null &&
    piece.key.length >= SHORTEST_UNFLAGGED_PIECE
  )
    return true;
  const isCut =
    (position === "start" || piece.cutAtStart) && (position === "end" || piece.cutAtEnd);
  const wasWrapped = whole.item.sightings.some((sighting) => sighting.boxes.length > 1);
  const keepsMeaning = negationsIn(piece.text) === negationsIn(whole.text);
  if (!isCut)
    return (
      isNeighbour &&
      wasWrapped &&
      keepsMeaning &&
      position !== "middle" &&
      piece.key.length >= SHORTEST_UNFLAGGED_PIECE
    );
  return (
    (isNeighbour || piece.key.length >= SHORTEST_FAR_PIECE) &&
    (keepsMeaning || wasWrapped || position === "start")
  );
}

function joined(held: Entry, arriving: Entry): string | null {
  const downward =
    held.cutAtEnd && arriving.cutAtStart ? joinAtOverlap(held.text, arriving.text) : null;
  return (
    downward ??
    (arriving.cutAtEnd && held.cutAtStart ? joinAtOverlap(arriving.text, held.text) : null)
  );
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
    const text = joined(held, arriving);
    if (text !== null) return { kind: "join", of: held, text };
  }
  return null;
}
