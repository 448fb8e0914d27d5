import type { Item } from "../types";

export function markConflicts(items: Item[], newId: () => string): Item[] {
  const groupIds = new Map<string, string>();
  return items.map((item) => {
    if (item.label === null || item.deletedAt !== null) return item;
    const peers = items.filter((other) => other.deletedAt === null && other.label === item.label);
    if (peers.every((other) => other.value === item.value)) {
      return item.conflictGroupId === null
        ? item
        : { ...item, conflictGroupId: null, verdict: null };
    }
    const id =
      groupIds.get(item.label) ?? peers.find((p) => p.conflictGroupId)?.conflictGroupId ?? newId();
    groupIds.set(item.label, id);
    return item.conflictGroupId === id ? item : { ...item, conflictGroupId: id };
  });
}

/** How many conflicts still wait for the user's answer. */
export function openConflictCount(items: Item[]): number {
  const open = items.filter(
    (item) => item.conflictGroupId !== null && item.verdict === null && item.deletedAt === null,
  );
  return new Set(open.map((item) => item.conflictGroupId)).size;
}
