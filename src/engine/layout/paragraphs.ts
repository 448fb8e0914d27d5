import { enclose, right } from "../geometry";
import { endsSentence } from "../sentences/grammar";
import { joinLines } from "../sentences/joinLines";
import type { Box } from "../types";
import { findColumnEdges, isCentered, marginOf, widthWithNextWord } from "./columns";
import { bodySizeOf, splitBefore } from "./lines";
import type { Line, Paragraph, Row, Screen } from "./model";
import {
  findNeighbours,
  type NeighboursOf,
  pitchBetween,
  shareCenter,
  shareLeftEdge,
  shareRightEdge,
} from "./neighbours";
import { findStacks, hangsUnder } from "./stacks";
import { textOf } from "./tokens";
import { continuesParagraph, type Fullness } from "./wraps";

/** A pitch this many times the usual one sets two paragraphs apart. */
const LOOSE_PITCH = 1.2;
const USUAL_PITCH_EM = 1.55;
const DISPLAY_SIZE = 1.35;
const CELL_PADDING_EM = 2;
const SOON_LINES = 3;
/** Text narrower than this does not wrap unless something beside it makes it. */
const NARROWEST_COLUMN_EM = 9;

interface Layout {
  screen: Screen;
  neighboursOf: NeighboursOf;
  columnEdgeOf: (line: Line) => number;
  usualPitch: number;
}

/** The pitch of the page's wrapped prose: the lower third among long lines without an ending. */
function findUsualPitch(stacks: Line[][], screen: Screen): number {
  const pitches = stacks
    .flatMap((stack) =>
      stack.slice(1).flatMap((below, i) => {
        const above = stack[i] as Line;
        const isProse = above.w > screen.width / 2 && !endsSentence(above.text);
        return isProse ? [pitchBetween(above, below)] : [];
      }),
    )
    .sort((a, b) => a - b);
  return pitches[Math.floor(pitches.length / 2)] ?? USUAL_PITCH_EM;
}

function fullnessOf(
  above: Line,
  below: Line,
  block: Box,
  nextCellX: number,
  layout: Layout,
): Fullness {
  const width = widthWithNextWord(above, below);
  const isRagged =
    !shareLeftEdge(above, below) && (shareCenter(above, below) || shareRightEdge(above, below));
  const reach = (isRagged && !hangsUnder(above, below) ? block.x : above.x) + width;
  if (reach < right(block)) return "none";
  const { left } = layout.neighboursOf(above);
  const isWide = width > NARROWEST_COLUMN_EM * above.size;
  if (
    reach > nextCellX - CELL_PADDING_EM * above.size &&
    (isWide || !layout.neighboursOf(below).right)
  )
    return "margin";
  if (isRagged && isCentered(above, layout.screen))
    return width > 0.8 * layout.screen.width ? "margin" : "block";
  if (reach > marginOf(above, layout.screen) && (left || isWide)) return "margin";
  return reach > layout.columnEdgeOf(above) && isWide ? "column" : "block";
}

function splitStack(stack: Line[], layout: Layout): Line[][] {
  const block = enclose(stack);
  let nextCellX = Infinity;
  const fullness = stack.map((line, i) => {
    const below = stack[i + 1];
    const next = layout.neighboursOf(line).right;
    if (next || right(line) > nextCellX) nextCellX = next?.x ?? Infinity;
    return below ? fullnessOf(line, below, block, nextCellX, layout) : "none";
  });
  const endsLater: boolean[] = stack.map(() => false);
  for (let i = stack.length - 1; i >= 0; i--) {
    const { text } = stack[i] as Line;
    endsLater[i] =
      endsSentence(text) ||
      /[a-z가-힣][.!?] /.test(text) ||
      (fullness[i] !== "none" && endsLater[i + 1] === true);
  }
  const isHardBreak = (i: number): boolean =>
    i < stack.length - 1 && fullness[i] === "none" && !endsSentence((stack[i] as Line).text);

  const pitches = stack.slice(1).map((below, i) => pitchBetween(stack[i] as Line, below));
  let i = -1;
  return splitBefore(stack, (below, above, paragraph) => {
    i++;
    const opening = paragraph[0] as Line;
    const pitch = pitchBetween(above, below);
    const ownPitch =
      paragraph.length > 1 ? pitchBetween(paragraph.at(-2) as Line, above) : layout.usualPitch;
    const [upper, lower, first] = [above, below, opening].map(layout.neighboursOf);
    return !continuesParagraph({
      above,
      below,
      opening,
      fullness: fullness[i] as Fullness,
      isCentered: shareCenter(above, below) && !shareLeftEdge(above, below),
      isLoose: pitch > LOOSE_PITCH * ownPitch,
      isTight:
        [pitches[i - 1], pitches[i + 1]].some((other) => other !== undefined) &&
        [pitches[i - 1], pitches[i + 1]].every((other = Infinity) => other > LOOSE_PITCH * pitch),
      isDisplay: Math.min(above.size, below.size) > DISPLAY_SIZE * layout.screen.bodySize,
      sentenceEndsSoon: stack
        .slice(i + 1, i + 1 + SOON_LINES)
        .some((line) => endsSentence(line.text)),
      hangs: hangsUnder(opening, below) && !shareCenter(above, below),
      bothHaveCells: Boolean(
        ((upper?.left ?? first?.left) && lower?.left) ||
        ((upper?.right ?? first?.right) && lower?.right),
      ),
      isInList: (i > 0 && above === opening && isHardBreak(i - 1)) || isHardBreak(i + 1),
      sentenceEndsLater: endsLater[i + 1] === true,
    });
  });
}

/** Joins each line with those that it wrapped into. */
export function findParagraphs(rows: Row[], screen: Screen): Paragraph[] {
  const lines = rows.flat();
  const neighboursOf = findNeighbours(rows);
  const stacks = findStacks(rows, neighboursOf);
  const layout = {
    screen,
    neighboursOf,
    columnEdgeOf: findColumnEdges(lines, screen),
    usualPitch: findUsualPitch(stacks, screen),
  };
  const groups = stacks.flatMap((stack) => splitStack(stack, layout));
  const tokens = joinLines(groups);
  return groups.map((group, i) => {
    const own = tokens[i] ?? [];
    return {
      ...enclose(group),
      lines: group,
      tokens: own,
      text: textOf(own),
      size: bodySizeOf(group),
    };
  });
}
