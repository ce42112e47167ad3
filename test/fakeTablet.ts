import { createApp } from '@/store/app';
import { loadNodeGraphics } from '../dev/node/graphics';
import { pickedBlob } from '../dev/pickedBlob';
import { borderedPng } from './drawings';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryKeyValue } from './memoryKeyValue';

const WRITES = ['set', 'write', 'append', 'copy', 'move', 'remove'];
export const isWrite = operation => WRITES.includes(operation);

/** For `intercept`: fails the calls that `matches` picks. */
export const failing = matches => (operation, path) => {
  if (matches(operation, path)) {
    throw new Error(`Could not ${operation} ${path}`);
  }
};

export const diskFull = failing(
  operation => isWrite(operation) && operation !== 'remove',
);

const running = [];
afterEach(() => running.splice(0).forEach(tablet => tablet.stop()));

/**
 * The whole app but for its screens, on in-memory storage and real Skia.
 * Set `intercept` to fail, delay or stop at any storage call.
 */
export async function startTablet({
  values = [],
  files = [],
  region = 'US',
  intercept = () => {},
} = {}) {
  let stopped = false;
  let onStop;

  async function gate(operation, path, tear = () => {}) {
    if (!stopped) {
      tablet.calls.push([operation, path]);
      tear();
      await tablet.intercept(operation, path);
    }
    if (stopped) {
      await new Promise(() => {});
    }
  }

  const tablet = {
    values: new Map(values),
    files: new Map(files),
    calls: [],
    intercept,
    stopped: new Promise(resolve => (onStop = resolve)),

    /** Ends the process: no storage call ever returns again. */
    stop() {
      stopped = true;
      // The save never lands, but starting it clears the autosave's timer.
      void app.flush();
      onStop();
    },

    restart(options) {
      tablet.stop();
      return startTablet({
        values: tablet.values,
        files: tablet.files,
        region,
        ...options,
      });
    },

    async import(bytes, name = 'Rose.png') {
      const image = bytes ?? (await borderedPng());
      const pick = pickedBlob(new Blob([image]), name, path =>
        services.files.write(path, image),
      );
      pick.file.release = tablet.release;
      services.pickers.files.mockResolvedValue(pick);
      return app.importer.importFrom('files');
    },

    open: async (bytes, name) =>
      app.openEditor(await tablet.import(bytes, name)),
    release: jest.fn(async () => {}),
    projects: () => app.library.store.getState().value,
    stored: () =>
      JSON.parse(tablet.values.get('projects') ?? '{"data":[]}').data,
    notice: () => app.notices.store.getState().notice?.message,
  };

  const services = {
    graphics: await loadNodeGraphics(),
    keyValue: createMemoryKeyValue(tablet.values, gate),
    files: createMemoryFiles(tablet.files, gate),
    pickers: { photos: jest.fn(), files: jest.fn() },
    print: jest.fn(async () => 'sent'),
    share: jest.fn(async () => {}),
    clearTemporaryCopies: jest.fn(async () => {}),
    region,
  };
  const app = createApp(services);
  running.push(Object.assign(tablet, { app, services }));
  await app.launch();
  return tablet;
}

/** The files that the projects' records account for: there should be no others. */
export const filesNamedBy = projects =>
  projects
    .flatMap(({ id, imageUri, previewUri, thumbUri, lastPdfUri }) => [
      imageUri,
      previewUri,
      thumbUri,
      `projects/${id}/analysis.bin`,
      ...(lastPdfUri ? [lastPdfUri] : []),
    ])
    .sort();
