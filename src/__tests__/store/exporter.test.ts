import {
  diskFull,
  failing,
  filesNamedBy,
  startTablet,
} from '../../../test/fakeTablet';
import { renderPdf } from '../../../test/pdf';

let tablet;
let editor;
let id;
beforeEach(async () => {
  tablet = await startTablet();
  editor = await tablet.open();
  id = editor.project().id;
  // Two sheets, with little on either.
  editor.setOptions({ orientation: 'portrait' });
  editor.place({ xIn: 7, yIn: 0, wIn: 2, hIn: 4 / 3 });
});

const state = () => tablet.app.exporter.store.getState();
const stored = () => tablet.stored()[0];
const builds = () =>
  tablet.calls.filter(
    ([call, path]) => call === 'move' && path.endsWith('.pdf'),
  ).length;
const strayFiles = () =>
  [...tablet.files.keys()].filter(
    path => !filesNamedBy(tablet.projects()).includes(path),
  );

function onSheet(sheet, act) {
  const stop = tablet.app.exporter.store.subscribe(now => {
    if (now.sheet === sheet) {
      stop();
      act();
    }
  });
}

test('an export moves from draft through exporting to ready, then shares', async () => {
  let during;
  onSheet(2, () => (during = [stored().status, state().pages]));
  await editor.output('share');
  expect(during).toEqual(['exporting', 2]);
  expect(stored()).toMatchObject({ status: 'ready', printCount: 0 });
  expect(tablet.services.share).toHaveBeenCalledWith(
    stored().lastPdfUri,
    'Rose.pdf',
  );
  expect(strayFiles()).toEqual([]);
});

test.each([
  ['sent', async () => 'sent', 1, 'ready'],
  ['cancelled', async () => 'cancelled', 0, 'ready'],
  ['failed', () => Promise.reject(new Error('offline')), 0, 'failed'],
])('a print job that is %s', async (_, dialog, printCount, phase) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  tablet.services.print.mockImplementation(dialog);
  await editor.output('print');
  expect(tablet.services.print.mock.calls).toMatchObject([
    [{ jobName: 'Rose', paper: { id: 'letter' }, orientation: 'portrait' }],
  ]);
  expect(stored()).toMatchObject({ status: 'ready', printCount });
  expect(state().phase).toBe(phase);
});

test('a failure sets error, and Retry succeeds', async () => {
  tablet.intercept = failing(call => call === 'append');
  await editor.output('share');
  expect(state()).toMatchObject({
    phase: 'failed',
    message: 'Not enough space to save this project.',
  });
  expect([stored().status, strayFiles()]).toEqual(['error', []]);

  tablet.intercept = () => {};
  await tablet.app.exporter.run(state().request);
  expect(stored().status).toBe('ready');
});

test.each([
  ['Cancel on the first sheet', () => onSheet(1, tablet.app.exporter.cancel)],
  ['Cancel on the last sheet', () => onSheet(2, tablet.app.exporter.cancel)],
  [
    'Cancel as the file is renamed',
    () =>
      (tablet.intercept = call =>
        call === 'move' && tablet.app.exporter.cancel()),
  ],
  ['leaving the Editor', () => onSheet(2, editor.close)],
])('%s returns to draft and shares nothing', async (_, arrange) => {
  arrange();
  await editor.output('share');
  expect(stored()).toMatchObject({ status: 'draft', lastPdfUri: null });
  expect([state().phase, strayFiles()]).toEqual(['idle', []]);
  expect(tablet.services.share).not.toHaveBeenCalled();
});

test('an export started right after Cancel is not spoiled by the cancelled one', async () => {
  let second;
  onSheet(2, () => {
    tablet.app.exporter.cancel();
    second = editor.output('share');
  });
  await editor.output('share');
  await second;
  expect(
    await renderPdf(tablet.files.get(stored().lastPdfUri), 10),
  ).toHaveLength(2);
  expect(tablet.services.share).toHaveBeenCalledTimes(1);
});

test('a double tap exports once', async () => {
  await Promise.all([editor.output('share'), editor.output('share')]);
  expect([builds(), tablet.services.share.mock.calls.length]).toEqual([1, 1]);
});

test('an edit during an export never gives mixed or outdated pages', async () => {
  onSheet(2, () => tablet.app.library.rename(id, 'Lily'));
  await editor.output('share');
  const pages = await renderPdf(tablet.files.get(stored().lastPdfUri), 10);
  expect(pages.map(page => page.text.includes('Lily'))).toEqual([true, true]);
});

test('deleting during an export leaves nothing, and shares nothing', async () => {
  let deleting;
  onSheet(2, () => (deleting = tablet.app.deleteProject(id)));
  await editor.output('share');
  await deleting;
  await tablet.app.flush();
  expect([tablet.stored(), tablet.files.size]).toEqual([[], 0]);
  expect(tablet.services.share).not.toHaveBeenCalled();
});

test('the last PDF is reused, even on a full disk, until the output changes', async () => {
  await editor.output('share');
  editor.setOptions({ showGrid: true });
  tablet.intercept = diskFull;
  await editor.output('share');
  expect([builds(), tablet.services.share.mock.calls.length]).toEqual([1, 2]);

  tablet.intercept = () => {};
  for (const outdate of [
    () => editor.setOptions({ mirrored: true }),
    () => tablet.app.library.rename(id, 'Lily'),
    () => tablet.files.delete(editor.project().lastPdfUri),
  ]) {
    outdate();
    await editor.output('share');
  }
  expect(builds()).toBe(4);
});

test('more than 200 pages asks first, counting the pages that print', async () => {
  editor.place({ xIn: 0, yIn: 0, wIn: 156, hIn: 104 });
  editor.setOptions({ skipBlank: false });
  await editor.output('share');
  expect(state()).toMatchObject({ phase: 'confirming', pages: 231 });

  editor.setOptions({ skipBlank: true });
  const phases = [];
  tablet.app.exporter.store.subscribe(now => phases.push(now.phase));
  onSheet(1, tablet.app.exporter.cancel);
  await editor.output('share');
  expect(phases).toEqual(['building', 'idle']);
});
