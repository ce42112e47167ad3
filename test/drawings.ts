import sharp from 'sharp';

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
