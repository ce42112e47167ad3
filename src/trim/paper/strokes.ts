import type { Pace } from '@/tasks/pace';
import { quantile } from '../statistics';
import { inSteps } from '../steps';
import { Ground, type Sheet } from './sheet';

/** Grain is measured in tiles of 2 ** 5 cells, since shade makes it coarser. */
const TILE_SHIFT = 5;
/** Every third cell each way gives a tile over a hundred samples. */
const SAMPLE_STRIDE = 3;
/** At least this share of the tiles is taken to be bare paper. */
const BARE_SHARE = 0.25;
/** A tile rougher than this many times bare paper is measuring the drawing. */
const MAX_ROUGHNESS = 2;
/** Grain seldom dips further than its median again, plus these tones. */
const GRAIN_MARGIN = 5;
/** Fainter than this percentage is lost in the texture of any real paper. */
const MIN_CONTRAST = 5;

/** How far the typical cell of each tile dips below the paper's level. */
async function measureGrain(sheet: Sheet, pace: Pace) {
  const { cols, rows, darkest } = sheet.cells;
  const { level, ground } = sheet;
  const tile = 1 << TILE_SHIFT;
  const across = Math.ceil(cols / tile);
  const medians: number[] = [];
  const onPaper: number[] = [];
  await inSteps(across * Math.ceil(rows / tile), pace, index => {
    const left = (index % across) * tile;
    const top = Math.floor(index / across) * tile;
    const right = Math.min(left + tile, cols);
    const dips: number[] = [];
    for (let y = top; y < Math.min(top + tile, rows); y += SAMPLE_STRIDE) {
      for (
        let at = y * cols + left, end = y * cols + right;
        at < end;
        at += SAMPLE_STRIDE
      ) {
        dips.push(level[at] - darkest[at]);
      }
    }
    medians.push(quantile(dips, 0.5));
    if (ground[top * cols + left] === Ground.Paper) {
      onPaper.push(medians[index]);
    }
  });
  const roughest = MAX_ROUGHNESS * (quantile(onPaper, BARE_SHARE) + 1);
  return {
    across,
    grain: new Uint8Array(medians.map(median => Math.min(median, roughest))),
  };
}

/** How much darker than its paper each cell is, in percent, or 0 for grain. */
export async function findStrokes(sheet: Sheet, pace: Pace) {
  const { cols, rows, darkest, inkSum } = sheet.cells;
  const { level } = sheet;
  const { across, grain } = await measureGrain(sheet, pace);
  const contrast = new Uint8Array(level.length);
  await inSteps(rows, pace, y => {
    const firstTile = (y >> TILE_SHIFT) * across;
    for (let x = 0, at = y * cols; x < cols; x++, at++) {
      const dip = level[at] - darkest[at];
      if (dip > GRAIN_MARGIN) {
        const usual = grain[firstTile + (x >> TILE_SHIFT)];
        if (dip > 2 * usual + GRAIN_MARGIN && inkSum[at] > 0) {
          const percent = (100 * (dip - usual)) / (level[at] - usual);
          contrast[at] = percent < MIN_CONTRAST ? 0 : percent;
        }
      }
    }
  });
  return contrast;
}
