import type { FileStore } from '../types';
import * as disk from './disk';
import { toFileUrl } from './fileUrl';

const at = disk.documentPath;

export const files: FileStore = {
  read: path => disk.read(at(path)),
  write: (path, data) => disk.write(at(path), data),
  append: (path, data) => disk.append(at(path), data),
  copy: (from, to) => disk.copy(at(from), at(to)),
  move: (from, to) => disk.move(at(from), at(to)),
  remove: path => disk.remove(at(path)),
  list: folder => disk.list(at(folder)),
  exists: path => disk.exists(at(path)),
  async uri(path) {
    // On Android, Skia waits for ever on a file that it cannot open.
    if (!(await disk.exists(at(path)))) {
      throw new Error(`${path} is missing`);
    }
    return toFileUrl(at(path));
  },
};
