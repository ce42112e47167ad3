import { writePdf } from '@/pdf';
import { layOut } from '@/tiling/layout';
import { toBytes } from '../../../dev/node/files';
import { openBytes, unhurried } from '../../../test/images';

export function jobOf(
  artwork,
  { widthIn, name = 'Rose', cutMarks = true, hasInk = () => true, ...choices },
) {
  const crop = choices.crop ?? {
    x: 0,
    y: 0,
    w: artwork.width,
    h: artwork.height,
  };
  const layout = layOut(
    {
      artworkWIn: widthIn,
      artworkHIn: (widthIn * crop.h) / crop.w,
      offsetXIn: 0,
      offsetYIn: 0,
      paper: 'letter',
      orientation: 'portrait',
      marginIn: 0.25,
      overlapIn: 0.25,
      mirrored: false,
      skipBlank: true,
      crop,
      ...choices,
    },
    hasInk,
  );
  return { artwork, layout, name, cutMarks };
}

/** Exports an image file: on Letter, in portrait, unless `choices` differ. */
export async function print(graphics, file, choices) {
  const artwork = await openBytes(graphics, await file);
  const job = jobOf(artwork, choices);
  const parts = [];
  await writePdf(graphics, job, {
    append: async data => void parts.push(toBytes(data)),
    onSheet() {},
    pace: unhurried,
  });
  artwork.dispose();
  return { bytes: Buffer.concat(parts), layout: job.layout };
}
