import type { Profile } from "./profile";
import { isKorean } from "./stems";

const KOREAN_TERM_LENGTH = 3;

export const stemsIn = (profile: Profile): string[] => [
  ...new Set([...profile.sentences, ...profile.details].flatMap((stems) => stems.split(" "))),
];

/** A stem as the index holds it. Korean words that begin alike are one term. */
export const termOf = (stem: string): string =>
  isKorean(stem) ? stem.slice(0, KOREAN_TERM_LENGTH) : stem;

export const pairsOf = (stems: string[]): string[] =>
  stems.slice(1).map((stem, position) => `${stems[position]} ${stem}`);

export const pairsIn = (profile: Profile): string[] => [
  ...new Set(profile.sentences.flatMap((stems) => pairsOf(stems.split(" ")))),
];

function plainTerms(profile: Profile): string[] {
  const words = stemsIn(profile).filter((stem) => stem.length > 1 && !/^\d/.test(stem));
  return [...words.map(termOf), ...profile.lines.map(({ hash }) => hash), ...profile.particulars];
}

/** The terms to file a screenshot under. Pairs of its subject's words stay rare however large the library grows. */
export const termsToIndex = (profile: Profile): string[] => [
  ...new Set([...plainTerms(profile), ...pairsOf(profile.subject.terms)]),
];

/** The terms under which a screenshot on the same topic could be filed. */
export const termsToLookUp = (profile: Profile): string[] => [
  ...new Set([...termsToIndex(profile), ...pairsIn(profile)]),
];
