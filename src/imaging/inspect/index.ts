import type { ByteSource } from '@/services/types';
import type { Pace } from '@/tasks/pace';
import { checkFileSize, unsupported } from '../refusals';
import { checkJpeg, JPEG_SIGNATURE } from './jpeg';
import { checkPng, PNG_SIGNATURE } from './png';
import { createReader, startsWith } from './reader';

export const IMAGE_MIMES = ['image/jpeg', 'image/png'] as const;
export type ImageMime = (typeof IMAGE_MIMES)[number];

/**
 * Tells an image's type from its bytes, without decoding it. Throws a
 * `UserError` for a file that is unsupported, too large or incomplete.
 */
export async function inspectImage(
  source: ByteSource,
  pace: Pace,
  maxMegabytes?: number,
): Promise<{ mime: ImageMime }> {
  checkFileSize(source.size, maxMegabytes);
  const reader = createReader(source, pace);
  if (await startsWith(reader, JPEG_SIGNATURE)) {
    await checkJpeg(reader);
    return { mime: 'image/jpeg' };
  }
  if (await startsWith(reader, PNG_SIGNATURE)) {
    await checkPng(reader);
    return { mime: 'image/png' };
  }
  throw unsupported();
}
