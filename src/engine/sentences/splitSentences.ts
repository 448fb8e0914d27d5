import { centerY } from "../geometry";
import { splitBefore } from "../layout/lines";
import type { Token } from "../layout/model";
import * as en from "../lexicon/en/grammar";
import { endsPolitely, endsWithStop, startsMidWord } from "./grammar";

const titles = new Set(en.titles);
const abbreviations = new Set(en.abbreviations);
const numberPrefixes = new Set(en.numberPrefixes);
const units = new Set(en.units);
const sentenceOpeners = new Set(en.sentenceOpeners);

/** A word that cries out before the sentence that it belongs to, as "주의!" does. */
const ALERT = /^(?:주의|경고|중요|필독|잠깐|팁|꿀팁|tip|warning|caution|important|note)!+$/i;

function stopEndsSentence(word: string, next: string, isFirst: boolean): boolean {
  if (ALERT.test(word) || (/^[^\p{L}\p{N}"“'‘([$£€@#※『「<]/u.test(next) && next.length > 1))
    return false;
  if (/["”’')」』]$/.test(word) && (/^[a-z]/.test(next) || /^(?:라고|라는|하고|하는)/.test(next)))
    return false;
  if (!word.endsWith(".")) return true;
  if (word.endsWith("..")) return /^[A-Z]/.test(next);
  const stem = word
    .slice(0, -1)
    .replace(/^[([“"]/, "")
    .toLowerCase();
  if (
    titles.has(stem) ||
    (/^[A-Z]\.$/.test(word) && (isFirst || !sentenceOpeners.has(next.toLowerCase())))
  )
    return false;
  if (abbreviations.has(stem.replace(/^[\d:.]+/, "")))
    return /^[A-Z]/.test(next) && sentenceOpeners.has(next.toLowerCase());
  // The parts of a date such as "2027. 2. 19.", or a number in the middle of a list.
  if (/(?:^|[~(:])[\d.]+$/.test(stem)) return !isFirst && /^[A-Z]/.test(next);
  if (numberPrefixes.has(stem) && /^[\d$£€]/.test(next)) return false;
  return (
    !(units.has(stem.replace(/^[\d./-]+/, "")) && /^[^A-Z]/.test(next)) && !next.startsWith("(")
  );
}

function startsSentence(token: Token, last: Token, sentence: Token[], isChat: boolean): boolean {
  const word = last.attached ? (sentence.at(-2)?.text ?? "") + last.text : last.text;
  if (!/[\p{L}\p{N}※]/u.test(token.text) || /^[ㄱ-ㅣ]+$/.test(token.text)) return false;
  if (token.attached && !/^[가-힣]/.test(token.text)) return false;
  if (endsWithStop(word)) return stopEndsSentence(word, token.text, sentence.length === 1);
  if (token.attached || !endsPolitely(word) || startsMidWord(token.text)) return false;
  // In a chat, what is typed in one breath stays together.
  const startsLine = centerY(token) - centerY(last) > last.h / 2;
  return startsLine
    ? !isChat || sentence.length > 2
    : !isChat && sentence.length > 2 && word.endsWith("니다");
}

export const splitSentences = (tokens: Token[], isChat: boolean): Token[][] =>
  splitBefore(tokens, (token, last, sentence) => startsSentence(token, last, sentence, isChat));
