import { type Clue, weigh } from "../clues";
import {
  dangles,
  endsOpenly,
  endsPlainly,
  endsSentence,
  mayDangle,
  mayEndOpenly,
  startsMidWord,
  startsWithConnector,
} from "../sentences/grammar";
import { continuesAddress, isWordPart } from "../sentences/spacing";
import { type Fullness, isWide } from "./columns";
import { isOnlyValue, startsWithLabel } from "./labels";
import { isBulleted, isListed, letterOf, markerOf } from "./markers";
import type { Line } from "./model";

/** The weight of clues at which a line is taken to go on in the next. */
const WRAP_WEIGHT = 2;
const FULLNESS_WEIGHT: Record<Fullness, number> = { none: -3, block: 0, column: 1, margin: 2 };
/** A line of up to this many words may be a label or a list's entry, however it ends. */
const FEW_WORDS = 3;
/** The entries of a list are seldom longer. */
const LONGEST_ENTRY_EM = 19;

export const PRICE = /^(?:\d\d?% )?(?:\p{Sc}[\d,.]+|[\d,]{3,} ?\p{L}{1,2})$/u;
const SIGNATURE = /^(?:[^a-z\s]\S* )?@[\w.]+$/;
const ADDRESS_START = /^(?:https?:|www\.|[#@]\S|[\w.-]+\.[a-z]{2,}(?:\/|$)|[\w.+-]+@\S+$)/i;

/** The place where one line of a block of text ends and the next begins. */
export interface LineBreak {
  above: Line;
  below: Line;
  /** The first line of the paragraph that `above` is in. */
  opening: Line;
  fullness: Fullness;
  isChat: boolean;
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
  /** A line next to these was plainly broken by its writer. */
  isInList: boolean;
  /** The block has no other lines. */
  isWholeBlock: boolean;
  /** Both are among a few lines with a price under them, as in a product's name. */
  standsOverPrice: boolean;
  /** `below`, or the lines that fill on from it, come to a sentence's end. */
  sentenceEndsLater: boolean;
  /** One of the next few lines ends a sentence, however they are broken. */
  sentenceEndsSoon: boolean;
}

const startsLower = ({ text }: Line): boolean => /^\(?[a-z]/.test(text);
const startsUpper = ({ text }: Line): boolean => /^[A-Z]/.test(text);
const startsWithNumber = ({ text }: Line): boolean => /^[\d½⅓⅔¼¾]/.test(text);
const endsWithAmount = ({ text }: Line): boolean =>
  /\d(?:\S{0,3}| [a-z]{1,5})$/.test(text.slice(-8));
const lastWord = ({ tokens }: Line): string => tokens.at(-1)?.text ?? "";
const firstWord = ({ tokens }: Line): string => tokens[0]?.text ?? "";

/** "11AM" over "- 3PM" on a poster, where the dash is no bullet. */
const endsRange = ({ above, below, opening, isCentered }: LineBreak): boolean =>
  isCentered &&
  !isListed(opening.text) &&
  /\d ?\p{L}{0,2}$/u.test(above.text) &&
  /^[-–—] \d/.test(below.text) &&
  isOnlyValue(below.text);

function startsEntry({ above, below, opening, fullness }: LineBreak): boolean {
  // "다." also ends sentences, so a letter must follow the one before it.
  if (letterOf(below.text) > 0 && letterOf(below.text) === letterOf(opening.text) + 1) return true;
  // "… on" and "12. Bring …" is a number that ends a sentence.
  const isWrappedNumber =
    fullness !== "none" &&
    (dangles(above.text) ? /^\d+[.)]$|^\d+\. [A-Z]/ : /^\d+\.$/).test(below.text) &&
    !endsSentence(above.text);
  if (markerOf(below.text)?.kind === "step") return !isWrappedNumber;
  return isBulleted(below.text) || (/^[[【]/.test(below.text) && !dangles(above.text));
}

function layoutClues(lineBreak: LineBreak): Clue[] {
  const { above, below, opening, fullness, isInList } = lineBreak;
  const isFull = fullness !== "none";
  const isProse =
    lineBreak.sentenceEndsLater || lineBreak.isChat || above.w > LONGEST_ENTRY_EM * above.size;
  // Captions under a row of pictures wrap side by side.
  const isCaption =
    lineBreak.isCentered && lineBreak.isWholeBlock && startsLower(below) && !startsUpper(above);
  const showsAmounts = endsWithAmount(above) || endsWithAmount(below) || startsWithNumber(below);
  return [
    [true, FULLNESS_WEIGHT[fullness]],
    [lineBreak.hangs, isWide(above) || fullness === "margin" ? 4 : 0],
    [
      isFull && (isListed(opening.text) || letterOf(opening.text) >= 0),
      fullness === "block" ? 1 : 2,
    ],
    [lineBreak.isTight, 2],
    [lineBreak.standsOverPrice && isFull && isWide(above), 3],
    [lineBreak.isDisplay && !showsAmounts, 5],
    [lineBreak.isCentered && !isFull, 2],
    [below.w < above.w / 2 && !isInList, 0.5],
    [fullness === "margin" && below.tokens.length === 1 && !startsUpper(below), 1],
    [above !== opening, 0.5],
    [lineBreak.isLoose && !(lineBreak.isCentered && lineBreak.isWholeBlock), -3],
    [lineBreak.bothHaveCells, isCaption ? 2 : -4],
    [isInList && !(fullness === "margin" && isProse), -1],
  ];
}

/** Signs in the words that the upper line leaves its sentence unfinished. */
function openingClues(lineBreak: LineBreak): Clue[] {
  const { above, below, opening, fullness, sentenceEndsSoon } = lineBreak;
  const isFull = fullness !== "none";
  const [isOpen, mayBeOpen] = [endsOpenly(above.text), mayEndOpenly(above.text)];
  const isProse = above.tokens.length > (mayBeOpen ? 2 : 4) && !/[\d:]/.test(above.text.slice(-8));
  const endsWithNumber = isFull && /^[\d,./]+$/.test(lastWord(above)) && !startsWithNumber(below);
  return [
    [dangles(above.text), above.tokens.length > FEW_WORDS || above !== opening ? 5 : 2],
    [isOpen, !isFull && sentenceEndsSoon ? 4 : 2],
    [!isOpen && (mayBeOpen || mayDangle(above.text)), 1],
    [lineBreak.isCentered && sentenceEndsSoon && isProse, 3],
    [lineBreak.sentenceEndsLater, 1.5],
    [isFull && startsWithConnector(below.text), 1.5],
    [isFull && startsMidWord(below.text), 3],
    [isFull && fullness !== "block" && isWordPart(lastWord(above)), 2],
    [startsLower(below) && /[A-Z]/.test(opening.text.slice(0, 12)), 2],
    // Android evens out a paragraph's lines, and so can wrap a word that would have fitted.
    [!isFull && isProse && startsLower(below) && lineBreak.sentenceEndsLater, 2],
    [endsWithNumber, below.tokens.length === 1 ? 3.5 : 0.5],
    [isFull && above.text.endsWith(":"), 1],
  ];
}

/** Signs in the words that the lower line stands by itself. */
function closingClues(lineBreak: LineBreak): Clue[] {
  const { above, below, opening } = lineBreak;
  const areLowerCaseNotes =
    !lineBreak.isChat && !lineBreak.sentenceEndsLater && startsLower(opening) && startsLower(below);
  return [
    [startsWithLabel(below.text), -4],
    [opening.text.startsWith("#") || /^\[.*\]$/.test(above.text), -3],
    [startsWithNumber(opening) && startsWithNumber(below) && !isListed(opening.text), -2.5],
    [PRICE.test(below.text), -3],
    [SIGNATURE.test(below.text), -2],
    [isListed(opening.text) && lineBreak.isLoose && startsUpper(below), -2],
    [isListed(opening.text) && endsPlainly(above.text) && !startsMidWord(below.text), -2],
    [[above, below].every((line) => ADDRESS_START.test(lastWord(line))), -3],
    [endsPlainly(above.text) && !(lineBreak.isCentered && lineBreak.sentenceEndsSoon), -3],
    [above === opening && endsWithAmount(above) && isOnlyValue(above.text), -2],
    [ADDRESS_START.test(below.text) && !above.text.endsWith(":"), -2.5],
    [above === opening && startsUpper(above) && startsUpper(below) && below.tokens.length > 2, -1],
    [endsWithAmount(above) && endsWithAmount(below), -1],
    [areLowerCaseNotes && lineBreak.isWholeBlock && below.w > 0.6 * above.w, -1],
  ];
}

/** A web address that runs on, or one under the few words that name it. */
function leadsIntoAddress({ above, below, fullness, isLoose, isWholeBlock }: LineBreak): boolean {
  if (isLoose || below.tokens.length > 1) return false;
  if (fullness !== "none" && continuesAddress(lastWord(above), firstWord(below))) return true;
  const isName = above.tokens.length <= FEW_WORDS && !/[\d.!?/]/.test(above.text);
  return isWholeBlock && isName && ADDRESS_START.test(below.text) && !/^[#@]/.test(below.text);
}

/** Whether the lower line goes on with the paragraph of the upper one. */
export function continuesParagraph(lineBreak: LineBreak): boolean {
  const { above, below, fullness, isLoose, hangs, bothHaveCells } = lineBreak;
  if (endsRange(lineBreak)) return true;
  if (startsEntry(lineBreak)) return false;
  if (!bothHaveCells && leadsIntoAddress(lineBreak)) return true;
  if (endsSentence(above.text)) {
    const fillsOn = fullness !== "none" && (startsLower(below) || !startsWithLabel(below.text));
    return !isLoose && !bothHaveCells && (hangs || fillsOn);
  }
  const clues = [layoutClues, openingClues, closingClues].flatMap((find) => find(lineBreak));
  return weigh(clues) >= WRAP_WEIGHT;
}
