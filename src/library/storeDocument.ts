import type { TopicDocument } from "../db/model";
import { saveDocument } from "../db/repositories/documents";
import { saveDocumentSearch } from "../db/repositories/documentSearch";
import { removeItems, saveItems, savePositions } from "../db/repositories/items";
import { openConflictCount } from "../engine/conflicts/markConflicts";
import { keyFact } from "../engine/facts/keyFact";
import type { Item } from "../engine/types";
import type { Sql } from "../platform/types";
import { withRivalValues } from "./openConflicts";

/**
 * The one way to write a document. `items` is its whole list, deleted ones included, and `stored`
 * the list as it was read: an item in both is not written again. Call inside a transaction.
 */
export async function storeDocument(
  sql: Sql,
  document: TopicDocument,
  items: Item[],
  stored: Item[] = [],
): Promise<void> {
  const live = items.filter((item) => item.deletedAt === null);
  const shown = live.filter((item) => item.verdict !== "superseded");
  const fact = keyFact(shown, document.title);
  await saveDocument(sql, document, {
    keyFact: fact && withRivalValues(shown, fact),
    itemCount: shown.length,
    conflictCount: openConflictCount(items),
  });
  await saveDocumentSearch(sql, document.id, [document.title, ...live.map((item) => item.text)]);

  const keptIds = new Set(items.map((item) => item.id));
  const goneIds = stored.map((item) => item.id).filter((id) => !keptIds.has(id));
  await removeItems(sql, document.id, goneIds);

  // A sentence that lands in the middle moves all that follow, which need no more than a number.
  const storedById = new Map(stored.map((item) => [item.id, item]));
  const changed = items.filter((item) => item !== storedById.get(item.id));
  const onlyMoved = new Set(changed.filter((item) => isAlike(item, storedById.get(item.id))));
  const rewritten = changed.filter((item) => !onlyMoved.has(item));
  await savePositions(sql, [...onlyMoved]);
  await saveItems(sql, rewritten);
}

function isAlike(item: Item, stored: Item | undefined): boolean {
  const fields = Object.keys(item) as (keyof Item)[];
  return fields.every((field) => field === "order" || item[field] === stored?.[field]);
}
