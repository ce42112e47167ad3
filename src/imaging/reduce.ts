import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { EncodeJob, Pixels, SkiaApi } from '@/services/graphics';
import type { Pace } from '@/tasks/pace';
import type { PixelRect } from '@/tiling/rect';
import { makeImage, makeSurface, readPixels, using } from './pixels';
import { LINEAR, NEAREST_MIPMAP } from './skiaEnums';

/** Small enough to add little memory and to take well under 100 ms. */
const STRIP_PIXELS = 1 << 19;

/** Below this scale, linear sampling steps over enough to break a hairline. */
export const LINEAR_SCALE_LIMIT = 0.75;

export const filterFor = (scale: number): EncodeJob['filter'] =>
  scale < LINEAR_SCALE_LIMIT ? 'cubic' : 'linear';

/** A run of image pixels, and the cells that they are averaged into. */
interface Span {
  start: number;
  length: number;
  firstCell: number;
  cells: number;
}

/**
 * Splits a length into whole cells. A leftover gets a full cell that reaches
 * back over its neighbour, so a line on the very edge keeps its weight.
 */
function spans(start: number, length: number, step: number, maxCells: number) {
  const whole = Math.floor(length / step);
  const found: Span[] = [];
  for (let firstCell = 0; firstCell < whole; firstCell += maxCells) {
    const cells = Math.min(maxCells, whole - firstCell);
    const from = start + firstCell * step;
    found.push({ start: from, length: cells * step, firstCell, cells });
  }
  if (length % step > 0) {
    const last = Math.min(step, length);
    const from = start + length - last;
    found.push({ start: from, length: last, firstCell: whole, cells: 1 });
  }
  return found;
}

function drawAveraged(
  skia: SkiaApi,
  canvas: SkCanvas,
  image: SkImage,
  columns: Span,
  rows: Span,
) {
  const { start: x, length: w } = columns;
  const { start: y, length: h } = rows;
  using(makeImage(skia, readPixels(image, { x, y, w, h })), piece => {
    canvas.save();
    canvas.translate(columns.firstCell, 0);
    canvas.scale(columns.cells / w, rows.cells / h);
    // On a device, `drawImageRectOptions` would ignore the mipmaps.
    canvas.drawImageOptions(piece, 0, 0, LINEAR, NEAREST_MIPMAP);
    canvas.restore();
  });
}

/**
 * Reads `area` in strips, averaging each `step` × `step` cell into one pixel.
 * `step` is a power of two, so that a mipmap level is that very average.
 */
export async function readReduced(
  skia: SkiaApi,
  image: SkImage,
  area: PixelRect,
  step: number,
  pace: Pace,
): Promise<Pixels> {
  const width = Math.ceil(area.w / step);
  const height = Math.ceil(area.h / step);
  const rgba = new Uint8Array(width * height * 4);
  const stripCells = Math.min(height, Math.ceil(STRIP_PIXELS / area.w / step));
  const surface = step > 1 ? makeSurface(skia, width, stripCells) : null;
  const canvas = surface?.getCanvas();

  const readStrip = (rows: Span) => {
    if (!canvas) {
      return readPixels(image, { ...area, y: rows.start, h: rows.length });
    }
    canvas.clear(skia.Color('transparent'));
    for (const columns of spans(area.x, area.w, step, width)) {
      drawAveraged(skia, canvas, image, columns, rows);
    }
    return readPixels(canvas, { x: 0, y: 0, w: width, h: rows.cells });
  };

  try {
    for (const rows of spans(area.y, area.h, step, stripCells)) {
      await pace(rows.firstCell / height);
      rgba.set(readStrip(rows).rgba, rows.firstCell * width * 4);
    }
  } finally {
    surface?.dispose();
  }
  return { width, height, rgba };
}
