import type { Encoder, Graphics, SkiaApi } from '@/services/graphics';
import { decodeUpright } from './canvasKitDecode';

/** Past this, the one thread that reads pixels cannot keep the lanes fed. */
const MAX_LANES = 4;

export const lanesFor = (cores: number) => Math.min(cores, MAX_LANES);

/** A browser holds its thread while it hands over a whole large file. */
const SLICE_BYTES = 4e6;

export async function fetchBytes(uri: string) {
  const blob = await (await fetch(uri)).blob();
  const bytes = new Uint8Array(blob.size);
  for (let at = 0; at < blob.size; at += SLICE_BYTES) {
    bytes.set(
      new Uint8Array(await blob.slice(at, at + SLICE_BYTES).arrayBuffer()),
      at,
    );
  }
  return bytes;
}

interface Host
  extends Pick<Encoder, 'lanes' | 'encode'>, Pick<Graphics, 'readFont'> {
  readUri(uri: string): Promise<Uint8Array>;
}

/**
 * Graphics on Skia's WebAssembly build. It has no SIMD, so stretching and
 * compressing, which are native code on a device, go to the host's.
 */
export function canvasKitGraphics(
  skia: SkiaApi,
  { readUri, readFont, lanes, encode }: Host,
): Graphics {
  return {
    skia,
    readFont,
    decode: async uri => decodeUpright(skia, await readUri(uri)),
    openEncoder: () => ({ lanes, encode, dispose() {} }),
    // CanvasKit has no system fonts.
    drawSystemText: () => null,
  };
}
