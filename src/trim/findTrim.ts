import {
  intersectRects,
  containsRect,
  sameRect,
  type PixelRect,
} from '@/tiling/rect';
import { growRect, longSide, uniteAll } from './rects';
import { findStrays } from './strays';
import type { Analysis, Mark, TrimFinding, TrimSettings } from './types';

/** More rings than this hide the picture. */
const MAX_LEFT_OUT = 36;

/** Allows for the two modes drawing the same mark a little differently. */
const isAmong = (tapped: PixelRect[], { rect }: Mark) =>
  tapped.some(
    other =>
      intersectRects(other, rect) &&
      containsRect(growRect(other, longSide(other)), rect),
  );

/** Works from the stored marks alone, so it can run under a slider. */
export function findTrim(
  { width, height, marks }: Analysis,
  { mode, sensitivity, kept, dropped }: TrimSettings,
): TrimFinding {
  const counted: Mark[] = [];
  const tappedOut: Mark[] = [];
  const passedOver: Mark[] = [];
  for (const mark of marks[mode]) {
    if (mark.visible && isAmong(kept, mark)) {
      counted.push(mark);
    } else if (isAmong(dropped, mark)) {
      tappedOut.push(mark);
    } else {
      (mark.countsFrom <= sensitivity ? counted : passedOver).push(mark);
    }
  }
  const image = { x: 0, y: 0, w: width, h: height };
  const box = uniteAll(counted) ?? image;
  return {
    box: sameRect(box, image) ? null : box,
    leftOut: [...tappedOut, ...passedOver]
      .filter(mark => mark.visible && !containsRect(box, mark.rect))
      .slice(0, MAX_LEFT_OUT)
      .map(mark => mark.rect),
    strays: findStrays(counted)
      .filter(mark => mark.visible)
      .map(mark => mark.rect),
  };
}
