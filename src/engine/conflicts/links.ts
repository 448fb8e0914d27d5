import type { KnownLabel } from "../facts/labels";
import { mentions } from "../topics/stems";
import { compareValues, familyOf, type Likeness } from "../values/compareValues";
import { type Claim, searchableOf, shareSource } from "./claims";
import type { Sources } from "./sources";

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
const LIKENESS_POINTS: Record<Likeness, number> = { same: 1, near: 1, far: 0, remote: -2 };

const RELATED_LABELS: KnownLabel[][] = [
  ["date", "time"],
  ["price", "fee"],
  ["hours", "opening"],
  ["hours", "endTime"],
  ["hours", "time"],
];
/** Labels that many things on one page can have, unlike a deadline or a prize. */
const PLAIN_LABELS: (KnownLabel | null)[] = [
  "date",
  "time",
  "price",
  "fee",
  "capacity",
  "duration",
  null,
];
/** A page gives many grams or minutes, but seldom two wattages or two counts of photos. */
const EVERYDAY_FAMILY =
  /^(?:moment|code|%|[A-Z]{3}|g|oz|ml|fl\.oz|cup|tsp|mm|inch|min|day|month|piece|large|small|medium)$/;

/** Null if the labels rule out that the claims speak of one thing. */
function labelPoints(a: Claim, b: Claim): number | null {
  const [ours, theirs] = [a.known, b.known];
  if (a.tier !== b.tier) return null;
  if (ours && theirs)
    return ours === theirs ||
      RELATED_LABELS.some((pair) => pair.includes(ours) && pair.includes(theirs))
      ? 3
      : null;
  if (!ours && !theirs) return EVERYDAY_FAMILY.test(familyOf(a.value)) ? 1 : 3;
  return PLAIN_LABELS.includes(ours ?? theirs) || (ours ? b : a).isChange ? 2 : 0;
}

function countFound({ subject }: Claim, other: Claim): number {
  const searchable = searchableOf(other.item.text);
  return subject.filter((stem) => mentions(searchable, stem)).length;
}

function subjectPoints(a: Claim, b: Claim, sources: Sources): number {
  const [brief, full] = a.subject.length <= b.subject.length ? [a, b] : [b, a];
  if (full.subject.length === 0) return a.known || b.known ? 1 : 2;
  const fullFound = countFound(full, brief);
  if (fullFound === full.subject.length) return 4;
  if (brief.subject.length === 0) {
    const isOneOfAKind = full.isOutright || (!full.isRow && !PLAIN_LABELS.includes(full.known));
    return Math.max(Number(isOneOfAKind), Math.min(2, sources.countMentions(brief, full.subject)));
  }
  // Two rows that differ by a word, such as Latte and Iced latte, are two things.
  if (a.isRow && b.isRow) return -2;
  const briefFound = countFound(brief, full);
  return briefFound === brief.subject.length ? 3 : briefFound + fullFound > 0 ? 1 : -2;
}

const areStepsOfOneList = ({ item: a }: Claim, { item: b }: Claim): boolean =>
  a.stepList !== null && a.stepList === b.stepList && a.stepNumber !== b.stepNumber;

/** The user has judged the two together, so they stay together. */
const areSettled = ({ item: a }: Claim, { item: b }: Claim): boolean =>
  a.verdict !== null && b.verdict !== null && a.conflictGroupId === b.conflictGroupId;

/** The points for two claims, their values aside. */
function wordingPoints(earlier: Claim, later: Claim, sources: Sources): number {
  if (areSettled(earlier, later)) return Infinity;
  const byLabel = labelPoints(earlier, later);
  if (byLabel === null || areStepsOfOneList(earlier, later)) return -Infinity;
  // One page does not disagree with itself, unless it says that it has changed its mind.
  const isCorrection = later.isChange && !later.isRow;
  if (shareSource(earlier, later) && !(isCorrection && !earlier.isChange)) return -Infinity;
  const points =
    byLabel + subjectPoints(earlier, later, sources) + Number(earlier.isChange || later.isChange);
  const mayBeListed = !isCorrection && (PLAIN_LABELS.includes(earlier.known) || !later.known);
  return points + LIKENESS_POINTS.same >= POINTS_TO_AGREE &&
    mayBeListed &&
    sources.areOnOnePage(earlier, later)
    ? -Infinity
    : points;
}

/** The link between a claim and a later one, if they speak of one thing. */
export function linkOf(a: Claim, b: Claim, sources: Sources): Link | null {
  const byWording = wordingPoints(a, b, sources);
  const likeness =
    byWording + LIKENESS_POINTS.same < POINTS_TO_AGREE ? null : compareValues(a.value, b.value);
  if (likeness === null) return null;
  const [agrees, points] = [likeness === "same", byWording + LIKENESS_POINTS[likeness]];
  return points >= (agrees ? POINTS_TO_AGREE : POINTS_TO_CONFLICT)
    ? { a, b, agrees, points }
    : null;
}
