import sharp from 'sharp';
import { seededRandom } from '../../dev/random';
import { box, draw } from '../drawings';

// A scene is SVG in layers: `under` and `over` must go, and `art` must stay.

export const WIDTH = 800;
export const HEIGHT = 600;
const CREAM = '#f0ebdc';
const PEN = '#181818';

export const line = (x1, y1, x2, y2, colour = PEN, width = 2) =>
  `<path d="M${x1} ${y1}L${x2} ${y2}" stroke="${colour}" stroke-width="${width}"/>`;
export const dot = (x, y, radius, colour = PEN) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}"/>`;
const shape = (path, fill) =>
  `<path d="${path}" fill="${fill}" fill-rule="evenodd"/>`;
const outline = (path, colour = PEN, width = 2) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;
const repeat = (count, shapeAt) =>
  Array.from({ length: count }, (_, index) => shapeAt(index)).join('');

/** A disc whose edge fades out over its last `softness` pixels. */
const softDot = (x, y, radius, softness, colour) =>
  `<radialGradient id="soft"><stop offset="${1 - softness / radius}" stop-color="${colour}"/>` +
  `<stop offset="1" stop-color="${colour}" stop-opacity="0"/></radialGradient>` +
  dot(x, y, radius, 'url(#soft)');

/** A rectangle that runs through evenly spaced colours, across or down. */
function fade([x, y, w, h], direction, ...colours) {
  const id = `fade${x}-${y}-${direction}`;
  const stops = repeat(
    colours.length,
    at =>
      `<stop offset="${at / (colours.length - 1)}" stop-color="${colours[at]}"/>`,
  );
  const axis = direction === 'down' ? 'x2="0" y2="1"' : '';
  return `<linearGradient id="${id}" ${axis}>${stops}</linearGradient>${box(x, y, w, h, `url(#${id})`)}`;
}

function scatter(count, shapeFrom) {
  const random = seededRandom(7);
  return repeat(count, () => shapeFrom(random(), random()));
}

const flowerIn = colour =>
  repeat(
    7,
    petal =>
      `<ellipse cx="465" cy="300" rx="62" ry="24" transform="rotate(${(petal * 360) / 7} 400 300)" fill="none" stroke="${colour}" stroke-width="2.5"/>`,
  );

/** Rows of letter-sized loops, in words. */
const writing = (left, letters) =>
  repeat(22, row =>
    repeat(letters, at =>
      (at + row * 3) % 7
        ? outline(`M${left + at * 8} ${100 + row * 18}h5v7h-5z`, PEN, 1.4)
        : '',
    ),
  );

const landscape = ([x, y, w, h], sky) =>
  fade([x, y, w, h], 'down', sky, '#e6ebef') +
  shape(
    `M${x} ${y + 0.7 * h}q${w / 4} -60 ${w / 2} 0t${w / 2} 0V${y + h}H${x}z`,
    '#3d5a36',
  ) +
  outline('M380 200q10 -10 20 0q10 -10 20 0');

export const FLOWER = flowerIn(PEN);
const ALL = [0, 0, WIDTH, HEIGHT];
const DUST = scatter(30, (x, y) => dot(x * WIDTH, y * HEIGHT, 1, '#666'));
const LID_SHADOW =
  fade([786, 0, 14, HEIGHT], 'across', '#0000', '#000c') +
  fade([0, 588, WIDTH, 12], 'down', '#0000', '#000c');
const DIM_LIGHT = fade(ALL, 'across', '#0001', '#0002', '#0005');
const TABLE = shape('M0 0H800V600H0zM110 50L720 85L690 560L75 520z', '#7a5232');
const RULES = repeat(24, at =>
  line(0, 12 + at * 24, WIDTH, 22 + at * 24, '#b4c4d8', 1.2),
);
const GRID =
  RULES +
  repeat(33, at => line(14 + at * 24, 0, 6 + at * 24, HEIGHT, '#b4c4d8', 1.2));

/** Real paper, on which Auto has to find `art`. */
export const ON_PAPER = {
  'cream paper': { art: FLOWER },
  'a scan saved without loss': { art: FLOWER, quality: null },
  'grainy white paper': { art: FLOWER, paper: '#f8f8f8' },
  dust: { art: FLOWER, over: DUST },
  'dust on bleached paper': {
    art: FLOWER,
    over: DUST,
    paper: 'white',
    grain: 0,
  },
  'a lid shadow': { art: FLOWER, over: LID_SHADOW },
  'a lid shadow on bleached paper': {
    art: FLOWER,
    over: LID_SHADOW,
    paper: 'white',
    grain: 0,
  },
  'uneven light': { art: flowerIn('#777'), over: DIM_LIGHT },
  'the shadow of a hand': {
    art: FLOWER,
    over: softDot(600, 620, 280, 40, '#0005'),
  },
  'a skewed sheet on a table': { art: FLOWER, over: TABLE + DIM_LIGHT },
  'ruled paper': {
    under: RULES + line(90, 0, 83, HEIGHT, '#e08088'),
    art: FLOWER,
  },
  'graph paper': { under: GRID, art: FLOWER },
  'pencil on ruled paper': {
    under: RULES,
    art: FLOWER + line(120, 75, 150, 190, '#aaa'),
  },
  'a book with its facing page': {
    under: writing(-3, 6),
    art: writing(220, 56) + dot(440, 540, 3),
    over: fade([50, 0, 100, HEIGHT], 'across', '#0000', '#0006', '#0000'),
  },
  'the line of a page edge': {
    art: FLOWER,
    over: line(792, 80, 791, 520, '#555'),
  },
  'faded print all over the page': {
    art: `<g opacity="0.14">${writing(40, 90)}</g>` + dot(400, 300, 4),
  },
  'faint pencil': { art: FLOWER + line(90, 70, 700, 85, '#cdc8bb') },
  'blue pencil on yellow paper': {
    art: FLOWER + line(90, 70, 200, 120, '#a8ccaa', 3),
    paper: '#eee8aa',
  },
  'a dashed line': {
    art:
      FLOWER +
      repeat(30, at => line(100 + at * 20, 60, 110 + at * 20, 60, '#888')),
  },
  dotwork: {
    art:
      FLOWER +
      scatter(700, (turn, out) =>
        dot(
          400 + (160 + 70 * out) * Math.cos(turn * 6.3),
          300 + (160 + 70 * out) * Math.sin(turn * 6.3),
          1.2,
        ),
      ),
  },
  'a lone pen dot': { art: FLOWER + dot(100, 90, 3), over: DUST },
  'a test square': { art: FLOWER + outline('M40 500h50v50h-50z', '#aaa', 1.5) },
  'a line that runs off the page': { art: FLOWER + line(300, 300, -5, 150) },
  'a fill that runs off the page': { art: FLOWER + dot(10, 200, 90, '#b22') },
  'a border close to the edge': { art: FLOWER + outline('M10 10H790V590H10z') },
  'a thick frame': { art: FLOWER + outline('M60 60H740V540H60z', PEN, 30) },
  'a soft grey wash': {
    art: FLOWER + softDot(150, 150, 65, 10, '#c4c0b4'),
  },
  'a wash that runs off the page': {
    art: FLOWER + softDot(0, 150, 100, 14, '#a8c8dc'),
  },
};

/** Digital art on white, saved as JPEG. */
export const ON_WHITE = {
  'line art': FLOWER,
  'a red block': box(103, 99, 590, 391, '#be1e28'),
  'a photograph with a pale sky': landscape([103, 99, 590, 391], '#c3d5ed'),
  'a pale drop shadow':
    box(113, 109, 400, 300, '#ddd') + box(103, 99, 400, 300),
  'scattered full stops':
    FLOWER + repeat(4, at => box(60 + at * 210, 40 + at * 170, 3, 3)),
  'a frame at the edge': FLOWER + outline('M0 0H800V600H0z', PEN, 8),
};

/** Pictures that are artwork from edge to edge. */
export const FULL_BLEED = {
  'a flat cream poster': { art: FLOWER, grain: 0, quality: null },
  'a flat poster full of text, as JPEG': {
    art: writing(30, 92),
    grain: 0,
    quality: 60,
  },
  'a gradient background': {
    under: fade(ALL, 'down', '#f0e0d0', '#d8d8e0'),
    art: FLOWER,
    grain: 0,
  },
  'land under a blue sky': { art: landscape(ALL, '#c3d5ed') },
  'land under a grey sky': { art: landscape(ALL, '#dedede') },
  'a balloon in the sky': { art: dot(400, 300, 70, '#c33'), paper: '#c3d5ed' },
  'chalk on a dark board': { art: flowerIn('white'), paper: '#283028' },
};

async function pictureOf(image, lossy) {
  const { data, info } = await image
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, lossy, rgba: data };
}

const imageOf = ({ width, height, rgba }) =>
  sharp(rgba, { raw: { width, height, channels: 4 } });

/** The scene with `grain` tones of noise either way, as a JPEG unless `quality` is null. */
export async function capture({
  under = '',
  art = '',
  over = '',
  paper = CREAM,
  grain = 5,
  quality = 85,
}) {
  const picture = await pictureOf(
    draw(WIDTH, HEIGHT, under + art + over, paper),
    false,
  );
  const rgba = new Uint8ClampedArray(picture.rgba);
  const random = seededRandom(3);
  for (let at = 0; grain > 0 && at < rgba.length; at += 4) {
    const noise = (2 * random() - 1) * grain;
    rgba[at] += noise;
    rgba[at + 1] += noise;
    rgba[at + 2] += noise;
  }
  const noisy = { ...picture, rgba };
  return quality
    ? pictureOf(sharp(await imageOf(noisy).jpeg({ quality }).toBuffer()), true)
    : noisy;
}

/** The artwork alone, on white and without loss. */
export const artworkOf = ({ art }) =>
  capture({ art, paper: 'white', grain: 0, quality: null });

/** The picture after `edit`, which takes and gives a sharp image. */
export const edited = (picture, edit) =>
  pictureOf(edit(imageOf(picture)), picture.lossy);
