import { GAP, gapBetween } from "../values/compareValues";
import type { Claim } from "./claims";
import { labelPoints } from "./labelPoints";
import { newsPoints } from "./newsPoints";
import { pagePoints } from "./pagePoints";
import type { Sources } from "./sources";
import { SUBJECT_POINTS, subjectPoints } from "./subjectPoints";
import { valuePoints } from "./valuePoints";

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

const isJudged = ({ item, normalized }: Claim): boolean =>
  item.verdict !== null && item.value === normalized;

/** The user has judged the two together, so they stay together. */
const areSettled = (a: Claim, b: Claim): boolean =>
  isJudged(a) && isJudged(b) && a.item.conflictGroupId === b.item.conflictGroupId;

/** The signs are added up. One that rules the pair out counts `-Infinity`. */
function pointsOf(a: Claim, b: Claim, gap: number, sources: Sources): number {
  const byFact = labelPoints(a, b) + valuePoints(a, b, gap);
  if (byFact === -Infinity) return byFact;
  const bySubject = subjectPoints(a, b, sources);
  const areRelated = bySubject >= SUBJECT_POINTS.related;
  const byNews = Math.max(
    newsPoints(a, b, areRelated, sources),
    newsPoints(b, a, areRelated, sources),
  );
  const points = byFact + bySubject + byNews;
  // The page can only take points away, and costs the most to read.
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
