import { bottom, right } from "../geometry";
import { entryOf } from "../layout/entries";
import type { Entry, Token } from "../layout/model";
import { hangsUnder } from "../layout/stacks";
import { endsSentence } from "../sentences/grammar";
import { type Marker, markerOf, partAt } from "./markers";

/** The rest of a step stands at most this far under its last line. */
const STEP_GAP_EM = 1.1;
/** A number on a line of its own stands at most this far over its text. */
const BADGE_GAP_EM = 2.5;
const BADGE_SPACE_EM = 0.65;
const SHORTEST_STEP_WORDS = 3;

export interface Step {
  number: number;
  list: number;
  marker: Token[];
  words: Token[];
}

/** An entry, with its number if it is a step. */
export interface Unit {
  entry: Entry;
  step: Step | null;
}

type Numbered = Extract<Marker, { number: number }>;

function numberOf(entry: Entry): Numbered | null {
  const marker = markerOf(entry.text);
  return marker && marker.kind !== "bullet" ? marker : null;
}

const isOnlyNumber = (entry: Entry): boolean => numberOf(entry)?.length === entry.text.length;
const gapBetween = (above: Entry, below: Entry): number => (below.y - bottom(above)) / below.size;

/** Joins a number on a line of its own with the text under it. */
function joinBadges(entries: Entry[]): Entry[] {
  const joined: Entry[] = [];
  for (const entry of entries) {
    const last = joined.at(-1);
    const isLed =
      last &&
      isOnlyNumber(last) &&
      !isOnlyNumber(entry) &&
      numberOf(entry)?.kind !== "step" &&
      (numberOf(last)?.kind === "step" || /^0\d/.test(last.text)) &&
      gapBetween(last, entry) < BADGE_GAP_EM;
    if (isLed) joined[joined.length - 1] = entryOf([...last.cells, ...entry.cells]);
    else joined.push(entry);
  }
  return joined;
}

/** Whether a number stands in a column of its own beside a sentence, or further from it than a space. */
function isSetApart({ cells, tokens: [number, word], size, text }: Entry): boolean {
  const lines = cells.flatMap((cell) => cell.lines);
  const [first, second] = lines;
  if (!number || !word || !(endsSentence(text) || lines.length > cells.length || text.length > 18))
    return false;
  return (
    word.x - right(number) > BADGE_SPACE_EM * size ||
    Boolean(first && second && hangsUnder(first, second))
  );
}

/** A bare number leads a step if an instruction follows it, and it is a badge or one of a run. */
function findBareSteps(entries: Entry[]): Set<Entry> {
  const candidates = entries.filter((entry) => {
    const words = entry.tokens.slice(1);
    const isWorded =
      words.length >= SHORTEST_STEP_WORDS ||
      (entry.cells.length > 1 && !/\d/.test(entry.text.slice(2)));
    return (
      numberOf(entry)?.kind === "bare" &&
      isWorded &&
      /^[A-Z가-힣]|^\d+\S*[가-힣]/.test(words[0]?.text ?? "")
    );
  });
  const follows = (a: Entry | undefined, b: Entry | undefined): boolean =>
    Boolean(
      a &&
      b &&
      Math.abs(a.x - b.x) < a.size &&
      Number.parseInt(b.text) - Number.parseInt(a.text) === 1,
    );
  return new Set(
    candidates.filter(
      (entry, i) =>
        entry.text.startsWith("0") ||
        follows(candidates[i - 1], entry) ||
        follows(entry, candidates[i + 1]) ||
        (entry.tokens.length > SHORTEST_STEP_WORDS + 1 && isSetApart(entry)),
    ),
  );
}

/** Whether an entry without a number is more of the step above, being indented as its text is. */
function extendsStep({ entry: above, step }: Unit, entry: Entry): boolean {
  const [marker, word] = [step?.marker[0], step?.words[0]];
  if (!marker || !word || entry.cells.length > 1 || markerOf(entry.text)?.kind === "bullet")
    return false;
  return (
    word.x - marker.x > entry.size * 0.7 &&
    Math.abs(entry.x - word.x) < entry.size / 2 &&
    gapBetween(above, entry) < STEP_GAP_EM
  );
}

/** Finds the numbered steps, each with all of its text, and tells their lists apart. */
export function findSteps(allEntries: Entry[]): Unit[] {
  const entries = joinBadges(allEntries);
  const bareSteps = findBareSteps(entries);
  const units: Unit[] = [];
  let [list, lastNumber] = [-1, Infinity];
  for (const entry of entries) {
    const marker = numberOf(entry);
    const last = units.at(-1);
    if (marker && !isOnlyNumber(entry) && (marker.kind === "step" || bareSteps.has(entry))) {
      if (marker.number <= lastNumber) list++;
      lastNumber = marker.number;
      const [head, words] = partAt(entry.tokens, marker.length);
      units.push({ entry, step: { number: marker.number, list, marker: head, words } });
    } else if (last?.step && extendsStep(last, entry)) {
      for (const token of entry.tokens) last.step.words.push(token);
      last.entry = { ...last.entry, h: bottom(entry) - last.entry.y };
    } else units.push({ entry, step: null });
  }
  return units;
}
