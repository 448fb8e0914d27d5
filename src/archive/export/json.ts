import type { Memo } from "../../db/model";
import type { Item, Sighting } from "../../engine/types";
import { type ExportContents, type ExportedDocument, sourceOf } from "./contents";

// Each field is named here, so that a change to the model cannot change the format unnoticed.
const FORMAT = "screenshot-organizer-export";
const VERSION = 1;

export async function* asJson(contents: ExportContents): AsyncIterable<string> {
  yield `{\n"format": "${FORMAT}",\n"version": ${VERSION},\n`;
  yield `"exportedAt": "${isoTime(contents.exportedAt)}",\n"documents": `;
  yield* jsonArray(contents.documents, describeDocument);
  yield `,\n"memos": `;
  yield* jsonArray(contents.memos, describeMemo);
  yield "\n}\n";
}

async function* jsonArray<Value>(
  values: AsyncIterable<Value> | Value[],
  describe: (value: Value) => object,
): AsyncIterable<string> {
  yield "[";
  let separator = "\n";
  for await (const value of values) {
    yield separator + JSON.stringify(describe(value));
    separator = ",\n";
  }
  yield "\n]";
}

function describeDocument(exported: ExportedDocument): object {
  const { document, items, photos, memos } = exported;
  return {
    id: document.id,
    title: document.title,
    createdAt: isoTime(document.createdAt),
    updatedAt: isoTime(document.updatedAt),
    mode: document.mode,
    userEdited: document.userEdited,
    sources: photos.map((source) => ({
      id: source.id,
      fileName: source.fileName,
      capturedAt: isoTime(source.capturedAt),
      reviewed: source.reviewed,
    })),
    items: items.map((item) => describeItem(item, exported)),
    memos: memos.map(describeMemo),
  };
}

function describeItem(item: Item, exported: ExportedDocument): object {
  const describeSighting = ({ screenshotId, boxes }: Sighting): object => ({
    id: screenshotId,
    fileName: sourceOf(exported, screenshotId).fileName,
    boxes: boxes.map(({ x, y, w, h }) => ({ x, y, w, h })),
  });
  const [source, ...otherSources] = item.sightings.map(describeSighting);
  return {
    id: item.id,
    section: item.section,
    text: item.text,
    stepNumber: item.stepNumber,
    label: item.label,
    value: item.value,
    conflictGroupId: item.conflictGroupId,
    verdict: item.verdict,
    userEdited: item.userEdited,
    source,
    otherSources,
  };
}

function describeMemo({ id, text, createdAt, updatedAt }: Memo): object {
  return { id, text, createdAt: isoTime(createdAt), updatedAt: isoTime(updatedAt) };
}

function isoTime(time: number): string {
  return new Date(time).toISOString();
}
