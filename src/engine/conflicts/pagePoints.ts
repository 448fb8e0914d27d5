import { type Claim, shareSource } from "./claims";
import { hasPlainLabel } from "./labelPoints";
import type { Sources } from "./sources";

const OTHER_LABEL_POINTS = -1;
const NEIGHBOURING_ITEMS = 2;

const areStepsOfOneList = ({ item: a }: Claim, { item: b }: Claim): boolean =>
  a.stepList !== null && a.stepList === b.stepList && a.stepNumber !== b.stepNumber;

/** A page lists many things, and disagrees with itself only in a later remark, such as a reply. */
export function pagePoints(earlier: Claim, later: Claim, sources: Sources): number {
  if (areStepsOfOneList(earlier, later)) return -Infinity;
  const isOneSource = shareSource(earlier, later);
  const mayBeListed = hasPlainLabel(earlier) || !later.known;
  if (!isOneSource && !(mayBeListed && sources.areOnOnePage(earlier, later))) return 0;
  // A repeated title can pass for an overlap, and then either may be the remark.
  const [stated, remark] =
    isOneSource || !later.statement.isRow ? [earlier, later] : [later, earlier];
  if (remark.statement.isRow || remark.item.stepNumber !== null || stated.isChange)
    return -Infinity;
  if (remark.isChange) return 0;
  // Sentences side by side draw a contrast: 20 minutes by bus, 30 on foot.
  const isContrast =
    !stated.statement.isRow && later.item.order - earlier.item.order <= NEIGHBOURING_ITEMS;
  if (isContrast || stated.known === null) return -Infinity;
  return stated.known === remark.known ? 0 : OTHER_LABEL_POINTS;
}
