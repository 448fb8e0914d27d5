import type { ImageCopy, Screenshot } from "../../db/model";
import { markLoose } from "../../db/repositories/looseFiles";
import { imagePaths, isCopyIntact } from "../../library/imageFiles";
import type { Services } from "../../library/services";
import { totalSize } from "../backupFormat";
import { allEnded, inFileBatches } from "../batches";
import { type Advance, requireSpace } from "../job";
import type { BackupReader } from "./BackupReader";
import { type BackupImage, filesOf } from "./readCatalogue";

/** A record is stored with its search text and indexes, and passes through SQLite's journal. */
const STORED_BYTES_PER_RECORD_BYTE = 3;

export type CopiedScreenshot = Screenshot & { copy: ImageCopy };
type ImagePaths = ReturnType<typeof imagePaths>;

/** A screenshot is known by its image: two devices give one photo different ids. */
export function byChecksum(screenshots: Screenshot[]): Map<string, CopiedScreenshot> {
  const copied = screenshots.filter((screenshot): screenshot is CopiedScreenshot =>
    Boolean(screenshot.copy),
  );
  return new Map(copied.map((screenshot) => [screenshot.copy.checksum, screenshot]));
}

/** Named by content, so that staging cannot overwrite another image. */
export function stagedPaths(image: Pick<BackupImage, "checksum" | "extension">): ImagePaths {
  return imagePaths(image.checksum, image.extension);
}

export function requireSpaceToRestore(
  services: Services,
  reader: BackupReader,
  images: BackupImage[],
  local: Screenshot[],
): Promise<void> {
  const held = byChecksum(local);
  const newImages = images.filter(({ checksum }) => !held.has(checksum));
  const records = (["screenshots", "documents", "topics"] as const).flatMap(reader.dataFiles);
  return requireSpace(
    services,
    totalSize(newImages.flatMap(filesOf)) + totalSize(records) * STORED_BYTES_PER_RECORD_BYTE,
  );
}

/**
 * Writes the images that the library lacks as loose files, which are swept unless the restore
 * commits. A copy here that is missing or damaged is mended on the way.
 */
export async function stageImages(
  services: Services,
  reader: BackupReader,
  images: BackupImage[],
  local: Screenshot[],
  advance: Advance,
): Promise<void> {
  const held = byChecksum(local);
  const newImages = images.filter(({ checksum }) => !held.has(checksum));
  const newPaths = newImages.flatMap((image) => Object.values(stagedPaths(image)));
  await services.db.transaction((sql) => markLoose(sql, newPaths));

  const stage = async (image: BackupImage): Promise<void> => {
    const copy = held.get(image.checksum)?.copy;
    if (!copy) await writeImage(services, reader, image, stagedPaths(image));
    else if (image.image?.sha256 === copy.checksum && !(await isCopyIntact(services, copy))) {
      await writeImage(services, reader, image, copy);
    }
  };
  for (const batch of inFileBatches(images, (image) => totalSize(filesOf(image)))) {
    // A write that outlived a failure could land after the sweep.
    await allEnded(batch.map(stage));
    await advance(totalSize(batch.flatMap(filesOf)));
  }
}

async function writeImage(
  { files, thumbnailer }: Services,
  reader: BackupReader,
  { image, thumbnail }: BackupImage,
  paths: ImagePaths,
): Promise<void> {
  if (image) await files.write(paths.path, await reader.read(image));
  const thumbnailBytes = thumbnail
    ? await reader.read(thumbnail)
    : await thumbnailer.thumbnail(paths.path).catch(() => null);
  if (thumbnailBytes) await files.write(paths.thumbnailPath, thumbnailBytes);
}
