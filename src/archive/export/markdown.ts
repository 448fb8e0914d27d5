import type { Memo } from "../../db/model";
import { type Item, SECTIONS } from "../../engine/types";
import { localMinute } from "../localTime";
import {
  type ExportContents,
  type ExportedDocument,
  type ExportWords,
  numberConflicts,
} from "./contents";
import { escapeLines } from "./escapeMarkdown";

const LINE_BREAK = "  \n";

export async function* asMarkdown(
  contents: ExportContents,
  words: ExportWords,
): AsyncIterable<string> {
  for await (const exported of contents.documents) yield documentText(exported, words);
  if (contents.memos.length > 0) yield heading(1, words.memos);
  for (const memo of contents.memos) yield memoText(memo);
}

function documentText(exported: ExportedDocument, words: ExportWords): string {
  const { document, items, memos, photos } = exported;
  const conflictNumbers = numberConflicts(items);
  const linesOf = (item: Item): string[] =>
    itemLines(item, conflictNumbers.get(item.conflictGroupId), words);

  const parts = [heading(1, document.title)];
  for (const section of SECTIONS) {
    const own = items.filter((item) => item.section === section);
    parts.push(heading(2, words.sections[section]), own.length ? list(own, linesOf) : "—\n", "\n");
  }
  if (memos.length > 0) parts.push(heading(2, words.memos), ...memos.map(memoText));
  parts.push(heading(2, words.sources));
  for (const { fileName, capturedAt } of photos) {
    parts.push(`- ${oneLine(fileName)} (${localMinute(capturedAt)})\n`);
  }
  return `${parts.join("")}\n`;
}

function itemLines(item: Item, conflictNumber: number | undefined, words: ExportWords): string[] {
  const text = escapeLines(item.text).filter(Boolean).join("\n");
  if (conflictNumber === undefined) return text.split("\n");
  const conflict = `${words.conflict} ${conflictNumber}`;
  const note =
    item.verdict === null ? `⚠ **${conflict}**` : `(${conflict}: ${words[item.verdict]})`;
  return `${item.verdict === "superseded" ? `~~${text}~~` : text} ${note}`.split("\n");
}

/**
 * Readers renumber an ordered list from its first number, which would turn steps 1, 2, 4 into
 * 1, 2, 3. Changing the delimiter starts a new list wherever the numbers do not follow on.
 */
function list(items: Item[], linesOf: (item: Item) => string[]): string {
  let text = "";
  let delimiter = ".";
  let previousStep: number | null = null;
  for (const item of items) {
    const step = item.stepNumber;
    const startsList = step !== (previousStep === null ? null : previousStep + 1);
    if (startsList && text) text += "\n";
    if (startsList) delimiter = previousStep !== null && delimiter === "." ? ")" : ".";
    const marker = step === null ? "- " : `${step}${delimiter} `;
    text += `${marker}${linesOf(item).join(LINE_BREAK + " ".repeat(marker.length))}\n`;
    previousStep = step;
  }
  return text;
}

function memoText(memo: Memo): string {
  const lines = [...escapeLines(memo.text), "", `— ${localMinute(memo.updatedAt)}`];
  return `${lines.map((line) => (line ? `> ${line}` : ">")).join(LINE_BREAK)}\n\n`;
}

function heading(level: number, text: string): string {
  return `${"#".repeat(level)} ${oneLine(text)}\n\n`;
}

function oneLine(text: string): string {
  return escapeLines(text).join(" ");
}
