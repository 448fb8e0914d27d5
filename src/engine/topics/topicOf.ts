import type { Reading } from "../types";

export interface Topic {
  title: string;
  topicTerms: string[];
}

export function topicOf(readings: Reading[]): Topic {
  const name =
    readings.flatMap((r) => r.titles)[0] ?? readings.flatMap((r) => r.sentences)[0]?.text ?? "…";
  const title = name.slice(0, 80);
  return { title, topicTerms: [...new Set(title.toLowerCase().match(/[\p{L}\p{N}]+/gu))] };
}
