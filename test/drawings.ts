import sharp from 'sharp';
import { seededRandom } from '../dev/random';

/** Renders SVG shapes on a `paper` colour, or on nothing when that is 'none'. */
export const draw = (width, height, shapes, paper = 'white') =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">` +
        `${box(0, 0, width, height, paper)}${shapes}</svg>`,
    ),
  );

export const box = (x, y, w, h, fill = 'black') =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" fill="${fill}"/>`;

/** 300 × 200 px, with a 150 × 120 px drawing at (60, 40). */
export const borderedPng = () =>
  draw(300, 200, box(60, 40, 150, 120))
    .png()
    .toBuffer();

/** The shapes as a scanner gives them: a JPEG of cream paper, with sensor noise. */
export async function scanOf(width, height, shapes) {
  const pixels = await draw(width, height, shapes, '#eee8d8')
    .removeAlpha()
    .raw()
    .toBuffer();
  const random = seededRandom(1);
  const noisy = new Uint8ClampedArray(pixels).map(
    value => value + (random() - 0.5) * 10,
  );
  return sharp(noisy, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 90 })
    .toBuffer();
}
