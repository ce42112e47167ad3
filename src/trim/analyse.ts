import type { Pace } from '@/tasks/pace';
import { findExactMarks } from './exactMarks';
import { compactInkMap } from './inkMap';
import { uniteAll } from './rects';
import { scanPixels } from './scan';
import { shortlist } from './shortlist';
import { stageOf } from './steps';
import type { Analysis, PixelSource } from './types';

const NO_INK = { x: 0, y: 0, w: 0, h: 0 };

/** Reads every pixel once, for both trim and blank sheets. */
export async function analyseImage(
  source: PixelSource,
  pace: Pace,
): Promise<Analysis> {
  const { width, height } = source;
  const scan = await scanPixels(source, stageOf(pace, 0, 0.9));
  const rest = stageOf(pace, 0.9, 1);
  const exact = await shortlist(
    await findExactMarks(scan, rest),
    scan.ink.bounds,
    rest,
  );
  const inkMap = await compactInkMap(scan.ink, uniteAll(exact) ?? NO_INK, rest);
  return { width, height, inkMap, marks: { exact, auto: exact } };
}
