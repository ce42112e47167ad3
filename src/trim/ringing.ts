import type { PixelRect } from '@/tiling/rect';
import { insetRect } from './rects';
import { INK_TONE, type Scan } from './scan';

/** JPEG codes colour in blocks of 16 pixels, and ringing stays in its block. */
const BLOCK_PX = 16;
/** Ringing is paler than this share of the edge that causes it. */
const RINGING_SHARE = 0.25;
/** Ripples break every few pixels. Pale ink unbroken for this long is drawn. */
const UNBROKEN_PX = 6;
/** Colour that bleeds out of an edge is unbroken too, but paler than this. */
const MIN_DRAWN_DEPTH = 20;
/** The smoothed tip of a curve is as pale as ringing, and up to this deep. */
const TIP_PX = 2;
/** An edge with ink along this share of the side is straight, and has no tip. */
const STRAIGHT_SHARE = 0.5;

/** One side of a mark. Lines of pixels count inwards from 0 at the side. */
interface MarkSide {
  lines: number;
  length: number;
  /** The darkest tone in a line, or undefined beyond the image. */
  toneOf(line: number): number | undefined;
  isInk(line: number, along: number): boolean;
}

function countAlong({ length }: MarkSide, holds: (along: number) => boolean) {
  let count = 0;
  for (let along = 0; along < length; along++) {
    count += holds(along) ? 1 : 0;
  }
  return count;
}

function isUnbroken(side: MarkSide, along: number) {
  let line = 0;
  while (line < UNBROKEN_PX && side.isInk(line, along)) {
    line++;
  }
  return line === UNBROKEN_PX;
}

/** How many lines hold nothing but ringing: -1 where JPEG wiped out a tip. */
function ringingWidth(side: MarkSide) {
  if (side.toneOf(-1) === undefined) {
    return 0;
  }
  const depths = Array.from(
    { length: Math.min(BLOCK_PX + TIP_PX, side.lines) },
    (_, line) => 255 - (side.toneOf(line) ?? INK_TONE),
  );
  const limit = RINGING_SHARE * Math.max(...depths);
  const pale = depths.findIndex(depth => depth >= limit);
  if (
    pale >= UNBROKEN_PX &&
    Math.min(...depths.slice(1, pale)) >= MIN_DRAWN_DEPTH &&
    countAlong(side, along => isUnbroken(side, along)) > 0
  ) {
    return 0;
  }
  const straight =
    side.length > BLOCK_PX &&
    countAlong(side, along => side.isInk(pale, along)) >=
      STRAIGHT_SHARE * side.length;
  return straight ? Math.max(0, pale - 1) : Math.max(-1, pale - TIP_PX);
}

/** Takes the JPEG ripples off the sides of a mark on white. */
export function shaveRinging(scan: Scan, rect: PixelRect): PixelRect {
  const { x, y, w, h } = rect;
  const { words } = scan.ink;
  const stride = Math.ceil(scan.width / 32);
  const isInk = (column: number, row: number) =>
    ((words[row * stride + (column >> 5)] >> (column & 31)) & 1) === 1;
  return insetRect(rect, (axis, edge, inwards) => {
    const at = (line: number) => edge + line * inwards;
    return ringingWidth(
      axis === 'x'
        ? {
            lines: w,
            length: h,
            toneOf: line => scan.columnTones[at(line)],
            isInk: (line, along) => isInk(at(line), y + along),
          }
        : {
            lines: h,
            length: w,
            toneOf: line => scan.rowTones[at(line)],
            isInk: (line, along) => isInk(x + along, at(line)),
          },
    );
  });
}
