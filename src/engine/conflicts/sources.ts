import { addTo } from "../merge/entries";
import { mentions } from "../topics/stems";
import type { Item } from "../types";
import { familyOf, parseValue } from "../values/compareValues";
import { type Claim, searchableOf } from "./claims";

/** What a document's screenshots say around its claims. */
export class Sources {
  private readonly itemsByScreenshot = new Map<string, Item[]>();
  private readonly searchables = new Map<string, string>();

  constructor(items: Item[]) {
    for (const item of items) {
      for (const { screenshotId } of item.sightings)
        addTo(this.itemsByScreenshot, screenshotId, item);
    }
  }

  /** How many of the stems the claim's screenshot speaks of, other than beside values like the claim's. */
  countMentions(claim: Claim, stems: string[]): number {
    const [{ screenshotId }] = claim.item.sightings;
    const family = familyOf(claim.value);
    const searchable =
      this.searchables.get(`${screenshotId} ${family}`) ??
      (this.itemsByScreenshot.get(screenshotId) ?? [])
        .filter(({ value }) => value === null || familyOf(parseValue(value)) !== family)
        .map((item) => searchableOf(item.text))
        .join("\n");
    this.searchables.set(`${screenshotId} ${family}`, searchable);
    return stems.filter((stem) => mentions(searchable, stem)).length;
  }

  /** Whether the claims stand above and below the overlap of one scrolled page. */
  areOnOnePage(first: Claim, last: Claim): boolean {
    const seenWithFirst = this.itemsByScreenshot.get(first.screenshotIds.at(-1) ?? "") ?? [];
    return seenWithFirst.some(
      ({ order, sightings }) =>
        sightings.length > 1 &&
        order > first.item.order &&
        order < last.item.order &&
        sightings.some(({ screenshotId }) => last.screenshotIds.includes(screenshotId)),
    );
  }
}
