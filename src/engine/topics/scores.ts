import { type Evidence, JACCARD_TO_JOIN } from "./evidence";
import type { Profile } from "./profile";

// Each score is 1 where its evidence is just enough to join a document.

const SCROLLED_LETTERS = { inOneSitting: 6, otherwise: 60 };
const REPEATED_SHARE = 0.7;
/** Pages that share more whole lines than this, without overlapping, come from one template. */
const TEMPLATE_SHARE = 0.1;
const SCROLL_SCORE = 4;
const REPEAT_SCORE = 3;
const TITLE_POINTS = { no: 0, word: 0, phrase: 0.3, wholePage: 0.7 };

/** The screenshot shows the same page as one captured `apart` milliseconds before it. */
export function continuationScore(
  evidence: Evidence,
  profile: Profile,
  other: Profile,
  apart: number,
): number {
  const { scrolled, repeated, areRivals, echoed, words, phrases } = evidence;
  const isOneSitting = evidence.isOneSitting && !areRivals;
  if (scrolled >= SCROLLED_LETTERS[isOneSitting ? "inOneSitting" : "otherwise"])
    return SCROLL_SCORE;
  if (repeated >= REPEATED_SHARE && !areRivals) return REPEAT_SCORE;
  // A scroll that skipped some lines has no title, and must still show what it belongs to.
  const [upper, lower] = apart >= 0 ? [other, profile] : [profile, other];
  if (!isOneSitting || lower.subject.isTitled) return 0;
  const stepsRunOn = upper.steps.last > 0 && lower.steps.first === upper.steps.last + 1;
  return 0.75 * Number(stepsRunOn) + 0.5 * echoed + 0.1 * words + 0.15 * phrases;
}

/** One screenshot names the other's subject. A weak name needs the rest of the text to agree. */
export function mentionScore({
  jaccard,
  named,
  isPhrase,
  words,
  phrases,
  particulars,
  sameTitle,
}: Evidence): number {
  if (jaccard < JACCARD_TO_JOIN) return 0;
  // Pages of one kind share their wording too, so it counts no more than the name.
  const wording = Math.min(named, 0.1 * words + 0.25 * phrases);
  const support = Math.min(1, wording + 0.55 * particulars);
  const name = named * (0.3 + 0.7 * jaccard);
  // Any long page has a name's words here and there.
  const placed = isPhrase || sameTitle !== "no" ? name + 0.6 : particulars > 0 ? name : name / 2;
  return (placed + support + TITLE_POINTS[sameTitle]) / 1.8;
}

/** Where the titles settle nothing, it takes shared turns of phrase and shared particulars. */
export function coincidenceScore(evidence: Evidence, profile: Profile, other: Profile): number {
  const { named, phrases, particulars, words, repeated } = evidence;
  const areTitled = profile.subject.isTitled && other.subject.isTitled;
  if ((areTitled && named < 1) || particulars === 0 || repeated > TEMPLATE_SHARE) return 0;
  return (named + phrases + particulars + 0.1 * words) / 3;
}
