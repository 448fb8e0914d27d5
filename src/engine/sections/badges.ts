import { bottom, centerY, right } from "../geometry";
import { entryOf } from "../layout/entries";
import { isBadge, markerOf } from "../layout/markers";
import type { Entry, Paragraph } from "../layout/model";
import { shareLeftEdge } from "../layout/neighbours";

/** A number on a line of its own stands at most this far over its text. */
const BADGE_GAP_EM = 2.5;
/** A step's title stands at most this far over the rest of it. */
const TITLE_GAP_EM = 0.9;

export const gapBetween = (above: Entry, below: Entry): number =>
  (below.y - bottom(above)) / below.size;

/** Whether a number that stands alone leads the entry after it: over it, or beside its top. */
function leads(badge: Entry, entry: Entry): boolean {
  if (!isBadge(badge.text) || isBadge(entry.text) || markerOf(entry.text)?.kind === "step")
    return false;
  const isPlainlyStep = markerOf(badge.text)?.kind === "step" || /^0\d/.test(badge.text);
  const gap = gapBetween(badge, entry);
  return isPlainlyStep ? gap < BADGE_GAP_EM : entry.x > right(badge) && gap < 0;
}

/** Whether a line is the title of the step under it, whose badge is centred on both. */
function isTitleOf(title: Entry, step: Entry, before: Entry | undefined): boolean {
  const [badge, words] = step.cells as [Paragraph, Paragraph?];
  if (!words || !isBadge(badge.text) || title.cells.length > 1 || markerOf(title.text))
    return false;
  const gap = (words.y - bottom(title)) / words.size;
  const middle = (title.y + bottom(step)) / 2;
  return (
    words.x > right(badge) &&
    shareLeftEdge(words, title) &&
    gap < Math.min(TITLE_GAP_EM, before ? gapBetween(before, title) : Infinity) &&
    Math.abs(centerY(badge) - middle) < words.size / 2
  );
}

/** Puts each number that stands apart together with all the text that it stands for. */
export function joinBadges(entries: Entry[]): Entry[] {
  const joined: Entry[] = [];
  for (const next of entries) {
    const badge = joined.at(-1);
    const isLed = badge !== undefined && leads(badge, next);
    if (isLed) joined.pop();
    const entry = isLed ? entryOf([...badge.cells, ...next.cells]) : next;
    const title = joined.at(-1);
    if (title && isTitleOf(title, entry, joined.at(-2))) {
      joined.pop();
      joined.push(entryOf([...entry.cells.slice(0, 1), ...title.cells, ...entry.cells.slice(1)]));
    } else joined.push(entry);
  }
  return joined;
}
