import type { Pace } from '@/tasks/pace';
import {
  intersectRects,
  clamp,
  uniteRects,
  type PixelRect,
} from '@/tiling/rect';
import { growRect, scaleRect } from '../rects';
import type { Scan } from '../scan';
import { highestOf } from '../statistics';
import { inSteps, mapInSteps } from '../steps';
import { DEFAULT_SENSITIVITY, MAX_SENSITIVITY, type Mark } from '../types';
import { findBlots, type Blot } from './blots';
import { judgeBlots } from './judge';
import { PEN_STRENGTH, raterFor } from './merit';
import { RIM_CELLS } from './outline';
import { readPage, type Page } from './page';
import type { Sheet } from './sheet';
import { fitSnugly } from './snug';

/** A mark of half the merit takes this much more sensitivity. */
const POINTS_PER_HALVING = 30;
/** A stroke fades into the grain about a cell before it ends. */
const SLACK_CELLS = 1;
/** On ruled paper its end may have gone with a rule, which is three cells wide. */
const RULED_SLACK_CELLS = 3;
/** Under this merit, or this contrast in percent, a ring would look empty. */
const VISIBLE_MERIT = 0.3;
const VISIBLE_STRENGTH = 15;

const sensitivityFor = (merit: number) =>
  clamp(
    Math.ceil(DEFAULT_SENSITIVITY - POINTS_PER_HALVING * Math.log2(merit)),
    0,
    MAX_SENSITIVITY + 1,
  );

/** A blot that runs off the sheet goes on through the rim that was cleared. */
const withRim = ({ rect, contact }: Blot) =>
  contact ? uniteRects(rect, growRect(contact, RIM_CELLS)) : rect;

function pixelsOf(blots: Blot[], { cells, paper, ruled }: Page, scan: Scan) {
  const inCells = blots.map(withRim).reduce(uniteRects);
  const loose = scaleRect(
    growRect(inCells, ruled ? RULED_SLACK_CELLS : SLACK_CELLS),
    cells.size,
  );
  return !ruled && blots.every(blot => blot.strength >= PEN_STRENGTH)
    ? fitSnugly(scan, loose, paper.level / cells.gain)
    : loose;
}

/** The marks on a scanned or photographed sheet, none reaching beyond `bounds`. */
export async function findPaperMarks(
  scan: Scan,
  sheet: Sheet,
  bounds: PixelRect,
  pace: Pace,
): Promise<Mark[]> {
  const { cells } = sheet;
  const page = await readPage(sheet, pace);
  const found = await findBlots(page, pace);
  const rated = await mapInSteps(found, pace, raterFor(found, page));
  const verdicts = await judgeBlots(rated, cells, pace);
  // The best mark always counts, so that no sensitivity leaves the box empty.
  const sure = Math.max(
    1,
    highestOf(verdicts, verdict => verdict.merit),
  );
  const marks: Mark[] = [];
  await inSteps(verdicts.length, pace, index => {
    const { blots, merit } = verdicts[index];
    const countsFrom = merit >= sure ? 0 : sensitivityFor(merit);
    const visible =
      merit >= 1 ||
      blots.some(
        blot =>
          blot.merit >= VISIBLE_MERIT && blot.strength >= VISIBLE_STRENGTH,
      );
    const wanted = visible || countsFrom <= MAX_SENSITIVITY;
    const rect = wanted && intersectRects(pixelsOf(blots, page, scan), bounds);
    if (rect) {
      marks.push({ rect, countsFrom, visible });
    }
  });
  return marks;
}
