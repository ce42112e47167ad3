import type { PaperSize } from './paper';
import { clamp } from './rect';

/** Keeps rounding error from adding a row or column that would hold nothing. */
export const EPSILON_IN = 1e-6;

/** An offset stops this far short of the second sheet's origin. */
const OFFSET_GAP_IN = 0.01;

/** One direction of the sheet grid. */
export interface SheetAxis {
  /** The printable length of a sheet. */
  printIn: number;
  /** From one sheet's origin to the next. */
  stepIn: number;
  overlapIn: number;
}

export interface SheetAxes {
  across: SheetAxis;
  down: SheetAxis;
}

export function sheetAxes(
  paper: PaperSize,
  marginIn: number,
  overlapIn: number,
): SheetAxes {
  const axis = (paperIn: number) => {
    const printIn = paperIn - 2 * marginIn;
    return { printIn, stepIn: printIn - overlapIn, overlapIn };
  };
  return { across: axis(paper.widthIn), down: axis(paper.heightIn) };
}

export function clampOffset(axis: SheetAxis, offsetIn: number) {
  'worklet';
  return offsetIn < axis.stepIn
    ? clamp(offsetIn, 0, axis.stepIn)
    : axis.stepIn - OFFSET_GAP_IN;
}

/** How many sheets it takes to reach `extentIn`. */
export function sheetsToCover(axis: SheetAxis, extentIn: number) {
  'worklet';
  return Math.max(
    1,
    Math.ceil((extentIn - axis.overlapIn - EPSILON_IN) / axis.stepIn),
  );
}

/** The printable length of `count` sheets taped together. */
export function joinedLength(axis: SheetAxis, count: number) {
  'worklet';
  return count * axis.stepIn + axis.overlapIn;
}
