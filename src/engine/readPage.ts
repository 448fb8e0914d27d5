import { enclose } from "./geometry";
import type { Page, Reading, Sentence } from "./types";

/** Turns the recognized lines of one screenshot into sectioned sentences. */
export function readPage(page: Page): Reading {
  const sentences = page.blocks.flatMap((block, index): Sentence[] =>
    block.confidence < 0.5 || block.text.trim().length < 2 || block.y < page.height * 0.05
      ? []
      : [
          {
            text: block.text,
            spans: [{ block: index, start: 0, end: block.text.length }],
            boxes: [enclose([block])],
            cutAtStart: false,
            cutAtEnd: false,
            section: /\d/.test(block.text) ? "conditions" : "key",
            stepNumber: null,
            stepList: null,
            heading: null,
          },
        ],
  );
  return { sentences, titles: sentences.slice(0, 1).map((sentence) => sentence.text) };
}
