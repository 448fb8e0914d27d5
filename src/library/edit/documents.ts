import { MAX_TITLE_LENGTH } from "../../db/model";
import { setDeletedAt } from "../../db/repositories/documents";
import { moveMemos, memosOfDocument } from "../../db/repositories/memos";
import { requireText } from "../errors";
import type { Services } from "../services";
import { onOneLine } from "../title";
import type { Undo } from "../undo";
import { openDocument, saveEdit } from "./openDocument";

export function renameDocument({ db, system }: Services, id: string, typed: string): Promise<void> {
  return db.transaction(async (sql) => {
    const title = requireText(onOneLine(typed), MAX_TITLE_LENGTH);
    const opened = await openDocument(sql, id);
    if (title !== opened.document.title) await saveEdit(sql, system, opened, { title });
  });
}

/** Photos and copies are untouched, and the document's memos stay as standalone ones. */
export async function deleteDocument({ db, system }: Services, id: string): Promise<Undo> {
  const memoIds = await db.transaction(async (sql) => {
    await openDocument(sql, id);
    await setDeletedAt(sql, id, system.now());
    const ids = (await memosOfDocument(sql, id)).map((memo) => memo.id);
    await moveMemos(sql, ids, null);
    return ids;
  });
  let isUndone = false;
  return async () => {
    // A second call could otherwise revive a document that has since been merged away.
    if (isUndone) return;
    await db.transaction(async (sql) => {
      await setDeletedAt(sql, id, null);
      await moveMemos(sql, memoIds, id);
    });
    isUndone = true;
  };
}
