import type { SkImage } from '@shopify/react-native-skia';
import type { Graphics } from '@/services/graphics';
import type { FileStore } from '@/services/types';
import type { PixelRect } from '@/tiling/rect';
import { makeImage, readPixels } from './pixels';
import { damaged } from './refusals';
import { OPAQUE, UNPREMULTIPLIED } from './skiaEnums';

/** An image decoded once, upright. At 60 MP it holds 240 MB until disposed. */
export interface Artwork {
  width: number;
  height: number;
  /** False when the file can hold transparency. */
  opaque: boolean;
  /** In the file's own colours and too large for a texture: never drawn. */
  image: SkImage;
  dispose(): void;
}

/**
 * Skia stops at bad data without a word and leaves the remaining rows clear.
 * However the image was turned, its last row holds one of these two corners.
 */
function stoppedEarly({ image, width, height, opaque }: Artwork) {
  const isClear = (x: number, y: number) =>
    readPixels(image, { x, y, w: 1, h: 1 }).rgba[3] === 0;
  return opaque && (isClear(0, 0) || isClear(width - 1, height - 1));
}

export async function openArtwork(
  graphics: Graphics,
  files: FileStore,
  path: string,
): Promise<Artwork> {
  const image = await graphics.decode(await files.uri(path));
  if (!image) {
    throw damaged();
  }
  const artwork = {
    width: image.width(),
    height: image.height(),
    opaque: image.getImageInfo().alphaType === OPAQUE,
    image,
    dispose: () => image.dispose(),
  };
  if (stoppedEarly(artwork)) {
    artwork.dispose();
    throw damaged();
  }
  return artwork;
}

/** Whole rows as unpremultiplied sRGB RGBA. */
export function readRows(artwork: Artwork, top: number, count: number) {
  const rows = { x: 0, y: top, w: artwork.width, h: count };
  return readPixels(artwork.image, rows, UNPREMULTIPLIED).rgba;
}

/** A small piece at full resolution, in sRGB. The caller disposes it. */
export const cutPatch = (
  graphics: Graphics,
  artwork: Artwork,
  area: PixelRect,
): SkImage => makeImage(graphics.skia, readPixels(artwork.image, area));
