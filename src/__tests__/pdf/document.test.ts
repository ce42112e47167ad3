import { writePdf } from '@/pdf';
import { Cancelled, nextTurn } from '@/tasks/pace';
import { loadNodeGraphics } from '../../../dev/node/graphics';
import { BOTH_GRAPHICS, loadDeviceSkia } from '../../../test/deviceSkia';
import {
  BLACK,
  openBytes,
  paint,
  quarters,
  unhurried,
} from '../../../test/images';
import { colourAt, renderPdf } from '../../../test/pdf';
import { jobOf, print } from './print';

const strip = () => paint(3000, 2, BLACK).png().toBuffer();

async function sourceOf(file, choices, load = loadNodeGraphics) {
  const { bytes } = await print(await load(), file, choices);
  return bytes.toString('latin1');
}

const imageSizes = source =>
  Array.from(source.matchAll(/\/Width (\d+) \/Height (\d+)/g), ([, w, h]) => [
    +w,
    +h,
  ]);

describe('the file', () => {
  it.each(BOTH_GRAPHICS)(
    'has true offsets and stream lengths on %s',
    async (_name, load) => {
      const source = await sourceOf(strip(), { widthIn: 30, name: '龍' }, load);
      const table = source.slice(+/startxref\n(\d+)\n%%EOF\n$/.exec(source)[1]);
      const offsets = table.match(/^\d{10}(?= 00000 n $)/gm).map(Number);
      expect(table).toMatch(new RegExp(`^xref\n0 ${offsets.length + 1}\n`));
      offsets.forEach((offset, index) =>
        expect(source.slice(offset - 1, offset + 12)).toMatch(
          new RegExp(`^\n${index + 1} 0 obj\n`),
        ),
      );
      const streams = [...source.matchAll(/\/Length (\d+) >>\nstream\n/g)];
      expect(streams.length).toBeGreaterThan(8);
      for (const { 0: head, 1: length, index } of streams) {
        expect(
          source.startsWith('\nendstream', index + head.length + +length),
        ).toBe(true);
      }
    },
  );

  it('asks for actual size, one side and matching paper', async () => {
    expect(await sourceOf(strip(), { widthIn: 1 })).toContain(
      '/ViewerPreferences << /PrintScaling /None /Duplex /Simplex /PickTrayByPDFSize true >>',
    );
  });

  it.each(BOTH_GRAPHICS)(
    "holds none of a photo's metadata on %s",
    async (_name, load) => {
      const photo = await quarters()
        .withExif({ IFD0: { Artist: 'A private person' } })
        .jpeg()
        .toBuffer();
      expect(photo.includes('A private person')).toBe(true);
      expect(await sourceOf(photo, { widthIn: 1 }, load)).not.toMatch(
        /private person|Exif/,
      );
    },
  );
});

describe('the pixels of a sheet', () => {
  it.each([
    ['letter', [8, 10.5], [2400, 3150]],
    ['a4', [7.77, 11.19], [2331, 3357]],
    ['legal', [8, 13.5], [2134, 3600]],
    ['tabloid', [10.5, 16.5], [2291, 3600]],
  ])(
    'are 300 DPI, capped at 3,600, on %s',
    async (paper, [widthIn, heightIn], size) => {
      const image = paint(
        Math.round(widthIn * 100),
        Math.round(heightIn * 100),
        BLACK,
      )
        .png()
        .toBuffer();
      expect(imageSizes(await sourceOf(image, { paper, widthIn }))).toEqual([
        size,
      ]);
    },
  );

  it('cover the artwork and no bare paper', async () => {
    const image = paint(90, 10, BLACK).png().toBuffer();
    expect(
      imageSizes(await sourceOf(image, { widthIn: 9, offsetXIn: 1 })),
    ).toEqual([
      [2100, 300],
      [675, 300],
    ]);
  });

  it('are none on a sheet that the artwork barely touches', async () => {
    const source = await sourceOf(strip(), { widthIn: 8.0001, overlapIn: 0 });
    expect(source).toContain('/Count 2');
    expect(imageSizes(source)).toHaveLength(1);
  });

  it('keep a tint too pale to be ink, when blank sheets print', async () => {
    const image = paint(10, 10, [248, 248, 248]).png().toBuffer();
    const choices = { widthIn: 1, skipBlank: false, hasInk: () => false };
    const { bytes } = await print(await loadNodeGraphics(), image, choices);
    const [page] = await renderPdf(bytes, 40);
    expect(colourAt(page, 30, 30)).toEqual([248, 248, 248]);
  });
});

describe('an export on a device', () => {
  let graphics;
  let artwork;
  beforeEach(async () => {
    graphics = await loadDeviceSkia();
    artwork = await openBytes(graphics, await strip());
  });

  const write = (widthIn, output) =>
    writePdf(graphics, jobOf(artwork, { widthIn }), {
      append: unhurried,
      onSheet() {},
      pace: unhurried,
      ...output,
    });

  function spyOnEncoding(onEncode) {
    const { openEncoder } = graphics;
    graphics.openEncoder = () => {
      const encoder = openEncoder();
      return {
        ...encoder,
        encode: job => onEncode().then(() => encoder.encode(job)),
      };
    };
  }

  const expectOnlyArtworkAlive = () =>
    expect(
      [...graphics.usage.alive].map(object => object === artwork.image),
    ).toEqual([true]);

  it('decodes once, draws on one canvas and frees all that it made', async () => {
    await write(200);
    expect(graphics.usage).toMatchObject({
      decodes: 1,
      canvases: { length: 1 },
    });
    expectOnlyArtworkAlive();
  });

  it('appends one part at a time, and never gets far ahead of a slow disk', async () => {
    const sheets = [];
    const seen = { pending: new Set(), ahead: new Set() };
    let [pending, encoded] = [0, 0];
    spyOnEncoding(async () => seen.ahead.add(++encoded - sheets.length));
    await write(200, {
      onSheet: sheet => sheets.push(sheet),
      async append() {
        seen.pending.add(++pending);
        await nextTurn().then(nextTurn).then(nextTurn);
        pending--;
      },
    });
    expect(sheets).toEqual(Array.from({ length: 26 }, (_, index) => index + 1));
    expect(seen).toEqual({ pending: new Set([1]), ahead: new Set([0, 1]) });
    expect(pending).toBe(0);
  });

  it.each([1, 2, 4])(
    'stops within sheet %i of 4 when cancelled',
    async last => {
      let sheet = 0;
      const writing = write(30, {
        onSheet: n => (sheet = n),
        pace: async () => sheet === last && Promise.reject(new Cancelled()),
      });
      await expect(writing).rejects.toThrow(Cancelled);
      expect(sheet).toBe(last);
      expectOnlyArtworkAlive();
    },
  );

  it('passes on the failure of any write, and writes no more', async () => {
    const counting = jest.fn(unhurried);
    await write(30, { append: counting });
    expect(counting.mock.calls.length).toBeGreaterThan(8);
    const full = new Error('No space');
    for (const failing of counting.mock.calls.keys()) {
      let writes = 0;
      const append = async () => writes++ === failing && Promise.reject(full);
      await expect(write(30, { append })).rejects.toBe(full);
      expect(writes).toBe(failing + 1);
      expectOnlyArtworkAlive();
    }
  });

  it('fails when a sheet cannot be encoded', async () => {
    const failure = new Error('Out of memory');
    let jobs = 0;
    spyOnEncoding(async () => ++jobs === 3 && Promise.reject(failure));
    await expect(write(30)).rejects.toBe(failure);
    expectOnlyArtworkAlive();
  });
});
