import { find as findLinks } from "linkifyjs";

import { keyOf } from "../merge/wording";
import type { Reading, Sentence } from "../types";
import { findValues } from "../values/findValues";
import { stemsOf } from "./stems";
import { type Subject, isIngredient, subjectOf, termsOf } from "./subject";

/** A sentence's fingerprint and count of letters, with the top and the width of its last line. */
export interface Line {
  hash: string;
  length: number;
  y: number;
  w: number;
}

/** What topic matching keeps of a screenshot. */
export interface Profile {
  subject: Subject;
  /** The stems of each sentence, joined by spaces. */
  sentences: string[];
  /** The same for steps and ingredients. Flour among them does not make a page about flour. */
  details: string[];
  lines: Line[];
  /** Where the title stands, and the terms of the next best title. */
  titleLine: Line | null;
  nextTerms: string[];
  /** The first and last sentences' letters, which a scroll may have cut. */
  head: string;
  tail: string;
  /** The numbers of the first and last steps, or 0. */
  steps: { first: number; last: number };
  /** Addresses, handles, dates and amounts of money. */
  particulars: string[];
}

// Of a long stitched screenshot, only the two ends are kept.
const SENTENCES_EACH_END = 40;
const LONGEST_SENTENCE = 400;
const ADDRESS = /(?<!\S)(?=\S*(?:\w\.[a-z]{2}|@\w))\S+/g;

function hashOf(key: string): string {
  let hash = 0x811c9dc5;
  for (let i = 0; i < key.length; i++) hash = Math.imul(hash ^ key.charCodeAt(i), 0x01000193);
  return `=${(hash >>> 0).toString(36)}${key.length.toString(36)}`;
}

function particularsOf({ text, section }: Sentence): string[] {
  if (section === "references") {
    const addresses = findLinks(text).map((link) =>
      link.value.replace(/^https?:\/\/|www\.|\/.*/g, ""),
    );
    return [...addresses, ...(text.match(/(?<!\S)@[\w.]+/g) ?? [])].map(
      (address) => `@${address.toLowerCase()}`,
    );
  }
  if (section !== "conditions") return [];
  return findValues(text).flatMap(({ kind, normalized }) => {
    const day = kind === "date" ? /\d\d-\d\d(?=$|[|~])/.exec(normalized)?.[0] : undefined;
    return day ?? (kind === "money" ? normalized : []);
  });
}

function stemmed(texts: string[]): string[] {
  const stems = texts.map((text) =>
    stemsOf(text.slice(0, LONGEST_SENTENCE).replace(ADDRESS, "")).join(" "),
  );
  return [...new Set(stems)].filter(Boolean);
}

export function profileOf(reading: Reading): Profile {
  const all = reading.sentences;
  const kept = all.filter(
    (_, position) => position < SENTENCES_EACH_END || position >= all.length - SENTENCES_EACH_END,
  );
  const keys = kept.map(({ text }) => keyOf(text.slice(0, LONGEST_SENTENCE)));
  const steps = all.flatMap((sentence) => sentence.stepNumber ?? []);
  const isDetail = ({ section, text }: Sentence): boolean =>
    section === "method" || (section === "conditions" && isIngredient(text));
  const details = new Set(kept.filter(isDetail));
  const prose = kept.filter((sentence) => !details.has(sentence));
  const lines = keys.map((key, position) => {
    const { y = 0, w = 0 } = kept[position]?.boxes.at(-1) ?? {};
    return { hash: hashOf(key), length: key.length, y: Math.round(y), w: Math.round(w) };
  });
  const subject = subjectOf(reading);
  return {
    subject,
    sentences: stemmed([...reading.titles, ...prose.map(({ text }) => text)]),
    details: stemmed([...details].map(({ text }) => text)),
    lines,
    titleLine: (subject.isTitled ? lines[keys.indexOf(keyOf(subject.title))] : null) ?? null,
    nextTerms: termsOf(reading.titles.find((title) => title !== subject.title) ?? ""),
    head: keys[0] ?? "",
    tail: keys.at(-1) ?? "",
    steps: { first: steps[0] ?? 0, last: steps.at(-1) ?? 0 },
    particulars: [...new Set(kept.flatMap(particularsOf))],
  };
}
