const DATE = String.raw`(?<!\d)(?<year>20\d\d)[-_.]?(?<month>\d\d)[-_.]?(?<day>\d\d)`;
const SEPARATOR = String.raw`(?:[-_.T\s](?:at[_\s])?)?`;
const TIME = String.raw`(?<hour>\d\d|\d(?=[-_.:]))[-_.:]?(?<minute>\d\d)[-_.:]?(?<second>\d\d)`;
const NAMED_TIME = new RegExp(
  String.raw`${DATE}${SEPARATOR}(?:(?<before>오전|오후)\s?)?${TIME}(?:[\s_]?(?<after>[AP]M)\b)?`,
  "i",
);

/**
 * When a screenshot was taken: the local time in its name, as Android, iOS, macOS and Windows
 * write it (`Screenshot_20261001_090053.png`, `스크린샷 2026-10-01 오후 9.00.53.png`), else the
 * file's own time.
 */
export function captureTime(fileName: string, modifiedAt: number): number {
  // macOS hands over Korean names decomposed.
  const parts = NAMED_TIME.exec(fileName.normalize("NFC"))?.groups;
  return (parts && localTime(parts)) ?? Math.round(modifiedAt);
}

function localTime(parts: Record<string, string | undefined>): number | null {
  const [month, day] = [Number(parts.month) - 1, Number(parts.day)];
  const [minute, second] = [Number(parts.minute), Number(parts.second)];
  const hour = on24HourClock(Number(parts.hour), parts.before ?? parts.after);
  const date = new Date(Number(parts.year), month, day, hour, minute, second);
  const exists = date.getMonth() === month && date.getDate() === day && minute < 60 && second < 60;
  return exists ? date.getTime() : null;
}

function on24HourClock(hour: number, halfOfDay: string | undefined): number {
  if (halfOfDay === undefined) return hour;
  return (hour % 12) + (/오후|pm/i.test(halfOfDay) ? 12 : 0);
}
