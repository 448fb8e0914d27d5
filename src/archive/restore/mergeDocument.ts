import type { TopicDocument } from "../../db/model";
import { findDocument } from "../../db/repositories/documents";
import { saveSources, sourcesOfDocuments } from "../../db/repositories/documentSources";
import { itemsOfDocuments, takenItemIds } from "../../db/repositories/items";
import { markConflicts } from "../../engine/conflicts/markConflicts";
import { combineItems } from "../../engine/merge/combineItems";
import type { Item, Sighting } from "../../engine/types";
import { storeDocument } from "../../library/storeDocument";
import type { DocumentRecord } from "../backupFormat";
import { carryEdits, carryVerdicts, withOurDeletions } from "./carryEdits";
import { mergeTitle } from "./mergeTitle";
import type { Merging } from "./merging";
import { withoutSources } from "./withoutSources";

/** One of the backup's documents, with this device's screenshot ids. */
interface Incoming {
  document: TopicDocument;
  items: Item[];
  /** The sources that already have a document here, and stay in it. */
  knownIds: string[];
  newIds: string[];
}

/** Adds a document of the backup, or what it has that the documents here lack. */
export async function mergeDocument(merging: Merging, record: DocumentRecord): Promise<void> {
  const { sql, homes, documentIds } = merging;
  const incoming = toIncoming(merging, record);
  const homeIds = new Set(incoming.knownIds.flatMap((id) => homes.get(id) ?? []));
  const isIdInUse =
    record.sourceIds.length === 0
      ? (await findDocument(sql, record.id)) !== null
      : (await sourcesOfDocuments(sql, [record.id])).length > 0;

  if (homeIds.size === 0 && !isIdInUse) {
    documentIds.set(record.id, record.id);
    return addDocument(merging, incoming, record.id);
  }

  const [firstHomeId = record.id] = homeIds;
  const mainId = homeIds.has(record.id) ? record.id : firstHomeId;
  documentIds.set(record.id, mainId);
  if (record.deletedAt !== null) {
    // Its new screenshots are filed as deleted too, or a run would organize them again.
    if (incoming.newIds.length > 0) await addDocument(merging, incoming, merging.newId());
    return;
  }
  for (const id of new Set([mainId, ...homeIds])) {
    const local = await findDocument(sql, id);
    if (local) await mergeInto(merging, local, incoming, id === mainId);
  }
}

function toIncoming({ screenshotId, homes }: Merging, record: DocumentRecord): Incoming {
  const { items, sourceIds, ...document } = record;
  const localIds = sourceIds.map(screenshotId);
  const toLocal = (sighting: Sighting): Sighting => ({
    ...sighting,
    screenshotId: screenshotId(sighting.screenshotId),
  });
  return {
    document,
    items: items.map(({ sightings: [first, ...others], ...item }) => ({
      ...item,
      documentId: document.id,
      sightings: [toLocal(first), ...others.map(toLocal)],
    })),
    knownIds: localIds.filter((id) => homes.has(id)),
    newIds: localIds.filter((id) => !homes.has(id)),
  };
}

async function addDocument(merging: Merging, incoming: Incoming, id: string): Promise<void> {
  const items = await itemsOfNewSources(merging, incoming, id);
  await storeDocument(merging.sql, { ...incoming.document, id }, items);
  await addSources(merging, incoming, id);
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
    const arriving = { ...incoming, items: withOurDeletions(incoming.items, stored) };
    items = combineItems(items, await itemsOfNewSources(merging, arriving, local.id), local.id);
    await addSources(merging, incoming, local.id);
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
  await storeDocument(sql, merged, items, stored);
}

async function itemsOfNewSources(
  { sql, newId }: Merging,
  { items, knownIds }: Incoming,
  documentId: string,
): Promise<Item[]> {
  const added = withoutSources(items, knownIds, newId);
  const ids = added.map(({ id }) => id);
  const taken = new Set(await takenItemIds(sql, ids));
  return added.map((item) => ({ ...item, documentId, id: taken.has(item.id) ? newId() : item.id }));
}

function addSources({ sql }: Merging, { newIds }: Incoming, documentId: string): Promise<void> {
  const sources = newIds.map((screenshotId) => ({ documentId, screenshotId }));
  return saveSources(sql, sources);
}

function isSame(a: Item[], b: Item[]): boolean {
  return a.length === b.length && a.every((item, index) => item === b[index]);
}
