import {
  analyse,
  cropOf,
  inkBoxOf,
  marginsAround,
  trim,
} from '../../../test/trim/pictures';
import {
  artworkOf,
  capture,
  edited,
  FULL_BLEED,
  ON_PAPER,
  ON_WHITE,
  WIDTH,
} from '../../../test/trim/scenes';

/** On paper the box may leave 1.5% of the image around the artwork. */
const PAPER_SLACK = 0.015 * WIDTH;

async function marginsOf(picture, artwork) {
  const margins = marginsAround(
    inkBoxOf(artwork),
    cropOf(await analyse(picture)),
  );
  return { least: Math.min(...margins), most: Math.max(...margins) };
}

test.each(Object.entries(ON_PAPER))(
  'finds all the artwork and no more: %s',
  async (_, scene) => {
    const { least, most } = await marginsOf(
      await capture(scene),
      await artworkOf(scene),
    );
    expect(least).toBeGreaterThanOrEqual(0);
    expect(most).toBeLessThanOrEqual(PAPER_SLACK);
  },
);

test.each([
  ['a skewed sheet on a table', 'turned', image => image.rotate(90), 1],
  ['a book with its facing page', 'turned', image => image.rotate(270), 1],
  ['ruled paper', 'turned', image => image.rotate(90), 1],
  ['a lid shadow', 'mirrored', image => image.flop(), 1],
  ['faint pencil', 'halved', image => image.resize(WIDTH / 2), 0.5],
  ['a lone pen dot', 'doubled', image => image.resize(WIDTH * 2), 2],
])('finds the same in %s, %s', async (name, _, edit, scale) => {
  const { least, most } = await marginsOf(
    await edited(await capture(ON_PAPER[name]), edit),
    await edited(await artworkOf(ON_PAPER[name]), edit),
  );
  expect(least).toBeGreaterThanOrEqual(0);
  expect(most).toBeLessThanOrEqual(PAPER_SLACK * scale);
});

test.each(Object.entries(ON_WHITE))(
  'sees through JPEG ringing to within 2 px: %s',
  async (_, art) => {
    const { least, most } = await marginsOf(
      await capture({ art, paper: 'white', grain: 0, quality: 70 }),
      await artworkOf({ art }),
    );
    expect(least).toBeGreaterThanOrEqual(0);
    expect(most).toBeLessThanOrEqual(2);
  },
);

test.each(Object.entries(FULL_BLEED))(
  'has nothing to trim from %s',
  async (_, scene) => {
    expect(trim(await analyse(await capture(scene))).box).toBeNull();
  },
);

test('has nothing to trim from a dusty blank page', async () => {
  const analysis = await analyse(await capture({ ...ON_PAPER.dust, art: '' }));
  expect(trim(analysis)).toEqual({ box: null, leftOut: [], strays: [] });
});
