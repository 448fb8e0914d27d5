import { type Evidence, evidenceFor, sideOf } from "./evidence";
import { type Profile, termOf } from "./profile";
import { asTopic, type Topic } from "./topicOf";
import type { Frequencies } from "./weights";

/** A term's entry in the index: how many documents have it, and the latest profiles that do. */
export interface Posting {
  term: string;
  documentCount: number;
  serials: number[];
}

/** An indexed screenshot, with the document that it is in. */
export interface Candidate {
  profile: Profile;
  capturedAt: number;
  document: Topic & { id: string };
}

export interface TopicMatch extends Topic {
  /** Null if the screenshot starts a document. */
  documentId: string | null;
  /** The nearest documents, for the on-device model to choose from. */
  likeliest: { id: string; title: string }[];
}

const MOST_CANDIDATES = 8;
const SUBJECT_BOOST = 3;
const JACCARD_TO_JOIN = 0.35;
const ONE_SITTING = 3 * 60_000;

/** The profiles worth a close look: those that share the most rare terms, above all of a subject. */
export function likeliestSerials(profile: Profile, postings: Posting[]): number[] {
  const subject = new Set(profile.subject.terms.map(termOf));
  const scores = new Map<number, number>();
  for (const { term, documentCount, serials } of postings) {
    const score = (subject.has(term) || term.includes(" ") ? SUBJECT_BOOST : 1) / documentCount;
    for (const serial of serials) scores.set(serial, (scores.get(serial) ?? 0) + score);
  }
  return [...scores]
    .sort(([a, x], [b, y]) => y - x || b - a)
    .slice(0, MOST_CANDIDATES)
    .map(([serial]) => serial);
}

function continuation(evidence: Evidence, profile: Profile, other: Profile, apart: number): number {
  const inOneSitting = Math.abs(apart) <= ONE_SITTING;
  if (evidence.scrolled >= (inOneSitting && !evidence.areRivals ? 6 : 40)) return 4;
  if (evidence.areRivals) return 0;
  if (evidence.repeated >= 0.7) return 3;
  const [upper, lower] = apart >= 0 ? [other, profile] : [profile, other];
  if (!inOneSitting || lower.subject.isTitled) return 0;
  const stepsRunOn = upper.steps[1] > 0 && lower.steps[0] === upper.steps[1] + 1;
  return (
    (Number(stepsRunOn) * 1.5 + evidence.named + 0.2 * evidence.words + 0.3 * evidence.phrases) / 2
  );
}

function mention(evidence: Evidence): number {
  if (evidence.areRivals || evidence.jaccard < JACCARD_TO_JOIN) return 0;
  const support = Math.min(
    1,
    0.1 * evidence.words + 0.25 * evidence.phrases + 0.4 * evidence.particulars,
  );
  return (
    (evidence.named * (0.5 + evidence.jaccard / 2) + (evidence.isPhrase ? 0.6 : 0) + support) / 1.8
  );
}

/** Without titles to compare, it takes shared turns of phrase as well as a shared date, sum or address. */
function coincidence(evidence: Evidence, profile: Profile, other: Profile): number {
  if ((profile.subject.isTitled && other.subject.isTitled) || evidence.particulars === 0) return 0;
  return (evidence.named + evidence.phrases + evidence.particulars + 0.1 * evidence.words) / 3.5;
}

export function chooseTopic(
  profile: Profile,
  capturedAt: number,
  candidates: Candidate[],
  frequencies: Frequencies,
): TopicMatch {
  const side = sideOf(profile);
  const ranked = candidates
    .map((candidate) => {
      const { subject } = candidate.profile;
      const evidence = evidenceFor(
        side,
        sideOf(candidate.profile, subject.isTitled ? subject.terms : candidate.document.topicTerms),
        frequencies,
      );
      const score = Math.max(
        mention(evidence),
        coincidence(evidence, profile, candidate.profile),
        continuation(evidence, profile, candidate.profile, capturedAt - candidate.capturedAt),
      );
      return { ...candidate, score };
    })
    .sort((a, b) => b.score - a.score);
  const documents = new Map(
    ranked.map(({ document }) => [document.id, { id: document.id, title: document.title }]),
  );
  const likeliest = [...documents.values()].slice(0, MOST_CANDIDATES);
  const [best] = ranked;
  if (!best || best.score < 1) return { ...asTopic(profile.subject), documentId: null, likeliest };
  const { id, ...topic } = best.document;
  const hasQuotedTitle =
    !best.profile.subject.isTitled && topic.title === asTopic(best.profile.subject).title;
  return {
    ...(hasQuotedTitle && profile.subject.isTitled ? asTopic(profile.subject) : topic),
    documentId: id,
    likeliest,
  };
}
