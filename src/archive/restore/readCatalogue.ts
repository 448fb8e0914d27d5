import { type DocumentRecord, imagePath, thumbnailPath } from "../backupFormat";
import { ArchiveError } from "../errors";
import type { Advance } from "../job";
import type { BackupFile, BackupReader } from "./BackupReader";

export interface BackupImage {
  screenshotId: string;
  extension: string;
  /** Of the image as it was first copied. */
  checksum: string;
  image: BackupFile | undefined;
  thumbnail: BackupFile | undefined;
}

/** The little of a backup's records that is kept in memory. */
export interface Catalogue {
  images: BackupImage[];
  /** The screenshots of the documents that the user edited and did not delete. */
  editedSourceIds: string[];
  shownDocuments: number;
  shownMemos: number;
}

export function filesOf({ image, thumbnail }: BackupImage): BackupFile[] {
  return [thumbnail, image].filter((file) => file !== undefined);
}

/** Also checks that no id is used twice, and that every record refers to one that exists. */
export async function readCatalogue(reader: BackupReader, advance: Advance): Promise<Catalogue> {
  const images = new Map<string, BackupImage>();
  for await (const records of reader.records("screenshots", advance)) {
    for (const { id, image } of records) {
      requireSound(!images.has(id));
      images.set(id, {
        screenshotId: id,
        extension: image.extension,
        checksum: image.checksum,
        image: reader.files.get(imagePath(id, image.extension)),
        thumbnail: reader.files.get(thumbnailPath(id)),
      });
    }
  }

  const isDocumentShown = new Map<string, boolean>();
  const editedSourceIds: string[] = [];
  for await (const records of reader.records("documents", advance)) {
    for (const record of records) {
      const { id, sourceIds, deletedAt, userEdited } = record;
      requireSound(!isDocumentShown.has(id) && sourceIds.every((source) => images.has(source)));
      requireSound(hasSoundItems(record));
      isDocumentShown.set(id, deletedAt === null);
      if (userEdited && deletedAt === null) editedSourceIds.push(...sourceIds);
    }
  }

  const isMemoShown = new Map<string, boolean>();
  for await (const memos of reader.records("memos", advance)) {
    for (const { id, documentId, deletedAt } of memos) {
      requireSound(
        !isMemoShown.has(id) && (documentId === null || isDocumentShown.has(documentId)),
      );
      isMemoShown.set(id, deletedAt === null);
    }
  }

  for await (const topics of reader.records("topics", advance)) {
    requireSound(topics.every(({ screenshotId }) => images.has(screenshotId)));
  }

  return {
    images: [...images.values()],
    editedSourceIds,
    shownDocuments: [...isDocumentShown.values()].filter(Boolean).length,
    shownMemos: [...isMemoShown.values()].filter(Boolean).length,
  };
}

function hasSoundItems({ items, sourceIds }: DocumentRecord): boolean {
  const sources = new Set(sourceIds);
  return (
    new Set(items.map(({ id }) => id)).size === items.length &&
    items.every(({ sightings }) => sightings.every(({ screenshotId }) => sources.has(screenshotId)))
  );
}

function requireSound(condition: boolean): void {
  if (!condition) throw new ArchiveError("damaged");
}
