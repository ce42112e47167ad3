import type {
  AlphaType,
  SkCanvas,
  SkImage,
  SkSurface,
} from '@shopify/react-native-skia';
import type { EncodeJob, Pixels, SkiaApi } from '@/services/graphics';
import type { PixelRect } from '@/tiling/rect';
import { PREMULTIPLIED, RGBA } from './skiaEnums';

/** Skia answers null where it runs out of memory. */
export function required<T>(value: T | null, action: string): T {
  if (value === null) {
    throw new Error(`Skia could not ${action}.`);
  }
  return value;
}

/** Runs `work` on a native object and frees it without waiting for the GC. */
export function using<T extends { dispose(): void }, Result>(
  resource: T,
  work: (resource: T) => Result,
): Result {
  try {
    return work(resource);
  } finally {
    resource.dispose();
  }
}

/** Every pixel leaves a decoded image here, and Skia converts it to sRGB. */
export function readPixels(
  from: SkImage | SkCanvas,
  { x, y, w: width, h: height }: PixelRect,
  alphaType: AlphaType = PREMULTIPLIED,
): Pixels {
  const info = { width, height, colorType: RGBA, alphaType };
  const rgba = required(from.readPixels(x, y, info), 'read pixels');
  return { width, height, rgba: rgba as Uint8Array };
}

export function makeImage(
  skia: SkiaApi,
  { width, height, rgba }: Pixels,
  alphaType: AlphaType = PREMULTIPLIED,
) {
  const info = { width, height, colorType: RGBA, alphaType };
  return using(skia.Data.fromBytes(rgba), data =>
    required(skia.Image.MakeImage(info, data, width * 4), 'make an image'),
  );
}

/** A surface in main memory: no texture limit, and no thread owns it. */
export const makeSurface = (
  skia: SkiaApi,
  width: number,
  height: number,
): SkSurface => required(skia.Surface.Make(width, height), 'make a surface');

/** The job of encoding all of `source`, no longer on a side than `maxSide`. */
export function jobFor(
  source: Pixels,
  format: EncodeJob['format'],
  maxSide = Infinity,
): EncodeJob {
  const scale = Math.min(1, maxSide / Math.max(source.width, source.height));
  const width = Math.round(source.width * scale);
  const height = Math.round(source.height * scale);
  const placed = { x: 0, y: 0, w: width, h: height };
  return { source, width, height, placed, filter: 'linear', format };
}
