import type { Pace } from '@/tasks/pace';
import { containsRect, uniteRects, type PixelRect } from '@/tiling/rect';
import { largestFirst } from './rects';
import { inSteps } from './steps';
import { isTiny } from './strays';
import type { Mark } from './types';

/** The largest marks stay wherever they lie, for the handles to snap to. */
const LANDMARKS = 24;
/** Enough to ring, and few enough to go through under a moving slider. */
const MAX_SEPARATE = 160;

/**
 * Cuts any number of marks down to a few hundred that give the same box at
 * every sensitivity.
 */
export async function shortlist(
  marks: Mark[],
  image: PixelRect,
  pace: Pace,
): Promise<Mark[]> {
  const sorted = largestFirst(marks);
  const separate: Mark[] = [];
  const pooled = new Map<number, Mark>();
  let certain: PixelRect | undefined;
  await inSteps(sorted.length, pace, index => {
    const { rect, countsFrom, visible } = sorted[index];
    if (index >= LANDMARKS && certain && containsRect(certain, rect)) {
      return;
    }
    if (countsFrom === 0 && !isTiny(rect, image)) {
      certain = uniteRects(certain ?? rect, rect);
    }
    if (visible && separate.length < MAX_SEPARATE) {
      separate.push(sorted[index]);
    } else {
      const pool = uniteRects(pooled.get(countsFrom)?.rect ?? rect, rect);
      pooled.set(countsFrom, { rect: pool, countsFrom, visible: false });
    }
  });
  return separate.concat(Array.from(pooled.values()));
}
