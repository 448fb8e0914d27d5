import type { Content } from "../decoration/removeDecoration";
import { bottom, right } from "../geometry";
import type { Box, Sentence } from "../types";
import { endsSentence } from "./grammar";

/** How far from the bars, as shares of the span, text may still be hidden behind unread ones. */
const EDGE_DEPTH = { top: 0.36, bottom: 0.5 };

/** A line that ends before this share of the width did not wrap. */
const FULL_LINE = 0.55;

/** Flags the first and the last sentence if the screen's edge or a bar may have cut them. */
export function markCuts(sentences: Sentence[], content: Content): Sentence[] {
  const { span, width } = content.screen;
  return sentences.map((sentence, i) => {
    const { text, boxes, stepNumber } = sentence;
    const isHigh = boxes.some((box) => box.y - content.top < EDGE_DEPTH.top * span);
    const isLow = boxes.some((box) => content.bottom - bottom(box) < EDGE_DEPTH.bottom * span);
    const reachesEdge = right(boxes.at(-1) as Box) > FULL_LINE * width && text.includes(" ");
    return {
      ...sentence,
      cutAtStart: isHigh && stepNumber === null && (i === 0 || /^[a-z]/.test(text)),
      cutAtEnd:
        isLow &&
        i >= sentences.length - 2 &&
        (stepNumber !== null ? i === sentences.length - 1 : reachesEdge && !endsSentence(text)),
    };
  });
}
