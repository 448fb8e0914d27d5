import type { Item } from "../types";

export function combineItems(target: Item[], incoming: Item[], documentId: string): Item[] {
  const offset = target.reduce((next, item) => Math.max(next, item.order + 1), 0);
  return [
    ...target,
    ...incoming.map((item) => ({ ...item, documentId, order: item.order + offset })),
  ];
}
