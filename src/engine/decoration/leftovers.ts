import { bottom } from "../geometry";
import { isCentered } from "../layout/columns";
import { hasValue, namesFact } from "../layout/labels";
import { haveSameSize } from "../layout/lines";
import { isBadge, withoutBullet } from "../layout/markers";
import type { Entry, Paragraph, Screen } from "../layout/model";
import { shareLeftEdge } from "../layout/neighbours";
import { areTableRows, standsOver } from "../layout/tables";
import { warns } from "../sections/sectionOf";
import type { Unit } from "../sections/steps";
import { endsSentence } from "../sentences/grammar";
import { isHigh, isSmall } from "./context";
import { isBarWord } from "./wording/controls";
import { isBareCount } from "./wording/counts";
import { isLabelLike } from "./wording/phrases";

/** How many entries before and after count as an entry's surroundings. */
const NEARBY = 4;
/** An entry this far from all others goes with none. */
const APART_EM = 3;
/** Against the body's size. Several words in larger type name a feature or a product. */
const ADRIFT_SIZE = 0.85;

/** Such a number by itself, in the body's size, is a code or a sum that someone kept. */
const CODE = /^\d{3,}(?: \d{3,})*$|^\d{1,3}(?:,\d{3})+$/;

const FORMULA = /\w [-–~=+×÷/<>] \w/;
/** What shows a token to be more than an icon. Among small counts, icons pass for more. */
const WORDED = { small: /\d|\p{L}{3}|[가-힣]{2}/u, usual: /[\d가-힣]|\p{L}{2}/u };

const isNumber = (word: string): boolean => isBareCount(word) || isBadge(word);

/** Numbers that say nothing without the icons or the step that they stood by. */
function isStrayNumber(entry: Entry, before: Entry | undefined, screen: Screen): boolean {
  const { text, cells, tokens } = entry;
  if (screen.isChat && !isSmall(entry, screen) && before?.text.endsWith("?")) return false;
  if (isBadge(text)) return true;
  const worded = isSmall(entry, screen) ? WORDED.small : WORDED.usual;
  const words = tokens.map((token) => token.text);
  if (!words.some(isNumber) || words.some((word) => worded.test(word) && !isNumber(word)))
    return false;
  if (words.length === 2 && hasValue(text)) return false;
  if (areTableRows(before?.cells, cells) || cells.some((cell) => FORMULA.test(cell.text)))
    return false;
  return cells.length > 1 || isSmall(entry, screen) || !CODE.test(text);
}

/** One Korean syllable, or two Latin letters, are a fragment unless they are an entry of a list. */
function isFragment(entry: Entry, nearby: Entry[], screen: Screen): boolean {
  if (withoutBullet(entry.tokens).length === 0) return true;
  const isShortWord =
    /^[가-힣]$/.test(entry.text) || (/^[a-z]{2}$/i.test(entry.text) && !screen.isChat);
  if (!isShortWord) return /^\D$/.test(entry.text);
  return !nearby.some((other) => shareLeftEdge(entry, other) && haveSameSize(entry, other));
}

const continuesCell = ({ cells }: Entry, above: Paragraph): boolean =>
  cells.some((cell) => cell.y > above.y && standsOver(above, cell, 1));

/** A few small words above the text and in line with nothing, such as a street's name on a map. */
const isAdrift = (entry: Entry, nearby: Entry[], screen: Screen): boolean =>
  entry.cells.every((cell) => isSmall(cell, screen) && isLabelLike(cell.text)) &&
  entry.cells.some(
    ({ size, tokens }) => size < ADRIFT_SIZE * screen.bodySize || tokens.length === 1,
  ) &&
  !/[@./]/.test(entry.text) &&
  !endsSentence(entry.text) &&
  !isCentered(entry, screen) &&
  !nearby.some((other) => shareLeftEdge(entry, other)) &&
  !nearby.some(({ cells }) => cells.some((cell) => continuesCell(entry, cell))) &&
  !hasValue(entry.text) &&
  !warns(entry.text);

/** The name of a fact whose value is a picture, such as stars, or lies past the screen's edge. */
const isBareLabel = (entry: Entry, nearby: Entry[]): boolean =>
  entry.cells.length === 1 &&
  entry.tokens.length === 1 &&
  namesFact(entry.text) &&
  !hasValue(nearby.find((other) => other.y > entry.y)?.text ?? "") &&
  nearby.every(
    (other) => Math.max(other.y - bottom(entry), entry.y - bottom(other)) > APART_EM * entry.size,
  );

/** Takes out what shows as decoration only once labels and badges have found their text. */
export function removeLeftovers(units: Unit[], screen: Screen): Unit[] {
  const entries = units.map((unit) => unit.entry);
  if (entries.length === 1 && entries.every(({ text }) => isBarWord(text) && !/\d/.test(text)))
    return [];
  const firstBodyText = entries.findIndex(
    (entry) => !isSmall(entry, screen) && !isHigh(entry, screen),
  );
  return units.filter(({ entry, step }, i) => {
    if (step) return true;
    const nearby = entries
      .slice(Math.max(0, i - NEARBY), i + NEARBY + 1)
      .filter((other) => other !== entry);
    return !(
      isFragment(entry, nearby, screen) ||
      (!screen.isChat && isBareLabel(entry, nearby)) ||
      isStrayNumber(entry, entries[i - 1], screen) ||
      (i < firstBodyText && isAdrift(entry, nearby, screen))
    );
  });
}
