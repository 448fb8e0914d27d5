import { findValues } from "../values/findValues";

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

export interface Fact {
  label: string;
  value: string;
  start: number;
  end: number;
}

export function describeFact(text: string, heading?: string | null): Fact | null {
  const date = findValues(text).find((value) => value.kind === "date");
  if (!date || !/deadline|마감/i.test(`${heading ?? ""} ${text}`)) return null;
  return { label: "deadline", value: date.normalized, start: date.start, end: date.end };
}
