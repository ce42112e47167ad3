import type { Layout } from '@/tiling/layout';
import { POINTS_PER_INCH } from '@/tiling/paper';

export const points = (inches: number) => inches * POINTS_PER_INCH;

/** A page's printable area, in points from the paper's bottom left. */
export function printableFrame({ paper, marginIn, across, down }: Layout) {
  const left = points(marginIn);
  const top = paper.heightPt - points(marginIn);
  return {
    left,
    top,
    right: left + points(across.printIn),
    bottom: top - points(down.printIn),
  };
}
