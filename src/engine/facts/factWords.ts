import type { KnownLabel } from "./labels";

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
  /** Stands right before, or right after, a value that something has come to, whatever the verb. */
  beforeNewValue?: string;
  afterNewValue?: string;
  /** Reports what someone heard or found. */
  hint: string;
  /** Says that a value stands, only might change, or is the speaker's own affair. */
  noChange: string;
  /** Stands right before, or right after, an amount that is only the size of a change. */
  beforeDifference?: string;
  afterDifference: string;
  /** Stands right before, or right after, a figure whose unit goes without saying. */
  beforeFigure?: string;
  afterFigure?: string;
  /** What else the word after a figure may mean. */
  vagueUnits?: Record<string, string[]>;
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
  /** Patterns whose group `value` is a place: the sentence's point, where something happens, or any. */
  namedPlaces: string[];
  meetingPlaces: string[];
  passingPlaces: string[];
  /** Labels of a value that is a name rather than an amount. */
  codes: string;
  codeJoints: string;
}
