import type { Box, Size, Span } from "../types";

/** A run of characters without spaces, and where it came from. */
export interface Token extends Box, Span {
  text: string;
  /** No space stands before it: it goes on with the token before. */
  attached: boolean;
}

/** Words that read in one run. */
export interface Run extends Box {
  tokens: Token[];
  text: string;
  /** The font size in pixels. Thresholds that end in `_EM` are multiples of it. */
  size: number;
}

/** Words side by side with no wide gap among them. */
export type Line = Run;

/** Lines at one height, from left to right. Never empty. */
export type Row = Line[];

/** A line and those that it wrapped into. */
export interface Paragraph extends Run {
  lines: Line[];
}

/** What reads as one unit: a paragraph, a label with its value, or a row of a table. */
export interface Entry extends Run {
  cells: Paragraph[];
}

export interface Screen extends Size {
  /** The image's shorter side. Bars keep their proportion to it, also in a stitched scroll. */
  span: number;
  /** The font size of most of the text. */
  bodySize: number;
  isChat: boolean;
  /** The image is one screen of a phone, and no crop, poster or stitched scroll. */
  isWhole: boolean;
}
