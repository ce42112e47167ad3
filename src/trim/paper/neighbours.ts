import { intersectRects } from '@/tiling/rect';
import type { Pace } from '@/tasks/pace';
import { growRect } from '../rects';
import { joinSets, paintRegion, rootOf, type Region } from '../regions';
import type { Grid } from '../scan';
import { inSteps } from '../steps';

/** Gives a function that lists, by index, the regions within reach of a region. */
export async function indexRegions(regions: Region[], grid: Grid, pace: Pace) {
  const { cols, rows } = grid;
  const owners = new Int32Array(cols * rows).fill(-1);
  await inSteps(regions.length, pace, index =>
    paintRegion(owners, grid, regions[index], index),
  );

  return ({ rect }: Region, reach: number) => {
    const around = growRect(rect, Math.round(reach));
    const { x, y, w, h } =
      intersectRects(around, { x: 0, y: 0, w: cols, h: rows }) ?? rect;
    const found = new Set<number>();
    let last = -1;
    for (let row = y; row < y + h; row++) {
      for (let at = row * cols + x, end = at + w; at < end; at++) {
        const owner = owners[at];
        if (owner >= 0 && owner !== last) {
          found.add(owner);
          last = owner;
        }
      }
    }
    return Array.from(found);
  };
}

/** Gathers regions into chains in which each link is within one's reach. */
export async function groupRegions<T extends Region>(
  regions: T[],
  grid: Grid,
  reachOf: (region: T) => number,
  pace: Pace,
): Promise<T[][]> {
  const within = await indexRegions(regions, grid, pace);
  const parents = regions.map((_, index) => index);
  await inSteps(regions.length, pace, index => {
    for (const other of within(regions[index], reachOf(regions[index]))) {
      joinSets(parents, index, other);
    }
  });
  const groups = new Map<number, T[]>();
  await inSteps(regions.length, pace, index => {
    const root = rootOf(parents, index);
    const group = groups.get(root) ?? [];
    group.push(regions[index]);
    groups.set(root, group);
  });
  return Array.from(groups.values());
}
