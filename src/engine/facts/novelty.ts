import type { Novelty } from "./labels";
import {
  AFTER_NEW_VALUE,
  BEFORE_NEW_VALUE,
  CHANGE,
  CLAUSE_BREAK,
  HINT,
  NO_CHANGE,
} from "./vocabulary";

/** How the sentence presents the value that stands from `start` to `end`. */
export function noveltyOf(text: string, start: number, end: number): Novelty {
  const [before, after] = [text.slice(0, start), text.slice(end)];
  const clause = `${before.split(CLAUSE_BREAK).at(-1)} ${after.split(CLAUSE_BREAK)[0]}`;
  if (NO_CHANGE.test(clause)) return "steady";
  if (CHANGE.test(text) || BEFORE_NEW_VALUE.test(before)) return "change";
  return HINT.test(text) || AFTER_NEW_VALUE.test(after) ? "hint" : "none";
}
