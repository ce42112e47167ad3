import type { Pace } from '@/tasks/pace';
import { intersectRects, type PixelRect } from '@/tiling/rect';
import { inSteps } from './steps';

/**
 * One bit for each square of pixels, set when any of them is ink. Squares and
 * words line up with the image's corner, and only those that `bounds` touches
 * are stored.
 */
export interface InkMap {
  /** No ink lies outside this. */
  bounds: PixelRect;
  /** A square is 2 ** shift pixels wide. */
  shift: number;
  /** Row by row, 32 squares to a word, the leftmost in the lowest bit. */
  words: Int32Array;
}

/** 512 KB, which leaves the artwork over 1,000 squares on its long side. */
const MAX_STORED_WORDS = 2 ** 17;

/** The words that cover an area: `x` and `w` count words, `y` and `h` rows. */
export function wordsOver(area: PixelRect, shift: number): PixelRect {
  const x = area.x >> (shift + 5);
  const y = area.y >> shift;
  return {
    x,
    y,
    w: ((area.x + area.w - 1) >> (shift + 5)) - x + 1,
    h: ((area.y + area.h - 1) >> shift) - y + 1,
  };
}

export function emptyInkMap(bounds: PixelRect, shift: number): InkMap {
  const { w, h } = wordsOver(bounds, shift);
  return { bounds, shift, words: new Int32Array(w * h) };
}

/** Never false where an ink pixel lies. */
export function hasInk(map: InkMap, area: PixelRect): boolean {
  const { bounds, shift, words } = map;
  const part = intersectRects(area, bounds);
  if (!part) {
    return false;
  }
  const stored = wordsOver(bounds, shift);
  const wanted = wordsOver(part, shift);
  const stride = stored.w;
  const start = (wanted.y - stored.y) * stride + wanted.x - stored.x;
  const end = start + wanted.h * stride;
  const firstMask = -1 << ((part.x >> shift) & 31);
  const lastMask = ~(-2 << (((part.x + part.w - 1) >> shift) & 31));
  for (let column = 0; column < wanted.w; column++) {
    const mask =
      (column === 0 ? firstMask : -1) &
      (column === wanted.w - 1 ? lastMask : -1);
    for (let at = start + column; at < end; at += stride) {
      if (words[at] & mask) {
        return true;
      }
    }
  }
  return false;
}

/** The widest margin, below `limit`, that `isClear`. */
function widestMargin(limit: number, isClear: (margin: number) => boolean) {
  let margin = 0;
  // Strides of a word, then finer: a column costs as much to test as a word.
  for (let stride = 32; stride >= 1; stride >>= 1) {
    while (margin + stride < limit && isClear(margin + stride)) {
      margin += stride;
    }
  }
  return margin;
}

/** Shrinks an area that holds ink until ink touches all four sides. */
export function shrinkToInk(map: InkMap, area: PixelRect): PixelRect {
  const { x, y, w, h } = area;
  const left = widestMargin(w, n => !hasInk(map, { x, y, w: n, h }));
  const top = widestMargin(h, n => !hasInk(map, { x, y, w, h: n }));
  const right = widestMargin(
    w,
    n => !hasInk(map, { x: x + w - n, y, w: n, h }),
  );
  const bottom = widestMargin(
    h,
    n => !hasInk(map, { x, y: y + h - n, w, h: n }),
  );
  return { x: x + left, y: y + top, w: w - left - right, h: h - top - bottom };
}

/** Joins each pair of neighbouring bits, which leaves 16. */
function joinPairs(word: number) {
  let bits = (word | (word >>> 1)) & 0x55555555;
  bits = (bits | (bits >> 1)) & 0x33333333;
  bits = (bits | (bits >> 2)) & 0x0f0f0f0f;
  bits = (bits | (bits >> 4)) & 0x00ff00ff;
  return (bits | (bits >> 8)) & 0xffff;
}

async function halve(map: InkMap, pace: Pace): Promise<InkMap> {
  const half = emptyInkMap(map.bounds, map.shift + 1);
  const from = wordsOver(map.bounds, map.shift);
  const to = wordsOver(half.bounds, half.shift);
  await inSteps(from.h, pace, row => {
    const source = map.words;
    const target = half.words;
    const sourceRow = row * from.w - from.x;
    const targetRow = (((from.y + row) >> 1) - to.y) * to.w - to.x;
    for (let x = from.x, end = x + from.w; x < end; x++) {
      const word = source[sourceRow + x];
      if (word !== 0) {
        const bits = word === -1 ? 0xffff : joinPairs(word);
        target[targetRow + (x >> 1)] |= bits << ((x & 1) * 16);
      }
    }
  });
  return half;
}

/** Crops a map to `bounds`, and coarsens it until it is small enough to store. */
export async function compactInkMap(
  map: InkMap,
  bounds: PixelRect,
  pace: Pace,
): Promise<InkMap> {
  let compact = emptyInkMap(bounds, map.shift);
  const from = wordsOver(map.bounds, map.shift);
  const to = wordsOver(bounds, map.shift);
  await inSteps(to.h, pace, row => {
    const start = (to.y + row - from.y) * from.w + to.x - from.x;
    compact.words.set(map.words.subarray(start, start + to.w), row * to.w);
  });
  while (compact.words.length > MAX_STORED_WORDS) {
    compact = await halve(compact, pace);
  }
  return compact;
}
