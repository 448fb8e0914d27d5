import { readStatement } from "./readStatement";

export { KNOWN_LABELS, type KnownLabel } from "./labels";

export interface Fact {
  /** One of `KNOWN_LABELS`, or the sentence's own words. */
  label: string;
  /** Normalized, so that two spellings give one value. */
  value: string;
  /** Where the value's words stand in the text. */
  start: number;
  end: number;
}

/** What a sentence states, if it gives a value for something. */
export function describeFact(text: string, heading?: string | null): Fact | null {
  const statement = readStatement(text, heading ?? "");
  if (!statement) return null;
  const { known, tier, words, value, start, end } = statement;
  return { label: known && !(tier && words) ? known : words, value, start, end };
}
