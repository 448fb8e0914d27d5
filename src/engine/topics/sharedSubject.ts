import { sum } from "../lists";
import { pairsOf, stemsIn } from "./indexTerms";
import { modelsIn } from "./rivals";
import { hasPair, type Side, speaksOf } from "./sides";
import { type Frequencies, isCommon, rarity, weightOf } from "./weights";

export interface SharedSubject {
  shared: string[];
  /** The weight of the shared terms. */
  named: number;
  /** Weighted Jaccard overlap of the subjects, where each side takes the other's terms that it mentions. */
  jaccard: number;
}

/** What a title that heads both pages is: a word, a phrase, or all that one of them names. */
export type SameTitle = "no" | "word" | "phrase" | "wholePage";

/** Terms taken from a sentence are less surely the subject than those of a title. */
export const UNTITLED_TRUST = 0.5;
const DESCRIPTION_WEIGHT = 0.4;

export function sharedSubject(a: Side, b: Side, frequencies: Frequencies): SharedSubject {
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

const namesNothingElse = ({ profile }: Side, other: Side): boolean =>
  profile.details.length === 0 &&
  stemsIn(profile).every((stem) => isCommon(stem) || speaksOf(other, stem));

export function sameTitleOf(a: Side, b: Side): SameTitle {
  if (!a.isTitled || !b.isTitled || a.terms.length === 0 || a.terms.join("") !== b.terms.join(""))
    return "no";
  if (a.terms.length > 1 && (namesNothingElse(a, b) || namesNothingElse(b, a))) return "wholePage";
  // One word is often a logo, though in Korean a long one is a phrase.
  return /\S \S|[가-힣]{5}/.test(a.profile.subject.title) ? "phrase" : "word";
}
