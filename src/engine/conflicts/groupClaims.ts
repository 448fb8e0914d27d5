import type { Item } from "../types";
import { compareValues } from "../values/compareValues";
import { type Claim, shareSource } from "./claims";
import { type Link, linkOf } from "./links";
import type { Sources } from "./sources";

// A claim meets only so many earlier ones, which keeps a long document linear.
const RIVALS_OF_FAMILY = 16;
const RIVALS_OF_LABEL = 6;

export const differ = (a: Claim, b: Claim): boolean =>
  compareValues(a.value, b.value) === "different";

function takeRecent(
  lists: Map<string, Claim[]>,
  key: string,
  claim: Claim,
  count: number,
): Claim[] {
  const list = lists.get(key) ?? [];
  const recent = list.slice(-count);
  list.push(claim);
  lists.set(key, list);
  return recent;
}

function linksBetween(claims: Claim[], sources: Sources): Link[] {
  const links: Link[] = [];
  const earlier = new Map<string, Claim[]>();
  for (const b of claims) {
    const rivals = new Set([
      ...takeRecent(earlier, b.family, b, RIVALS_OF_FAMILY),
      ...takeRecent(earlier, `${b.family} ${b.label}`, b, RIVALS_OF_LABEL),
    ]);
    for (const a of rivals) {
      const link = linkOf(a, b, sources);
      if (link) links.push(link);
    }
  }
  return links;
}

/** Of rivals that are not one thing, a claim disputes only its best match, and none if two fit alike. */
function bestMatches(links: Link[]): Link[] {
  const linksOf = new Map<Claim, Map<Claim, Link>>();
  for (const link of links) {
    linksOf.set(link.a, (linksOf.get(link.a) ?? new Map<Claim, Link>()).set(link.b, link));
    linksOf.set(link.b, (linksOf.get(link.b) ?? new Map<Claim, Link>()).set(link.a, link));
  }
  function isOutdone(claim: Claim, match: Claim, points: number): boolean {
    const matchLinks = linksOf.get(match);
    for (const [rival, link] of linksOf.get(claim) ?? []) {
      if (link.agrees || link.points < points || rival === match || matchLinks?.has(rival))
        continue;
      if (shareSource(rival, match) && differ(rival, match)) return true;
      // Several sources may dispute one row, but a remark is about one thing.
      if (link.points > points && !claim.statement.isRow) return true;
    }
    return false;
  }
  return links.filter(
    ({ a, b, agrees, points }) =>
      agrees || points === Infinity || !(isOutdone(a, b, points) || isOutdone(b, a, points)),
  );
}

/** An item has one mark, so it stays in the surest of its conflicts. */
function withEachItemOnce(groups: Claim[][]): Claim[][] {
  const taken = new Set<Item>();
  return groups.flatMap((group) => {
    const free = [...new Map(group.map((claim) => [claim.item, claim])).values()].filter(
      ({ item }) => !taken.has(item),
    );
    const sample = free.slice(0, RIVALS_OF_FAMILY);
    if (!free.some((claim) => sample.some((other) => differ(claim, other)))) return [];
    for (const { item } of free) taken.add(item);
    return [free];
  });
}

/** One screenshot's list holds several things, so a group takes only one of its entries. */
function mixLists(these: Claim[], those: Claim[]): boolean {
  const [few, many] = these.length < those.length ? [these, those] : [those, these];
  const recent = many.slice(-RIVALS_OF_FAMILY);
  return few.some(
    (a) => !a.isChange && recent.some((b) => !b.isChange && shareSource(a, b) && differ(a, b)),
  );
}

/** The sets of claims that give different values for one thing. The surest links are made first. */
export function groupClaims(claims: Claim[], sources: Sources): Claim[][] {
  const groups = new Map(claims.map((claim) => [claim, [claim]]));
  const links = bestMatches(linksBetween(claims, sources));
  links.sort(
    (x, y) =>
      Number(y.agrees) - Number(x.agrees) ||
      Number(y.points > x.points) - Number(y.points < x.points),
  );
  const disputed: Claim[] = [];
  for (const { a, b, agrees, points } of links) {
    const [these = [], those = []] = [groups.get(a), groups.get(b)];
    if (these !== those) {
      if (points !== Infinity && !shareSource(a, b) && mixLists(these, those)) continue;
      const [smaller, larger] = these.length < those.length ? [these, those] : [those, these];
      for (const claim of smaller) {
        larger.push(claim);
        groups.set(claim, larger);
      }
    }
    if (!agrees) disputed.push(a);
  }
  return withEachItemOnce([...new Set(disputed.map((claim) => groups.get(claim) ?? []))]);
}
