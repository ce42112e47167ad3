import fc from 'fast-check';
import {
  analyse,
  anyArt,
  anyBlank,
  anyColour,
  cropOf,
  forAll,
  inkBoxOf,
  patchwork,
  trim,
  wholeOf,
} from '../../../test/trim/pictures';

const cropFor = async plan => cropOf(await analyse(patchwork(plan)));
const inkedArt = anyArt().filter(plan => inkBoxOf(patchwork(plan)) !== null);

test('Exact equals a scan of every pixel', () =>
  forAll(
    anyArt(fc.oneof(anyBlank, anyColour)),
    async plan => {
      const picture = patchwork(plan);
      expect(cropOf(await analyse(picture), { mode: 'exact' })).toEqual(
        inkBoxOf(picture) ?? wholeOf(picture),
      );
    },
    120,
  ));

test('Auto equals Exact on clean lossless art, at any sensitivity', () =>
  forAll(
    fc.tuple(anyArt(fc.oneof(anyBlank, anyColour)), fc.nat(100)),
    async ([plan, sensitivity]) => {
      const analysis = await analyse(patchwork(plan));
      expect(trim(analysis, { sensitivity })).toEqual(
        trim(analysis, { mode: 'exact' }),
      );
    },
  ));

test('a white border moves the box by its width', () =>
  forAll(
    fc.tuple(inkedArt, fc.nat(20), fc.nat(20)),
    async ([plan, left, top]) => {
      const moved = rect => ({ ...rect, x: rect.x + left, y: rect.y + top });
      const bordered = {
        width: plan.width + 2 * left,
        height: plan.height + 2 * top,
        patches: [
          { ...wholeOf(plan), colour: plan.background },
          ...plan.patches,
        ].map(moved),
      };
      expect(await cropFor(bordered)).toEqual(moved(await cropFor(plan)));
    },
  ));

test('mirroring the picture mirrors the box', () =>
  forAll(inkedArt, async plan => {
    const mirrored = rect => ({ ...rect, x: plan.width - rect.x - rect.w });
    expect(
      await cropFor({ ...plan, patches: plan.patches.map(mirrored) }),
    ).toEqual(mirrored(await cropFor(plan)));
  }));

test.each([
  [[244, 255, 255, 255], true],
  [[255, 244, 255, 255], true],
  [[255, 255, 244, 11], true],
  [[245, 245, 245, 255], false],
  [[0, 0, 0, 10], false],
])('a pixel of %j is ink: %s', async (colour, isInk) => {
  const pixel = { x: 33, y: 7, w: 1, h: 1 };
  const picture = patchwork({
    width: 50,
    height: 20,
    patches: [{ ...pixel, colour }],
  });
  expect(trim(await analyse(picture), { mode: 'exact' }).box).toEqual(
    isInk ? pixel : null,
  );
});

test.each([
  ['white', [255, 255, 255, 255]],
  ['transparent', [0, 0, 0, 0]],
  ['ink', [200, 30, 30, 255]],
])('a picture that is all %s has nothing to trim', async (_, background) => {
  const analysis = await analyse(
    patchwork({ width: 90, height: 60, background }),
  );
  expect(trim(analysis)).toEqual({ box: null, leftOut: [], strays: [] });
});

test('1,600 separate dots still give the exact box', async () => {
  const patches = Array.from({ length: 40 * 40 }, (_, at) => ({
    x: 9 + (at % 40) * 15,
    y: 5 + Math.floor(at / 40) * 15,
    w: 1,
    h: 1,
  }));
  const plan = { width: 620, height: 620, patches };
  expect(await cropFor(plan)).toEqual(inkBoxOf(patchwork(plan)));
});
