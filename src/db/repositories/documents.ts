import type { Sql, SqlValue } from "../../platform/types";
import type { DocumentSummary, TopicDocument } from "../model";
import { toSearchText } from "../search/searchText";
import { JSON_LIST, select, upsert } from "../statements";

type DocumentRow = Omit<TopicDocument, "topicTerms" | "userEdited"> & {
  topicTerms: string;
  userEdited: number;
};

async function selectDocuments(
  sql: Sql,
  condition: string,
  params: SqlValue[] = [],
): Promise<TopicDocument[]> {
  const rows = await select<DocumentRow>(
    sql,
    `SELECT id, title, topic_terms AS topicTerms, created_at AS createdAt, updated_at AS updatedAt,
       user_edited AS userEdited, engine_version AS engineVersion, mode, deleted_at AS deletedAt
     FROM documents WHERE ${condition} ORDER BY updated_at DESC, id DESC`,
    params,
  );
  return rows.map((row) => ({
    ...row,
    topicTerms: JSON.parse(row.topicTerms) as string[],
    userEdited: row.userEdited === 1,
  }));
}

/** Last updated first, with the deleted ones. */
export function allDocuments(sql: Sql): Promise<TopicDocument[]> {
  return selectDocuments(sql, "1");
}

/** With the deleted ones. */
export function documentsById(sql: Sql, ids: string[]): Promise<TopicDocument[]> {
  return selectDocuments(sql, `id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}

/** Finds a deleted document too. */
export async function findDocument(sql: Sql, id: string): Promise<TopicDocument | null> {
  return (await selectDocuments(sql, "id = ?", [id]))[0] ?? null;
}

export async function findLiveDocument(sql: Sql, id: string | null): Promise<TopicDocument | null> {
  if (id === null) return null;
  return (await selectDocuments(sql, "id = ? AND deleted_at IS NULL", [id]))[0] ?? null;
}

export async function setDeletedAt(sql: Sql, id: string, deletedAt: number | null): Promise<void> {
  await sql.execute("UPDATE documents SET deleted_at = ? WHERE id = ?", [deletedAt, id]);
}

/** Use `storeDocument`, which keeps the items and their summary in step. */
export function saveDocuments(
  sql: Sql,
  documents: { document: TopicDocument; summary: DocumentSummary }[],
): Promise<void> {
  return upsert(
    sql,
    "documents",
    documents.map(({ document, summary }) => ({
      id: document.id,
      title: document.title,
      topic_terms: document.topicTerms,
      created_at: document.createdAt,
      updated_at: document.updatedAt,
      user_edited: Number(document.userEdited),
      engine_version: document.engineVersion,
      mode: document.mode,
      deleted_at: document.deletedAt,
      search_text: toSearchText(document.title),
      key_fact: summary.keyFact,
      item_count: summary.itemCount,
      conflict_count: summary.conflictCount,
    })),
  );
}

const REBUILDABLE = "NOT user_edited AND deleted_at IS NULL";

export async function idsBuiltBefore(sql: Sql, engineVersion: number): Promise<string[]> {
  const rows = await select<{ id: string }>(
    sql,
    `SELECT id FROM documents WHERE ${REBUILDABLE} AND engine_version < ? ORDER BY updated_at DESC`,
    [engineVersion],
  );
  return rows.map((row) => row.id);
}

export async function markUneditedOutdated(sql: Sql): Promise<void> {
  await sql.execute(`UPDATE documents SET engine_version = 0 WHERE ${REBUILDABLE}`);
}

/** Their items and their lists of sources go too. */
export async function removeAllDocuments(sql: Sql): Promise<void> {
  await sql.execute("DELETE FROM documents");
}
