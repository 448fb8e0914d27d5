import * as en from "../lexicon/en/interface";
import * as ko from "../lexicon/ko/interface";
import { anyOf, isOneOf } from "../lexicon/wordList";

/** No control, count or stamp is longer, which also keeps the patterns below cheap. */
const LONGEST_PHRASE = 90;
const LONGEST_LABEL = { words: 4, characters: 28 };

/** An icon that was read as one character before the words. */
const LEADING_ICON = /^(?:[^\p{L}\p{N}#@$£€₩([]+|[QOo] )/u;
const TRAILING_MARKS = /[^\p{L}\p{N})]+$/u;

/** Applies a test to a short text without the icons around it. */
const phraseTest =
  (test: (phrase: string) => boolean) =>
  (text: string): boolean =>
    text.length <= LONGEST_PHRASE &&
    test(text.replace(LEADING_ICON, "").replace(TRAILING_MARKS, ""));

const patternTest = (source: string): ((text: string) => boolean) => {
  const pattern = new RegExp(source, "iu");
  return phraseTest((phrase) => pattern.test(phrase));
};

const wordsOf = (text: string): string[] => text.toLowerCase().match(/\p{L}+/gu) ?? [];

export const isControl = phraseTest(isOneOf(en.controls, ko.controls));
export const isDestination = phraseTest(isOneOf(en.destinations, ko.destinations));
export const soundsLikeTab = patternTest(`^\\S{0,4}${anyOf(ko.destinationEndings)}$`);
export const isAdvertMark = phraseTest(isOneOf(en.advertMarks, ko.advertMarks));
export const isPrompt = patternTest(`^${anyOf(en.prompts, ko.prompts)}$`);
export const isNotice = patternTest(`^${anyOf(en.notices, ko.notices)}$`);
export const headsSuggestions = patternTest(`^${anyOf(en.suggestions, ko.suggestions)}$`);
export const mentionsCookies = patternTest(anyOf(en.cookieNotices, ko.cookieNotices));
export const isAge = patternTest(`^${anyOf(en.ages, ko.ages)}$`);
export const endsWithAge = patternTest(`[ ·•]${anyOf(en.ages, ko.ages)}$`);
export const soundsLikeButton = patternTest(
  `^${anyOf(en.buttonOpenings)}\\b|${anyOf(ko.buttonEndings)}$`,
);

export const isClock = patternTest(
  String.raw`^(?:오[전후] ?)?\d\d?[:.]\d\d(?: ?[ap]\.?m)?(?: ?[v✓✔/]+)?$`,
);
/** The place in a gallery or a video, or its speed: "2 / 5", "18:42 / 51:07", "1.25x". */
export const isPager = patternTest(
  String.raw`^(?:\d{1,3} / \d{1,3}|[\d:]{4,8} ?/ ?\d+:[\d:]{2,5}|[012]\.\d\d?x)$`,
);
export const isWebAddress = patternTest(String.raw`^(?:https?://)?[\w-]+(?:\.[\w-]+)+(?:/\S*)?$`);

/** A few words that are no sentence. */
export const isLabelLike = (text: string): boolean =>
  text.length <= LONGEST_LABEL.characters &&
  text.replace(LEADING_ICON, "").split(" ").length <= LONGEST_LABEL.words &&
  !/[.!?,]$/.test(text);

const counted = new Set([...en.counted, ...ko.counted]);
const countFillers = new Set([...en.countFillers, ...ko.countFillers]);

/** "1,204 likes", "조회 416 · 댓글 4", "★ 4.8 (641)". */
export function isCount(text: string): boolean {
  if (text.length > LONGEST_PHRASE || !/\d/.test(text)) return false;
  const words = wordsOf(text).filter((word) => !countFillers.has(word));
  return words.length > 0 ? words.every((word) => counted.has(word)) : /[★☆]/.test(text);
}

/** A number that says nothing without its icon: "21", "3.4k", "1.2만". */
export const isBareCount = phraseTest((phrase) =>
  /^(?:\d{1,4}|\d{1,3},\d{3}|\d{1,3}(?:\.\d)? ?[km만천])$/i.test(phrase),
);

const stampWords = new Set([...en.stampWords, ...ko.stampWords]);

/** A day, a time or both, and nothing else: "Today 5:28 PM", "2027년 1월 25일 월요일". */
export const isStamp = phraseTest((phrase) => {
  const words = wordsOf(phrase);
  if (/[~–—$£€%]| - /.test(phrase) || !words.every((word) => stampWords.has(word))) return false;
  return words.length > 0 || /\d:\d\d|\d{4}[./-] ?\d|\d\d[./]\d\d[./]\d\d/.test(phrase);
});

export const keyboardRows = [...en.keyboardRows, ...ko.keyboardRows];
