import type { Section } from "../../engine/types";
import type { Sql, SqlValue } from "../../platform/types";
import { select } from "../statements";

/** Some search text, and perhaps one more character from a range. */
export interface Spelling {
  text: string;
  next?: { first: string; last: string };
}

/** Matches its stem followed by any one of its endings, or the stem alone if it has none. */
export interface SearchWord {
  stem: string;
  endings: Spelling[];
}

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

/** Takes a parameter's value, and gives its placeholder. */
type Bind = (value: SqlValue) => string;
/** Gives the condition that a table's search text holds one word. */
type Holds = (table: string) => string;

const titleQuery = (words: Holds[]): string =>
  `SELECT 'title' AS kind, id, id AS documentId, title AS documentTitle, NULL AS section,
     title AS text
   FROM documents WHERE deleted_at IS NULL AND ${words.map((holds) => holds("documents")).join(" AND ")}
   ORDER BY updated_at DESC, id DESC`;

const memoQuery = (words: Holds[]): string =>
  `SELECT 'memo' AS kind, memos.id, document_id AS documentId, title AS documentTitle,
     NULL AS section, text
   FROM memos LEFT JOIN documents ON documents.id = document_id
   WHERE memos.deleted_at IS NULL AND ${words.map((holds) => holds("memos")).join(" AND ")}
   ORDER BY memos.updated_at DESC`;

// CROSS JOIN makes SQLite walk the documents newest first, and stop once it has enough rows.
// An item that only repeats the title is left to the title's own result.
const itemQuery = (words: Holds[]): string =>
  `SELECT 'item' AS kind, items.id, document_id AS documentId, title AS documentTitle, section, text
   FROM documents CROSS JOIN items ON document_id = documents.id
   WHERE documents.deleted_at IS NULL AND items.deleted_at IS NULL AND ${itemCondition(words)}
     AND items.search_text <> documents.search_text
   ORDER BY updated_at DESC, documents.id DESC, position`;

function itemCondition(words: Holds[]): string {
  const anyInItem = `(${words.map((holds) => holds("items")).join(" OR ")})`;
  if (words.length === 1) return anyInItem;
  const eachInEither = words.map((holds) => `(${holds("items")} OR ${holds("documents")})`);
  return [...eachInEither, anyInItem].join(" AND ");
}

function conditionOf({ stem, endings }: SearchWord, bind: Bind): Holds {
  // `instr` is the quicker test, so it also screens rows for the patterns.
  const stemParam = bind(stem);
  const patternParams = endings.map(({ text, next }) => {
    const literal = (stem + text).replace(/[*?[]/g, "[$&]");
    return bind(`*${literal}${next ? `[${next.first}-${next.last}]` : ""}*`);
  });
  return (table) => {
    const patterns = patternParams.map((param) => `${table}.search_text GLOB ${param}`);
    const ending = patterns.length > 0 ? ` AND (${patterns.join(" OR ")})` : "";
    return `(instr(${table}.search_text, ${stemParam})${ending})`;
  };
}

export async function searchRows(
  sql: Sql,
  words: SearchWord[],
  limit: number,
): Promise<SearchRow[]> {
  const params: SqlValue[] = [];
  const conditions = words.map((word) => conditionOf(word, (value) => `?${params.push(value)}`));
  const rows: SearchRow[] = [];
  for (const query of [titleQuery, memoQuery, itemQuery]) {
    if (rows.length === limit) break;
    const statement = `${query(conditions)} LIMIT ?${params.length + 1}`;
    rows.push(...(await select<SearchRow>(sql, statement, [...params, limit - rows.length])));
  }
  return rows;
}
