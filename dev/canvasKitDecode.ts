import { makeImage, readPixels, using } from '@/imaging/pixels';
import { OPAQUE } from '@/imaging/skiaEnums';
import type { SkImage } from '@shopify/react-native-skia';
import type { Pixels, SkiaApi } from '@/services/graphics';

const APP1 = 0xffe1;
const START_OF_SCAN = 0xffda;
const EXIF = 0x45786966;
const ORIENTATION_TAG = 0x0112;
const UPRIGHT = 1;

/** Few enough that the rows stay in the cache while they are read across. */
const STRIP_ROWS = 64;

/** Where a JPEG keeps its EXIF orientation; null when it needs no turning. */
export function findOrientation(file: Uint8Array) {
  const data = new DataView(file.buffer, file.byteOffset, file.length);
  const fits = (at: number) => at + 20 <= file.length;
  let at = 2;
  for (; ; at += 2 + data.getUint16(at + 2)) {
    if (
      !fits(at) ||
      file[at] !== 0xff ||
      data.getUint16(at) === START_OF_SCAN
    ) {
      return null;
    }
    if (data.getUint16(at) === APP1 && data.getUint32(at + 4) === EXIF) {
      break;
    }
  }
  const tiff = at + 10;
  const little = file[tiff] === 0x49;
  const directory = tiff + data.getUint32(tiff + 4, little);
  let entries = fits(directory) ? data.getUint16(directory, little) : 0;
  for (at = directory + 2; entries-- > 0 && fits(at); at += 12) {
    if (data.getUint16(at, little) === ORIENTATION_TAG) {
      const value = at + (little ? 8 : 9);
      return file[value] > UPRIGHT && file[value] <= 8 ? value : null;
    }
  }
  return null;
}

function turnUpright(stored: SkImage, orientation: number): Pixels {
  const [w, h] = [stored.width(), stored.height()];
  const sideways = orientation > 4;
  const [width, height] = sideways ? [h, w] : [w, h];
  const across = [2, 3, 6, 7].includes(orientation) ? -1 : 1;
  const down = [3, 4, 7, 8].includes(orientation) ? -width : width;
  const origin =
    (across < 0 ? width - 1 : 0) + (down < 0 ? (height - 1) * width : 0);
  const [xStep, yStep] = sideways ? [down, across] : [across, down];

  const upright = new Uint32Array(w * h);
  for (let top = 0; top < h; top += STRIP_ROWS) {
    const rows = Math.min(STRIP_ROWS, h - top);
    const strip = new Uint32Array(
      readPixels(stored, { x: 0, y: top, w, h: rows }).rgba.buffer,
    );
    for (let x = 0; x < w; x++) {
      for (let y = 0; y < rows; y++) {
        upright[origin + x * xStep + (top + y) * yStep] = strip[y * w + x];
      }
    }
  }
  return { width, height, rgba: new Uint8Array(upright.buffer) };
}

/**
 * CanvasKit turns a photo upright by drawing it, which takes several times as
 * long as decoding it. Native Skia moves the pixels, and so does this.
 */
export function decodeUpright(skia: SkiaApi, file: Uint8Array) {
  const decode = () =>
    skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(file));
  const at = findOrientation(file);
  if (at === null) {
    return decode();
  }
  const orientation = file[at];
  file[at] = UPRIGHT;
  const stored = decode();
  return (
    stored &&
    makeImage(
      skia,
      using(stored, () => turnUpright(stored, orientation)),
      OPAQUE,
    )
  );
}
