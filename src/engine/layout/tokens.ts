import { enclose } from "../geometry";
import type { Block, Box } from "../types";
import { textWidth } from "./glyphs";
import type { Token } from "./model";

/** Up to a space, or up to the end of a Korean sentence that the next follows without one. */
const TOKEN = /[^\s\u200b]+?(?:(?<=[다요죠][.!?])(?=[가-힣]{2})|(?![^\s\u200b]))/g;
const INVISIBLE = /[\p{Cc}\u00ad\u200e\u200f\u202a-\u202e\u2060\ufeff]/gu;

/** Composed Hangul without invisible marks, which is what the word tables hold. */
const cleaned = (text: string): string => text.replace(INVISIBLE, "").normalize("NFC");

export const isUsableBox = ({ x, y, w, h }: Box): boolean =>
  Number.isFinite(x + y + w + h) && w > 0 && h > 0;

/** One box for each UTF-16 unit of `text`, sharing out `box` by the usual glyph widths. */
function characterBoxes(text: string, box: Box): Box[] {
  const widths = text.split("").map(textWidth);
  const scale = box.w / widths.reduce((sum, width) => sum + width, 0);
  let x = box.x;
  return widths.map((width) => {
    x += width * scale;
    return { x: x - width * scale, y: box.y, w: width * scale, h: box.h };
  });
}

/** A box for each character of the tokens in turn, from the block's words if they spell its text. */
function locateCharacters(block: Block, texts: string[], spaced: boolean[]): Box[] {
  const words = (block.words ?? []).map((word) => ({
    ...word,
    text: cleaned(word.text).replace(/[\s\u200b]/g, ""),
  }));
  if (words.every(isUsableBox) && words.map((word) => word.text).join("") === texts.join("")) {
    return words.flatMap((word) => characterBoxes(word.text, word));
  }
  const line = texts.map((text, i) => (spaced[i] ? ` ${text}` : text)).join("");
  return characterBoxes(line, block).filter((_, i) => line[i] !== " ");
}

/** Cuts a block into tokens, each with its place in the block's text and in the image. */
export function tokensOf(block: Block, index: number): Token[] {
  const found = Array.from(block.text.matchAll(TOKEN), (match) => ({
    text: cleaned(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  })).filter(({ text }) => text !== "");
  const attached = found.map(({ start }, i) => found[i - 1]?.end === start);
  const boxes = locateCharacters(
    block,
    found.map(({ text }) => text),
    attached.map((isAttached, i) => i > 0 && !isAttached),
  );
  let offset = 0;
  return found.map(({ text, start, end }, i) => {
    const { x, y, w, h } = enclose(boxes.slice(offset, (offset += text.length)));
    return { text, block: index, start, end, attached: attached[i] === true, x, y, w, h };
  });
}

export const textOf = (tokens: readonly Token[]): string =>
  tokens.map((token, i) => (i === 0 || token.attached ? token.text : ` ${token.text}`)).join("");
