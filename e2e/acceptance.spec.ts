import { borderedPng, box, draw } from '../test/drawings';
import { colourAt, labelOf, measureBar } from '../test/pdf';
import {
  boundsOf,
  DPI,
  expect,
  expectNear,
  exportPoster,
  isDark,
  isRed,
  middleOf,
  onFiles,
  pixelsOf,
  settledBounds,
  test,
} from './fixtures';

const png = (...drawing) =>
  draw(...drawing)
    .png()
    .toBuffer();

test('1: a fresh install shows the empty state', async ({ app }) => {
  await expect(app.text('No projects yet')).toBeVisible();
  await expect(app.button('From Photos')).toBeVisible();
  await expect(app.button('From Files')).toBeVisible();
});

test('2 to 5, and 10: import, proportion, sheet count, Auto and invalid input', async ({
  app,
}) => {
  await app.importFile(await png(3000, 2000, '', 'red'));
  await app.button('Back').tap();
  await app.card('Rose').tap();

  await app.radio('Width').tap();
  await app.type('Width', '30');
  await expect(app.field('Height')).toHaveValue('20.00');

  await app.radio('Portrait').tap();
  await expect(app.readout).toHaveText('8 sheets (4 × 2)');
  await app.radio('Landscape').tap();
  await expect(app.readout).toHaveText('9 sheets (3 × 3)');
  await app.radio('Auto').tap();
  await expect(app.readout).toHaveText('8 sheets (4 × 2)');

  const before = await settledBounds(app.canvas, isRed);
  await app.type('Width', '0.5');
  await expect(
    app.text('Enter a size between 1 and 200 inches.'),
  ).toBeVisible();
  await expect(app.readout).toHaveText('8 sheets (4 × 2)');
  expect(await settledBounds(app.canvas, isRed)).toEqual(before);
});

test('6 and 9: blank sheets are skipped, labels stay, and the bar is an inch', async ({
  app,
}) => {
  await app.importFile(await png(1500, 2000, box(0, 0, 750, 2000, 'red')));
  await app.type('Width', '15');
  await expect(app.readout).toHaveText(
    '4 sheets (2 × 2), 2 blank skipped → 2 to print',
  );
  const { pages } = await exportPoster(app);
  expect(pages.map(labelOf)).toEqual(['R1 C1', 'R2 C1']);
  pages.forEach(page => expectNear(measureBar(page), 1, 0.01));
});

test('7: Trim takes a JPG’s white border out of its size', async ({ app }) => {
  await app.importFile(
    await draw(2800, 1600, box(200, 200, 2400, 1200, 'red'))
      .jpeg()
      .toBuffer(),
  );
  await app.type('Width', '14');
  await expect(app.field('Height')).toHaveValue('8.00');
  const before = await settledBounds(app.canvas, isRed);

  await app.toggle('Trim white borders').tap();
  await expect(app.field('Height')).toHaveValue(/^(6\.9[89]|7\.0[0-2])$/);
  expectNear(
    (await settledBounds(app.canvas, isRed)).w / before.w,
    2800 / 2400,
    0.02,
  );
  const printed = boundsOf((await exportPoster(app)).poster, isRed, DPI);
  expectNear(printed.w, 14, 0.02);
  expectNear(printed.x + printed.y, 0, 0.02);
});

test('8: Mirror reverses text on the page', async ({ app }) => {
  const letterF =
    box(0, 0, 100, 600) + box(0, 0, 400, 100) + box(0, 250, 300, 100);
  await app.importFile(await png(600, 600, letterF));
  await app.type('Width', '6');
  await app.toggle('Mirror').tap();
  const { poster, pages } = await exportPoster(app);
  const row = y =>
    [0, 1, 2, 3, 4, 5].map(x =>
      isDark(...colourAt(poster, (x + 0.5) * DPI, y * DPI)) ? '#' : '.',
    );
  expect([0.5, 2, 3, 5].map(y => row(y).join(''))).toEqual([
    '..####',
    '.....#',
    '...###',
    '.....#',
  ]);
  expect(pages.map(labelOf)).toEqual(['R1 C1']);
});

test('11: transparency prints white, and colours match the preview', async ({
  app,
}) => {
  const shapes =
    box(100, 100, 100, 100, 'red') + box(300, 100, 100, 100, '#0060c080');
  await app.importFile(await png(600, 300, shapes, 'none'));
  await settledBounds(app.canvas, isRed);

  for (const picture of [
    await pixelsOf(app.canvas),
    (await exportPoster(app)).poster,
  ]) {
    const red = boundsOf(picture, isRed);
    const { x, y } = middleOf(red);
    const [solid, clear, translucent] = [0, 1, 2].map(step =>
      colourAt(picture, x + step * red.w, y),
    );
    expect(clear).toEqual([255, 255, 255]);
    const expected = [255, 0, 0, 127, 175, 223];
    [...solid, ...translucent].forEach((value, at) =>
      expectNear(value, expected[at], 3),
    );
  }
});

test('12: Delete asks first, then removes the project and its image', async ({
  app,
}) => {
  await app.importFile(await borderedPng());
  await app.button('Back').tap();
  await app.button('Options for Rose').tap();
  await app.button('Delete').tap();
  await expect(app.text('Delete “Rose”?')).toBeVisible();
  expect(await onFiles(app, 'list', 'projects')).toHaveLength(1);

  await app.button('Delete').tap();
  await expect(app.text('No projects yet')).toBeVisible();
  await expect.poll(() => onFiles(app, 'list', 'projects')).toEqual([]);
});
