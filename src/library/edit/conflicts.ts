// Each function takes any one item of the conflict.

import type { Item, Verdict } from "../../engine/types";
import type { Services } from "../services";
import { changeItems } from "./changeItems";

/** Keeps the item, with any that agree with it, and sets the others aside. */
export function resolveConflict(services: Services, chosenItemId: string): Promise<void> {
  return answer(services, chosenItemId, (item, chosen) =>
    item.value === chosen.value ? "kept" : "superseded",
  );
}

export function keepBoth(services: Services, itemId: string): Promise<void> {
  return answer(services, itemId, () => "kept");
}

export function reopenConflict(services: Services, itemId: string): Promise<void> {
  return answer(services, itemId, () => null);
}

async function answer(
  services: Services,
  itemId: string,
  verdictOn: (item: Item, target: Item) => Verdict | null,
): Promise<void> {
  await changeItems(services, itemId, (item, target) =>
    item.conflictGroupId !== null && item.conflictGroupId === target.conflictGroupId
      ? { ...item, verdict: verdictOn(item, target) }
      : item,
  );
}
