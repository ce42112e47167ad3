import type { Frame } from '@/hooks/useMeasured';
import { joinedLength, type SheetAxes } from '@/tiling/grid';
import { clamp, type InchRect, type Point } from '@/tiling/rect';

const PADDING = 16;
/** Panning always leaves this much of the poster in view. */
const LEAST_VISIBLE = 64;
const MOST_POINTS_PER_INCH = 300;

/** Places the layout's origin at (x, y) on screen, at `scale` points an inch. */
export type Viewport = { x: number; y: number; scale: number };

/** The sheets taped together, with `marginIn` of paper around them. */
export function posterArea(
  { across, down }: SheetAxes,
  cols: number,
  rows: number,
  marginIn: number,
): InchRect {
  'worklet';
  return {
    xIn: -marginIn,
    yIn: -marginIn,
    wIn: joinedLength(across, cols) + 2 * marginIn,
    hIn: joinedLength(down, rows) + 2 * marginIn,
  };
}

export function onScreen(area: InchRect, { x, y, scale }: Viewport) {
  'worklet';
  return {
    x: x + area.xIn * scale,
    y: y + area.yIn * scale,
    width: area.wIn * scale,
    height: area.hIn * scale,
  };
}

export function fitViewport(
  poster: InchRect,
  { width, height }: Frame,
): Viewport {
  const padding = Math.min(PADDING, height / 4, width / 4);
  const scale = Math.min(
    (width - 2 * padding) / poster.wIn,
    (height - 2 * padding) / poster.hIn,
  );
  return {
    x: width / 2 - (poster.xIn + poster.wIn / 2) * scale,
    y: height / 2 - (poster.yIn + poster.hIn / 2) * scale,
    scale,
  };
}

export function panViewport(
  view: Viewport,
  by: Point,
  poster: InchRect,
  frame: Frame,
): Viewport {
  'worklet';
  const { width, height } = onScreen(poster, view);
  return {
    x: clamp(view.x + by.x, LEAST_VISIBLE - width, frame.width - LEAST_VISIBLE),
    y: clamp(
      view.y + by.y,
      LEAST_VISIBLE - height,
      frame.height - LEAST_VISIBLE,
    ),
    scale: view.scale,
  };
}

export function zoomViewport(
  view: Viewport,
  by: number,
  about: Point,
  leastScale: number,
): Viewport {
  'worklet';
  const scale = clamp(view.scale * by, leastScale, MOST_POINTS_PER_INCH);
  const change = scale / view.scale;
  return {
    x: about.x + (view.x - about.x) * change,
    y: about.y + (view.y - about.y) * change,
    scale,
  };
}
