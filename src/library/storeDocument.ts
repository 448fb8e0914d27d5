import type { TopicDocument } from "../db/model";
import { saveDocument } from "../db/repositories/documents";
import { saveDocumentSearch } from "../db/repositories/documentSearch";
import { removeItems, saveItems } from "../db/repositories/items";
import { openConflictCount } from "../engine/conflicts/markConflicts";
import { keyFact } from "../engine/facts/keyFact";
import type { Item } from "../engine/types";
import type { Sql } from "../platform/types";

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
  await saveDocument(sql, document, {
    keyFact: keyFact(shown, document.title)?.text ?? null,
    itemCount: shown.length,
    conflictCount: openConflictCount(items),
  });
  await saveDocumentSearch(sql, document.id, [document.title, ...live.map((item) => item.text)]);

  const keptIds = new Set(items.map((item) => item.id));
  const goneIds = stored.map((item) => item.id).filter((id) => !keptIds.has(id));
  await removeItems(sql, document.id, goneIds);

  const unchanged = new Set(stored);
  const changed = items.filter((item) => !unchanged.has(item));
  await saveItems(sql, changed);
}
