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
