import type { EncodeJob } from '@/services/graphics';
import { straighten } from '../canvasKitPixels';

async function encode(job: EncodeJob) {
  const { source, width, height, placed, filter, format } = job;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', {
    alpha: format.type === 'png',
    willReadFrequently: true,
  })!;
  const bitmap = await createImageBitmap(
    new ImageData(straighten(job), source.width),
  );
  context.imageSmoothingQuality = filter === 'cubic' ? 'high' : 'low';
  context.drawImage(bitmap, placed.x, placed.y, placed.w, placed.h);
  bitmap.close();
  const blob = await canvas.convertToBlob(
    format.type === 'jpg'
      ? { type: 'image/jpeg', quality: format.quality / 100 }
      : { type: 'image/png' },
  );
  // Frees the pixels without waiting for the garbage collector.
  canvas.width = 0;
  return new Uint8Array(await blob.arrayBuffer());
}

self.onmessage = ({ data, ports: [reply] }: MessageEvent<EncodeJob>) =>
  encode(data).then(
    bytes => reply.postMessage(bytes, [bytes.buffer]),
    error => reply.postMessage(error),
  );
