import { overlapX, right } from "../geometry";
import { lineOf } from "../layout/lines";
import type { Line, Token } from "../layout/model";
import { textOf } from "../layout/tokens";
import { isControl, isPostAction } from "./wording/controls";
import { isAdvertWord } from "./wording/promotions";
import { endsWithAge, isAge, isClock, isStamp } from "./wording/times";

/** A clock or a mark on a line is at most this share of the size of the line's words. */
const ASIDE_SIZE = 0.85;
const AGE_SIZE = 0.8;
const STAMP_TOKEN_COUNTS = [3, 2, 1];
/** An icon stands further from its label than this, where a space is narrower. */
const ICON_GAP_EM = 0.45;
const MARK_GAP_EM = 0.7;
/** A bar stands no lower than this. */
const BAR_DEPTH_EM = 5;

const LEADING_ICON = /^[<=©®으]$/;
const TRAILING_ICON = /^[•·|©®@=_\\●■ㄱ-ㅣ]$/;

const isAside = (aside: Token[], words: Token[]): boolean =>
  lineOf(aside).size < ASIDE_SIZE * lineOf(words).size;

function withoutIcons(line: Line): Line {
  const { tokens, size } = line;
  const [first, second] = tokens as [Token, Token?];
  if (!second) return line;
  const isLed =
    LEADING_ICON.test(first.text) &&
    // At the screen's edge it is a back arrow, which shows a bar.
    !(first.text === "<" && Math.max(line.x, line.y / BAR_DEPTH_EM) < size) &&
    (second.x - right(first) > ICON_GAP_EM * size || /^[©®으]$/.test(first.text)) &&
    /^[\p{L}#]/u.test(second.text);
  const isTrailed = TRAILING_ICON.test(tokens.at(-1)?.text ?? "");
  const words = tokens.slice(Number(isLed), tokens.length - Number(isTrailed));
  return words.length > 0 && words.length < tokens.length ? lineOf(words) : line;
}

/** Where a message meets a smaller clock after it, or before it. */
function clockAt({ text, tokens }: Line): number | undefined {
  if (!/\d[:.]\d\d/.test(text) || isClock(text)) return undefined;
  const isClockBeside = (clock: Token[], words: Token[]): boolean =>
    words.length > 0 && isClock(textOf(clock)) && isAside(clock, words);
  const after = STAMP_TOKEN_COUNTS.find((n) =>
    isClockBeside(tokens.slice(-n), tokens.slice(0, -n)),
  );
  if (after) return tokens.length - after;
  // A bare time before words is a timetable's.
  return STAMP_TOKEN_COUNTS.find(
    (n) => n > 1 && isClockBeside(tokens.slice(0, n), tokens.slice(n)),
  );
}

/** Where a message meets its age. In the message's own type, "25m" is a length. */
function ageAt({ text, tokens }: Line): number | undefined {
  if (!endsWithAge(text)) return undefined;
  const count = STAMP_TOKEN_COUNTS.find((n) => {
    const [words, age] = [tokens.slice(0, -n), tokens.slice(-n)];
    return (
      words.length > 0 &&
      isAge(textOf(age)) &&
      lineOf(age).size < (text.endsWith("ago") ? ASIDE_SIZE : AGE_SIZE) * lineOf(words).size
    );
  });
  return count && tokens.length - count;
}

/** Where a handle or a stamp meets the button that follows it. */
function buttonAt({ tokens }: Line): number | undefined {
  const [words, button] = [tokens.slice(0, -1), tokens.at(-1)?.text ?? ""];
  if (words.length === 1 && words[0]?.text.startsWith("@"))
    return isControl(button) ? 1 : undefined;
  return isPostAction(button) && isStamp(textOf(words)) ? words.length : undefined;
}

/** Where an advert's words meet its mark. Beside a number, "AD" is an era. */
function advertMarkAt({ tokens, size }: Line): number | undefined {
  const isMark = (mark: Token | undefined, next: Token | undefined): boolean =>
    mark !== undefined &&
    next !== undefined &&
    isAdvertWord(mark.text) &&
    !/\d$|^\d+\b(?![가-힣%])/.test(next.text) &&
    (mark.text === "AD" || isAside([mark], tokens) || -overlapX(mark, next) > MARK_GAP_EM * size);
  if (isMark(tokens[0], tokens[1])) return 1;
  return isMark(tokens.at(-1), tokens.at(-2)) ? tokens.length - 1 : undefined;
}

/** Parts a line from the icon, stamp, mark or button that the recognizer read as one of its words. */
export function detach(whole: Line): Line[] {
  const line = withoutIcons(whole);
  const index = clockAt(line) ?? ageAt(line) ?? advertMarkAt(line) ?? buttonAt(line);
  return index ? [lineOf(line.tokens.slice(0, index)), lineOf(line.tokens.slice(index))] : [line];
}
