import type { Screenshot } from "../../db/model";
import { queueForRebuild } from "../../db/repositories/rebuildQueue";
import { saveRecognitions } from "../../db/repositories/recognitions";
import { saveScreenshots, setReviewed } from "../../db/repositories/screenshots";
import type { ScreenshotRecord } from "../backupFormat";
import type { Merging } from "./merging";
import { stagedPaths } from "./stageImages";

/**
 * A screenshot that stays in a document here keeps its recognized text, since its items point into
 * it. No album link is ever made: only a photo's own bytes may match it to a screenshot.
 */
export async function mergeScreenshots(
  merging: Merging,
  records: ScreenshotRecord[],
): Promise<void> {
  const { sql, homes, unindexed } = merging;
  const local = records.map((record) => ({ ...record, id: merging.screenshotId(record.id) }));
  const reviewedIds = local
    .filter(({ id, reviewed }) => reviewed && homes.has(id))
    .map(({ id }) => id);
  await setReviewed(sql, reviewedIds, true);

  const placed = local.filter(({ id }) => !homes.has(id));
  const screenshots = placed.map((record) => toScreenshot(merging, record));
  await saveScreenshots(sql, screenshots);
  await saveRecognitions(
    sql,
    placed.map(({ id, text, blocks }) => ({ screenshotId: id, text, blocks })),
  );
  for (const { id, status, capturedAt } of screenshots) {
    if (status !== "noText") unindexed.set(id, capturedAt);
  }
  // Older rules may have found no text where today's would, so the next launch reads these again.
  const withoutText = screenshots.filter(({ status }) => status === "noText");
  await queueForRebuild(
    sql,
    withoutText.map(({ id }) => id),
  );
}

function toScreenshot(
  { held }: Merging,
  { id, fileName, capturedAt, importedAt, status, reviewed, image }: ScreenshotRecord,
): Omit<Screenshot, "assetId"> {
  const local = held.get(image.checksum);
  if (!local) {
    const copy = { ...image, ...stagedPaths(image) };
    return { id, fileName, capturedAt, importedAt, status, failure: null, reviewed, copy };
  }
  // Only this device knows whether the photo is still in its album.
  const albumStatus = local.status === "deletedFromAlbum" ? local.status : "processed";
  return {
    ...local,
    status: status === "noText" ? status : albumStatus,
    reviewed: reviewed || local.reviewed,
  };
}
