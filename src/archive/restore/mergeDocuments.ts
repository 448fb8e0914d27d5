import type { TopicDocument } from "../../db/model";
import { documentsById, findDocument } from "../../db/repositories/documents";
import { sourcesOfDocuments } from "../../db/repositories/documentSources";
import { itemsOfDocuments } from "../../db/repositories/items";
import { markConflicts } from "../../engine/conflicts/markConflicts";
import { combineItems } from "../../engine/merge/combineItems";
import type { Item } from "../../engine/types";
import { storeDocument } from "../../library/storeDocument";
import type { DocumentRecord } from "../backupFormat";
import {
  addDocuments,
  addSources,
  type Incoming,
  newParts,
  toIncoming,
  withId,
} from "./addDocuments";
import { carryEdits, carryVerdicts, withOurDeletions } from "./carryEdits";
import { mergeTitle } from "./mergeTitle";
import type { Merging } from "./merging";

/** Adds the backup's documents, or what they have that the documents here lack. */
export async function mergeDocuments(merging: Merging, records: DocumentRecord[]): Promise<void> {
  const { sql, documentIds } = merging;
  const ids = records.map(({ id }) => id);
  const storedIds = new Set((await documentsById(sql, ids)).map(({ id }) => id));
  const idsWithSources = new Set((await sourcesOfDocuments(sql, ids)).map((s) => s.documentId));

  const added: Incoming[] = [];
  for (const record of records) {
    const incoming = toIncoming(merging, record);
    // A document here that gave up all its screenshots makes way for one that has some.
    const isIdInUse = (record.sourceIds.length > 0 ? idsWithSources : storedIds).has(record.id);
    if (incoming.knownIds.length > 0 || isIdInUse) {
      await mergeKnown(merging, incoming);
    } else {
      documentIds.set(record.id, record.id);
      added.push(incoming);
    }
  }
  await addDocuments(merging, added);
}

/** For a document whose id, or some of whose screenshots, are here already. */
async function mergeKnown(merging: Merging, incoming: Incoming): Promise<void> {
  const { sql, homes, documentIds, newId } = merging;
  const { document: theirs, knownIds, newIds } = incoming;
  const homeIds = new Set(knownIds.flatMap((id) => homes.get(id) ?? []));
  const [firstHomeId = theirs.id] = homeIds;
  const mainId = homeIds.has(theirs.id) ? theirs.id : firstHomeId;
  documentIds.set(theirs.id, mainId);
  if (theirs.deletedAt !== null) {
    // Its new screenshots are filed as deleted too, or a run would organize them again.
    if (newIds.length > 0) await addDocuments(merging, [withId(incoming, newId())]);
    return;
  }
  for (const id of new Set([mainId, ...homeIds])) {
    const local = await findDocument(sql, id);
    if (local) await mergeInto(merging, local, incoming, id === mainId);
  }
}

/** Only the main document takes the new screenshots and the title. Any is shown again if deleted. */
async function mergeInto(
  merging: Merging,
  local: TopicDocument,
  incoming: Incoming,
  isMain: boolean,
): Promise<void> {
  const { sql, newId } = merging;
  const theirs = incoming.document;
  const gainsSources = isMain && incoming.newIds.length > 0;
  if (!gainsSources && !theirs.userEdited && local.deletedAt === null) return;

  const theirSourceIds = [...incoming.knownIds, ...incoming.newIds];
  const title = isMain ? await mergeTitle(merging, local, theirs, theirSourceIds) : local.title;
  const stored = await itemsOfDocuments(sql, [local.id]);
  let items = stored;
  if (gainsSources) {
    const arriving = withId(
      { ...incoming, items: withOurDeletions(incoming.items, stored) },
      local.id,
    );
    const [part] = await newParts(merging, [arriving]);
    items = combineItems(items, part!.items, local.id);
    await addSources(merging, [arriving]);
  }
  const sources = await sourcesOfDocuments(sql, [local.id]);
  const sourceIds = new Set(sources.map(({ screenshotId }) => screenshotId));
  items = carryEdits(items, incoming.items, { documentId: local.id, sourceIds, newId });
  items = carryVerdicts(
    isSame(items, stored) ? items : markConflicts(items, newId),
    incoming.items,
  );

  const isUnchanged = !gainsSources && title === local.title && isSame(items, stored);
  if (isUnchanged && local.deletedAt === null) return;
  const merged: TopicDocument = {
    ...local,
    title,
    updatedAt: Math.max(local.updatedAt, theirs.updatedAt),
    userEdited: local.userEdited || theirs.userEdited,
    engineVersion: Math.min(local.engineVersion, theirs.engineVersion),
    deletedAt: null,
  };
  await storeDocument(sql, merged, items, { document: local, items: stored });
}

function isSame(a: Item[], b: Item[]): boolean {
  return a.length === b.length && a.every((item, index) => item === b[index]);
}
