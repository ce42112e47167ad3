import type { EncodeJob } from '@/services/graphics';

/**
 * Turns a job's premultiplied pixels, in place, into what a host's codec takes:
 * opaque on white for a JPEG, unpremultiplied for a PNG.
 */
export function straighten({ source, format }: EncodeJob) {
  const buffer = source.rgba.buffer as ArrayBuffer;
  const bytes = new Uint8ClampedArray(buffer);
  const pixels = new Uint32Array(buffer);
  const onWhite = format.type === 'jpg';
  for (let index = 0; index < pixels.length; index++) {
    const alpha = pixels[index] >>> 24;
    if (alpha === 255) {
      continue;
    }
    if (onWhite) {
      pixels[index] += (255 - alpha) * 0x01010101;
    } else if (alpha > 0) {
      for (let at = index * 4; at < index * 4 + 3; at++) {
        bytes[at] *= 255 / alpha;
      }
    }
  }
  return bytes;
}
