import { containsRect, type PixelRect } from '@/tiling/rect';
import { wordsOver } from './inkMap';
import type { Analysis, Mark } from './types';

// The file is 32-bit words: a header, Exact's marks, Auto's marks, the ink map
// and a checksum of all that.

/** Raise this when the layout changes, or the way that marks are found. */
const FORMAT_VERSION = 4;
const HEADER_WORDS = 10;
const MARK_WORDS = 6;
/** Squares of 256 pixels are far coarser than the largest image needs. */
const MAX_SHIFT = 8;

/** Each step can be undone, so damage to any one word changes the result. */
function checksum(words: Int32Array) {
  let sum = words.length;
  for (let at = 0, end = words.length - 1; at < end; at++) {
    sum = (((sum << 5) | (sum >>> 27)) + (words[at] ^ at)) | 0;
  }
  return sum;
}

const rectWords = ({ x, y, w, h }: PixelRect) => [x, y, w, h];

export function encodeAnalysis(analysis: Analysis): Uint8Array {
  const { width, height, inkMap, marks } = analysis;
  const head = [
    FORMAT_VERSION,
    width,
    height,
    marks.exact.length,
    marks.auto.length,
    inkMap.shift,
    ...rectWords(inkMap.bounds),
    ...[...marks.exact, ...marks.auto].flatMap(mark => [
      ...rectWords(mark.rect),
      mark.countsFrom,
      Number(mark.visible),
    ]),
  ];
  const words = new Int32Array(head.length + inkMap.words.length + 1);
  words.set(head);
  words.set(inkMap.words, head.length);
  words[words.length - 1] = checksum(words);
  return new Uint8Array(words.buffer);
}

function readMark(words: Int32Array, index: number): Mark {
  const at = HEADER_WORDS + index * MARK_WORDS;
  const [x, y, w, h, countsFrom, visible] = words.subarray(at, at + MARK_WORDS);
  return { rect: { x, y, w, h }, countsFrom, visible: visible === 1 };
}

/** Null for damaged bytes and for another version's. */
export function decodeAnalysis(bytes: Uint8Array): Analysis | null {
  if (bytes.length % 4 !== 0 || bytes.length <= HEADER_WORDS * 4) {
    return null;
  }
  // A copy, since the bytes may not start on a word.
  const words = new Int32Array(new Uint8Array(bytes).buffer);
  const [version, width, height, exactCount, autoCount, shift, x, y, w, h] =
    words.subarray(0, HEADER_WORDS);
  const inImage = (rect: PixelRect) =>
    Math.min(rect.w, rect.h) >= 0 &&
    containsRect({ x: 0, y: 0, w: width, h: height }, rect);
  const bounds = { x, y, w, h };
  const stored = wordsOver(bounds, shift);
  const mapStart = HEADER_WORDS + (exactCount + autoCount) * MARK_WORDS;
  const mapEnd = words.length - 1;
  if (
    version !== FORMAT_VERSION ||
    Math.min(exactCount, autoCount, shift) < 0 ||
    shift > MAX_SHIFT ||
    !inImage(bounds) ||
    mapStart + stored.w * stored.h !== mapEnd ||
    words[mapEnd] !== checksum(words)
  ) {
    return null;
  }
  const marks = Array.from({ length: exactCount + autoCount }, (_, index) =>
    readMark(words, index),
  );
  if (!marks.every(mark => inImage(mark.rect))) {
    return null;
  }
  return {
    width,
    height,
    inkMap: { bounds, shift, words: words.slice(mapStart, mapEnd) },
    marks: { exact: marks.slice(0, exactCount), auto: marks.slice(exactCount) },
  };
}
