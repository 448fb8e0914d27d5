import type { Token } from "../layout/model";
import { textOf } from "../layout/tokens";
import * as en from "../lexicon/en/sections";
import * as ko from "../lexicon/ko/sections";
import { anyOf } from "../lexicon/wordList";

/** What leads a list's entry, and how many characters of the text it takes. */
export type Marker =
  | { kind: "bullet"; length: number }
  /** A `bare` number has no sign of being a step's: it may as well be an amount. */
  | { kind: "step" | "bare"; length: number; number: number };

const BULLET = /^(?:[•·∙◦‣▪▫■□●○◎◇◆▶▷►▸☐☑✓✔✅❌➤➔→ㆍ・]+ ?|[-–—*+»>ㅇoO©®°«] (?=\S))/u;
const STEP = new RegExp(
  [
    String.raw`^\[?${anyOf(en.stepWords)} ?(\d\d?)(?!\d)\]?[.:)]?(?: [-–—:|](?= ))?`,
    String.raw`^\[?(\d\d?) ?${anyOf(ko.stepWords)}\]?(?![가-힣])[.:)]?(?: [-–—:|](?= ))?`,
    String.raw`^[([]?(\d\d?)[)\]]`,
    // Not a decimal, nor a date such as "3. 15."
    String.raw`^(\d\d?)\.(?!\d| \d\d?\.(?!\d))`,
    String.raw`^(\d)\uFE0F?\u20E3`,
    String.raw`^(\d\d?)/(?= )`,
  ].join("|"),
  "iu",
);
const BARE = /^\d\d?(?= |$)/;
/** The first character of each run of circled numbers, which stands for 1. */
const CIRCLED = [
  { first: "①", count: 20 },
  { first: "❶", count: 10 },
  { first: "➀", count: 10 },
  { first: "➊", count: 10 },
  { first: "⑴", count: 20 },
];

export function markerOf(text: string): Marker | null {
  for (const { first, count } of CIRCLED) {
    const number = text.charCodeAt(0) - first.charCodeAt(0) + 1;
    if (number >= 1 && number <= count) return { kind: "step", length: 1, number };
  }
  const step = STEP.exec(text);
  if (step) return { kind: "step", length: step[0].length, number: Number(step.slice(1).join("")) };
  const bare = BARE.exec(text);
  if (bare) return { kind: "bare", length: bare[0].length, number: Number(bare[0]) };
  const bullet = BULLET.exec(text);
  return bullet && { kind: "bullet", length: bullet[0].trimEnd().length };
}

/** Parts the tokens after the first `length` characters of their text, inside a token if need be. */
export function partAt(tokens: Token[], length: number): [Token[], Token[]] {
  const index = tokens.findIndex((_, i) => textOf(tokens.slice(0, i + 1)).length >= length);
  const [head, rest] = [tokens.slice(0, index), tokens.slice(index + 1)];
  const token = tokens[index] as Token;
  const cut = token.text.length - (textOf([...head, token]).length - length);
  if (cut === token.text.length) return [[...head, token], rest];
  const w = (token.w * cut) / token.text.length;
  const start = token.start + cut;
  return [
    [...head, { ...token, text: token.text.slice(0, cut), end: start, w }],
    [{ ...token, text: token.text.slice(cut), start, x: token.x + w, w: token.w - w }, ...rest],
  ];
}

export function withoutBullet(tokens: Token[]): Token[] {
  const marker = markerOf(textOf(tokens.slice(0, 2)));
  return marker?.kind === "bullet" ? partAt(tokens, marker.length)[1] : tokens;
}
