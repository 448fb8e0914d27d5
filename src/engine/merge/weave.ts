import type { Item } from "../types";
import { addTo, type Entry, entryOf, isEdited, withSightings, withWords } from "./entries";
import { findOverlap, type Neighbours, type Overlap } from "./findPieces";
import { findTwins } from "./findTwins";
import { numbered, placesOf } from "./placement";
import { continuedLists } from "./stepLists";

type CanPair = (held: Entry, arriving: Entry) => boolean;

const NEIGHBOURS_EACH_SIDE = 3;
const LATEST_CUTS = 40;

const isCut = (entry: Entry): boolean => entry.cutAtStart || entry.cutAtEnd;

/** For each arriving entry, the held entries beside the twins that stand just before and after it. */
function neighboursOf(
  held: Entry[],
  arriving: Entry[],
  twins: Map<Entry, Entry>,
  position: number,
): Neighbours {
  // Without a twin, a scroll's first lines can still continue the document's last, or the reverse.
  const neighbours: Neighbours = new Set([
    ...(position < NEIGHBOURS_EACH_SIDE ? held.slice(-NEIGHBOURS_EACH_SIDE) : []),
    ...(position >= arriving.length - NEIGHBOURS_EACH_SIDE
      ? held.slice(0, NEIGHBOURS_EACH_SIDE)
      : []),
  ]);
  for (const direction of [1, -1]) {
    const distance = [1, 2, 3].find((steps) =>
      twins.has(arriving[position - direction * steps] as Entry),
    );
    const anchor = distance && twins.get(arriving[position - direction * distance] as Entry);
    for (let steps = 1; anchor && steps <= NEIGHBOURS_EACH_SIDE; steps++) {
      const neighbour = held[anchor.position + direction * steps];
      if (neighbour) neighbours.add(neighbour);
    }
  }
  return neighbours;
}

/** A held item as its fuller form arrives. It keeps its id, and a deleted one stays deleted. */
function completed(host: Item, fuller: Item, text: string): Item {
  const isWhole = text === fuller.originalText;
  const leading = isWhole || text.startsWith(fuller.originalText) ? fuller : host;
  const step = fuller.stepNumber !== null ? fuller : host;
  const { sightings } = withSightings(leading, (leading === host ? fuller : host).sightings);
  const worded = isEdited(host) ? { ...host, originalText: text } : withWords(host, text);
  const section =
    step.stepNumber !== null
      ? step.section
      : isWhole || host.section === "key"
        ? fuller.section
        : host.section;
  return {
    ...worded,
    section: isEdited(host) ? host.section : section,
    stepNumber: step.stepNumber,
    stepList: step.stepList,
    sightings,
  };
}

function withTwin(held: Item, twin: Item): Item {
  const seen = withSightings(held, twin.sightings);
  if (isEdited(held)) return seen;
  if (isEdited(twin))
    return {
      ...seen,
      text: twin.text,
      section: twin.section,
      label: twin.label,
      value: twin.value,
      userEdited: true,
    };
  // A step's number can be out of sight in one screenshot and in view in the next.
  return held.stepNumber === null && twin.stepNumber !== null
    ? completed(held, twin, twin.originalText)
    : seen;
}

/** Edited words are never replaced, so their fuller form has to stand beside them. */
function usable(overlap: Overlap | null, arriving: Entry): Overlap | null {
  if (!overlap || isEdited(arriving.item)) return null;
  if (overlap.kind === "piece") return overlap;
  const pieces = [overlap.of].flat();
  const deleted = pieces.find(({ item }) => item.deletedAt !== null);
  const [first, ...rest] = deleted ? [deleted] : pieces.filter(({ item }) => !isEdited(item));
  if (!first) return null;
  return overlap.kind === "whole" ? { kind: "whole", of: [first, ...rest] } : overlap;
}

/** Works arriving items into a document's items, so that text seen twice stands once and in its place. */
export function weave(items: Item[], incoming: Item[], canPair: CanPair = () => true): Item[] {
  const held = [...items].sort((a, b) => a.order - b.order).map(entryOf);
  const arriving = incoming.map(entryOf);
  const twins = findTwins(held, arriving, canPair);
  const taken = new Set(twins.values());
  const cuts = held.filter((entry) => isCut(entry) && !taken.has(entry)).slice(-LATEST_CUTS);

  const matches = new Map(twins);
  const overlaps = new Map<Entry, Overlap>();
  for (const entry of arriving) {
    if (twins.has(entry)) continue;
    const neighbours = neighboursOf(held, arriving, twins, entry.position);
    const candidates = [...new Set([...neighbours, ...(isCut(entry) ? held : cuts)])].filter(
      (other) => !taken.has(other) && canPair(other, entry),
    );
    const overlap = usable(findOverlap(entry, candidates, neighbours), entry);
    if (!overlap) continue;
    overlaps.set(entry, overlap);
    matches.set(entry, overlap.kind === "whole" ? overlap.of[0] : overlap.of);
    if (overlap.kind !== "piece") for (const piece of [overlap.of].flat()) taken.add(piece);
  }

  const lists = continuedLists(held, arriving, matches);
  const places = placesOf(held, arriving, matches);
  const updated = new Map<Entry, Item | null>();
  const inserted = new Map<number, Item[]>();
  for (const entry of arriving) {
    const item = {
      ...entry.item,
      stepList: lists.get(entry.item.stepList ?? "") ?? entry.item.stepList,
    };
    const match = matches.get(entry);
    if (!match) {
      addTo(inserted, places.get(entry) ?? held.length, item);
      continue;
    }
    const overlap = overlaps.get(entry);
    const host = updated.get(match) ?? match.item;
    if (!overlap) updated.set(match, withTwin(host, item));
    else if (overlap.kind === "piece") updated.set(match, withSightings(host, item.sightings));
    else if (overlap.kind === "join") updated.set(match, completed(host, item, overlap.text));
    else {
      const absorbed = overlap.of.slice(1);
      const sightings = absorbed.flatMap((piece) => (updated.get(piece) ?? piece.item).sightings);
      updated.set(match, withSightings(completed(host, item, item.originalText), sightings));
      for (const piece of absorbed) updated.set(piece, null);
    }
  }

  const arrivalsAt = (position: number) =>
    (inserted.get(position) ?? []).map((item) => ({ item, isHeld: false }));
  return numbered([
    ...held.flatMap((entry) => {
      const item = updated.has(entry) ? updated.get(entry) : entry.item;
      return [...arrivalsAt(entry.position), ...(item ? [{ item, isHeld: true }] : [])];
    }),
    ...arrivalsAt(held.length),
  ]);
}
