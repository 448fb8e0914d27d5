// Each function takes any one item of the conflict.

import type { Item, Verdict } from "../../engine/types";
import { compareValues, parseValue } from "../../engine/values/compareValues";
import type { Services } from "../services";
import { changeItems } from "./changeItems";

/** Keeps the item, with any that agree with it, and sets the others aside. */
export function resolveConflict(services: Services, chosenItemId: string): Promise<void> {
  return answer(services, chosenItemId, (item, chosen) =>
    item === chosen || agree(item, chosen) ? "kept" : "superseded",
  );
}

export function keepBoth(services: Services, itemId: string): Promise<void> {
  return answer(services, itemId, () => "kept");
}

export function reopenConflict(services: Services, itemId: string): Promise<void> {
  return answer(services, itemId, () => null);
}

function agree(a: Item, b: Item): boolean {
  return compareValues(parseValue(a.value ?? ""), parseValue(b.value ?? "")) === "same";
}

async function answer(
  services: Services,
  itemId: string,
  verdictOn: (item: Item, target: Item) => Verdict | null,
): Promise<void> {
  await changeItems(services, itemId, (item, target) =>
    item.deletedAt === null &&
    item.conflictGroupId !== null &&
    item.conflictGroupId === target.conflictGroupId
      ? { ...item, verdict: verdictOn(item, target) }
      : item,
  );
}
