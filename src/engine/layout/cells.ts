import { endsSentence } from "../sentences/grammar";
import type { Band, Cell } from "./bands";
import { hasValue, isOnlyValue } from "./labels";
import type { Paragraph } from "./model";
import { standsOver } from "./tables";

const LONGEST_LABEL_WORDS = 5;
/** An icon before a label shifts it by up to this. */
const ICON_WIDTH_EM = 2.2;
const COUNTED_THING = /^[\d½⅓⅔¼¾][\d½⅓⅔¼¾./]* [a-z]{3}/;

export const textIn = (cell: Cell): string => cell.map((paragraph) => paragraph.text).join(" ");
export const sizeIn = (band: Band): number =>
  band.reduce((sum, cell) => sum + (cell[0] as Paragraph).size, 0) / band.length;
export const hasNumber = (cell: Cell): boolean => /\d/.test(textIn(cell));
export const isBrief = (cell: Cell): boolean =>
  textIn(cell).split(" ").length <= LONGEST_LABEL_WORDS && !endsSentence(textIn(cell));
export const isLabel = (cell: Cell): boolean =>
  isBrief(cell) && /\p{L}/u.test(textIn(cell)) && !hasValue(textIn(cell));
export const isWholeFact = (cell: Cell): boolean =>
  COUNTED_THING.test(textIn(cell)) || (hasNumber(cell) && !isOnlyValue(textIn(cell)));

export const standsOverBand = (
  upper: Band,
  lower: Band | undefined,
  gapEm: number,
): lower is Band =>
  lower?.length === upper.length &&
  upper.every((cell, i) => {
    const [label, value] = [cell.at(-1) as Paragraph, lower[i]?.[0] as Paragraph];
    const afterIcon = label.x > value.x && label.x - value.x < ICON_WIDTH_EM * label.size;
    return standsOver(afterIcon ? { ...label, x: value.x } : label, value, gapEm);
  });
