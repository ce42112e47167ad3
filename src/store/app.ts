import { createStore } from 'zustand/vanilla';
import type { Services } from '@/services/types';
import { createPace } from '@/tasks/pace';
import { paperForRegion } from '@/tiling/paper';
import { decodeAnalysis } from '@/trim';
import { createEditor } from './editor';
import { createExporter } from './exporter';
import { analysisFile } from './folders';
import { createImporter } from './importer';
import { createLibrary } from './library';
import { createNotices } from './notices';
import type { Project } from './project';
import { settle } from './revise';
import { createSaved, NewerFormat } from './saved';
import { scanImage } from './scan';
import { settingsFormat } from './settings';

export interface LaunchState {
  phase: 'loading' | 'ready' | 'unreadable' | 'newer';
  /** Damaged projects were set aside, and the user has yet to be told. */
  setAside: boolean;
}

/** All of the app's state and flows, with no screen attached. */
export function createApp(services: Services) {
  const { files } = services;
  const notices = createNotices();
  const library = createLibrary(services, notices);
  const settings = createSaved(services.keyValue, settingsFormat, notices);
  const importer = createImporter(services, library, settings);
  const exporter = createExporter(services, library);
  const store = createStore<LaunchState>(() => ({
    phase: 'loading',
    setAside: false,
  }));

  async function loadSettings() {
    if (await settings.load()) {
      notices.show(
        'Your settings could not be read, so the defaults are back.',
      );
    }
    if (!settings.get().regionPaperApplied) {
      settings.change(current => ({
        ...current,
        defaultPaper: paperForRegion(services.region),
        regionPaperApplied: true,
      }));
    }
  }

  async function launch() {
    store.setState({ phase: 'loading' });
    try {
      await services.clearTemporaryCopies().catch(console.warn);
      await loadSettings();
      store.setState({ phase: 'ready', setAside: await library.load() });
    } catch (error) {
      store.setState({
        phase: error instanceof NewerFormat ? 'newer' : 'unreadable',
      });
    }
  }

  /** Null unless all that a scan stores is still there. */
  async function storedAnalysis({ id, previewUri, thumbUri }: Project) {
    const present = await Promise.all(
      [previewUri, thumbUri, analysisFile(id)].map(path => files.exists(path)),
    );
    return present.every(Boolean)
      ? decodeAnalysis(await files.read(analysisFile(id)))
      : null;
  }

  const rescan = (project: Project) =>
    library.changeFolder(project.id, async flag => {
      await flag();
      const { analysis, image } = await scanImage(
        services,
        project,
        createPace(),
      );
      library.edit(project.id, current =>
        settle({ ...current, ...image }, analysis),
      );
      return analysis;
    });

  async function openEditor(id: string) {
    const project = await library.requireImage(id);
    const analysis = (await storedAnalysis(project)) ?? (await rescan(project));
    return createEditor({ library, exporter, notices }, project, analysis);
  }

  return {
    services,
    store,
    notices,
    library,
    settings,
    importer,
    exporter,
    launch,
    openEditor,
    deleteProject(id: string) {
      exporter.cancel();
      return library.remove(id);
    },
    acknowledgeSetAside: () => store.setState({ setAside: false }),
    flush: () => Promise.all([library.flush(), settings.flush()]),
  };
}

export type AppStore = ReturnType<typeof createApp>;
