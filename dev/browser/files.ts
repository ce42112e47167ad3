import { toByteArray } from 'base64-js';
import { createStore, promisifyRequest } from 'idb-keyval';
import type { FileData, FileStore } from '@/services/types';

// A file is its parts, under the keys [path, 0], [path, 1] and so on, so that
// appending never rewrites what is already there.
const database = createStore('trimspan', 'files');
const partsOf = (path: string) =>
  IDBKeyRange.bound([path, 0], [path, Infinity]);
const inside = (folder: string) =>
  IDBKeyRange.bound([`${folder}/`], [`${folder}/\uffff`]);

const query = <T>(ask: (store: IDBObjectStore) => IDBRequest<T>) =>
  database('readonly', store => promisifyRequest(ask(store)));

const urls = new Map<string, string>();

function change(path: string, apply: (store: IDBObjectStore) => void) {
  URL.revokeObjectURL(urls.get(path) ?? '');
  urls.delete(path);
  return database('readwrite', store => {
    apply(store);
    return promisifyRequest(store.transaction);
  });
}

const toBlob = (data: FileData) =>
  new Blob([('base64' in data ? toByteArray(data.base64) : data) as BlobPart]);

async function readBlob(path: string) {
  const parts = await query<Blob[]>(store => store.getAll(partsOf(path)));
  if (!parts.length) {
    throw new Error(`No such file: ${path}`);
  }
  return new Blob(parts, {
    type: path.endsWith('.pdf') ? 'application/pdf' : '',
  });
}

export const writeBlob = (path: string, blob: Blob) =>
  change(path, store => {
    store.delete(partsOf(path));
    store.put(blob, [path, 0]);
  });

const countParts = (path: string) => query(store => store.count(partsOf(path)));

export const files: FileStore = {
  read: async path =>
    new Uint8Array(await (await readBlob(path)).arrayBuffer()),
  write: (path, data) => writeBlob(path, toBlob(data)),
  async append(path, data) {
    const next = await countParts(path);
    await change(path, store => store.put(toBlob(data), [path, next]));
  },
  copy: async (from, to) => writeBlob(to, await readBlob(from)),
  move: (from, to) => files.copy(from, to).then(() => files.remove(from)),
  remove: path =>
    change(path, store => {
      store.delete(partsOf(path));
      store.delete(inside(path));
    }),
  async list(folder) {
    const keys = await query(store => store.getAllKeys(inside(folder)));
    const names = (keys as [string, number][]).map(
      ([path]) => path.slice(folder.length + 1).split('/')[0],
    );
    return [...new Set(names)];
  },
  exists: async path => (await countParts(path)) > 0,
  async uri(path) {
    const url = urls.get(path) ?? URL.createObjectURL(await readBlob(path));
    urls.set(path, url);
    return url;
  },
};
