import { pairsIn, pairsOf, stemsIn } from "./indexTerms";
import { type Overlap, overlapOf } from "./overlap";
import { areRivals, modelsIn } from "./rivals";
import { hasPair, type Side, speaksOf, withoutBanner } from "./sides";
import { mentions } from "./stems";
import { type Frequencies, isCommon, rarity, weightOf } from "./weights";

interface SharedSubject {
  shared: string[];
  /** The weight of the shared terms. */
  named: number;
  /** Weighted Jaccard overlap of the subjects, where each side takes the other's terms that it mentions. */
  jaccard: number;
}

interface SharedWording {
  /** Two of the shared terms stand side by side in both texts. */
  isPhrase: boolean;
  /** The weight of a subject's terms that the other side has anywhere, steps and ingredients included. */
  echoed: number;
  /** The weights of the other words, and of the pairs of words, that both texts have. */
  words: number;
  phrases: number;
}

/** What speaks for and against two screenshots sharing a topic. */
export interface Evidence extends Overlap, SharedWording, Omit<SharedSubject, "shared"> {
  isOneSitting: boolean;
  /** The weight of the addresses, dates and sums that both give. */
  particulars: number;
  areRivals: boolean;
}

export const JACCARD_TO_JOIN = 0.35;
const ONE_SITTING = 3 * 60_000;
const NO_SHARED_WORDING: SharedWording = { isPhrase: false, echoed: 0, words: 0, phrases: 0 };
/** Terms taken from a sentence are less surely the subject than those of a title. */
const UNTITLED_TRUST = 0.5;
const DESCRIPTION_WEIGHT = 0.4;

const sum = (terms: string[], weigh: (term: string) => number): number =>
  terms.reduce((total, term) => total + weigh(term), 0);

function sharedSubject(a: Side, b: Side, frequencies: Frequencies): SharedSubject {
  const measure = (terms: string[], isTitled: boolean): SharedSubject => {
    const shared = terms.filter((term) => speaksOf(a, term) && speaksOf(b, term));
    // A whole name, word for word, is as rare as the titles that have it, however common its words.
    const pairs = pairsOf(terms);
    const isWholeName = isTitled && pairs.every((pair) => hasPair(a, pair) && hasPair(b, pair));
    const leastRarity = isWholeName
      ? Math.max(0, ...pairs.map((pair) => rarity(pair, frequencies)))
      : 0;
    const weigh = (term: string): number => weightOf(term, frequencies, leastRarity);
    const weight = sum(shared, weigh);
    // Beside a model's name, the rest of a shop's long title is only description.
    const namesModel = modelsIn(terms).some((model) => hasPair(a, model) && hasPair(b, model));
    const missing = (sum(terms, weigh) - weight) * (namesModel ? DESCRIPTION_WEIGHT : 1);
    return {
      shared,
      named: weight * (isTitled ? 1 : UNTITLED_TRUST),
      jaccard: weight / (weight + missing || 1),
    };
  };
  if (a.isTitled && b.isTitled) return measure([...new Set([...a.terms, ...b.terms])], true);
  const [ours, theirs] = [measure(a.terms, a.isTitled), measure(b.terms, b.isTitled)];
  return theirs.jaccard * theirs.named > ours.jaccard * ours.named ? theirs : ours;
}

function echoOf({ terms, isTitled }: Side, other: Side, weigh: (stem: string) => number): number {
  const echoed = terms.filter((term) => speaksOf(other, term) || mentions(other.details, term));
  return sum(echoed, weigh) * (isTitled ? 1 : UNTITLED_TRUST);
}

function sharedWording(
  a: Side,
  b: Side,
  shared: string[],
  weigh: (stem: string) => number,
): SharedWording {
  const stems = new Set(
    stemsIn(a.profile).filter((stem) => mentions(b.searchable, stem) || mentions(b.details, stem)),
  );
  const words = [...stems].filter((stem) => !isCommon(stem) && !shared.includes(stem));
  const pairs = pairsIn(a.profile).filter(
    (pair) => stems.has(pair.slice(pair.indexOf(" ") + 1)) && hasPair(b, pair),
  );
  const isOfSubject = (pair: string): boolean =>
    pair.split(" ").every((stem) => shared.some((term) => term.includes(stem)));
  const phrases = pairs.filter((pair) => !isOfSubject(pair) && !/(?:^| )\d/.test(pair));
  return {
    isPhrase:
      pairs.some(isOfSubject) ||
      pairsOf(shared).some((pair) => hasPair(a, pair) && hasPair(b, pair)),
    echoed: Math.max(echoOf(a, b, weigh), echoOf(b, a, weigh)),
    words: sum(words, weigh),
    phrases: sum(phrases, (pair) => sum(pair.split(" "), weigh) / 2),
  };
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
  const { shared, named, jaccard } = sharedSubject(a, b, frequencies);
  const particulars = a.profile.particulars.filter((entry) =>
    b.profile.particulars.includes(entry),
  );
  // Shared wording decides nothing by itself, and costs the most to find.
  const isWorthReading = isOneSitting || jaccard >= JACCARD_TO_JOIN || particulars.length > 0;
  return {
    ...overlapOf(a.profile, b.profile, isOneSitting),
    ...(isWorthReading
      ? sharedWording(a, b, shared, (stem) => weightOf(stem, frequencies))
      : NO_SHARED_WORDING),
    isOneSitting,
    jaccard,
    named,
    particulars: sum(particulars, (entry) => rarity(entry, frequencies)),
    areRivals: areRivals(a, b),
  };
}
