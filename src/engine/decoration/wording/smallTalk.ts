import * as en from "../../lexicon/en/interface";
import * as ko from "../../lexicon/ko/interface";
import { anyOf } from "../../lexicon/wordList";
import { LONGEST_PHRASE } from "./phrases";

export const isYesOrNo = (text: string): boolean => ko.shortAnswers.includes(text);
const SMALL_TALK = new RegExp(`^${anyOf(en.smallTalk, ko.smallTalk)}$`);
const CHAT_FILLER = new RegExp(`^${anyOf(en.chatFillers, ko.chatFillers)}$`);

/** A greeting, thanks or laughter, and nothing more. */
export function isSmallTalk(text: string): boolean {
  if (text.length > LONGEST_PHRASE || /[\d?]/.test(text)) return false;
  const words = text.toLowerCase().match(/[ㄱ-ㅣ]+|(?:(?![ㄱ-ㅣ])\p{L})+/gu) ?? [];
  const others = words.filter((word) => !SMALL_TALK.test(word));
  return others.length < words.length && others.every((word) => CHAT_FILLER.test(word));
}
