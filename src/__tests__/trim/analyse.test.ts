import { Cancelled } from '@/tasks/pace';
import { analyseImage } from '@/trim';
import { sourceOf } from '../../../test/trim/pictures';
import { capture, HEIGHT, ON_PAPER } from '../../../test/trim/scenes';
import { unhurried } from '../../../test/images';

let source;
beforeAll(async () => {
  source = sourceOf(await capture(ON_PAPER.dust));
});

test('reads each row once, in strips', async () => {
  const readRows = jest.fn(source.readRows);
  await analyseImage({ ...source, readRows }, unhurried);
  const rows = readRows.mock.calls.flatMap(([top, count]) =>
    Array.from({ length: count }, (_, row) => top + row),
  );
  expect(rows).toEqual([...Array(HEIGHT).keys()]);
  expect(readRows.mock.calls.length).toBeGreaterThan(4);
});

test('reports progress that only rises, and ends at 1', async () => {
  const fractions = [];
  await analyseImage(source, async fraction => {
    fractions.push(fraction);
  });
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions[0]).toBeLessThan(0.2);
  expect(fractions.at(-1)).toBe(1);
});

test.each([0, 0.5])(
  'stops when it is cancelled after %d of the way',
  async after => {
    const cancel = jest.fn(() => Promise.reject(new Cancelled()));
    const pace = async fraction => (fraction > after ? cancel() : undefined);
    await expect(analyseImage(source, pace)).rejects.toBeInstanceOf(Cancelled);
    expect(cancel).toHaveBeenCalledTimes(1);
  },
);
