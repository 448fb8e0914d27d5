import type { TopicDocument, WholeDocument } from "../../db/model";
import { findLiveDocument } from "../../db/repositories/documents";
import { itemsOfDocuments } from "../../db/repositories/items";
import { markConflicts } from "../../engine/conflicts/markConflicts";
import type { Item } from "../../engine/types";
import type { Sql, System } from "../../platform/types";
import { LibraryError } from "../errors";
import { storeDocument } from "../storeDocument";

export async function openDocument(sql: Sql, id: string | null): Promise<WholeDocument> {
  const document = await findLiveDocument(sql, id);
  if (!document) throw new LibraryError("gone");
  return { document, items: await itemsOfDocuments(sql, [document.id]) };
}

/** Stores the user's change, and brings conflicts and counts up to date. */
export function saveEdit(
  sql: Sql,
  system: System,
  opened: WholeDocument,
  { items = opened.items, ...fields }: Partial<TopicDocument> & { items?: Item[] },
): Promise<void> {
  return storeDocument(
    sql,
    { ...opened.document, ...fields, userEdited: true, updatedAt: system.now() },
    markConflicts(items, () => system.uuid()),
    opened,
  );
}
