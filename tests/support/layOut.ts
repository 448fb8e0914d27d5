import type { Block, Page, Word } from "../../src/engine/types";

const WIDTH = 1080;
const HEIGHT = 2400;
const MARGIN = 48;
const TOP = 320;
const BODY_SIZE = 40;
const TITLE_SIZE = 60;

/**
 * Lays paragraphs out as a phone's screen would, and returns the lines as a recognizer would.
 * A paragraph wraps at the margin, and one that starts with "# " is a title.
 */
export function layOut(paragraphs: string[]): Page {
  const blocks: Block[] = [];
  let y = TOP;
  for (const paragraph of paragraphs) {
    const size = paragraph.startsWith("# ") ? TITLE_SIZE : BODY_SIZE;
    for (const words of wrap(paragraph.replace(/^# /, ""), size)) {
      const last = words.at(-1)!;
      blocks.push({
        text: words.map((word) => word.text).join(" "),
        x: MARGIN,
        y,
        w: last.x + last.w - MARGIN,
        h: size,
        confidence: 1,
        words: words.map((word) => ({ ...word, y })),
      });
      y += Math.round(size * 1.4);
    }
    y += size;
  }
  return { width: WIDTH, height: Math.max(HEIGHT, y + TOP), blocks };
}

function wrap(paragraph: string, size: number): Word[][] {
  const lines: Word[][] = [];
  let x = Infinity;
  for (const text of paragraph.split(" ").filter(Boolean)) {
    const wide = text.match(/\p{Script=Hangul}/gu)?.length ?? 0;
    const w = Math.round(size * (0.92 * wide + 0.5 * (text.length - wide)));
    if (x + w > WIDTH - MARGIN) {
      lines.push([]);
      x = MARGIN;
    }
    lines.at(-1)!.push({ text, x, y: 0, w, h: size });
    x += w + Math.round(size * 0.28);
  }
  return lines;
}
