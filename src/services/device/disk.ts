import { byteLength, fromByteArray, toByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import type { FileData } from '../types';

// Paths here are absolute and plain: the library percent-decodes nothing.
const { fs } = BlobUtil;

export const documentPath = (path: string) => `${fs.dirs.DocumentDir}/${path}`;
export const cacheFolder = () => fs.dirs.CacheDir;

export const exists = (path: string) => fs.exists(path);
export const sizeOf = async (path: string) => (await fs.stat(path)).size;

function ignoring(code: string) {
  return (error: { code?: string }) => {
    if (error.code !== code) {
      throw error;
    }
  };
}

const toBase64 = (data: FileData) =>
  'base64' in data ? data.base64 : fromByteArray(data);

/** iOS reports some failed writes as done, so the file's size is the proof. */
async function confirmSize(path: string, expected: number) {
  const size = await sizeOf(path);
  if (size !== expected) {
    throw new Error(`${path} has ${size} of its ${expected} bytes`);
  }
}

export async function list(folder: string) {
  return (await fs.ls(folder).catch(ignoring('ENOENT'))) ?? [];
}

export async function remove(path: string) {
  try {
    await fs.unlink(path);
  } catch (error) {
    // Android rejects a missing path, with no code to tell it by.
    if (await exists(path)) {
      throw error;
    }
  }
}

export async function read(path: string) {
  return toByteArray(await fs.readFile(path, 'base64'));
}

export async function write(path: string, data: FileData) {
  const base64 = toBase64(data);
  await fs.writeFile(path, base64, 'base64');
  await confirmSize(path, byteLength(base64));
}

export async function append(path: string, data: FileData) {
  const base64 = toBase64(data);
  const before = await sizeOf(path);
  await fs.appendFile(path, base64, 'base64');
  await confirmSize(path, before + byteLength(base64));
}

/** Copying and moving create no folders, and on iOS they replace nothing. */
async function makeWayFor(path: string) {
  await remove(path);
  await fs
    .mkdir(path.slice(0, path.lastIndexOf('/')))
    .catch(ignoring('EEXIST'));
}

async function transfer(method: 'cp' | 'mv', from: string, to: string) {
  // First, so that a missing source leaves the destination as it was.
  const size = await sizeOf(from);
  await makeWayFor(to);
  await fs[method](from, to);
  await confirmSize(to, size);
}

export const copy = (from: string, to: string) => transfer('cp', from, to);
export const move = (from: string, to: string) => transfer('mv', from, to);

/** The range must lie within the file. */
export async function copyRange(
  from: string,
  to: string,
  start: number,
  end: number,
) {
  await makeWayFor(to);
  await fs.slice(from, to, start, end);
  await confirmSize(to, end - start);
}

/** Copies from an Android `content://` address, which only streams. */
export async function copyContent(uri: string, to: string) {
  await makeWayFor(to);
  await fs.cp(uri, to);
}
