/** The general labels, which the interface translates. Any other label is the screen's own words. */
export const KNOWN_LABELS = [
  "deadline",
  "announcement",
  "opening",
  "date",
  "time",
  "endTime",
  "hours",
  "place",
  "price",
  "listPrice",
  "fee",
  "shipping",
  "deposit",
  "discount",
  "prize",
  "capacity",
  "duration",
] as const;

export type KnownLabel = (typeof KNOWN_LABELS)[number];

/** What a label's value must be. A moment is a date, a time of day or both. */
export type Measure = "date" | "time" | "money" | "percent" | "people" | "span" | "quantity";

/** One language's way of speaking of facts. Each string is a pattern's alternatives. */
export interface FactWords {
  /** The words that call for each label. */
  cues: Record<Exclude<KnownLabel, "place">, string>;
  /** Words that set one price, prize or date apart from its siblings, by the tier that they name. */
  tiers: Record<string, string>;
  /** Words that add nothing to a label: an "application deadline" is the deadline. */
  fillers: string;
  /** Groups of words that name one property. */
  synonyms: string[];
  clauseBreaks: string;
  /** Words of a clause that are not its subject: a pronoun with its verb, or a where and when. */
  asides: string;
  /** Says that a value has changed. */
  change: string;
  /** Stands right before, or right after, a value that no longer holds. */
  beforeOldValue: string;
  afterOldValue?: string;
  /** Patterns whose group `value` is a place. */
  places: string[];
  /** Labels of a value that is a name rather than an amount. */
  codes: string;
}
