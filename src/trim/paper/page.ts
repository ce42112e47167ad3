import type { Pace } from '@/tasks/pace';
import { addFills } from './fills';
import { stopAtGutter } from './gutter';
import { clearOutside } from './outline';
import { eraseRuling } from './ruling';
import type { Sheet } from './sheet';
import { findStrokes } from './strokes';

/** A sheet with everything that stands out from its paper. */
export interface Page extends Sheet {
  /** The percentage by which each cell is darker than its paper. */
  contrast: Uint8Array;
  /** Whether printed rules were erased from it. */
  ruled: boolean;
}

export async function readPage(sheet: Sheet, pace: Pace): Promise<Page> {
  const contrast = await findStrokes(sheet, pace);
  await clearOutside(contrast, sheet.outline, pace);
  const ruled = await eraseRuling(contrast, sheet, pace);
  await addFills(contrast, sheet, pace);
  await clearOutside(contrast, sheet.outline, pace);
  return {
    ...sheet,
    outline: await stopAtGutter(sheet, pace),
    contrast,
    ruled,
  };
}
