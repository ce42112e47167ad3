import type { FileStore } from '@/services/types';
import { createQueue, type Queue } from '@/tasks/queue';
import { writing } from '@/UserError';
import type { Project } from './project';

const WORK_ROOT = 'tmp';

const folderOf = (id: string) => `projects/${id}`;
const workFolderOf = (id: string) => `${WORK_ROOT}/${id}`;

export const projectFile = (id: string, name: string) =>
  `${folderOf(id)}/${name}`;
export const workFile = (id: string, name: string) =>
  `${workFolderOf(id)}/${name}`;
export const analysisFile = (id: string) => projectFile(id, 'analysis.bin');
export const pdfFile = (id: string) => projectFile(id, 'sheets.pdf');

/**
 * Keeps each project's folder in step with its record.
 *
 * A folder is flagged while it is being changed, and only a flagged folder is
 * ever cleared. So an interrupted import or delete leaves nothing behind, and
 * the image of a project whose record was damaged is never swept away.
 */
export function createFolders(
  files: FileStore,
  find: (id: string) => Project | undefined,
) {
  const queues = new Map<string, Queue>();

  async function tidy(id: string) {
    const project = find(id);
    if (!project) {
      await files.remove(folderOf(id));
    } else if (!project.lastPdfUri) {
      await files.remove(pdfFile(id));
    }
    await files.remove(workFolderOf(id));
  }

  return {
    /**
     * Runs `work` when earlier work on this project is over, then removes the
     * files that its record does not name. `work` calls `flag` before it writes.
     */
    change<T>(id: string, work: (flag: () => Promise<void>) => Promise<T>) {
      const inTurn = queues.get(id) ?? createQueue();
      queues.set(id, inTurn);
      return inTurn(() =>
        work(() =>
          writing(files.write(workFile(id, 'flag'), new Uint8Array(1))),
        )
          // If this fails the flag stays, and the next launch tries again.
          .finally(() => tidy(id).catch(() => {})),
      );
    },

    /** At launch. With damaged records, a missing one proves nothing. */
    async recover(recordsDamaged: boolean) {
      for (const id of await files.list(WORK_ROOT)) {
        await (recordsDamaged && !find(id)
          ? files.remove(workFolderOf(id))
          : tidy(id));
      }
    },
  };
}
