import type { Pace } from '@/tasks/pace';
import { uniteRects, type PixelRect } from '@/tiling/rect';
import { findRegions, type Region } from '../regions';
import { INK_TONE } from '../scan';
import { inSteps, mapInSteps } from '../steps';
import { depthInSheet } from './outline';
import type { Page } from './page';

/** Three times a page of small print. More is a printed pattern, not a drawing. */
const MAX_BLOTS = 15_000;

/** One unbroken patch that is darker than the paper: a stroke, a letter, a speck. */
export interface Blot extends Region {
  /** The pixels that its ink would cover if it were solid black. */
  mass: number;
  /** Its contrast in percent, halfway between the mean and the peak. */
  strength: number;
  /** Its least, mean and greatest distance from the sheet's edge, in cells. */
  near: number;
  mean: number;
  far: number;
  /** Where it meets an edge of the sheet that lies inside the image. */
  contact?: PixelRect;
}

function measure(
  region: Region,
  { cells, outline, level, contrast }: Page,
): Blot {
  const { cols, rows, size, inkSum, gain } = cells;
  const inkTone = INK_TONE;
  const pixels = size * size;
  let mass = 0;
  let total = 0;
  let peak = 0;
  let near = Infinity;
  let depths = 0;
  let far = -Infinity;
  let contact: PixelRect | undefined;
  for (const { y, from, to } of region.runs) {
    for (let at = y * cols + from, end = y * cols + to; at < end; at++) {
      const paper = level[at] / gain;
      const own = contrast[at];
      const paperSum = paper < inkTone ? (inkTone - paper) * pixels : 0;
      mass += (inkSum[at] - paperSum) / (paper + 1);
      total += own;
      peak = own > peak ? own : peak;
    }
    const first = depthInSheet(outline, from, y);
    const last = depthInSheet(outline, to - 1, y);
    near = Math.min(near, first, last);
    const middle = depthInSheet(outline, (from + to) >> 1, y);
    far = Math.max(far, first, last, middle);
    for (const x of Math.min(first, last) > 0 ? [] : [from, to - 1]) {
      if (
        depthInSheet(outline, x, y) === 0 &&
        Math.min(x, y, cols - 1 - x, rows - 1 - y) > 0
      ) {
        const cell = { x, y, w: 1, h: 1 };
        contact = uniteRects(contact ?? cell, cell);
      }
    }
    depths += middle * (to - from);
  }
  const strength = (total / region.area + peak) / 2;
  return {
    ...region,
    mass: Math.max(mass, 0),
    strength,
    near,
    mean: depths / region.area,
    far,
    contact,
  };
}

export async function findBlots(page: Page, pace: Pace): Promise<Blot[]> {
  const { cells, contrast } = page;
  const mask = new Uint8Array(contrast.length);
  await inSteps(cells.rows, pace, y => {
    for (let at = y * cells.cols, end = at + cells.cols; at < end; at++) {
      if (contrast[at] !== 0) {
        mask[at] = 1;
      }
    }
  });
  const regions = await findRegions(mask, cells, pace);
  return regions.length > MAX_BLOTS
    ? []
    : mapInSteps(regions, pace, region => measure(region, page));
}
