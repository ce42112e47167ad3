import type { Pace } from '@/tasks/pace';
import { gridLength, type Grid } from '../scan';
import { RIM_SHARE } from './edgeBlots';
import { CROWD, presenceOf, type Rated } from './merit';
import { indexRegions } from './neighbours';

/** Stipple dots, or letters, are no further apart than this share of the image. */
export const REACH_SHARE = 0.022;
/** Dots from one pen are within this factor of each other. */
const SAME_PEN = 1.6;
/** They are far clearer than flecks in the paper, which also come in swarms. */
const STIPPLE_CLARITY = 2;
/** A faint line breaks into scraps. One under this merit could be grain. */
const SCRAP_MERIT = 0.15;

/** Whether a blot could be a piece of a faint line of this strength. */
export const isScrap = (blot: Rated, strength: number) =>
  blot.merit >= SCRAP_MERIT &&
  blot.clarity < STIPPLE_CLARITY &&
  blot.strength * SAME_PEN >= strength;

/** Gives a test for a blot beside an anchor, or among many of its own kind. */
export async function companyTest(
  blots: Rated[],
  isAnchor: (blot: Rated) => boolean,
  grid: Grid,
  pace: Pace,
) {
  const reach = REACH_SHARE * gridLength(grid);
  const within = await indexRegions(blots, grid, pace);
  const besideAnchor = (blot: Rated) =>
    within(blot, reach * Math.min(1, blot.merit) ** 2).some(index =>
      isAnchor(blots[index]),
    );
  const continuesAnchor = (blot: Rated) =>
    within(blot, reach / 2).some(
      index => isAnchor(blots[index]) && isScrap(blot, blots[index].strength),
    );
  const inStipple = (blot: Rated) =>
    within(blot, 2 * reach)
      .map(index => blots[index].merit / blot.merit)
      .filter(ratio => Math.max(ratio, 1 / ratio) <= SAME_PEN).length > CROWD;
  return (blot: Rated) =>
    besideAnchor(blot) ||
    (blot.merit >= SCRAP_MERIT && continuesAnchor(blot)) ||
    (presenceOf(blot) === 1 &&
      blot.clarity >= STIPPLE_CLARITY &&
      blot.near > RIM_SHARE * gridLength(grid) &&
      inStipple(blot));
}
