import type { PixelRect } from '@/tiling/rect';
import { uniteAll } from './rects';
import { bodyOf } from './strays';
import { DEFAULT_SENSITIVITY, type Analysis } from './types';

/** Stops closer than this share of the image are one stop to a finger. */
const MIN_SPACING_SHARE = 0.015;
/** With more stops than this a handle could not rest between them. */
const MAX_STOPS = 12;

/** Where each handle snaps, in ascending order. Right and bottom are exclusive. */
export function inkEdges({ width, height, marks }: Analysis) {
  const artwork = marks.auto.filter(
    mark => mark.countsFrom <= DEFAULT_SENSITIVITY,
  );
  const byImportance = [
    uniteAll(artwork),
    bodyOf(artwork),
    uniteAll(marks.exact),
    ...artwork.filter(mark => mark.visible).map(mark => mark.rect),
  ].filter(rect => rect !== null);
  const spacing = MIN_SPACING_SHARE * Math.max(width, height);

  function stopsAt(edgeOf: (rect: PixelRect) => number) {
    const stops: number[] = [];
    for (const edge of byImportance.map(edgeOf)) {
      if (stops.every(stop => Math.abs(stop - edge) >= spacing)) {
        stops.push(edge);
      }
    }
    return stops.slice(0, MAX_STOPS).sort((a, b) => a - b);
  }

  return {
    left: stopsAt(rect => rect.x),
    top: stopsAt(rect => rect.y),
    right: stopsAt(rect => rect.x + rect.w),
    bottom: stopsAt(rect => rect.y + rect.h),
  };
}
