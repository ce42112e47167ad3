import type { Pace } from '@/tasks/pace';
import { clamp } from '@/tiling/rect';
import { emptyInkMap, type InkMap } from './inkMap';
import type { PixelSource } from './types';

/** A pixel's tone is its lowest channel. Ink has a tone below this… */
export const INK_TONE = 245;
/** …and an alpha above this. */
const CLEAR_ALPHA = 10;
/** With these bits set, all three channels are 248 or more. */
const NEAR_WHITE = 0xf8f8f8;
const WHITE = 0xffffff;
const FULL_LIGHT = 3 * 255;

/** Cells on the long side: half a millimetre each on a Letter page. */
const MAX_CELLS = 640;
/** One row of a cell's ink bits has to fit a word. */
const MAX_CELL_PX = 32;
/** About 20 ms of solid ink without a JIT. */
const STRIP_PIXELS = 60_000;

export interface Grid {
  cols: number;
  rows: number;
}

export const gridLength = ({ cols, rows }: Grid) => Math.max(cols, rows);

/** The image reduced to square cells, row by row. */
export interface Cells extends Grid {
  /** A cell's width in pixels. */
  size: number;
  /** The darkest ink pixel, so that a hairline survives the reduction. */
  inkColour: Int32Array;
  /** That pixel's three channels, summed. */
  inkLight: Uint16Array;
  /** How far each pixel's tone lies below `INK_TONE`, summed: 0 without ink. */
  inkSum: Uint32Array;
  /** One pixel from the middle, as 0xBBGGRR. */
  colour: Int32Array;
}

/** What the one pass over the pixels leaves behind. */
export interface Scan {
  width: number;
  height: number;
  lossy: boolean;
  /** One bit for every pixel. */
  ink: InkMap;
  cells: Cells;
  /** The tone of the darkest ink in each column and each row of pixels. */
  columnTones: Uint8Array;
  rowTones: Uint8Array;
}

function emptyScan({ width, height, lossy }: PixelSource): Scan {
  const size = clamp(
    Math.ceil(Math.max(width, height) / MAX_CELLS),
    1,
    MAX_CELL_PX,
  );
  const cols = Math.ceil(width / size);
  const rows = Math.ceil(height / size);
  return {
    width,
    height,
    lossy,
    ink: emptyInkMap({ x: 0, y: 0, w: width, h: height }, 0),
    cells: {
      cols,
      rows,
      size,
      inkColour: new Int32Array(cols * rows),
      inkLight: new Uint16Array(cols * rows).fill(FULL_LIGHT),
      inkSum: new Uint32Array(cols * rows),
      colour: new Int32Array(cols * rows),
    },
    columnTones: new Uint8Array(width).fill(255),
    rowTones: new Uint8Array(height).fill(255),
  };
}

/**
 * The only loop that sees every pixel. Hermes interprets it, so it calls
 * nothing and gets past blank pixels in as few operations as it can.
 */
function scanRow(scan: Scan, pixels: Int32Array, y: number) {
  const { width, columnTones } = scan;
  const { size, cols, inkColour, inkLight, inkSum } = scan.cells;
  const { words } = scan.ink;
  const inkTone = INK_TONE;
  const clearAlpha = CLEAR_ALPHA;
  const fullLight = FULL_LIGHT;
  const nearWhite = NEAR_WHITE;
  const firstWord = y * Math.ceil(width / 32);
  const firstCell = Math.floor(y / size) * cols;
  let lastBlank = -1;
  let rowTone = 255;
  let x = 0;
  while (x < width) {
    const first = pixels[x];
    if (first === lastBlank || (first & nearWhite) === nearWhite) {
      x++;
      continue;
    }
    // This may be ink: gather it from here to the end of the cell.
    const start = x;
    const left = x - (x % size);
    const end = left + size < width ? left + size : width;
    let bits = 0;
    let sum = 0;
    let darkest = 0;
    let leastLight = fullLight;
    for (let bit = 1; x < end; x++, bit <<= 1) {
      const pixel = pixels[x];
      let tone = pixel & 255;
      const green = (pixel >> 8) & 255;
      const blue = (pixel >> 16) & 255;
      const light = tone + green + blue;
      if (green < tone) {
        tone = green;
      }
      if (blue < tone) {
        tone = blue;
      }
      if (tone >= inkTone || pixel >>> 24 <= clearAlpha) {
        lastBlank = pixel;
        continue;
      }
      bits |= bit;
      sum += inkTone - tone;
      if (light < leastLight) {
        leastLight = light;
        darkest = pixel;
      }
      if (tone < rowTone) {
        rowTone = tone;
      }
      if (tone < columnTones[x]) {
        columnTones[x] = tone;
      }
    }
    if (bits !== 0) {
      const word = firstWord + (start >> 5);
      const offset = start & 31;
      words[word] |= bits << offset;
      if (offset + end - start > 32) {
        words[word + 1] |= bits >>> (32 - offset);
      }
      const cell = firstCell + left / size;
      inkSum[cell] += sum;
      if (leastLight < inkLight[cell]) {
        inkLight[cell] = leastLight;
        inkColour[cell] = darkest;
      }
    }
  }
  scan.rowTones[y] = rowTone;
}

function sampleColours(cells: Cells, pixels: Int32Array, row: number) {
  const { size, cols, colour } = cells;
  const last = pixels.length - 1;
  let x = size >> 1;
  for (let at = row * cols, end = at + cols; at < end; at++, x += size) {
    const pixel = pixels[x < last ? x : last];
    colour[at] = pixel >>> 24 > CLEAR_ALPHA ? pixel & WHITE : WHITE;
  }
}

export async function scanPixels(source: PixelSource, pace: Pace) {
  const scan = emptyScan(source);
  const { width, height, cells } = scan;
  const stripRows = Math.ceil(STRIP_PIXELS / width);
  for (let top = 0; top < height; top += stripRows) {
    const count = Math.min(stripRows, height - top);
    const { buffer, byteOffset } = source.readRows(top, count);
    for (let y = top; y < top + count; y++) {
      // Every supported processor is little-endian: red is the lowest byte.
      const pixels = new Int32Array(
        buffer,
        byteOffset + (y - top) * width * 4,
        width,
      );
      scanRow(scan, pixels, y);
      const row = Math.floor(y / cells.size);
      if (y === Math.min(row * cells.size + (cells.size >> 1), height - 1)) {
        sampleColours(cells, pixels, row);
      }
    }
    await pace((top + count) / height);
  }
  return scan;
}
