import { clamp, type PixelRect, type Point } from './rect';

export const SIDES = ['left', 'top', 'right', 'bottom'] as const;
export type Side = (typeof SIDES)[number];

/** The coordinate that a side moves along. */
export const axisOf = (side: Side) =>
  side === 'left' || side === 'right' ? 'x' : 'y';

export const edgesOf = ({ x, y, w, h }: PixelRect): Record<Side, number> => ({
  left: x,
  top: y,
  right: x + w,
  bottom: y + h,
});

/** Moves one side, staying inside `bounds` and a pixel clear of the opposite side. */
export function moveEdge(
  box: PixelRect,
  side: Side,
  to: number,
  bounds: PixelRect,
): PixelRect {
  const edges = edgesOf(box);
  const [low, high] = {
    left: [0, edges.right - 1],
    top: [0, edges.bottom - 1],
    right: [edges.left + 1, bounds.w],
    bottom: [edges.top + 1, bounds.h],
  }[side];
  edges[side] = clamp(Math.round(to), low, high);
  const { left, top, right, bottom } = edges;
  return { x: left, y: top, w: right - left, h: bottom - top };
}

/** The point of an edge or corner that is nearest to `near`, or else its middle. */
export function pointOn(
  box: PixelRect,
  sides: Side[],
  near?: Point | null,
): Point {
  const edges = edgesOf(box);
  const point = {
    x: clamp(near?.x ?? box.x + box.w / 2, edges.left, edges.right),
    y: clamp(near?.y ?? box.y + box.h / 2, edges.top, edges.bottom),
  };
  for (const side of sides) {
    point[axisOf(side)] = edges[side];
  }
  return point;
}

/** The nearest stop within `reach`, or else `value`. */
export function snap(value: number, stops: number[], reach: number) {
  const distance = (stop: number) => Math.abs(stop - value);
  const near = stops.filter(stop => distance(stop) <= reach);
  return near.sort((a, b) => distance(a) - distance(b))[0] ?? value;
}

export const mirrorRect = (rect: PixelRect, imageWidth: number): PixelRect => ({
  ...rect,
  x: imageWidth - rect.x - rect.w,
});
