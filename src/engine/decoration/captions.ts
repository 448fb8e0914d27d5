import { lineOf } from "../layout/lines";
import type { Line, Row } from "../layout/model";

const ACCOUNT = /^[a-z][a-z\d_.]{2,29}$/;

/** Takes out an account's name where it stands alone and again before its caption. */
export function removeAccountNames(rows: Row[], barTitle: string | null): Row[] {
  const alone = new Set([barTitle, ...rows.flat().map((line) => line.text)]);
  const accountOf = ({ tokens: [first, second] }: Line): string | undefined =>
    first &&
    second &&
    ACCOUNT.test(first.text) &&
    /^[^a-z]/.test(second.text) &&
    (first.text.includes("_") || alone.has(first.text))
      ? first.text
      : undefined;
  const accounts = new Set(rows.flat().map(accountOf));
  return rows
    .map((row) =>
      row
        .filter((line) => !accounts.has(line.text))
        // The box stays, as the caption wraps from the name's left edge.
        .map((line) =>
          accountOf(line) ? { ...lineOf(line.tokens.slice(1)), x: line.x, w: line.w } : line,
        ),
    )
    .filter((row) => row.length > 0);
}
