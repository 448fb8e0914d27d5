import { type Item, SECTIONS } from "../types";

/** Sections in order, each numbered list whole and by number, deleted items left out. */
export function inDisplayOrder(items: Item[]): Item[] {
  const live = items.filter((item) => item.deletedAt === null);
  const listStarts = new Map<string, number>();
  for (const { stepList, order } of live) {
    if (stepList !== null)
      listStarts.set(stepList, Math.min(order, listStarts.get(stepList) ?? order));
  }
  const listOf = (item: Item): string => (item.section === "method" && item.stepList) || "";
  const place = (item: Item): number => listStarts.get(listOf(item)) ?? item.order;
  return live.sort(
    (a, b) =>
      SECTIONS.indexOf(a.section) - SECTIONS.indexOf(b.section) ||
      place(a) - place(b) ||
      Number(listOf(a) > listOf(b)) - Number(listOf(a) < listOf(b)) ||
      (a.stepNumber ?? 0) - (b.stepNumber ?? 0) ||
      a.order - b.order,
  );
}
