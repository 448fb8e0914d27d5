import { GAP } from "../values/compareValues";
import type { Claim } from "./claims";

const GAP_POINTS = { near: 1, far: 0, remote: -2 };
/** Less than a point, so that it only breaks a tie. */
const NEAREST_POINTS = 0.4;
const FAINT_POINTS = { place: -2, measure: -1 };
/** Times and sums are what people give most often without a unit. */
const OFTEN_BARE = /^(?:moment|[A-Z]{3})$/;

/** Where the words leave a choice, news most likely replaces the nearest value. */
function gapPoints(gap: number, isNews: boolean): number {
  if (gap > GAP.near) return gap > GAP.far ? GAP_POINTS.remote : GAP_POINTS.far;
  return GAP_POINTS.near + (isNews ? NEAREST_POINTS * (GAP.near - gap) : 0);
}

/** A bare figure must be near its rival to share its unit. A place named in passing must be news. */
function faintPoints(a: Claim, b: Claim, gap: number): number {
  if (!a.statement.isFaint && !b.statement.isFaint) return 0;
  if (a.family === "place") return a.isChange || b.isChange ? FAINT_POINTS.place : -Infinity;
  if (gap > GAP.near) return -Infinity;
  return OFTEN_BARE.test(a.family) ? 0 : FAINT_POINTS.measure;
}

/** What the values themselves, `gap` apart, say for two claims being about one thing. */
export const valuePoints = (a: Claim, b: Claim, gap: number): number =>
  gapPoints(gap, a.isChange || b.isChange) + faintPoints(a, b, gap);
