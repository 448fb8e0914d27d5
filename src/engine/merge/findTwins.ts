import { addTo } from "../lists";
import type { Entry } from "./entries";
import { isMisreadOf } from "./wording";

export type CanPair = (held: Entry, arriving: Entry) => boolean;

const MOST_CANDIDATES = 16;
// A misread sentence is looked up by either end, among the latest entries that share it.
const END_LENGTH = 5;
// In fewer letters one letter can be the whole point, as in 배추 and 부추, so the place must agree too.
const SHORTEST_ANYWHERE = 20;

const endsOf = ({ key }: Entry): string[] => [
  `${key.slice(0, END_LENGTH)}…`,
  `…${key.slice(-END_LENGTH)}`,
];

const areOneStep = ({ item: a }: Entry, { item: b }: Entry): boolean =>
  a.stepNumber === null || b.stepNumber === null || a.stepNumber === b.stepNumber;

/** Pairs each arriving entry with the held one that has the same words, each held entry at most once. */
export function findTwins(held: Entry[], arriving: Entry[], canPair: CanPair): Map<Entry, Entry> {
  const index = new Map<string, Entry[]>(
    arriving.flatMap((entry) => [entry.key, ...endsOf(entry)].map((key) => [key, []])),
  );
  for (const entry of held) {
    for (const key of [entry.key, ...endsOf(entry)]) if (index.has(key)) addTo(index, key, entry);
  }

  const twins = new Map<Entry, Entry>();
  const taken = new Set<Entry>();
  const pairAll = (candidatesOf: (entry: Entry) => Entry[]): void => {
    for (const entry of arriving) {
      if (twins.has(entry)) continue;
      const twin = candidatesOf(entry).find(
        (other) => !taken.has(other) && areOneStep(entry, other) && canPair(other, entry),
      );
      if (!twin) continue;
      twins.set(entry, twin);
      taken.add(twin);
    }
  };
  const sameWords = (entry: Entry): Entry[] => {
    const entries = index.get(entry.key) ?? [];
    while (entries[0] && taken.has(entries[0])) entries.shift();
    return entries.slice(0, MOST_CANDIDATES);
  };
  pairAll((entry) =>
    sameWords(entry).filter((other) => other.item.stepNumber === entry.item.stepNumber),
  );
  pairAll(sameWords);
  const inSamePlace = (entry: Entry): Entry[] =>
    [1, -1].flatMap((step) => {
      const beside = arriving[entry.position - step];
      return held[((beside && twins.get(beside))?.position ?? Number.NaN) + step] ?? [];
    });
  const withSameEnd = (entry: Entry): Entry[] =>
    entry.key.normalize("NFD").length < SHORTEST_ANYWHERE
      ? []
      : endsOf(entry).flatMap((end) => index.get(end)?.slice(-MOST_CANDIDATES) ?? []);
  pairAll((entry) =>
    [...inSamePlace(entry), ...withSameEnd(entry)].filter(
      (other) => !taken.has(other) && isMisreadOf(entry, other),
    ),
  );
  return twins;
}
