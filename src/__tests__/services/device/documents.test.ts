import { pathToFileURL } from 'node:url';
import { pick } from '@react-native-documents/picker';
import { pickDocument } from '@/services/device/documents';
import { files } from '@/services/device/files';
import {
  fs,
  inSandbox,
  PLATFORMS,
  sandbox,
} from '../../../../test/device/blobUtil';
import { fileOf, IMAGE } from '../../../../test/device/picks';

jest.mock('react-native-blob-util', () =>
  require('../../../../test/device/blobUtil'),
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const picker = pick as jest.Mock;
const NAME = 'Róża #1 100% 🌹.png';
const CONTENT_URI =
  'content://com.android.providers.media.documents/document/image%3A34';

function offer(bytes: Uint8Array, details: object = {}) {
  let uri = CONTENT_URI;
  if (sandbox.platform === 'ios') {
    uri = pathToFileURL(
      sandbox.put(`tmp/app.trimspan-Inbox/${NAME}`, bytes),
    ).href;
  } else {
    sandbox.content.set(uri, bytes);
  }
  picker.mockResolvedValue([
    {
      uri,
      name: NAME,
      size: bytes.length,
      type: 'image/png',
      error: null,
      ...details,
    },
  ]);
}

const pickFile = () => pickDocument().then(fileOf);

afterEach(() => jest.restoreAllMocks());

it('tells Cancel from a failure', async () => {
  picker.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickDocument()).toEqual({ outcome: 'cancelled' });

  picker.mockRejectedValue({ code: 'NULL_PRESENTER' });
  await expect(pickDocument()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

describe.each(PLATFORMS)('a file picked on %s', platform => {
  inSandbox(platform);

  it('keeps its name, and leaves only the project’s copy', async () => {
    offer(IMAGE);
    const file = await pickFile();
    expect(file).toMatchObject({ name: NAME, size: IMAGE.length });

    await file.read(0, 16);
    await file.copyTo('projects/a/image.png');
    await file.release();
    expect(await files.read('projects/a/image.png')).toEqual(IMAGE);
    expect(sandbox.files()).toEqual(['documents/projects/a/image.png']);
  });

  it('reads several ranges at once, up to its end', async () => {
    offer(IMAGE);
    const file = await pickFile();
    const ranges = [
      [0, 16],
      [1, 1],
      [500, 0],
      [990, 64],
      [1000, 8],
      [5000, 8],
    ];

    expect(
      await Promise.all(ranges.map(([at, length]) => file.read(at, length))),
    ).toEqual(ranges.map(([at, length]) => IMAGE.slice(at, at + length)));
  });

  it('is not copied when it is refused for its size', async () => {
    offer(IMAGE, { size: 4e9 });
    const copy = jest.spyOn(fs, 'cp');
    const file = await pickFile();
    expect(file.size).toBe(4e9);

    await file.release();
    expect(copy).not.toHaveBeenCalled();
    expect(sandbox.files()).toEqual([]);
  });

  it.each([null, 0, -1])(
    'is measured when its size is given as %s',
    async size => {
      offer(IMAGE, { name: null, type: null, size });
      expect(await pickFile()).toMatchObject({
        name: null,
        size: IMAGE.length,
      });
    },
  );

  it('has its true size once it has been read', async () => {
    offer(IMAGE, { size: 10 });
    const file = await pickFile();

    expect(await file.read(0, 5000)).toEqual(IMAGE);
    expect(file.size).toBe(IMAGE.length);
  });

  it('may be empty', async () => {
    offer(new Uint8Array(0));
    const file = await pickFile();

    expect(file.size).toBe(0);
    expect(await file.read(0, 16)).toHaveLength(0);
  });

  it('blames a full disk, never giving a short read', async () => {
    offer(IMAGE);
    sandbox.room = 10;
    const file = await pickFile();

    await expect(file.read(0, 16)).rejects.toThrow('Not enough space');
    await file.release();
    expect(sandbox.files()).toEqual([]);
  });
});

describe('a stream of unknown size on Android', () => {
  inSandbox('android');
  beforeEach(() => offer(IMAGE, { size: null }));

  it('leaves nothing behind when the disk fills', async () => {
    sandbox.room = 10;

    await expect(pickDocument()).rejects.toThrow('Not enough space');
    expect(sandbox.files()).toEqual([]);
  });

  it('does not blame the disk when the provider fails', async () => {
    sandbox.content.clear();
    await expect(pickDocument()).rejects.toThrow('ENOENT');
  });
});
