import pLimit from "p-limit";

import type { Screenshot } from "../db/model";
import { removeLinks } from "../db/repositories/albumLinks";
import { reviewedSources, screenshotsById, setStatus } from "../db/repositories/screenshots";
import { isCopyIntact } from "./imageFiles";
import type { Services } from "./services";

const CHECKS_AT_ONCE = 4;

type Deletable = Screenshot & { assetId: string };

export interface CleanupResult {
  deleted: number;
  /** Chosen, but left in the album because deleting them is no longer safe. */
  withheld: number;
}

/** The screenshots whose photos may be deleted, newest first. Reads both files of each. */
export async function cleanupCandidates(services: Services): Promise<Screenshot[]> {
  return (await onlySafe(services, await reviewedSources(services.db))).reverse();
}

/** Checks each screenshot again, then asks the album. If the user cancels, nothing changes. */
export async function deleteFromAlbum(
  services: Services,
  screenshotIds: string[],
  confirm: () => Promise<boolean>,
): Promise<CleanupResult> {
  const { album, db } = services;
  const chosenIds = new Set(screenshotIds);
  const chosen = (await reviewedSources(db)).filter(({ id }) => chosenIds.has(id));
  const safe = await onlySafe(services, chosen);
  const assetIds = safe.map((screenshot) => screenshot.assetId);
  const gone = assetIds.length > 0 ? await album.remove(assetIds, confirm) : [];

  if (gone.length > 0) {
    await db.transaction(async (sql) => {
      await removeLinks(sql, gone);
      // A screenshot that had two identical photos is still in the album.
      const after = await screenshotsById(
        sql,
        safe.map(({ id }) => id),
      );
      const unlinkedIds = after.filter(({ assetId }) => assetId === null).map(({ id }) => id);
      await setStatus(sql, unlinkedIds, "deletedFromAlbum");
    });
  }
  return { deleted: gone.length, withheld: chosenIds.size - safe.length };
}

async function onlySafe(services: Services, screenshots: Screenshot[]): Promise<Deletable[]> {
  const verdicts = await pLimit(CHECKS_AT_ONCE).map(screenshots, (screenshot) =>
    isSafeToDelete(services, screenshot).catch(() => false),
  );
  return screenshots.filter((_, position): _ is Deletable => verdicts[position] === true);
}

/** The copy and the album's photo must both be, byte for byte, what was organized. */
async function isSafeToDelete(services: Services, { assetId, copy }: Screenshot): Promise<boolean> {
  if (assetId === null || !copy || !(await isCopyIntact(services, copy))) return false;
  return (await services.system.sha256(await services.album.read(assetId))) === copy.checksum;
}
