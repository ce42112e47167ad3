import { borderedPng, box, draw } from '../../../test/drawings';
import { diskFull, filesNamedBy, startTablet } from '../../../test/fakeTablet';

let tablet;
beforeEach(async () => {
  tablet = await startTablet();
});
const state = () => tablet.app.importer.store.getState();

test('a new project starts from the defaults, and is saved with its files', async () => {
  const bytes = await borderedPng();
  const id = await tablet.import(bytes);
  expect(tablet.stored()).toMatchObject([
    {
      id,
      name: 'Rose',
      lockAxis: 'width',
      lockValueIn: 2,
      trimEnabled: false,
      mirrored: false,
      showGrid: false,
      skipBlank: true,
      cutMarks: true,
      status: 'draft',
      sheetCount: 1,
    },
  ]);
  expect([...tablet.files.keys()].sort()).toEqual(
    filesNamedBy(tablet.stored()),
  );
  expect(bytes.equals(tablet.files.get(`projects/${id}/image.png`))).toBe(true);
  expect(tablet.release).toHaveBeenCalledTimes(1);
});

test.each(['photo.png', 'photo.JPEG', 'photo'])(
  'a JPEG named %s is taken as a JPEG',
  async name => {
    await tablet.import(
      await draw(20, 40, box(5, 5, 9, 9))
        .jpeg()
        .toBuffer(),
      name,
    );
    expect(tablet.stored()).toMatchObject([
      {
        name: 'photo',
        imageMime: 'image/jpeg',
        lockAxis: 'height',
        lockValueIn: 1,
      },
    ]);
  },
);

test.each([
  [
    'a GIF',
    () => draw(9, 9, '').gif().toBuffer(),
    /^Only JPG and PNG images are supported\.$/,
  ],
  [
    'an empty file',
    () => Buffer.alloc(0),
    /^Only JPG and PNG images are supported\.$/,
  ],
  [
    'an oversized image',
    () => draw(12001, 2, '').png().toBuffer(),
    /12,001.*12,000/,
  ],
  [
    'half a file',
    async () => (await borderedPng()).subarray(0, 400),
    /damaged/,
  ],
])('%s is refused and leaves nothing behind', async (_, bytes, message) => {
  expect(await tablet.import(await bytes())).toBeNull();
  expect(state().message).toMatch(message);
  expect([tablet.files.size, tablet.stored()]).toEqual([0, []]);
  expect(tablet.release).toHaveBeenCalledTimes(1);
});

test('a file over the platform’s limit is refused unread', async () => {
  const file = { size: 201e6, read: jest.fn(), release: tablet.release };
  tablet.services.graphics = {
    ...tablet.services.graphics,
    maxFileMegabytes: 200,
  };
  tablet.services.pickers.files.mockResolvedValue({ outcome: 'picked', file });
  await tablet.app.importer.importFrom('files');
  expect(state().message).toBe('This file is 201 MB. The limit is 200 MB.');
  expect(file.read).not.toHaveBeenCalled();
});

test('a full disk rolls the import back', async () => {
  tablet.intercept = diskFull;
  await tablet.import();
  expect(state().message).toBe('Not enough space to save this project.');
  expect([tablet.files.size, tablet.projects()]).toEqual([0, []]);
});

test('a double tap imports once', async () => {
  const bytes = await borderedPng();
  await Promise.all([tablet.import(bytes), tablet.import(bytes)]);
  expect(tablet.services.pickers.files).toHaveBeenCalledTimes(1);
  expect(tablet.stored()).toHaveLength(1);
});

test('Cancel during the scan leaves nothing behind', async () => {
  tablet.intercept = operation =>
    operation === 'uri' && tablet.app.importer.cancel();
  expect(await tablet.import()).toBeNull();
  expect([state().phase, tablet.files.size, tablet.stored()]).toEqual([
    'idle',
    0,
    [],
  ]);
});

test('renaming and deleting other projects during a scan loses neither change', async () => {
  const [kept, deleted] = [await tablet.import(), await tablet.import()];
  tablet.intercept = async operation => {
    if (operation === 'uri') {
      tablet.app.library.rename(kept, 'Lily');
      await tablet.app.library.remove(deleted);
    }
  };
  await tablet.import(undefined, 'Fern.png');
  expect(tablet.stored().map(project => project.name)).toEqual([
    'Fern',
    'Lily',
  ]);
});

test('settings seed new projects only', async () => {
  await tablet.import();
  tablet.app.settings.change(all => ({
    ...all,
    defaultPaper: 'a4',
    marginIn: 0.5,
    defaultOverlapIn: 1,
  }));
  await tablet.import();
  expect(tablet.stored()).toMatchObject([
    { paper: 'a4', marginIn: 0.5, overlapIn: 1 },
    { paper: 'letter', marginIn: 0.25, overlapIn: 0.25 },
  ]);
});
