import { compareValues, GAP, gapBetween, parseValue } from "../values/compareValues";
import { type Claim, shareSource } from "./claims";
import { hasPlainLabel, labelPoints } from "./labelPoints";
import type { Sources } from "./sources";
import { subjectPoints } from "./subjectPoints";

/** Two claims that speak of one thing, and how surely. */
export interface Link {
  a: Claim;
  b: Claim;
  agrees: boolean;
  points: number;
}

const POINTS_TO_CONFLICT = 5;
/** Equal values need less: that they agree is itself a sign. */
const POINTS_TO_AGREE = 3;
const NEWS_POINTS = { change: 2, hint: 1, none: 0, steady: 0, oldValue: 5, nearest: 0.4 };
const ONLY_RIVAL_POINTS = 1;
const ONE_PAGE_POINTS = -1;
const PASSING_PLACE_POINTS = -2;
/** Times and sums are what people give most often without a unit. */
const OFTEN_BARE = /^(?:moment|[A-Z]{3})$/;

const areStepsOfOneList = ({ item: a }: Claim, { item: b }: Claim): boolean =>
  a.stepList !== null && a.stepList === b.stepList && a.stepNumber !== b.stepNumber;

const isJudged = ({ item, normalized }: Claim): boolean =>
  item.verdict !== null && item.value === normalized;

/** The user has judged the two together, so they stay together. */
const areSettled = (a: Claim, b: Claim): boolean =>
  isJudged(a) && isJudged(b) && a.item.conflictGroupId === b.item.conflictGroupId;

/** What speaks for the claim being news about its rival. */
function newsPoints(claim: Claim, rival: Claim, areRelated: boolean, sources: Sources): number {
  const { oldValues, isRow, subject } = claim.statement;
  if (oldValues.some((old) => compareValues(parseValue(old), rival.value) === "same"))
    return NEWS_POINTS.oldValue;
  const isRemark = claim.novelty === "hint" || (claim.novelty === "none" && !isRow);
  const couldMeanIt = claim.isChange || (isRemark && (areRelated || subject.length === 0));
  const isOnlyRival = couldMeanIt && sources.isOnlyRival(rival, claim);
  return NEWS_POINTS[claim.novelty] + (isOnlyRival ? ONLY_RIVAL_POINTS : 0);
}

/** Where the words leave a choice, news most likely replaces the nearest value. */
function gapPoints(gap: number, isNews: boolean): number {
  if (gap > GAP.near) return gap > GAP.far ? -2 : 0;
  return 1 + (isNews ? NEWS_POINTS.nearest * (GAP.near - gap) : 0);
}

/** A bare figure must be near its rival to share its unit. A place named in passing must be news. */
function faintPoints(a: Claim, b: Claim, gap: number): number {
  if (!a.statement.isFaint && !b.statement.isFaint) return 0;
  if (a.family === "place") return a.isChange || b.isChange ? PASSING_PLACE_POINTS : -Infinity;
  if (gap > GAP.near) return -Infinity;
  return OFTEN_BARE.test(a.family) ? 0 : -1;
}

/** A page lists many things, and seldom disagrees with itself: only in a later remark, such as a reply. */
function pagePoints(a: Claim, b: Claim, sources: Sources): number {
  const isOneSource = shareSource(a, b);
  const mayBeListed = hasPlainLabel(a) || !b.known;
  if (!isOneSource && !(mayBeListed && sources.areOnOnePage(a, b))) return 0;
  const remark = isOneSource || !b.statement.isRow ? b : a;
  if (remark.statement.isRow || (a.isChange && b.isChange)) return -Infinity;
  return remark.isChange || (a.known !== null && a.known === b.known) ? 0 : ONE_PAGE_POINTS;
}

function pointsOf(a: Claim, b: Claim, gap: number, sources: Sources): number {
  const byLabel = labelPoints(a, b) + faintPoints(a, b, gap);
  if (byLabel === -Infinity || areStepsOfOneList(a, b)) return -Infinity;
  const bySubject = subjectPoints(a, b, sources);
  const areRelated = bySubject > 1;
  const byNews = Math.max(
    newsPoints(a, b, areRelated, sources),
    newsPoints(b, a, areRelated, sources),
  );
  const points = byLabel + bySubject + byNews + gapPoints(gap, a.isChange || b.isChange);
  return points < POINTS_TO_AGREE ? points : points + pagePoints(a, b, sources);
}

/** The link between a claim and a later one, if they speak of one thing. */
export function linkOf(a: Claim, b: Claim, sources: Sources): Link | null {
  const gap = a.item === b.item ? null : gapBetween(a.value, b.value);
  if (gap === null) return null;
  const agrees = gap === GAP.same;
  const points = areSettled(a, b) ? Infinity : pointsOf(a, b, gap, sources);
  return points >= (agrees ? POINTS_TO_AGREE : POINTS_TO_CONFLICT)
    ? { a, b, agrees, points }
    : null;
}
