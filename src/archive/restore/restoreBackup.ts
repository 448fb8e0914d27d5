import { allScreenshots } from "../../db/repositories/screenshots";
import { sweepLooseFiles } from "../../library/imageFiles";
import type { Services } from "../../library/services";
import { totalSize } from "../backupFormat";
import { namingFullDisk } from "../freeSpace";
import { type Advance, type ArchiveOptions, runAlone, trackProgress } from "../job";
import { clearLibrary } from "./clearLibrary";
import { INDEXING_WORK, indexTopics } from "./indexTopics";
import type { InspectedBackup } from "./inspectBackup";
import { mergeDocuments } from "./mergeDocuments";
import { mergeMemos } from "./mergeMemos";
import { mergeScreenshots } from "./mergeScreenshots";
import { type Merging, startMerging } from "./merging";
import { rehomeMemos, releaseSources } from "./releaseSources";
import { requireSpaceToRestore, stageImages } from "./stageImages";

export type RestoreMode = "merge" | "replace";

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
    await advance(0);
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
    await mergeDocuments(merging, records);
  }
  await rehomeMemos(merging, emptied);
  for await (const memos of reader.records("memos", advance)) await mergeMemos(merging, memos);
  await advance((catalogue.images.length - merging.unindexed.size) * INDEXING_WORK);
  await indexTopics(merging, reader, advance);
}
