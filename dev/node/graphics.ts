import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import sharp from 'sharp';
import type { EncodeJob, Graphics, SkiaApi } from '@/services/graphics';
import { canvasKitGraphics, fetchBytes, lanesFor } from '../canvasKit';
import { straighten } from '../canvasKitPixels';

const FONT = join(__dirname, '../../assets/fonts/Inter-Regular.ttf');

// The cache would hold on to the pixels of finished sheets.
sharp.cache(false);

const readUri = (uri: string) =>
  uri.startsWith('file:') ? readFile(new URL(uri)) : fetchBytes(uri);

/** In place. Three channels stretch in two thirds of the time of four. */
function dropAlpha(rgba: Uint8ClampedArray) {
  let to = 0;
  for (let from = 0; from < rgba.length; from += 4) {
    rgba[to++] = rgba[from];
    rgba[to++] = rgba[from + 1];
    rgba[to++] = rgba[from + 2];
  }
  return rgba.subarray(0, to);
}

async function encode(job: EncodeJob) {
  const { source, width, height, placed, filter, format } = job;
  const rgba = straighten(job);
  const picture =
    format.type === 'png'
      ? sharp(rgba, { raw: { ...source, channels: 4 } }).png()
      : sharp(dropAlpha(rgba), { raw: { ...source, channels: 3 } }).jpeg({
          quality: format.quality,
        });
  const bytes = await picture
    .resize(placed.w, placed.h, { fit: 'fill', kernel: filter })
    .extract({ left: -placed.x, top: -placed.y, width, height })
    .toBuffer();
  return new Uint8Array(bytes);
}

let loading: Promise<Graphics> | undefined;

export function loadNodeGraphics(): Promise<Graphics> {
  loading ??= CanvasKitInit().then(canvasKit =>
    canvasKitGraphics(JsiSkApi(canvasKit) as unknown as SkiaApi, {
      readUri,
      readFont: async () => new Uint8Array(await readFile(FONT)),
      lanes: lanesFor(availableParallelism()),
      encode,
    }),
  );
  return loading;
}
