/** One side of a value, such as the day or the hour of a moment. A doubt has several readings. */
interface Facet {
  /** "date", "weekday", "time", "place", "code", or an amount's unit. */
  dimension: string;
  from: string[];
  to: string[];
}

export type ParsedValue = Facet[];

/** `near` values could be two reports of one thing. `remote` ones hardly could. */
export type Likeness = "same" | "near" | "far" | "remote";

const LIKENESSES: Likeness[] = ["same", "near", "far", "remote"];
const NEAR_DAYS = 45;
const NEAR_MINUTES = 180;
const NEAR_RATIO = 1.7;
const REMOTE_RATIO = 3;

function parseFacet(part: string): Facet {
  if (/^[@#]/.test(part)) {
    return {
      dimension: part.startsWith("@") ? "place" : "code",
      from: [part.slice(1)],
      to: [part.slice(1)],
    };
  }
  const [span = "", unit] = part.split(" ");
  const [from = "", to = from] = span.split("~");
  const moment = span.includes(":") ? "time" : /\d/.test(span) ? "date" : "weekday";
  return { dimension: unit ?? moment, from: from.split("|"), to: to.split("|") };
}

/** Reads a fact's value: normalized values joined by commas, `@` and a place, or `#` and a code. */
export const parseValue = (value: string): ParsedValue => value.split(", ").map(parseFacet);

const isMoment = (dimension: string): boolean => ["date", "weekday", "time"].includes(dimension);

/** Values can be compared only within one family. */
export function familyOf([facet]: ParsedValue): string {
  return !facet || isMoment(facet.dimension) ? "moment" : facet.dimension;
}

function compareDates(a: string, b: string): Likeness {
  const [first = [], second = []] = [a, b].map((date) => date.replace(/^-/, "").split("-"));
  const gaps = [365, 30, 1].map((days, part) =>
    first[part] && second[part] ? (Number(first[part]) - Number(second[part])) * days : 0,
  );
  if (gaps.every((gap) => gap === 0)) return "same";
  return Math.abs(gaps.reduce((sum, gap) => sum + gap)) <= NEAR_DAYS ? "near" : "far";
}

function compareTimes(a: string, b: string): Likeness {
  const minutes = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return Math.abs(minutes(a) - minutes(b)) <= NEAR_MINUTES ? "near" : "far";
}

/** A place named more briefly is the same place. */
function comparePlaces(a: string, b: string): Likeness {
  const names = (whole: string, part: string): boolean =>
    part
      .split(" ")
      .every((word) =>
        (/^\w{1,3}$/.test(word) ? whole.split(" ") : whole.replaceAll(" ", "")).includes(word),
      );
  return names(a, b) || names(b, a) ? "same" : "near";
}

function compareReadings(dimension: string, a: string, b: string): Likeness {
  if (a === b) return "same";
  if (dimension === "date") return compareDates(a, b);
  if (dimension === "time") return compareTimes(a, b);
  if (dimension === "place") return comparePlaces(a, b);
  if (dimension === "weekday" || dimension === "code") return "near";
  const ratio = Math.abs(Math.max(Number(a), Number(b)) / Math.min(Number(a), Number(b)));
  return ratio <= NEAR_RATIO ? "near" : ratio <= REMOTE_RATIO ? "far" : "remote";
}

function compareFacets(a: Facet, b: Facet): number {
  const closest = (these: string[], those: string[]): number => {
    let best = LIKENESSES.length - 1;
    for (const one of these) {
      for (const other of those)
        best = Math.min(best, LIKENESSES.indexOf(compareReadings(a.dimension, one, other)));
    }
    return best;
  };
  const isRange = (facet: Facet): boolean => facet.from[0] !== facet.to[0];
  const ends = [closest(a.from, b.from), closest(a.to, b.to)];
  if (isRange(a) === isRange(b)) return Math.max(...ends);
  const [range, single] = isRange(a) ? [a, b] : [b, a];
  const amount = Number(single.from[0]);
  return Number(range.from[0]) <= amount && amount <= Number(range.to[0]) ? 0 : Math.min(...ends);
}

/** Judges by what both values state: a date without a year fits any year. Null if that is nothing. */
export function compareValues(a: ParsedValue, b: ParsedValue): Likeness | null {
  let worst = -1;
  for (const facet of a) {
    const other = b.find(({ dimension }) => dimension === facet.dimension);
    if (other) worst = Math.max(worst, compareFacets(facet, other));
  }
  return LIKENESSES[worst] ?? null;
}
