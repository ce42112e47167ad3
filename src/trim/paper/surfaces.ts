import type { Pace } from '@/tasks/pace';
import { findRegions, sampleCells, type Region } from '../regions';
import { quantile } from '../statistics';
import { inSteps, mapInSteps } from '../steps';
import type { TonedCells } from './tones';

/** Light falls off by less than this percentage over two cells. */
const MAX_SMOOTH_PERCENT = 5;
/** Grain alone moves the level by this many tones, however dim the paper. */
const GRAIN_TONES = 5;
/** A smaller patch is part of an edge, not a surface of its own. */
const MIN_SURFACE_CELLS = 30;
/** Enough for a steady average. */
const COLOUR_SAMPLES = 400;

/** A stretch with no edge in it: paper, a table top, a fill, a sky. */
export interface Surface extends Region {
  level: number;
  /** Each channel as a share of the highest, so that shade leaves it alone. */
  tint: number[];
  /** The highest channel. */
  brightness: number;
}

/** How sharply the level changes across each cell, in percent. */
async function measureSteps(
  level: Uint8Array,
  { cols, rows }: TonedCells,
  pace: Pace,
) {
  const steps = new Uint8Array(level.length);
  const smooth = new Uint8Array(level.length).fill(1);
  await inSteps(rows, pace, y => {
    const up = y > 0 ? cols : 0;
    const down = y < rows - 1 ? cols : 0;
    const first = y * cols;
    const last = first + cols - 1;
    for (let at = first; at <= last; at++) {
      const across =
        level[at < last ? at + 1 : at] - level[at > first ? at - 1 : at];
      const along = level[at + down] - level[at - up];
      const squared = across * across + along * along;
      if (squared > GRAIN_TONES * GRAIN_TONES) {
        const step = Math.sqrt(squared);
        const percent = (100 * step) / (level[at] + step / 2);
        steps[at] = percent;
        smooth[at] = percent > MAX_SMOOTH_PERCENT ? 0 : 1;
      }
    }
  });
  return { steps, smooth };
}

function describe(
  region: Region,
  level: Uint8Array,
  cells: TonedCells,
): Surface {
  const samples = sampleCells(region, cells, COLOUR_SAMPLES);
  const channels = [0, 0, 0];
  let weights = 0;
  for (const at of samples) {
    // Cells with a stroke in them say little about the surface's colour.
    const weight = ((cells.darkest[at] + 1) / (level[at] + 1)) ** 4;
    const colour = cells.colour[at];
    channels[0] += weight * (colour & 255);
    channels[1] += weight * ((colour >> 8) & 255);
    channels[2] += weight * (colour >> 16);
    weights += weight;
  }
  const highest = Math.max(...channels, 1);
  return {
    ...region,
    level: quantile(
      samples.map(at => level[at]),
      0.5,
    ),
    tint: channels.map(channel => channel / highest),
    brightness: highest / weights,
  };
}

export async function findSurfaces(
  level: Uint8Array,
  cells: TonedCells,
  pace: Pace,
) {
  const { steps, smooth } = await measureSteps(level, cells, pace);
  const regions = await findRegions(smooth, cells, pace);
  const surfaces = await mapInSteps(
    regions.filter(region => region.area >= MIN_SURFACE_CELLS),
    pace,
    region => describe(region, level, cells),
  );
  return { steps, surfaces };
}
