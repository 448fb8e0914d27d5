import { bottom } from "../geometry";
import type { Entry, Screen, Token } from "../layout/model";
import { textOf } from "../layout/tokens";
import { locate } from "../sentences/locate";
import { splitSentences } from "../sentences/splitSentences";
import type { Sentence } from "../types";
import { type Heading, headingOf } from "./headings";
import { markerOf, withoutBullet } from "./markers";
import { sectionOf } from "./sectionOf";
import type { Unit } from "./steps";

/** A gap this wide ends what stands under a heading. */
const HEADING_REACH_EM = 2.2;

const isBulleted = (entry: Entry): boolean =>
  markerOf(entry.text)?.kind === "bullet" || /^[※*]/.test(entry.text);

/** Whether an entry has left the run of entries that a heading's section applies to. */
function leavesHeading(last: Unit, entry: Entry): boolean {
  return (
    last.step !== null ||
    (isBulleted(last.entry) && !isBulleted(entry)) ||
    entry.y - bottom(last.entry) > HEADING_REACH_EM * entry.size
  );
}

/** Cuts the entries into sentences and gives each its section. */
export function toSentences(units: Unit[], screen: Screen): Sentence[] {
  let heading: Heading | null = null;
  let last: Unit | null = null;
  const sentenceOf = (entry: Entry, words: Token[], marker: Token[] = []): Sentence => {
    const text = textOf(words);
    return {
      text,
      ...locate([...marker, ...words]),
      cutAtStart: false,
      cutAtEnd: false,
      section: sectionOf(text, heading?.section ?? null, entry.cells.length > 1),
      stepNumber: null,
      stepList: null,
      heading: heading?.text ?? null,
    };
  };
  return units.flatMap((unit): Sentence[] => {
    const { entry, step } = unit;
    if (heading && last && leavesHeading(last, entry)) heading = { ...heading, section: null };
    last = unit;
    if (step) {
      return [
        {
          ...sentenceOf(entry, step.words, step.marker),
          section: "method",
          stepNumber: step.number,
          stepList: step.list,
        },
      ];
    }
    const words = withoutBullet(entry.tokens);
    const own = headingOf(entry, screen);
    if (
      own &&
      (own.isGeneric ||
        !heading?.section ||
        /:$|^[□■▶◆[【<]/.test(own.text) ||
        entry.size > 1.15 * screen.bodySize)
    ) {
      heading = null;
      const sentences = own.isGeneric ? [] : [sentenceOf(entry, words)];
      [heading, last] = [{ ...own, text: textOf(words) }, null];
      return sentences;
    }
    const parts = entry.cells.length > 1 ? [words] : splitSentences(words, screen.isChat);
    return parts.filter((part) => part.length > 0).map((part) => sentenceOf(entry, part));
  });
}
