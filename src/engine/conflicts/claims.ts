import { KNOWN_LABELS, type KnownLabel } from "../facts/labels";
import { readStatement, type Statement } from "../facts/readStatement";
import { meaningsOf } from "../facts/vocabulary";
import { asSearchable } from "../topics/stems";
import type { Item } from "../types";
import { type ParsedValue, parseValue } from "../values/compareValues";

type Wording = Pick<Statement, "known" | "subject" | "tier" | "isRow" | "isChange"> & {
  searchable: string;
};

/** An item that gives a value, ready to be compared. */
export interface Claim extends Wording {
  item: Item;
  value: ParsedValue;
  screenshotIds: string[];
}

const REMEMBERED_TEXTS = 5000;
// Every change to a document compares its claims again, and reading them is most of that work.
const wordings = new Map<string, Wording>();

function wordingOf(text: string): Wording {
  const remembered = wordings.get(text);
  if (remembered) return remembered;
  if (wordings.size >= REMEMBERED_TEXTS) wordings.clear();
  const {
    known = null,
    subject = [],
    tier = "",
    isRow = false,
    isChange = false,
  } = readStatement(text) ?? {};
  const wording = {
    known,
    subject,
    tier,
    isRow,
    isChange,
    searchable: asSearchable(meaningsOf(text)),
  };
  wordings.set(text, wording);
  return wording;
}

const asKnown = (label: string): KnownLabel | undefined =>
  KNOWN_LABELS.find((known) => known === label);

export function claimOf(item: Item): Claim | null {
  if (item.label === null || item.value === null || item.deletedAt !== null) return null;
  const { known, subject, tier, isRow, isChange, searchable } = wordingOf(item.text);
  return {
    item,
    // The stored label may come from a heading, which the text alone does not show.
    known: asKnown(item.label) ?? known,
    subject,
    tier,
    isRow,
    isChange,
    searchable,
    value: parseValue(item.value),
    screenshotIds: item.sightings.map((sighting) => sighting.screenshotId),
  };
}

export const shareSource = (a: Claim, b: Claim): boolean =>
  a.screenshotIds.some((id) => b.screenshotIds.includes(id));
