import { type Item, type Section, SECTIONS } from "../../engine/types";
import { isInOpenConflict } from "../../library/openConflicts";

export type DocumentRow = { key: string } & (
  | { kind: "heading"; section: Section }
  | { kind: "empty" }
  | { kind: "item"; item: Item; startsAnotherList: boolean }
  | { kind: "conflict"; sides: Item[] }
);

/** Each open conflict stands once: at its first side under Conditions, else at its first side. */
function conflictsByHost(items: Item[]): Map<Item, Item[]> {
  const groups = new Map<string | null, Item[]>();
  for (const item of items.filter(isInOpenConflict)) {
    groups.set(item.conflictGroupId, [...(groups.get(item.conflictGroupId) ?? []), item]);
  }
  const hosts = new Map<Item, Item[]>();
  for (const sides of groups.values()) {
    const host = sides.find((side) => side.section === "conditions") ?? sides[0];
    if (host) hosts.set(host, sides);
  }
  return hosts;
}

/** The key point that only repeats the title. The title stands in for it, unless it is all there is. */
export function titleItem(items: Item[], title: string): Item | undefined {
  const keyPoints = items.filter((item) => item.section === "key");
  if (keyPoints.length < 2) return undefined;
  return keyPoints.find((item) => item.text === title && item.conflictGroupId === null);
}

/** All five headings, each followed by its items or by an empty mark. `items` is in display order. */
export function documentRows(items: Item[]): DocumentRow[] {
  const conflicts = conflictsByHost(items);
  return SECTIONS.flatMap((section): DocumentRow[] => {
    const shown = items.filter(
      (item) => item.section === section && (!isInOpenConflict(item) || conflicts.has(item)),
    );
    const body = shown.map((item, index): DocumentRow => {
      const sides = conflicts.get(item);
      if (sides) return { key: item.id, kind: "conflict", sides };
      const startsAnotherList = index > 0 && item.stepList !== shown[index - 1]?.stepList;
      return { key: item.id, kind: "item", item, startsAnotherList };
    });
    return [
      { key: section, kind: "heading", section },
      ...(body.length > 0 ? body : [{ key: `${section} empty`, kind: "empty" } as const]),
    ];
  });
}

/** The items as the rows show them, with the sides of each open conflict together. */
export function inRowOrder(items: Item[]): Item[] {
  return documentRows(items).flatMap((row) =>
    row.kind === "item" ? row.item : row.kind === "conflict" ? row.sides : [],
  );
}

export function rowHolds(row: DocumentRow, itemId: string | undefined): boolean {
  if (row.kind === "item") return row.item.id === itemId;
  return row.kind === "conflict" && row.sides.some((side) => side.id === itemId);
}
