import { footerFitsMargin } from '@/pdf';
import { loadNodeGraphics } from '../../../dev/node/graphics';
import { BOTH_GRAPHICS, loadDeviceSkia } from '../../../test/deviceSkia';
import { BLACK, paint, WHITE } from '../../../test/images';
import {
  colourAt,
  inkBox,
  labelOf,
  measureBar,
  renderPdf,
} from '../../../test/pdf';
import { print } from './print';

const DPI = 200;
const px = inches => Math.round(inches * DPI);
const area = (x, y, w, h) => ({ x: px(x), y: px(y), w: px(w), h: px(h) });

async function pagesOf(
  choices,
  { load = loadNodeGraphics, colour = WHITE } = {},
) {
  const image = paint(10, 10, colour).png().toBuffer();
  const { bytes } = await print(await load(), image, {
    widthIn: 1,
    ...choices,
  });
  return renderPdf(bytes, DPI);
}

const samePixels = (a, b) => Buffer.compare(a.rgba, b.rgba) === 0;

describe('the footer', () => {
  it.each([0.15, 0.25, 0.75])(
    'hugs the printable area in a margin of %f in',
    async marginIn => {
      const [page] = await pagesOf({ marginIn, name: 'Ågypsy' });
      const ink = inkBox(page);
      expect(footerFitsMargin(marginIn)).toBe(true);
      expect(page.text).toBe('R1 C1 1 in Ågypsy');
      expect(measureBar(page)).toBe(1);
      expect(ink.y).toBeGreaterThanOrEqual(px(11 - marginIn));
      expect(ink.y + ink.h).toBeLessThan(px(11 - marginIn + 0.14));
    },
  );

  it.each([0, 0.14])(
    'sits on a small white plate inside a margin of %f in',
    async marginIn => {
      const [page] = await pagesOf(
        { marginIn, widthIn: 5, offsetYIn: 9, cutMarks: false },
        { colour: [150, 150, 150] },
      );
      const bottom = px(11 - marginIn);
      const ink = inkBox(page);
      expect(footerFitsMargin(marginIn)).toBe(false);
      expect(measureBar(page)).toBe(1);
      expect(ink.y + ink.h).toBeLessThanOrEqual(bottom);
      expect(colourAt(page, px(1.5), bottom - 2)).toEqual(WHITE);
      expect(colourAt(page, px(1.5), bottom - px(0.15))[0]).toBe(150);
      expect(colourAt(page, ink.x + ink.w + px(0.1), bottom - 2)[0]).toBe(150);
    },
  );

  it('is not mirrored with the artwork', async () => {
    const [plain] = await pagesOf({});
    const [mirrored] = await pagesOf({ mirrored: true });
    expect(samePixels(plain, mirrored)).toBe(true);
  });

  it('keeps the labels of the whole grid when sheets are skipped', async () => {
    const corner = { widthIn: 2, offsetXIn: 7, offsetYIn: 9.5 };
    const pages = await pagesOf(
      { ...corner, hasInk: ({ x }) => x > 0 },
      { colour: BLACK },
    );
    expect(pages.map(labelOf)).toEqual(['R1 C2', 'R2 C2']);
  });
});

describe.each(BOTH_GRAPHICS)('a name on %s', (_name, load) => {
  const pageNamed = async name => (await pagesOf({ name }, { load }))[0];

  it.each([
    'Łódź',
    'Роза',
    'Ρόδο',
    'a) (b\\',
    '100% <endstream>',
    'Cafe\u0301',
  ])('is real text: %s', async name => {
    expect((await pageNamed(name)).text).toBe(`R1 C1 1 in ${name.normalize()}`);
  });

  it('keeps both parts of an accented letter', async () => {
    const afterCaption = area(2.28, 10.75, 1, 0.25);
    const plain = inkBox(await pageNamed('o'), afterCaption);
    const accented = inkBox(await pageNamed('ö'), afterCaption);
    expect(accented.y).toBeLessThan(plain.y - 2);
    expect(accented.y + accented.h).toBe(plain.y + plain.h);
  });

  it.each(['Rose 龍', '🌹 Rose', 'ورد Rose', 'Rose ורד', 'Rose\n\u202e'])(
    'keeps what the font has of %j as text',
    async name => {
      expect((await pageNamed(name)).text).toBe('R1 C1 1 in Rose');
    },
  );

  it('leaves out what no font has, and prints no empty box', async () => {
    expect(
      samePixels(await pageNamed('Rose 𓆸\u{10fffd}'), await pageNamed('Rose')),
    ).toBe(true);
    expect((await pageNamed('𓆸')).text).toBe('R1 C1 1 in');
  });

  it.each(['W', '‱', '龍'])(
    'of sixty %s stays between the cut marks',
    async letter => {
      const [page] = await pagesOf(
        { name: letter.repeat(60), marginIn: 0.75, overlapIn: 1 },
        { load },
      );
      const ink = inkBox(page);
      expect(ink.x).toBeGreaterThan(px(1.75));
      expect(ink.x + ink.w).toBeLessThan(px(6.75));
    },
  );
});

it('draws a name in the system font of a device, on the footer line', async () => {
  const [page] = await pagesOf({ name: '龍龍龍' }, { load: loadDeviceSkia });
  const label = inkBox(page, area(0, 10, 0.95, 1));
  const name = inkBox(page, area(2.28, 10, 6, 1));
  expect(name.w).toBeGreaterThan(px(0.2));
  expect(Math.abs(name.y - label.y)).toBeLessThanOrEqual(1);
  expect(Math.abs(name.h - label.h)).toBeLessThanOrEqual(2);
});

describe('cut marks', () => {
  const FOUR_SHEETS = {
    widthIn: 3,
    offsetXIn: 6,
    offsetYIn: 8.5,
    marginIn: 0.5,
    overlapIn: 0.5,
  };

  /** The ticks in each margin: where they lie, and whether they are dashed. */
  function ticksOn(page) {
    const along = (lengthIn, pointAt) =>
      Array.from(
        { length: lengthIn * 4 - 1 },
        (_, index) => (index + 1) / 4,
      ).flatMap(inches => {
        const inked = Array.from(
          { length: 12 },
          (_, step) =>
            colourAt(page, ...pointAt(px(inches), 30 + step))[0] < 200,
        );
        return inked.includes(true)
          ? `${inked.includes(false) ? 'join' : 'cut'} ${inches}`
          : [];
      });
    const top = along(8.5, (x, out) => [x, px(0.5) - out]);
    const left = along(11, (y, out) => [px(0.5) - out, y]);
    expect(along(8.5, (x, out) => [x, px(10.5) + out])).toEqual(top);
    expect(along(11, (y, out) => [px(8) + out, y])).toEqual(left);
    return { across: top, down: left };
  }

  it('show where to cut and join, only on edges with a neighbour', async () => {
    const pages = await pagesOf(FOUR_SHEETS);
    const start = ['cut 0.5', 'join 1'];
    const right = ['join 7.5', 'cut 8'];
    const bottom = ['join 10', 'cut 10.5'];
    expect(pages.map(ticksOn)).toEqual([
      { across: right, down: bottom },
      { across: start, down: bottom },
      { across: right, down: start },
      { across: start, down: start },
    ]);
    expect(pages.map(page => inkBox(page, area(0.5, 0.5, 7.5, 10)))).toEqual(
      Array(4).fill(null),
    );
  });

  it('show only the cut when there is no overlap', async () => {
    const [page] = await pagesOf({ ...FOUR_SHEETS, overlapIn: 0 });
    expect(ticksOn(page)).toEqual({ across: ['cut 8'], down: ['cut 10.5'] });
  });

  it.each([{ cutMarks: false }, { marginIn: 0 }])(
    'are left out with %j',
    async choice => {
      const pages = await pagesOf({ ...FOUR_SHEETS, ...choice });
      expect(pages.map(page => inkBox(page).h < px(0.14))).toEqual(
        Array(4).fill(true),
      );
    },
  );
});
