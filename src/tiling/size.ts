import { clamp } from './rect';

export const LOCK_AXES = ['width', 'height'] as const;
export type LockAxis = (typeof LOCK_AXES)[number];

export const MIN_SIZE_IN = 1;
export const MAX_SIZE_IN = 200;
export const MAX_MARGIN_IN = 0.75;
/** Under half of the smallest printable side, whatever the paper and margin. */
export const MAX_OVERLAP_IN = 1;

const NEW_PROJECT_PPI = 150;

export interface Lock {
  lockAxis: LockAxis;
  lockValueIn: number;
}

export interface Size {
  wIn: number;
  hIn: number;
}

interface Pixels {
  w: number;
  h: number;
}

export function toHundredths(inches: number) {
  'worklet';
  return Math.round(inches * 100) / 100;
}

export function sideOf(size: Size, axis: LockAxis) {
  'worklet';
  return axis === 'width' ? size.wIn : size.hIn;
}

/** The locked side as given, and the other in proportion. */
const proportionalSize = (
  { lockAxis, lockValueIn }: Lock,
  { w, h }: Pixels,
): Size =>
  lockAxis === 'width'
    ? { wIn: lockValueIn, hIn: (lockValueIn * h) / w }
    : { wIn: (lockValueIn * w) / h, hIn: lockValueIn };

const longAxis = ({ w, h }: Pixels): LockAxis => (w >= h ? 'width' : 'height');

/** The side that `lock` would take past the limit, if any. */
export function oversizedAxis(lock: Lock, pixels: Pixels): LockAxis | null {
  const axis = longAxis(pixels);
  return sideOf(proportionalSize(lock, pixels), axis) > MAX_SIZE_IN
    ? axis
    : null;
}

/**
 * The printed size. A trim can push the derived side past the limit: the size
 * then stops there while the lock keeps its value, so undoing the trim restores it.
 */
export function artworkSize(lock: Lock, pixels: Pixels): Size {
  const lockAxis = oversizedAxis(lock, pixels);
  return proportionalSize(
    lockAxis ? { lockAxis, lockValueIn: MAX_SIZE_IN } : lock,
    pixels,
  );
}

export const initialLock = (pixels: Pixels): Lock => ({
  lockAxis: longAxis(pixels),
  lockValueIn: clamp(
    toHundredths(Math.max(pixels.w, pixels.h) / NEW_PROJECT_PPI),
    MIN_SIZE_IN,
    MAX_SIZE_IN,
  ),
});
