import { bottom, centerY } from "../geometry";
import type { Line, Row } from "../layout/model";
import { blockAround, type Context, isSmall, mayEndWrap, siblingsOf } from "./context";
import { isControl } from "./wording/controls";
import { partsOf } from "./wording/phrases";
import {
  headsSuggestions,
  isAdvertMark,
  mentionsCookies,
  mentionsSite,
} from "./wording/promotions";

/** An advert's lines stand closer to each other than this, and to the content further. */
const ADVERT_GAP_EM = 0.95;
const ADVERT_ROWS = 4;
const SHORTEST_ADVERT_WORDS = 5;
const SUGGESTION_ROWS = 6;
const PICTURE_HEIGHT_EM = 3;

const gapBetween = (above: Row, below: Row): number =>
  Math.min(...below.map((line) => line.y)) - Math.max(...above.map(bottom));

/** The rows that stand close together with the marked one. A long run of them is content. */
function advertAround(rows: Row[], marked: number, { screen }: Context): Row[] {
  const touches = (upper: number): boolean => {
    const [above, below] = [rows[upper], rows[upper + 1]];
    return Boolean(above && below && gapBetween(above, below) < ADVERT_GAP_EM * screen.bodySize);
  };
  let [first, last] = [marked, marked];
  while (last - marked <= ADVERT_ROWS && touches(last)) last++;
  while (marked - first <= ADVERT_ROWS && touches(first - 1)) first--;
  if (marked - first > ADVERT_ROWS / 2) first = marked;
  return last - first > ADVERT_ROWS ? [] : rows.slice(first, last + 1);
}

/** "Sponsored · Switch and save today". With fewer words it may be a list of subjects. */
const isOneLineAdvert = (line: Line, { screen }: Context): boolean =>
  isSmall(line, screen) &&
  line.tokens.length >= SHORTEST_ADVERT_WORDS &&
  partsOf(line.text).length === 2 &&
  isAdvertMark(partsOf(line.text)[0] ?? "");

/** A heading over suggestions, and the cards side by side under it. */
function suggestionsFrom(rows: Row[], heading: number, { screen }: Context): Row[] {
  const [title, cards] = [
    rows[heading] as Row,
    rows.slice(heading + 1, heading + 1 + SUGGESTION_ROWS),
  ];
  // Without pictures over them, the rows are a table that the writer made, and stay.
  if (cards[0] && gapBetween(title, cards[0]) < PICTURE_HEIGHT_EM * screen.bodySize) return [title];
  const end = cards.findIndex((row) => row.length < 2 || row.some(({ text }) => isControl(text)));
  return [title, ...(end < 0 ? cards : cards.slice(0, end))];
}

/** Adverts, suggestions and cookie banners. */
export function findOverlays(rows: Row[], context: Context): Line[] {
  const { height, span } = context.screen;
  return rows.flatMap((row, index) => {
    const mark = row.find(
      (line) =>
        isAdvertMark(line.text) &&
        (isSmall(line, context.screen) || siblingsOf(line, context).length === 0),
    );
    if (mark) return [mark, ...advertAround(rows, index, context).flat()];
    if (row.some((line) => isOneLineAdvert(line, context))) return row;
    if (row[0] && headsSuggestions(row[0].text) && !mayEndWrap(row[0], context))
      return suggestionsFrom(rows, index, context).flat();
    const banner = row.find((line) => centerY(line) > height - span && mentionsCookies(line.text));
    const block = banner ? blockAround(banner, context) : [];
    // A recipe may use cookies too.
    return block.some(({ text }) => mentionsSite(text)) ? [...row, ...block] : [];
  });
}
