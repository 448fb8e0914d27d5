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

type Table = "documents" | "document_search" | "items" | "memos";
/** Gives the condition that a row of the table holds one word. */
type Holds = (table: Table) => string;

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

// CROSS JOIN makes SQLite walk the documents newest first, and stop once it has enough rows.
// An item that only repeats the title is left to the title's own result.
const itemQuery = (words: Holds[]): string =>
  `SELECT 'item' AS kind, items.id, documents.id AS documentId, title AS documentTitle, section, text
   FROM documents
   CROSS JOIN document_search ON document_search.document_id = documents.id
   CROSS JOIN items ON items.document_id = documents.id
   WHERE documents.deleted_at IS NULL AND ${allIn("document_search", words)}
     AND items.deleted_at IS NULL
     AND ${words.map((holds) => `(${holds("items")} OR ${holds("documents")})`).join(" AND ")}
     AND (${words.map((holds) => holds("items")).join(" OR ")})
     AND items.search_text <> documents.search_text
   ORDER BY updated_at DESC, documents.id DESC, position`;

/** `bind` takes a parameter's value and gives its placeholder. */
function conditionOf({ stem, endings }: SearchWord, bind: (value: string) => string): Holds {
  const stemParam = bind(stem);
  const patterns = endings.map(({ text, next }) => {
    const literal = (stem + text).replace(/[*?[]/g, "[$&]");
    return {
      param: bind(`*${literal}${next ? `[${next.first}-${next.last}]` : ""}*`),
      isOneCharacter: literal.length + (next ? 1 : 0) === 1,
    };
  });
  return (table) => {
    // A pattern that opens with a range is slow, so it runs over a document's distinct characters.
    const tests = patterns.map(({ param, isOneCharacter }) => {
      const column = isOneCharacter && table === "document_search" ? "characters" : "search_text";
      return `${table}.${column} GLOB ${param}`;
    });
    // `instr` is the quicker test, so it also screens rows for the patterns.
    const ending = tests.length > 0 ? ` AND (${tests.join(" OR ")})` : "";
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
