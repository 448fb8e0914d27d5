import { moveSources, sourcesOfDocuments } from "../../db/repositories/documentSources";
import { memosOfDocument, moveMemos } from "../../db/repositories/memos";
import { combineItems } from "../../engine/merge/combineItems";
import { LibraryError } from "../errors";
import type { Services } from "../services";
import { openDocument, saveEdit } from "./openDocument";

/** Moves a document's items, sources and memos into another, which keeps its title. */
export function mergeDocuments(
  { db, system }: Services,
  fromId: string,
  intoId: string,
): Promise<void> {
  return db.transaction(async (sql) => {
    if (fromId === intoId) throw new LibraryError("sameDocument");
    const from = await openDocument(sql, fromId);
    const into = await openDocument(sql, intoId);
    await saveEdit(sql, system, into, { items: combineItems(into.items, from.items, intoId) });
    // The emptied document stays as deleted, so that restoring an older backup does not revive it.
    await saveEdit(sql, system, from, { items: [], deletedAt: system.now() });

    const screenshotIds = (await sourcesOfDocuments(sql, [fromId])).map((s) => s.screenshotId);
    await moveSources(sql, screenshotIds, fromId, intoId);
    const memoIds = (await memosOfDocument(sql, fromId)).map((memo) => memo.id);
    await moveMemos(sql, memoIds, intoId);
  });
}
