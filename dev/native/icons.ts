// Draws every app icon and launch image from assets/icon.svg.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const SOURCE = 'assets/icon.svg';
const IOS_ASSETS = 'ios/Trimspan/Images.xcassets';
const ANDROID_RES = 'android/app/src/main/res';

const VIOLET = '#6D3FD6';
const LAUNCH_MARK_POINTS = 112;

const IOS_ICONS = [
  { idiom: 'iphone', points: [20, 29, 40, 60], scales: [2, 3] },
  { idiom: 'ipad', points: [20, 29, 40, 76], scales: [1, 2] },
  { idiom: 'ipad', points: [83.5], scales: [2] },
  { idiom: 'ios-marketing', points: [1024], scales: [1] },
];
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const artwork = (px: number) => sharp(SOURCE).resize(px);

/** The App Store refuses an icon with an alpha channel. */
const square = (px: number) =>
  artwork(px).flatten({ background: VIOLET }).png().toBuffer();

async function onGround(px: number, artworkPx: number, ground = '') {
  return sharp(Buffer.from(`<svg width="${px}" height="${px}">${ground}</svg>`))
    .composite([{ input: await artwork(artworkPx).toBuffer() }])
    .png()
    .toBuffer();
}

const rounded = (px: number) =>
  onGround(
    px,
    px,
    `<rect width="100%" height="100%" rx="22%" fill="${VIOLET}"/>`,
  );

/** A launcher may crop the 108 dp layer to a circle of 66 dp. */
const adaptiveLayer = (scale: number) => onGround(108 * scale, 68 * scale);

async function save(path: string, data: Buffer | string) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, data);
}

async function saveImageSet(
  name: string,
  draw: (px: number) => Promise<Buffer>,
  entries: { px: number; idiom: string; scale: string; size?: string }[],
) {
  const images = [];
  for (const { px, ...entry } of entries) {
    const filename = `${px}.png`;
    await save(`${IOS_ASSETS}/${name}/${filename}`, await draw(px));
    images.push({ filename, ...entry });
  }
  const contents = { images, info: { author: 'xcode', version: 1 } };
  await save(
    `${IOS_ASSETS}/${name}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function drawForIos() {
  await saveImageSet(
    'AppIcon.appiconset',
    square,
    IOS_ICONS.flatMap(({ idiom, points, scales }) =>
      points.flatMap(side =>
        scales.map(scale => ({
          px: side * scale,
          idiom,
          scale: `${scale}x`,
          size: `${side}x${side}`,
        })),
      ),
    ),
  );
  await saveImageSet(
    'LaunchMark.imageset',
    rounded,
    [1, 2, 3].map(scale => ({
      px: LAUNCH_MARK_POINTS * scale,
      idiom: 'universal',
      scale: `${scale}x`,
    })),
  );
}

async function drawForAndroid() {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const mipmap = `${ANDROID_RES}/mipmap-${density}`;
    await save(`${mipmap}/ic_launcher.png`, await rounded(48 * scale));
    await save(
      `${mipmap}/ic_launcher_foreground.png`,
      await adaptiveLayer(scale),
    );
    await save(
      `${ANDROID_RES}/drawable-${density}/launch_mark.png`,
      await rounded(LAUNCH_MARK_POINTS * scale),
    );
  }
}

void drawForIos().then(drawForAndroid);
