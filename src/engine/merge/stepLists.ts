import { addTo } from "../lists";
import type { Item } from "../types";
import type { Entry } from "./entries";

const LATEST_LISTS = 8;

function byList(entries: Entry[]): Map<string, Entry[]> {
  const lists = new Map<string, Entry[]>();
  for (const entry of entries)
    if (entry.item.stepList !== null) addTo(lists, entry.item.stepList, entry);
  return lists;
}

const numbersOf = (steps: Entry[]): number[] => steps.map((step) => step.item.stepNumber ?? 0);

/** The held list that shares steps with the arriving one, unless as many of their steps disagree. */
function overlappingList(
  steps: Entry[],
  heldLists: Map<string, Entry[]>,
  matches: Map<Entry, Entry>,
): string | undefined {
  const listOf = (step: Entry): Item["stepList"] | undefined => matches.get(step)?.item.stepList;
  const list = steps.map(listOf).find((id) => id !== null && id !== undefined);
  if (!list) return undefined;
  const heldNumbers = new Set(numbersOf(heldLists.get(list) ?? []));
  const shared = steps.filter((step) => listOf(step) === list).length;
  const clashing = steps.filter(
    (step) => listOf(step) !== list && heldNumbers.has(step.item.stepNumber ?? 0),
  ).length;
  return shared > clashing ? list : undefined;
}

/** The latest held list that the arriving numbers carry on, downward or upward. */
function adjoiningList(steps: Entry[], heldLists: Map<string, Entry[]>): string | undefined {
  const numbers = [...new Set(numbersOf(steps))];
  const gaps = [...heldLists]
    .slice(-LATEST_LISTS)
    .reverse()
    .map(([list, held]) => {
      const distances = numbersOf(held).flatMap((number) =>
        numbers.map((other) => Math.abs(number - other)),
      );
      const gap = distances.reduce((least, distance) => Math.min(least, distance));
      return { list, gap };
    });
  return (gaps.find(({ gap }) => gap === 1) ?? gaps.slice(0, 1).find(({ gap }) => gap > 0))?.list;
}

/** For each arriving list that continues a held one, the held list's id. */
export function continuedLists(
  held: Entry[],
  arriving: Entry[],
  matches: Map<Entry, Entry>,
): Map<string, string> {
  const heldLists = byList(held);
  const continued = new Map<string, string>();
  for (const [id, steps] of byList(arriving)) {
    const list = overlappingList(steps, heldLists, matches) ?? adjoiningList(steps, heldLists);
    if (list === undefined) continue;
    continued.set(id, list);
    heldLists.delete(list);
  }
  return continued;
}
