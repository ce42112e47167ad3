import type { SkCanvas, SkSurface } from '@shopify/react-native-skia';
import type { EncodeJob, Encoder, SkiaApi } from '@/services/graphics';
import { nextTurn } from '@/tasks/pace';
import { createQueue } from '@/tasks/queue';
import { makeImage, makeSurface, required, using } from '../pixels';
import { JPEG, LINEAR, NO_MIPMAP, PNG } from '../skiaEnums';

/** The B-spline: of the cubics, it keeps a thin line's weight most even. */
const CUBIC = [1, 0] as const;

function draw(skia: SkiaApi, canvas: SkCanvas, job: EncodeJob) {
  const { source, placed, filter, format } = job;
  const from = skia.XYWHRect(0, 0, source.width, source.height);
  const to = skia.XYWHRect(placed.x, placed.y, placed.w, placed.h);
  canvas.clear(skia.Color(format.type === 'jpg' ? 'white' : 'transparent'));
  using(makeImage(skia, source), image =>
    filter === 'cubic'
      ? canvas.drawImageRectCubic(image, from, to, ...CUBIC)
      : canvas.drawImageRectOptions(image, from, to, LINEAR, NO_MIPMAP),
  );
}

/**
 * Stretches and compresses with Skia, on one surface. A canvas cannot be
 * disposed, and it holds its surface's pixels until it is collected.
 */
export function openEncoder(skia: SkiaApi): Encoder {
  let kept: { surface: SkSurface; canvas: SkCanvas } | undefined;

  function surfaceFor(job: EncodeJob) {
    const width = kept?.surface.width() ?? 0;
    const height = kept?.surface.height() ?? 0;
    if (!kept || job.width > width || job.height > height) {
      const surface = makeSurface(
        skia,
        Math.max(width, job.width),
        Math.max(height, job.height),
      );
      kept?.surface.dispose();
      kept = { surface, canvas: surface.getCanvas() };
    }
    return kept;
  }

  async function encode(job: EncodeJob) {
    await nextTurn();
    const { surface, canvas } = surfaceFor(job);
    draw(skia, canvas, job);
    await nextTurn();
    const bounds = skia.XYWHRect(0, 0, job.width, job.height);
    const base64 = using(surface.makeImageSnapshot(bounds), picture =>
      job.format.type === 'jpg'
        ? picture.encodeToBase64(JPEG, job.format.quality)
        : picture.encodeToBase64(PNG),
    );
    return { base64: required(base64, 'encode a picture') };
  }

  const inTurn = createQueue();
  return {
    lanes: 1,
    encode: job => inTurn(() => encode(job)),
    dispose: () => kept?.surface.dispose(),
  };
}
