import { useTranslation } from "react-i18next";

const STYLES = {
  day: { month: "short", day: "numeric" },
  dayWithYear: { year: "numeric", month: "short", day: "numeric" },
  time: { hour: "numeric", minute: "2-digit" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Building a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function format(language: string, style: keyof typeof STYLES, time: number): string {
  const key = `${language} ${style}`;
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(language, STYLES[style]);
  formatters.set(key, formatter);
  return formatter.format(time);
}

const isThisYear = (time: number): boolean =>
  new Date(time).getFullYear() === new Date().getFullYear();

export interface Dates {
  /** "Oct 12", with the year unless it is this one. */
  day(time: number): string;
  /** "Oct 12, 2026 · 6:47 PM". */
  moment(time: number): string;
}

export function useDates(): Dates {
  const { language } = useTranslation().i18n;
  return {
    day: (time) => format(language, isThisYear(time) ? "day" : "dayWithYear", time),
    moment: (time) =>
      `${format(language, "dayWithYear", time)} · ${format(language, "time", time)}`,
  };
}
