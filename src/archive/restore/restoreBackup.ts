import { allScreenshots, screenshotsById } from "../../db/repositories/screenshots";
import { sweepLooseFiles } from "../../library/imageFiles";
import { indexScreenshot } from "../../library/matchTopic";
import type { Services } from "../../library/services";
import { storedReadings } from "../../library/storedReadings";
import { totalSize } from "../backupFormat";
import { type Advance, type ArchiveOptions, namingFullDisk, runAlone, trackProgress } from "../job";
import { clearLibrary } from "./clearLibrary";
import type { InspectedBackup } from "./inspectBackup";
import { mergeDocument } from "./mergeDocument";
import { mergeMemos } from "./mergeMemos";
import { mergeScreenshots } from "./mergeScreenshots";
import { type Merging, startMerging } from "./merging";
import { rehomeMemos, releaseSources } from "./releaseSources";
import { requireSpaceToRestore, stageImages } from "./stageImages";

export type RestoreMode = "merge" | "replace";

/** Progress counts bytes, and indexing one screenshot takes about as long as copying this many. */
const INDEXING_WORK = 500_000;

/** All or nothing. Rejects with an `ArchiveError` where the cause is known. */
export function restoreBackup(
  services: Services,
  backup: InspectedBackup,
  mode: RestoreMode,
  options: ArchiveOptions = {},
): Promise<void> {
  const { db, system } = services;
  const { reader, catalogue } = backup;
  const restore = async (): Promise<void> => {
    await sweepLooseFiles(services);
    const local = await allScreenshots(db);
    await requireSpaceToRestore(services, reader, catalogue.images, local);
    const work = totalSize([...reader.files.values()]) + catalogue.images.length * INDEXING_WORK;
    const advance = trackProgress(work, options);
    await stageImages(services, reader, catalogue.images, local, advance);
    await db.transaction(async (sql) => {
      if (mode === "replace") await clearLibrary(sql, catalogue.images);
      await mergeRecords(await startMerging(sql, system, catalogue.images), backup, advance);
    });
  };

  return runAlone(services, options, async () => {
    try {
      await namingFullDisk(services, restore);
    } finally {
      // Removes the staged files after a failure, or the replaced ones. A run sweeps again.
      await sweepLooseFiles(services).catch(() => {});
    }
  });
}

async function mergeRecords(
  merging: Merging,
  { reader, catalogue }: InspectedBackup,
  advance: Advance,
): Promise<void> {
  const emptied = await releaseSources(merging, catalogue.editedSourceIds);
  for await (const records of reader.records("screenshots", advance)) {
    await mergeScreenshots(merging, records);
  }
  for await (const records of reader.records("documents", advance)) {
    for (const record of records) await mergeDocument(merging, record);
  }
  await rehomeMemos(merging, emptied);
  for await (const memos of reader.records("memos", advance)) await mergeMemos(merging, memos);
  for (const { screenshotId } of catalogue.images) {
    await indexIfNew(merging, merging.screenshotId(screenshotId));
    await advance(INDEXING_WORK);
  }
}

/** The topic index is derived, so a backup does not hold it. */
async function indexIfNew({ sql, homes }: Merging, id: string): Promise<void> {
  if (homes.has(id)) return;
  for (const { screenshot, reading } of await storedReadings(
    sql,
    await screenshotsById(sql, [id]),
  )) {
    if (screenshot.status !== "noText")
      await indexScreenshot(sql, id, reading, screenshot.capturedAt);
  }
}
