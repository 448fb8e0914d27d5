import { hasValue } from "../layout/labels";
import * as en from "../lexicon/en/interface";
import * as ko from "../lexicon/ko/interface";
import { anyOf, isOneOf, lowerCaseTest } from "../lexicon/wordList";
import { remember } from "../values/remember";

/** No control, count or stamp is longer, which also keeps the patterns below cheap. */
const LONGEST_PHRASE = 90;
const LONGEST_LABEL = { words: 4, characters: 28 };

/** What icons before and after the words are read as: signs, or one letter apart that is no unit. */
const LEADING_ICON = /^(?:[^\p{L}\d#@\p{Sc}([]+|[\p{L}@#] (?=\d|\S{2}))/u;
const TRAILING_ICON =
  /(?:[^\p{L}\d)]+|(?<=\S{2}) (?!(?<=\d )[gLlmT])[A-Za-zㄱ-ㅣ]|(?<=:\d\d|M)(?: ?v){1,2})$/u;

const FIGURE = /\p{Sc}|\d ?%|\d[-.~]\d|\d ?\/ ?\d|:\d\d|\d{4}/u;

type Test = (text: string) => boolean;

const withoutLeadingIcon = (text: string): string => text.replace(LEADING_ICON, "");
const withoutIcons = remember((text) => withoutLeadingIcon(text).replace(TRAILING_ICON, ""));

/** Applies a test to a short text, as it stands and without the icons around it. */
const phraseTest =
  (test: Test): Test =>
  (text) => {
    if (text.length > LONGEST_PHRASE) return false;
    if (test(text)) return true;
    const bare = withoutIcons(text);
    return bare !== text && test(bare);
  };

/** A listed phrase may have a count beside it, but "Save 20%" and "Tickets $28" are facts. */
function listTest(...tables: string[][]): Test {
  const isListed = phraseTest(isOneOf(...tables));
  return (text) => isListed(text) && !FIGURE.test(text);
}

const patternTest = (source: string): Test => phraseTest(lowerCaseTest(source));

const wordsOf = (text: string): string[] => text.toLowerCase().match(/\p{L}+/gu) ?? [];

const koreanVerbs = [...ko.controls, ...ko.postActions].map((noun) => noun + ko.verbEnding);
export const isPostAction = listTest(en.postActions, ko.postActions);
export const isControl = listTest(
  en.controls,
  en.postActions,
  ko.controls,
  ko.postActions,
  koreanVerbs,
);
/** A control of several words, or a long Korean one, is no entry of anyone's list. */
export const isPlainControl = (text: string): boolean =>
  /[가-힣]{3}|\S\S \S\S|^\[/.test(text) && isControl(text);
export const isDestination = listTest(en.destinations, ko.destinations);
export const isAdvertMark = listTest(en.advertMarks, ko.advertMarks);
const advertWords = new Set([...en.advertMarks, ...ko.advertMarks]);
export const isAdvertWord = (word: string): boolean => advertWords.has(word.toLowerCase());
export const isSpaceKey = listTest(en.spaceKeys, ko.spaceKeys);
export const isYesOrNo = (text: string): boolean => ko.shortAnswers.includes(text);
export const isWeekdays = listTest(en.weekdayRows, ko.weekdayRows);
export const isSearchPrompt = patternTest(`^${anyOf(en.searchPrompts, ko.searchPrompts)}[.…?]*$`);
export const isMessagePrompt = patternTest(
  `^${anyOf(en.messagePrompts, ko.messagePrompts)}(?:[.…?]*| ?[·•] ?(?:sms|rcs|mms))$`,
);
export const isNotice = patternTest(`^${anyOf(en.notices, ko.notices)}$`);
export const isAppAction = patternTest(`^${anyOf(en.appActions, ko.appActions)}$`);
export const headsSuggestions = patternTest(`^${anyOf(en.suggestions, ko.suggestions)}$`);
export const mentionsCookies = patternTest(anyOf(en.cookieNotices, ko.cookieNotices));
export const mentionsSite = patternTest(anyOf(en.siteWords, ko.siteWords));
export const mentionsMessage = patternTest(anyOf(en.messageWords, ko.messageWords));
export const mentionsAudience = patternTest(anyOf(en.audiences, ko.audiences));
export const endsWithViews = patternTest(` ${anyOf(en.viewCounts, ko.viewCounts)}$`);
export const startsAtHome = patternTest(`^${anyOf(en.homeWords, ko.homeWords)} ?[>›»/]`);
export const soundsLikeTab = patternTest(`^\\S{0,4}${anyOf(ko.destinationEndings)}$`);
export const soundsLikeButton = patternTest(
  `^${anyOf(en.buttonOpenings)}\\b|${anyOf(ko.buttonEndings, ko.buttonNouns)}$`,
);
const NAME = new RegExp(
  `^[A-Z]\\S*(?:[A-Z]\\S*|(?: (?:[A-Z&]\\S*|of|the))+)$|${anyOf(ko.siteEndings)}$`,
);
/** Written as the name of a site or a group: "Harbour Swim Club", "ShopRight", "알뜰 게시판". */
export const soundsLikeName = phraseTest((phrase) => NAME.test(phrase));
export const endsInButtonNoun = patternTest(`${anyOf(ko.buttonNouns)}$`);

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

/** The place in a gallery or a video, or its speed: "2 / 5", "18:42 / 51:07", "1.25x". */
export const isPager = patternTest(
  String.raw`^(?:(?:page )?\d{1,4} (?:/|of) \d{1,4}|[\d:]{4,8} ?/ ?\d+:[\d:]{2,5}|[012]\.\d\d?x)$`,
);
/** "2/5", which is also a date. */
export const isPhotoNumber = (text: string): boolean => /^\d\d?\/\d\d?$/.test(text);
export const isClothingSize = patternTest(
  String.raw`^(?:\d?x{0,2}[sl]|m|(?:uk|us|eu) ?\d\d?(?:\.5)?)$`,
);
export const isWebAddress = patternTest(
  String.raw`^(?:https?://)?[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}(?:/\S*)?$`,
);

/** A few words that are no sentence. */
export const isLabelLike = (text: string): boolean =>
  text.length <= LONGEST_LABEL.characters &&
  withoutLeadingIcon(text).split(" ").length <= LONGEST_LABEL.words &&
  !/\p{L}[.!?,]$/u.test(text);

const counted = new Set([...en.counted, ...ko.counted]);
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

const stampWords = new Set([...en.stampWords, ...ko.stampWords]);

/** A day, a time or both, and nothing else: "Today 5:28 PM", "2027년 1월 25일 월요일". */
export const isStamp = phraseTest((phrase) => {
  const words = wordsOf(phrase);
  if (/[~–—$£€%]| - /.test(phrase) || !words.every((word) => stampWords.has(word))) return false;
  return words.length > 0 || /\d:\d\d|\d{4}[./-] ?\d|\d\d[./]\d\d[./]\d\d/.test(phrase);
});

const SMALL_TALK = new RegExp(`^${anyOf(en.smallTalk, ko.smallTalk)}$`);
const CHAT_FILLER = new RegExp(`^${anyOf(en.chatFillers, ko.chatFillers)}$`);

/** A greeting, thanks or laughter, and nothing more. */
export function isSmallTalk(text: string): boolean {
  if (text.length > LONGEST_PHRASE || /[\d?]/.test(text)) return false;
  const words = text.toLowerCase().match(/[ㄱ-ㅣ]+|(?:(?![ㄱ-ㅣ])\p{L})+/gu) ?? [];
  const others = words.filter((word) => !SMALL_TALK.test(word));
  return others.length < words.length && others.every((word) => CHAT_FILLER.test(word));
}

/** What a bar at the top or the bottom of an app may say. */
export const isBarWord = (text: string): boolean =>
  isControl(text) ||
  isDestination(text) ||
  isSearchPrompt(text) ||
  isMessagePrompt(text) ||
  isPager(text);

/** Whether a text has a date or an amount that is more than a stamp or a page's number. */
export const statesValue = (text: string): boolean =>
  !isStamp(text) && !isPager(text) && hasValue(text);

/** The parts of a line such as "Ravi · 3h · Edited". */
export const partsOf = (text: string): string[] => text.split(/ ?[·•|] ?/).filter(Boolean);
