import { lineOf } from "../layout/lines";
import type { Line, Row } from "../layout/model";

const ACCOUNT = /^[a-z][a-z\d_.]{2,29}$/;
const CAPTION_START = /^[A-Z가-힣[#]/;
/** A name that could be a plain word needs a caption of this many words after it. */
const SHORTEST_CAPTION = 4;

/** Takes out an account's name where it stands alone and again before its caption. */
export function removeAccountNames(rows: Row[], barTitle: string | null): Row[] {
  const alone = new Set([barTitle, ...rows.flat().map((line) => line.text)]);
  const accountOf = ({ tokens }: Line): string | undefined => {
    const [name = "", word = ""] = tokens.slice(0, 2).map((token) => token.text);
    const isAccount = ACCOUNT.test(name) && alone.has(name) && word !== "";
    const leadsCaption =
      /[_.]/.test(name) || (CAPTION_START.test(word) && tokens.length > SHORTEST_CAPTION);
    return isAccount && leadsCaption ? name : undefined;
  };
  const accounts = new Set(rows.flat().map(accountOf));
  // The box stays, as the caption wraps from the name's left edge.
  const withoutName = (line: Line): Line =>
    accountOf(line) ? { ...lineOf(line.tokens.slice(1)), x: line.x, w: line.w } : line;
  return rows
    .map((row) => row.filter((line) => !accounts.has(line.text)).map(withoutName))
    .filter((row) => row.length > 0);
}
