import { splitItems } from "../../engine/merge/splitItems";
import type { Item } from "../../engine/types";

/** A document's items as they would be without some of its screenshots. */
export function withoutSources(
  items: Item[],
  screenshotIds: string[],
  newId: () => string,
): Item[] {
  // The part that is split off is thrown away, so it needs no document.
  const ids = { documentId: "", newId };
  return screenshotIds.reduce((rest, id) => splitItems(rest, id, ids).remaining, items);
}
