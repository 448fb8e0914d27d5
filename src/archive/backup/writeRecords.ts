import type { ImageCopy, Screenshot, TopicDocument } from "../../db/model";
import { allDocuments } from "../../db/repositories/documents";
import { sourcesOfDocuments } from "../../db/repositories/documentSources";
import { itemsOfDocuments } from "../../db/repositories/items";
import { allMemos } from "../../db/repositories/memos";
import { recognitionsOf } from "../../db/repositories/recognitions";
import type { Sql } from "../../platform/types";
import type { DocumentRecord, ScreenshotRecord } from "../backupFormat";
import { inBatches } from "../batches";
import type { Advance } from "../job";
import type { BackupWriter } from "./BackupWriter";

const SCREENSHOTS_PER_FILE = 50;
const ITEMS_PER_FILE = 1000;
const MEMOS_PER_FILE = 500;

export type ReadScreenshot = Screenshot & { copy: ImageCopy; status: ScreenshotRecord["status"] };

/** The others are only places in this device's queue. */
export function isRead(screenshot: Screenshot): screenshot is ReadScreenshot {
  const { copy, status } = screenshot;
  return copy !== null && ["processed", "noText", "deletedFromAlbum"].includes(status);
}

export function extensionOf({ path }: ImageCopy): string {
  return path.slice(path.lastIndexOf(".") + 1);
}

export async function writeScreenshots(
  sql: Sql,
  screenshots: ReadScreenshot[],
  writer: BackupWriter,
  advance: Advance,
): Promise<void> {
  for (const [index, batch] of inBatches(screenshots, SCREENSHOTS_PER_FILE).entries()) {
    const ids = batch.map(({ id }) => id);
    const recognitions = await recognitionsOf(sql, ids);
    const records = batch.map((screenshot): ScreenshotRecord => {
      const { id, copy } = screenshot;
      const { text = "", blocks = [] } = recognitions.find((r) => r.screenshotId === id) ?? {};
      return { ...screenshot, image: { ...copy, extension: extensionOf(copy) }, text, blocks };
    });
    await writer.addRecords("screenshots", index, records);
    await advance(batch.length);
  }
}

/** Advances by one for each source. */
export async function writeDocuments(
  sql: Sql,
  writer: BackupWriter,
  advance: Advance,
): Promise<void> {
  let index = 0;
  let records: DocumentRecord[] = [];
  let weight = 0;
  for (const document of await allDocuments(sql)) {
    const record = await readRecord(sql, document);
    records.push(record);
    weight += 1 + record.items.length;
    if (weight >= ITEMS_PER_FILE) {
      await writer.addRecords("documents", index++, records);
      records = [];
      weight = 0;
    }
    await advance(record.sourceIds.length);
  }
  if (records.length > 0) await writer.addRecords("documents", index, records);
}

async function readRecord(sql: Sql, document: TopicDocument): Promise<DocumentRecord> {
  const sources = await sourcesOfDocuments(sql, [document.id]);
  return {
    ...document,
    sourceIds: sources.map(({ screenshotId }) => screenshotId),
    items: await itemsOfDocuments(sql, [document.id]),
  };
}

export async function writeMemos(sql: Sql, writer: BackupWriter): Promise<void> {
  for (const [index, memos] of inBatches(await allMemos(sql), MEMOS_PER_FILE).entries()) {
    await writer.addRecords("memos", index, memos);
  }
}
