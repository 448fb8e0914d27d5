import { mentions } from "../topics/stems";
import { type Claim, searchableOf } from "./claims";
import { hasPlainLabel } from "./labelPoints";
import type { Sources } from "./sources";

function countFound(stems: string[], { item }: Claim): number {
  const searchable = searchableOf(item.text);
  return stems.filter((stem) => mentions(searchable, stem)).length;
}

/** A lone Korean syllable is found in too many words. */
const sharesContext = ({ statement }: Claim, other: Claim): boolean =>
  statement.context.some(
    (stem) => stem.length > 1 && mentions(searchableOf(other.item.text), stem),
  );

const isNewsy = ({ novelty }: Claim): boolean => novelty === "change" || novelty === "hint";

/** What the claims' words say for their being about one thing, from -2 to 4. */
export function subjectPoints(a: Claim, b: Claim, sources: Sources): number {
  const [brief, full] = a.statement.subject.length <= b.statement.subject.length ? [a, b] : [b, a];
  const [briefSubject, fullSubject] = [brief.statement.subject, full.statement.subject];
  const isNews = a.isChange || b.isChange;
  const fullFound = countFound(fullSubject, brief);
  if (fullFound > 0 && fullFound === fullSubject.length) return 4;
  const areRows = a.statement.isRow && b.statement.isRow;
  // Two rows that differ by a word, such as Latte and Iced latte, are two things.
  if (briefSubject.length > 0 && areRows && !isNewsy(a) && !isNewsy(b)) return -2;
  const briefFound = countFound(briefSubject, full);
  if (briefFound > 0 && briefFound === briefSubject.length) return 3;
  const areRelated = sharesContext(a, b) || sharesContext(b, a);
  if (areRelated && (isNews || briefSubject.length === 0)) return 2;
  if (briefSubject.length > 0) return briefFound + fullFound > 0 ? 1 : isNews ? 0 : -2;
  if (fullSubject.length === 0) return a.known || b.known ? 1 : 2;
  // One side names no subject, and so means its page's. The other may be naming that page.
  const isOneOfAKind =
    full.statement.isOutright ||
    (!full.statement.isRow && !hasPlainLabel(full) && a.known === b.known);
  return Math.max(
    Number(isOneOfAKind || isNewsy(brief)),
    Math.min(2, sources.countMentions(brief, fullSubject)),
  );
}
