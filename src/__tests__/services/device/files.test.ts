import { fileURLToPath } from 'node:url';
import { files } from '@/services/device/files';
import {
  fs,
  inSandbox,
  PLATFORMS,
  sandbox,
} from '../../../../test/device/blobUtil';

jest.mock('react-native-blob-util', () =>
  require('../../../../test/device/blobUtil'),
);

const OLD = Uint8Array.of(9, 9, 9, 9, 9);
const NEW = Uint8Array.of(0, 128, 255, 7);

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('the file store on %s', platform => {
  inSandbox(platform);

  it('writes into new folders under the document directory', async () => {
    await files.write('projects/a/analysis.bin', OLD);
    await files.write('projects/a/analysis.bin', NEW);

    expect(sandbox.files()).toEqual(['documents/projects/a/analysis.bin']);
    expect(await files.read('projects/a/analysis.bin')).toEqual(NEW);
    expect(await files.list('projects')).toEqual(['a']);
  });

  it('appends bytes, views and base64 in order', async () => {
    await files.write('sheets.pdf', new Uint8Array(0));
    await files.append('sheets.pdf', NEW.subarray(1, 3));
    await files.append('sheets.pdf', { base64: 'AQ==' });
    await files.append('sheets.pdf', Uint8Array.of(2));

    expect(await files.read('sheets.pdf')).toEqual(
      Uint8Array.of(128, 255, 1, 2),
    );
  });

  it('does not start a file by appending to it', async () => {
    await expect(files.append('sheets.pdf', NEW)).rejects.toThrow();
    expect(await files.exists('sheets.pdf')).toBe(false);
  });

  it('rejects every kind of write that a full disk cuts short', async () => {
    await files.write('a', OLD);
    sandbox.room = 3;

    await expect(files.write('b', NEW)).rejects.toThrow();
    await expect(files.copy('a', 'c')).rejects.toThrow();
    await expect(files.append('a', NEW)).rejects.toThrow();
  });

  describe.each(['copy', 'move'] as const)('%s', method => {
    it.each(['old/file', 'new/folder/file'])('arrives at %s', async to => {
      await files.write('from', NEW);
      await files.write('old/file', OLD);
      await files[method]('from', to);

      expect(await files.read(to)).toEqual(NEW);
      expect(await files.exists('from')).toBe(method === 'copy');
    });

    it('keeps the destination when the source is missing', async () => {
      await files.write('to', OLD);

      await expect(files[method]('missing', 'to')).rejects.toThrow();
      expect(await files.read('to')).toEqual(OLD);
    });
  });

  it('removes a whole folder, and again when it is gone', async () => {
    await files.write('projects/a/image.png', NEW);
    await files.remove('projects/a');
    await files.remove('projects/a');

    expect(await files.list('projects')).toEqual([]);
    expect(await files.list('projects/a')).toEqual([]);
  });

  it('does not take a failure for a missing file', async () => {
    await files.write('projects/a', NEW);
    const refusal = Object.assign(new Error('Refused'), {
      code: 'EUNSPECIFIED',
    });
    jest.spyOn(fs, 'ls').mockRejectedValue(refusal);
    jest.spyOn(fs, 'unlink').mockRejectedValue(refusal);

    await expect(files.list('projects')).rejects.toBe(refusal);
    await expect(files.remove('projects')).rejects.toBe(refusal);
  });

  it('gives an encoded address, and none for a missing file', async () => {
    await files.write('thumb.png', NEW);
    const uri = await files.uri('thumb.png');

    expect(uri).toContain('app%20data');
    expect(fileURLToPath(uri)).toBe(sandbox.path('documents/thumb.png'));
    await expect(files.uri('gone.png')).rejects.toThrow('missing');
  });
});
