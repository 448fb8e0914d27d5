import { type Clue, weigh } from "../clues";
import { right } from "../geometry";
import { isCentered } from "../layout/columns";
import { hasValue, startsWithLabel } from "../layout/labels";
import { isListed } from "../layout/markers";
import type { Line, Row, Screen } from "../layout/model";
import { pitchBetween, shareCenter, shareLeftEdge } from "../layout/neighbours";
import { areTableRows } from "../layout/tables";
import { knownHeadingOf } from "../sections/headings";
import { endsSentence } from "../sentences/grammar";
import { isBarWord, isWebAddress, soundsLikeName } from "./wording/controls";
import { isCount, isPhotoNumber } from "./wording/counts";
import { isClock, isStamp } from "./wording/times";

/** The weight of clues at which a row is taken for a bar. */
const BAR_WEIGHT = 2;
// Shares of the image's span.
/** Text in a bar is never as large as a page's title, unless it is a logo. */
const LARGEST_BAR_TEXT = { page: 0.056, chat: 0.062 };
/** Content begins within this, where a bar has its back arrow. */
export const MARGIN = 0.1;
// Against the body's size.
const SMALLEST_LOGO = 1.05;
const HEADLINE_SIZE = 1.4;
const LONGEST_NAME = { words: 5, shareOfWidth: 0.62 };
/** A second line under a bar's name is at most this share of its size. */
export const SUBTITLE_SIZE = 0.9;
/** How far the edges and sizes of two lines of one style differ, and how far apart they stand. */
const TWIN = { edgeEm: 0.2, size: 0.04, pitchEm: 3.5 };
/** Two names further apart than this are cells of a table. */
const CELL_GAP_EM = 1.5;
const SHORTEST_MESSAGE_WORDS = 4;
const NEAR_ROWS = 6;
/** A heading stands closer over its text than this. */
const ROOM_EM = 2.2;
/** The next line of a text, or the value under a label, stands closer than this. */
const RUN_ON_EM = 1.9;

const BAR_ICON = /^[‹←☰≡✕<〈]+[{(]? ?| [☰≡⋮]$/g;
const ICON_LETTER = /^[QOX=•ㄱ-ㅣ] /;
const CUT_SHORT = /\p{L}(?:\.\.\.|…)$/u;

export const hasBarWord = (row: Row): boolean => row.some(({ text }) => isBarWord(text));

/** Whether a line stands where a bar's name does after its arrow, with a bar's room under it. */
const followsArrow = (line: Line, [below]: Row, screen: Screen): boolean =>
  line.x > MARGIN * screen.span &&
  line.x < 2 * MARGIN * screen.span &&
  !isCentered(line, screen) &&
  below !== undefined &&
  pitchBetween(line, below) > ROOM_EM;

/** Without a status bar the image was cropped, and its first line may well be a title. */
export const showsBarAlone = (row: Row, next: Row, screen: Screen): boolean =>
  (row.length > 1 && hasBarWord(row)) ||
  row.some(
    (line) =>
      line.size > SMALLEST_LOGO * screen.bodySize &&
      (screen.isChat ||
        line.text.search(BAR_ICON) >= 0 ||
        ICON_LETTER.test(line.text) ||
        followsArrow(line, next, screen)),
  );

/** Where a line begins after an icon that was read as a letter or a sign. */
const startOfWords = ({ x, text, tokens }: Line): number =>
  ICON_LETTER.test(text) ? (tokens[1]?.x ?? x) : x;

/** What a bar calls the screen, without its icons. */
export function nameIn(bar: Row): string | null {
  const name = bar.find(({ text }) => !isBarWord(text) && !isStamp(text) && /\p{L}{2}/u.test(text));
  return name?.text.replace(BAR_ICON, "").replace(ICON_LETTER, "") ?? null;
}

/** Whether a line is set as the content under it is: as the next entries are, or a later heading. */
function isSetLikeContent(name: Line, under: Row[], screen: Screen): boolean {
  const isInLine = ({ x }: Line): boolean => Math.abs(x - name.x) < TWIN.edgeEm * name.size;
  const hasSameSize = ({ size }: Line): boolean => Math.abs(size / name.size - 1) < TWIN.size;
  if (name.size < SMALLEST_LOGO * screen.bodySize) {
    return under
      .slice(0, 2)
      .flat()
      .filter((line) => hasSameSize(line) && pitchBetween(name, line) < TWIN.pitchEm)
      .some((line) => isInLine(line) || (isCentered(name, screen) && isCentered(line, screen)));
  }
  const twin = under.findIndex((row) => row.some((line) => hasSameSize(line) && isInLine(line)));
  // A heading has its text straight under it.
  const text = under[0]?.[0];
  return twin > 0 && text !== undefined && isInLine(text) && text.size < name.size;
}

/** Type like the body's needs two signs of a bar, as it may be a list's last entry. */
function barClues(name: Line, row: Row, under: Row[], screen: Screen): Clue[] {
  const { text, x, size } = name;
  const below = under[0]?.[0];
  const isIndented = startOfWords(name) > MARGIN * screen.span;
  const near = under.slice(0, NEAR_ROWS).flat();
  const isSetInMiddle = (line: Line): boolean =>
    isCentered(line, screen) && line.x > MARGIN * screen.span;
  const isOutdented = near.every((line) => line.x - x > TWIN.edgeEm * size);
  const hasOwnType = Math.abs(size / screen.bodySize - 1) > TWIN.size;
  const topsHeadline =
    below !== undefined &&
    below.size > HEADLINE_SIZE * Math.max(size, screen.bodySize) &&
    !knownHeadingOf(below.text);
  return [
    [text.search(BAR_ICON) >= 0, 7],
    [isIndented && CUT_SHORT.test(text), 7],
    [hasBarWord(row), 4],
    [isIndented || (isOutdented && row.length > 1), 1],
    [hasOwnType, 1],
    [hasOwnType && (!below || pitchBetween(name, below) > ROOM_EM), 1],
    [topsHeadline, 1],
    [screen.isChat || soundsLikeName(text), 1],
    [isSetInMiddle(name) && !near.some(isSetInMiddle), 1],
  ];
}

/** In a chat's own type: a link, or several words that are no name and count no members. */
const readsLikeMessage = ({ text, tokens, size }: Line, screen: Screen): boolean =>
  screen.isChat &&
  size < SMALLEST_LOGO * screen.bodySize &&
  (isWebAddress(text) ||
    (tokens.length >= SHORTEST_MESSAGE_WORDS && !/\d$/.test(text) && !soundsLikeName(text)));

function contentClues(name: Line, row: Row, under: Row[], screen: Screen): Clue[] {
  const { text, tokens, w, size } = name;
  const below = under[0]?.[0];
  const isLogo = /^(?:\S )?[a-z]+$/i.test(text) && startOfWords(name) > MARGIN * screen.span;
  const isTooLarge = size > LARGEST_BAR_TEXT[screen.isChat ? "chat" : "page"] * screen.span;
  const runsOn =
    below !== undefined &&
    below.size > SUBTITLE_SIZE * size &&
    below.size < HEADLINE_SIZE * size &&
    pitchBetween(name, below) < RUN_ON_EM &&
    (shareLeftEdge(name, below) || shareCenter(name, below));
  const words = tokens.filter((token) => /[\p{L}\d]/u.test(token.text));
  const isTooLong =
    words.length > LONGEST_NAME.words || w > LONGEST_NAME.shareOfWidth * screen.width;
  const saysSomething =
    endsSentence(text) ||
    row.some((line) => hasValue(line.text) && !isCount(line.text) && !isBarWord(line.text)) ||
    /^\d\d?[.)] |\w@\w/.test(text) ||
    (startsWithLabel(text) && tokens.length > 1);
  return [
    [isTooLong || saysSomething || (isTooLarge && !isLogo), -7],
    [runsOn || isSetLikeContent(name, under, screen), -3],
    [/\p{L}, /u.test(text), -1],
    [readsLikeMessage(name, screen), -2],
    [isListed(text) && size < SMALLEST_LOGO * screen.bodySize, -3],
    [row.length > 1 && row.some((line) => isClock(line.text)), -3],
  ];
}

/** Whether a row is a bar, rather than content that has scrolled up to the status bar. */
export function isNavigationBar(row: Row, under: Row[], screen: Screen): boolean {
  const [next = []] = under;
  if (areTableRows(row, next) && !hasBarWord(next)) return false;
  // A handle names the source, and is kept.
  if (row.some(({ text }) => /(?:^| )@\w{3}/.test(text))) return false;
  const [name, ...others] = row.filter(
    ({ text }) => (text.length > 2 || /[가-힣]{2}/.test(text)) && !isBarWord(text),
  );
  if (!name || (isCentered(name, screen) && isPhotoNumber(name.text))) return true;
  return (
    weigh([
      ...barClues(name, row, under, screen),
      ...contentClues(name, row, under, screen),
      [others.some(({ x }) => x - right(name) > CELL_GAP_EM * name.size), -3],
    ]) >= BAR_WEIGHT
  );
}
