import type { Reading } from "../types";
import { type Subject, subjectOf } from "./subject";

export interface Topic {
  /** From 1 to 80 characters. */
  title: string;
  topicTerms: string[];
}

const LONGEST_TITLE = 80;

export function asTopic(subject: Subject | undefined): Topic {
  const title = subject?.title.trim() || "…";
  const shortened = `${title.slice(0, LONGEST_TITLE - 1).replace(/[\s\ud800-\udbff]$/, "")}…`;
  return {
    title: title.length > LONGEST_TITLE ? shortened : title,
    topicTerms: subject?.terms ?? [],
  };
}

/** The title and terms of a document made of these readings, oldest first. */
export function topicOf(readings: Reading[]): Topic {
  const naming =
    readings.find((reading) => reading.titles.length > 0) ??
    readings.find((reading) => reading.sentences.length > 0);
  return asTopic(naming && subjectOf(naming));
}
