import type { TopicDocument } from "../../db/model";
import { findDocument } from "../../db/repositories/documents";
import { sourcesOfDocuments } from "../../db/repositories/documentSources";
import { memosOfDocument, saveMemos } from "../../db/repositories/memos";
import { screenshotsById } from "../../db/repositories/screenshots";
import { topicOf } from "../../engine/topics/topicOf";
import { storedReadings } from "../../library/storedReadings";
import { fitTitle } from "../../library/title";
import type { Sql } from "../../platform/types";
import type { Merging } from "./merging";

/** A title that the user wrote beats one that the app chose. Of two, the backup's becomes a memo. */
export async function mergeTitle(
  { sql, now, newId }: Merging,
  ours: TopicDocument,
  theirs: TopicDocument,
  theirSourceIds: string[],
): Promise<string> {
  if (ours.title === theirs.title || !theirs.userEdited) return ours.title;
  // The user gave this title up here, by merging its document into another.
  if ((await findDocument(sql, theirs.id))?.title === theirs.title) return ours.title;
  const ourSourceIds = (await sourcesOfDocuments(sql, [ours.id])).map((s) => s.screenshotId);
  const chosenByApp = await engineTitles(sql, [...ourSourceIds, ...theirSourceIds]);
  if (chosenByApp.has(theirs.title)) return ours.title;
  if (!ours.userEdited || chosenByApp.has(ours.title)) return theirs.title;

  if (!(await memosOfDocument(sql, ours.id)).some((memo) => memo.text === theirs.title)) {
    const times = { createdAt: now, updatedAt: now, deletedAt: null };
    await saveMemos(sql, [{ id: newId(), documentId: ours.id, text: theirs.title, ...times }]);
  }
  return ours.title;
}

async function engineTitles(sql: Sql, screenshotIds: string[]): Promise<Set<string>> {
  const stored = await storedReadings(sql, await screenshotsById(sql, screenshotIds));
  const readings = stored.map(({ reading }) => reading);
  const topics = [topicOf(readings), ...readings.map((reading) => topicOf([reading]))];
  return new Set(topics.map(({ title }) => fitTitle(title)));
}
