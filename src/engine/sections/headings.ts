import type { Entry, Screen } from "../layout/model";
import * as en from "../lexicon/en/sections";
import * as ko from "../lexicon/ko/sections";
import { anyOf, isOneOf, lettersOf } from "../lexicon/wordList";
import { endsWithStop } from "../sentences/grammar";
import type { Section } from "../types";
import { findValues } from "../values/findValues";

const LONGEST_HEADING = 40;
const LONGEST_KOREAN_LABEL = 8;
/** Text this many times the body's size is a heading. */
const HEADING_SIZE = 1.1;

const isEnglishLabel = isOneOf(en.labels);
const isEnglishLabelHead = isOneOf(en.labelHeads);
const KOREAN_LABEL = new RegExp(`${anyOf(ko.labels)}$`);
const isCautionHeading = isOneOf(en.cautionHeadings, ko.cautionHeadings);
const CAUTION_HEADING_ENDING = new RegExp(
  `^(?:\\S+ ){0,4}\\S*${anyOf(ko.cautionHeadingEndings)}[^가-힣]*$`,
);
const isAmountHeading = isOneOf(en.amountHeadings, ko.amountHeadings);
const isMethodHeading = isOneOf(en.methodHeadings, ko.methodHeadings);
const isReferenceHeading = isOneOf(en.referenceHeadings, ko.referenceHeadings);
const isPlainHeading = isOneOf(en.plainHeadings, ko.plainHeadings);

/** Whether a text is only the name of a fact, such as "Check-in" or "접수 기간". */
export function namesFact(text: string): boolean {
  if (text.length > LONGEST_HEADING || /\d/.test(text)) return false;
  const letters = lettersOf(text);
  return (
    isEnglishLabel(text) ||
    (text.split(" ").length <= 3 && isEnglishLabelHead(text.slice(text.lastIndexOf(" ") + 1))) ||
    (letters.length <= LONGEST_KOREAN_LABEL && KOREAN_LABEL.test(letters))
  );
}

export interface Heading {
  text: string;
  /** The section that the lines under it take. */
  section: Section | null;
  /** It only sorts what follows, as the document's own sections do, and so is no item. */
  isGeneric: boolean;
}

export function sectionNamedBy(text: string): Section | null {
  if (isCautionHeading(text) || CAUTION_HEADING_ENDING.test(text)) return "cautions";
  if (isAmountHeading(text)) return "conditions";
  if (isMethodHeading(text)) return "method";
  return isReferenceHeading(text) ? "references" : null;
}

export function headingOf(entry: Entry, screen: Screen): Heading | null {
  const { text } = entry;
  if (entry.cells.length > 1 || text.length > LONGEST_HEADING) return null;
  const hasNumber = /\d/.test(text);
  // A Korean heading may be followed by its English.
  const section = hasNumber ? null : sectionNamedBy(text.replace(/(?<=[가-힣]) [A-Za-z ]+$/, ""));
  if (section || (isPlainHeading(text) && !hasNumber)) return { text, section, isGeneric: true };
  if (endsWithStop(text) || findValues(text).length > 0) return null;
  const isMarked = /:$|^[□■▶◆[【<]/.test(text);
  return isMarked || entry.size > HEADING_SIZE * screen.bodySize
    ? { text, section: null, isGeneric: false }
    : null;
}
