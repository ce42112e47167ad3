import { randomUUID } from 'node:crypto';
import {
  diskFull,
  failing,
  filesNamedBy,
  isWrite,
  startTablet,
} from '../../../test/fakeTablet';

let tablet;
let editor;
let id;
beforeEach(async () => {
  tablet = await startTablet();
  await tablet.import(undefined, 'Fern.png');
  editor = await tablet.open();
  id = editor.project().id;
  await tablet.app.flush();
});
afterEach(() => jest.useRealTimers());

const names = projects => projects.map(project => project.name);

describe('autosave', () => {
  beforeEach(() => jest.useFakeTimers());

  test('waits for 500 ms of idle', async () => {
    editor.setOptions({ mirrored: true });
    await jest.advanceTimersByTimeAsync(400);
    editor.setOptions({ paper: 'a4' });
    await jest.advanceTimersByTimeAsync(499);
    expect(tablet.stored()[0].mirrored).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(tablet.stored()[0]).toMatchObject({ mirrored: true, paper: 'a4' });
  });

  test('says when it fails, and tries again', async () => {
    tablet.intercept = diskFull;
    editor.setOptions({ mirrored: true });
    await jest.advanceTimersByTimeAsync(500);
    expect(tablet.notice()).toBe('Not enough space to save this project.');
    tablet.intercept = () => {};
    await jest.advanceTimersByTimeAsync(5000);
    expect(tablet.stored()[0].mirrored).toBe(true);
  });

  test('never brings back a deleted project', async () => {
    editor.setOptions({ mirrored: true });
    await tablet.app.deleteProject(id);
    editor.setOptions({ paper: 'a4' });
    await jest.advanceTimersByTimeAsync(1000);
    expect(names(tablet.stored())).toEqual(['Fern']);
  });
});

test('a duplicate has its own files, and no status, PDF or print count', async () => {
  await editor.output('print');
  await tablet.app.library.duplicate(id);
  await tablet.app.deleteProject(id);
  expect(tablet.stored()[0]).toMatchObject({
    name: 'Rose copy',
    status: 'draft',
    lastPdfUri: null,
    printCount: 0,
  });
  expect([...tablet.files.keys()].sort()).toEqual(
    filesNamedBy(tablet.stored()),
  );
});

test('a full library refuses another project, and keeps none of its files', async () => {
  const [first] = tablet.stored();
  const data = [
    first,
    ...Array.from({ length: 1499 }, () => ({ ...first, id: randomUUID() })),
  ];
  tablet.values.set('projects', JSON.stringify({ version: 1, data }));
  const full = await tablet.restart();
  await expect(full.app.library.duplicate(id)).rejects.toThrow(
    '1500 projects at most',
  );
  expect(full.files).toEqual(tablet.files);
  expect(full.values.get('projects').length).toBeLessThan(1.7e6);
});

test('deleting a project while it is scanned again leaves none of its files', async () => {
  tablet.files.delete(editor.project().previewUri);
  let deleting;
  tablet.intercept = call => {
    deleting ??= call === 'uri' ? tablet.app.deleteProject(id) : undefined;
  };
  await tablet.app.openEditor(id);
  await deleting;
  await tablet.app.flush();
  expect(names(tablet.stored())).toEqual(['Fern']);
  expect([...tablet.files.keys()].sort()).toEqual(
    filesNamedBy(tablet.stored()),
  );
});

test('a name is 1 to 60 characters', () => {
  const rename = name => tablet.app.library.rename(id, name);
  expect([rename('  '), rename('x'.repeat(61))]).toEqual(
    Array(2).fill('Enter a name of 1 to 60 characters.'),
  );
  expect(editor.project().name).toBe('Rose');
  expect(rename('🌹'.repeat(60))).toBeNull();
});

describe.each([
  ['cut-off JSON', text => text.slice(0, 99), []],
  ['JSON of another shape', () => '{"version":1}', []],
  [
    'a record with a bad value',
    text => text.replace('"letter"', '"napkin"'),
    ['Fern'],
  ],
  [
    'a record with a path outside the app',
    text => text.replace('"projects/', '"../'),
    ['Fern'],
  ],
])('%s', (_, damage, survivors) => {
  let damaged;
  beforeEach(() => {
    damaged = damage(tablet.values.get('projects'));
    tablet.values.set('projects', damaged);
  });

  test('is set aside, told once, and costs no image', async () => {
    const images = new Map(tablet.files);
    tablet.files.set(`tmp/${id}/flag`, new Uint8Array(1));
    const second = await tablet.restart();
    expect(second.app.store.getState()).toEqual({
      phase: 'ready',
      setAside: true,
    });
    await second.app.flush();

    const third = await second.restart();
    expect(third.app.store.getState().setAside).toBe(false);
    expect(names(third.projects())).toEqual(survivors);
    expect([...third.values.values()]).toContain(damaged);
    expect(third.files).toEqual(images);
  });

  test('is not overwritten while it cannot be set aside', async () => {
    const second = await tablet.restart({
      intercept: failing((_call, key) => key.includes('setAside')),
    });
    expect(await second.import()).toBeNull();
    expect(second.values.get('projects')).toBe(damaged);
  });
});

test('a failed read is not taken for an empty list', async () => {
  const second = await tablet.restart({
    intercept: failing((call, key) => call === 'get' && key === 'projects'),
  });
  expect(second.app.store.getState().phase).toBe('unreadable');
  expect(await second.import()).toBeNull();
  expect([second.values, second.files]).toEqual([tablet.values, tablet.files]);

  second.intercept = () => {};
  await second.app.launch();
  expect(names(second.projects())).toEqual(['Rose', 'Fern']);
});

test.each(['projects', 'settings'])(
  '%s from a newer version are left alone',
  async key => {
    tablet.values.set(key, '{"version":2,"shelves":[]}');
    const second = await tablet.restart();
    await second.app.flush();
    expect(second.app.store.getState().phase).toBe('newer');
    expect(second.calls.filter(([call]) => isWrite(call))).toEqual([]);
  },
);

test('the region picks the paper once, and never over the user’s choice', async () => {
  const first = await startTablet({ region: 'DE' });
  expect(first.app.settings.get().defaultPaper).toBe('a4');
  first.app.settings.change(all => ({ ...all, defaultPaper: 'legal' }));
  await first.app.flush();
  expect(
    (await first.restart({ region: 'FR' })).app.settings.get().defaultPaper,
  ).toBe('legal');
});
