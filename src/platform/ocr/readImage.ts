import type { Block, Box, Size } from "../../engine/types";
import { joinStrips, planStrips, type Strip } from "../strips";
import { type Rgba, toGrey } from "./bitmap";
import type { Tesseract } from "./tesseract";

/** A decoded, upright image. */
export interface Picture extends Size {
  pixels(strip: Strip): Rgba;
}

interface Found {
  text: string;
  confidence: number;
  bbox: { x0: number; y0: number; x1: number; y1: number };
}
interface Layout {
  blocks: { paragraphs: { lines: (Found & { words: Found[] })[] }[] }[];
}

const boxOf = ({ bbox }: Found): Box => ({
  x: bbox.x0,
  y: bbox.y0,
  w: bbox.x1 - bbox.x0,
  h: bbox.y1 - bbox.y0,
});

export function readImage(picture: Picture, tesseract: Tesseract): Block[] {
  const read = (strip: Strip): Block[] =>
    (JSON.parse(tesseract(toGrey(picture.pixels(strip)))) as Layout).blocks
      .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines))
      .map((line) => ({
        ...boxOf(line),
        text: line.words.map((word) => word.text).join(" "),
        confidence: line.confidence / 100,
        words: line.words.map((word) => ({ ...boxOf(word), text: word.text })),
      }));
  return joinStrips(planStrips(picture).map((strip) => ({ ...strip, blocks: read(strip) })));
}
