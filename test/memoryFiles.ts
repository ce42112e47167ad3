import { toBytes } from '../dev/node/files';
import { uriOf } from './images';

/**
 * A file store over `entries`, keyed by path. Every call passes through `gate`,
 * which may fail it; a write that fails leaves half of its bytes, as a disk would.
 */
export function createMemoryFiles(entries, gate) {
  function contents(path) {
    if (!entries.has(path)) {
      throw new Error(`No such file: ${path}`);
    }
    return entries.get(path);
  }

  async function put(operation, path, bytes) {
    await gate(operation, path, () =>
      entries.set(path, bytes.slice(0, bytes.length >> 1)),
    );
    entries.set(path, bytes);
  }

  const inside = folder =>
    [...entries.keys()].filter(path => path.startsWith(`${folder}/`));

  return {
    async read(path) {
      await gate('read', path);
      return contents(path);
    },
    write: (path, data) => put('write', path, new Uint8Array(toBytes(data))),
    append: async (path, data) =>
      put(
        'append',
        path,
        new Uint8Array(Buffer.concat([contents(path), toBytes(data)])),
      ),
    copy: async (from, to) => put('copy', to, contents(from)),
    async move(from, to) {
      await gate('move', to);
      entries.set(to, contents(from));
      entries.delete(from);
    },
    async remove(path) {
      await gate('remove', path);
      [path, ...inside(path)].forEach(each => entries.delete(each));
    },
    list: async folder => [
      ...new Set(
        inside(folder).map(path => path.slice(folder.length + 1).split('/')[0]),
      ),
    ],
    exists: async path => entries.has(path),
    async uri(path) {
      await gate('uri', path);
      return uriOf(contents(path));
    },
  };
}
