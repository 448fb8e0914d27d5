import { assemble, canBeChoseong, combineCharacter, disassemble, hasBatchim } from "es-hangul";

import type { Spelling } from "../../db/repositories/searchRows";

const SYLLABLES_PER_INITIAL = 588;

/**
 * What a Hangul letter or syllable may yet become as typing goes on. On the way to 마감 the field
 * shows ㅁ, 마, 막 and 마가: 막 may grow into 맋, or hand its last letter to the next syllable.
 */
export function continuationsOf(character: string): Spelling[] {
  if (!/[ㄱ-ㅎ가-힣]/.test(character)) return [];
  const letters = [...disassemble(character)];
  const grown = syllablesStartingWith(letters);
  const continuations = grown ? [{ text: "", next: grown }] : [];
  const handedOn = hasBatchim(character) && syllablesStartingWith(letters.slice(-1));
  return handedOn
    ? [...continuations, { text: assemble(letters.slice(0, -1)), next: handedOn }]
    : continuations;
}

/** Unicode orders syllables by their letters, so those with one beginning form a range. */
function syllablesStartingWith(letters: string[]): Spelling["next"] {
  const [initial = ""] = letters;
  if (!canBeChoseong(initial)) return undefined;
  const start = combineCharacter(initial, "ㅏ").charCodeAt(0);
  const beginning = letters.join("");
  const syllables = Array.from({ length: SYLLABLES_PER_INITIAL }, (_, offset) =>
    String.fromCharCode(start + offset),
  ).filter((syllable) => disassemble(syllable).startsWith(beginning));
  const [first, last] = [syllables[0], syllables.at(-1)];
  return first && last ? { first, last } : undefined;
}
