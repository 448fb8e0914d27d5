// Narrows a search to the few items that could match. An entry's rowid is its item's serial.
// Indexing many items at once costs half as much, so new ones wait, and every search checks those.

import type { Sql } from "../../platform/types";
import { indexQuery, itemTerms, titleTerms } from "../search/searchTerms";
import type { SearchWord } from "../search/searchWord";
import { JSON_LIST, select, selectJson } from "../statements";

const MOST_WAITING = 150;

/** For saved items whose text or title is new. Use `storeDocument`, which keeps this in step. */
export async function indexItems(sql: Sql, itemIds: string[]): Promise<void> {
  if (itemIds.length === 0) return;
  const queued = await select<{ place: number }>(
    sql,
    `INSERT OR IGNORE INTO unindexed_items (serial)
     SELECT serial FROM items WHERE id IN ${JSON_LIST} RETURNING place`,
    [JSON.stringify(itemIds)],
  );
  if (queued.some(({ place }) => place > MOST_WAITING)) await indexWaiting(sql);
}

export async function indexWaiting(sql: Sql): Promise<void> {
  // FTS5 writes out all that it holds whenever a rowid is lower than the last, hence the order.
  const waiting = await selectJson<[serial: number, text: string, title: string][]>(
    sql,
    `SELECT json_group_array(
       json_array(serial, items.search_text, documents.search_text) ORDER BY serial)
     FROM unindexed_items CROSS JOIN items USING (serial)
     CROSS JOIN documents ON documents.id = document_id`,
  );
  const entries = waiting.map(([serial, text, title]) => [
    serial,
    `${itemTerms(text)} ${titleTerms(title)}`,
  ]);
  await sql.execute(
    `INSERT OR REPLACE INTO item_search (rowid, terms)
     SELECT value ->> 0, value ->> 1 FROM jsonb_each(?)`,
    [JSON.stringify(entries)],
  );
  await sql.execute("DELETE FROM unindexed_items");
}

export async function unindexItems(sql: Sql, serials: number[]): Promise<void> {
  if (serials.length === 0) return;
  await sql.execute(`DELETE FROM item_search WHERE rowid IN ${JSON_LIST}`, [
    JSON.stringify(serials),
  ]);
}

export async function clearSearchIndex(sql: Sql): Promise<void> {
  await sql.execute("INSERT INTO item_search (item_search) VALUES ('delete-all')");
}

/** The serials of the items that may hold the words, or null if there are more than `most`. */
export async function candidateSerials(
  sql: Sql,
  words: SearchWord[],
  most: number,
): Promise<number[] | null> {
  const serials = await selectJson<number[]>(
    sql,
    `SELECT json_group_array(serial) FROM (
       SELECT serial FROM unindexed_items
       UNION SELECT * FROM (SELECT rowid FROM item_search(?) LIMIT ?))`,
    [indexQuery(words), most + 1],
  );
  return serials.length > most ? null : serials;
}
