export type ValueKind = "date" | "time" | "money" | "percent" | "quantity";

export interface Value {
  kind: ValueKind;
  start: number;
  end: number;
  normalized: string;
}

const MONTH = "(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\\.?";
const PATTERNS: [ValueKind, RegExp][] = [
  [
    "date",
    new RegExp(
      `\\d{4}[./-] ?\\d{1,2}[./-] ?\\d{1,2}|\\d{1,2}월 ?\\d{1,2}일|\\b\\d{1,2}/\\d{1,2}\\b|\\b${MONTH} \\d{1,2}\\b|\\b\\d{1,2} ${MONTH}`,
      "gi",
    ),
  ],
  ["time", /\d{1,2}(?::\d\d)? ?[ap]\.?m\b\.?|\d{1,2}:\d\d|\d{1,2}시(?!간)/gi],
  ["money", /[$£€₩]\d[\d,.]{0,14}|\d[\d,]{0,14} ?[만천억]? ?원/g],
  ["percent", /\d[\d.]{0,5} ?%/g],
  [
    "quantity",
    /\d[\d,.]{0,9} ?(?:(?:k?g|ml|l|[ckm]?m|cups?|tbsp|tsp|min|minutes?|hours?|days?)\b|개|명|분|시간|일|큰술|작은술|컵|장|인분)/gi,
  ],
];

/** The dates, times, amounts and quantities in a text, in order and without overlap. */
export function findValues(text: string): Value[] {
  const values: Value[] = [];
  for (const [kind, pattern] of PATTERNS) {
    for (const { 0: words, index: start } of text.matchAll(pattern)) {
      const end = start + words.length;
      if (values.some((other) => other.start < end && start < other.end)) continue;
      values.push({ kind, start, end, normalized: words.toLowerCase().replace(/[\s,]/g, "") });
    }
  }
  return values.sort((a, b) => a.start - b.start);
}
