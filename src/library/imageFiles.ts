import type { ImageCopy } from "../db/model";
import { looseFiles, unmarkLoose } from "../db/repositories/looseFiles";
import { asStorageError } from "../db/storageError";
import { allEnded, FILES_AT_ONCE, inBatches } from "./batches";
import type { Services } from "./services";

export function imagePaths(
  name: string,
  extension: string,
): Pick<ImageCopy, "path" | "thumbnailPath"> {
  return { path: `images/${name}.${extension}`, thumbnailPath: `thumbnails/${name}.jpg` };
}

export async function isCopyIntact({ files, system }: Services, copy: ImageCopy): Promise<boolean> {
  const bytes = await files.read(copy.path);
  return bytes !== null && (await system.sha256(bytes)) === copy.checksum;
}

/**
 * Removes the files passed to `markLoose` that no screenshot owns. Whoever writes or gives up a
 * file marks it first, so that a crash leaves nothing behind. Call within `exclusively`.
 */
export async function sweepLooseFiles({ db, files }: Services): Promise<void> {
  const loose = await looseFiles(db);
  if (loose.length === 0) return;
  const unowned = loose.filter(({ owned }) => !owned);
  for (const batch of inBatches(unowned, FILES_AT_ONCE)) {
    await allEnded(batch.map(({ path }) => files.remove(path))).catch(asStorageError);
  }
  const paths = loose.map(({ path }) => path);
  await db.transaction((sql) => unmarkLoose(sql, paths));
}
