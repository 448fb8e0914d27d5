import type { Content } from "../decoration/removeDecoration";
import type { Entry } from "../layout/model";
import { titleEndings } from "../lexicon/ko/sections";
import { anyOf } from "../lexicon/wordList";
import { headingOf } from "../sections/headings";
import { markerOf } from "../sections/markers";
import type { Unit } from "../sections/steps";
import { endsWithStop } from "../sentences/grammar";
import { findValues } from "../values/findValues";

const LONGEST_TITLE = 90;
/** Font sizes against the body's: what a title has at least, first or further down. */
const TITLE_SIZE = { first: 1.08, later: 1.25 };
/** A title stands among this many first entries. */
const FIRST_ENTRIES = 6;
const MOST_TITLES = 3;

const KOREAN_TITLE = new RegExp(`${anyOf(titleEndings)}$`);

/** Worded as the name of a notice, or with a capital on every longer word. */
const soundsLikeTitle = (text: string): boolean =>
  KOREAN_TITLE.test(text) || (/^[A-Z]/.test(text) && !/(?:^| )[a-z]{4}|[가-힣]/.test(text));

function mayName(entry: Entry, content: Content): boolean {
  const { text } = entry;
  if (entry.cells.length > 1 || text.length > LONGEST_TITLE || /^[#@]|https?:|: \S*\d/.test(text))
    return false;
  const valued = findValues(text).reduce((sum, value) => sum + value.end - value.start, 0);
  return (
    /\p{L}{2}/u.test(text) &&
    valued < text.length * 0.4 &&
    !headingOf(entry, content.screen)?.isGeneric
  );
}

/** The lines that could name the page's subject, best first. */
export function findTitles(units: Unit[], content: Content): string[] {
  const { bodySize, isChat } = content.screen;
  const firstStep = units.findIndex((unit) => unit.step);
  const entries = units
    .slice(0, firstStep < 0 ? FIRST_ENTRIES : Math.min(firstStep, FIRST_ENTRIES))
    .map((unit) => unit.entry);
  const firstProse = entries.findIndex(
    (entry) => entry.cells.length > 1 || endsWithStop(entry.text),
  );
  const scored = entries.flatMap((entry, i) => {
    if (!mayName(entry, content)) return [];
    const size = entry.size / bodySize;
    const leads = firstProse < 0 || i <= firstProse;
    if (size > (leads ? TITLE_SIZE.first : TITLE_SIZE.later))
      return [
        {
          text: entry.text,
          score:
            size +
            Math.min(entry.text.length, 20) / 100 -
            i / 20 -
            findValues(entry.text).length / 10,
        },
      ];
    if (/^\[.{6,}\]$/.test(entry.text)) return [{ text: entry.text, score: 1 }];
    const isCaption =
      i === 0 &&
      (!isChat || soundsLikeTitle(entry.text)) &&
      size > 0.9 &&
      entry.tokens.length > 2 &&
      !endsWithStop(entry.text) &&
      !markerOf(entry.text) &&
      !/^[a-z]/.test(entry.text) &&
      entry.cells[0]?.lines.length === 1;
    return isCaption ? [{ text: entry.text, score: 0.9 }] : [];
  });
  return scored
    .sort((a, b) => b.score - a.score)
    .slice(0, MOST_TITLES)
    .map(({ text }) => text);
}
