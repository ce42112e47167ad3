import { Skia } from '@shopify/react-native-skia';
import type { EncodeJob, Graphics } from '@/services/graphics';
import fontUrl from '../../assets/fonts/Inter-Regular.ttf?url';
import { canvasKitGraphics, fetchBytes, lanesFor } from '../canvasKit';

function openLane() {
  const worker = new Worker(new URL('./graphicsWorker.ts', import.meta.url), {
    type: 'module',
  });
  let broken = false;
  worker.onerror = () => (broken = true);

  const run = (job: EncodeJob) =>
    new Promise<Uint8Array>((resolve, reject) => {
      if (broken) {
        throw new Error('The encoder did not start.');
      }
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }: MessageEvent<Uint8Array | Error>) => {
        port1.close();
        return data instanceof Uint8Array ? resolve(data) : reject(data);
      };
      worker.postMessage(job, [port2, job.source.rgba.buffer]);
    });
  return { run, jobs: 0 };
}

export function createBrowserGraphics(): Graphics {
  // Both load now, so that the app goes on working offline.
  const font = fetchBytes(fontUrl);
  const lanes = Array.from(
    { length: lanesFor(navigator.hardwareConcurrency) },
    openLane,
  );

  return canvasKitGraphics(Skia, {
    readUri: fetchBytes,
    readFont: () => font,
    lanes: lanes.length,
    encode(job) {
      const lane = lanes.reduce((a, b) => (b.jobs < a.jobs ? b : a));
      lane.jobs++;
      return lane.run(job).finally(() => lane.jobs--);
    },
  });
}
