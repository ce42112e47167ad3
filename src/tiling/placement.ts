import { clampOffset, type SheetAxes, type SheetAxis } from './grid';
import { clamp, type InchRect } from './rect';
import {
  MAX_SIZE_IN,
  MIN_SIZE_IN,
  sideOf,
  toHundredths,
  type LockAxis,
} from './size';

/** All that the fingers have done since a gesture began. */
export interface Motion {
  dxIn: number;
  dyIn: number;
  scale: number;
}

/** The pinch, limited so that it ends on a size that could have been typed. */
function allowedScale(start: InchRect, lockAxis: LockAxis, scale: number) {
  'worklet';
  const locked = sideOf(start, lockAxis);
  const room = MAX_SIZE_IN / Math.max(start.wIn, start.hIn);
  const most = Math.max(locked, Math.floor(locked * room * 100 + 1e-9) / 100);
  const least = Math.min(locked, MIN_SIZE_IN);
  return clamp(toHundredths(locked * scale), least, most) / locked;
}

function settleOffset(axis: SheetAxis, offsetIn: number, snapIn: number) {
  'worklet';
  return offsetIn < snapIn ? 0 : clampOffset(axis, offsetIn);
}

/**
 * Where a drag or a pinch leaves the artwork. A pinch holds its centre still
 * as far as the first sheet allows, and an offset under `snapIn` becomes 0.
 */
export function moveArtwork(
  start: InchRect,
  motion: Motion,
  lockAxis: LockAxis,
  { across, down }: SheetAxes,
  snapIn: number,
): InchRect {
  'worklet';
  const scale =
    motion.scale === 1 ? 1 : allowedScale(start, lockAxis, motion.scale);
  const wIn = start.wIn * scale;
  const hIn = start.hIn * scale;
  const xIn = start.xIn + motion.dxIn - (wIn - start.wIn) / 2;
  const yIn = start.yIn + motion.dyIn - (hIn - start.hIn) / 2;
  return {
    xIn: settleOffset(across, xIn, snapIn),
    yIn: settleOffset(down, yIn, snapIn),
    wIn,
    hIn,
  };
}
