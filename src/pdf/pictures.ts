import type { Artwork } from '@/imaging';
import { readSheet } from '@/imaging/sheet';
import type { Graphics } from '@/services/graphics';
import type { FileData } from '@/services/types';
import type { Pace } from '@/tasks/pace';
import type { Layout, Tile } from '@/tiling/layout';
import type { InchRect } from '@/tiling/rect';

/** The artwork on one page, unmirrored. */
export interface Picture {
  area: InchRect;
  width: number;
  height: number;
  jpeg: FileData;
}

/**
 * Gives each page's picture in turn, or null for bare paper. It works a fixed
 * number of pages ahead, so that reading, encoding and writing overlap.
 */
export function openPictures(
  graphics: Graphics,
  artwork: Artwork,
  layout: Layout,
) {
  const encoder = graphics.openEncoder();
  const waiting = [...layout.pages];
  const started: Promise<Picture | null>[] = [];

  async function start(tile: Tile, pace: Pace) {
    const sheet = await readSheet(graphics.skia, artwork, layout, tile, pace);
    if (!sheet) {
      started.push(Promise.resolve(null));
      return;
    }
    const { area } = sheet;
    const { width, height } = sheet.job;
    const picture = encoder
      .encode(sheet.job)
      .then(jpeg => ({ area, width, height, jpeg }));
    // A failure is reported when its page's turn comes.
    picture.catch(() => {});
    started.push(picture);
  }

  return {
    async next(pace: Pace) {
      const room = encoder.lanes + 1 - started.length;
      for (const tile of waiting.splice(0, room)) {
        await start(tile, pace);
      }
      return started.shift() ?? null;
    },
    async close() {
      await Promise.allSettled(started);
      encoder.dispose();
    },
  };
}
