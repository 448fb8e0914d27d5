import type { Item } from "../types";
import { type Entry, isEdited } from "./entries";
import { weave } from "./weave";

/** Two items stay two where making them one would undo an edit, a deletion or a verdict. */
function canPair({ item: held }: Entry, { item: arriving }: Entry): boolean {
  if ((held.deletedAt === null) !== (arriving.deletedAt === null)) return false;
  if (arriving.verdict !== null && arriving.verdict !== held.verdict) return false;
  return (
    !isEdited(held) ||
    !isEdited(arriving) ||
    (held.text === arriving.text && held.section === arriving.section)
  );
}

/** The items of two documents as one document. */
export function combineItems(target: Item[], incoming: Item[], documentId: string): Item[] {
  const moved = incoming.map((item) => ({ ...item, documentId })).sort((a, b) => a.order - b.order);
  return weave(target, moved, canPair);
}
