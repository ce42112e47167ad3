import type { PixelRect } from './rect';
import {
  MAX_MARGIN_IN,
  MAX_OVERLAP_IN,
  MAX_SIZE_IN,
  MIN_SIZE_IN,
  oversizedAxis,
  type LockAxis,
} from './size';

export type Reading = { inches: number } | { error: string };

/** A decimal point or comma, then any usual way of writing "inches". */
const INCHES =
  /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?\s*(?:in\.?|inch(?:es)?|["“”″]|'')?$/i;

function read(
  text: string,
  decimals: number,
  [min, max]: [number, number],
  noun: string,
): Reading {
  const [match, whole, fraction = ''] = INCHES.exec(text.trim()) ?? [];
  const inches = Number(`${whole}.${fraction}`);
  return match && fraction.length <= decimals && inches >= min && inches <= max
    ? { inches }
    : {
        error: `Enter ${noun} between ${min} and ${max} ${max === 1 ? 'inch' : 'inches'}.`,
      };
}

export function readSize(
  text: string,
  lockAxis: LockAxis,
  crop: PixelRect,
): Reading {
  const reading = read(text, 2, [MIN_SIZE_IN, MAX_SIZE_IN], 'a size');
  const axis =
    'inches' in reading &&
    oversizedAxis({ lockAxis, lockValueIn: reading.inches }, crop);
  return axis
    ? { error: `The ${axis} would be over ${MAX_SIZE_IN} inches.` }
    : reading;
}

// Margins and overlaps take three decimals, for eighths of an inch.
export const readMargin = (text: string) =>
  read(text, 3, [0, MAX_MARGIN_IN], 'a margin');

export const readOverlap = (text: string) =>
  read(text, 3, [0, MAX_OVERLAP_IN], 'an overlap');
