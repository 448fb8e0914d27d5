import type { Screenshot } from "../../db/model";
import type { Item } from "../../engine/types";

export interface DatedSide {
  item: Item;
  /** When its words were last seen in a screenshot. */
  seenAt: number;
  /** True for one side at most. */
  newest: boolean;
}

/** The sides of a conflict, oldest first. */
export function datedSides(sides: Item[], sources: Screenshot[]): DatedSide[] {
  const capturedAt = new Map(sources.map((source) => [source.id, source.capturedAt]));
  const dated = sides
    .map((item) => ({
      item,
      seenAt: Math.max(...item.sightings.map((seen) => capturedAt.get(seen.screenshotId) ?? 0)),
    }))
    .sort((a, b) => a.seenAt - b.seenAt);
  const runnerUp = dated.at(-2)?.seenAt ?? Infinity;
  return dated.map((side) => ({ ...side, newest: side.seenAt > runnerUp }));
}
