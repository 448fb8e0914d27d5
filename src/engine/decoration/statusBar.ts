import { right } from "../geometry";
import { isCentered } from "../layout/columns";
import type { Line, Row, Screen } from "../layout/model";
import { middleOf } from "../layout/rows";
import type { Context } from "./context";
import { isClock, isStamp } from "./wording/times";

// Shares of the image's span.
const STATUS_BAR_DEPTH = 0.105;
const DEEPEST_STATUS_BAR = 0.13;
/** Where, as shares of the width, the icons begin, and where nothing but icons stands alone. */
const ICONS_FROM = 0.5;
const CORNER_FROM = 0.75;
const CHARGE_TO = 0.85;
/** A carrier's name, or what a few icons are read as, is no longer than this. */
const LONGEST_SIGN = 8;

const CLOCK = /\b\d\d?: ?\d\d(?!\d)|^\d\d?[.· ]\d\d$/;
const NETWORK = /^(?:\S+ ){0,2}(?:LTE|[345]G)\b(?: \S+)?$/;
const CARRIER = /^[A-Z]{2,3}(?: U\+)?$/;
const CONNECTION = /LTE|\b[345]G\b|\d ?[KM]B?\/s/;
/** Not a discount, which has a word after it. */
const CHARGE = /\d ?%(?! ?\p{L}{2})/u;
const WORD_OR_PRICE = /[가-힣]{3}|(?!V[oO]?[lL]TE)[A-Za-z]{5}|\p{Sc}|\d,\d{3}/u;

export const isAtTop = (row: Row, screen: Screen): boolean =>
  middleOf(row) < STATUS_BAR_DEPTH * screen.span;

/** A clock, a network or a charge, with no more beside it than a carrier's name or icons. */
function showsStatus({ text, x }: Line, screen: Screen): boolean {
  const rest = text.replace(CLOCK, "");
  if (rest === text)
    return NETWORK.test(text) || (/\d ?%/.test(text) && x > ICONS_FROM * screen.width);
  return (
    !WORD_OR_PRICE.test(rest) &&
    !CLOCK.test(rest) &&
    ((rest.length <= LONGEST_SIGN && (isStamp(text) || !/[가-힣]{2}/.test(rest))) ||
      x > ICONS_FROM * screen.width)
  );
}

/** Two of a clock, a network and a charge, among whatever the icons were read as. */
function hasTwoSigns(row: Row, screen: Screen): boolean {
  const text = row.map((line) => line.text).join(" ");
  const signs = [CLOCK, CONNECTION, CHARGE].filter((sign) => sign.test(text));
  // A carrier's name may be any word.
  const hasCarrier = row.some((line) => isClock(line.text) && isCentered(line, screen));
  return signs.length > 1 && (hasCarrier || !WORD_OR_PRICE.test(text));
}

export function isStatusBar(row: Row, screen: Screen): boolean {
  const isLoneClock = row.length === 1 && /^\d\d?:\d\d(?: ?[^가-힣])?$/.test(row[0]?.text ?? "");
  if (middleOf(row) < DEEPEST_STATUS_BAR * screen.span && (isLoneClock || hasTwoSigns(row, screen)))
    return true;
  if (!isAtTop(row, screen)) return false;
  const mayBeIcons = ({ text, x }: Line, from: number): boolean =>
    !WORD_OR_PRICE.test(text) && (x > from * screen.width || text.length <= 2);
  const signs = row.filter((line) => showsStatus(line, screen));
  if (signs.length === 0)
    return row.every((line) => mayBeIcons(line, CORNER_FROM) && !/[가-힣]/.test(line.text));
  // Where the clock is in the middle, the carrier is on the left.
  const hasCarrier = signs.length > 1 || signs.some((line) => isCentered(line, screen));
  return row.every(
    (line) =>
      signs.includes(line) ||
      (mayBeIcons(line, ICONS_FROM) && !/[가-힣]{2}/.test(line.text)) ||
      ((hasCarrier || CARRIER.test(line.text)) && line.text.length <= LONGEST_SIGN),
  );
}

/** The clock and the charge in the corners, where a photo or a scroll put other words among them. */
export function findStatusSigns(rows: Row[], { screen }: Context): Line[] {
  const lines = rows.flat().filter((line) => isAtTop([line], screen));
  const clock = lines.find(({ text, x }) => isClock(text) && x < (1 - CORNER_FROM) * screen.width);
  const charge = lines.find(
    (line) =>
      CHARGE.test(line.text) &&
      right(line) > CHARGE_TO * screen.width &&
      !WORD_OR_PRICE.test(line.text),
  );
  return clock && charge ? [clock, charge] : [];
}
