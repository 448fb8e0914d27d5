import { enclose } from "../geometry";
import type { Token } from "../layout/model";
import { splitBefore } from "../lists";
import type { Passage } from "../types";

/** Where tokens stand in the blocks and in the image: one span and one box for each run of them. */
export function locate(tokens: Token[]): Pick<Passage, "spans" | "boxes"> {
  const runs = splitBefore(
    tokens,
    (token, last) => token.block !== last.block || token.start < last.end,
  );
  return {
    spans: runs.map((run) => {
      const [{ block, start }, { end }] = [run[0] as Token, run.at(-1) as Token];
      return { block, start, end };
    }),
    boxes: runs.map(enclose),
  };
}
