import sharp from 'sharp';
import { cutPatch, loadPreview, makePreviews, readRows } from '@/imaging';
import { readPixels } from '@/imaging/pixels';
import { readReduced } from '@/imaging/reduce';
import { Cancelled } from '@/tasks/pace';
import { UserError } from '@/UserError';
import { toBytes } from '../../../dev/node/files';
import { BOTH_GRAPHICS, loadDeviceSkia } from '../../../test/deviceSkia';
import {
  BLACK,
  CLEAR,
  declaredPng,
  noise,
  openBytes,
  paint,
  unhurried,
  uriOf,
  WHITE,
} from '../../../test/images';

const open = async (graphics, image) =>
  openBytes(graphics, await image.png().toBuffer());

async function previewsOf(graphics, image) {
  const artwork = await open(graphics, image);
  return makePreviews(graphics, artwork, unhurried).finally(artwork.dispose);
}

describe.each(BOTH_GRAPHICS)('on %s', (_name, load) => {
  let graphics;
  beforeAll(async () => {
    graphics = await load();
  });

  it('reads rows unpremultiplied and aligned', async () => {
    const artwork = await open(
      graphics,
      paint(3, 4, CLEAR, [[1, 2, 1, 1, [255, 0, 255, 20]]]),
    );
    const rows = readRows(artwork, 2, 2);
    expect([...rows]).toEqual([
      ...CLEAR,
      255,
      0,
      255,
      20,
      ...Array(16).fill(0),
    ]);
    expect(rows.byteOffset % 4).toBe(0);
  });

  it('cuts a patch pixel for pixel, which outlives its artwork', async () => {
    const artwork = await open(
      graphics,
      paint(50, 50, WHITE, [[21, 30, 1, 1, BLACK]]),
    );
    const patch = cutPatch(graphics, artwork, { x: 20, y: 30, w: 2, h: 1 });
    artwork.dispose();
    expect([...readPixels(patch, { x: 0, y: 0, w: 2, h: 1 }).rgba]).toEqual([
      ...WHITE,
      255,
      ...BLACK,
      255,
    ]);
  });

  it.each([
    ['is no image', () => Buffer.from('\xff\xd8\xff nothing', 'latin1')],
    ['runs out of rows', () => declaredPng(40, 40, 20)],
    [
      'has a hole in it',
      async () =>
        (await noise(200, 200).png().toBuffer()).fill(0, 50_000, 70_000),
    ],
  ])('refuses a file that %s', async (_fault, make) => {
    await expect(openBytes(graphics, await make())).rejects.toThrow(UserError);
  });

  it.each([
    [1, 1, [1, 1], [1, 1]],
    [600, 400, [600, 400], [600, 400]],
    [2400, 300, [2048, 256], [600, 75]],
    [90, 3000, [45, 1500], [20, 640]],
    [12_000, 1, [1500, 1], [640, 1]],
  ])('sizes the previews of %i × %i', async (width, height, ...sizes) => {
    const { extension, preview, thumbnail } = await previewsOf(
      graphics,
      paint(width, height, BLACK),
    );
    const images = await Promise.all(
      [preview, thumbnail].map(data => loadPreview(graphics, uriOf(data))),
    );
    expect(extension).toBe('jpg');
    expect(images.map(image => [image.width(), image.height()])).toEqual(sizes);
  });

  it('keeps transparency and every hairline in both previews', async () => {
    const columns = [
      ...Array.from({ length: 30 }, (_, index) => index * 301),
      9002,
    ];
    const lines = columns.map(x => [x, 0, 1, 64, BLACK]);
    const { extension, preview, thumbnail } = await previewsOf(
      graphics,
      paint(9003, 64, CLEAR, lines),
    );
    expect(extension).toBe('png');
    for (const file of [preview, thumbnail]) {
      const { data, info } = await sharp(toBytes(file))
        .extractChannel('alpha')
        .raw()
        .toBuffer({ resolveWithObject: true });
      const row = Array.from(data.subarray(0, info.width), alpha =>
        alpha > 5 ? '|' : ' ',
      );
      expect(row.join('').match(/\|+/g)).toHaveLength(columns.length);
    }
  });

  it.each([2, 4, 8])('averages every pixel of each cell of %i', async step => {
    const artwork = await open(graphics, noise(1003, 603));
    const full = readRows(artwork, 0, 603);
    const area = { x: 2, y: 2, w: 1001, h: 601 };
    const { width, height, rgba } = await readReduced(
      graphics.skia,
      artwork.image,
      area,
      step,
      unhurried,
    );
    const { abs, floor, max, min } = Math;
    let worst = 0;
    for (let cell = 0; cell < width * height; cell++) {
      const left = area.x + min((cell % width) * step, area.w - step);
      const top = area.y + min(floor(cell / width) * step, area.h - step);
      let sum = 0;
      for (let index = 0; index < step * step; index++) {
        sum +=
          full[
            ((top + floor(index / step)) * 1003 + left + (index % step)) * 4
          ];
      }
      worst = max(worst, abs(rgba[cell * 4] - sum / step ** 2));
    }
    expect([width, height]).toEqual([1000 / step + 1, 600 / step + 1]);
    expect(worst).toBeLessThan(3);
  });
});

describe('an import on a device', () => {
  it('decodes once and frees all that it made', async () => {
    const graphics = await loadDeviceSkia();
    const artwork = await open(graphics, paint(3000, 400, WHITE));
    readRows(artwork, 0, 200);
    readRows(artwork, 200, 200);
    await makePreviews(graphics, artwork, unhurried);
    artwork.dispose();
    expect(graphics.usage).toMatchObject({ decodes: 1, alive: { size: 0 } });
  });

  it('frees all that it made wherever it is cancelled', async () => {
    const graphics = await loadDeviceSkia();
    const artwork = await open(graphics, paint(3000, 20, WHITE));
    const counting = jest.fn(unhurried);
    await makePreviews(graphics, artwork, counting);
    expect(counting.mock.calls.length).toBeGreaterThan(2);
    for (let steps of counting.mock.calls.keys()) {
      const pace = async () => steps-- === 0 && Promise.reject(new Cancelled());
      await expect(makePreviews(graphics, artwork, pace)).rejects.toThrow(
        Cancelled,
      );
      expect(graphics.usage.alive.size).toBe(1);
    }
  });
});
