import { centerY } from "../geometry";
import { splitBefore } from "../lists";
import { endsSentence } from "../sentences/grammar";
import type { Band } from "./bands";
import { hasNumber, isBrief, isLabel, isWholeFact, sizeIn, standsOverBand, textIn } from "./cells";
import { hasValue, isOnlyValue, namesFact, startsWithLabel } from "./labels";
import { isListed } from "./markers";
import type { Screen } from "./model";

/** A value stands at most this far under its label, or under a name that is not known as one. */
const VALUE_GAP_EM = { label: 1.5, name: 0.8 };
/** Pairs stand at least this many times as far apart as a label and its value. */
const PAIR_SPACING = 1.17;
/** One font size against another, from which it is plainly smaller or larger. */
const SMALLER = 0.88;
const SLIGHTLY_LARGER = 1.05;
const LARGER = 1.12;
/** How far two sizes of one type differ. */
const SAME_TYPE = 0.17;
const LONGEST_LARGE_VALUE_WORDS = 3;
/** "1박 요금" is a label for all its figure. */
const LEADING_COUNT = /^\d\d?[A-Za-z가-힣]{1,2} /;

/** Several words in large type are a title, and "Sale price" over them is a tag. */
const isHeadline = (band: Band, screen: Screen): boolean =>
  sizeIn(band) > LARGER * screen.bodySize &&
  textIn(band.flat()).split(" ").length > LONGEST_LARGE_VALUE_WORDS &&
  !hasValue(textIn(band.flat()));

const areLabels = (band: Band): boolean =>
  band.some(isLabel) &&
  band.every((cell) => isLabel(cell) || namesFact(textIn(cell).replace(LEADING_COUNT, "")));

/** Whether one text is a label, or the name of a thing, over its value. */
function labelsValue(upper: Band, lower: Band, screen: Screen): boolean {
  const [label, value] = [upper.flat(), lower.flat()];
  const growth = sizeIn(lower) / sizeIn(upper);
  if (!isLabel(label) || isListed(textIn(value)) || startsWithLabel(textIn(value))) return false;
  if (namesFact(textIn(label)))
    return growth > SMALLER && !namesFact(textIn(value)) && !isHeadline(lower, screen);
  return (
    !screen.isChat &&
    isOnlyValue(textIn(value)) &&
    growth > SMALLER &&
    sizeIn(upper) < LARGER * screen.bodySize &&
    standsOverBand(upper, lower, VALUE_GAP_EM.name)
  );
}

/** Whether two bands are tiles, each a label over its value or a figure over its caption. */
function areTiles(upper: Band, lower: Band, next: Band | undefined, screen: Screen): boolean {
  if (!standsOverBand(upper, lower, VALUE_GAP_EM.label)) return false;
  if (upper.length === 1) return labelsValue(upper, lower, screen);
  const growth = sizeIn(lower) / sizeIn(upper);
  if (!areLabels(upper)) {
    const areFigures = upper.every((cell) => isBrief(cell) && hasNumber(cell));
    return areFigures && lower.every(isLabel) && growth < SMALLER;
  }
  const headsTable = standsOverBand(lower, next, VALUE_GAP_EM.label) && !areLabels(next);
  // "Shipping  Free" over "Total  $75" is two rows of a table.
  if (headsTable || namesFact(textIn(lower[0] ?? []))) return false;
  return (
    growth > LARGER ||
    upper.every((cell) => namesFact(textIn(cell))) ||
    (lower.every(hasNumber) &&
      (upper.length > 2 || !isWholeFact(lower[0] ?? []) || growth > SLIGHTLY_LARGER))
  );
}

/** From the last line of one band to the first of the next, by their middles, as heights vary. */
function pitchOf(upper: Band | undefined, lower: Band | undefined): number {
  const [last, first] = [upper?.[0]?.at(-1)?.lines.at(-1), lower?.[0]?.[0]?.lines[0]];
  return last && first ? centerY(first) - centerY(last) : Infinity;
}

/** Whether a few words and the phrase under them stand closer to each other than to the rest. */
function isSpacedAsPair(bands: Band[], i: number): boolean {
  const [upper, lower] = [bands[i], bands[i + 1]];
  if (upper?.length !== 1 || !standsOverBand(upper, lower, VALUE_GAP_EM.name)) return false;
  const [label, value] = [upper.flat(), textIn(lower.flat())];
  const around = Math.min(pitchOf(bands[i - 1], upper), pitchOf(lower, bands[i + 2]));
  return (
    around > PAIR_SPACING * pitchOf(upper, lower) &&
    sizeIn(lower) > SMALLER * sizeIn(upper) &&
    isLabel(label) &&
    ![textIn(label), value].some((text) => isListed(text) || endsSentence(text)) &&
    !startsWithLabel(value)
  );
}

/** Small type over a few words is their label, unless it is an account's name or they are a title. */
const isCaptionOf = (label: Band, value: Band, screen: Screen): boolean =>
  !screen.isChat &&
  !textIn(label.flat()).includes("_") &&
  sizeIn(label) < SMALLER * sizeIn(value) &&
  sizeIn(value) < LARGER * screen.bodySize &&
  isBrief(value.flat());

/**
 * The places of the bands that label the band under them: by their words, by smaller type, or as
 * one of several pairs that are spaced alike, of which one has a known label or a figure.
 */
export function findTiles(bands: Band[], screen: Screen): Set<number> {
  const places = bands.slice(1).map((_, i) => i);
  const byWords = new Set(
    places.filter((i) => areTiles(bands[i] as Band, bands[i + 1] as Band, bands[i + 2], screen)),
  );
  const statesFact = (i: number): boolean =>
    byWords.has(i) || (!screen.isChat && hasValue(textIn(bands[i + 1]?.flat() ?? [])));
  const hasCaption = (i: number): boolean =>
    isCaptionOf(bands[i] as Band, bands[i + 1] as Band, screen);
  const isSetAlike = (a: number, b: number): boolean =>
    Math.abs(Math.log(sizeIn(bands[a] as Band) / sizeIn(bands[b] as Band))) < SAME_TYPE;
  const runs = splitBefore(
    places.filter((i) => byWords.has(i) || isSpacedAsPair(bands, i)),
    (i, last) => i !== last + 2 || !isSetAlike(i, last) || !isSetAlike(i + 1, last + 1),
  );
  const paired = runs.filter(
    (run) => run.some(hasCaption) || (run.length > 1 && run.some(statesFact)),
  );
  return new Set([...byWords, ...paired.flat()]);
}
