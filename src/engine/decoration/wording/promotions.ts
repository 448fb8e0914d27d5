import * as en from "../../lexicon/en/interface";
import * as ko from "../../lexicon/ko/interface";
import { anyOf } from "../../lexicon/wordList";
import { listTest, patternTest } from "./phrases";

export const isAdvertMark = listTest(en.advertMarks, ko.advertMarks);
const advertWords = new Set([...en.advertMarks, ...ko.advertMarks]);
export const isAdvertWord = (word: string): boolean => advertWords.has(word.toLowerCase());
export const headsSuggestions = patternTest(`^${anyOf(en.suggestions, ko.suggestions)}$`);
export const mentionsCookies = patternTest(anyOf(en.cookieNotices, ko.cookieNotices));
export const mentionsSite = patternTest(anyOf(en.siteWords, ko.siteWords));
