import * as ko from "../lexicon/ko/grammar";
import { anyOf } from "../lexicon/wordList";
import { endsOpenly, endsPolitely, hangulAtEnd, hangulAtStart, startsMidWord } from "./grammar";

const ADDRESS = /^\(?(?:https?:\/\/|www\.)|^[\w.-]+\.[a-z]{2,}\/|^[\w.+-]+@/i;
const ADDRESS_PART = /^[\w./?=&%#~+@:-]+[),]?$/;
const WORD_HEAD = new RegExp(`^${anyOf(ko.wordHeads)}`);
/** What a number is counted in, written without a space. */
const COUNTER =
  /^(?:[년월일시분초원명개회장번층호만천억세살박주편점곳권잔병모대인큰컵도배]|작은술)/;
const shortWords = new Set(ko.shortWords);

/** What the screen shows of one wrap. */
export interface Wrap {
  /** The word that the upper line ends with, whole if it began further up. */
  before: string;
  after: string;
  /** The upper line had room for one more character, so a space or a whole word wrapped. */
  hasRoom: boolean;
  /** The paragraph shows that its text wraps only between words. */
  keepsWords: boolean;
  /** Whether the page has this text inside one of its words. */
  isOnPage: (text: string) => boolean;
}

export function continuesAddress(before: string, after: string): boolean {
  if (
    !(ADDRESS.test(before) || (/\w\.\w*$/.test(before) && ADDRESS.test(before + after))) ||
    !ADDRESS_PART.test(after) ||
    (ADDRESS.test(after) && /^(?:http|www)/.test(after))
  )
    return false;
  return /[-_=&?#@]$/.test(before) || /[/=&_?#-]|\.\w/.test(after) || /^[a-z\d]+$/.test(after);
}

function breaksKoreanWord({ before, after, hasRoom, keepsWords, isOnPage }: Wrap): boolean {
  const [head, tail] = [hangulAtEnd(before), hangulAtStart(after)];
  if (keepsWords || tail === "") return false;
  if (head === "") {
    return /\d$/.test(before)
      ? COUNTER.test(tail)
      : !/[,.!?:]$/.test(before) && startsMidWord(tail) && tail.length < 3;
  }
  const last = head.slice(-1);
  const isLone = head.length === 1 && before.length === 1;
  const clues: [holds: boolean, weight: number][] = [
    [startsMidWord(tail), 5],
    [isOnPage(head.slice(-2) + tail.slice(0, head.length > 1 ? 1 : 2)), 3],
    [isLone && !shortWords.has(head), 3],
    [tail === "이" && !endsOpenly(head), 2],
    [isLone && shortWords.has(head) && tail.length === 1, 0.5],
    [/^[된될할한]$/.test(tail) && /[이가을를게]$/.test(head) && !isLone, -5],
    [tail.length === 1 && !shortWords.has(tail), 2],
    [/^[합됩입]니|^[하해했한할된되돼]/.test(tail) && !endsOpenly(head), 1.5],
    [!isLone && ko.closingSyllables.includes(last), -2.5],
    [!isLone && ko.oftenClosingSyllables.includes(last), -1],
    [endsOpenly(head) || endsPolitely(head), -1],
    [WORD_HEAD.test(tail), -2.5],
    [!isLone, -0.5],
    [hasRoom, -2.5],
  ];
  return clues.reduce((sum, [holds, weight]) => sum + (holds ? weight : 0), 0) > 0;
}

/** Whether the screen broke a line inside a word, so that no space belongs there. */
export function breaksWord(wrap: Wrap): boolean {
  const { before, after } = wrap;
  if (continuesAddress(before, after)) return !wrap.hasRoom || /[-/_=&?.]$/.test(before);
  if (/[\p{L}\d][-–—/~·]$|[([]$/u.test(before) || /^[,.)!?%]/.test(after)) return true;
  return breaksKoreanWord(wrap);
}
