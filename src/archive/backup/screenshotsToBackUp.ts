import { type ImageCopy, READ_STATUSES, type Screenshot } from "../../db/model";
import { allScreenshots } from "../../db/repositories/screenshots";
import type { Sql } from "../../platform/types";

export type ReadScreenshot = Screenshot & {
  copy: ImageCopy;
  status: (typeof READ_STATUSES)[number];
};

/** Those that have been read. The others are only places in this device's queue. */
export async function screenshotsToBackUp(sql: Sql): Promise<ReadScreenshot[]> {
  return (await allScreenshots(sql)).filter(
    (screenshot): screenshot is ReadScreenshot =>
      screenshot.copy !== null && READ_STATUSES.some((status) => status === screenshot.status),
  );
}

export function extensionOf({ path }: ImageCopy): string {
  return path.slice(path.lastIndexOf(".") + 1);
}
