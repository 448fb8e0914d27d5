import * as en from "../../lexicon/en/interface";
import * as ko from "../../lexicon/ko/interface";
import { anyOf } from "../../lexicon/wordList";
import { patternTest, phraseTest, wordsOf } from "./phrases";

export const mentionsAudience = patternTest(anyOf(en.audiences, ko.audiences));
export const endsWithViews = patternTest(` ${anyOf(en.viewCounts, ko.viewCounts)}$`);
/** The place in a gallery or a video, or its speed: "2 / 5", "18:42 / 51:07", "1.25x". */
export const isPager = patternTest(
  String.raw`^(?:(?:page )?\d{1,4} (?:/|of) \d{1,4}|[\d:]{4,8} ?/ ?\d+:[\d:]{2,5}|[012]\.\d\d?x)$`,
);
/** "2/5", which is also a date. */
export const isPhotoNumber = (text: string): boolean => /^\d\d?\/\d\d?$/.test(text);
const counted = new Set([...en.counted.flatMap((word) => [word, `${word}s`]), ...ko.counted]);
const countFillers = new Set([...en.countFillers, ...ko.countFillers]);
/** A word that clings to its number is a unit: 3인용 is for three people, and 3 인용 counts quotes. */
const UNIT_LIKE_A_COUNT = new RegExp(`^\\d+${anyOf(ko.counted)}$`);

/** "1,204 likes", "조회 416 · 댓글 4", "★ 4.8 (641)". */
export const isCount = phraseTest((phrase) => {
  // Prices, dates and phone numbers count nothing.
  if (!/\d/.test(phrase) || /\p{Sc}|\d[-/~]\d|:\d\d|\d{7}/u.test(phrase)) return false;
  if (UNIT_LIKE_A_COUNT.test(phrase)) return false;
  const words = wordsOf(phrase).filter((word) => !countFillers.has(word));
  return words.length > 0 ? words.every((word) => counted.has(word)) : /[★☆]/.test(phrase);
});

/** A number that says nothing without its icon: "21", "3.4k", "1.2만". */
export const isBareCount = patternTest(
  String.raw`^(?:\d{1,4}|\d{1,3},\d{3}|\d{1,3}(?:\.\d)? ?${anyOf(en.thousands, ko.thousands)})$`,
);

export const isScore = patternTest(`^(?:\\S{1,3} )?\\d+ ${anyOf(en.scores)}$`);
