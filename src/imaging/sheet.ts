import type { EncodeJob, SkiaApi } from '@/services/graphics';
import type { Pace } from '@/tasks/pace';
import { EPSILON_IN } from '@/tiling/grid';
import type { Layout, Tile } from '@/tiling/layout';
import type { InchRect } from '@/tiling/rect';
import type { Artwork } from './artwork';
import { filterFor, readReduced } from './reduce';

const DPI = 300;
const MAX_SIDE_PX = 3600;

export const PRINT_FORMAT = { type: 'jpg', quality: 92 } as const;

/** How far a filter reaches. Reading this much more makes the seams match. */
const APRON_CELLS = 2;

/** The artwork on one sheet. */
export interface SheetPicture {
  /** Where sheet and artwork meet. The rest is bare paper. */
  area: InchRect;
  /** Its pixels, unmirrored. */
  job: EncodeJob;
}

/** A start and a length along one direction. */
type Range = [start: number, length: number];

/**
 * Along one direction: the part of a sheet that shows artwork, the image
 * pixels that it needs, and where they land among its own pixels.
 */
function planAxis(
  [sheetStart, sheetLength]: Range,
  [artStart, artLength]: Range,
  [cropStart, cropLength]: Range,
  flipped: boolean,
  { dpi, step }: { dpi: number; step: number },
) {
  const startIn = Math.max(sheetStart, artStart);
  const endIn = Math.min(sheetStart + sheetLength, artStart + artLength);
  const lengthIn = endIn - startIn;
  // Less than half a dot of the artwork's rim would not show.
  if (lengthIn < Math.min(artLength, 1 / dpi) / 2) {
    return null;
  }
  const size = Math.ceil((lengthIn - EPSILON_IN) * dpi);
  const skippedIn = flipped ? artStart + artLength - endIn : startIn - artStart;
  const from = (skippedIn / artLength) * cropLength;
  const shown = (lengthIn / artLength) * cropLength;

  const firstCell = Math.floor(from / step) - APRON_CELLS;
  const endCell = Math.ceil((from + shown) / step) + APRON_CELLS;
  const first = Math.max(0, firstCell * step);
  const end = Math.min(cropLength, endCell * step);
  const land = (pixel: number) => Math.round(((pixel - from) / shown) * size);
  return {
    startIn,
    lengthIn,
    size,
    readStart: cropStart + first,
    readLength: end - first,
    placedStart: land(first),
    placedLength: land(end) - land(first),
  };
}

/** Reads what one sheet shows of the artwork; null when it shows none. */
export async function readSheet(
  skia: SkiaApi,
  { image }: Artwork,
  { artwork, crop, mirrored }: Layout,
  tile: Tile,
  pace: Pace,
): Promise<SheetPicture | null> {
  const dpi = Math.min(DPI, MAX_SIDE_PX / Math.max(tile.wIn, tile.hIn));
  const excess = crop.w / artwork.wIn / dpi;
  const step = 2 ** Math.max(0, Math.floor(Math.log2(excess)));
  const x = planAxis(
    [tile.xIn, tile.wIn],
    [artwork.xIn, artwork.wIn],
    [crop.x, crop.w],
    mirrored,
    { dpi, step },
  );
  const y = planAxis(
    [tile.yIn, tile.hIn],
    [artwork.yIn, artwork.hIn],
    [crop.y, crop.h],
    false,
    { dpi, step },
  );
  if (!x || !y) {
    return null;
  }
  const read = {
    x: x.readStart,
    y: y.readStart,
    w: x.readLength,
    h: y.readLength,
  };
  return {
    area: { xIn: x.startIn, yIn: y.startIn, wIn: x.lengthIn, hIn: y.lengthIn },
    job: {
      source: await readReduced(skia, image, read, step, pace),
      width: x.size,
      height: y.size,
      placed: {
        x: x.placedStart,
        y: y.placedStart,
        w: x.placedLength,
        h: y.placedLength,
      },
      filter: filterFor(step / excess),
      format: PRINT_FORMAT,
    },
  };
}
