import { toSearchText } from "../../db/search/searchText";
import type { SearchWord } from "../../db/search/searchWord";
import { continuationsOf } from "./halfTyped";

/** A longer query is searched by its beginning, which finds all that the whole would. */
const MAX_QUERY_LENGTH = 200;
/** A ten-key Korean keyboard shows these while it builds a vowel. */
const VOWEL_STROKES = /[\u318d\u119e\u11a2]+$/;

export interface Query {
  /** The words as they stand. */
  typed: SearchWord[];
  /** The same, with what the last syllable may become. Null if typing cannot change it. */
  unfinished: SearchWord[] | null;
}

export function parseQuery(input: string): Query {
  const characters = [...input.normalize("NFC").replace(VOWEL_STROKES, "")];
  const query = characters.slice(0, MAX_QUERY_LENGTH).join("");
  const words = query.split(/\s+/).map(toSearchText).filter(Boolean);
  const typed = words.map((text) => [{ text }]);

  const continuations = continuationsOf(query.slice(-1));
  if (continuations.length === 0) return { typed, unfinished: null };
  const stem = toSearchText(query.slice(0, -1).split(/\s+/).at(-1) ?? "");
  const lastWord = continuations.map((ending) => ({ ...ending, text: stem + ending.text }));
  return { typed, unfinished: [...typed.slice(0, -1), lastWord] };
}
