export interface Point {
  x: number;
  y: number;
}

/** Whole pixels of the upright, unmirrored image. */
export interface PixelRect {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** Inches from the top left of the first sheet's printable area. */
export interface InchRect {
  xIn: number;
  yIn: number;
  wIn: number;
  hIn: number;
}

export const sameRect = (a: PixelRect, b: PixelRect) =>
  a.x === b.x && a.y === b.y && a.w === b.w && a.h === b.h;

export const containsRect = (outer: PixelRect, inner: PixelRect) =>
  sameRect(outer, uniteRects(outer, inner));

export function uniteRects(a: PixelRect, b: PixelRect): PixelRect {
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  return {
    x,
    y,
    w: Math.max(a.x + a.w, b.x + b.w) - x,
    h: Math.max(a.y + a.h, b.y + b.h) - y,
  };
}

export function clamp(value: number, low: number, high: number) {
  'worklet';
  return Math.min(Math.max(value, low), high);
}

export function intersectRects(a: PixelRect, b: PixelRect): PixelRect | null {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const w = Math.min(a.x + a.w, b.x + b.w) - x;
  const h = Math.min(a.y + a.h, b.y + b.h) - y;
  return w > 0 && h > 0 ? { x, y, w, h } : null;
}

/** Where `rect` lands when its image is drawn at `scale` from `origin`. */
export const placeRect = (
  rect: PixelRect,
  scale: number,
  origin: Point,
): PixelRect => ({
  x: origin.x + rect.x * scale,
  y: origin.y + rect.y * scale,
  w: rect.w * scale,
  h: rect.h * scale,
});
