import { strToU8 } from "fflate";

import type { Memo, Screenshot, TopicDocument } from "../../db/model";
import { linksOfScreenshots } from "../../db/repositories/albumLinks";
import { allDocuments, findDocument } from "../../db/repositories/documents";
import { itemsOfDocuments } from "../../db/repositories/items";
import { allMemos, memosOfDocument } from "../../db/repositories/memos";
import { screenshotsOfDocument } from "../../db/repositories/screenshots";
import { inDisplayOrder } from "../../engine/merge/displayOrder";
import type { Services } from "../../library/services";
import type { OutgoingFile, Sql } from "../../platform/types";
import type { ExportContents, ExportedDocument, ExportWords } from "./contents";
import { asCsv } from "./csv";
import { asJson } from "./json";
import { asMarkdown } from "./markdown";

/** A null `documentId` asks for every document, and the memos that belong to none. */
export type ExportRequest = { documentId: string | null } & (
  | { format: "json"; words?: ExportWords }
  | { format: "csv" | "markdown"; words: ExportWords }
);
export type ExportFormat = ExportRequest["format"];

const CHUNK_LENGTH = 64 * 1024;

export function writeExport(
  { db, system }: Services,
  request: ExportRequest,
  out: OutgoingFile,
): Promise<void> {
  // In one reading, or a merge could move items into a document that is already written.
  return db.read(async (sql) => {
    const { documentId } = request;
    const contents: ExportContents = {
      exportedAt: system.now(),
      documents: readDocuments(sql, documentId),
      memos: documentId === null ? await standaloneMemos(sql) : [],
    };
    let chunk = "";
    for await (const piece of asText(contents, request)) {
      chunk += piece;
      if (chunk.length < CHUNK_LENGTH) continue;
      await out.append(strToU8(chunk));
      chunk = "";
    }
    await out.append(strToU8(chunk));
  });
}

function asText(contents: ExportContents, request: ExportRequest): AsyncIterable<string> {
  if (request.format === "json") return asJson(contents);
  return (request.format === "csv" ? asCsv : asMarkdown)(contents, request.words);
}

async function* readDocuments(sql: Sql, id: string | null): AsyncIterable<ExportedDocument> {
  const documents = id === null ? await allDocuments(sql) : [await findDocument(sql, id)];
  for (const document of documents) {
    if (document && isShown(document)) yield await readDocument(sql, document);
  }
}

async function readDocument(sql: Sql, document: TopicDocument): Promise<ExportedDocument> {
  const sources = await screenshotsOfDocument(sql, document.id);
  return {
    document,
    items: inDisplayOrder(await itemsOfDocuments(sql, [document.id])),
    sources: new Map(sources.map((source) => [source.id, source])),
    photos: [...sources, ...(await identicalPhotos(sql, sources))],
    memos: (await memosOfDocument(sql, document.id)).filter(isShown),
  };
}

async function identicalPhotos(sql: Sql, sources: Screenshot[]): Promise<Screenshot[]> {
  const byId = new Map(sources.map((source) => [source.id, source]));
  const links = await linksOfScreenshots(sql, [...byId.keys()]);
  return links.flatMap(({ screenshotId, fileName, capturedAt }) => {
    const source = byId.get(screenshotId);
    return source && source.fileName !== fileName ? { ...source, fileName, capturedAt } : [];
  });
}

async function standaloneMemos(sql: Sql): Promise<Memo[]> {
  return (await allMemos(sql)).filter((memo) => memo.documentId === null && isShown(memo));
}

function isShown({ deletedAt }: Memo | TopicDocument): boolean {
  return deletedAt === null;
}
