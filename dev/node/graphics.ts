import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import sharp from 'sharp';
import type { EncodeJob, Graphics, SkiaApi } from '@/services/graphics';
import { canvasKitGraphics, fetchBytes, lanesFor } from '../canvasKit';

const FONT = join(__dirname, '../../assets/fonts/Inter-Regular.ttf');

const readUri = (uri: string) =>
  uri.startsWith('file:') ? readFile(new URL(uri)) : fetchBytes(uri);

async function encode(job: EncodeJob) {
  const { source, width, height, placed, filter, format } = job;
  const raw = { ...source, channels: 4, premultiplied: true } as const;
  const picture = sharp(source.rgba, { raw })
    .resize(placed.w, placed.h, { fit: 'fill', kernel: filter })
    .extract({ left: -placed.x, top: -placed.y, width, height });
  const encoded =
    format.type === 'png'
      ? picture.png()
      : picture
          .flatten({ background: 'white' })
          .jpeg({ quality: format.quality });
  return new Uint8Array(await encoded.toBuffer());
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
