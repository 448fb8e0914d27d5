// Each document's searchable text in one row, so that search opens only the documents that match.

import type { Sql } from "../../platform/types";
import { toSearchText } from "../searchText";
import { upsert } from "../statements";

/** Use `storeDocument`, which keeps this in step. */
export function saveDocumentSearch(sql: Sql, documentId: string, texts: string[]): Promise<void> {
  const searchText = texts.map(toSearchText).join(" ");
  return upsert(sql, "document_search", [
    {
      document_id: documentId,
      characters: [...new Set(searchText)].join(""),
      search_text: searchText,
    },
  ]);
}
