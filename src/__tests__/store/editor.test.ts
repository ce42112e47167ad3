import fc from 'fast-check';
import { cropOf, projectsFormat } from '@/store/project';
import { layoutOf, scaleChange, sizeOf } from '@/store/revise';
import { startDraft } from '@/store/trimDraft';
import { ORIENTATION_CHOICES, PAPER_IDS } from '@/tiling/paper';
import { box, draw } from '../../../test/drawings';
import { startTablet } from '../../../test/fakeTablet';

let tablet;
let editor;
beforeEach(async () => {
  tablet = await startTablet();
  editor = await tablet.open();
  editor.setSize({ lockAxis: 'width', lockValueIn: 30 });
});

afterEach(() => jest.useRealTimers());

const size = () => Object.values(sizeOf(editor.project()));
const trimTo = rect =>
  editor.applyTrim({
    ...startDraft(editor.project(), editor.analysis),
    box: rect,
  });

test('switching the lock never resizes', () => {
  editor.setSize({ lockAxis: 'width', lockValueIn: 1 });
  editor.setLockAxis('height');
  expect(size()).toEqual([1, 2 / 3]);
});

test('trim keeps the locked inches, and toggling never drifts', () => {
  for (let round = 0; round < 5; round++) {
    editor.setTrim(true);
    expect([...size(), scaleChange(editor.project())]).toEqual([30, 24, 2]);
    editor.setTrim(false);
    expect([...size(), scaleChange(editor.project())]).toEqual([30, 20, 1]);
  }
});

test('Keep scale restores the scale, and holds it through later boxes and sizes', () => {
  editor.setTrim(true);
  editor.setKeepScale(true);
  expect(size()).toEqual([15, 12]);
  trimTo({ x: 1, y: 2, w: 77, h: 33 });
  expect(size()).toEqual([7.7, expect.closeTo(3.3, 9)]);
  editor.setSize({ lockAxis: 'width', lockValueIn: 15.4 });
  editor.setTrim(false);
  expect(size()).toEqual([60, 40]);
});

test('a trim that would pass 200 inches stops there, and undoing it restores the size', () => {
  trimTo({ x: 0, y: 0, w: 10, h: 200 });
  expect(size()).toEqual([10, 200]);
  editor.setTrim(false);
  expect(size()).toEqual([30, 20]);
});

test.each([
  ['white', draw(40, 40, '')],
  ['transparent', draw(40, 40, '', 'none')],
  ['borderless', draw(40, 40, box(0, 0, 40, 40, 'teal'))],
])('a %s image leaves trim off', async (_, image) => {
  const other = await tablet.open(await image.png().toBuffer());
  expect(other.setTrim(true)).toBe(false);
});

test('the fields reach a held pinch’s last size, and drop it when the pinch ends', () => {
  jest.useFakeTimers();
  editor.showLiveSize({ wIn: 33, hIn: 22 });
  editor.showLiveSize({ wIn: 36, hIn: 24 });
  jest.advanceTimersByTime(100);
  expect(editor.store.getState().liveSize).toEqual({ wIn: 36, hIn: 24 });

  editor.showLiveSize({ wIn: 39, hIn: 26 });
  editor.place({ xIn: 0, yIn: 0, wIn: 39, hIn: 26 });
  jest.advanceTimersByTime(100);
  expect(editor.store.getState().liveSize).toBeNull();
});

test('the last gesture can be undone', () => {
  editor.place({ xIn: 1, yIn: 2, wIn: 15, hIn: 10 });
  expect(size()).toEqual([15, 10]);
  editor.undoGesture();
  expect(editor.project()).toMatchObject({
    lockValueIn: 30,
    offsetXIn: 0,
    offsetYIn: 0,
  });
});

test('reopening neither decodes nor scans the image', async () => {
  trimTo({ x: 5, y: 6, w: 70, h: 80 });
  await editor.close();
  const next = await tablet.restart();
  const reopened = await next.app.openEditor(editor.project().id);
  expect(reopened.project()).toEqual(editor.project());
  expect(next.calls.map(([, path]) => path)).not.toContain(
    editor.project().imageUri,
  );
});

test('a damaged analysis is made again, and the saved trim stays', async () => {
  trimTo({ x: 5, y: 6, w: 70, h: 80 });
  const { id, trimRect } = editor.project();
  const path = `projects/${id}/analysis.bin`;
  const whole = tablet.files.get(path);
  tablet.files.set(path, whole.slice(0, 9));
  expect((await tablet.app.openEditor(id)).project().trimRect).toEqual(
    trimRect,
  );
  expect(tablet.files.get(path)).toEqual(whole);
});

test('a project whose image has gone says so, and can be deleted', async () => {
  const { id, imageUri } = editor.project();
  tablet.files.delete(imageUri);
  await expect(tablet.app.openEditor(id)).rejects.toThrow(
    'image is no longer on this device',
  );
  await tablet.app.library.remove(id);
  expect(tablet.files.size).toBe(0);
});

test('after any edits the record is valid and agrees with its layout', () => {
  const inches = max => fc.nat(max * 100).map(value => value / 100);
  const axis = fc.constantFrom('width', 'height');
  const edits = fc.oneof(
    fc.tuple(
      fc.constant('setSize'),
      fc.record({ lockAxis: axis, lockValueIn: inches(199).map(n => n + 1) }),
    ),
    fc.tuple(fc.constant('setLockAxis'), axis),
    fc.tuple(fc.constantFrom('setTrim', 'setKeepScale'), fc.boolean()),
    fc.tuple(
      fc.constant('setOptions'),
      fc.record({
        paper: fc.constantFrom(...PAPER_IDS),
        orientation: fc.constantFrom(...ORIENTATION_CHOICES),
        marginIn: inches(0.75),
        overlapIn: inches(1),
      }),
    ),
    fc.tuple(
      fc.constant('drag'),
      fc.record({ xIn: inches(17), yIn: inches(17) }),
    ),
    fc.tuple(fc.constant('crop'), fc.tuple(fc.nat(299), fc.nat(199))),
  );
  const controls = {
    ...editor,
    drag: to => editor.place({ ...to, ...sizeOf(editor.project()) }),
    crop: ([x, y]) => trimTo({ x, y, w: 300 - x, h: 200 - y }),
  };
  for (const [name, value] of fc.sample(edits, { seed: 4, numRuns: 800 })) {
    controls[name](value);
    const project = editor.project();
    const { artwork, pages, orientation } = layoutOf(project, editor.analysis);
    expect(editor.layout()).toMatchObject({ artwork, orientation });
    expect(editor.layout().pages).toHaveLength(pages.length);
    const { w, h } = cropOf(project);
    expect(projectsFormat.parse([project]).value).toEqual([project]);
    expect(project.artworkWIn / project.artworkHIn).toBeCloseTo(w / h, 6);
    expect(project).toMatchObject({
      offsetXIn: artwork.xIn,
      offsetYIn: artwork.yIn,
      sheetCount: pages.length,
      resolvedOrientation: orientation,
    });
  }
});
