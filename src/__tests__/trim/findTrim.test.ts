import fc from 'fast-check';
import { containsRect, uniteRects } from '@/tiling/rect';
import { inkEdges } from '@/trim';
import {
  analyse,
  cropOf,
  forAll,
  patchwork,
  trim,
} from '../../../test/trim/pictures';
import {
  capture,
  dot,
  FLOWER,
  HEIGHT,
  line,
  ON_PAPER,
  WIDTH,
} from '../../../test/trim/scenes';

const BODY = { x: 301, y: 203, w: 400, h: 300 };
const withBody = (...others) =>
  analyse(patchwork({ width: 1000, height: 700, patches: [BODY, ...others] }));

describe.each(['auto', 'exact'])('a stray mark on clean art, in %s', mode => {
  const stray = { x: 940, y: 51, w: 3, h: 3 };

  test('stays in the box and is pointed out', async () => {
    expect(trim(await withBody(stray), { mode })).toEqual({
      box: uniteRects(BODY, stray),
      leftOut: [],
      strays: [stray],
    });
  });

  test('once dropped, is listed as left out of an exact box', async () => {
    expect(trim(await withBody(stray), { mode, dropped: [stray] })).toEqual({
      box: BODY,
      leftOut: [stray],
      strays: [],
    });
  });
});

test('strays are pointed out when they leave nothing to trim', async () => {
  const corners = [
    { x: 0, y: 0, w: 1, h: 1 },
    { x: 999, y: 699, w: 1, h: 1 },
  ];
  expect(trim(await withBody(...corners))).toEqual({
    box: null,
    leftOut: [],
    strays: corners,
  });
});

test.each([
  ['a full stop beside the drawing', [{ x: 704, y: 499, w: 3, h: 3 }]],
  ['a second drawing', [{ x: 40, y: 40, w: 80, h: 80 }]],
  [
    'a row of dots',
    Array.from({ length: 20 }, (_, at) => ({
      x: 20 + at * 48,
      y: 30,
      w: 3,
      h: 3,
    })),
  ],
])('%s is no stray', async (_, marks) => {
  expect(trim(await withBody(...marks)).strays).toEqual([]);
});

describe('on a scan', () => {
  let analysis;
  beforeAll(async () => {
    const art = FLOWER + line(300, 520, 500, 525, '#d4cfc2');
    analysis = await analyse(
      await capture({
        art,
        over: dot(90, 80, 1.2, '#555') + dot(720, 300, 1.2, '#555'),
      }),
    );
  });

  test('each speck is listed as left out, and grain is not', () => {
    const { leftOut } = trim(analysis);
    expect(leftOut).toHaveLength(2);
    for (const [x, y] of [
      [90, 80],
      [720, 300],
    ]) {
      expect(
        leftOut.some(mark => containsRect(mark, { x, y, w: 1, h: 1 })),
      ).toBe(true);
    }
  });

  test('a kept speck comes back alone', () => {
    const {
      box,
      leftOut: [first, second],
    } = trim(analysis);
    expect(trim(analysis, { kept: [first] })).toMatchObject({
      box: uniteRects(box, first),
      leftOut: [second],
    });
  });

  test('the highest sensitivity keeps the specks', () => {
    const { box, leftOut } = trim(analysis);
    expect(
      containsRect(
        cropOf(analysis, { sensitivity: 100 }),
        leftOut.reduce(uniteRects, box),
      ),
    ).toBe(true);
  });

  test('the lowest sensitivity lets the pencil go and keeps the pen', () => {
    const bottomAt = sensitivity => {
      const { y, h } = cropOf(analysis, { sensitivity });
      return y + h;
    };
    expect(bottomAt(50)).toBeGreaterThan(525);
    expect(bottomAt(0)).toBeGreaterThan(424);
    expect(bottomAt(0)).toBeLessThan(435);
  });

  test('Exact takes the cream paper for ink', () => {
    expect(trim(analysis, { mode: 'exact' }).box).toBeNull();
  });
});

test('a facing page leaves no more marks than can be ringed', async () => {
  const { leftOut } = trim(
    await analyse(await capture(ON_PAPER['a book with its facing page'])),
  );
  expect(leftOut.length).toBeGreaterThan(0);
  expect(leftOut.length).toBeLessThanOrEqual(36);
});

test('the box only grows with the sensitivity', () => {
  const anyMark = fc
    .tuple(
      fc.nat(WIDTH),
      fc.nat(HEIGHT),
      fc.integer({ min: 1, max: 40 }),
      fc.nat(225),
    )
    .map(([x, y, length, grey]) =>
      line(x, y, x + length, y + length / 2, `rgb(${grey},${grey},${grey})`),
    );
  return forAll(
    fc.array(anyMark, { minLength: 3, maxLength: 20 }),
    async marks => {
      const analysis = await analyse(await capture({ art: marks.join('') }));
      const boxes = Array.from({ length: 101 }, (_, sensitivity) =>
        cropOf(analysis, { sensitivity }),
      );
      expect(
        boxes.slice(1).filter((box, below) => !containsRect(box, boxes[below])),
      ).toEqual([]);
    },
    8,
  );
});

describe('the edges that handles snap to', () => {
  test('are those of each mark', async () => {
    expect(inkEdges(await withBody({ x: 40, y: 50, w: 80, h: 60 }))).toEqual({
      left: [40, 301],
      top: [50, 203],
      right: [120, 701],
      bottom: [110, 503],
    });
  });

  test('stay few, and include the outermost', async () => {
    const dots = Array.from({ length: 24 }, (_, at) => ({
      x: 20 + at * 40,
      y: 30,
      w: 3,
      h: 3,
    }));
    const { right } = inkEdges(await withBody(...dots));
    expect(right.length).toBeLessThanOrEqual(12);
    expect(right).toEqual(expect.arrayContaining([701, 943]));
  });
});
