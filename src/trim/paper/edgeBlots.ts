import { longSide } from '../rects';
import { highestOf } from '../statistics';
import type { Rated } from './merit';

// Shares are of the image's long side.

/** Page edges, lid shadows and torn fringes lie within this share of the edge. */
export const RIM_SHARE = 0.025;
/** The line of a page's edge is thinner than this share; lettering is not. */
const STREAK_SHARE = 0.006;
/** A line further from the edge than this share was drawn there. */
const STREAK_DEPTH_SHARE = 0.016;
/** A streak is at least this many times as long as its drift from the edge. */
const STREAK_ASPECT = 5;
/** A blot this many cells from the edge is cut off by it. */
const TOUCH_CELLS = 1;

/** A drawn border goes right round, with paper between it and the edge. */
function isBorder({ rect, runs, mean }: Rated) {
  const midX = rect.x + (rect.w >> 1);
  const midY = rect.y + (rect.h >> 1);
  const across = runs.filter(run => run.y === midY);
  const down = runs.filter(run => run.from <= midX && run.to > midX);
  return (
    mean > 2 * TOUCH_CELLS &&
    across.some(run => run.to < midX) &&
    across.some(run => run.from > midX) &&
    down.some(run => run.y < midY) &&
    down.some(run => run.y > midY) &&
    Math.min(rect.w, rect.h) > longSide(rect) / STREAK_ASPECT
  );
}

/** A lid's shadow or the line of a page's edge, with any crease that joins it. */
export function linesEdge(blot: Rated, length: number) {
  const { rect, area, near, mean, far } = blot;
  const rim = RIM_SHARE * length;
  const drift = Math.max(0, far) - Math.max(0, near) + 1;
  if (
    far > 2 * rim ||
    longSide(rect) < STREAK_ASPECT * drift ||
    isBorder(blot)
  ) {
    return false;
  }
  // Clear of the edge, it has to be one thin line.
  const isStreak =
    area / longSide(rect) <= STREAK_SHARE * length &&
    Math.min(rect.w, rect.h) <= 2 * rim;
  return near <= TOUCH_CELLS
    ? mean <= rim
    : isStreak && mean <= STREAK_DEPTH_SHARE * length;
}

/** A scrap of something that lies mostly off the page. */
export function comesFromOutside(group: Rated[], length: number) {
  const best = highestOf(group, blot => blot.merit);
  const main = group.filter(blot => blot.merit >= Math.min(1, best));
  return (
    main.filter(blot => blot.near <= TOUCH_CELLS).length >= main.length / 2 &&
    main.every(blot => blot.far <= RIM_SHARE * length && !isBorder(blot))
  );
}
