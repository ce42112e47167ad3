import type { PixelRect } from '@/tiling/rect';
import { insetRect } from '../rects';
import type { Scan } from '../scan';
import { BARE_SHARE } from './texture';

/** This many lines of pixels beside a mark show how dark bare paper gets. */
const BARE_LINES = 8;
/** One more bare line may be this many tones darker than those. */
const GRAIN_TONES = 4;
/** An edge is crisp when it falls under this share of the paper's tone. */
const CRISP_SHARE = 0.7;
/** Pixels given back, for a rim too pale to show. */
const RIM_PX = 1;

/**
 * Cells leave up to two of their widths around a mark. Where its edge is crisp
 * and the paper even, the darkest tone of each line of pixels takes that back.
 */
export function fitSnugly(
  scan: Scan,
  rect: PixelRect,
  paperTone: number,
): PixelRect {
  const { size } = scan.cells;
  return insetRect(rect, (axis, edge, inwards) => {
    const tones = axis === 'x' ? scan.columnTones : scan.rowTones;
    const linesFrom = (first: number, length: number) =>
      Array.from(
        { length },
        (_, line) => tones[edge + (first + line) * inwards] ?? 0,
      );
    const bare = Math.min(...linesFrom(-BARE_LINES, BARE_LINES));
    const inside = linesFrom(0, 2 * size + RIM_PX);
    if (
      bare < BARE_SHARE * paperTone ||
      Math.min(...inside) > CRISP_SHARE * paperTone
    ) {
      return 0;
    }
    return Math.max(
      0,
      inside.findIndex(tone => tone < bare - GRAIN_TONES) - RIM_PX,
    );
  });
}
