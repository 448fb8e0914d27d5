// A screenshot is claimed before any file of it is written, so that a crash leaves none behind.

import type { Database } from "../db/database";
import type { Screenshot } from "../db/model";
import { markLoose, unmarkLoose } from "../db/repositories/looseFiles";
import { setStatus } from "../db/repositories/screenshots";
import { imagePaths } from "../library/imageFiles";
import type { Sql } from "../platform/types";
import { IMAGE_EXTENSIONS } from "./inspectImage";

/** An image's format is not known until it is read. */
const possiblePaths = (id: string): string[] => [
  ...new Set(IMAGE_EXTENSIONS.flatMap((extension) => Object.values(imagePaths(id, extension)))),
];

export function claim(db: Database, screenshots: Screenshot[]): Promise<void> {
  const ids = screenshots.map(({ id }) => id);
  return db.transaction(async (sql) => {
    await setStatus(sql, ids, "processing");
    await markLoose(sql, ids.flatMap(possiblePaths));
  });
}

/** Call in the transaction that stores the screenshot. */
export function keepFiles(sql: Sql, screenshotId: string): Promise<void> {
  return unmarkLoose(sql, possiblePaths(screenshotId));
}
