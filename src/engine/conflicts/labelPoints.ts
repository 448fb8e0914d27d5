import type { KnownLabel } from "../facts/labels";
import type { Claim } from "./claims";

const RELATED_LABELS: KnownLabel[][] = [
  ["date", "time"],
  ["price", "fee"],
  ["hours", "opening"],
  ["hours", "endTime"],
  ["hours", "time"],
  ["deadline", "endTime"],
];
const PLAIN_LABELS = new Set<KnownLabel | null>([
  "date",
  "time",
  "price",
  "fee",
  "capacity",
  "duration",
  null,
]);
/** A page gives many grams or minutes, but seldom two wattages or two counts of photos. */
const EVERYDAY_FAMILY =
  /^(?:moment|code|%|[A-Z]{3}|g|oz|ml|fl\.oz|cup|tsp|mm|inch|min|day|month|piece|large|small|medium)$/;

export const hasRareUnit = ({ known, family }: Claim): boolean =>
  known === null && !EVERYDAY_FAMILY.test(family);

/** Whether many things on one page can have the claim's label, unlike a deadline or a prize. */
export const hasPlainLabel = ({ known }: Claim): boolean => PLAIN_LABELS.has(known);

/** News of a change is often brief, and leaves out what the first source spelled out. */
const isBriefNews = (claim: Claim): boolean => claim.isChange && hasPlainLabel(claim);

/** A period has an end, which may be given on its own. */
const isEndOf = (end: Claim, period: Claim): boolean =>
  end.known === "endTime" && period.normalized.includes("~");

function knownPoints(a: Claim, b: Claim): number {
  const [ours, theirs] = [a.known, b.known];
  if (!ours && !theirs) return hasRareUnit(a) ? 3 : 1;
  if (!ours || !theirs) {
    const [labelled, other] = ours ? [a, b] : [b, a];
    return hasPlainLabel(labelled) || other.isChange ? 2 : 1;
  }
  if (
    ours === theirs ||
    RELATED_LABELS.some((pair) => pair.includes(ours) && pair.includes(theirs))
  )
    return 3;
  if (isEndOf(a, b) || isEndOf(b, a)) return 2;
  return isBriefNews(a) || isBriefNews(b) ? 0 : -Infinity;
}

function tierPoints(a: Claim, b: Claim): number {
  const [ours, theirs] = [a.statement.tier, b.statement.tier];
  if (ours === theirs) return Number(ours !== "");
  if (ours && theirs) return -Infinity;
  const [tiered, ordinary] = ours ? [a, b] : [b, a];
  if (ordinary.isChange) return -1;
  // "The kids' class moved to 5" names the topic, while "kids are now $5" names another price.
  return tiered.isChange && a.family === "moment" ? -1 : -4;
}

/** What the labels say for two claims being about one thing. They can also rule it out. */
export const labelPoints = (a: Claim, b: Claim): number => knownPoints(a, b) + tierPoints(a, b);
