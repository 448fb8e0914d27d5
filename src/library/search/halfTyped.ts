import { assemble, canBeChoseong, combineCharacter, disassemble, hasBatchim } from "es-hangul";

import { toSearchText } from "../../db/search/searchText";
import {
  type Spelling,
  type SyllableRange,
  SYLLABLES_PER_INITIAL,
  SYLLABLES_PER_VOWEL,
} from "../../db/search/searchWord";

/** From 고 to 굏: ㅗ may become three other vowels. */
const FURTHEST_GROWTH = 4 * SYLLABLES_PER_VOWEL - 1;

const shifted = (syllable: string, by: number): string =>
  String.fromCharCode(syllable.charCodeAt(0) + by);

/**
 * What a Hangul letter or syllable is, or may become as typing goes on. On the way to 마감 the
 * field shows ㅁ, 마, 막 and 마가: 막 may grow into 맋, or hand its last letter to the next syllable.
 */
export function continuationsOf(character: string): Spelling[] {
  if (canBeChoseong(character))
    return [{ text: toSearchText(character) }, { text: "", next: withInitial(character) }];
  if (!/[가-힣]/.test(character)) return [];
  const grown = { text: "", next: grownFrom(character) };
  if (!hasBatchim(character)) return [grown];
  const letters = [...disassemble(character)];
  const handedOn = letters.pop()!;
  return [grown, { text: assemble(letters), next: withInitial(handedOn) }];
}

// Unicode orders syllables by their letters, so those with one beginning form a range.

function withInitial(consonant: string): SyllableRange {
  const first = combineCharacter(consonant, "ㅏ");
  return { first, last: shifted(first, SYLLABLES_PER_INITIAL - 1) };
}

function grownFrom(first: string): SyllableRange {
  const letters = disassemble(first);
  let reach = FURTHEST_GROWTH;
  while (!disassemble(shifted(first, reach)).startsWith(letters)) reach -= 1;
  return { first, last: shifted(first, reach) };
}
