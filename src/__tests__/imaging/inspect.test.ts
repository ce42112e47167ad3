import fc from 'fast-check';
import { inspectImage } from '@/imaging';
import { Cancelled } from '@/tasks/pace';
import { UserError } from '@/UserError';
import { findOrientation } from '../../../dev/canvasKitDecode';
import {
  declaredPng,
  noise,
  pngChunk,
  quarters,
  unhurried,
  withSegments,
} from '../../../test/images';

const JPEG = { mime: 'image/jpeg' };
const PNG = { mime: 'image/png' };
const DAMAGED = /^This image is damaged/;

const sourceOf = (bytes, size = bytes.length) => ({
  size,
  read: jest.fn(
    async (offset, length) =>
      new Uint8Array(bytes.subarray(offset, offset + length)),
  ),
});
const inspect = bytes => inspectImage(sourceOf(bytes), unhurried);

const VIDEO = Buffer.concat([
  Buffer.from('\0\0\0\x18ftypmp42'),
  Buffer.alloc(2e6, Buffer.from([0xff, 0xd8, 7])),
]);

async function declaredJpeg(width, height) {
  const jpeg = await quarters().jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(height, frame + 5);
  jpeg.writeUInt16BE(width, frame + 7);
  return jpeg;
}

const withThumbnail = async jpeg =>
  withSegments(jpeg, [await quarters().jpeg().toBuffer()]);

const SAMPLES = {
  PNG: () => noise(20, 20).png().toBuffer(),
  'palette PNG': () => noise(20, 20).png({ palette: true }).toBuffer(),
  JPEG: () => noise(40, 40).jpeg().toBuffer(),
  'progressive JPEG': () =>
    noise(40, 40).jpeg({ progressive: true }).toBuffer(),
  'sideways JPEG': () =>
    noise(40, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  'JPEG with a thumbnail': () => SAMPLES.JPEG().then(withThumbnail),
};

describe('the type', () => {
  it('comes from the bytes', async () => {
    expect(await inspect(await SAMPLES.JPEG())).toEqual(JPEG);
    expect(await inspect(await SAMPLES.PNG())).toEqual(PNG);
  });

  it.each([
    ['GIF', () => quarters().gif().toBuffer()],
    ['WebP', () => quarters().webp().toBuffer()],
    ['TIFF', () => quarters().tiff().toBuffer()],
    ['HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['PDF', () => Buffer.from('%PDF-1.7\n1 0 obj\n')],
    ['one-byte', () => Buffer.from([0xff])],
    ['empty', () => Buffer.alloc(0)],
  ])('is refused for a %s file', async (_kind, make) => {
    await expect(inspect(await make())).rejects.toThrow(
      new UserError('Only JPG and PNG images are supported.'),
    );
  });
});

describe.each([
  ['PNG', declaredPng],
  ['JPEG', declaredJpeg],
])('the size of a %s', (_kind, declared) => {
  it.each([
    [1, 1],
    [12_000, 1],
    [1, 12_000],
    [10_000, 6000],
    [12_000, 5000],
  ])('may be %i × %i', async (width, height) => {
    expect(await inspect(await declared(width, height))).toHaveProperty('mime');
  });

  it.each([
    [12_001, 1],
    [1, 12_001],
    [10_000, 6001],
  ])('may not be %i × %i', async (width, height) => {
    await expect(inspect(await declared(width, height))).rejects.toThrow(
      /The limit is/,
    );
  });

  it('is refused from the header alone, with the size and the limit', async () => {
    const source = sourceOf(await declared(18_000, 27_000), 300e6);
    await expect(inspectImage(source, unhurried)).rejects.toThrow(
      'This image is 18,000 × 27,000 px (486 megapixels). The limit is 12,000 px on a side and 60 megapixels.',
    );
    expect(source.read).toHaveBeenCalledTimes(1);
  });

  it('is damage when it is zero', async () => {
    await expect(inspect(await declared(10, 0))).rejects.toThrow(DAMAGED);
  });
});

it('refuses a file past the byte limit unread', async () => {
  const source = sourceOf(declaredPng(10, 10), 500e6 + 1);
  await expect(inspectImage(source, unhurried)).rejects.toThrow(
    'This file is 500.1 MB. The limit is 500 MB.',
  );
  expect(source.read).not.toHaveBeenCalled();
});

describe('a JPEG', () => {
  it('is measured by its own header, behind a thumbnail and a megabyte of metadata', async () => {
    const metadata = Array(16).fill(
      Buffer.alloc(65_000, Buffer.from([0xff, 0xd9])),
    );
    const buried = async jpeg =>
      inspect(await withThumbnail(withSegments(await jpeg, metadata)));
    expect(await buried(SAMPLES.JPEG())).toEqual(JPEG);
    await expect(buried(declaredJpeg(13_000, 10))).rejects.toThrow(
      '13,000 × 10 px',
    );
  });

  it.each([false, true])(
    'may have video after its end (progressive: %s)',
    async progressive => {
      const photo = await noise(800, 800)
        .jpeg({ progressive, quality: 95 })
        .toBuffer();
      const source = sourceOf(Buffer.concat([photo, VIDEO]));
      expect(await inspectImage(source, unhurried)).toEqual(JPEG);
      expect(source.read.mock.lastCall[0]).toBeLessThan(photo.length);
    },
  );

  it('has its end found wherever the reads happen to divide it', async () => {
    const jpeg = await SAMPLES.JPEG();
    for (let shift = -3; shift <= 3; shift++) {
      const padding = Buffer.alloc(256 * 1024 - jpeg.length + shift);
      const padded = [jpeg.subarray(0, -2), padding, jpeg.subarray(-2), VIDEO];
      expect(await inspect(Buffer.concat(padded))).toEqual(JPEG);
    }
  });
});

describe('a PNG', () => {
  it('may have bytes after its end, and a bad checksum on a comment', async () => {
    const png = await SAMPLES.PNG();
    const comment = pngChunk('tEXt', Buffer.from('a\0b')).fill(0, 11);
    expect(
      await inspect(
        Buffer.concat([png.subarray(0, 33), comment, png.subarray(33), VIDEO]),
      ),
    ).toEqual(PNG);
  });

  it('is damaged when one bit of its pixels has changed', async () => {
    const png = await noise(400, 400).png().toBuffer();
    png[300_000] ^= 1;
    await expect(inspect(png)).rejects.toThrow(DAMAGED);
  });
});

describe.each(['png', 'jpeg'])('a large %s', format => {
  let bytes;
  beforeAll(async () => {
    bytes = await noise(1300, 1300).toFormat(format).toBuffer();
  });

  it('is read only at its two ends when whole', async () => {
    const source = sourceOf(bytes);
    await inspectImage(source, unhurried);
    expect(source.read).toHaveBeenCalledTimes(2);
  });

  it('is damaged when half of it is missing, or was never filled in', async () => {
    const half = bytes.length >> 1;
    await expect(inspect(bytes.subarray(0, half))).rejects.toThrow(DAMAGED);
    await expect(inspect(Buffer.from(bytes).fill(0, half))).rejects.toThrow(
      DAMAGED,
    );
  });

  it('stops being read when cancelled', async () => {
    const source = sourceOf(bytes.subarray(0, -9));
    const pace = async () =>
      source.read.mock.calls.length > 2 && Promise.reject(new Cancelled());
    await expect(inspectImage(source, pace)).rejects.toThrow(Cancelled);
  });
});

describe.each(Object.entries(SAMPLES))('a %s', (_kind, make) => {
  it('is damaged wherever it is cut short', async () => {
    const bytes = await make();
    const verdicts = new Set();
    for (let length = 8; length < bytes.length; length++) {
      verdicts.add(
        await inspect(bytes.subarray(0, length)).catch(error => error.message),
      );
    }
    expect([...verdicts]).toEqual([expect.stringMatching(DAMAGED)]);
  });

  it('gets a verdict in bounded steps and memory, however it is mutated', async () => {
    const original = await make();
    const edit = fc.tuple(
      fc.oneof(fc.nat(200), fc.nat(original.length)),
      fc.nat(4),
      fc.array(fc.oneof(fc.nat(255), fc.constantFrom(0, 0xff, 0xda, 0xc0)), {
        maxLength: 4,
      }),
    );
    const property = fc.asyncProperty(
      fc.array(edit, { minLength: 1, maxLength: 6 }),
      async edits => {
        const bytes = [...original];
        edits.forEach(([at, removed, added]) =>
          bytes.splice(at, removed, ...added),
        );
        const source = sourceOf(Buffer.from(bytes));
        let steps = 0;
        const pace = async () =>
          ++steps > bytes.length && Promise.reject(new Error('It hangs'));

        const verdict = await inspectImage(source, pace).then(
          ({ mime }) => mime,
          error => (error instanceof UserError ? 'refused' : error),
        );
        expect([JPEG.mime, PNG.mime, 'refused']).toContain(verdict);
        expect(source.read.mock.calls).toEqual([[0, 256 * 1024]]);
        expect(findOrientation(Buffer.from(bytes)) ?? 0).toBeLessThan(
          bytes.length,
        );
      },
    );
    await fc.assert(property, { seed: 6, numRuns: 1000 });
  });
});
