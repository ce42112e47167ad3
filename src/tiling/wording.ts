import type { Layout } from './layout';

const MM_PER_INCH = 25.4;

export const count = (amount: number, noun: string) =>
  `${amount} ${noun}${amount === 1 ? '' : 's'}`;

export const millimetres = (inches: number) =>
  `${Number((inches * MM_PER_INCH).toFixed(inches < 1 ? 2 : 1))} mm`;

export const dimensions = (wIn: number, hIn: number, decimals: number) =>
  `${wIn.toFixed(decimals)} × ${hIn.toFixed(decimals)} in`;

export function readout({ tiles, pages, cols, rows }: Layout) {
  const sheets = `${count(tiles.length, 'sheet')} (${cols} × ${rows})`;
  const skipped = tiles.length - pages.length;
  return skipped
    ? `${sheets}, ${skipped} blank skipped → ${pages.length} to print`
    : sheets;
}
