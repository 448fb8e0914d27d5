import { KNOWN_LABELS, type Statement } from "../facts/labels";
import { readStatement } from "../facts/readStatement";
import { meaningsOf } from "../facts/vocabulary";
import { asSearchable } from "../topics/stems";
import type { Item } from "../types";
import { type ParsedValue, parseValue } from "../values/compareValues";
import { remember } from "../values/remember";

/** An item that gives a value, ready to be compared. */
export interface Claim extends Omit<Statement, "words" | "value" | "start" | "end"> {
  item: Item;
  value: ParsedValue;
  screenshotIds: string[];
}

/** A text's meanings, to search with `mentions`. */
export const searchableOf = remember((text) => asSearchable(meaningsOf(text)));

export const shareSource = (a: Claim, b: Claim): boolean =>
  a.screenshotIds.some((id) => b.screenshotIds.includes(id));

function claimOf(item: Item): Claim | null {
  if (item.label === null || item.value === null || item.deletedAt !== null) return null;
  const statement = readStatement(item.text);
  return {
    item,
    // The stored label may come from a heading, which the text alone does not show.
    known: KNOWN_LABELS.find((label) => label === item.label) ?? statement?.known ?? null,
    subject: statement?.subject ?? [],
    tier: statement?.tier ?? "",
    isRow: statement?.isRow ?? false,
    isOutright: statement?.isOutright ?? false,
    isChange: statement?.isChange ?? false,
    value: parseValue(item.value),
    screenshotIds: item.sightings.map((sighting) => sighting.screenshotId),
  };
}

const isPlainPrice = ({ known, isRow, subject, tier }: Claim): boolean =>
  known === "price" && isRow && subject.length === 0 && tier === "";

const amountOf = (claim: Claim): number => Number(claim.value[0]?.from[0]);

/** A shop strikes out its list price beside the lower one, and recognition sees no strike. */
function isStruckOut(claim: Claim, beside: Claim | undefined): boolean {
  if (!beside || !isPlainPrice(claim) || !isPlainPrice(beside)) return false;
  return (
    !/\p{L}{2}/u.test(claim.item.text) &&
    shareSource(claim, beside) &&
    amountOf(beside) < amountOf(claim)
  );
}

/** The claims among the items, in reading order. */
export function claimsOf(items: Item[]): Claim[] {
  const claims = items
    .flatMap((item) => claimOf(item) ?? [])
    .sort((a, b) => a.item.order - b.item.order);
  return claims.map((claim, position) =>
    isStruckOut(claim, claims[position - 1]) || isStruckOut(claim, claims[position + 1])
      ? { ...claim, known: "listPrice" }
      : claim,
  );
}
