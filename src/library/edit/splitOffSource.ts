import { moveSources } from "../../db/repositories/documentSources";
import { screenshotsOfDocument } from "../../db/repositories/screenshots";
import { splitItems } from "../../engine/merge/splitItems";
import { topicOf } from "../../engine/topics/topicOf";
import { LibraryError } from "../errors";
import type { Services } from "../services";
import { storedReadings } from "../storedReadings";
import { fitTitle } from "../title";
import { openDocument, saveEdit } from "./openDocument";

/** Gives one screenshot a document of its own, and resolves to its id. Memos stay where they are. */
export function splitOffSource(
  { db, system }: Services,
  documentId: string,
  screenshotId: string,
): Promise<string> {
  return db.transaction(async (sql) => {
    const opened = await openDocument(sql, documentId);
    const sources = await screenshotsOfDocument(sql, documentId);
    const source = sources.find((screenshot) => screenshot.id === screenshotId);
    if (!source) throw new LibraryError("gone");
    if (sources.length === 1) throw new LibraryError("onlySource");

    const newId = (): string => system.uuid();
    const id = newId();
    const { remaining, moved } = splitItems(opened.items, screenshotId, { documentId: id, newId });
    const topic = topicOf((await storedReadings(sql, [source])).map(({ reading }) => reading));
    await saveEdit(
      sql,
      system,
      { document: opened.document, items: [] },
      {
        id,
        title: fitTitle(topic.title) || opened.document.title,
        topicTerms: topic.topicTerms,
        createdAt: system.now(),
        items: moved,
      },
    );
    await saveEdit(sql, system, opened, { items: remaining });
    await moveSources(sql, [screenshotId], documentId, id);
    return id;
  });
}
