import type { Item, Verdict } from "../types";
import { type Claim, claimsOf } from "./claims";
import { differ, groupClaims } from "./groupClaims";
import { Sources } from "./sources";

type Mark = Pick<Item, "conflictGroupId" | "verdict"> & Partial<Pick<Item, "label" | "value">>;

const UNMARKED: Mark = { conflictGroupId: null, verdict: null };

/** A newcomer shares the verdict on its value. A value that the user never saw reopens the question. */
function verdictsOf(group: Claim[]): (Verdict | null)[] {
  const judged = group.filter((claim) => claim.item.verdict !== null);
  const verdicts = group.map((claim) => {
    if (claim.item.verdict !== null) return claim.item.verdict;
    const alike = judged
      .filter((other) => !differ(claim, other))
      .map((other) => other.item.verdict);
    return alike.includes("kept") ? "kept" : (alike[0] ?? null);
  });
  const answers = new Set(judged.map((claim) => claim.item.conflictGroupId));
  const isResolved = answers.size === 1 && verdicts.includes("kept") && !verdicts.includes(null);
  return isResolved ? verdicts : verdicts.map(() => null);
}

/**
 * Gives one group id to the items that state different values for one thing, and clears the rest.
 * An item with several values takes the disputed one as its label and value.
 */
export function markConflicts(items: Item[], newId: () => string): Item[] {
  const marks = new Map<Item, Mark>();
  const takenIds = new Set<string>();
  const claims = claimsOf(items);
  for (const group of groupClaims(claims, new Sources(items, claims))) {
    const heldIds = group.map((claim) => claim.item.conflictGroupId);
    const conflictGroupId = heldIds.find((id) => id !== null && !takenIds.has(id)) ?? newId();
    takenIds.add(conflictGroupId);
    const verdicts = verdictsOf(group);
    group.forEach(({ item, label, normalized: value }, position) =>
      marks.set(item, { conflictGroupId, verdict: verdicts[position] ?? null, label, value }),
    );
  }
  return items.map((item) => {
    const mark = marks.get(item) ?? UNMARKED;
    const isUnchanged =
      item.conflictGroupId === mark.conflictGroupId &&
      item.verdict === mark.verdict &&
      item.value === (mark.value ?? item.value);
    return isUnchanged || item.deletedAt !== null ? item : { ...item, ...mark };
  });
}

/** How many conflicts still wait for the user's answer. */
export function openConflictCount(items: Item[]): number {
  const open = items.filter(
    (item) => item.conflictGroupId !== null && item.verdict === null && item.deletedAt === null,
  );
  return new Set(open.map((item) => item.conflictGroupId)).size;
}
