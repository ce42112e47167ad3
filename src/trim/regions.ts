import type { Pace } from '@/tasks/pace';
import type { PixelRect } from '@/tiling/rect';
import type { Grid } from './scan';
import { inSteps } from './steps';

/** Cells side by side in row `y`, from `from` up to but not including `to`. */
export interface Run {
  y: number;
  from: number;
  to: number;
}

/** Cells that touch, by a side or a corner. */
export interface Region {
  /** In cells. */
  rect: PixelRect;
  area: number;
  /** From the top down. */
  runs: Run[];
}

/** Follows a union-find forest to the item that stands for `item`'s set. */
export function rootOf(parents: number[], item: number) {
  let at = item;
  while (parents[at] !== at) {
    parents[at] = parents[parents[at]];
    at = parents[at];
  }
  return at;
}

export function joinSets(parents: number[], a: number, b: number) {
  parents[rootOf(parents, a)] = rootOf(parents, b);
}

function addRun(region: Region, run: Run) {
  const { rect } = region;
  const right = Math.max(rect.x + rect.w, run.to);
  rect.x = Math.min(rect.x, run.from);
  rect.w = right - rect.x;
  rect.h = run.y + 1 - rect.y;
  region.area += run.to - run.from;
  region.runs.push(run);
}

/** The connected regions of the ones in a mask of ones and zeros. */
export async function findRegions(
  mask: Uint8Array,
  { cols, rows }: Grid,
  pace: Pace,
): Promise<Region[]> {
  const runs: Run[] = [];
  const parents: number[] = [];
  const rowStarts = [0];
  await inSteps(rows, pace, y => {
    const line = mask.subarray(y * cols, (y + 1) * cols);
    const aboveEnd = rowStarts[y];
    let above = rowStarts[Math.max(0, y - 1)];
    for (let from = line.indexOf(1); from >= 0;) {
      const gap = line.indexOf(0, from);
      const to = gap < 0 ? cols : gap;
      const index = runs.push({ y, from, to }) - 1;
      parents.push(index);
      while (above < aboveEnd && runs[above].to < from) {
        above++;
      }
      for (let at = above; at < aboveEnd && runs[at].from <= to; at++) {
        joinSets(parents, index, at);
      }
      from = line.indexOf(1, to);
    }
    rowStarts.push(runs.length);
  });

  const regions = new Map<number, Region>();
  await inSteps(rows, pace, y => {
    for (let at = rowStarts[y]; at < rowStarts[y + 1]; at++) {
      const root = rootOf(parents, at);
      let region = regions.get(root);
      if (!region) {
        region = {
          rect: { x: runs[at].from, y, w: 0, h: 0 },
          area: 0,
          runs: [],
        };
        regions.set(root, region);
      }
      addRun(region, runs[at]);
    }
  });
  return Array.from(regions.values());
}

/** About `count` of a region's cells, spread evenly over it. */
export function sampleCells(region: Region, { cols }: Grid, count: number) {
  const stride = Math.ceil(region.area / count);
  const samples: number[] = [];
  let skip = stride >> 1;
  for (const { y, from, to } of region.runs) {
    let x = from + skip;
    for (; x < to; x += stride) {
      samples.push(y * cols + x);
    }
    skip = x - to;
  }
  return samples;
}

export function paintRegion(
  target: Uint8Array | Int32Array,
  { cols }: Grid,
  region: Region,
  value: number,
) {
  for (const { y, from, to } of region.runs) {
    target.fill(value, y * cols + from, y * cols + to);
  }
}
