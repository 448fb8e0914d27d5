// Where only the backup's side edited a document, that side is taken whole: its grouping as well as
// its words. The unedited documents here give up the screenshots in question first.

import { findDocument, findLiveDocument } from "../../db/repositories/documents";
import { removeSources, sourcesOfDocuments } from "../../db/repositories/documentSources";
import { itemsOfDocuments } from "../../db/repositories/items";
import { memosOfDocument, moveMemos } from "../../db/repositories/memos";
import { markConflicts } from "../../engine/conflicts/markConflicts";
import { storeDocument } from "../../library/storeDocument";
import { type Merging, readHomes } from "./merging";
import { withoutSources } from "./withoutSources";

/** A document that gave up all its screenshots, and one of them. */
export interface Emptied {
  documentId: string;
  screenshotId: string;
}

export async function releaseSources(merging: Merging, backupIds: string[]): Promise<Emptied[]> {
  const { sql, homes, now, newId } = merging;
  const wanted = new Map<string, [string, ...string[]]>();
  for (const id of new Set(backupIds.map(merging.screenshotId))) {
    const documentId = homes.get(id);
    if (documentId !== undefined) wanted.set(documentId, [id, ...(wanted.get(documentId) ?? [])]);
  }

  const emptied: Emptied[] = [];
  for (const [documentId, ids] of wanted) {
    const document = await findDocument(sql, documentId);
    if (!document || document.userEdited) continue;
    await removeSources(sql, documentId, ids);
    for (const id of ids) homes.delete(id);

    const stored = { document, items: await itemsOfDocuments(sql, [documentId]) };
    if ((await sourcesOfDocuments(sql, [documentId])).length > 0) {
      const remaining = markConflicts(withoutSources(stored.items, ids, newId), newId);
      await storeDocument(sql, document, remaining, stored);
    } else {
      await storeDocument(sql, { ...document, deletedAt: now }, [], stored);
      emptied.push({ documentId, screenshotId: ids[0] });
    }
  }
  return emptied;
}

/** Memos follow the screenshots of a document that the backup left empty. */
export async function rehomeMemos({ sql }: Merging, emptied: Emptied[]): Promise<void> {
  if (emptied.length === 0) return;
  const homes = await readHomes(sql);
  for (const { documentId, screenshotId } of emptied) {
    if (await findLiveDocument(sql, documentId)) continue;
    const home = homes.get(screenshotId) ?? null;
    const memoIds = (await memosOfDocument(sql, documentId)).map(({ id }) => id);
    await moveMemos(sql, memoIds, home);
  }
}
