import type { Layout, Tile } from '@/tiling/layout';
import { points, printableFrame } from './frame';
import { pdf } from './syntax';

const LINE_PT = 0.5;
const LENGTH_PT = 14;
const MIN_LENGTH_PT = 2;

/** Keeps a mark's ink off the artwork. */
const GAP_PT = 1.5;

const CUT = '[] 0 d';
const JOIN = '[2 1.5] 0 d';

/**
 * Marks both edges of each overlap that a sheet shares, with a tick in the
 * margin at either end. Solid ticks mark the edge of the printable area: cut
 * there. Dashed ticks mark where the neighbour's cut edge lands.
 */
export function drawCutMarks(layout: Layout, { row, col }: Tile) {
  const length = Math.min(LENGTH_PT, points(layout.marginIn) - GAP_PT);
  if (length < MIN_LENGTH_PT) {
    return '';
  }
  const { left, right, top, bottom } = printableFrame(layout);
  const overlap = points(layout.across.overlapIn);

  const upright = (x: number) =>
    [top + GAP_PT, bottom - GAP_PT - length].map(
      y => pdf`${x} ${y} m ${x} ${y + length} l S`,
    );
  const level = (y: number) =>
    [right + GAP_PT, left - GAP_PT - length].map(
      x => pdf`${x} ${y} m ${x + length} ${y} l S`,
    );
  const seam = (ticks: typeof level, edge: number, inward: number) => [
    CUT,
    ...ticks(edge),
    ...(overlap > 0 ? [JOIN, ...ticks(edge + inward * overlap)] : []),
  ];

  return [
    pdf`q 0 G ${LINE_PT} w`,
    ...(col > 0 ? seam(upright, left, 1) : []),
    ...(col < layout.cols - 1 ? seam(upright, right, -1) : []),
    ...(row > 0 ? seam(level, top, -1) : []),
    ...(row < layout.rows - 1 ? seam(level, bottom, 1) : []),
    'Q',
  ].join('\n');
}
