import { find as findLinks } from "linkifyjs";

import * as en from "../lexicon/en/sections";
import * as ko from "../lexicon/ko/sections";
import { anyOf } from "../lexicon/wordList";
import { endsSentence } from "../sentences/grammar";
import type { Section } from "../types";
import { findValues } from "../values/findValues";

const CAUTION = new RegExp(
  [
    `(?:\\b|(?=n't))${anyOf(en.cautions)}\\b`,
    `(?:^|[,:;–—-] |\\b(?:please|but|so|and|just) )${anyOf(en.cautionOpenings)}(?![a-z])`,
    anyOf(ko.cautions),
    `^${anyOf(ko.cautionOpenings)}`,
  ].join("|"),
  "i",
);
const SOURCE = new RegExp(`^[([]?${anyOf(en.sourceOpenings, ko.sourceOpenings)}`, "i");
const PLACE = new RegExp(`^${anyOf(en.placeLabels, ko.placeLabels)}`, "i");
const LABELLED = /^[^:]{1,20}: /;
const LONGEST_FACT = 40;
const HANDLE = /(?:^|[\s(:])@[a-z_][\w.]+/i;
const PHONE_NUMBER =
  /(?:\b0\d{1,2}[- ]\d{3,4}[- ]|\(\d{3}\) ?\d{3}-|\b\d{3}-\d{3}-|\b1[5-8]\d\d-|\b555-)\d{4}\b/;

const pointsElsewhere = (text: string): boolean =>
  SOURCE.test(text) ||
  HANDLE.test(text) ||
  PHONE_NUMBER.test(text) ||
  (/\w\.\w/.test(text) && findLinks(text).length > 0);

/** A number that stands as a word in a short fact, as in "Seats 24", is a quantity without a unit. */
const namesNumber = (text: string): boolean =>
  text.length <= LONGEST_FACT &&
  /(?:^| )\d[\d.,/~–-]*(?:[가-힣]{1,3}|[A-Z])?(?: |$)/.test(text) &&
  !PLACE.test(text);

/** The section of a sentence that is no numbered step, given the one that its heading names. */
export function sectionOf(text: string, headingSection: Section | null, isPair: boolean): Section {
  const isLabelled = isPair || LABELLED.test(text);
  if (headingSection === "cautions" && !pointsElsewhere(text)) return "cautions";
  if (CAUTION.test(text.replaceAll("’", "'"))) return "cautions";
  if (pointsElsewhere(text)) return "references";
  if (headingSection && !(headingSection === "conditions" && endsSentence(text)))
    return headingSection;
  return findValues(text).length > 0 || (isLabelled && namesNumber(text)) ? "conditions" : "key";
}
