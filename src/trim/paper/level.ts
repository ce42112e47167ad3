import type { Pace } from '@/tasks/pace';
import type { Grid } from '../scan';
import { inSteps } from '../steps';
import type { TonedCells } from './tones';

/** Strokes up to twice this many cells wide, about 3 mm, are painted out. */
const STROKE_RADIUS = 4;

/**
 * Replaces each value by the highest within the radius along its row, and
 * turns rows into columns, so that a second call covers the other axis.
 */
async function spreadAndTurn(
  values: Uint8Array,
  { cols, rows }: Grid,
  invert: boolean,
  pace: Pace,
) {
  const turned = new Uint8Array(values.length);
  await inSteps(rows, pace, y => {
    const line = values.subarray(y * cols, (y + 1) * cols);
    const radius = STROKE_RADIUS;
    const flip = invert ? 255 : 0;
    const last = cols - 1;
    let high = 0;
    let highAt = 0;
    let next = 0;
    for (let x = 0, out = y; x <= last; x++, out += rows) {
      if (highAt < x - radius) {
        high = 0;
        next = x - radius;
      }
      for (; next <= x + radius && next <= last; next++) {
        const value = line[next];
        if (value >= high) {
          high = value;
          highAt = next;
        }
      }
      turned[out] = high ^ flip;
    }
  });
  return turned;
}

async function spreadAndInvert(values: Uint8Array, grid: Grid, pace: Pace) {
  const turned = await spreadAndTurn(values, grid, false, pace);
  return spreadAndTurn(
    turned,
    { cols: grid.rows, rows: grid.cols },
    true,
    pace,
  );
}

/**
 * The tone that each cell would have with the strokes painted out (a
 * morphological closing). Shadows, fills and the table keep their edges.
 */
export async function levelUnderStrokes(cells: TonedCells, pace: Pace) {
  return spreadAndInvert(
    await spreadAndInvert(cells.darkest, cells, pace),
    cells,
    pace,
  );
}
