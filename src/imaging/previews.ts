import type { SkImage } from '@shopify/react-native-skia';
import type { EncodeJob, Graphics, SkiaApi } from '@/services/graphics';
import type { FileData } from '@/services/types';
import type { Pace } from '@/tasks/pace';
import type { Artwork } from './artwork';
import { jobFor, makeImage, required } from './pixels';
import { LINEAR_SCALE_LIMIT, readReduced } from './reduce';

const PREVIEW_SIDE = 2048;
const THUMBNAIL_SIDE = 640;
const JPEG_QUALITY = 90;

interface Previews {
  extension: 'png' | 'jpg';
  preview: FileData;
  thumbnail: FileData;
}

/** Halves the image until one linear pass can bring it within `side`. */
function readNear(skia: SkiaApi, image: SkImage, side: number, pace: Pace) {
  const whole = { x: 0, y: 0, w: image.width(), h: image.height() };
  const excess = (Math.max(whole.w, whole.h) / side) * LINEAR_SCALE_LIMIT;
  const step = 2 ** Math.max(0, Math.ceil(Math.log2(excess)));
  return readReduced(skia, image, whole, step, pace);
}

/** Small sRGB copies of the whole image, for the canvas and for its card. */
export async function makePreviews(
  graphics: Graphics,
  artwork: Artwork,
  pace: Pace,
): Promise<Previews> {
  const { skia } = graphics;
  const format: EncodeJob['format'] = artwork.opaque
    ? { type: 'jpg', quality: JPEG_QUALITY }
    : { type: 'png' };
  const large = await readNear(skia, artwork.image, PREVIEW_SIDE, pace);
  const largeImage = makeImage(skia, large);
  const encoder = graphics.openEncoder();
  try {
    const small = await readNear(skia, largeImage, THUMBNAIL_SIDE, () =>
      pace(),
    );
    const preview = await encoder.encode(jobFor(large, format, PREVIEW_SIDE));
    await pace();
    const thumbnail = await encoder.encode(
      jobFor(small, format, THUMBNAIL_SIDE),
    );
    return { extension: format.type, preview, thumbnail };
  } finally {
    largeImage.dispose();
    encoder.dispose();
  }
}

/** Decodes a stored preview or thumbnail. The caller disposes it. */
export const loadPreview = async (
  graphics: Graphics,
  uri: string,
): Promise<SkImage> => required(await graphics.decode(uri), 'decode a preview');
