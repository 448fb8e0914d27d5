import { bottom, centerY, right } from "../geometry";
import { isCentered } from "../layout/columns";
import { hasValue } from "../layout/labels";
import type { Line, Row, Screen } from "../layout/model";
import { isInColumnOf } from "../layout/neighbours";
import { splitBefore } from "../lists";
import { endsSentence } from "../sentences/grammar";
import type { Context } from "./context";
import { isLabelLike } from "./wording/phrases";

/** Against the body's size. */
const PICTURE_TEXT = 0.65;
/** The size of its names is a share of the span, at most. */
const MAP = { size: 0.034, fewestNames: 4, fewestInChat: 10, scatteredShare: 0.5 };
const LEVEL_EM = 0.12;
const GARBLED_TOKENS = 5;
/** A line this near to the image's edge may be cut by it. */
const EDGE_EM = 0.2;

/** Shapes inside words, as where text shows through a bar. */
const BLOTTED = /[a-z][■●][a-z].{0,40}[■●]/;
const MIXED_SCRIPTS = /[a-z][가-힣]|[가-힣][a-z]/i;

/** Single Korean and Latin letters in a jumble. */
const isJumbled = ({ text, tokens }: Line): boolean =>
  tokens.length >= GARBLED_TOKENS &&
  /[가-힣]/.test(text) &&
  /[A-Zㄱ-ㅣ]/.test(text) &&
  !/\d\d|[가-힣]{2}|[a-z]{3}/i.test(text);

/** The halves of letters at the image's edge, which are read as bits of both scripts. */
const isHalved = (line: Line, screen: Screen): boolean =>
  Math.min(line.y, screen.height - bottom(line)) < EDGE_EM * line.size &&
  MIXED_SCRIPTS.test(line.text) &&
  !/[가-힣]{3}/.test(line.text) &&
  !hasValue(line.text);

/** Half-hidden lines, whose words the recognizer made up. */
export const findGarbled = (rows: Row[], { screen }: Context): Line[] =>
  rows
    .flat()
    .filter((line) => BLOTTED.test(line.text) || isJumbled(line) || isHalved(line, screen));

function isInPicture(line: Line, { screen, neighboursOf }: Context): boolean {
  const { text, size } = line;
  if (
    size > Math.min(PICTURE_TEXT * screen.bodySize, MAP.size * screen.span) ||
    isCentered(line, screen)
  )
    return false;
  if (!isLabelLike(text) || endsSentence(text) || /[\d@#]/.test(text)) return false;
  const { above, below, left } = neighboursOf(line);
  const followsText =
    left !== undefined && (/\d/.test(left.text) || line.x - right(left) < screen.bodySize);
  return !followsText && ![above, below].some((other) => other && isInColumnOf(other, line));
}

/** Text that was laid out is in a column with a line near it, or level with its neighbour. */
function isLaidOut(line: Line, { neighboursOf }: Context): boolean {
  const { above, below, left, right: next } = neighboursOf(line);
  return (
    [above, below].some((other) => other && isInColumnOf(other, line)) ||
    [left, next].some(
      (other) => other && Math.abs(centerY(other) - centerY(line)) < LEVEL_EM * line.size,
    )
  );
}

/** Runs of rows that hold only small names, most of them scattered. */
function findMapNames(rows: Row[], context: Context): Line[] {
  const isName = ({ text, size }: Line): boolean =>
    size < MAP.size * context.screen.span &&
    isLabelLike(text) &&
    !endsSentence(text) &&
    !/\d{3}|[@#]/.test(text) &&
    !hasValue(text);
  return splitBefore(rows, (row) => !row.some(isName)).flatMap((run) => {
    const names = run.flat().filter(isName);
    const scattered = names.filter((line) => !isLaidOut(line, context)).length;
    return scattered >= (context.screen.isChat ? MAP.fewestInChat : MAP.fewestNames) &&
      scattered > MAP.scatteredShare * run.flat().length
      ? names
      : [];
  });
}

/** Words in a photo or on a map, which are small and in line with nothing. */
export const findPictureText = (rows: Row[], context: Context): Line[] => [
  ...rows.flat().filter((line) => isInPicture(line, context)),
  ...findMapNames(rows, context),
];
