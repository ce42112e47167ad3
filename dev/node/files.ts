import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileData, FileStore } from '@/services/types';

export const toBytes = (data: FileData) =>
  'base64' in data ? Buffer.from(data.base64, 'base64') : data;

/** A `FileStore` in a folder on disk. `copy` also takes absolute paths. */
export function createDiskFiles(root: string): FileStore {
  const at = (path: string) => resolve(root, path);
  async function fresh(path: string) {
    await fs.mkdir(dirname(at(path)), { recursive: true });
    return at(path);
  }
  return {
    read: path => fs.readFile(at(path)),
    write: async (path, data) => fs.writeFile(await fresh(path), toBytes(data)),
    append: (path, data) => fs.appendFile(at(path), toBytes(data)),
    copy: async (from, to) => fs.copyFile(at(from), await fresh(to)),
    move: async (from, to) => fs.rename(at(from), await fresh(to)),
    remove: path => fs.rm(at(path), { recursive: true, force: true }),
    list: async folder =>
      existsSync(at(folder)) ? fs.readdir(at(folder)) : [],
    exists: async path => existsSync(at(path)),
    uri: async path => pathToFileURL(await fs.realpath(at(path))).href,
  };
}
