import fc from 'fast-check';
import { sheetAxes } from '@/tiling/grid';
import { PAPERS } from '@/tiling/paper';
import { moveArtwork } from '@/tiling/placement';

const axes = sheetAxes(PAPERS.letter, 0.25, 0.25);
const start = { xIn: 3, yIn: 4, wIn: 10, hIn: 30 };
const move = motion =>
  moveArtwork(
    start,
    { dxIn: 0, dyIn: 0, scale: 1, ...motion },
    'width',
    axes,
    0.2,
  );

test('a pinch keeps the centre until the first sheet’s origin stops it', () => {
  expect(move({ scale: 1.2 })).toEqual({ xIn: 2, yIn: 1, wIn: 12, hIn: 36 });
  expect(move({ scale: 2 })).toEqual({ xIn: 0, yIn: 0, wIn: 20, hIn: 60 });
});

test('a drag snaps to the origin when near it, and never resizes', () => {
  expect(move({ dxIn: -2.9, dyIn: 1 })).toEqual({ ...start, xIn: 0, yIn: 5 });
});

test('any gesture leaves a size in range, in proportion and on the first sheet', () => {
  const number = (min, max) => fc.double({ min, max, noNaN: true });
  const motions = fc.record({
    dxIn: number(-50, 50),
    dyIn: number(-50, 50),
    scale: number(0.001, 100),
  });
  fc.assert(
    fc.property(motions, motion => {
      const { xIn, yIn, wIn, hIn } = move(motion);
      expect(wIn).toBeGreaterThanOrEqual(1);
      expect(hIn).toBeLessThanOrEqual(200);
      expect(hIn / wIn).toBeCloseTo(3, 9);
      expect(Math.min(xIn, yIn)).toBeGreaterThanOrEqual(0);
      expect(xIn).toBeLessThan(axes.across.stepIn);
      expect(yIn).toBeLessThan(axes.down.stepIn);
    }),
    { seed: 2 },
  );
});
