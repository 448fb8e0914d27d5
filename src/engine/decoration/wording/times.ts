import { hasValue } from "../../layout/labels";
import * as en from "../../lexicon/en/interface";
import * as ko from "../../lexicon/ko/interface";
import { anyOf } from "../../lexicon/wordList";
import { isPager } from "./counts";
import { listTest, patternTest, phraseTest, wordsOf } from "./phrases";

export const isWeekdays = listTest(en.weekdayRows, ko.weekdayRows);
/** How long ago something was posted: "2 days ago", "3h". */
export const isAge = patternTest(`^${anyOf(en.ages, ko.ages)}$`);
export const endsWithAge = patternTest(`[ ·•]${anyOf(en.ages, ko.ages)}$`);
/** An age only where its company says so: "2 hr", "5시간". */
export const isDuration = patternTest(`^\\d\\d? ?${anyOf(en.timeUnits, ko.timeUnits)}$`);

const CLOCK = String.raw`(?:${anyOf(ko.halfDays)} ?)?\d\d?[:.]\d\d(?: ?[ap]\.?m)?`;
export const isClock = patternTest(`^${CLOCK}$`);
export const isRecentDay = patternTest(`^${anyOf(en.recentDays, ko.recentDays)}$`);
export const isNameAndClock = patternTest(`^\\S+(?: \\S+)? ${CLOCK}$`);
export const isNameAndDay = patternTest(
  `^\\S+(?: \\S+)? ${anyOf(en.recentDays, ko.recentDays)} ?${CLOCK}$`,
);

const stampWords = new Set([...en.stampWords, ...ko.stampWords]);

/** A day, a time or both, and nothing else: "Today 5:28 PM", "2027년 1월 25일 월요일". */
export const isStamp = phraseTest((phrase) => {
  const words = wordsOf(phrase);
  if (/[~–—$£€%]| - /.test(phrase) || !words.every((word) => stampWords.has(word))) return false;
  return words.length > 0 || /\d:\d\d|\d{4}[./-] ?\d|\d\d[./]\d\d[./]\d\d/.test(phrase);
});

/** Whether a text has a date or an amount that is more than a stamp or a page's number. */
export const statesValue = (text: string): boolean =>
  !isStamp(text) && !isPager(text) && hasValue(text);
