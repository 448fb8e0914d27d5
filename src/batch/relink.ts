// A photo that the library already holds is linked to its screenshot, and never organized again.

import type { Screenshot } from "../db/model";
import { moveLinks, saveLinks } from "../db/repositories/albumLinks";
import { copiedAt, removeScreenshots, setStatus } from "../db/repositories/screenshots";
import { asStorageError } from "../db/storageError";
import { isCopyIntact } from "../library/imageFiles";
import type { Services } from "../library/services";
import type { AlbumAsset, Sql } from "../platform/types";
import { requireRunning } from "./preconditions";

/**
 * Links the photos that a restored screenshot was made from, and returns their ids. This happens
 * during the scan, so that they take no place in a batch and need no allowance.
 */
export async function relinkRestored(
  services: Services,
  assets: AlbumAsset[],
  signal?: AbortSignal,
): Promise<Set<string>> {
  const { album, db, system } = services;
  const relinked = new Set<string>();
  if (assets.length === 0) return relinked;
  const times = assets.map((asset) => asset.capturedAt);
  const unlinked = (await copiedAt(db, times)).filter(({ assetId }) => assetId === null);
  for (const asset of assets) {
    const candidates = unlinked.filter(({ capturedAt }) => capturedAt === asset.capturedAt);
    if (candidates.length === 0) continue;
    requireRunning(signal);
    const bytes = await album.read(asset.id).catch(() => null);
    if (!bytes) continue;
    const checksum = await system.sha256(bytes);
    const original = candidates.find(({ copy }) => copy?.checksum === checksum);
    if (!original) continue;
    await mendCopy(services, original, bytes);
    await db.transaction(async (sql) => {
      await saveLinks(sql, [{ ...asset, screenshotId: original.id }]);
      await markBackInAlbum(sql, original);
    });
    relinked.add(asset.id);
  }
  return relinked;
}

/** Hands a queued screenshot's photo to the identical screenshot that was there first. */
export async function foldInto(sql: Sql, original: Screenshot, duplicateId: string): Promise<void> {
  await moveLinks(sql, duplicateId, original.id);
  await removeScreenshots(sql, [duplicateId]);
  await markBackInAlbum(sql, original);
}

/** Replaces a missing or damaged copy while the same bytes are at hand. */
export async function mendCopy(
  services: Services,
  { copy }: Screenshot,
  bytes: Uint8Array,
): Promise<void> {
  if (!copy || (await isCopyIntact(services, copy))) return;
  await services.files.write(copy.path, bytes).catch(asStorageError);
}

async function markBackInAlbum(sql: Sql, { id, status }: Screenshot): Promise<void> {
  if (status === "deletedFromAlbum") await setStatus(sql, [id], "processed");
}
