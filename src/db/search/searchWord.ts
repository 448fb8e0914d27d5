/** The Hangul syllables `first` to `last`, which share their initial consonant. */
export interface SyllableRange {
  first: string;
  last: string;
}

/** Some search text, and perhaps one more syllable. */
export interface Spelling {
  text: string;
  next?: SyllableRange;
}

/** A word of a query. A text holds it if it holds any one of these spellings. */
export type SearchWord = Spelling[];

export const SYLLABLES_PER_VOWEL = 28;
export const SYLLABLES_PER_INITIAL = 21 * SYLLABLES_PER_VOWEL;

/** The spelling as a GLOB or a regular expression, given how that one escapes plain text. */
export function patternOf({ text, next }: Spelling, escape: (text: string) => string): string {
  return escape(text) + (next ? `[${next.first}-${next.last}]` : "");
}
