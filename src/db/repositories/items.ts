import type { Item } from "../../engine/types";
import type { Sql } from "../../platform/types";
import { toSearchText } from "../searchText";
import { JSON_LIST, select, upsert } from "../statements";

// A row comes as one JSON text: reading its columns one by one costs several times as much.
const ITEM_AS_JSON = `json_object(
  'id', id, 'documentId', document_id, 'section', section, 'text', text,
  'originalText', original_text, 'order', position, 'stepNumber', step_number,
  'stepList', step_list, 'label', label, 'value', value, 'sightings', json(sightings),
  'conflictGroupId', conflict_group_id, 'verdict', verdict,
  'userEdited', json(iif(user_edited, 'true', 'false')), 'deletedAt', deleted_at)`;

/** In reading order within each document, with the deleted items. */
export async function itemsOfDocuments(sql: Sql, documentIds: string[]): Promise<Item[]> {
  const rows = await select<{ item: string }>(
    sql,
    `SELECT ${ITEM_AS_JSON} AS item FROM items WHERE document_id IN ${JSON_LIST}
     ORDER BY document_id, position, id`,
    [JSON.stringify(documentIds)],
  );
  return rows.map((row) => JSON.parse(row.item) as Item);
}

export async function documentIdOfItem(sql: Sql, itemId: string): Promise<string | null> {
  const statement = "SELECT document_id AS documentId FROM items WHERE id = ?";
  return (await select<{ documentId: string }>(sql, statement, [itemId]))[0]?.documentId ?? null;
}

/** Use `storeDocument`, which keeps the document's summary in step. */
export function saveItems(sql: Sql, items: Item[]): Promise<void> {
  return upsert(
    sql,
    "items",
    items.map((item) => ({
      id: item.id,
      document_id: item.documentId,
      source_screenshot_id: item.sightings[0].screenshotId,
      section: item.section,
      text: item.text,
      original_text: item.originalText,
      position: item.order,
      step_number: item.stepNumber,
      step_list: item.stepList,
      label: item.label,
      value: item.value,
      conflict_group_id: item.conflictGroupId,
      verdict: item.verdict,
      user_edited: Number(item.userEdited),
      deleted_at: item.deletedAt,
      search_text: toSearchText(item.text),
      sightings: JSON.stringify(item.sightings),
    })),
  );
}

/** Leaves alone any of the items that has moved to another document. */
export async function removeItems(sql: Sql, documentId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await sql.execute(`DELETE FROM items WHERE document_id = ? AND id IN ${JSON_LIST}`, [
    documentId,
    JSON.stringify(ids),
  ]);
}

/** Those of the ids that an item of any document has. */
export async function takenItemIds(sql: Sql, ids: string[]): Promise<string[]> {
  const statement = `SELECT id FROM items WHERE id IN ${JSON_LIST}`;
  return (await select<{ id: string }>(sql, statement, [JSON.stringify(ids)])).map(({ id }) => id);
}
