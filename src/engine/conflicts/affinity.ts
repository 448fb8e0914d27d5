import type { KnownLabel } from "../facts/labels";
import { mentions } from "../topics/stems";
import { familyOf, type Likeness } from "../values/compareValues";
import { type Claim, shareSource } from "./claims";
import type { Sources } from "./sources";

/** From here up, two different values are taken to be about one thing. */
export const CONFLICTING = 5;
/** Equal values need less: that they agree is itself a sign. */
export const AGREEING = 3;

const RELATED_LABELS: [KnownLabel, KnownLabel][] = [
  ["date", "time"],
  ["price", "fee"],
  ["hours", "opening"],
  ["hours", "endTime"],
  ["hours", "time"],
];
/** What a date, a time or an amount is when its sentence does not say. */
const PLAIN_LABELS: (KnownLabel | null)[] = [
  "date",
  "time",
  "price",
  "fee",
  "capacity",
  "duration",
];
/** A page gives many grams or minutes, but seldom two wattages or two counts of photos. */
const EVERYDAY_MEASURE =
  /^(?:moment|code|%|[A-Z]{3}|g|oz|ml|fl\.oz|cup|tsp|mm|inch|min|day|month|piece|large|small|medium)$/;
const LIKENESS_POINTS: Record<Likeness, number> = { same: 1, near: 1, far: 0, remote: -2 };

function labelPoints(a: Claim, b: Claim): number | null {
  if (a.known && b.known) {
    const areRelated = RELATED_LABELS.some(
      (pair) => pair.includes(a.known as KnownLabel) && pair.includes(b.known as KnownLabel),
    );
    return a.known === b.known || areRelated ? 3 : null;
  }
  if (!a.known && !b.known) return EVERYDAY_MEASURE.test(familyOf(a.value)) ? 1 : 3;
  const [labelled, plain] = a.known ? [a, b] : [b, a];
  return PLAIN_LABELS.includes(labelled.known) || plain.isChange ? 2 : 0;
}

function subjectPoints(a: Claim, b: Claim, sources: Sources): number {
  const [brief, full] = a.subject.length <= b.subject.length ? [a, b] : [b, a];
  if (full.subject.length === 0) return a.known || b.known ? 1 : 2;
  const foundIn = (claim: Claim, other: Claim): number =>
    claim.subject.filter((stem) => mentions(other.searchable, stem)).length;
  const [briefFound, fullFound] = [foundIn(brief, full), foundIn(full, brief)];
  if (fullFound === full.subject.length) return 4;
  if (brief.subject.length === 0) {
    const isOneOfAKind = !full.isRow && full.known !== null && !PLAIN_LABELS.includes(full.known);
    return Math.max(Number(isOneOfAKind), Math.min(2, sources.countMentions(brief, full.subject)));
  }
  // Two rows that differ by a word, such as Latte and Iced latte, are two things.
  if (a.isRow && b.isRow) return -2;
  if (briefFound === brief.subject.length) return 3;
  return briefFound + fullFound > 0 ? 1 : -2;
}

/** How surely two claims speak of one thing. */
export function affinity(a: Claim, b: Claim, likeness: Likeness, sources: Sources): number {
  const byLabel = a.tier === b.tier ? labelPoints(a, b) : null;
  if (byLabel === null) return 0;
  const [earlier, later] = a.item.order < b.item.order ? [a, b] : [b, a];
  const isCorrection = later.isChange && !later.isRow;
  if (
    a.item.stepList !== null &&
    a.item.stepList === b.item.stepList &&
    a.item.stepNumber !== b.item.stepNumber
  )
    return 0;
  if (shareSource(a, b) && !(isCorrection && !earlier.isChange)) return 0;
  const points =
    byLabel +
    subjectPoints(a, b, sources) +
    LIKENESS_POINTS[likeness] +
    Number(a.isChange || b.isChange);
  if (points < AGREEING || isCorrection) return points;
  const isPlainLabel = !a.known || !b.known || PLAIN_LABELS.includes(a.known);
  return isPlainLabel && sources.areOnOnePage(a, b) ? 0 : points;
}
