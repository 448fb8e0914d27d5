import { splitBefore } from "../lists";
import { endsSentence } from "../sentences/grammar";
import { type Columns, findColumns, type Fullness, isWide, measureFullness } from "./columns";
import type { Line, Row, Screen } from "./model";
import {
  findNeighbours,
  type NeighboursOf,
  pitchBetween,
  shareCenter,
  shareLeftEdge,
} from "./neighbours";
import { findStacks, hangsUnder } from "./stacks";
import { continuesParagraph, PRICE } from "./wraps";

/** A pitch this many times another sets two paragraphs apart. */
const LOOSE_PITCH = 1.2;
/** The entries of a list stand this many times as far apart as the lines of one. */
const LIST_PITCH = 1.15;
/** The pitch of wrapped lines on a page that has none to measure. */
const DEFAULT_PITCH_EM = 1.55;
/** Against the body's size: type as large as a poster's. */
const DISPLAY_SIZE = 1.3;
/** How many lines a sentence that is broken by hand may still run. */
const HAND_BROKEN_LINES = 3;
const PRODUCT_NAME_LINES = 3;

const pitchesIn = (stack: Line[]): number[] =>
  stack.slice(1).map((below, i) => pitchBetween(stack[i] as Line, below));

/** The median pitch under long lines that end no sentence. */
function findUsualPitch(stacks: Line[][]): number {
  const isProse = (line?: Line): boolean =>
    line !== undefined && isWide(line) && !endsSentence(line.text);
  const pitches = stacks
    .flatMap((stack) => pitchesIn(stack).filter((_, i) => isProse(stack[i])))
    .sort((a, b) => a - b);
  return pitches[Math.floor(pitches.length / 2)] ?? DEFAULT_PITCH_EM;
}

/** Whether two lines each have a cell on one side. A second column of prose is no cell. */
function bothHaveCells(opening: Line, above: Line, below: Line, of: NeighboursOf): boolean {
  return (["left", "right"] as const).some((side) => {
    const upper = of(above)[side] ?? of(opening)[side];
    return upper && of(below)[side] && !(isWide(upper) && isWide(above));
  });
}

/** How many of a block's lines are a product's name, with its price as the next line. */
function linesOverPrice(stack: Line[], neighboursOf: NeighboursOf): number {
  const lines = [...stack, neighboursOf(stack.at(-1) as Line).below].slice(
    0,
    PRODUCT_NAME_LINES + 1,
  );
  return lines.findIndex(
    (line) => line && shareLeftEdge(stack[0] as Line, line) && PRICE.test(line.text),
  );
}

function splitStack(
  stack: Line[],
  fullness: Fullness[],
  columns: Columns,
  usualPitch: number,
): Line[][] {
  const [first] = stack as [Line];
  const isCenteredBlock =
    stack.every((line) => shareCenter(first, line)) &&
    stack.some((line) => !shareLeftEdge(first, line));
  const overPrice = linesOverPrice(stack, columns.neighboursOf);
  const pitches = pitchesIn(stack);
  const closes = stack.map((line) => endsSentence(line.text));
  const closesLater = stack.map((line, i) => closes[i] || /[a-z가-힣][.!?] /.test(line.text));
  for (let i = stack.length - 2; i >= 0; i--) {
    closesLater[i] ||= fullness[i] !== "none" && closesLater[i + 1] === true;
  }
  const isHardBreak = (i: number): boolean =>
    i < stack.length - 1 && fullness[i] === "none" && !closes[i];

  let i = -1;
  return splitBefore(stack, (below, above, paragraph) => {
    i++;
    const [opening = above] = paragraph;
    const pitch = pitchBetween(above, below);
    const nearPitches = [pitches[i - 1], pitches[i + 1]].filter((other) => other !== undefined);
    return !continuesParagraph({
      above,
      below,
      opening,
      fullness: fullness[i] ?? "none",
      isChat: columns.screen.isChat,
      isCentered: isCenteredBlock || (shareCenter(above, below) && !shareLeftEdge(above, below)),
      isLoose: pitch > LOOSE_PITCH * ((above !== opening && pitches[i - 1]) || usualPitch),
      isTight: nearPitches.length > 0 && nearPitches.every((other) => other > LIST_PITCH * pitch),
      isDisplay: Math.min(above.size, below.size) > DISPLAY_SIZE * columns.screen.bodySize,
      hangs: hangsUnder(opening, below) && !shareCenter(above, below),
      bothHaveCells: bothHaveCells(opening, above, below, columns.neighboursOf),
      isInList: (above === opening && isHardBreak(i - 1)) || isHardBreak(i + 1),
      standsOverPrice: i + 1 < overPrice,
      isWholeBlock: stack.length === 2,
      sentenceEndsLater: closesLater[i + 1] === true,
      sentenceEndsSoon: closes.slice(i + 1, i + 1 + HAND_BROKEN_LINES).includes(true),
    });
  });
}

/** Groups each line with those that it wrapped into. */
export function findParagraphs(rows: Row[], screen: Screen): Line[][] {
  const neighboursOf = findNeighbours(rows);
  const stacks = findStacks(rows, neighboursOf);
  const columns = findColumns(rows.flat(), neighboursOf, screen);
  const usualPitch = findUsualPitch(stacks);
  const fullness = measureFullness(stacks, columns);
  return stacks.flatMap((stack, i) => splitStack(stack, fullness[i] ?? [], columns, usualPitch));
}
