import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { openArtwork } from '@/imaging';

export const WHITE = [255, 255, 255];
export const BLACK = [0, 0, 0];
export const CLEAR = [0, 0, 0, 0];

/** Top left, top right, bottom left, bottom right. A press can print all four. */
export const QUARTERS = [
  [200, 50, 50],
  [60, 160, 80],
  [50, 90, 160],
  [240, 210, 70],
];

/** An image of `background` with each `[x, y, w, h, colour]` filled in. */
export function paint(width, height, background, boxes = []) {
  const pixel = ([r, g, b, a = 255]) => Buffer.from([r, g, b, a]);
  const rgba = Buffer.alloc(width * height * 4, pixel(background));
  for (const [x, y, w, h, colour] of boxes) {
    const fill = pixel(colour);
    for (let row = y; row < y + h; row++) {
      rgba.fill(fill, (row * width + x) * 4, (row * width + x + w) * 4);
    }
  }
  const image = sharp(rgba, { raw: { width, height, channels: 4 } });
  return background.length === 4 ? image : image.removeAlpha();
}

export function quarters(colours = QUARTERS, background = WHITE) {
  const boxes = colours.map((colour, index) => [
    (index % 2) * 48,
    (index >> 1) * 32,
    48,
    32,
    colour,
  ]);
  return paint(96, 64, background, boxes);
}

/** Static, which compresses badly: three bytes a pixel. */
export function noise(width, height) {
  let state = 1;
  const rgb = Buffer.alloc(width * height * 3).map(
    () => (state = (state * 48271) % 0x7fffffff) >> 8,
  );
  return sharp(rgb, { raw: { width, height, channels: 3 } });
}

function bigEndian(value, length) {
  const bytes = Buffer.alloc(length);
  bytes.writeUIntBE(value, 0, length);
  return bytes;
}

export function pngChunk(name, body = Buffer.alloc(0)) {
  const named = Buffer.concat([Buffer.from(name), body]);
  return Buffer.concat([
    bigEndian(body.length, 4),
    named,
    bigEndian(crc32(named), 4),
  ]);
}

/** A well-formed RGB PNG that declares a size and holds only `rows` black rows. */
export const declaredPng = (width, height, rows = 1) =>
  Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    pngChunk(
      'IHDR',
      Buffer.concat([
        bigEndian(width, 4),
        bigEndian(height, 4),
        Buffer.from([8, 2, 0, 0, 0]),
      ]),
    ),
    pngChunk('IDAT', deflateSync(Buffer.alloc((1 + width * 3) * rows))),
    pngChunk('IEND'),
  ]);

/** Puts each body in a metadata segment ahead of the JPEG's own header. */
export const withSegments = (jpeg, bodies) =>
  Buffer.concat([
    jpeg.subarray(0, 2),
    ...bodies.flatMap(body => [
      bigEndian(0xffe1, 2),
      bigEndian(body.length + 2, 2),
      body,
    ]),
    jpeg.subarray(2),
  ]);

export const unhurried = async () => {};

export const uriOf = data =>
  `data:;base64,${data.base64 ?? Buffer.from(data).toString('base64')}`;

export const openBytes = (graphics, bytes) =>
  openArtwork(graphics, { uri: async () => uriOf(bytes) }, 'image');

/** The largest difference between two colours in any channel. */
export const difference = (a, b) =>
  Math.max(...Array.from(a, (value, index) => Math.abs(value - b[index])));
