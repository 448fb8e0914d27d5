import { markerOf } from "../sections/markers";
import {
  dangles,
  endsOpenly,
  endsPlainly,
  endsSentence,
  mayDangle,
  mayEndOpenly,
  startsMidWord,
} from "../sentences/grammar";
import { continuesAddress } from "../sentences/spacing";
import type { Line } from "./model";

/** The weight of clues at which a line is taken to go on in the next. */
const WRAP_WEIGHT = 2;

const LABELLED = /^[\p{L}][\p{L}\d '/&()-]{0,24}:(?: |$)/u;
const ADDRESS_START = /^(?:https?:|www\.|[#@]\S|[\w.-]+\.[a-z]{2,}(?:\/|$)|\S+@\S+$)/i;

/** How near a line comes to wrapping by itself: which edge its next word would have passed. */
export type Fullness = "none" | "block" | "column" | "margin";
const FULLNESS_WEIGHT: Record<Fullness, number> = { none: -3, block: 0, column: 1, margin: 2 };

/** The place where one line of a block of text ends and the next begins. */
export interface LineBreak {
  above: Line;
  below: Line;
  /** The first line of the paragraph that `above` is in. */
  opening: Line;
  fullness: Fullness;
  isCentered: boolean;
  /** The lines stand further apart than the page's wrapped lines do. */
  isLoose: boolean;
  /** They stand closer than the other lines of their block, as inside one entry of a list. */
  isTight: boolean;
  /** Large type, as on a poster, where one title is broken by hand. */
  isDisplay: boolean;
  /** `below` is indented to the text after the opening line's bullet or number. */
  hangs: boolean;
  /** Each line has a cell of its own beside it, as the rows of a table do. */
  bothHaveCells: boolean;
  /** The block has lines that are plainly broken by their writer. */
  isInList: boolean;
  /** `below`, or the lines that fill on from it, come to a sentence's end. */
  sentenceEndsLater: boolean;
  /** One of the next few lines ends a sentence, however they are broken. */
  sentenceEndsSoon: boolean;
}

const startsLower = (text: string): boolean => /^\(?[a-z]/.test(text);
const startsUpper = (text: string): boolean => /^[A-Z]/.test(text);
const startsDigit = (text: string): boolean => /^[\d½⅓¼¾⅔]/.test(text);
const endsInAmount = (text: string): boolean => /\d ?\S{0,4}$/.test(text.slice(-12));

const isMarked = (text: string): boolean =>
  /^[※*]/.test(text) || (markerOf(text)?.kind ?? "bare") !== "bare";

function startsEntry({ above, below, fullness }: LineBreak): boolean {
  const kind = markerOf(below.text)?.kind;
  if (kind === "step")
    return !(
      dangles(above.text) &&
      /^\d+[.)]$|^\d+\. [A-Z]/.test(below.text) &&
      fullness !== "none"
    );
  return kind === "bullet" || /^[※*[【]/.test(below.text);
}

/** Whether the lower line goes on with the paragraph of the upper one. */
export function continuesParagraph(lineBreak: LineBreak): boolean {
  const { above, below, opening, fullness, isLoose, hangs, bothHaveCells } = lineBreak;
  if (startsEntry(lineBreak)) return false;
  const [before, after] = [above.tokens.at(-1)?.text ?? "", below.tokens[0]?.text ?? ""];
  if (
    fullness !== "none" &&
    !isLoose &&
    below.tokens.length === 1 &&
    continuesAddress(before, after)
  )
    return true;
  if (endsSentence(above.text)) {
    const isAbbreviation =
      before.endsWith(".") &&
      (startsLower(below.text) || /^(?:[A-Z][a-z]{1,3}|approx|e\.g|i\.e)\.$/.test(before));
    return (
      !isLoose &&
      !bothHaveCells &&
      (hangs || (fullness !== "none" && (isAbbreviation || !LABELLED.test(below.text))))
    );
  }
  const isOpen = endsOpenly(above.text);
  const endsOnCounter =
    fullness !== "none" &&
    /(?:^|\s)[\d,./]+$/.test(before) &&
    below.tokens.length === 1 &&
    !startsDigit(below.text);
  const isList = lineBreak.isInList;
  const clues: [holds: boolean, weight: number][] = [
    [true, FULLNESS_WEIGHT[fullness]],
    [hangs, 4],
    [fullness !== "none" && isMarked(opening.text), 2],
    [lineBreak.isTight, 2],
    [
      lineBreak.isDisplay &&
        !endsInAmount(above.text) &&
        !startsDigit(below.text) &&
        !/\d\S{0,2}$/.test(below.text),
      4,
    ],
    [/^[$£€₩]/.test(below.text) && below.tokens.length === 1 && !endsSentence(below.text), -2],
    [
      lineBreak.isCentered &&
        lineBreak.sentenceEndsSoon &&
        above.tokens.length > (mayEndOpenly(above.text) ? 2 : 4) &&
        !/\d|:/.test(above.text.slice(-8)),
      3,
    ],
    [endsOnCounter, 3],
    [isLoose, -3],
    [bothHaveCells, -4],
    [isList, -1],
    [dangles(above.text) && above.tokens.length > 3, 5],
    [dangles(above.text) && above.tokens.length <= 3, 2],
    [mayDangle(above.text) || (!isOpen && mayEndOpenly(above.text)), 1],
    [isOpen, 2],
    [isOpen && fullness === "none" && lineBreak.sentenceEndsSoon, 2],
    [lineBreak.isCentered && fullness === "none", 2],
    [fullness !== "none" && startsMidWord(below.text), 3],
    [endsPlainly(above.text), -2],
    [lineBreak.sentenceEndsLater, 1.5],
    [startsLower(below.text) && /[A-Z]/.test(opening.text.slice(0, 12)), 2],
    [below.w < above.w / 2 && !isList, 0.5],
    [above !== opening, 0.5],
    [startsUpper(below.text) && below.tokens.length > 2 && startsUpper(opening.text), -1],
    [LABELLED.test(below.text), -4],
    [ADDRESS_START.test(below.text) && !above.text.endsWith(":"), -2],
    [above.text.endsWith(":") && fullness !== "none", 1],
    [
      startsDigit(opening.text) &&
        startsDigit(below.text) &&
        markerOf(opening.text)?.kind !== "step",
      -2.5,
    ],
    [endsInAmount(above.text) && endsInAmount(below.text), -1],
    [/\d$/.test(before) && /^[a-z가-힣]/.test(after) && fullness !== "none", 0.5],
    [opening.text.startsWith("#") || /^\[.*\]$/.test(above.text), -3],
  ];
  return clues.reduce((sum, [holds, weight]) => sum + (holds ? weight : 0), 0) >= WRAP_WEIGHT;
}
