import type { Pace } from '@/tasks/pace';
import { containsRect } from '@/tiling/rect';
import { uniteAll } from '../rects';
import { gridLength, type Grid } from '../scan';
import { highestOf, lowestOf } from '../statistics';
import { inSteps } from '../steps';
import { companyTest, isScrap, REACH_SHARE } from './company';
import { comesFromOutside, linesEdge, RIM_SHARE } from './edgeBlots';
import { crowdMerit, presenceOf, type Rated } from './merit';
import { groupRegions } from './neighbours';

/** Marks on the edge come back near the top of the sensitivity range. */
const EDGE_MERIT = 0.35;
/** A speck that counts only for its company goes a little below the middle. */
const COMPANY_MERIT = 1.5;

/** Blots that stay or go together. */
export interface Verdict {
  blots: Rated[];
  merit: number;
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
