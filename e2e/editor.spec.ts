import { borderedPng, draw } from '../test/drawings';
import { renderPdf } from '../test/pdf';
import { expect, storedProjects, test } from './fixtures';

const SIZE_RULE = 'Enter a size between 1 and 200 inches.';

test.beforeEach(async ({ app }) => app.importFile(await borderedPng()));

test('typing 250 never leaves 25 applied, and blocks the export', async ({
  app,
}) => {
  await app.type('Height', '25');
  await expect(app.field('Width')).toHaveValue('37.50');
  await expect(app.radio('Height')).toBeChecked();
  await app.page.keyboard.type('0');
  await expect(app.text(SIZE_RULE)).toBeVisible();
  await expect(app.field('Width')).toHaveValue('2.00');
  await expect(app.radio('Width')).toBeChecked();

  await app.button('Export PDF').tap();
  await expect(app.text(SIZE_RULE)).toHaveCount(2);
  await expect(app.page.getByRole('dialog')).toBeHidden();
});

test('a size stays when an invalid one is typed over it, or after erasing it', async ({
  app,
}) => {
  await app.type('Width', '30');
  await app.type('Width', '0.5');
  await expect(app.text(SIZE_RULE)).toBeVisible();
  await expect(app.field('Height')).toHaveValue('20.00');

  await app.type('Width', '45');
  for (const key of ['Backspace', 'Backspace', '2', '5', '0']) {
    await app.page.keyboard.press(key);
  }
  await expect(app.text(SIZE_RULE)).toBeVisible();
  await expect(app.field('Height')).toHaveValue('30.00');
});

test('Export uses the value just typed, then reminds about 100%', async ({
  app,
}) => {
  await app.radio('A4').tap();
  await app.type('Width', '12,5 in');
  const pdf = await app.exportPdf();
  expect(pdf.name).toBe('Rose.pdf');
  expect(await renderPdf(pdf.bytes, 10)).toHaveLength(2);
  await expect(
    app.text('Print at Actual Size / 100% on A4 paper.'),
  ).toBeVisible();
});

test('edits survive a reload', async ({ app }) => {
  await app.type('Width', '18');
  await app.type('Overlap', '0.125');
  await app.type('Margin', '0');
  await expect(app.text(/too narrow for the footer/)).toBeVisible();
  await app.radio('Tabloid').tap();
  await app.toggle('Cut marks').tap();
  await expect
    .poll(() => storedProjects(app))
    .toMatchObject([{ cutMarks: false }]);

  await app.page.reload();
  await expect(app.card('Rose')).toContainText(
    '18.0 × 12.0 inTabloid · 2 sheets',
  );
  await app.card('Rose').tap();
  await expect(app.field('Overlap')).toHaveValue('0.125');
  await expect(app.field('Margin')).toHaveValue('0.00');
  await expect(app.toggle('Cut marks')).not.toBeChecked();
});

test('going to the background saves an edit at once', async ({ app }) => {
  const saved = await app.toggle('Mirror').evaluate(async toggle => {
    toggle.click();
    document.dispatchEvent(new Event('visibilitychange'));
    await new Promise(resolve => setTimeout(resolve));
    return JSON.parse(localStorage.getItem('projects')).data;
  });
  expect(saved).toMatchObject([{ mirrored: true }]);
});

test('the lock and the toggles give a haptic tap', async ({ app }) => {
  const taps = [];
  await app.page.exposeFunction('onTap', () => taps.push(1));
  await app.page.evaluate('navigator.vibrate = onTap; 0');
  await app.radio('Height').tap();
  await app.toggle('Mirror').tap();
  await expect.poll(() => taps).toHaveLength(2);
});

test('more than 200 sheets asks first; the export shows progress and can be cancelled', async ({
  app,
}) => {
  await app.toggle('Skip blank sheets').tap();
  await app.type('Width', '160');
  await app.button('Export PDF').tap();
  await expect(app.text('This layout needs 224 sheets')).toBeVisible();
  await app.button('Cancel').tap();

  await app.button('Export PDF').tap();
  await app.button('Continue').tap();
  await expect(app.text(/^sheet \d+ of 224$/)).toBeVisible();
  await expect(app.page.getByRole('progressbar')).toBeVisible();
  await app.button('Cancel').tap();
  await expect
    .poll(() => storedProjects(app))
    .toMatchObject([{ status: 'draft', lastPdfUri: null }]);
});

test('with every sheet blank, Print and Export are off and say why', async ({
  app,
}) => {
  await app.button('Back').tap();
  await app.importFile(await draw(50, 50, '').png().toBuffer());
  await expect(app.text(/^Every sheet is blank/)).toBeVisible();
  await expect(app.button('Print')).toBeDisabled();
  await expect(app.button('Export PDF')).toBeDisabled();
  await app.toggle('Skip blank sheets').tap();
  await expect(app.button('Export PDF')).toBeEnabled();
});

test('the field in use stays in view when a keyboard takes half of the screen', async ({
  app,
}) => {
  await app.field('Margin').tap();
  await app.page.setViewportSize({ width: 1194, height: 400 });
  await expect(app.field('Margin')).toBeInViewport({ ratio: 1 });
  await app.page.keyboard.type('9x');
  await expect(app.text(/^Enter a margin/)).toBeInViewport({ ratio: 1 });
});
