import type { Pace } from '@/tasks/pace';
import { shrinkToInk } from './inkMap';
import { scaleRect } from './rects';
import { findRegions } from './regions';
import type { Scan } from './scan';
import { inSteps } from './steps';
import type { Mark } from './types';

/** Ink within about 1% of the image of other ink reads as one mark. */
const BLOCK_CELLS = 6;

/** Every ink pixel, gathered into marks whose edges are right to the pixel. */
export async function findExactMarks(scan: Scan, pace: Pace): Promise<Mark[]> {
  const { cols, rows, size, inkSum } = scan.cells;
  const blocks = {
    cols: Math.ceil(cols / BLOCK_CELLS),
    rows: Math.ceil(rows / BLOCK_CELLS),
  };
  const inked = new Uint8Array(blocks.cols * blocks.rows);
  await inSteps(rows, pace, y => {
    const firstBlock = Math.floor(y / BLOCK_CELLS) * blocks.cols;
    for (let x = 0, at = y * cols; x < cols; x++, at++) {
      if (inkSum[at] > 0) {
        inked[firstBlock + ((x / BLOCK_CELLS) | 0)] = 1;
      }
    }
  });
  const marks: Mark[] = [];
  for (const region of await findRegions(inked, blocks, pace)) {
    const rect = shrinkToInk(
      scan.ink,
      scaleRect(region.rect, size * BLOCK_CELLS),
    );
    marks.push({ rect, countsFrom: 0, visible: true });
    await pace();
  }
  return marks;
}
