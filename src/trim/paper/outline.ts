import type { Pace } from '@/tasks/pace';
import { clamp } from '@/tiling/rect';
import { gridLength, type Grid } from '../scan';
import { inSteps } from '../steps';

/** A curled or torn edge bows inwards by up to this share of the image. */
const MAX_SAG_SHARE = 0.035;
/** A long, shallow bow may go twice as far: this share of its own length. */
const BOW_SHARE = 0.1;
/** The sheet's own edge is blurred over about this many cells. */
export const RIM_CELLS = 3;

export const SIDES = ['left', 'top', 'right', 'bottom'] as const;
export type Side = (typeof SIDES)[number];

/**
 * How many cells lie between each side of the image and the sheet: for each
 * row on the left and right, and for each column at the top and bottom.
 */
export type Outline = Grid & Record<Side, Int16Array>;

/** A side's cells are at `corner + line * along + inset * inwards`. */
export function sideOf({ cols, rows }: Grid, side: Side) {
  const byRow = { along: cols, lines: rows, limit: cols };
  const byColumn = { along: 1, lines: cols, limit: rows };
  return {
    left: { ...byRow, corner: 0, inwards: 1 },
    top: { ...byColumn, corner: 0, inwards: cols },
    right: { ...byRow, corner: cols - 1, inwards: -1 },
    bottom: { ...byColumn, corner: (rows - 1) * cols, inwards: -cols },
  }[side];
}

/** Cells from a cell to the sheet's edge. Negative outside the sheet. */
export function depthInSheet(outline: Outline, x: number, y: number) {
  return Math.min(
    x - outline.left[y],
    y - outline.top[x],
    outline.cols - 1 - outline.right[y] - x,
    outline.rows - 1 - outline.bottom[x] - y,
  );
}

/** The corners of a string pulled taut around the insets below `limit`. */
function tautCorners(insets: Int16Array, limit: number) {
  const corners: number[] = [];
  const slope = (a: number, b: number) => (insets[b] - insets[a]) / (b - a);
  insets.forEach((inset, line) => {
    if (inset < limit) {
      for (let n = corners.length; n > 1; n--) {
        if (
          slope(corners[n - 2], corners[n - 1]) < slope(corners[n - 1], line)
        ) {
          break;
        }
        corners.pop();
      }
      corners.push(line);
    }
  });
  return corners;
}

/** A sheet is convex, so a deep bite out of it is artwork that runs off it. */
function bridgeBites(insets: Int16Array, limit: number, maxSag: number) {
  const corners = tautCorners(insets, limit);
  corners.slice(1).forEach((to, index) => {
    const from = corners[index];
    const slope = (insets[to] - insets[from]) / (to - from);
    const tautAt = (line: number) =>
      Math.round(insets[from] + slope * (line - from));
    let biteStart = from;
    let deepest = 0;
    for (let line = from + 1; line <= to; line++) {
      const sag = insets[line] - tautAt(line);
      deepest = Math.max(deepest, sag);
      if (sag <= 1) {
        const allowed = clamp(
          BOW_SHARE * (line - biteStart),
          maxSag,
          2 * maxSag,
        );
        for (let at = biteStart + 1; deepest > allowed && at < line; at++) {
          insets[at] = tautAt(at);
        }
        biteStart = line;
        deepest = 0;
      }
    }
  });
}

/** Traces the sheet around the ones in `paper`. */
export async function traceOutline(
  paper: Uint8Array,
  grid: Grid,
  pace: Pace,
): Promise<Outline> {
  const { cols, rows } = grid;

  async function traceSide(side: Side) {
    const { corner, along, inwards, lines, limit } = sideOf(grid, side);
    const insets = new Int16Array(lines);
    await inSteps(lines, pace, line => {
      let inset = 0;
      for (
        let at = corner + line * along;
        inset < limit && paper[at] !== 1;
        at += inwards
      ) {
        inset++;
      }
      insets[line] = inset;
    });
    bridgeBites(insets, limit, MAX_SAG_SHARE * gridLength(grid));
    return insets.map(inset => (inset > 0 ? inset + RIM_CELLS : 0));
  }

  return {
    cols,
    rows,
    left: await traceSide('left'),
    top: await traceSide('top'),
    right: await traceSide('right'),
    bottom: await traceSide('bottom'),
  };
}

/** Zeroes the cells that lie off the sheet. */
export async function clearOutside(
  values: Uint8Array,
  outline: Outline,
  pace: Pace,
) {
  for (const side of SIDES) {
    const { corner, along, inwards, lines, limit } = sideOf(outline, side);
    await inSteps(lines, pace, line => {
      let at = corner + line * along;
      for (
        let left = Math.min(outline[side][line], limit);
        left > 0;
        left--, at += inwards
      ) {
        values[at] = 0;
      }
    });
  }
}
