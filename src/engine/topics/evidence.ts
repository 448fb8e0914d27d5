import { sum } from "../lists";
import { termOf } from "./indexTerms";
import { haveOtherIssuers } from "./issuers";
import { type Overlap, overlapOf } from "./overlap";
import { distinctionOf } from "./particulars";
import { areRivals } from "./rivals";
import { type SameTitle, sameTitleOf, type SharedSubject, sharedSubject } from "./sharedSubject";
import { type SharedWording, sharedWording } from "./sharedWording";
import { hasPair, type Side, withoutBanner } from "./sides";
import { areOfOneTemplate } from "./templates";
import { type Frequencies, rarity, weightOf } from "./weights";

/** What speaks for and against two screenshots sharing a topic. */
export interface Evidence extends Overlap, SharedWording, Omit<SharedSubject, "shared"> {
  isOneSitting: boolean;
  /** The weight of the names, addresses, codes, dates and sums that both give. */
  particulars: number;
  areRivals: boolean;
  sameTitle: SameTitle;
}

export const JACCARD_TO_JOIN = 0.35;
const ONE_SITTING = 3 * 60_000;
const NO_SHARED_WORDING: SharedWording = { isPhrase: false, echoed: 0, words: 0, phrases: 0 };
const NAME_WEIGHT = 0.8;

/** The subject's own terms are left out, as they count already. */
function sharedParticulars(a: Side, b: Side, subject: string[], frequencies: Frequencies): number {
  const figures = a.profile.particulars.filter((entry) => b.profile.particulars.includes(entry));
  const names = [...new Set([...a.profile.names, ...b.profile.names])].filter(
    (name) =>
      hasPair(a, name) &&
      hasPair(b, name) &&
      !subject.some((term) => name.includes(term) || term.includes(name)),
  );
  return (
    sum(figures, (entry) => distinctionOf(entry) * rarity(entry, frequencies)) +
    sum(names, (name) => NAME_WEIGHT * rarity(termOf(name.replace(/ .*/, "")), frequencies))
  );
}

/** `apart` is the time from the indexed screenshot's capture to the arriving one's. */
export function evidenceFor(
  arriving: Side,
  indexed: Side,
  apart: number,
  frequencies: Frequencies,
): Evidence {
  const [a, b] = [withoutBanner(arriving, indexed), withoutBanner(indexed, arriving)];
  const isOneSitting = Math.abs(apart) <= ONE_SITTING;
  const overlap = overlapOf(a.profile, b.profile, isOneSitting);
  const { shared, named, jaccard } = sharedSubject(a, b, frequencies);
  const particulars = sharedParticulars(a, b, shared, frequencies);
  // Wording costs the most to compare, and decides nothing by itself.
  const isWorthReading =
    isOneSitting || jaccard >= JACCARD_TO_JOIN || particulars > 0 || overlap.repeated > 0;
  return {
    ...overlap,
    ...(isWorthReading
      ? sharedWording(a, b, shared, (stem) => weightOf(stem, frequencies))
      : NO_SHARED_WORDING),
    isOneSitting,
    jaccard,
    named,
    particulars,
    areRivals:
      areRivals(a, b) ||
      (isWorthReading &&
        overlap.scrolled === 0 &&
        (areOfOneTemplate(a, b) || haveOtherIssuers(a, b))),
    sameTitle: sameTitleOf(a, b),
  };
}
