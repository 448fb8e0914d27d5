import type { Item } from "../types";

export function keyFact(items: Item[], title: string): Item | null {
  const live = items.filter((item) => item.deletedAt === null && item.text !== title);
  return live.find((item) => item.label !== null) ?? live[0] ?? null;
}
