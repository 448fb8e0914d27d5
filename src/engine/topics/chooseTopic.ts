import { evidenceFor } from "./evidence";
import { termOf } from "./indexTerms";
import type { Profile } from "./profile";
import { coincidenceScore, continuationScore, mentionScore } from "./scores";
import { sideOf } from "./sides";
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

type Scored = Candidate & { score: number };

const MOST_CANDIDATES = 8;
const SUBJECT_BOOST = 3;
/** A profile that shares much less than the best one is not worth reading. */
const LEAST_SHARE_OF_BEST = 0.2;

/** The profiles worth a close look: those that share the most rare terms, above all of a subject. */
export function likeliestSerials(profile: Profile, postings: Posting[]): number[] {
  const subject = new Set(profile.subject.terms.map(termOf));
  const scores = new Map<number, number>();
  for (const { term, documentCount, serials } of postings) {
    const score = (subject.has(term) || term.includes(" ") ? SUBJECT_BOOST : 1) / documentCount;
    for (const serial of serials) scores.set(serial, (scores.get(serial) ?? 0) + score);
  }
  const likeliest = [...scores].sort(([a, x], [b, y]) => y - x || b - a).slice(0, MOST_CANDIDATES);
  const least = LEAST_SHARE_OF_BEST * (likeliest[0]?.[1] ?? 0);
  return likeliest.filter(([, score]) => score >= least).map(([serial]) => serial);
}

function ranked(
  profile: Profile,
  capturedAt: number,
  candidates: Candidate[],
  frequencies: Frequencies,
): Scored[] {
  const side = sideOf(profile);
  const weighed = candidates.map((candidate) => ({
    candidate,
    evidence: evidenceFor(
      side,
      sideOf(candidate.profile, candidate.document.topicTerms),
      capturedAt - candidate.capturedAt,
      frequencies,
    ),
  }));
  const rivals = weighed
    .filter(({ evidence }) => evidence.areRivals)
    .map(({ candidate }) => candidate);
  // A sibling's untitled scrolls and chats are a sibling's too, and so is all of a document that it names.
  const isOfSibling = (candidate: Candidate): boolean =>
    rivals.some(
      (rival) =>
        rival === candidate ||
        (rival.document.id === candidate.document.id &&
          (!candidate.profile.subject.isTitled ||
            rival.profile.subject.terms.join() === rival.document.topicTerms.join())),
    );
  return weighed
    .map(({ candidate, evidence }) => {
      const other = candidate.profile;
      const score = Math.max(
        continuationScore(evidence, profile, other, capturedAt - candidate.capturedAt),
        isOfSibling(candidate)
          ? 0
          : Math.max(mentionScore(evidence), coincidenceScore(evidence, profile, other)),
      );
      return { ...candidate, score };
    })
    .sort((a, b) => b.score - a.score);
}

/** The document that the screenshot joins, if the evidence for one is enough. */
export function chooseTopic(
  profile: Profile,
  capturedAt: number,
  candidates: Candidate[],
  frequencies: Frequencies,
): TopicMatch {
  const scored = ranked(profile, capturedAt, candidates, frequencies);
  const documents = new Map(scored.map(({ document: { id, title } }) => [id, { id, title }]));
  const likeliest = [...documents.values()].slice(0, MOST_CANDIDATES);
  const [best] = scored;
  if (!best || best.score < 1) return { ...asTopic(profile.subject), documentId: null, likeliest };
  const { id, ...topic } = best.document;
  // A real title replaces a quoted sentence, but never a title that the user wrote.
  const isQuoted =
    !best.profile.subject.isTitled && topic.title === asTopic(best.profile.subject).title;
  return {
    ...(isQuoted && profile.subject.isTitled ? asTopic(profile.subject) : topic),
    documentId: id,
    likeliest,
  };
}
