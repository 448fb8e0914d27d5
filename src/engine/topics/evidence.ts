import { type Overlap, overlapOf } from "./overlap";
import { pairsOf, type Profile, searchableOf, stemsIn } from "./profile";
import { asSearchable, isKorean, mentions } from "./stems";
import { type Frequencies, isCommon, rarity, weightOf } from "./weights";

/** A profile, ready to be searched. */
export interface Side {
  profile: Profile;
  searchable: string;
  /** The terms of its subject: its own, or its document's. */
  terms: string[];
}

/** What speaks for and against two screenshots sharing a topic. */
export interface Evidence extends Overlap {
  /** Weighted Jaccard overlap of the subjects' terms, where each side takes the other's terms that it mentions. */
  jaccard: number;
  /** The weight of the shared terms. */
  named: number;
  /** Two of the shared terms stand side by side in both texts. */
  isPhrase: boolean;
  /** The weight of the other words, word pairs and particulars that both texts have. */
  words: number;
  phrases: number;
  particulars: number;
  /** Both have titles, and these name two things of one kind or one maker. */
  areRivals: boolean;
}

export const sideOf = (profile: Profile, terms = profile.subject.terms): Side => ({
  profile,
  terms,
  searchable: searchableOf(profile),
});

const sum = <T>(list: T[], weigh: (entry: T) => number): number =>
  list.reduce((total, entry) => total + weigh(entry), 0);

function hasPair({ searchable }: Side, pair: string): boolean {
  const joined = asSearchable(pair.split(" "));
  return searchable.includes(isKorean(pair) ? joined.trim() : joined);
}

/** A long Korean compound is also mentioned by most of itself: 장학생 by 장학금. */
function speaksOf(side: Side, term: string): boolean {
  if (side.terms.includes(term) || mentions(side.searchable, term)) return true;
  return (
    isKorean(term) &&
    term.length > 2 &&
    !/\d/.test(term) &&
    side.searchable.includes(term.slice(0, -1))
  );
}

const shapeOf = (term: string): string => term.replace(/\d+/g, "0");

function areRivals(a: Side, b: Side): boolean {
  if (!a.profile.subject.isTitled || !b.profile.subject.isTitled) return false;
  const [ours = [], theirs = []] = [
    [a, b],
    [b, a],
  ].map(([side, other]) => (side as Side).terms.filter((term) => !speaksOf(other as Side, term)));
  if (
    ours.some((term) => /\d/.test(term) && theirs.some((other) => shapeOf(other) === shapeOf(term)))
  )
    return true;
  if (a.terms.some((term) => /^[a-z]+\d/.test(term) && b.terms.includes(term))) return false;
  return ours.some((term) => !isCommon(term)) && theirs.some((term) => !isCommon(term));
}

export function evidenceFor(a: Side, b: Side, frequencies: Frequencies): Evidence {
  const weigh = (stem: string): number => weightOf(stem, frequencies);
  const overlapOfTerms = (terms: string[]) => {
    const shared = terms.filter((term) => speaksOf(a, term) && speaksOf(b, term));
    const named = sum(shared, weigh);
    return { shared, named, jaccard: named / (sum(terms, weigh) || 1) };
  };
  const subjects =
    a.profile.subject.isTitled && b.profile.subject.isTitled
      ? [[...new Set([...a.terms, ...b.terms])]]
      : [a.terms, b.terms];
  const { shared, named, jaccard } = subjects
    .map(overlapOfTerms)
    .map((found, position) =>
      (position === 0 ? a : b).profile.subject.isTitled
        ? found
        : { ...found, named: found.named / 2 },
    )
    .reduce((x, y) => (y.jaccard * y.named > x.jaccard * x.named ? y : x));

  const words = stemsIn(a.profile).filter(
    (stem) => !isCommon(stem) && mentions(b.searchable, stem),
  );
  const pairs = [
    ...new Set(a.profile.sentences.flatMap((stems) => pairsOf(stems.split(" ")))),
  ].filter((pair) => hasPair(b, pair));
  const isOfSubject = (pair: string): boolean =>
    pair.split(" ").every((stem) => shared.some((term) => term.includes(stem)));
  return {
    ...overlapOf(a.profile, b.profile),
    jaccard,
    named,
    isPhrase:
      pairs.some(isOfSubject) ||
      pairsOf(shared).some((pair) => hasPair(a, pair) && hasPair(b, pair)),
    words: sum(
      words.filter((stem) => !shared.includes(stem)),
      weigh,
    ),
    phrases: sum(
      pairs.filter((pair) => !isOfSubject(pair) && !/(?:^| )\d/.test(pair)),
      (pair) => sum(pair.split(" "), weigh) / 2,
    ),
    particulars: sum(
      a.profile.particulars.filter((entry) => b.profile.particulars.includes(entry)),
      (entry) => rarity(entry, frequencies),
    ),
    areRivals: areRivals(a, b),
  };
}
