import type { Item, Sighting } from "../types";
import { isEdited, withWords } from "./entries";
import { numbered } from "./placement";
import { isMisreadOf, joinAtOverlap, keyOf } from "./wording";

interface Passage {
  text: string;
  sightings: [Sighting, ...Sighting[]];
}

/** The passage with the sighting worked in, or null if the two share no words. */
function extended({ text, sightings }: Passage, sighting: Sighting): Passage | null {
  const [known, seen] = [
    { text, key: keyOf(text) },
    { text: sighting.text, key: keyOf(sighting.text) },
  ];
  const isKnown = known.key.includes(seen.key) || isMisreadOf(known, seen);
  const longer = isKnown
    ? text
    : (joinAtOverlap(text, seen.text) ?? joinAtOverlap(seen.text, text));
  return longer === null ? null : { text: longer, sightings: [...sightings, sighting] };
}

/** What these sightings say by themselves: one text, or several where the part between them has left. */
function passagesOf(sightings: Sighting[], item: Item): Passage[] {
  const isWhole = (sighting: Sighting): number => Number(sighting.text === item.originalText);
  const passages: Passage[] = [];
  for (const sighting of [...sightings].sort(
    (a, b) => isWhole(b) - isWhole(a) || b.text.length - a.text.length,
  )) {
    const grown = passages.map((passage) => extended(passage, sighting));
    const position = grown.findIndex((passage) => passage !== null);
    passages[position < 0 ? passages.length : position] = grown[position] ?? {
      text: sighting.text,
      sightings: [sighting],
    };
  }
  return passages.sort(
    (a, b) => item.originalText.indexOf(a.text) - item.originalText.indexOf(b.text),
  );
}

/** The item as these sightings alone show it. Only the first of several keeps `id`. */
function seenIn(sightings: Sighting[], item: Item, id: string, newId: () => string): Item[] {
  return passagesOf(sightings, item).map((passage, position) => ({
    ...withWords(item, passage.text),
    userEdited: false,
    id: position === 0 ? id : newId(),
    sightings: passage.sightings,
  }));
}

/**
 * Splits one screenshot's items off a document. An item seen on both sides stays on both, each in
 * its own side's words. An edit to it stays with the remaining document.
 */
export function splitItems(
  items: Item[],
  screenshotId: string,
  { documentId, newId }: { documentId: string; newId: () => string },
): { remaining: Item[]; moved: Item[] } {
  const remaining: Item[] = [];
  const moved: Item[] = [];
  for (const item of [...items].sort((a, b) => a.order - b.order)) {
    const own = item.sightings.filter((sighting) => sighting.screenshotId === screenshotId);
    const [other, ...moreOthers] = item.sightings.filter(
      (sighting) => sighting.screenshotId !== screenshotId,
    );
    if (own.length === 0) {
      remaining.push(item);
    } else if (!other) {
      moved.push(item);
    } else {
      const sightings: Item["sightings"] = [other, ...moreOthers];
      remaining.push(
        ...(isEdited(item) ? [{ ...item, sightings }] : seenIn(sightings, item, item.id, newId)),
      );
      moved.push(...seenIn(own, item, newId(), newId));
    }
  }
  return {
    remaining: numbered(remaining.map((item) => ({ item, isHeld: true }))),
    moved: moved.map((item, order) => ({
      ...item,
      documentId,
      order,
      conflictGroupId: null,
      verdict: null,
    })),
  };
}
