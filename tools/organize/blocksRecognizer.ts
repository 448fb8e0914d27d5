import { readFile } from "node:fs/promises";
import { join, parse } from "node:path";

import * as v from "valibot";

import { findScreenshot } from "../../src/db/repositories/screenshots";
import type { Recognizer, Sql } from "../../src/platform/types";

const word = { text: v.string(), x: v.number(), y: v.number(), w: v.number(), h: v.number() };
const blocks = v.array(
  v.object({ ...word, confidence: v.number(), words: v.optional(v.array(v.object(word))) }),
);

/** Takes each image's lines from the `NAME.blocks.json` beside it in the folder. */
export function createBlocksRecognizer(folder: string, sql: Sql): Recognizer {
  return {
    concurrency: 4,
    async recognize(imagePath) {
      // A copy is named after its screenshot's id.
      const screenshot = await findScreenshot(sql, parse(imagePath).name);
      const bytes = await readFile(join(folder, `${screenshot?.fileName}.blocks.json`));
      // TextDecoder drops a byte order mark.
      return v.parse(blocks, JSON.parse(new TextDecoder().decode(bytes)));
    },
    release: async () => {},
  };
}
