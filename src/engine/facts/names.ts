import { fold } from "../topics/stems";
import type { Statement } from "./labels";
import type { StatedValue } from "./statedValues";
import {
  CHANGE,
  CLAUSE_BREAK,
  CODE,
  isRowLabel,
  NAME_FILLER,
  PLACES,
  subjectIn,
  wordsOf,
} from "./vocabulary";

/** A statement whose value is the words that a pattern's group `value` caught. */
function namedBy(match: RegExpExecArray | null, text: string, sign: "@" | "#"): Statement | null {
  const name = match?.groups?.value?.replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{N})]+$/gu, "") ?? "";
  const words = fold(name)
    .replace(NAME_FILLER, "")
    .match(/[\p{L}\p{N}]+/gu);
  if (!match || !words) return null;
  const start = match.index + match[0].lastIndexOf(name);
  const label = match.groups?.label ?? "";
  const clause =
    text
      .slice(0, match.index + label.length)
      .split(CLAUSE_BREAK)
      .at(-1) ?? "";
  return {
    known: sign === "@" ? "place" : null,
    words: wordsOf(label).join(" "),
    subject: sign === "@" ? [] : subjectIn(clause, "quantity"),
    tier: "",
    isRow: match.index === 0 && isRowLabel(text.slice(0, start), ""),
    isOutright: false,
    isChange: CHANGE.test(text),
    value: sign + words.join(" "),
    start,
    end: start + name.length,
  };
}

const overlaps = (name: Statement, value: StatedValue): boolean =>
  value.start < name.end && name.start < value.end;

/** "Moved to Friday" names no place, though an address in a row may well hold a figure. */
export function placeIn(
  text: string,
  values: StatedValue[],
  patterns: keyof typeof PLACES,
): Statement | null {
  for (const pattern of PLACES[patterns]) {
    const place = namedBy(pattern.exec(text), text, "@");
    if (
      place &&
      !values.some(
        (value) => overlaps(place, value) && (!place.isRow || value.start <= place.start),
      )
    )
      return place;
  }
  return null;
}

/** A gate, a seat, a door code and the like. */
export function codeIn(text: string, values: StatedValue[]): Statement | null {
  const code = namedBy(CODE.exec(text), text, "#");
  return code && !values.some((value) => overlaps(code, value)) ? code : null;
}
