import fc from 'fast-check';
import { analyseImage, DEFAULT_SENSITIVITY, findTrim } from '@/trim';
import { unhurried } from '../images';

// A picture is `{ width, height, lossy, rgba }`.

/** Hands out rows in one reused buffer, at an offset, as a decoder may. */
export function sourceOf({ width, height, lossy, rgba }) {
  const strip = new Uint8Array(rgba.length + 4).subarray(4);
  return {
    width,
    height,
    lossy,
    readRows(top, count) {
      strip.set(rgba.subarray(top * width * 4, (top + count) * width * 4));
      return strip.subarray(0, count * width * 4);
    },
  };
}

export const analyse = picture => analyseImage(sourceOf(picture), unhurried);

export const trim = (analysis, settings = {}) =>
  findTrim(analysis, {
    mode: 'auto',
    sensitivity: DEFAULT_SENSITIVITY,
    kept: [],
    dropped: [],
    ...settings,
  });

export const wholeOf = ({ width, height }) => ({
  x: 0,
  y: 0,
  w: width,
  h: height,
});

/** The part that prints: the box, or everything when there is nothing to trim. */
export const cropOf = (analysis, settings) =>
  trim(analysis, settings).box ?? wholeOf(analysis);

/** Lossless art: `{ x, y, w, h, colour }` patches, clipped to the picture. */
export function patchwork({
  width,
  height,
  background = [255, 255, 255, 255],
  patches = [],
}) {
  const rgba = Buffer.alloc(width * height * 4, Buffer.from(background));
  for (const { x, y, w, h, colour = [0, 0, 0, 255] } of patches) {
    for (let row = y; row < Math.min(y + h, height); row++) {
      rgba.fill(
        Buffer.from(colour),
        (row * width + x) * 4,
        (row * width + Math.min(x + w, width)) * 4,
      );
    }
  }
  return { width, height, lossy: false, rgba };
}

/** The box of the ink within `area`, found the slow and obvious way. */
export function inkBoxOf(
  { width, height, rgba },
  area = wholeOf({ width, height }),
) {
  let [left, top, right, bottom] = [width, -1, -1, -1];
  const endX = Math.min(area.x + area.w, width);
  const endY = Math.min(area.y + area.h, height);
  for (let y = area.y; y < endY; y++) {
    for (let x = area.x; x < endX; x++) {
      const at = (y * width + x) * 4;
      if (
        rgba[at + 3] > 10 &&
        (rgba[at] < 245 || rgba[at + 1] < 245 || rgba[at + 2] < 245)
      ) {
        left = x < left ? x : left;
        right = x > right ? x : right;
        top = top < 0 ? y : top;
        bottom = y;
      }
    }
  }
  return top < 0
    ? null
    : { x: left, y: top, w: right - left + 1, h: bottom - top + 1 };
}

/** How far `box` reaches beyond `ink`: left, top, right, bottom. Negative is a cut. */
export const marginsAround = (ink, box) => [
  ink.x - box.x,
  ink.y - box.y,
  box.x + box.w - ink.x - ink.w,
  box.y + box.h - ink.y - ink.h,
];

const between = (min, max) => fc.integer({ min, max });

/** Leans towards the values on either side of the two thresholds. */
const anyChannel = fc.oneof(
  between(0, 255),
  between(243, 249),
  fc.constant(255),
);
const anyAlpha = fc.oneof(between(0, 255), between(9, 12), fc.constant(255));
export const anyColour = fc.tuple(anyChannel, anyChannel, anyChannel, anyAlpha);

export const anyBlank = fc.constantFrom(
  [255, 255, 255, 255],
  [250, 248, 245, 255],
  [0, 0, 0, 0],
  [90, 20, 20, 10],
);

export const anyRectIn = (width, height) =>
  fc.record({
    x: between(0, width - 1),
    y: between(0, height - 1),
    w: fc.oneof(between(1, 3), between(1, width)),
    h: fc.oneof(between(1, 3), between(1, height)),
  });

/** Long thin pictures reach every cell size without costing many pixels. */
const anySize = fc.oneof(
  fc.tuple(between(1, 300), between(1, 300)),
  fc.tuple(between(600, 12000), between(1, 24)),
  fc.tuple(between(1, 24), between(600, 6000)),
);

/** Plans for `patchwork`. */
export const anyArt = (background = anyBlank) =>
  anySize.chain(([width, height]) =>
    fc.record({
      width: fc.constant(width),
      height: fc.constant(height),
      background,
      patches: fc.array(
        fc
          .tuple(anyRectIn(width, height), anyColour)
          .map(([{ x, y, w, h }, colour]) => ({
            x,
            y,
            w: Math.min(w, width - x),
            h: Math.min(h, height - y),
            colour,
          })),
        { maxLength: 8 },
      ),
    }),
  );

export const forAll = (arbitrary, check, numRuns = 60) =>
  fc.assert(fc.asyncProperty(arbitrary, check), { seed: 1, numRuns });
