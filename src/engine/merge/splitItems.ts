import type { Item } from "../types";

export function splitItems(
  items: Item[],
  screenshotId: string,
  ids: { documentId: string; newId: () => string },
): { remaining: Item[]; moved: Item[] } {
  const remaining: Item[] = [];
  const moved: Item[] = [];
  for (const item of items) {
    const [own, ...moreOwn] = item.sightings.filter((s) => s.screenshotId === screenshotId);
    const [other, ...moreOthers] = item.sightings.filter((s) => s.screenshotId !== screenshotId);
    if (other) remaining.push(own ? { ...item, sightings: [other, ...moreOthers] } : item);
    if (own) {
      const id = other ? ids.newId() : item.id;
      moved.push({ ...item, id, documentId: ids.documentId, sightings: [own, ...moreOwn] });
    }
  }
  return { remaining, moved };
}
