import { formatDayOfMonth, weekdayIn } from "../values/dates";
import { findValues, isRangeSign, type Value } from "../values/findValues";
import type { Measure } from "./labels";
import { AFTER_OLD_VALUE, BEFORE_OLD_VALUE, CHANGE } from "./vocabulary";

export interface StatedValue {
  measure: Measure;
  value: string;
  start: number;
  end: number;
}

const MOMENT_JOINT = /^[.,]? ?(?:at|from|by|@|[·|-])? ?$/i;
const DAY_OF_MONTH_ENDING = /^(?:까지|로|에|이[래야에고]|입니다)/;

const isMoment = ({ measure }: StatedValue): boolean => measure === "date" || measure === "time";
const isWeekday = ({ value }: StatedValue): boolean => /^[a-z~]+$/.test(value);

function stated({ kind, normalized, start, end }: Value, text: string): StatedValue {
  const words = text.slice(start, end);
  if (kind === "date") {
    const weekday = /^[^~]*\d[^~]*$/.test(normalized) ? weekdayIn(words) : null;
    return { measure: kind, value: weekday ? `${normalized}, ${weekday}` : normalized, start, end };
  }
  if (kind !== "quantity") return { measure: kind, value: normalized, start, end };
  // 15일까지 is a day of the month far more often than a span of 15 days.
  const day =
    /^\d+일$/.test(words) &&
    DAY_OF_MONTH_ENDING.test(text.slice(end)) &&
    formatDayOfMonth(Number.parseInt(words));
  if (day) return { measure: "date", value: day, start, end };
  const measure = normalized.endsWith(" person")
    ? "people"
    : / (?:min|day|month)$/.test(normalized)
      ? "span"
      : "quantity";
  return { measure, value: normalized, start, end };
}

/** A day and its hour are one value. Of a period from one such moment to another, the end counts. */
function joinMoments(values: StatedValue[], text: string): StatedValue[] {
  const joined: StatedValue[] = [];
  for (const next of values) {
    const last = joined.at(-1);
    const between =
      last && isMoment(last) && isMoment(next) ? text.slice(last.end, next.start) : null;
    if (!last || between === null) {
      joined.push(next);
    } else if (
      last.measure !== next.measure &&
      !(last.value.includes(":") && last.measure === "date") &&
      MOMENT_JOINT.test(between.replace(/^ on/, ""))
    ) {
      const [day, hour] = last.measure === "date" ? [last, next] : [next, last];
      joined[joined.length - 1] = {
        measure: isWeekday(day) ? "time" : "date",
        value: `${day.value}, ${hour.value}`,
        start: last.start,
        end: next.end,
      };
    } else if (isRangeSign(between)) {
      joined[joined.length - 1] = { ...next, start: last.start };
    } else {
      joined.push(next);
    }
  }
  return joined;
}

/** In "moved from 7pm to 8pm" the two ends are an old value and a new one, not a range. */
function newEnd(value: StatedValue, text: string): StatedValue {
  const joint = text.slice(value.start, value.end).indexOf(" to ");
  const before = text.slice(0, value.start);
  if (
    joint < 0 ||
    !/\bfrom $/i.test(before) ||
    !CHANGE.test(before.replace(/\b(?:now|new)\b/gi, ""))
  )
    return value;
  return {
    ...value,
    value: value.value.replace(/[^ ]*~/, ""),
    start: value.start + joint + " to ".length,
  };
}

/** The values that a sentence asserts, without those that it says no longer hold. */
export function statedValues(text: string): StatedValue[] {
  const values = joinMoments(
    findValues(text).map((value) => stated(value, text)),
    text,
  ).map((value) => newEnd(value, text));
  const current = values.filter(
    ({ start, end }) =>
      !BEFORE_OLD_VALUE.test(text.slice(Math.max(0, start - 20), start)) &&
      !AFTER_OLD_VALUE.test(text.slice(end)),
  );
  return current.length > 0 ? current : values;
}
