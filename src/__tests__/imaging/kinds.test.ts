import sharp from 'sharp';
import { cutPatch, inspectImage, makePreviews, readRows } from '@/imaging';
import { readPixels, using } from '@/imaging/pixels';
import { UNPREMULTIPLIED } from '@/imaging/skiaEnums';
import { toBytes } from '../../../dev/node/files';
import { loadNodeGraphics } from '../../../dev/node/graphics';
import { BOTH_GRAPHICS, loadDeviceSkia } from '../../../test/deviceSkia';
import {
  BLACK,
  CLEAR,
  difference,
  openBytes,
  paint,
  QUARTERS,
  quarters,
  unhurried,
  WHITE,
  withSegments,
} from '../../../test/images';
import { colourAt, inkBox, renderPdf, tapeTogether } from '../../../test/pdf';
import { print } from '../pdf/print';

const GREYS = [0, 85, 170, 255].map(level => [level, level, level]);
const SEE_THROUGH = [CLEAR, [200, 50, 50], [0, 0, 255, 128], [0, 0, 0, 51]];
const SEEN_ON_WHITE = [WHITE, [200, 50, 50], [127, 127, 255], [204, 204, 204]];

/** How each EXIF orientation stores an upright picture. */
const STORED = [
  image => image,
  image => image.flop(),
  image => image.rotate(180),
  image => image.flip(),
  image => image.flop().rotate(270),
  image => image.rotate(270),
  image => image.flop().rotate(90),
  image => image.rotate(90),
];

const jpeg = () => quarters().jpeg().toBuffer();
const file = image => () => image().toBuffer();

/** Each kind of file, the colours that it shows, and how near they must come. */
const KINDS = [
  ['a PNG', file(() => quarters().png())],
  ['a palette PNG', file(() => quarters().png({ palette: true, colours: 4 }))],
  ['a grey PNG', file(() => quarters(GREYS).toColourspace('b-w').png()), GREYS],
  ['a 16-bit PNG', file(() => quarters().toColourspace('rgb16').png())],
  ['an interlaced PNG', file(() => quarters().png({ progressive: true }))],
  [
    'a transparent PNG',
    file(() => quarters(SEE_THROUGH, CLEAR).png()),
    SEEN_ON_WHITE,
  ],
  [
    'a transparent palette PNG',
    file(() => quarters(SEE_THROUGH, CLEAR).png({ palette: true })),
    SEEN_ON_WHITE,
  ],
  ['a Display P3 PNG', file(() => quarters().withIccProfile('p3').png())],
  [
    'a transparent Display P3 PNG',
    file(() => quarters(SEE_THROUGH, CLEAR).withIccProfile('p3').png()),
    SEEN_ON_WHITE,
  ],
  ['a progressive JPEG', file(() => quarters().jpeg({ progressive: true }))],
  [
    'a grey JPEG',
    file(() => quarters(GREYS).toColourspace('b-w').jpeg()),
    GREYS,
  ],
  ['a Display P3 JPEG', file(() => quarters().withIccProfile('p3').jpeg())],
  [
    'a CMYK JPEG',
    file(() => quarters().withIccProfile('cmyk').jpeg()),
    QUARTERS,
    24,
  ],
  [
    'a JPEG behind a thumbnail and much metadata',
    async () =>
      withSegments(await jpeg(), [
        await paint(8, 8, BLACK).jpeg().toBuffer(),
        ...Array(8).fill(Buffer.alloc(65_000)),
      ]),
  ],
  [
    'a motion photo',
    async () => Buffer.concat([await jpeg(), Buffer.alloc(9000, 'ftypmp42')]),
  ],
  ...STORED.map((store, index) => [
    `EXIF orientation ${index + 1}`,
    file(() =>
      store(quarters())
        .withMetadata({ orientation: index + 1 })
        .jpeg(),
    ),
  ]),
].map(([kind, make, colours = QUARTERS, tolerance = 4]) => ({
  kind,
  make,
  colours,
  tolerance,
}));

/** The four quarters of a 3:2 picture `width` pixels wide, as seen on white. */
function quartersOf(raster, width = raster.width) {
  return [1, 3].flatMap(down =>
    [1, 3].flatMap(across => {
      const [x, y] = [(across * width) / 4, (down * width) / 6];
      const alpha = raster.rgba[(y * raster.width + x) * 4 + 3] / 255;
      return colourAt(raster, x, y).map(
        value => value * alpha + 255 * (1 - alpha),
      );
    }),
  );
}

const rowsOf = artwork => ({
  width: artwork.width,
  rgba: readRows(artwork, 0, artwork.height),
});

describe.each(BOTH_GRAPHICS)('on %s', (_name, load) => {
  it.each(KINDS)(
    '$kind is scanned, previewed, magnified and printed as it looks',
    async ({ make, colours, tolerance }) => {
      const graphics = await load();
      const bytes = await make();
      const read = async (at, length) => bytes.subarray(at, at + length);
      await inspectImage({ size: bytes.length, read }, unhurried);
      const artwork = await openBytes(graphics, bytes);
      expect(artwork).toMatchObject({ width: 96, height: 64 });

      const { preview } = await makePreviews(graphics, artwork, unhurried);
      const previewed = await sharp(toBytes(preview), { ignoreIcc: true })
        .ensureAlpha()
        .raw()
        .toBuffer();
      const whole = { x: 0, y: 0, w: 96, h: 64 };
      const magnified = using(cutPatch(graphics, artwork, whole), patch =>
        readPixels(patch, whole, UNPREMULTIPLIED),
      );
      const pdf = await print(graphics, bytes, { widthIn: 1 });
      const printed = tapeTogether(await renderPdf(pdf.bytes, 48));

      for (const seen of [
        quartersOf(rowsOf(artwork)),
        quartersOf({ width: 96, rgba: previewed }),
        quartersOf(magnified),
        quartersOf(printed, 48),
      ]) {
        expect(difference(seen, colours.flat())).toBeLessThanOrEqual(tolerance);
      }
      artwork.dispose();
    },
  );

  it.each([
    [1, 1, 2, { w: 200, h: 200 }],
    [12_000, 1, 120, { w: 12_000, h: 1 }],
  ])(
    'a %i × %i image prints at %i in',
    async (width, height, widthIn, size) => {
      const image = paint(width, height, BLACK).png().toBuffer();
      const { bytes } = await print(await load(), image, { widthIn });
      const ink = inkBox(tapeTogether(await renderPdf(bytes, 100)));
      expect(
        difference([ink.x, ink.y, ink.w, ink.h], [0, 0, size.w, size.h]),
      ).toBeLessThanOrEqual(1);
    },
  );
});

it('would leave Display P3 dull on a device without the patch to Skia', async () => {
  const graphics = await loadDeviceSkia({ readsSrgb: false });
  const artwork = await openBytes(
    graphics,
    await quarters().withIccProfile('p3').png().toBuffer(),
  );
  expect(
    difference(quartersOf(using(artwork, rowsOf)), QUARTERS.flat()),
  ).toBeGreaterThan(20);
});

it('prints an image of exactly 60 MP, down to its last corner', async () => {
  const image = paint(10_000, 6000, WHITE, [[9000, 5000, 1000, 1000, BLACK]])
    .jpeg()
    .toBuffer();
  const { bytes } = await print(await loadNodeGraphics(), image, {
    widthIn: 2,
  });
  const ink = inkBox(tapeTogether(await renderPdf(bytes, 100)));
  expect(ink).toEqual({ x: 180, y: 100, w: 20, h: 20 });
});
