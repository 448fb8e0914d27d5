import { type SearchRow, searchRows } from "../../db/repositories/searchRows";
import { toSearchText } from "../../db/search/searchText";
import type { SearchWord } from "../../db/search/searchWord";
import type { Services } from "../services";
import { parseQuery } from "./parseQuery";
import { type Snippet, snippetOf } from "./snippet";

export type SearchResult = Omit<SearchRow, "text"> & { snippet: Snippet };

export interface SearchResults {
  results: SearchResult[];
  /** Whether a higher `limit` would find more. */
  hasMore: boolean;
}

/**
 * Finds the titles, memos and items, in that order, that hold every word of the query. A
 * document's title may supply some of an item's words. Matches of the query as typed come before
 * those of what its last syllable may become.
 */
export async function search({ db }: Services, input: string, limit = 50): Promise<SearchResults> {
  const { typed, unfinished } = parseQuery(input);
  if (typed.length === 0) return { results: [], hasMore: false };

  const find = (words: SearchWord[], most: number): Promise<SearchRow[]> =>
    db.read((sql) => searchRows(sql, words, most));
  const wide = await find(unfinished ?? typed, limit + 1);
  const hasMore = wide.length > limit;
  let exact = unfinished ? wide.filter((row) => holdsAll(row, typed)) : wide;
  // Looser matches may have crowded exact ones out.
  if (hasMore && exact.length < limit) exact = await find(typed, limit);

  const exactIds = new Set(exact.map((row) => row.id));
  const others = wide.filter((row) => !exactIds.has(row.id));
  const results = [...exact, ...others].slice(0, limit).map(({ text, ...row }) => ({
    ...row,
    snippet: snippetOf(text, exactIds.has(row.id) ? typed : (unfinished ?? typed)),
  }));
  return { results, hasMore };
}

function holdsAll({ text, documentTitle }: SearchRow, words: SearchWord[]): boolean {
  const places = [text, documentTitle ?? ""].map(toSearchText);
  return words.flat().every((word) => places.some((place) => place.includes(word.text)));
}
