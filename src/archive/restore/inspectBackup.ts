import type { Screenshot } from "../../db/model";
import { allScreenshots } from "../../db/repositories/screenshots";
import { FILES_AT_ONCE, inBatches, inFileBatches } from "../../library/batches";
import { isInAlbum } from "../../library/isInAlbum";
import type { Services } from "../../library/services";
import type { IncomingFile } from "../../platform/types";
import { totalSize } from "../backupFormat";
import { type ArchiveOptions, trackProgress } from "../job";
import { type BackupReader, openBackup } from "./BackupReader";
import { type BackupImage, type Catalogue, filesOf, readCatalogue } from "./readCatalogue";
import { requireSpaceToRestore } from "./stageImages";

/** What a backup holds. Deleted documents and memos are not counted. */
export interface InspectedBackup {
  createdAt: number;
  byteSize: number;
  documents: number;
  screenshots: number;
  memos: number;
  /** Image copies that were already missing or damaged when the backup was made. */
  flawedImages: number;
  /** Screenshots on this device that are in neither the album nor the backup: Replace ends them. */
  soleCopiesHere: number;
  reader: BackupReader;
  catalogue: Catalogue;
}

/**
 * Checks every byte of a backup, changing nothing, or rejects with an `ArchiveError`.
 * The caller closes the file, once any restore has ended.
 */
export async function inspectBackup(
  services: Services,
  file: IncomingFile,
  options: ArchiveOptions = {},
): Promise<InspectedBackup> {
  const reader = await openBackup(file, services.system);
  const advance = trackProgress(totalSize([...reader.files.values()]), options);
  const catalogue = await readCatalogue(reader, advance);
  const { images } = catalogue;

  // Before the images, which take the time.
  const local = await allScreenshots(services.db);
  await requireSpaceToRestore(services, reader, images, local);
  for (const batch of inFileBatches(images.flatMap(filesOf), ({ size }) => size)) {
    await reader.read(batch);
    await advance(totalSize(batch));
  }

  return {
    createdAt: reader.createdAt,
    byteSize: file.size,
    documents: catalogue.shownDocuments,
    screenshots: images.length,
    memos: catalogue.shownMemos,
    flawedImages: images.filter(({ image, checksum }) => image?.sha256 !== checksum).length,
    soleCopiesHere: await countSoleCopies(services, local, images),
    reader,
    catalogue,
  };
}

/** The album is asked, since a link outlives a photo that was deleted outside the app. */
async function countSoleCopies(
  { album }: Services,
  local: Screenshot[],
  images: BackupImage[],
): Promise<number> {
  const checksums = new Set(images.map(({ checksum }) => checksum));
  const notInBackup = local.filter(({ copy }) => copy !== null && !checksums.has(copy.checksum));
  let count = 0;
  for (const batch of inBatches(notInBackup, FILES_AT_ONCE)) {
    const answers = await Promise.all(batch.map((screenshot) => isInAlbum(album, screenshot)));
    count += answers.filter((inAlbum) => !inAlbum).length;
  }
  return count;
}
