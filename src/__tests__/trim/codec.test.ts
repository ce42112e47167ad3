import fc from 'fast-check';
import { decodeAnalysis, encodeAnalysis } from '@/trim';
import {
  analyse,
  anyArt,
  forAll,
  patchwork,
} from '../../../test/trim/pictures';
import { capture, ON_PAPER } from '../../../test/trim/scenes';

let analysis;
let bytes;
beforeAll(async () => {
  const patches = [
    { x: 5, y: 5, w: 30, h: 9 },
    { x: 80, y: 30, w: 2, h: 2 },
  ];
  analysis = await analyse(patchwork({ width: 90, height: 40, patches }));
  bytes = encodeAnalysis(analysis);
});

test('clean art comes back as it was', () =>
  forAll(
    anyArt(),
    async plan => {
      const original = await analyse(patchwork(plan));
      expect(decodeAnalysis(encodeAnalysis(original))).toEqual(original);
    },
    25,
  ));

test("a scan's marks come back as they were", async () => {
  const scan = await analyse(await capture(ON_PAPER.dust));
  expect(decodeAnalysis(encodeAnalysis(scan)).marks).toEqual(scan.marks);
});

test('the bytes need not start on a word', () => {
  expect(decodeAnalysis(Buffer.from([0, ...bytes]).subarray(1))).toEqual(
    analysis,
  );
});

test('changed bytes are refused', () =>
  forAll(
    fc.uniqueArray(
      fc.tuple(fc.nat(bytes.length - 1), fc.integer({ min: 1, max: 255 })),
      { minLength: 1, selector: ([at]) => at },
    ),
    async changes => {
      const damaged = bytes.slice();
      for (const [at, bits] of changes) {
        damaged[at] ^= bits;
      }
      expect(decodeAnalysis(damaged)).toBeNull();
    },
    1000,
  ));

test('every other length is refused', () => {
  const padded = Uint8Array.from([...bytes, ...new Uint8Array(16)]);
  const accepted = Array.from(padded.keys()).filter(length =>
    decodeAnalysis(padded.subarray(0, length)),
  );
  expect(accepted).toEqual([bytes.length]);
});

test.each([
  [
    'a huge ink map',
    ({ inkMap }) => ({
      width: 2 ** 30,
      height: 2 ** 30,
      inkMap: { ...inkMap, bounds: { x: 0, y: 0, w: 2 ** 30, h: 2 ** 30 } },
    }),
  ],
  ['a negative size', () => ({ width: -90 })],
  [
    'a mark off the image',
    ({ marks }) => ({
      marks: {
        ...marks,
        auto: [{ ...marks.auto[0], rect: { x: 89, y: 0, w: 5, h: 5 } }],
      },
    }),
  ],
])('%s is refused despite a good checksum', (_, change) => {
  expect(
    decodeAnalysis(encodeAnalysis({ ...analysis, ...change(analysis) })),
  ).toBeNull();
});
