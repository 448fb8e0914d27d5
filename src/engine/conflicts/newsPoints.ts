import type { Novelty } from "../facts/statement";
import { compareValues, parseValue } from "../values/compareValues";
import type { Claim } from "./claims";
import type { Sources } from "./sources";

const NOVELTY_POINTS: Record<Novelty, number> = { change: 2, hint: 1, none: 0, steady: 0 };
const OLD_VALUE_POINTS = 5;
const ONLY_RIVAL_POINTS = 1;

/** What speaks for the claim being news about its rival. */
export function newsPoints(
  claim: Claim,
  rival: Claim,
  areRelated: boolean,
  sources: Sources,
): number {
  const { oldValues, isRow, subject } = claim.statement;
  if (oldValues.some((old) => compareValues(parseValue(old), rival.value) === "same"))
    return OLD_VALUE_POINTS;
  const isRemark = claim.novelty === "hint" || (claim.novelty === "none" && !isRow);
  const couldMeanIt = claim.isChange || (isRemark && (areRelated || subject.length === 0));
  const isOnlyRival = couldMeanIt && sources.isOnlyRival(rival, claim);
  return NOVELTY_POINTS[claim.novelty] + (isOnlyRival ? ONLY_RIVAL_POINTS : 0);
}
