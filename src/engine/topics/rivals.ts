import { type Side, speaksOf } from "./sides";
import { isCommon } from "./weights";

/** The terms that one title has and the other page lacks, by where they stand among the shared ones. */
interface Differences {
  all: string[];
  before: string[];
  after: string[];
}

const SHORTEST_NAME = 6;

function differences({ terms }: Side, other: Side): Differences {
  const isShared = terms.map((term) => speaksOf(other, term));
  const last = isShared.lastIndexOf(true);
  const all = terms.filter((_, position) => !isShared[position]);
  return {
    all,
    before: terms.filter(
      (term, position) => position < last && !isShared[position] && !/^\d/.test(term),
    ),
    after: terms.slice(last + 1).filter((term) => !isCommon(term)),
  };
}

/** The model's name, as in FG-400 or Drift 2. */
export const modelsIn = (terms: string[]): string[] =>
  terms.flatMap((term, position) =>
    /^[a-z]+\d/.test(term) ? term : /^\d\d?$/.test(term) ? `${terms[position - 1]} ${term}` : [],
  );

const shapeOf = (term: string): string => term.replace(/\d+/g, "0");

/** Hangul is measured by its letters, not syllables. */
const isOwnName = (term: string, other: Side): boolean =>
  term.normalize("NFD").length >= SHORTEST_NAME && !isCommon(term) && !speaksOf(other, term);

/** A sentence's words are loose, so it names a sibling only by putting another name before the title's words. */
function namesAnother(quoted: Side, titled: Side): boolean {
  const firstShared = quoted.terms.findIndex((term) => titled.terms.includes(term));
  const name = quoted.terms[firstShared - 1] ?? "";
  const isLowerCase =
    /^[a-z]/.test(name) && quoted.profile.subject.title.includes(name.slice(0, -1));
  return !isLowerCase && isOwnName(name, titled) && isOwnName(titled.terms[0] ?? "", quoted);
}

/**
 * Whether two titles name siblings: other numbers in one name (FG-400, FG-500), other kinds of one
 * thing (tuna stew, pork stew) or other things of one maker (Norrby kettle, Norrby toaster).
 */
export function areRivals(a: Side, b: Side): boolean {
  if (a.isTitled !== b.isTitled) return a.isTitled ? namesAnother(b, a) : namesAnother(a, b);
  if (!a.isTitled) return false;
  const [ours, theirs] = [differences(a, b), differences(b, a)];
  const theirShapes = theirs.all.map(shapeOf);
  if (ours.all.some((term) => /\d/.test(term) && theirShapes.includes(shapeOf(term)))) return true;
  if (modelsIn(a.terms).some((model) => modelsIn(b.terms).includes(model))) return false;
  return (
    (ours.before.length > 0 && theirs.before.length > 0) ||
    (ours.after.length > 0 && theirs.after.length > 0)
  );
}
