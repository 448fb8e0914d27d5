import { right } from "../geometry";
import { endsOpenly, endsSentence } from "../sentences/grammar";
import { haveSameSize } from "./lines";
import type { Line, Row } from "./model";
import { shareLeftEdge } from "./neighbours";
import { joinPieces } from "./rows";

/** An emoji and the spaces around it are no wider than this. */
const EMOJI_GAP_EM = 2.2;
const MOST_COLUMNS = 12;

/** Rejoins the lines that an emoji, which no recognizer reads, has cut in two. */
export function closeEmojiGaps(rows: Row[]): Row[] {
  return rows.map((row, i) => {
    const nearby = [rows[i - 1], rows[i + 1]].flatMap(
      (other) => other?.slice(0, MOST_COLUMNS) ?? [],
    );
    const readsOn = (left: Line, next: Line): boolean =>
      /^[a-z]/.test(next.text) || endsSentence(left.text) || endsOpenly(left.text);
    return joinPieces(
      row,
      (left, next) =>
        next.x - right(left) < EMOJI_GAP_EM * left.size &&
        haveSameSize(left, next) &&
        readsOn(left, next) &&
        !nearby.some((line) => shareLeftEdge(next, line)),
    );
  });
}
