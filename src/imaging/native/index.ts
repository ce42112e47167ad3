import type { Graphics, SkiaApi } from '@/services/graphics';
import { using } from '../pixels';
import { openEncoder } from './encoder';
import { drawSystemText } from './lettering';

async function decode(skia: SkiaApi, uri: string) {
  const data = await skia.Data.fromURI(uri);
  const lazy = using(data, () => skia.Image.MakeImageFromEncoded(data));
  // A lazy image too large for Skia's cache is decoded again at every read.
  return lazy && using(lazy, () => lazy.makeNonTextureImage());
}

/** Graphics on Skia's native build. All of it stays in main memory. */
export const nativeGraphics = (
  skia: SkiaApi,
  readFont: Graphics['readFont'],
): Graphics => ({
  skia,
  readFont,
  decode: uri => decode(skia, uri),
  openEncoder: () => openEncoder(skia),
  drawSystemText: line => drawSystemText(skia, line),
});
