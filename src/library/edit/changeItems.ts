import { documentIdOfItem } from "../../db/repositories/items";
import type { Item } from "../../engine/types";
import { LibraryError } from "../errors";
import type { Services } from "../services";
import { openDocument, saveEdit } from "./openDocument";

/**
 * Passes each item of the target's document through `change`, which returns it as it is or anew.
 * Resolves to the items as they were.
 */
export function changeItems(
  { db, system }: Services,
  targetId: string,
  change: (item: Item, target: Item) => Item,
): Promise<Item[]> {
  return db.transaction(async (sql) => {
    const opened = await openDocument(sql, await documentIdOfItem(sql, targetId));
    const target = opened.items.find((item) => item.id === targetId);
    if (!target) throw new LibraryError("gone");
    const items = opened.items.map((item) => change(item, target));
    const isChanged = items.some((item, position) => item !== opened.items[position]);
    if (isChanged) await saveEdit(sql, system, opened, { items });
    return opened.items;
  });
}
