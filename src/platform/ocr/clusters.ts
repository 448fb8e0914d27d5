import Flatbush from "flatbush";

import { bottom, right } from "../../engine/geometry";
import type { Box } from "../../engine/types";

/** Sets of numbered things that merge. A set is known by its lowest number. */
export class Unions {
  private readonly parents: number[] = [];

  add(): number {
    return this.parents.push(this.parents.length) - 1;
  }

  find(member: number): number {
    const { parents } = this;
    while (parents[member] !== member) member = parents[member] = parents[parents[member]!]!;
    return member;
  }

  join(a: number, b: number): void {
    const [first, second] = [this.find(a), this.find(b)];
    this.parents[Math.max(first, second)] = Math.min(first, second);
  }
}

/** Finds the boxes that touch an area widened by `reachX` and `reachY` on each side. */
export type Search<Item> = (area: Box, reachX?: number, reachY?: number) => Item[];

export function indexBoxes<Item extends Box>(items: readonly Item[]): Search<Item> {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const item of items) index.add(item.x, item.y, right(item), bottom(item));
  index.finish();
  return (area, reachX = 0, reachY = 0) =>
    index
      .search(area.x - reachX, area.y - reachY, right(area) + reachX, bottom(area) + reachY)
      .map((found) => items[found]!);
}

/** Groups the items that are linked, directly or through others. */
export function cluster<Item extends Box>(
  items: readonly Item[],
  linksOf: (item: Item, search: Search<Item>) => Item[],
): Item[][] {
  const search = indexBoxes(items);
  const unions = new Unions();
  const numbers = new Map(items.map((item) => [item, unions.add()]));
  items.forEach((item, number) => {
    for (const other of linksOf(item, search)) unions.join(number, numbers.get(other)!);
  });
  const groups: Item[][] = items.map(() => []);
  items.forEach((item, number) => groups[unions.find(number)]!.push(item));
  return groups.filter((group) => group.length > 0);
}
