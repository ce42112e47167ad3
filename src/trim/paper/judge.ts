import type { Pace } from '@/tasks/pace';
import { containsRect } from '@/tiling/rect';
import { longSide, uniteAll } from '../rects';
import { gridLength, type Grid } from '../scan';
import { highestOf, lowestOf } from '../statistics';
import { inSteps } from '../steps';
import { CROWD, crowdMerit, presenceOf, type Rated } from './merit';
import { groupRegions, indexRegions } from './neighbours';

// Shares are of the image's long side.

/** Dots of a stipple and letters of a word lie within this share of each other. */
const REACH_SHARE = 0.022;
/** Page edges, lid shadows and torn fringes lie within this share of the edge. */
const RIM_SHARE = 0.025;
/** The line of a page's edge is thinner than this share; lettering is not. */
const STREAK_SHARE = 0.006;
/** A line further from the edge than this share was drawn there. */
const STREAK_DEPTH_SHARE = 0.016;
/** A streak is at least this many times as long as its drift from the edge. */
const STREAK_ASPECT = 5;
/** A blot this many cells from the edge is cut off by it. */
const TOUCH_CELLS = 1;
/** Marks on the edge come back near the top of the sensitivity range. */
const EDGE_MERIT = 0.35;
/** A speck that counts only for its company goes a little below the middle. */
const COMPANY_MERIT = 1.5;
/** Dots from one pen are within this factor of each other. */
const SAME_PEN = 1.6;
/** They are far clearer than flecks in the paper, which also come in swarms. */
const STIPPLE_CLARITY = 2;
/** A faint line breaks into scraps. One under this merit could be grain. */
const SCRAP_MERIT = 0.15;

/** Blots that stay or go together. */
export interface Verdict {
  blots: Rated[];
  merit: number;
}

/** A lid's shadow or the line of a page's edge, with any crease that joins it. */
function linesEdge({ rect, area, near, mean, far }: Rated, length: number) {
  const rim = RIM_SHARE * length;
  const drift = Math.max(0, far) - Math.max(0, near) + 1;
  if (far > 2 * rim || longSide(rect) < STREAK_ASPECT * drift) {
    return false;
  }
  // Clear of the edge it has to be one thin line, or it is a drawn border.
  const isStreak =
    area / longSide(rect) <= STREAK_SHARE * length &&
    Math.min(rect.w, rect.h) <= 2 * rim;
  return near <= TOUCH_CELLS
    ? mean <= rim
    : isStreak && mean <= STREAK_DEPTH_SHARE * length;
}

/** A scrap of something that lies mostly off the page. */
function comesFromOutside(group: Rated[], length: number) {
  const best = highestOf(group, blot => blot.merit);
  const main = group.filter(blot => blot.merit >= Math.min(1, best));
  return (
    main.some(blot => blot.near <= TOUCH_CELLS) &&
    main.every(blot => blot.far <= RIM_SHARE * length)
  );
}

/** Whether a blot could be a piece of a faint line of this strength. */
const isScrap = (blot: Rated, strength: number) =>
  blot.merit >= SCRAP_MERIT &&
  blot.clarity < STIPPLE_CLARITY &&
  blot.strength * SAME_PEN >= strength;

/** Gives a test for a blot beside an anchor, or among many of its own kind. */
async function companyTest(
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

function judgeGroup(
  group: Rated[],
  attached: Set<Rated>,
  length: number,
): Verdict[] {
  const best = highestOf(group, blot => blot.merit);
  if (
    !group.some(blot => attached.has(blot)) &&
    comesFromOutside(group, length)
  ) {
    return [{ blots: group, merit: Math.min(best, EDGE_MERIT) }];
  }
  const together = crowdMerit(group);
  if (together >= 1) {
    return [{ blots: group, merit: Math.max(best, together) }];
  }
  const hosts = group.filter(blot => blot.merit >= 1 || attached.has(blot));
  const faintest = lowestOf(hosts, blot => blot.strength);
  return group.map(blot => {
    const inCompany =
      attached.has(blot) ||
      (best >= 1 && presenceOf(blot) === 1) ||
      isScrap(blot, faintest);
    return {
      blots: [blot],
      merit: Math.max(
        blot.merit,
        inCompany && blot.merit < 1 ? COMPANY_MERIT : 0,
      ),
    };
  });
}

/**
 * Clear marks away from the edge anchor the artwork. Whatever lies beyond them
 * is judged by its own merit, its company and its place on the page.
 */
export async function judgeBlots(
  blots: Rated[],
  grid: Grid,
  pace: Pace,
): Promise<Verdict[]> {
  const length = gridLength(grid);
  const reach = REACH_SHARE * length;
  const isAnchor = (blot: Rated) =>
    blot.merit >= 1 &&
    blot.far > RIM_SHARE * length &&
    !linesEdge(blot, length);
  const anchors = blots.filter(isAnchor);
  const core = uniteAll(anchors);
  const hasCompany = await companyTest(blots, isAnchor, grid, pace);
  const verdicts = anchors.map(blot => ({ blots: [blot], merit: blot.merit }));
  const outlying: Rated[] = [];
  const attached = new Set<Rated>();
  await inSteps(blots.length, pace, index => {
    const blot = blots[index];
    if (linesEdge(blot, length)) {
      verdicts.push({ blots: [blot], merit: Math.min(blot.merit, EDGE_MERIT) });
    } else if (!core || !containsRect(core, blot.rect)) {
      outlying.push(blot);
      if (hasCompany(blot)) {
        attached.add(blot);
      }
    }
  });
  const groups = await groupRegions(
    outlying,
    grid,
    blot => reach * presenceOf(blot) ** 2,
    pace,
  );
  await inSteps(groups.length, pace, index => {
    verdicts.push(...judgeGroup(groups[index], attached, length));
  });
  return verdicts;
}
