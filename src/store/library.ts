import uuid from 'react-native-uuid';
import type { Services } from '@/services/types';
import { UserError, writing } from '@/UserError';
import { analysisFile, createFolders } from './folders';
import type { Notices } from './notices';
import { projectsFormat, type Project } from './project';
import { isValidName, NAME_RULE, nameForCopy, tidyName } from './projectName';
import { printsTheSame } from './revise';
import { createSaved } from './saved';

/** Keeps the list under 2 MB, the most that Android reads back from one key. */
const MAX_PROJECTS = 1500;

const IMAGE_MISSING =
  'This project’s image is no longer on this device. Import it again to print it.';

/** The fields of a project that has just come into being. */
export function newIdentity() {
  const now = new Date().toISOString();
  return {
    id: uuid.v4(),
    createdAt: now,
    updatedAt: now,
    status: 'draft',
    lastPdfUri: null,
    printCount: 0,
  } satisfies Partial<Project>;
}

/** The stored projects, newest first, and their files. */
export function createLibrary({ keyValue, files }: Services, notices: Notices) {
  const saved = createSaved(keyValue, projectsFormat, notices);
  const find = (id: string) => saved.get().find(project => project.id === id);
  const folders = createFolders(files, find);

  /** Frees space, so it goes ahead even on a disk too full for the flag. */
  const release = (id: string, work?: () => Promise<void>) =>
    folders.change(id, flag =>
      flag()
        .catch(() => {})
        .then(work),
    );

  /** Changes bookkeeping, such as the status. Does nothing once deleted. */
  function patch(id: string, change: Partial<Project>) {
    saved.change(projects =>
      projects.map(each => (each.id === id ? { ...each, ...change } : each)),
    );
  }

  /** Applies a user's edit, dropping the PDF if the edit outdates it. */
  function edit(id: string, revise: (project: Project) => Project) {
    const before = find(id);
    if (!before) {
      return;
    }
    const after = { ...revise(before), updatedAt: new Date().toISOString() };
    if (before.lastPdfUri && !printsTheSame(before, after)) {
      patch(id, { ...after, lastPdfUri: null, status: 'draft' });
      void release(id);
    } else {
      patch(id, after);
    }
  }

  async function add(project: Project) {
    if (saved.get().length >= MAX_PROJECTS) {
      throw new UserError(
        `Trimspan holds ${MAX_PROJECTS} projects at most. Delete one to make room.`,
      );
    }
    await saved.commit(projects => [project, ...projects]);
  }

  async function requireImage(id: string) {
    const project = find(id);
    if (!project || !(await files.exists(project.imageUri))) {
      throw new UserError(IMAGE_MISSING);
    }
    return project;
  }

  return {
    store: saved.store,
    flush: saved.flush,
    changeFolder: folders.change,
    find,
    requireImage,
    add,
    patch,
    edit,

    /** Resolves with whether any record had to be set aside. */
    async load() {
      const damaged = await saved.load();
      saved
        .get()
        .filter(project => project.status === 'exporting')
        .forEach(project => patch(project.id, { status: 'draft' }));
      await folders.recover(damaged).catch(console.warn);
      return damaged;
    },

    /** Returns what is wrong with the name, or null once it is applied. */
    rename(id: string, text: string) {
      const name = tidyName(text);
      if (!isValidName(name)) {
        return NAME_RULE;
      }
      edit(id, project => ({ ...project, name }));
      void saved.flush();
      return null;
    },

    async duplicate(id: string) {
      const source = await requireImage(id);
      const identity = newIdentity();
      const moved = (path: string) => path.replace(id, identity.id);
      const { imageUri, previewUri, thumbUri } = source;
      await folders.change(identity.id, async flag => {
        await flag();
        await writing(files.copy(imageUri, moved(imageUri)));
        // The Editor makes any of these again if it is missing.
        for (const path of [previewUri, thumbUri, analysisFile(id)]) {
          if (await files.exists(path)) {
            await writing(files.copy(path, moved(path)));
          }
        }
        await add({
          ...source,
          ...identity,
          name: nameForCopy(source.name),
          imageUri: moved(imageUri),
          previewUri: moved(previewUri),
          thumbUri: moved(thumbUri),
        });
      });
    },

    remove: (id: string) =>
      release(id, () =>
        saved.commit(projects => projects.filter(each => each.id !== id)),
      ),
  };
}

export type Library = ReturnType<typeof createLibrary>;
