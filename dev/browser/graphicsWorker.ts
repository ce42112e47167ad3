import type { EncodeJob, Pixels } from '@/services/graphics';

/** `ImageData` is not premultiplied. */
function toImageData({ rgba, width, height }: Pixels) {
  const data = new Uint8ClampedArray(rgba.buffer as ArrayBuffer);
  for (let at = 0; at < data.length; at += 4) {
    const alpha = data[at + 3];
    if (alpha > 0 && alpha < 255) {
      data[at] *= 255 / alpha;
      data[at + 1] *= 255 / alpha;
      data[at + 2] *= 255 / alpha;
    }
  }
  return new ImageData(data, width, height);
}

async function encode(job: EncodeJob) {
  const { source, width, height, placed, filter, format } = job;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  if (format.type === 'jpg') {
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
  }
  const bitmap = await createImageBitmap(toImageData(source));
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
