import { writing } from '@/UserError';
import type { PickedFile } from '../types';
import * as disk from './disk';
import { temporaryPath } from './temporary';

/** The library reads only whole files, so the range becomes a file first. */
async function readRange(path: string, start: number, end: number) {
  if (end <= start) {
    return new Uint8Array(0);
  }
  const piece = temporaryPath('piece');
  try {
    await writing(disk.copyRange(path, piece, start, end));
    return await disk.read(piece);
  } finally {
    await disk.remove(piece);
  }
}

interface PickerReply {
  name: string | null;
  /** The size that the picker states. Absent or 0 when it does not know. */
  statedSize?: number | null;
  /** Brings the file onto the disk, and resolves with its path. */
  obtain(): Promise<string>;
  discard(): Promise<void>;
}

/**
 * A file of known size is obtained on its first read, so one that is refused
 * for its size is never copied.
 */
export async function pickedFile(pick: PickerReply): Promise<PickedFile> {
  let obtaining: Promise<string> | undefined;
  const localPath = () =>
    (obtaining ??= pick.obtain().then(async path => {
      file.size = await disk.sizeOf(path);
      return path;
    }));

  const file: PickedFile = {
    name: pick.name,
    size: pick.statedSize ?? 0,
    async read(offset, length) {
      const path = await localPath();
      return readRange(path, offset, Math.min(offset + length, file.size));
    },
    copyTo: async to => disk.copy(await localPath(), disk.documentPath(to)),
    // What cannot be removed now goes at the next launch.
    release: () => pick.discard().catch(() => {}),
  };

  if (file.size <= 0) {
    await localPath().catch(async error => {
      await file.release();
      throw error;
    });
  }
  return file;
}
