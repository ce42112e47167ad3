import { openAsBlob } from 'node:fs';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import type { Services } from '@/services/types';
import { createApp } from '@/store/app';
import { tileLabel } from '@/tiling/layout';
import { UserError } from '@/UserError';
import { version } from '../package.json';
import { createDiskFiles } from './node/files';
import { loadNodeGraphics } from './node/graphics';
import {
  applyOptions,
  readCommandLine,
  type Options,
} from './node/tileOptions';
import { pickedBlob } from './pickedBlob';

const written = new Set<string>();

/** Two images of one name, such as a.png and a.jpg, each keep their PDF. */
function outputPath(folder: string, fileName: string) {
  let path = join(folder, fileName);
  for (let copy = 2; written.has(path.toLowerCase()); copy++) {
    path = join(folder, fileName.replace(/\.pdf$/, `-${copy}.pdf`));
  }
  written.add(path.toLowerCase());
  return path;
}

const unavailable = () => {
  throw new Error('The tile script has no screen');
};

async function tile(file: string, options: Options, root: string) {
  const files = createDiskFiles(root);
  const stored = new Map<string, string>();
  let pdf: string | null = null;

  async function pick() {
    if (!(await stat(file).catch(() => null))?.isFile()) {
      throw new UserError('There is no such file.');
    }
    return pickedBlob(await openAsBlob(file), basename(file), path =>
      files.copy(resolve(file), path),
    );
  }

  const services: Services = {
    graphics: await loadNodeGraphics(),
    files,
    keyValue: {
      get: async key => stored.get(key) ?? null,
      set: async (key, value) => void stored.set(key, value),
      remove: async key => void stored.delete(key),
    },
    pickers: { files: pick, photos: unavailable },
    share(path, fileName) {
      pdf = outputPath(options.out!, fileName);
      return files.copy(path, resolve(pdf));
    },
    clearTemporaryCopies: async () => {},
    print: unavailable,
    openSystemSettings: unavailable,
    hapticTap: unavailable,
    interceptBack: unavailable,
    region: 'US',
    appVersion: version,
  };

  const app = createApp(services);
  await app.launch();
  const id = await app.importer.importFrom('files');
  const imported = app.importer.store.getState();
  if (imported.phase === 'refused') {
    throw new UserError(imported.message);
  }

  const editor = await app.openEditor(id!);
  try {
    applyOptions(editor, options);
    if (options.out !== undefined) {
      await app.exporter.run({
        id: id!,
        analysis: editor.analysis,
        purpose: 'share',
      });
    }
    const exported = app.exporter.store.getState();
    if (exported.phase === 'failed') {
      throw new UserError(exported.message);
    }
  } finally {
    await app.flush();
  }

  const project = editor.project();
  const { cols, rows, pages } = editor.layout();
  return {
    pixelW: project.pixelW,
    pixelH: project.pixelH,
    trimRect: project.trimRect,
    widthIn: project.artworkWIn,
    heightIn: project.artworkHIn,
    cols,
    rows,
    sheets: pages.map(tileLabel),
    pdf,
  };
}

async function main() {
  const { images, options } = readCommandLine();
  for (const file of images) {
    const root = await mkdtemp(join(tmpdir(), 'trimspan-'));
    const result = await tile(file, options, root).catch((error: Error) => {
      process.exitCode = 1;
      return { error: error.message };
    });
    console.log(JSON.stringify({ file, ...result }));
    await rm(root, { recursive: true });
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
