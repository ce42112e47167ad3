import { borderedPng, draw } from '../test/drawings';
import { expect, onFiles, storedProjects, test } from './fixtures';

const NO_SPACE = 'Not enough space to save this project.';

/** Makes one of the browser's own methods throw, until the result is called. */
async function breakMethod(app, method) {
  await app.page.evaluate(
    `window.intact = ${method}; ${method} = () => { throw new Error('Broken') }; 0`,
  );
  return () => app.page.evaluate(`${method} = window.intact; 0`);
}

test('denied photo access offers Settings and Files', async ({ app }) => {
  await app.button('From Photos').tap();
  await app.button('Don’t Allow').tap();
  await expect(app.text('Allow photo access in Settings')).toBeVisible();
  const chooser = app.page.waitForEvent('filechooser');
  await app.button('From Files').tap();
  await (
    await chooser
  ).setFiles({
    name: 'a.png',
    mimeType: 'image/png',
    buffer: await borderedPng(),
  });
  await app.button('Back').tap();

  await app.chooseSource('From Photos');
  await app.button('Open Settings').tap();
  await app.button('Allow').tap();
  await app.chooseSource('From Photos');
  await app.button('Fern sketch').tap();
  await expect(app.canvas).toBeVisible();
});

test('unsupported, oversized and damaged files are refused, and nothing is stored', async ({
  app,
}) => {
  for (const [bytes, message] of [
    [
      await draw(9, 9, '').webp().toBuffer(),
      'Only JPG and PNG images are supported.',
    ],
    [await draw(12001, 9, '').png().toBuffer(), /12,001.*12,000/],
    [(await borderedPng()).subarray(0, 300), /damaged/],
  ]) {
    await app.pickFile(bytes);
    await expect(app.text(message)).toBeVisible();
    await app.button('OK').tap();
  }
  await expect(app.text('No projects yet')).toBeVisible();
  expect(await onFiles(app, 'list', 'projects')).toEqual([]);
});

test('damaged and newer data are each explained', async ({ app }) => {
  for (const [text, message] of [
    ['{"version":1,"da', 'Some projects could not be read'],
    ['{"version":9}', 'Update Trimspan to continue'],
  ]) {
    await app.page.addInitScript(
      value => localStorage.setItem('projects', value),
      text,
    );
    await app.page.reload();
    await expect(app.text(message)).toBeVisible();
  }
});

test.describe('in the Editor', () => {
  test.beforeEach(async ({ app }) => app.importFile(await borderedPng()));

  test('a failed export sets error, and Retry finishes it', async ({ app }) => {
    const mend = await breakMethod(app, 'IDBObjectStore.prototype.put');
    await app.button('Export PDF').tap();
    await expect(app.text(NO_SPACE)).toBeVisible();
    expect(await storedProjects(app)).toMatchObject([{ status: 'error' }]);
    await mend();
    await app.exportPdf('Retry');
    expect(await storedProjects(app)).toMatchObject([{ status: 'ready' }]);
  });

  test('a failed save says so, and is made once there is room', async ({
    app,
  }) => {
    const mend = await breakMethod(app, 'Storage.prototype.setItem');
    await app.toggle('Mirror').tap();
    await expect(app.text(NO_SPACE)).toBeVisible();
    await mend();
    await expect
      .poll(() => storedProjects(app))
      .toMatchObject([{ mirrored: true }]);
  });

  test('only a completed print dialog counts as a print', async ({ app }) => {
    await app.button('Print').tap();
    await expect(
      app.text('Print at Actual Size / 100% on Letter paper.'),
    ).toBeVisible();
    await app.button('Cancelled').tap();
    await app.button('Print').tap();
    await app.button('Failed').tap();
    expect(await storedProjects(app)).toMatchObject([{ printCount: 0 }]);
    await app.button('Retry').tap();
    await app.button('Sent').tap();
    await expect
      .poll(() => storedProjects(app))
      .toMatchObject([{ printCount: 1 }]);
  });

  test('a missing image is explained, with a way back', async ({ app }) => {
    await app.button('Back').tap();
    await onFiles(app, 'remove', (await storedProjects(app))[0].imageUri);
    await app.card('Rose').tap();
    await expect(app.text(/image is no longer on this device/)).toBeVisible();
    await app.button('Back to Projects').tap();
    await expect(app.card('Rose')).toBeVisible();
  });

  test('an unexpected error has a way back, and loses no edit', async ({
    app,
  }) => {
    await app.toggle('Mirror').tap();
    const mend = await breakMethod(
      app,
      'HTMLCanvasElement.prototype.getContext',
    );
    await app.button('Adjust').tap();
    await expect(app.text('Something went wrong')).toBeVisible();
    await mend();
    await app.button('Back to Projects').tap();
    await app.card('Rose').tap();
    await expect(app.toggle('Mirror')).toBeChecked();
  });
});
