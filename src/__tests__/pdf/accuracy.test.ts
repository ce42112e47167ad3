import { footerFitsMargin } from '@/pdf';
import { ORIENTATIONS, PAPER_IDS, turnPaper } from '@/tiling/paper';
import { loadNodeGraphics } from '../../../dev/node/graphics';
import { BOTH_GRAPHICS, loadDeviceSkia } from '../../../test/deviceSkia';
import { BLACK, CLEAR, difference, paint, WHITE } from '../../../test/images';
import {
  colourAt,
  inkBox,
  measureBar,
  renderPdf,
  tapeTogether,
} from '../../../test/pdf';
import { print } from './print';

const DPI = 200;
const MARK_PX = 8;
const PITCH_PX = 37;

const every = (pitch, from, to) =>
  Array.from(
    { length: Math.ceil((to - from) / pitch) },
    (_, index) => from + index * pitch,
  );

/** The centre of the ink within `reach` of a point, weighted by darkness. */
function inkCentre({ width, rgba }, x, y, reach) {
  let [total, sumX, sumY] = [0, 0, 0];
  const columns = every(1, Math.round(x - reach), x + reach);
  for (const row of every(1, Math.round(y - reach), y + reach)) {
    for (const column of columns) {
      const ink = 255 - rgba[(row * width + column) * 4];
      total += ink;
      sumX += ink * (column + 0.5);
      sumY += ink * (row + 0.5);
    }
  }
  return [sumX / total, sumY / total];
}

/** Prints a field of marks, tapes it together, and finds the worst placed. */
async function printMarks(graphics, [width, height], choices) {
  const { widthIn, offsetXIn = 0, offsetYIn = 0, mirrored } = choices;
  const crop = choices.crop ?? { x: 0, y: 0, w: width, h: height };
  const marks = every(PITCH_PX, 20, crop.h - 20).flatMap(y =>
    every(PITCH_PX, 20, crop.w - 20).map(x => [x, y]),
  );
  const boxes = marks.map(([x, y]) => [
    crop.x + x - MARK_PX / 2,
    crop.y + y - MARK_PX / 2,
    MARK_PX,
    MARK_PX,
    BLACK,
  ]);
  const image = paint(width, height, WHITE, boxes).png().toBuffer();
  const { bytes, layout } = await print(graphics, image, choices);
  const pages = await renderPdf(bytes, DPI);
  const poster = tapeTogether(pages, choices);

  const scale = widthIn / crop.w;
  const underFooter = yIn =>
    !footerFitsMargin(layout.marginIn) &&
    layout.tiles.some(tile => Math.abs(tile.yIn + tile.hIn - yIn) < 0.3);
  const errors = marks
    .map(([x, y]) => [
      offsetXIn + (mirrored ? crop.w - x : x) * scale,
      offsetYIn + y * scale,
    ])
    .filter(([, yIn]) => !underFooter(yIn))
    .map(([xIn, yIn]) => {
      const [x, y] = inkCentre(poster, xIn * DPI, yIn * DPI, 12 * scale * DPI);
      return Math.hypot(x / DPI - xIn, y / DPI - yIn);
    });
  expect(errors.length).toBeGreaterThan(20);
  return { pages, worstIn: Math.max(...errors) };
}

describe('sheets, cut and taped together, put every mark within 0.01 in', () => {
  it.each(
    PAPER_IDS.flatMap(paper =>
      ORIENTATIONS.map(orientation => [paper, orientation]),
    ),
  )('on %s in %s', async (paper, orientation) => {
    const size = turnPaper(paper, orientation);
    const pixels = [size.widthIn, size.heightIn].map(inches =>
      Math.round((inches + 1) * 83),
    );
    const choices = { paper, orientation, widthIn: size.widthIn + 1 };
    const { pages, worstIn } = await printMarks(
      await loadNodeGraphics(),
      pixels,
      choices,
    );
    expect(worstIn).toBeLessThan(0.01);
    expect(pages).toHaveLength(4);
    for (const page of pages) {
      expect(
        difference(
          [page.widthPt, page.heightPt],
          [size.widthPt, size.heightPt],
        ),
      ).toBeLessThan(0.001);
      expect(Math.abs(measureBar(page) - 1)).toBeLessThan(0.01);
    }
  });

  const CORNER = { widthIn: 3.3, offsetXIn: 5.93, offsetYIn: 8.41 };
  const VARIATIONS = [
    {},
    { mirrored: true },
    { mirrored: true, crop: { x: 31, y: 17, w: 290, h: 301 } },
    { paper: 'a4', offsetYIn: 9.2, mirrored: true },
    { paper: 'tabloid', orientation: 'landscape', offsetXIn: 15.07 },
    { marginIn: 0, overlapIn: 0 },
    { marginIn: 0, overlapIn: 1 },
    { marginIn: 0.75, overlapIn: 0 },
    { marginIn: 0.75, overlapIn: 1, mirrored: true },
  ];

  describe.each(BOTH_GRAPHICS)('where four meet, on %s', (_name, load) => {
    it.each(VARIATIONS)('with %j', async variation => {
      const { pages, worstIn } = await printMarks(await load(), [350, 340], {
        ...CORNER,
        ...variation,
      });
      expect(pages).toHaveLength(4);
      expect(worstIn).toBeLessThan(0.01);
    });

    it('from an image of 1,400 DPI', async () => {
      const choices = {
        widthIn: 1,
        offsetXIn: 7.4,
        offsetYIn: 9.9,
        mirrored: true,
      };
      const { worstIn } = await printMarks(await load(), [1401, 1399], choices);
      expect(worstIn).toBeLessThan(0.01);
    });
  });

  it('along a row of five sheets on a device', async () => {
    const { pages, worstIn } = await printMarks(
      await loadDeviceSkia(),
      [3001, 41],
      { widthIn: 36 },
    );
    expect(pages).toHaveLength(5);
    expect(worstIn).toBeLessThan(0.01);
  });
});

describe.each(BOTH_GRAPHICS)('resampling on %s', (_name, load) => {
  async function poster(image, choices) {
    const { bytes } = await print(
      await load(),
      image.png().toBuffer(),
      choices,
    );
    return tapeTogether(await renderPdf(bytes, 300));
  }
  const greys = (raster, y, from, to) =>
    every(1, from, to).map(x => colourAt(raster, x, y)[1]);

  it.each([20, 450, 1301])(
    'lets nothing bleed in from outside a crop of %i px',
    async side => {
      const image = paint(side + 14, side + 14, BLACK, [
        [7, 7, side, side, WHITE],
      ]);
      const crop = { x: 7, y: 7, w: side, h: side };
      const { width, rgba } = await poster(image, { widthIn: 1, crop });
      expect(new Set(rgba.subarray(0, width * 310 * 4))).toEqual(
        new Set([255]),
      );
    },
  );

  it.each([[WHITE], [CLEAR]])(
    'leaves a ground of %j pure white',
    async ground => {
      const printed = await poster(
        paint(200, 100, ground, [[0, 0, 50, 100, BLACK]]),
        { widthIn: 2 },
      );
      expect(Math.max(...greys(printed, 150, 0, 130))).toBeLessThan(2);
      expect(Math.min(...greys(printed, 150, 170, 700))).toBe(255);
    },
  );

  it.each([
    ['p3', 0],
    ['cmyk', 2],
  ])(
    'keeps the white of a %s JPEG within %i levels',
    async (profile, levels) => {
      const image = paint(16, 16, WHITE)
        .withIccProfile(profile)
        .jpeg()
        .toBuffer();
      const { bytes } = await print(await load(), image, { widthIn: 1 });
      const [page] = await renderPdf(bytes, 40);
      expect(difference(colourAt(page, 30, 30), WHITE)).toBeLessThanOrEqual(
        levels,
      );
    },
  );

  it('shows none of the colour hidden under transparent pixels', async () => {
    const printed = await poster(
      paint(20, 20, CLEAR, [[5, 5, 10, 10, WHITE]]),
      { widthIn: 1 },
    );
    expect(Math.min(...greys(printed, 150, 0, 300))).toBeGreaterThan(252);
  });

  it.each([390, 450, 590, 600, 1150, 2003])(
    'keeps the ink of every hairline at %i DPI',
    async dpi => {
      const width = dpi * 2;
      const columns = every(
        Math.round(dpi / 20) * 2 + 1,
        dpi >> 3,
        width - dpi / 8,
      );
      const printed = await poster(
        paint(
          width,
          100,
          WHITE,
          columns.map(x => [x, 0, 1, 100, BLACK]),
        ),
        { widthIn: 2 },
      );
      const shares = columns.map(column => {
        const x = Math.round((column * 300) / dpi);
        const ink = greys(printed, 5, x - 4, x + 5).reduce(
          (sum, grey) => sum + 255 - grey,
          0,
        );
        return ink / ((255 * 300) / dpi);
      });
      expect(Math.min(...shares)).toBeGreaterThan(0.6);
      expect(Math.max(...shares)).toBeLessThan(1.5);
    },
  );

  it.each([1199, 1201, 2305])(
    'keeps a hairline on each very edge of %i px',
    async side => {
      const printed = await poster(
        paint(side, side, BLACK, [[1, 1, side - 2, side - 2, WHITE]]),
        { widthIn: 1 },
      );
      for (const [x, y] of [
        [0, 150],
        [299, 150],
        [150, 0],
        [150, 299],
      ]) {
        expect(255 - colourAt(printed, x, y)[1]).toBeGreaterThan(
          (0.6 * 255 * 300) / side,
        );
      }
    },
  );

  it('enlarges without blocks, across a seam too', async () => {
    const image = paint(4, 1, WHITE, [[0, 0, 2, 1, BLACK]]);
    const printed = await poster(image, { widthIn: 4, offsetXIn: 6 });
    const ramp = greys(printed, 150, 7 * 300, 9 * 300);
    expect([ramp[0], ramp.at(-1)]).toEqual([0, 255]);
    expect(difference(ramp.slice(1), ramp)).toBeLessThanOrEqual(3);
    expect(Math.abs(inkBox(printed).w - 600)).toBeLessThanOrEqual(2);
  });
});
