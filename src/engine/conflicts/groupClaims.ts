import { compareValues, familyOf } from "../values/compareValues";
import { type Claim, shareSource } from "./claims";
import { type Link, linkOf } from "./links";
import type { Sources } from "./sources";

// A claim meets only so many earlier ones, which keeps a long document linear.
const RIVALS_OF_FAMILY = 16;
const RIVALS_OF_LABEL = 6;

export const differ = (a: Claim, b: Claim): boolean =>
  (compareValues(a.value, b.value) ?? "same") !== "same";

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
    const family = familyOf(b.value);
    const rivals = new Set([
      ...takeRecent(earlier, family, b, RIVALS_OF_FAMILY),
      ...takeRecent(earlier, `${family} ${b.item.label}`, b, RIVALS_OF_LABEL),
    ]);
    for (const a of rivals) {
      const link = linkOf(a, b, sources);
      if (link) links.push(link);
    }
  }
  return links;
}

/** Drops the links of a claim that fits several entries of one list equally well. */
function withoutDoubts(links: Link[]): Link[] {
  const firstLinks = new Map<string, Link>();
  const doubtful = new Set<Link>();
  for (const link of links) {
    if (link.agrees || link.points === Infinity) continue;
    for (const [claim, rival] of [
      [link.a, link.b],
      [link.b, link.a],
    ] as const) {
      const key = `${claim.item.id} ${rival.screenshotIds[0]} ${link.points}`;
      const first = firstLinks.get(key) ?? link;
      firstLinks.set(key, first);
      const firstRival = first.a === claim ? first.b : first.a;
      if (differ(rival, firstRival) && !rival.isChange && !firstRival.isChange)
        doubtful.add(link).add(first);
    }
  }
  return links.filter((link) => !doubtful.has(link));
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
  const links = withoutDoubts(linksBetween(claims, sources));
  links.sort(
    (x, y) =>
      Number(y.agrees) - Number(x.agrees) ||
      Number(y.points > x.points) - Number(y.points < x.points),
  );
  const disputed: Claim[] = [];
  for (const { a, b, agrees, points } of links) {
    const [these = [], those = []] = [groups.get(a), groups.get(b)];
    if (these !== those) {
      if (points !== Infinity && mixLists(these, those)) continue;
      const [smaller, larger] = these.length < those.length ? [these, those] : [those, these];
      for (const claim of smaller) {
        larger.push(claim);
        groups.set(claim, larger);
      }
    }
    if (!agrees) disputed.push(a);
  }
  return [...new Set(disputed.map((claim) => groups.get(claim) ?? []))];
}
