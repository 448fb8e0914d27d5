import { meaningsOf } from "../facts/vocabulary";
import { asSearchable, mentions } from "../topics/stems";
import type { Item } from "../types";
import type { Claim } from "./claims";

/** What a document's screenshots say around its claims. */
export class Sources {
  private readonly itemsByScreenshot = new Map<string, Item[]>();
  private readonly searchables = new Map<string, string>();

  constructor(items: Item[]) {
    for (const item of items) {
      for (const { screenshotId } of item.sightings) {
        const seen = this.itemsByScreenshot.get(screenshotId);
        if (seen) seen.push(item);
        else this.itemsByScreenshot.set(screenshotId, [item]);
      }
    }
  }

  /** Whether the claim's screenshot speaks of any of the stems, other than beside another value. */
  speaksOf(claim: Claim, stems: string[]): boolean {
    const screenshotId = claim.item.sightings[0].screenshotId;
    let searchable = this.searchables.get(screenshotId);
    if (searchable === undefined) {
      const prose =
        this.itemsByScreenshot
          .get(screenshotId)
          ?.filter((item) => item.label === null || item.section === "key") ?? [];
      searchable = asSearchable(prose.flatMap((item) => meaningsOf(item.originalText)));
      this.searchables.set(screenshotId, searchable);
    }
    return stems.some((stem) => mentions(searchable, stem));
  }

  /** Whether the claims stand above and below the overlap of one scrolled page. */
  areOnOnePage(a: Claim, b: Claim): boolean {
    const [first, last] = a.item.order < b.item.order ? [a, b] : [b, a];
    const overlap = this.itemsByScreenshot
      .get(first.screenshotIds.at(-1) ?? "")
      ?.filter(
        ({ order, sightings }) =>
          order > first.item.order &&
          order < last.item.order &&
          sightings.some(({ screenshotId }) => last.screenshotIds.includes(screenshotId)),
      );
    return Boolean(overlap?.length);
  }
}
