import * as en from "../../lexicon/en/interface";
import * as ko from "../../lexicon/ko/interface";
import { anyOf } from "../../lexicon/wordList";
import { isPager } from "./counts";
import { listTest, patternTest, phraseTest } from "./phrases";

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
export const isState = patternTest(`^${anyOf(en.states, ko.states)}$`);
const isListedDestination = listTest(en.destinations, ko.destinations);
const QUALIFIER = new RegExp(`^${anyOf(en.qualifiers, ko.qualifiers)} `);
/** A destination after a word that only narrows it: "Saved recipes", "내 리뷰". */
export const isShelf = phraseTest((phrase) => {
  const rest = phrase.toLowerCase().replace(QUALIFIER, "");
  return rest.length < phrase.length && isListedDestination(rest);
});
export const isDestination = (text: string): boolean => isListedDestination(text) || isShelf(text);
export const isSpaceKey = listTest(en.spaceKeys, ko.spaceKeys);
export const isSearchPrompt = patternTest(`^${anyOf(en.searchPrompts, ko.searchPrompts)}[.…?]*$`);
export const isMessagePrompt = patternTest(
  `^${anyOf(en.messagePrompts, ko.messagePrompts)}(?:[.,…?]*| ?[·•] ?(?:sms|rcs|mms))$`,
);
export const isFieldPrompt = patternTest(`^${anyOf(en.fieldPrompts, ko.fieldPrompts)}$`);
export const isNotice = patternTest(`^${anyOf(en.notices, ko.notices)}$`);
export const isAppAction = patternTest(`^${anyOf(en.appActions, ko.appActions)}$`);
export const mentionsMessage = patternTest(anyOf(en.messageWords, ko.messageWords));
export const startsAtHome = patternTest(`^${anyOf(en.homeWords, ko.homeWords)} ?[>›»/]`);
export const soundsLikeTab = patternTest(`^\\S{0,4}${anyOf(ko.destinationEndings)}$`);
export const soundsLikeButton = patternTest(
  `^${anyOf(en.buttonOpenings)}\\b(?!-)|${anyOf(ko.buttonEndings, ko.buttonNouns)}$`,
);
const NAME = new RegExp(
  `^[A-Z]\\S*(?:[A-Z]\\S*|(?: (?:[A-Z&]\\S*|of|the))+)$|${anyOf(ko.siteEndings)}$`,
);
/** Written as the name of a site or a group: "Harbour Swim Club", "ShopRight", "알뜰 게시판". */
export const soundsLikeName = phraseTest((phrase) => NAME.test(phrase));
export const soundsLikeSignature = patternTest(`${anyOf(ko.signatureEndings)}$`);
export const endsInButtonNoun = patternTest(`${anyOf(ko.buttonNouns)}$`);

export const isClothingSize = patternTest(
  String.raw`^(?:\d?x{0,2}[sl]|m|(?:uk|us|eu) ?\d\d?(?:\.5)?)$`,
);
export const isWebAddress = patternTest(
  String.raw`^(?:https?://)?[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}(?:/\S*)?$`,
);

/** What a bar at the top or the bottom of an app may say. */
export const isBarWord = (text: string): boolean =>
  isControl(text) ||
  isDestination(text) ||
  isSearchPrompt(text) ||
  isMessagePrompt(text) ||
  isPager(text);

const isLongScreenName = patternTest(`^${anyOf(en.screenNames, ko.screenNames)}$`);

/** Names a kind of screen, and says nothing of what is on it: "Cart", "Recipe details". */
export const namesScreen = (text: string): boolean =>
  !/\d/.test(text) && (isDestination(text) || isLongScreenName(text));

export const isAllFilter = listTest(en.allFilters, ko.allFilters);
