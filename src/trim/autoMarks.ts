import type { Pace } from '@/tasks/pace';
import { containsRect, type PixelRect } from '@/tiling/rect';
import { findPaperMarks } from './paper/paperMarks';
import { looksLikePaper } from './paper/scene';
import { findSheet } from './paper/sheet';
import { hasCleanCanvas, hasLidShadow, textureOf } from './paper/texture';
import { toneCells, type TonedCells } from './paper/tones';
import { uniteAll } from './rects';
import { shaveRinging } from './ringing';
import type { Scan } from './scan';
import { mapInSteps } from './steps';
import { DEFAULT_SENSITIVITY, type Mark } from './types';

/** One or two specks on pure white may be full stops. This many are dirt. */
const MIN_BLEMISHES = 3;
/** Dirt scans grey. A speck with a tone under this was drawn. */
const BLACK_TONE = 50;

function hasBlack(
  { darkest, cols, size }: TonedCells,
  { x, y, w, h }: PixelRect,
) {
  for (let row = Math.floor(y / size); row * size < y + h; row++) {
    const tones = darkest.subarray(
      row * cols + Math.floor(x / size),
      row * cols + Math.ceil((x + w) / size),
    );
    if (tones.some(tone => tone < BLACK_TONE)) {
      return true;
    }
  }
  return false;
}

/** Pure white is a digital canvas, unless a scanner left its traces on it. */
function wasScanned(cells: TonedCells, marks: Mark[], box: PixelRect) {
  const blemishes = marks.filter(
    ({ rect, visible }) =>
      visible && !containsRect(box, rect) && !hasBlack(cells, rect),
  );
  return blemishes.length >= MIN_BLEMISHES || hasLidShadow(cells);
}

/** Null unless the image shows real paper with something drawn on it. */
async function readAsPaper(scan: Scan, exact: Mark[], pace: Pace) {
  const { cells, lossy } = scan;
  const bounds = uniteAll(exact);
  if (!bounds || (!lossy && hasCleanCanvas(cells))) {
    return null;
  }
  const sheet = await findSheet(await toneCells(cells, pace), pace);
  if (!sheet || !(await looksLikePaper(sheet, pace))) {
    return null;
  }
  await pace(0.5);
  const marks = await findPaperMarks(scan, sheet, bounds, pace);
  const box = uniteAll(
    marks.filter(mark => mark.countsFrom <= DEFAULT_SENSITIVITY),
  );
  if (!box) {
    return null;
  }
  const texture = await textureOf(sheet, box, pace);
  const bleached =
    texture === 'evenWhite' && lossy && wasScanned(sheet.cells, marks, box);
  return texture === 'grainy' || bleached ? marks : null;
}

/** Auto's marks: those on the paper where there is paper, and otherwise all ink. */
export async function findAutoMarks(
  scan: Scan,
  exact: Mark[],
  pace: Pace,
): Promise<Mark[]> {
  const onPaper = await readAsPaper(scan, exact, pace);
  if (onPaper || !scan.lossy) {
    return onPaper ?? exact;
  }
  return mapInSteps(exact, pace, mark => ({
    ...mark,
    rect: shaveRinging(scan, mark.rect),
  }));
}
