import type { Item } from "../types";
import type { Entry } from "./entries";

const sharesSource = (entry: Entry | undefined, screenshotIds: Set<string>): boolean =>
  entry?.item.sightings.some((sighting) => screenshotIds.has(sighting.screenshotId)) ?? false;

const sourcesOf = ({ item }: Entry): Set<string> =>
  new Set(item.sightings.map((sighting) => sighting.screenshotId));

/** The position just past the screenshots in which the entry was seen. */
function endOfPage(held: Entry[], entry: Entry): number {
  const screenshotIds = sourcesOf(entry);
  return held.findLastIndex((other) => sharesSource(other, screenshotIds)) + 1;
}

/**
 * For each unmatched arriving entry, the position of the held entry that it goes before.
 * Text above an overlap goes right before it, and text below one goes after the page so far.
 */
export function placesOf(
  held: Entry[],
  arriving: Entry[],
  matches: Map<Entry, Entry>,
): Map<Entry, number> {
  const anchors = arriving.flatMap((entry) => matches.get(entry) ?? []);
  const last = anchors.at(-1);
  // One shared line in the middle of a page, such as its address, is a quotation rather than an overlap.
  const isOverlap =
    last && (anchors.length > 1 || !sharesSource(held[last.position - 2], sourcesOf(last)));
  const places = new Map<Entry, number>();
  let place = isOverlap ? endOfPage(held, last) : held.length;
  for (const entry of [...arriving].reverse()) {
    const anchor = matches.get(entry);
    if (!anchor) places.set(entry, place);
    else if (isOverlap) place = Math.min(place, anchor.position);
  }
  return places;
}

export interface Placed {
  item: Item;
  /** It was in the document already, so its `order` is worth keeping. */
  isHeld: boolean;
}

/** Makes `order` rise along the list, changing as few of the held items as that allows. */
export function numbered(sequence: Placed[]): Item[] {
  let next = 0;
  return sequence.map(({ item, isHeld }) => {
    const order = isHeld ? Math.max(item.order, next) : next;
    next = order + 1;
    return order === item.order ? item : { ...item, order };
  });
}
