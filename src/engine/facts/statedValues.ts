import { formatDayOfMonth, weekdayIn } from "../values/dates";
import { findValues, isRangeSign, type Value } from "../values/findValues";
import type { Measure } from "./labels";
import {
  AFTER_DAY_OF_MONTH,
  AFTER_OLD_VALUE,
  BEFORE_CHANGED_RANGE,
  BEFORE_OLD_VALUE,
  MOMENT_JOINT,
} from "./vocabulary";

export interface StatedValue {
  measure: Measure;
  value: string;
  start: number;
  end: number;
}

const MEASURES_BY_UNIT = new Map<string | undefined, Measure>([
  ["person", "people"],
  ["min", "span"],
  ["day", "span"],
  ["month", "span"],
  ["°C", "temperature"],
  ["°F", "temperature"],
  ["°", "temperature"],
]);

function stated({ kind, normalized, start, end }: Value, text: string): StatedValue {
  const words = text.slice(start, end);
  if (kind === "date") {
    const isOneDay = /\d/.test(normalized) && !normalized.includes("~");
    const weekday = isOneDay ? weekdayIn(words) : null;
    return { measure: kind, value: weekday ? `${normalized}, ${weekday}` : normalized, start, end };
  }
  if (kind !== "quantity") return { measure: kind, value: normalized, start, end };
  // 15일까지 is a day of the month far more often than a span of 15 days.
  const day =
    /^\d+일$/.test(words) &&
    AFTER_DAY_OF_MONTH.test(text.slice(end)) &&
    formatDayOfMonth(Number.parseInt(words));
  if (day) return { measure: "date", value: day, start, end };
  return {
    measure: MEASURES_BY_UNIT.get(normalized.split(" ")[1]) ?? "quantity",
    value: normalized,
    start,
    end,
  };
}

/** A day and its hour are one value. Of a period from one such moment to another, the end counts. */
function joined(first: StatedValue, second: StatedValue, text: string): StatedValue | null {
  if ([first, second].some(({ measure }) => measure !== "date" && measure !== "time")) return null;
  const between = text.slice(first.end, second.start);
  const [day, hour] = first.measure === "date" ? [first, second] : [second, first];
  if (
    day.measure === "date" &&
    !day.value.includes(":") &&
    hour.measure === "time" &&
    MOMENT_JOINT.test(between)
  ) {
    const measure = /\d/.test(day.value) ? "date" : "time";
    return { measure, value: `${day.value}, ${hour.value}`, start: first.start, end: second.end };
  }
  return isRangeSign(between) ? { ...second, start: first.start } : null;
}

/** In "moved from 7pm to 8pm" the two ends are an old value and a new one, not a range. */
function withoutOldEnd(value: StatedValue, text: string): StatedValue {
  const joint = /(?<= to )/.exec(text.slice(value.start, value.end));
  if (!joint || !BEFORE_CHANGED_RANGE.test(text.slice(0, value.start))) return value;
  return { ...value, value: value.value.replace(/[^ ]*~/, ""), start: value.start + joint.index };
}

/** The values that a sentence asserts, without those that it says no longer hold. */
export function statedValues(text: string): StatedValue[] {
  const values: StatedValue[] = [];
  for (const found of findValues(text)) {
    const value = withoutOldEnd(stated(found, text), text);
    const last = values.at(-1);
    const moment = last && joined(last, value, text);
    if (moment) values.pop();
    values.push(moment ?? value);
  }
  const current = values.filter(
    ({ start, end }) =>
      !BEFORE_OLD_VALUE.test(text.slice(0, start)) && !AFTER_OLD_VALUE.test(text.slice(end)),
  );
  return current.length > 0 ? current : values;
}
