import { describeFact } from "../facts/describeFact";
import type { Item, Sighting } from "../types";
import { keyOf, type Worded } from "./wording";

/** An item's recognized words, prepared for matching. */
export interface Entry extends Worded {
  item: Item;
  position: number;
  cutAtStart: boolean;
  cutAtEnd: boolean;
}

export function entryOf(item: Item, position: number): Entry {
  const key = keyOf(item.originalText);
  const shows = (sighting: Sighting, end: "startsWith" | "endsWith"): boolean =>
    sighting.text === item.originalText || key[end](keyOf(sighting.text));
  return {
    item,
    position,
    text: item.originalText,
    key,
    cutAtStart: !item.sightings.some(
      (sighting) => !sighting.cutAtStart && shows(sighting, "startsWith"),
    ),
    cutAtEnd: !item.sightings.some((sighting) => !sighting.cutAtEnd && shows(sighting, "endsWith")),
  };
}

export const isEdited = (item: Item): boolean => item.userEdited || item.text !== item.originalText;

const isSamePlace = (a: Sighting, b: Sighting): boolean =>
  a.screenshotId === b.screenshotId &&
  a.text === b.text &&
  a.boxes[0]?.y === b.boxes[0]?.y &&
  a.boxes[0]?.x === b.boxes[0]?.x;

/** The item, seen in these places too. The same object if none of them is new. */
export function withSightings(item: Item, sightings: Sighting[]): Item {
  const added = sightings.filter(
    (sighting) => !item.sightings.some((known) => isSamePlace(known, sighting)),
  );
  return added.length === 0 ? item : { ...item, sightings: [...item.sightings, ...added] };
}

/** The item with these recognized words, and the fact that they state. */
export function withWords(item: Item, text: string): Item {
  if (text === item.originalText && text === item.text) return item;
  const { label = null, value = null } = describeFact(text) ?? {};
  return {
    ...item,
    text,
    originalText: text,
    label,
    value,
    verdict: value === item.value ? item.verdict : null,
  };
}
