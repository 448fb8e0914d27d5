import { valueWordsOf } from "../engine/facts/describeFact";
import type { Item } from "../engine/types";

export const isInOpenConflict = (item: Item): boolean =>
  item.conflictGroupId !== null && item.verdict === null;

/** The sides of the item's open conflict, or the item alone. */
export function sidesOf(items: Item[], item: Item): Item[] {
  if (!isInOpenConflict(item)) return [item];
  return items.filter(
    (other) => other.conflictGroupId === item.conflictGroupId && isInOpenConflict(other),
  );
}

/** The words that give the item's value, or all of its words if none stand out. */
export const valueWords = (item: Item): string => valueWordsOf(item) ?? item.text;

/** The item's text with each value that disputes it, so that one side never passes for the fact. */
export function withRivalValues(items: Item[], item: Item): string {
  const rivals = sidesOf(items, item).filter((side) => side.value !== item.value);
  return [item.text, ...new Set(rivals.map(valueWords))].join(" ≠ ");
}
