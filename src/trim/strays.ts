import { uniteRects, type PixelRect } from '@/tiling/rect';
import { gapBetween, longSide, uniteAll } from './rects';
import type { Mark } from './types';

/** A mark up to this share of the whole artwork's length is tiny. */
const TINY_SHARE = 0.025;
/** Holding the box open by this share loses a quarter inch in twelve. */
const NOTICEABLE_SHARE = 0.02;
/** More outlying dots than this are a pattern, not an accident. */
const MAX_STRAYS = 12;

/** The box of the marks that are too large to be strays. */
export function bodyOf(marks: Mark[]): PixelRect | null {
  const all = uniteAll(marks);
  return all && uniteAll(marks.filter(({ rect }) => !isTiny(rect, all)));
}

export const isTiny = (rect: PixelRect, beside: PixelRect) =>
  longSide(rect) <= TINY_SHARE * longSide(beside);

/** The tiny marks that stand clear of the rest and hold the box open. */
export function findStrays(marks: Mark[]): Mark[] {
  const body = bodyOf(marks);
  if (!body) {
    return [];
  }
  const strays = marks.filter(({ rect }) => {
    const { w, h } = uniteRects(body, rect);
    return (
      Math.max(w / body.w, h / body.h) > 1 + NOTICEABLE_SHARE &&
      gapBetween(body, rect) > longSide(rect)
    );
  });
  return strays.length <= MAX_STRAYS ? strays : [];
}
