import fc from 'fast-check';
import { joinedLength, sheetAxes } from '@/tiling/grid';
import { layOut, tileLabel } from '@/tiling/layout';
import { ORIENTATION_CHOICES, PAPER_IDS, PAPERS } from '@/tiling/paper';
import { containsRect } from '@/tiling/rect';
import { MAX_MARGIN_IN, MAX_OVERLAP_IN } from '@/tiling/size';
import { readout } from '@/tiling/wording';

const poster = {
  artworkWIn: 30,
  artworkHIn: 20,
  offsetXIn: 0,
  offsetYIn: 0,
  paper: 'letter',
  orientation: 'portrait',
  marginIn: 0.25,
  overlapIn: 0.25,
  crop: { x: 40, y: 30, w: 3000, h: 2000 },
  mirrored: false,
  skipBlank: true,
};
const layout = (change, hasInk = () => true) =>
  layOut({ ...poster, ...change }, hasInk);

const inches = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);
const inputs = fc.record({
  artworkWIn: inches(1, 200),
  artworkHIn: inches(1, 200),
  offsetXIn: inches(0, 18),
  offsetYIn: inches(0, 18),
  paper: fc.constantFrom(...PAPER_IDS),
  orientation: fc.constantFrom(...ORIENTATION_CHOICES),
  marginIn: inches(0, MAX_MARGIN_IN),
  overlapIn: inches(0, MAX_OVERLAP_IN),
  mirrored: fc.boolean(),
});
const always = (...property) =>
  fc.assert(fc.property(...property), { seed: 1, numRuns: 300 });

test.each([
  ['30 × 20 in on Letter', {}, '8 sheets (4 × 2)'],
  ['an offset', { offsetXIn: 2 }, '10 sheets (5 × 2)'],
  ['an exact fit', { artworkWIn: 15.8, overlapIn: 0.2 }, '4 sheets (2 × 2)'],
  ['one sheet', { artworkWIn: 8, artworkHIn: 10.5 }, '1 sheet (1 × 1)'],
])('counts the sheets for %s', (_, change, text) => {
  expect(readout(layout(change))).toBe(text);
});

test('Auto takes the orientation with fewer sheets, and portrait on a tie', () => {
  const auto = (artworkWIn, artworkHIn) =>
    layout({ orientation: 'auto', artworkWIn, artworkHIn }).orientation;
  expect([auto(30, 20), auto(20, 30), auto(20, 20)]).toEqual([
    'portrait',
    'landscape',
    'portrait',
  ]);
});

test('blank sheets are skipped, follow Mirror, and keep their labels', () => {
  const topLeft = area => area.x < 100 && area.y < 100;
  expect(layout({}, topLeft).pages.map(tileLabel)).toEqual(['R1 C1']);
  expect(layout({ mirrored: true }, topLeft).pages.map(tileLabel)).toEqual([
    'R1 C4',
  ]);
  expect(readout(layout({}, topLeft))).toBe(
    '8 sheets (4 × 2), 7 blank skipped → 1 to print',
  );
  expect(readout(layout({ skipBlank: false }, topLeft))).toBe(
    '8 sheets (4 × 2)',
  );
});

test('the largest overlap is under half of any printable side', () => {
  for (const paper of Object.values(PAPERS)) {
    expect(MAX_OVERLAP_IN).toBeLessThan(
      sheetAxes(paper, MAX_MARGIN_IN, 0).across.printIn / 2,
    );
  }
});

test('the grid covers the artwork with no spare row or column', () => {
  always(inputs, input => {
    const { across, down, cols, rows, artwork } = layout(input);
    for (const [axis, sheets, start, length] of [
      [across, cols, artwork.xIn, artwork.wIn],
      [down, rows, artwork.yIn, artwork.hIn],
    ]) {
      expect(start).toBeLessThan(axis.stepIn);
      expect(joinedLength(axis, sheets)).toBeGreaterThan(start + length - 1e-5);
      expect(sheets > 1 ? joinedLength(axis, sheets - 1) : 0).toBeLessThan(
        start + length - 1e-7,
      );
    }
  });
});

test('exactly the sheets that hold a lone ink pixel print', () => {
  always(inputs, fc.nat(2999), fc.nat(1999), (input, x, y) => {
    const pixel = { x: poster.crop.x + x, y: poster.crop.y + y, w: 1, h: 1 };
    const { artwork, tiles, pages } = layout(input, area =>
      containsRect(area, pixel),
    );
    const [w, h] = [artwork.wIn / 3000, artwork.hIn / 2000];
    const left = artwork.xIn + (input.mirrored ? 2999 - x : x) * w;
    const top = artwork.yIn + y * h;
    const shared = (a, aLength, b, bLength) =>
      Math.min(a + aLength, b + bLength) - Math.max(a, b) > 1e-6;
    expect(pages).toEqual(
      tiles.filter(
        tile =>
          shared(tile.xIn, tile.wIn, left, w) &&
          shared(tile.yIn, tile.hIn, top, h),
      ),
    );
    expect(pages).not.toHaveLength(0);
  });
});
