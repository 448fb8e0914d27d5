import type { Box } from "../../engine/types";
import { type Bitmap, createBitmap } from "./bitmap";
import { Unions } from "./clusters";
import { scratch } from "./scratch";

/** A connected run of edges: around a letter, an icon or a bubble, dark or light alike. */
export interface Outline extends Box {
  label: number;
}

export interface Outlines {
  outlines: Outline[];
  /** For each pixel, the label of the outline through it, or 0. */
  labels: Int32Array;
}

const TILE = 4;
const FAINTEST_EDGE = 12;
/** An edge counts from this share of the strongest near it, which frees text from JPEG ripples and photos. */
const EDGE_SHARE = 0.3;

const labelMemory = scratch(Int32Array);
const edgeMemory = scratch(Uint8Array);

/** The labels last until the next call. */
export function traceOutlines(grey: Bitmap): Outlines {
  const { width, height } = grey;
  const { edges, peaks } = measureEdges(grey);
  const thresholds = new Uint8Array(peaks.width);
  const labels = labelMemory(width * height);
  const unions = new Unions();
  // Each run of edge pixels as its row, start and end. Run 0 stands for no outline.
  const runs = [0, 0, 0];
  unions.add();

  function traceRow(y: number): void {
    const row = y * width;
    for (let x = 0; x < width; x++) {
      if (thresholds[x >> 2] === 255) x |= TILE - 1;
      else if (edges[row + x]! > thresholds[x >> 2]!) {
        const start = x;
        const run = unions.add();
        while (x < width && edges[row + x]! > thresholds[x >> 2]!) labels[row + x++] = run;
        runs.push(y, start, x);
        if (y === 0) continue;
        for (let at = Math.max(start - 1, 0), last = 0; at <= x && at < width; at++) {
          const above = labels[row - width + at]!;
          if (above !== 0 && above !== last) unions.join(run, (last = above));
        }
      }
    }
  }
  for (let y = 0; y < height; y++) {
    if (y % TILE === 0) setThresholds(thresholds, peaks, y / TILE);
    traceRow(y);
  }

  const outlines = new Map<number, Outline>();
  for (let run = 1; 3 * run < runs.length; run++) {
    const y = runs[3 * run]!;
    const start = runs[3 * run + 1]!;
    const end = runs[3 * run + 2]!;
    const label = unions.find(run);
    for (let x = start; x < end; x++) labels[y * width + x] = label;
    const outline = outlines.get(label);
    if (!outline) outlines.set(label, { label, x: start, y, w: end - start, h: 1 });
    else {
      const left = Math.min(outline.x, start);
      outline.w = Math.max(outline.x + outline.w, end) - left;
      outline.x = left;
      outline.h = y + 1 - outline.y;
    }
  }
  return { outlines: [...outlines.values()], labels };
}

/** How sharply each pixel differs from the next to its right or below, and each tile's sharpest. */
function measureEdges({ width, height, data }: Bitmap): { edges: Uint8Array; peaks: Bitmap } {
  const words = new DataView(data.buffer, data.byteOffset, data.byteLength);
  const edges = edgeMemory(width * height);
  const peaks = createBitmap(Math.ceil(width / TILE), Math.ceil(height / TILE));
  for (let y = 0; y < height - 1; y++) {
    const tiles = (y >> 2) * peaks.width;
    for (let x = 0, at = y * width; x < width - 1; x++, at++) {
      // Most of a screen is flat, which four pixels at a time show.
      if (x < width - 4) {
        const four = words.getInt32(at, true);
        if (four === words.getInt32(at + 1, true) && four === words.getInt32(at + width, true)) {
          x += 3;
          at += 3;
          continue;
        }
      }
      const across = data[at + 1]! - data[at]!;
      const down = data[at + width]! - data[at]!;
      const edge = Math.max(Math.abs(across), Math.abs(down));
      edges[at] = edge;
      if (edge > peaks.data[tiles + (x >> 2)]!) peaks.data[tiles + (x >> 2)] = edge;
    }
  }
  return { edges, peaks };
}

/** The edge strength to exceed in each tile of a row, or 255 where the tile is flat. */
function setThresholds(thresholds: Uint8Array, { width, height, data }: Bitmap, row: number): void {
  thresholds.fill(255);
  for (let column = 0; column < width; column++) {
    if (data[row * width + column]! <= FAINTEST_EDGE) continue;
    let peak = 0;
    for (let y = Math.max(row - 1, 0); y <= row + 1 && y < height; y++) {
      for (let x = Math.max(column - 1, 0); x <= column + 1 && x < width; x++) {
        peak = Math.max(peak, data[y * width + x]!);
      }
    }
    thresholds[column] = Math.max(FAINTEST_EDGE, peak * EDGE_SHARE);
  }
}
