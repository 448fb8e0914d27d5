import { bottom, right } from "../../engine/geometry";
import type { Box, Item, Sighting } from "../../engine/types";

/** The screenshot on the stage, and the item that is lit in it. */
export interface Selection {
  screenshotId: string;
  item: Item | null;
  sighting: Sighting | null;
}

export interface SelectionRequest {
  itemId?: string;
  screenshotId?: string;
}

const sightingIn = (item: Item, screenshotId: string | undefined): Sighting | undefined =>
  item.sightings.find((sighting) => sighting.screenshotId === screenshotId);

/** An item alone opens its first source. A screenshot alone is shown with nothing lit. */
export function resolveSelection(
  items: Item[],
  { itemId, screenshotId }: SelectionRequest,
): Selection | null {
  const item = items.find(({ id }) => id === itemId);
  if (!item) return screenshotId ? { screenshotId, item: null, sighting: null } : null;
  const sighting = sightingIn(item, screenshotId) ?? item.sightings[0];
  return { screenshotId: sighting.screenshotId, item, sighting };
}

/** The item before or after. With nothing lit, "next" is the first item seen in the screenshot. */
export function neighbour(
  items: Item[],
  selection: Selection,
  step: 1 | -1,
): SelectionRequest | null {
  const { item, screenshotId } = selection;
  if (item) {
    const other = items[items.indexOf(item) + step];
    return other ? { itemId: other.id } : null;
  }
  const first = step === 1 && items.find((each) => sightingIn(each, screenshotId));
  return first ? { itemId: first.id, screenshotId } : null;
}

function distance(box: Box, x: number, y: number): number {
  return Math.hypot(
    Math.max(box.x - x, 0, x - right(box)),
    Math.max(box.y - y, 0, y - bottom(box)),
  );
}

/** The item whose words are nearest to a point of the screenshot, within `reach`. */
export function itemAt(
  items: Item[],
  screenshotId: string,
  x: number,
  y: number,
  reach: number,
): Item | null {
  let nearest: Item | null = null;
  let least = reach;
  for (const item of items) {
    for (const box of sightingIn(item, screenshotId)?.boxes ?? []) {
      const gap = distance(box, x, y);
      if (gap < least) [nearest, least] = [item, gap];
    }
  }
  return nearest;
}

/** The member of a list that follows `current`, wrapping around. Null if there is no other. */
function following<T>(list: T[], current: T): T | null {
  const next = list[(list.indexOf(current) + 1) % list.length];
  return next === undefined || next === current ? null : next;
}

/** The next side of the item's conflict. */
export function rivalOf(items: Item[], item: Item): Item | null {
  if (item.conflictGroupId === null) return null;
  return following(
    items.filter((other) => other.conflictGroupId === item.conflictGroupId),
    item,
  );
}

export function screenshotsOf(item: Item): string[] {
  return [...new Set(item.sightings.map((sighting) => sighting.screenshotId))];
}

/** The next screenshot in which the same item was seen. */
export function nextScreenshotOf(item: Item, screenshotId: string): string | null {
  return following(screenshotsOf(item), screenshotId);
}
