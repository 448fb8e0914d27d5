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

/** What a value measures, which decides the labels that it can have. A date may carry its hour. */
export type Measure =
  | "date"
  | "time"
  | "money"
  | "percent"
  | "people"
  | "span"
  | "temperature"
  | "quantity";

/** The main thing that a sentence states. */
export interface Statement {
  /** The general label, where the words call for one. */
  known: KnownLabel | null;
  /** The sentence's own words for the value. */
  words: string;
  /** Stems of what the value belongs to. Empty in "Price: $5" and in "it costs $5". */
  subject: string[];
  tier: string;
  /** A label and its value, rather than prose. */
  isRow: boolean;
  /** It says outright what its value is, as in "the ceremony time is". */
  isOutright: boolean;
  isChange: boolean;
  value: string;
  start: number;
  end: number;
}

/** One language's way of speaking of facts. Each string is a pattern's alternatives. */
export interface FactWords {
  /** The words that call for each label. */
  cues: Record<Exclude<KnownLabel, "place">, string>;
  /** Words that call for a label only right after the value. */
  suffixes: Partial<Record<KnownLabel, string>>;
  /** Words that set one price, prize or date apart from its siblings, by the tier that they name. */
  tiers: Record<string, string>;
  /** Words that add nothing to a label: an "application deadline" is the deadline. */
  fillers: string;
  /** Groups of words that name one property. */
  synonyms: string[];
  clauseBreaks: string;
  /** Words of a clause that are not its subject: a pronoun with its verb, or a where and when. */
  asides: string;
  /** Words that make a sentence of what would be a label and its value. */
  prose: string;
  /** Stands right before a value and says outright what it is. */
  outright: string;
  /** Leads from a value to what it is for. */
  subjectFollows?: string;
  /** Says that a value has changed. */
  change: string;
  /** Stands right before, or right after, a value that no longer holds. */
  beforeOldValue: string;
  afterOldValue?: string;
  /** Stands before a range whose start is the old value. */
  beforeChangedRange?: string;
  /** Stands between a day and its hour. */
  momentJoints?: string;
  /** Follows a count of days that is really a day of the month. */
  afterDayOfMonth?: string;
  /** Ends a subject in a sentence, and is left off its label. */
  labelEndings?: string;
  /** Makes no difference to a name. */
  nameFillers?: string;
  /** Patterns whose group `value` is a place: the sentence's point, or where something happens. */
  namedPlaces: string[];
  meetingPlaces: string[];
  /** Labels of a value that is a name rather than an amount. */
  codes: string;
  codeJoints: string;
}
