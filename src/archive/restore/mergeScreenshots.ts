import type { Screenshot } from "../../db/model";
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
  const { sql, homes } = merging;
  for (const record of records) {
    const id = merging.screenshotId(record.id);
    if (homes.has(id)) {
      if (record.reviewed) await setReviewed(sql, id, true);
      continue;
    }
    await saveScreenshots(sql, [toScreenshot(merging, id, record)]);
    await saveRecognitions(sql, [{ screenshotId: id, text: record.text, blocks: record.blocks }]);
  }
}

function toScreenshot(
  { held }: Merging,
  id: string,
  { fileName, capturedAt, importedAt, status, reviewed, image }: ScreenshotRecord,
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
