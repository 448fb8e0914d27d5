import { hasValue, startsWithLabel, withoutValues } from "../layout/labels";
import { isListed } from "../layout/markers";
import type { Entry, Screen } from "../layout/model";
import { titleEndings } from "../lexicon/ko/sections";
import { anyOf } from "../lexicon/wordList";
import { headingOf } from "../sections/headings";
import type { Unit } from "../sections/steps";
import { endsSentence, endsWithStop } from "../sentences/grammar";

const LONGEST_TITLE = 90;
/** A title's least size against the body's: before the prose, there as a sentence, and after it. */
const TITLE_SIZE = { first: 1.08, sentence: 1.14, later: 1.25 };
const SMALLEST_CAPTION = 0.9;
/** A title stands among this many first entries. */
const FIRST_ENTRIES = 6;
const MOST_TITLES = 3;
/** What each sign is worth, where the body's size is worth 1. */
const RANK = {
  caption: 0.5,
  bracketed: 1,
  length: 0.2,
  fullLength: 20,
  perPosition: 0.05,
  figures: 0.1,
  largestSize: 1.7,
  wording: 0.25,
  /** A logo or a form's name, more often than a subject. */
  oneWord: 0.3,
};
/** A line under this share of the best one's rank is a subtitle or a heading. */
const RIVAL_RANK = 0.8;
/** The share of a title that is words rather than dates and amounts, at least. */
const WORDED_SHARE = 0.6;

const KOREAN_TITLE = new RegExp(`${anyOf(titleEndings)}$`);
const BRIEF_PRICE = /^(?:\S+ ){1,2}\p{Sc}[\d,.]+$/u;
const ADDRESS_OR_ACCOUNT = /^[#@]|^(?:\S+ ){1,3}@[\w.]+$|https?:|^[a-z\d]+[_.][\w.]+$/;

function mayName(entry: Entry, screen: Screen): boolean {
  const { text, cells } = entry;
  if (cells.length > 1 || text.length > LONGEST_TITLE || isListed(text)) return false;
  const isFact = (startsWithLabel(text) && hasValue(text)) || BRIEF_PRICE.test(text);
  if (isFact && entry.size < TITLE_SIZE.later * screen.bodySize) return false;
  return (
    /\p{L}{2}/u.test(text) &&
    withoutValues(text).length >= WORDED_SHARE * text.length &&
    !headingOf(entry, screen)?.isGeneric
  );
}

/** Worded as the name of a notice, or with a capital on every longer word. */
const soundsLikeTitle = (text: string): boolean =>
  KOREAN_TITLE.test(text) || (/^[A-Z]/.test(text) && !/ [a-z]{4}|[가-힣]/.test(text));

/** The first line of a post, which names it though it is set like the rest. */
const isCaption = ({ text, tokens, cells, size }: Entry, screen: Screen): boolean =>
  size > SMALLEST_CAPTION * screen.bodySize &&
  tokens.length > 2 &&
  cells[0]?.lines.length === 1 &&
  !endsWithStop(text) &&
  !/^[a-z\d]/.test(text) &&
  (!screen.isChat || soundsLikeTitle(text));

/** Large type counts most, then standing early, and being words of some length without figures. */
function rankOf(entry: Entry, position: number, leads: boolean, screen: Screen): number {
  const { text } = entry;
  const size = entry.size / screen.bodySize;
  const leadingSize = endsSentence(text) ? TITLE_SIZE.sentence : TITLE_SIZE.first;
  if (size > (leads && !text.endsWith(".") ? leadingSize : TITLE_SIZE.later)) {
    const length = Math.min(text.length / RANK.fullLength, 1);
    return (
      RANK.bracketed +
      Math.min(size, RANK.largestSize) +
      (KOREAN_TITLE.test(text) ? RANK.wording : 0) -
      (entry.tokens.length === 1 ? RANK.oneWord : 0) +
      RANK.length * length -
      RANK.perPosition * position -
      (hasValue(text) ? RANK.figures : 0)
    );
  }
  if (/^\[.{6,}\]$/.test(text)) return RANK.bracketed;
  return position === 0 && isCaption(entry, screen) ? RANK.caption : 0;
}

function findOwnTitles(units: Unit[], screen: Screen): string[] {
  const first = units
    .slice(0, FIRST_ENTRIES)
    .filter(({ entry }) => !ADDRESS_OR_ACCOUNT.test(entry.text));
  const firstStep = first.findIndex((unit) => unit.step);
  const entries = first.slice(0, firstStep < 0 ? undefined : firstStep).map((unit) => unit.entry);
  const firstProse = entries.findIndex(
    ({ cells, text }, i) => (i > 0 && cells.length > 1) || endsWithStop(text),
  );
  return entries
    .map((entry, i) => ({
      text: entry.text,
      rank: mayName(entry, screen)
        ? rankOf(entry, i, firstProse < 0 || i <= firstProse, screen)
        : 0,
    }))
    .filter(({ rank }) => rank > 0)
    .sort((a, b) => b.rank - a.rank)
    .filter(({ rank }, _, [best]) => rank > RIVAL_RANK * (best?.rank ?? 0))
    .slice(0, MOST_TITLES)
    .map(({ text }) => text);
}

/** A bar's title names the subject, and not the app, if the text uses half of its words. */
function echoesText(barTitle: string, units: Unit[]): boolean {
  const text = units
    .map(({ entry }) => entry.text)
    .filter((line) => !/[@/]/.test(line))
    .join(" ")
    .toLowerCase();
  const words = barTitle.toLowerCase().match(/[a-z]{4,}|[가-힣]{2,}/g) ?? [];
  return words.length > 1 && 2 * words.filter((word) => text.includes(word)).length >= words.length;
}

/** The lines that could name the page's subject, best first. */
export function findTitles(units: Unit[], barTitle: string | null, screen: Screen): string[] {
  const own = findOwnTitles(units, screen);
  // A chat's name says who talks, and they talk of many things.
  return own.length === 0 && barTitle !== null && !screen.isChat && echoesText(barTitle, units)
    ? [barTitle]
    : own;
}
