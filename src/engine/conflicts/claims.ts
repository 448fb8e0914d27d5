import { KNOWN_LABELS, type KnownLabel, type Statement } from "../facts/labels";
import { readStatement } from "../facts/readStatement";
import { meaningsOf } from "../facts/vocabulary";
import { asSearchable } from "../topics/stems";
import type { Item } from "../types";
import { type ParsedValue, parseValue } from "../values/compareValues";
import { remember } from "../values/remember";

type Wording = Pick<Statement, "known" | "subject" | "tier" | "isRow" | "isChange">;

/** An item that gives a value, ready to be compared. */
export interface Claim extends Wording {
  item: Item;
  value: ParsedValue;
  screenshotIds: string[];
}

const wordingOf = remember((text): Wording => {
  const {
    known = null,
    subject = [],
    tier = "",
    isRow = false,
    isChange = false,
  } = readStatement(text) ?? {};
  return { known, subject, tier, isRow, isChange };
});

/** A text's meanings, to search with `mentions`. */
export const searchableOf = remember((text) => asSearchable(meaningsOf(text)));

const asKnown = (label: string): KnownLabel | undefined =>
  KNOWN_LABELS.find((known) => known === label);

function claimOf(item: Item): Claim | null {
  if (item.label === null || item.value === null || item.deletedAt !== null) return null;
  const { known, subject, tier, isRow, isChange } = wordingOf(item.text);
  return {
    item,
    // The stored label may come from a heading, which the text alone does not show.
    known: asKnown(item.label) ?? known,
    subject,
    tier,
    isRow,
    isChange,
    value: parseValue(item.value),
    screenshotIds: item.sightings.map((sighting) => sighting.screenshotId),
  };
}

export const shareSource = (a: Claim, b: Claim): boolean =>
  a.screenshotIds.some((id) => b.screenshotIds.includes(id));

const isBarePrice = (claim: Claim): boolean =>
  claim.known === "price" && claim.isRow && claim.subject.length === 0;
const amountOf = (claim: Claim): number => Number(claim.value[0]?.from[0]);

/** The claims among the items, in reading order. */
export function claimsOf(items: Item[]): Claim[] {
  const claims = items
    .flatMap((item) => claimOf(item) ?? [])
    .sort((a, b) => a.item.order - b.item.order);
  // A shop strikes out its list price beside the lower one, and recognition sees no strike.
  return claims.map((claim, position) => {
    const isStruckOut = [claims[position - 1], claims[position + 1]].some(
      (other) =>
        other &&
        isBarePrice(claim) &&
        isBarePrice(other) &&
        other.tier === "" &&
        !/\p{L}{2}/u.test(claim.item.text) &&
        shareSource(claim, other) &&
        amountOf(other) < amountOf(claim),
    );
    return isStruckOut ? { ...claim, known: "listPrice" } : claim;
  });
}
