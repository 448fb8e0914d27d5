import { allSources } from "../../db/repositories/documentSources";
import { allScreenshots } from "../../db/repositories/screenshots";
import type { Sql, System } from "../../platform/types";
import type { BackupImage } from "./readCatalogue";
import { byChecksum, type CopiedScreenshot } from "./stageImages";

/** What the steps of a restore's transaction share. */
export interface Merging {
  sql: Sql;
  now: number;
  newId: () => string;
  /** The screenshots that were here before, by checksum. */
  held: Map<string, CopiedScreenshot>;
  /** The id here of one of the backup's screenshots. */
  screenshotId: (backupId: string) => string;
  /** The document of each screenshot that stays where it is. The backup places the rest. */
  homes: Map<string, string>;
  /** The document here that stands for each of the backup's, filled in as they are merged. */
  documentIds: Map<string, string>;
  /** The capture time of each screenshot with text that the backup placed, until it is indexed. */
  unindexed: Map<string, number>;
}

export async function startMerging(
  sql: Sql,
  system: System,
  images: BackupImage[],
): Promise<Merging> {
  const newId = (): string => system.uuid();
  const local = await allScreenshots(sql);
  const held = byChecksum(local);
  const taken = new Set(local.map(({ id }) => id));
  const screenshotIds = new Map(
    images.map(({ screenshotId: id, checksum }) => [
      id,
      held.get(checksum)?.id ?? (taken.has(id) ? newId() : id),
    ]),
  );
  return {
    sql,
    now: system.now(),
    newId,
    held,
    screenshotId: (backupId) => screenshotIds.get(backupId) ?? backupId,
    homes: await readHomes(sql),
    documentIds: new Map(),
    unindexed: new Map(),
  };
}

/** The id of each screenshot's document. */
export async function readHomes(sql: Sql): Promise<Map<string, string>> {
  return new Map((await allSources(sql)).map((source) => [source.screenshotId, source.documentId]));
}
