import { updateAppState } from "../../db/repositories/appState";
import { allScreenshots } from "../../db/repositories/screenshots";
import type { Services } from "../../library/services";
import type { OutgoingFile } from "../../platform/types";
import { imagePath, thumbnailPath } from "../backupFormat";
import { type ArchiveOptions, namingFullDisk, requireSpace, runAlone, trackProgress } from "../job";
import { localDay } from "../localTime";
import { shareFile } from "../shareFile";
import { BackupWriter } from "./BackupWriter";
import {
  extensionOf,
  isRead,
  type ReadScreenshot,
  writeDocuments,
  writeMemos,
  writeScreenshots,
} from "./writeRecords";

export interface FlawedImage {
  screenshotId: string;
  fileName: string;
  flaw: "missing" | "damaged";
}

export interface BackupResult {
  /** False if the user backed out of the share sheet. */
  shared: boolean;
  /** Copies that were no longer intact on this device. Their text is in the backup all the same. */
  flawedImages: FlawedImage[];
}

/** A generous guess at a screenshot's text and thumbnail. */
const BYTES_BESIDE_IMAGE = 60_000;

/** Rejects with an `ArchiveError`: `cancelled`, `noSpace` or `tooLarge`. */
export async function createBackup(
  services: Services,
  options: ArchiveOptions = {},
): Promise<BackupResult> {
  const { db, sharing, system } = services;
  const createdAt = system.now();
  const file = {
    name: `screenshot-backup-${localDay(createdAt)}.zip`,
    mimeType: "application/zip",
  };
  let flawedImages: FlawedImage[] = [];
  const shared = await shareFile(sharing, file, async (out) => {
    const write = () => writeBackup(services, out, createdAt, options);
    flawedImages = await runAlone(services, options, () => namingFullDisk(services, write));
  });
  if (shared) await db.transaction((sql) => updateAppState(sql, { lastBackupAt: createdAt }));
  return { shared, flawedImages };
}

async function writeBackup(
  services: Services,
  out: OutgoingFile,
  createdAt: number,
  options: ArchiveOptions,
): Promise<FlawedImage[]> {
  const writer = new BackupWriter(out, services.system, createdAt);

  // Edits wait only for the text. Image copies change only in jobs that wait for this one.
  const { screenshots, advance } = await services.db.read(async (sql) => {
    const screenshots = (await allScreenshots(sql)).filter(isRead);
    const bytes = screenshots.reduce(
      (sum, { copy }) => sum + copy.byteSize + BYTES_BESIDE_IMAGE,
      0,
    );
    await requireSpace(services, bytes);

    const advance = trackProgress(bytes, options);
    const advanceByHalves = (count: number) => advance((count * BYTES_BESIDE_IMAGE) / 2);
    await writeScreenshots(sql, screenshots, writer, advanceByHalves);
    await writeDocuments(sql, writer, advanceByHalves);
    await writeMemos(sql, writer);
    return { screenshots, advance };
  });

  const flawedImages: FlawedImage[] = [];
  for (const screenshot of screenshots) {
    const flaw = await writeImage(services, screenshot, writer);
    if (flaw)
      flawedImages.push({ screenshotId: screenshot.id, fileName: screenshot.fileName, flaw });
    await advance(screenshot.copy.byteSize);
  }
  await writer.finish();
  options.onProgress?.(1);
  return flawedImages;
}

/** A damaged copy is written as it is, since part of it may still show. */
async function writeImage(
  { files }: Services,
  { id, copy }: ReadScreenshot,
  writer: BackupWriter,
): Promise<FlawedImage["flaw"] | null> {
  const readOrNull = (path: string) => files.read(path).catch(() => null);
  const thumbnail = await readOrNull(copy.thumbnailPath);
  if (thumbnail) await writer.addFile(thumbnailPath(id), thumbnail);

  const image = await readOrNull(copy.path);
  if (!image) return "missing";
  const { sha256 } = await writer.addFile(imagePath(id, extensionOf(copy)), image);
  return sha256 === copy.checksum ? null : "damaged";
}
