import { createStore } from 'zustand/vanilla';
import { inspectImage } from '@/imaging';
import type { ImageSource, PickedFile, Services } from '@/services/types';
import { Cancelled, createPace, type Pace } from '@/tasks/pace';
import { initialLock } from '@/tiling/size';
import { messageFor, writing } from '@/UserError';
import { projectFile } from './folders';
import { newIdentity, type Library } from './library';
import { wholeImage, type Project } from './project';
import { nameForImport } from './projectName';
import { resizing, settle } from './revise';
import type { Saved } from './saved';
import { scanImage } from './scan';
import type { Settings } from './settings';
import { AUTO_TRIM } from './trimDraft';

export type ImportState =
  | { phase: 'idle' | 'picking' | 'denied' }
  | { phase: 'working'; fraction: number }
  | { phase: 'refused'; message: string };

export function createImporter(
  services: Services,
  library: Library,
  settings: Saved<Settings>,
) {
  const store = createStore<ImportState>(() => ({ phase: 'idle' }));
  const enter = (state: ImportState) => store.setState(state, true);
  let running: AbortController | null = null;

  async function createProject(file: PickedFile, pace: Pace) {
    const { mime } = await inspectImage(
      file,
      pace,
      services.graphics.maxFileMegabytes,
    );
    const identity = newIdentity();
    const { id } = identity;
    const imageUri = projectFile(
      id,
      mime === 'image/png' ? 'image.png' : 'image.jpg',
    );
    const copy = { ...identity, imageUri, imageMime: mime };

    await library.changeFolder(id, async flag => {
      await flag();
      await writing(file.copyTo(imageUri));
      const { analysis, image } = await scanImage(services, copy, pace);
      await pace(1);
      const { defaultPaper, marginIn, defaultOverlapIn } = settings.get();
      const choices = {
        ...copy,
        ...image,
        ...resizing(initialLock(wholeImage(image)), wholeImage(image)),
        name: nameForImport(file.name, new Date()),
        trimRect: null,
        trimEnabled: false,
        trimSettings: AUTO_TRIM,
        keepScale: false,
        mirrored: false,
        offsetXIn: 0,
        offsetYIn: 0,
        paper: defaultPaper,
        orientation: 'auto',
        overlapIn: defaultOverlapIn,
        marginIn,
        skipBlank: true,
        showGrid: false,
        cutMarks: true,
      } satisfies Partial<Project>;
      await library.add(settle(choices, analysis));
    });
    return id;
  }

  async function pickAndCreate(source: ImageSource, signal: AbortSignal) {
    enter({ phase: 'picking' });
    const pick = await services.pickers[source]();
    if (pick.outcome !== 'picked') {
      enter({ phase: pick.outcome === 'denied' ? 'denied' : 'idle' });
      return null;
    }
    const onProgress = (fraction: number) =>
      enter({ phase: 'working', fraction });
    onProgress(0);
    const id = await createProject(
      pick.file,
      createPace({ signal, onProgress }),
    ).finally(() => pick.file.release());
    enter({ phase: 'idle' });
    return id;
  }

  return {
    store,
    dismiss: () => enter({ phase: 'idle' }),
    cancel: () => running?.abort(),

    /** Resolves with the new project's id, or null when none was made. */
    async importFrom(source: ImageSource) {
      if (running) {
        return null;
      }
      running = new AbortController();
      try {
        return await pickAndCreate(source, running.signal);
      } catch (error) {
        enter(
          error instanceof Cancelled
            ? { phase: 'idle' }
            : {
                phase: 'refused',
                message: messageFor(
                  error,
                  'This image could not be opened. Try picking it again.',
                ),
              },
        );
        return null;
      } finally {
        running = null;
      }
    },
  };
}
