import { isOneLetterOff } from "../merge/wording";
import { type Profile, searchableOf } from "./profile";
import { asSearchable, isKorean, mentions } from "./stems";

/** One of two screenshots under comparison. */
export interface Side {
  profile: Profile;
  searchable: string;
  details: string;
  /** The terms of its subject: its own, or its document's. */
  terms: string[];
  isTitled: boolean;
}

const SAME_SPOT = 10;

export function sideOf(profile: Profile, documentTerms?: string[]): Side {
  const { terms, isTitled } = profile.subject;
  return {
    profile,
    searchable: searchableOf(profile.sentences),
    details: searchableOf(profile.details),
    terms: isTitled ? terms : (documentTerms ?? terms),
    isTitled,
  };
}

/**
 * A title that the other page has in the same spot is the site's name, if either page has another
 * title besides. The next title then counts, or none.
 */
export function withoutBanner(side: Side, other: Side): Side {
  const { titleY, nextTerms } = side.profile;
  const isShared =
    titleY !== null &&
    other.profile.lines.some(({ y }) => Math.abs(y - titleY) <= SAME_SPOT) &&
    side.terms.every((term) => speaksOf(other, term));
  if (!isShared) return side;
  if (nextTerms.some((term) => !speaksOf(other, term))) return { ...side, terms: nextTerms };
  const standsAbove = other.profile.titleY !== null && other.profile.titleY > titleY + SAME_SPOT;
  return standsAbove && other.terms.some((term) => !speaksOf(side, term))
    ? { ...side, terms: [] }
    : side;
}

export function hasPair({ searchable }: Side, pair: string): boolean {
  const joined = asSearchable(pair.split(" "));
  return searchable.includes(isKorean(pair) ? joined.trim() : joined);
}

/** A long Korean compound is also mentioned by most of itself: 장학생 by 장학금. */
export function speaksOf(side: Side, term: string): boolean {
  if (side.terms.includes(term) || mentions(side.searchable, term)) return true;
  if (/\d/.test(term)) return false;
  const isCompound = isKorean(term) && term.length > 2;
  return (
    (isCompound && side.searchable.includes(term.slice(0, -1))) ||
    side.terms.some((own) => isOneLetterOff(own, term))
  );
}
