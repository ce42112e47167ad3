import { stageOf, type Pace } from '@/tasks/pace';
import { findAutoMarks } from './autoMarks';
import { findExactMarks } from './exactMarks';
import { compactInkMap } from './inkMap';
import { uniteAll } from './rects';
import { scanPixels } from './scan';
import { shortlist } from './shortlist';
import type { Analysis, PixelSource } from './types';

const NO_INK = { x: 0, y: 0, w: 0, h: 0 };
/** For the progress bar: what follows the scan costs as much as this many pixels. */
const LATER_WORK_PIXELS = 2_000_000;

/** Reads every pixel once, for both trim and blank sheets. */
export async function analyseImage(
  source: PixelSource,
  pace: Pace,
): Promise<Analysis> {
  const { width, height } = source;
  const scanShare = (width * height) / (width * height + LATER_WORK_PIXELS);
  const scan = await scanPixels(source, stageOf(pace, 0, scanShare));
  const later = stageOf(pace, scanShare, 1);
  const image = scan.ink.bounds;
  const exact = await shortlist(
    await findExactMarks(scan, later),
    image,
    later,
  );
  const auto = await shortlist(
    await findAutoMarks(scan, exact, later),
    image,
    later,
  );
  const inkMap = await compactInkMap(
    scan.ink,
    uniteAll(exact) ?? NO_INK,
    later,
  );
  await pace(1);
  return { width, height, inkMap, marks: { exact, auto } };
}
