// Narrows a search to the few items that could match. An entry's rowid is its item's serial.

import type { Item } from "../../engine/types";
import type { Sql } from "../../platform/types";
import { indexQuery, itemTerms, titleTerms } from "../search/searchTerms";
import { toSearchText } from "../search/searchText";
import type { SearchWord } from "../search/searchWord";
import { JSON_LIST, selectJson } from "../statements";

/** Call once the items are saved. Use `storeDocument`, which keeps this in step. */
export async function indexItems(
  sql: Sql,
  documents: { title: string; items: Item[] }[],
): Promise<void> {
  const entries = documents
    .filter(({ items }) => items.length > 0)
    .map(({ title, items }) => [
      titleTerms(toSearchText(title)),
      Object.fromEntries(items.map(({ id, text }) => [id, itemTerms(toSearchText(text))])),
    ]);
  if (entries.length === 0) return;
  // FTS5 writes out all that it holds whenever a rowid is lower than the last.
  await sql.execute(
    `INSERT OR REPLACE INTO item_search (rowid, terms)
     SELECT serial, item.value || ' ' || (document.value ->> 0)
     FROM jsonb_each(?) AS document CROSS JOIN jsonb_each(document.value, '$[1]') AS item
     CROSS JOIN items ON items.id = item.key ORDER BY serial`,
    [JSON.stringify(entries)],
  );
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
    "SELECT json_group_array(rowid) FROM (SELECT rowid FROM item_search(?) LIMIT ?)",
    [indexQuery(words), most + 1],
  );
  return serials.length > most ? null : serials;
}
