import { shifted } from '../dev/driver/maker';
import { box, draw } from '../test/drawings';
import {
  boundsOf,
  expect,
  expectNear,
  isRed,
  middleOf,
  pixelsOf,
  settledBounds,
  test,
} from './fixtures';

let before;
const artwork = app => settledBounds(app.canvas, isRed);
const spread = (about, from, to) =>
  [-1, 1].map(side => [shifted(about, side * from), shifted(about, side * to)]);

// A 4 × 2 in block at the top left of one Letter sheet.
test.beforeEach(async ({ app }) => {
  await app.importFile(
    await draw(600, 300, box(0, 0, 600, 300, 'red'))
      .png()
      .toBuffer(),
  );
  before = await artwork(app);
});

test('a pinch scales the artwork, the fields follow live, and Undo restores the size', async ({
  app,
}) => {
  await app.slide(spread(middleOf(before), 60, 110));
  await expect(app.field('Width')).toHaveValue(/^[5-7]\./);
  const during = await artwork(app);
  await app.lift();

  await expect(app.button('Undo')).toBeVisible();
  const width = Number(await app.field('Width').inputValue());
  expectNear((4 * during.w) / before.w, width, 0.05);
  expectNear(during.w / during.h, 2, 0.02);
  expectNear(Number(await app.field('Height').inputValue()), width / 2, 0.006);

  await app.button('Undo').tap();
  await expect(app.field('Width')).toHaveValue('4.00');
  expect(await artwork(app)).toEqual(before);
});

test('a drag moves the artwork, and a pinch then holds its centre', async ({
  app,
}) => {
  await app.drag([middleOf(before), shifted(middleOf(before), 120, 200)]);
  const moved = await artwork(app);
  expectNear(moved.x - before.x, 120, 15);
  expectNear(moved.y - before.y, 200, 25);
  await expect(app.field('Width')).toHaveValue('4.00');

  await app.drag(...spread(middleOf(moved), 100, 50));
  const pinched = await artwork(app);
  expect(pinched.w).toBeLessThan(moved.w * 0.8);
  expectNear(middleOf(pinched).x, middleOf(moved).x, 2);
  expectNear(middleOf(pinched).y, middleOf(moved).y, 2);

  await app.button('Reset position').tap();
  expect(await artwork(app)).toMatchObject({ x: before.x, y: before.y });
});

test('a drag over the edge adds a sheet, and the view holds still until it ends', async ({
  app,
}) => {
  await app.radio('Portrait').tap();
  await app.slide([
    [middleOf(before), shifted(middleOf(before), before.w * 1.3)],
  ]);
  expectNear((await artwork(app)).h, before.h, 1);
  await app.lift();
  await expect(app.readout).toHaveText('2 sheets (2 × 1)');
});

test('two fingers on empty area pan the view, and a double tap fits it', async ({
  app,
}) => {
  const empty = shifted(middleOf(before), 0, 350);
  await app.drag(
    ...[0, 80].map(gap => [shifted(empty, gap), shifted(empty, gap + 120, 90)]),
  );
  const panned = await artwork(app);
  expectNear(panned.x - before.x, 120, 20);
  expectNear(panned.y - before.y, 90, 20);
  await expect(app.button('Undo')).toBeHidden();

  await Promise.all(
    [1, 2].flatMap(() => [app.touch('touchStart', [empty]), app.lift()]),
  );
  await expect.poll(() => artwork(app)).toEqual(before);
});

test('the grid is drawn at every inch', async ({ app }) => {
  const isGrid = (r, g, b) => g - r > 25 && b - r > 25;
  expect(boundsOf(await pixelsOf(app.canvas), isGrid)).toBeNull();
  await app.toggle('Show grid').tap();
  await settledBounds(app.canvas, isGrid);

  const { rgba, width } = await pixelsOf(app.canvas);
  const inch = before.w / 4;
  const row = Math.round(
    before.y - (await app.canvas.boundingBox()).y + 4.5 * inch,
  );
  const onGrid = x =>
    isGrid(...rgba.subarray((row * width + x) * 4, (row * width + x) * 4 + 3));
  const lines = [...Array(width).keys()].filter(
    x => onGrid(x) && !onGrid(x - 1),
  );
  expect(lines.map(x => Math.round(((x - before.x) / inch) * 4) / 4)).toEqual([
    1, 2, 3, 4, 5, 6, 7,
  ]);
});
