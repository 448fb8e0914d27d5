import { type Entry, isEdited } from "./entries";
import { findOverlap, type Overlap } from "./findPieces";
import { type CanPair, findTwins } from "./findTwins";

/** How an arriving entry relates to the held ones that have its words. */
export type Match = Overlap | { kind: "twin"; of: Entry };

const NEIGHBOURS_EACH_SIDE = 3;
const LATEST_CUTS = 40;

const isCut = (entry: Entry): boolean => entry.cutAtStart || entry.cutAtEnd;

/** The held entries that stand where an arriving one would, judging by the twins around it. */
function neighboursOf(
  { position }: Entry,
  held: Entry[],
  twinPositions: (number | undefined)[],
): Set<Entry> {
  const reach = NEIGHBOURS_EACH_SIDE;
  const isKnown = (twin: number | undefined): boolean => twin !== undefined;
  // Without a twin, a scroll's first lines can still continue the document's last, or the reverse.
  const isFirst = position < reach;
  const isLast = position >= twinPositions.length - reach;
  const above = twinPositions.slice(Math.max(0, position - reach), position).findLast(isKnown);
  const below = twinPositions.slice(position + 1, position + 1 + reach).find(isKnown);
  return new Set([
    ...(above === undefined ? [] : held.slice(above + 1, above + 1 + reach)),
    ...(below === undefined ? [] : held.slice(Math.max(0, below - reach), below)),
    ...(isFirst ? held.slice(-reach) : []),
    ...(isLast ? held.slice(0, reach) : []),
  ]);
}

/** Edited words are never replaced, so their fuller form stands beside them. A deleted piece takes it along. */
function respectingEdits(overlap: Overlap | null): Overlap | null {
  if (!overlap || overlap.kind === "piece") return overlap;
  const pieces = overlap.kind === "whole" ? [overlap.of, ...overlap.absorbed] : [overlap.of];
  const deleted = pieces.filter(({ item }) => item.deletedAt !== null);
  const [host, ...absorbed] =
    deleted.length > 0 ? deleted.slice(0, 1) : pieces.filter(({ item }) => !isEdited(item));
  if (!host) return null;
  return overlap.kind === "whole" ? { kind: "whole", of: host, absorbed } : overlap;
}

/** The held entries by the pieces of them that screenshots have shown. */
function byKnownPiece(held: Entry[]): Map<string, Entry> {
  const entries = new Map<string, Entry>();
  for (const entry of held) {
    for (const { text } of entry.item.sightings) if (text !== entry.text) entries.set(text, entry);
  }
  return entries;
}

/** What each arriving entry has in common with the held ones. New entries are left out. */
export function matchEntries(
  held: Entry[],
  arriving: Entry[],
  canPair: CanPair,
): Map<Entry, Match> {
  const twins = findTwins(held, arriving, canPair);
  const twinPositions = arriving.map((entry) => twins.get(entry)?.position);
  const taken = new Set(twins.values());
  const absorbed = new Set<Entry>();
  const cuts = held.filter((entry) => isCut(entry) && !taken.has(entry)).slice(-LATEST_CUTS);
  const knownPieces = byKnownPiece(held);

  const overlapOf = (entry: Entry): Overlap | null => {
    const known = knownPieces.get(entry.text);
    if (known && !absorbed.has(known) && canPair(known, entry)) return { kind: "piece", of: known };
    const neighbours = neighboursOf(entry, held, twinPositions);
    const candidates = [...new Set([...neighbours, ...(isCut(entry) ? held : cuts)])];
    const free = candidates.filter((other) => !taken.has(other) && canPair(other, entry));
    return respectingEdits(findOverlap(entry, free, neighbours));
  };

  const matches = new Map<Entry, Match>();
  for (const entry of arriving) {
    const twin = twins.get(entry);
    const match: Match | null = twin
      ? { kind: "twin", of: twin }
      : isEdited(entry.item)
        ? null
        : overlapOf(entry);
    if (!match) continue;
    matches.set(entry, match);
    if (match.kind !== "piece") taken.add(match.of);
    for (const piece of match.kind === "whole" ? match.absorbed : []) {
      taken.add(piece);
      absorbed.add(piece);
    }
  }
  return matches;
}
