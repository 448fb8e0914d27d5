import type { Step } from "./networks";
import { NO_FINAL } from "./traineddata";

/** One character, with the first and last step at which the model saw it. */
export interface Spelled {
  text: string;
  first: number;
  last: number;
  chance: number;
}

/** A sequence of letters, as a node in the tree of all that were tried. */
interface Prefix {
  parent: Prefix | null;
  letter: string;
  children: Prefix[];
  /** How readily its last letter is believed. */
  prior: number;
  /** Where the last letter was seen best, how likely it was there, and that path's weight. */
  step: number;
  chance: number;
  weight: number;
}

/** The chances of a prefix with its last letter ended by a blank, and still going on. */
interface Candidate {
  prefix: Prefix;
  ended: number;
  open: number;
}

const BEAM_WIDTH = 6;
/** A step omits chances under a hundredth. */
const UNLISTED_BLANK = 0.002;
const BROKEN_SYLLABLE = 0.02;
const UNUSED_SYLLABLE = 0.05;
/** The 2,350 syllables of KS X 1001, which cover nearly all written Korean. */
const IN_USE = new Set(
  new TextDecoder("euc-kr").decode(
    Uint8Array.from({ length: 2 * 2350 }, (_, i) =>
      i % 2 === 0 ? 0xb0 + Math.floor(i / 188) : 0xa1 + ((i >> 1) % 94),
    ),
  ),
);

export const isInUse = (syllable: string): boolean => IN_USE.has(syllable);

/** 1 for a syllable's initial, 2 for its vowel, 3 for its final, and 0 for any other letter. */
function placeOf(letter: string): number {
  if (letter < "\u1100" || letter > "\u11ff") return 0;
  return letter < "\u1161" ? 1 : letter < NO_FINAL ? 2 : 3;
}

function mayFollow(previous: string, letter: string): boolean {
  const place = placeOf(previous) % 3;
  return place === 0 ? placeOf(letter) <= 1 : placeOf(letter) === place + 1;
}

/**
 * The likeliest text for a model's steps, by CTC prefix search. Tesseract's own search knows only
 * a tenth of Hangul's syllables, and swaps or drops the rest (씻, 썰, 돗); this one spells them all.
 */
export function spell(steps: readonly Step[]): Spelled[] {
  let beam: Candidate[] = [{ prefix: newPrefix(null, ""), ended: 1, open: 0 }];
  steps.forEach((step, at) => (beam = advance(beam, step, at)));

  const letters: Prefix[] = [];
  for (let { prefix } = beam[0]!; prefix.parent; prefix = prefix.parent) letters.push(prefix);
  return compose(letters.reverse());
}

function priorOf(before: Prefix, letter: string): number {
  if (!mayFollow(before.letter, letter)) return BROKEN_SYLLABLE;
  if (placeOf(letter) < 3) return 1;
  const syllable = toSyllable(`${before.parent?.letter}${before.letter}${letter}`);
  return isInUse(syllable) ? 1 : UNUSED_SYLLABLE;
}

const toSyllable = (jamo: string): string => jamo.replace(NO_FINAL, "").normalize("NFC");

const newPrefix = (parent: Prefix | null, letter: string): Prefix => ({
  parent,
  letter,
  children: [],
  prior: parent ? priorOf(parent, letter) : 1,
  step: 0,
  chance: 0,
  weight: 0,
});

function extend(prefix: Prefix, letter: string): Prefix {
  const known = prefix.children.find((child) => child.letter === letter);
  if (known) return known;
  const child = newPrefix(prefix, letter);
  prefix.children.push(child);
  return child;
}

function advance(beam: readonly Candidate[], step: Step, at: number): Candidate[] {
  const next: Candidate[] = [];
  const candidateFor = (prefix: Prefix): Candidate => {
    for (const candidate of next) if (candidate.prefix === prefix) return candidate;
    return next[next.push({ prefix, ended: 0, open: 0 }) - 1]!;
  };
  const see = (prefix: Prefix, before: number, chance: number): void => {
    const weight = before * chance;
    candidateFor(prefix).open += weight;
    if (weight <= prefix.weight) return;
    prefix.step = at;
    prefix.chance = chance;
    prefix.weight = weight;
  };

  const blank = step.find(({ letter }) => letter === "")?.chance ?? UNLISTED_BLANK;
  for (const { prefix, ended, open } of beam) {
    candidateFor(prefix).ended += (ended + open) * blank;
    for (const { letter, chance } of step) {
      if (letter === "") continue;
      const repeats = letter === prefix.letter;
      if (repeats) see(prefix, open, chance);
      const longer = extend(prefix, letter);
      see(longer, (repeats ? ended : ended + open) * longer.prior, chance);
    }
  }

  const kept = next.sort((a, b) => b.ended + b.open - a.ended - a.open).slice(0, BEAM_WIDTH);
  const top = kept[0]!.ended + kept[0]!.open;
  for (const candidate of kept) {
    candidate.ended /= top;
    candidate.open /= top;
  }
  return kept;
}

/** Joins jamo into syllables. What is left of a broken syllable is given no chance. */
function compose(letters: readonly Prefix[]): Spelled[] {
  const characters: Spelled[] = [];
  letters.forEach(({ letter, step, chance }, at) => {
    const open = characters.at(-1);
    if (open && placeOf(letter) > 1 && mayFollow(letters[at - 1]!.letter, letter)) {
      open.text += letter;
      open.last = step;
      open.chance = Math.min(open.chance, chance);
    } else characters.push({ text: letter, first: step, last: step, chance });
  });
  return characters.flatMap((character) => {
    if (placeOf(character.text[0]!) === 0) return [character];
    const text = toSyllable(character.text);
    if (!/^[가-힣]$/.test(text)) return [];
    return [
      { ...character, text, chance: character.chance * (character.text.length === 3 ? 1 : 0.5) },
    ];
  });
}
