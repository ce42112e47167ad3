import fc from 'fast-check';
import { encodeAnalysis, hasInk } from '@/trim';
import {
  analyse,
  anyArt,
  anyRectIn,
  forAll,
  inkBoxOf,
  patchwork,
} from '../../../test/trim/pictures';

test('on a small picture, hasInk agrees with the pixels', () =>
  forAll(
    anyArt().chain(plan =>
      fc.tuple(
        fc.constant(plan),
        fc.array(anyRectIn(plan.width, plan.height), { minLength: 12 }),
      ),
    ),
    async ([plan, areas]) => {
      const picture = patchwork(plan);
      const { inkMap } = await analyse(picture);
      for (const area of [...areas, ...plan.patches]) {
        expect(hasInk(inkMap, area)).toBe(inkBoxOf(picture, area) !== null);
      }
    },
  ));

describe('on a picture too large to keep every pixel', () => {
  const specks = Array.from({ length: 67 }, (_, at) => ({
    x: 37 + at * 73,
    y: 11 + ((at * 29) % 67) * 59,
    w: 1,
    h: 1,
    colour: [244, 244, 244, 255],
  }));
  let analysis;
  beforeAll(async () => {
    analysis = await analyse(
      patchwork({ width: 5000, height: 4000, patches: specks }),
    );
  });

  test('no ink pixel is missed, however faint', () => {
    expect(specks.filter(speck => !hasInk(analysis.inkMap, speck))).toEqual([]);
  });

  test('an area that starts 4 px from ink is blank', () => {
    const beside = specks.flatMap(({ x, y }) => [
      { x: x + 4, y: y - 9, w: 30, h: 30 },
      { x: x - 9, y: y - 33, w: 30, h: 30 },
    ]);
    expect(beside.filter(area => hasInk(analysis.inkMap, area))).toEqual([]);
  });

  test('the stored analysis stays small', () => {
    expect(encodeAnalysis(analysis).length).toBeLessThan(550_000);
  });
});

test('a small drawing on a large canvas keeps every pixel', async () => {
  const patches = [{ x: 1501, y: 1001, w: 600, h: 400 }];
  const { inkMap } = await analyse(
    patchwork({ width: 3000, height: 2000, patches }),
  );
  expect(hasInk(inkMap, { x: 0, y: 0, w: 1501, h: 2000 })).toBe(false);
  expect(hasInk(inkMap, { x: 0, y: 0, w: 1502, h: 1002 })).toBe(true);
});
