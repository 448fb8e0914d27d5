import type { Memo } from "../../db/model";
import { memosCreatedAt, saveMemos } from "../../db/repositories/memos";
import type { Merging } from "./merging";

/** A memo that reads differently on the two sides becomes two memos, unless one only adds to it. */
export async function mergeMemos(merging: Merging, memos: Memo[]): Promise<void> {
  const { sql, documentIds, newId } = merging;
  const times = memos.map(({ createdAt }) => createdAt);
  // Every version of a memo keeps the time of its creation.
  const local = await memosCreatedAt(sql, times);

  const merged = memos.flatMap((memo): Memo[] => {
    const documentId = memo.documentId && (documentIds.get(memo.documentId) ?? null);
    const theirs = { ...memo, documentId };
    const versions = local.filter(({ createdAt }) => createdAt === memo.createdAt);
    const ours = versions.find(({ id }) => id === memo.id);
    if (!ours) return [theirs];
    if (theirs.deletedAt !== null) return [];
    const holder = versions.find((version) => version.deletedAt === null && holds(version, theirs));
    // Deleting a document sets its memos loose, and the merge has brought the document back.
    if (holder) return holder.documentId === null ? [{ ...holder, documentId }] : [];
    return [holds(theirs, ours) ? theirs : { ...theirs, id: newId() }];
  });
  await saveMemos(sql, merged);
}

/** Whether a memo starts with the whole of another, ending at a word's end. */
function holds({ text }: Memo, other: Memo): boolean {
  return text.startsWith(other.text) && text.charAt(other.text.length).trim() === "";
}
