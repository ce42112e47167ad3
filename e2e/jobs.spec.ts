import { box, draw, scanOf } from '../test/drawings';
import {
  boundsOf,
  DPI,
  expect,
  expectNear,
  exportPoster,
  isDark,
  isGreen,
  isRed,
  test,
} from './fixtures';

const outline = points =>
  `<polygon points="${points}" fill="none" stroke="#222" stroke-width="6" stroke-linejoin="round"/>`;

test('a mirrored 14 in stencil from a transparent PNG', async ({ app }) => {
  const shapes =
    outline('503,403 1497,403 1497,1000 1000,1500 503,1000') +
    box(600, 500, 100, 100, 'red');
  await app.importFile(await draw(2048, 2048, shapes, 'none').png().toBuffer());
  await app.toggle('Trim white borders').tap();
  await app.type('Width', '14');
  await app.toggle('Mirror').tap();

  const { poster } = await exportPoster(app);
  expectNear(boundsOf(poster, isDark, DPI).w, 14, 0.02);
  expectNear(boundsOf(poster, isRed, DPI).x, 14 - 2.8, 0.02);
});

test('a scanned pattern on A4 with its scale kept', async ({ app }) => {
  const shapes =
    outline('300,400 1300,500 1350,1900 300,1950') +
    box(600, 1000, 200, 200, 'red');
  await app.importFile(await scanOf(1654, 2338, shapes), 'Sleeve.jpg');
  await app.radio('A4').tap();
  await app.type('Width', '8.27');
  await app.toggle('Trim white borders').tap();
  await expect(
    app.text(/^The drawing grew: 1 in became 1\.5\d in\.$/),
  ).toBeVisible();
  await app.toggle('Keep scale').tap();

  const { poster, pages } = await exportPoster(app);
  expect(pages).toMatchObject([{ widthPt: expect.closeTo(595.276, 2) }]);
  const square = boundsOf(poster, isRed, DPI);
  expectNear(square.w, 1, 0.02);
  expectNear(square.h, 1, 0.02);
});

test('a 36 × 48 in poster from a phone photo', async ({ app }) => {
  // Stored sideways, as phones do: this corner is the top left when upright.
  const photo = draw(4032, 3024, box(0, 2688, 336, 336, 'red'), 'green');
  await app.importFile(
    await photo.withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    'IMG_0042.JPG',
  );
  await app.type('Width', '36');
  await expect(app.field('Height')).toHaveValue('48.00');

  const { poster, pages } = await exportPoster(app, 60);
  expect(pages).toHaveLength(25);
  expect(boundsOf(poster, isGreen, 60)).toMatchObject({
    w: expect.closeTo(36, 1),
    h: expect.closeTo(48, 1),
  });
  expect(boundsOf(poster, isRed, 60)).toMatchObject({
    x: 0,
    y: 0,
    w: expect.closeTo(4, 1),
  });
});
