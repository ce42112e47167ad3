import { centreOf } from '../dev/driver/maker';
import { borderedPng } from '../test/drawings';
import { expect, test } from './fixtures';

test('a long press offers Rename, which checks the name', async ({ app }) => {
  await app.importFile(await borderedPng());
  await app.button('Back').tap();
  await app.touch('touchStart', [await centreOf(app.card('Rose'))]);
  await expect(app.button('Rename')).toBeVisible();
  await app.lift();

  await app.button('Rename').tap();
  await app.type('Name', ' ');
  await app.button('Save').tap();
  await expect(app.text('Enter a name of 1 to 60 characters.')).toBeVisible();
  await app.type('Name', 'Роза 龍');
  await app.button('Save').tap();
  await expect(app.card('Роза 龍')).toBeVisible();
});

test('the menu button offers Duplicate, and the newest card comes first', async ({
  app,
}) => {
  await app.importFile(await borderedPng());
  await app.button('Back').tap();
  await app.button('Options for Rose').tap();
  await app.button('Duplicate').tap();
  await expect(app.card('.+')).toHaveText([/^Rose copy/, /^Rose2\.0/]);
  await app.card('Rose copy').tap();
  await expect(app.readout).toHaveText('1 sheet (1 × 1)');
});

test.describe('in a metric region', () => {
  test.use({ locale: 'de-DE' });

  test('Settings start on A4, keep the user’s choice, and seed new projects', async ({
    app,
  }) => {
    const tab = name => app.page.getByRole('tab', { name }).tap();
    await tab('Settings');
    await expect(app.radio('A4')).toBeChecked();
    await expect(app.text('Print guide')).toBeVisible();
    await expect(app.text(/^Trimspan \d+\.\d+\.\d+$/)).toBeVisible();
    await app.radio('Legal').tap();
    await app.type('Margin', '0.5');
    await app.type('Default overlap', '1.5');
    await expect(
      app.text('Enter an overlap between 0 and 1 inch.'),
    ).toBeVisible();
    await expect(app.text('12.7 mm')).toBeVisible();

    await app.page.reload();
    await app.importFile(await borderedPng());
    await expect(app.radio('Legal')).toBeChecked();
    await expect(app.field('Margin')).toHaveValue('0.50');
    await expect(app.field('Overlap')).toHaveValue('0.25');
  });
});
