import { centreOf, shifted } from '../dev/driver/maker';
import { box, draw, scanOf } from '../test/drawings';
import { colourAt } from '../test/pdf';
import {
  expect,
  expectNear,
  isRed,
  pixelsOf,
  settledBounds,
  storedProjects,
  test,
} from './fixtures';

const DRAWING = box(200, 100, 400, 300, 'red');
const importClean = async (app, shapes = DRAWING) =>
  app.importFile(await draw(1000, 600, shapes).png().toBuffer());

/** The pixels cut from the left, top, right and bottom, as Adjust lists them. */
const cuts = async app =>
  (await app.text(/^\d+ px off$/).allTextContents()).map(text =>
    parseInt(text, 10),
  );
const expectCuts = (app, expected) =>
  expect.poll(() => cuts(app)).toEqual(expected);

test('the hint, the toggle and the thumbnail', async ({ app }) => {
  await importClean(app);
  await expect(app.text(/^This image has a border/)).toBeVisible();
  await app.type('Width', '10');
  for (const height of ['7.50', '6.00', '7.50']) {
    await app.toggle('Trim white borders').tap();
    await expect(app.field('Height')).toHaveValue(height);
  }

  await app.button('Back').tap();
  const { width } = await app.card('Rose').boundingBox();
  expect((await settledBounds(app.card('Rose'), isRed)).w).toBeGreaterThan(
    width * 0.8,
  );
});

test('with nothing to trim it says so, and trimming by hand still works', async ({
  app,
}) => {
  await importClean(app, box(0, 0, 1000, 600, 'red'));
  await app.toggle('Trim white borders').tap();
  await expect(app.text('Nothing to trim.')).toBeVisible();
  await expect(app.toggle('Trim white borders')).not.toBeChecked();

  await app.button('Adjust').tap();
  await app.button('Move top edge down').tap();
  await app.button('Done').tap();
  await expect(app.toggle('Trim white borders')).toBeChecked();
});

test('handles drag under a magnifier and snap to ink; nudges move a pixel', async ({
  app,
}) => {
  await importClean(app);
  await app.button('Adjust').tap();
  await expectCuts(app, [200, 100, 400, 200]);
  const scale = (await settledBounds(app.image('Trim preview'), isRed)).w / 400;

  const edge = await centreOf(app.slider('Left edge'));
  await app.drag([edge, shifted(edge, -100 * scale)]);
  await expect
    .poll(async () => Math.abs((await cuts(app))[0] - 100))
    .toBeLessThan(3);

  await app.slide([[shifted(edge, -100 * scale), shifted(edge, -5)]]);
  await expectCuts(app, [200, 100, 400, 200]);
  await settledBounds(app.image('Magnifier'), isRed);
  const lens = await pixelsOf(app.image('Magnifier'));
  expect(
    [-6, 4].map(dx => isRed(...colourAt(lens, lens.width / 2 + dx, 40))),
  ).toEqual([false, true]);
  await app.lift();
  await expect(app.image('Magnifier')).toBeHidden();

  await app.button('Move left edge left').tap();
  await app.button('Move bottom edge up').tap();
  await expectCuts(app, [199, 100, 400, 201]);

  const corner = await centreOf(app.slider('Bottom right corner'));
  await app.drag([corner, shifted(corner, 420 * scale, 220 * scale)]);
  await expectCuts(app, [199, 100, 0, 0]);
  await app.button('Reset').tap();
  await expectCuts(app, [200, 100, 400, 200]);
  await app.button('Cancel').tap();
  await expect(app.toggle('Trim white borders')).not.toBeChecked();
});

test('a box set under Mirror, with Keep scale, is saved as it was left', async ({
  app,
}) => {
  await importClean(app);
  await app.type('Width', '10');
  await app.toggle('Mirror').tap();
  await app.button('Adjust').tap();
  await expect(app.readout).toHaveText('Prints at 10.00 × 7.50 in');
  const shown = await settledBounds(app.image('Trim preview'), isRed);
  expectNear((await centreOf(app.slider('Left edge'))).x, shown.x, 2);
  await app.toggle('Keep scale').tap();
  await app.button('Move left edge left').tap();
  await expect(app.readout).toHaveText('Prints at 4.01 × 3.00 in');
  await app.button('Done').tap();
  await expect
    .poll(() => storedProjects(app))
    .toMatchObject([
      { trimRect: { x: 200, y: 100, w: 401, h: 300 }, keepScale: true },
    ]);

  await app.page.reload();
  await app.card('Rose').tap();
  await app.button('Adjust').tap();
  await expectCuts(app, [399, 100, 200, 200]);
});

test('a stray dot on clean art is pointed out, and a tap leaves it out', async ({
  app,
}) => {
  await importClean(app, DRAWING + box(948, 548, 2, 2));
  await app.toggle('Trim white borders').tap();
  await expect(app.text('A stray mark holds the box open.')).toBeVisible();
  await app.button('Adjust').tap();
  await app.button('Leave out stray mark 1').tap();
  await expectCuts(app, [200, 100, 400, 200]);
  await app.button('Keep all').tap();
  await expectCuts(app, [200, 100, 50, 50]);
});

test('on a scan, dust is ringed; a tap, the sensitivity or Exact brings it back', async ({
  app,
}) => {
  const ring =
    '<circle cx="800" cy="600" r="300" fill="none" stroke="#222" stroke-width="5"/>';
  await app.importFile(
    await scanOf(1600, 1200, ring + box(150, 200, 3, 3, '#555')),
  );
  await app.button('Adjust').tap();
  const left = expect.poll(async () => (await cuts(app))[0]);
  await expect(app.text('1 mark left out.')).toBeVisible();
  await left.toBeGreaterThan(480);

  await app.button('Bring back mark 1').tap();
  await left.toBeLessThanOrEqual(150);
  await app.button('Reset').tap();
  await left.toBeGreaterThan(480);

  const thumb = await centreOf(app.slider('Sensitivity'));
  await app.slide([[thumb, shifted(thumb, 165)]]);
  await left.toBeLessThanOrEqual(150);
  await app.lift();

  await app.radio('Exact').tap();
  await expectCuts(app, [0, 0, 0, 0]);
});
