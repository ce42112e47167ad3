import * as node from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative } from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

/** An app's container, in a real temporary folder. */
export const sandbox = {
  platform: 'ios' as Platform,
  root: '',
  /** The most bytes that one write can put on the disk. */
  room: Infinity,
  /** What Android's content providers serve. */
  content: new Map<string, Uint8Array>(),

  path: (path: string) => join(sandbox.root, path),

  put(path: string, bytes: Uint8Array) {
    node.mkdirSync(dirname(sandbox.path(path)), { recursive: true });
    node.writeFileSync(sandbox.path(path), bytes);
    return sandbox.path(path);
  },

  files: () =>
    node
      .readdirSync(sandbox.root, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile())
      .map(entry => relative(sandbox.root, join(entry.parentPath, entry.name)))
      .sort(),
};

/** Gives each test of the enclosing block an empty container. */
export function inSandbox(platform: Platform) {
  beforeEach(() => {
    const root = node.mkdtempSync(join(tmpdir(), 'app data '));
    Object.assign(sandbox, { platform, root, room: Infinity });
    sandbox.content.clear();
    node.mkdirSync(sandbox.path('documents'));
    node.mkdirSync(sandbox.path('cache'));
  });
  afterEach(() => node.rmSync(sandbox.root, { recursive: true }));
}

const onIos = () => sandbox.platform === 'ios';

function fail(message: string, code = 'EUNSPECIFIED'): never {
  throw Object.assign(new Error(message), { code });
}

function store(path: string, bytes: Uint8Array, flag = 'w', silent = false) {
  node.writeFileSync(path, bytes.subarray(0, sandbox.room), { flag });
  if (bytes.length > sandbox.room && !silent) {
    fail(
      onIos()
        ? 'The volume is out of space.'
        : 'write failed: ENOSPC (No space left on device)',
    );
  }
  return bytes.length;
}

/**
 * Stands in for react-native-blob-util 0.25, with the differences between its
 * iOS and Android sources.
 */
export const fs = {
  dirs: {
    get DocumentDir() {
      return sandbox.path('documents');
    },
    get CacheDir() {
      return sandbox.path('cache');
    },
  },
  exists: async (path: string) => node.existsSync(path),
  ls: async (path: string) => node.readdirSync(path),
  readFile: async (path: string, encoding: BufferEncoding) =>
    node.readFileSync(path, encoding),
  async stat(path: string) {
    if (!node.existsSync(path)) {
      throw new Error(`failed to stat path \`${path}\``);
    }
    return { size: node.statSync(path).size };
  },
  async mkdir(path: string) {
    if (node.existsSync(path)) {
      fail(`'${path}' already exists`, 'EEXIST');
    }
    node.mkdirSync(path, { recursive: true });
  },
  async unlink(path: string) {
    if (!onIos() && !node.existsSync(path)) {
      fail(`Failed to delete '${path}'`);
    }
    node.rmSync(path, { recursive: true, force: true });
  },
  async writeFile(path: string, data: string, encoding: BufferEncoding) {
    node.mkdirSync(dirname(path), { recursive: true });
    return store(path, Buffer.from(data, encoding));
  },
  appendFile: async (path: string, data: string, encoding: BufferEncoding) =>
    store(path, Buffer.from(data, encoding), 'a', onIos()),
  async slice(from: string, to: string, start: number, end: number) {
    store(to, node.readFileSync(from).subarray(start, end), 'w', onIos());
    return to;
  },
  async cp(from: string, to: string) {
    const bytes = sandbox.content.get(from) ?? node.readFileSync(from);
    store(to, bytes, onIos() ? 'wx' : 'w');
  },
  async mv(from: string, to: string) {
    if (onIos() && node.existsSync(to)) {
      fail('An item with the same name already exists.');
    }
    node.renameSync(from, to);
  },
};

export default { fs };
