import type { Section } from "../../engine/types";
import type { Sql, SqlValue } from "../../platform/types";
import { patternOf, type SearchWord } from "../search/searchWord";
import { select } from "../statements";
import { candidateSerials } from "./searchIndex";

export interface SearchRow {
  kind: "title" | "memo" | "item";
  /** Of the document, the memo or the item. */
  id: string;
  /** Null, like the title, for a standalone memo. */
  documentId: string | null;
  documentTitle: string | null;
  /** Null unless the row is an item. */
  section: Section | null;
  text: string;
}

/** With more candidates, walking the newest documents fills a page sooner than sorting them. */
const MOST_TO_SORT = 500;
/** With more, a page fills so soon that listing them costs more than it saves the walk. */
const MOST_TO_LIST = 4000;

type Table = "documents" | "items" | "memos";
/** Gives the condition that a row of the table holds one word. */
type Holds = (table: Table) => string;
/** Takes a parameter's value and gives its placeholder. */
type Bind = (value: SqlValue) => string;

interface ItemPlan {
  /** CROSS JOIN fixes their order, so that a walk stops once it has enough rows. */
  tables: string;
  isCandidate: string;
}

const allIn = (table: Table, words: Holds[]): string =>
  words.map((holds) => holds(table)).join(" AND ");

const titleQuery = (words: Holds[]): string =>
  `SELECT 'title' AS kind, id, id AS documentId, title AS documentTitle, NULL AS section,
     title AS text
   FROM documents WHERE deleted_at IS NULL AND ${allIn("documents", words)}
   ORDER BY updated_at DESC, id DESC`;

const memoQuery = (words: Holds[]): string =>
  `SELECT 'memo' AS kind, memos.id, document_id AS documentId, title AS documentTitle,
     NULL AS section, text
   FROM memos LEFT JOIN documents ON documents.id = document_id
   WHERE memos.deleted_at IS NULL AND ${allIn("memos", words)}
   ORDER BY memos.updated_at DESC`;

/** Of several words, the title may supply all but one. */
function itemCondition(words: Holds[]): string {
  if (words.length === 1) return allIn("items", words);
  const inEither = words.map((holds) => `(${holds("items")} OR ${holds("documents")})`);
  return `${inEither.join(" AND ")} AND (${words.map((holds) => holds("items")).join(" OR ")})`;
}

// An item that only repeats the title is left to the title's own result.
const itemQuery = (words: Holds[], { tables, isCandidate }: ItemPlan): string =>
  `SELECT 'item' AS kind, items.id, documents.id AS documentId, title AS documentTitle, section, text
   FROM ${tables}
   WHERE items.document_id = documents.id AND ${isCandidate}
     AND ${itemCondition(words)}
     AND items.search_text <> documents.search_text
     AND documents.deleted_at IS NULL AND items.deleted_at IS NULL
   ORDER BY updated_at DESC, documents.id DESC, position`;

async function planItems(sql: Sql, words: SearchWord[], bind: Bind): Promise<ItemPlan> {
  const walk = "documents CROSS JOIN items";
  const serials = await candidateSerials(sql, words, MOST_TO_LIST);
  if (!serials) return { tables: walk, isCandidate: "true" };
  const list = `json_each(${bind(JSON.stringify(serials))})`;
  if (serials.length > MOST_TO_SORT) {
    // The plus keeps SQLite from looking the candidates up anew for each document.
    return { tables: walk, isCandidate: `+serial IN (SELECT value FROM ${list})` };
  }
  return {
    tables: `${list} AS candidate CROSS JOIN items CROSS JOIN documents`,
    isCandidate: "serial = candidate.value",
  };
}

function conditionOf(word: SearchWord, bind: Bind): Holds {
  const escape = (text: string): string => text.replace(/[*?[]/g, "[$&]");
  const patterns = word.map((spelling) => bind(`*${patternOf(spelling, escape)}*`));
  return (table) => `(${patterns.map((glob) => `${table}.search_text GLOB ${glob}`).join(" OR ")})`;
}

/** Titles, then memos, then items, each last updated first. */
export async function searchRows(
  sql: Sql,
  words: SearchWord[],
  limit: number,
): Promise<SearchRow[]> {
  const params: SqlValue[] = [];
  const bind: Bind = (value) => `?${params.push(value)}`;
  const conditions = words.map((word) => conditionOf(word, bind));
  const rows: SearchRow[] = [];
  const addRows = async (query: string): Promise<void> => {
    const statement = `${query} LIMIT ?${params.length + 1}`;
    rows.push(...(await select<SearchRow>(sql, statement, [...params, limit - rows.length])));
  };

  await addRows(titleQuery(conditions));
  if (rows.length < limit) await addRows(memoQuery(conditions));
  if (rows.length < limit) await addRows(itemQuery(conditions, await planItems(sql, words, bind)));
  return rows;
}
