import { uniteRects, type PixelRect } from '@/tiling/rect';

export const longSide = (rect: PixelRect) => Math.max(rect.w, rect.h);

export const uniteAll = (items: { rect: PixelRect }[]): PixelRect | null =>
  items.length ? items.map(item => item.rect).reduce(uniteRects) : null;

export const largestFirst = <T extends { rect: PixelRect }>(items: T[]) =>
  [...items].sort((a, b) => b.rect.w + b.rect.h - a.rect.w - a.rect.h);

export const growRect = (rect: PixelRect, by: number): PixelRect => ({
  x: rect.x - by,
  y: rect.y - by,
  w: rect.w + 2 * by,
  h: rect.h + 2 * by,
});

export const scaleRect = (rect: PixelRect, by: number): PixelRect => ({
  x: rect.x * by,
  y: rect.y * by,
  w: rect.w * by,
  h: rect.h * by,
});

/** The clear distance between two rectangles: 0 when they touch. */
export function gapBetween(a: PixelRect, b: PixelRect) {
  return Math.hypot(
    Math.max(0, a.x - b.x - b.w, b.x - a.x - a.w),
    Math.max(0, a.y - b.y - b.h, b.y - a.y - a.h),
  );
}

/**
 * Moves each side in by `widthAt` of its outermost column or row. A rectangle
 * that would vanish stays as it is.
 */
export function insetRect(
  rect: PixelRect,
  widthAt: (axis: 'x' | 'y', edge: number, inwards: 1 | -1) => number,
): PixelRect {
  const x = rect.x + widthAt('x', rect.x, 1);
  const y = rect.y + widthAt('y', rect.y, 1);
  const w = rect.x + rect.w - widthAt('x', rect.x + rect.w - 1, -1) - x;
  const h = rect.y + rect.h - widthAt('y', rect.y + rect.h - 1, -1) - y;
  return w > 0 && h > 0 ? { x, y, w, h } : rect;
}
