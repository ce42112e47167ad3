import { jobFor } from '@/imaging/pixels';
import { PRINT_FORMAT } from '@/imaging/sheet';
import type { Graphics } from '@/services/graphics';
import type { PdfFile } from './file';
import {
  DESCENT_PT,
  LINE_PT,
  showText,
  TEXT_PT,
  textWidth,
  type Font,
} from './font';
import { pdf } from './syntax';

export const ELLIPSIS = '…';

/** 576 DPI, which keeps the strokes of a small Chinese character apart. */
const PIXELS_PER_PT = 8;

/** A project's name, ready to be drawn in every footer. */
interface SetName {
  widthPt: number;
  /** The images that `draw` uses, as a page's resources list them. */
  images: string;
  draw(x: number, baseline: number): string;
}

/** What the font can set of `name`, shortened to fit. */
function settable(font: Font, name: string, roomPt: number) {
  const known = Array.from(name, char => (font.glyphs.has(char) ? char : ' '));
  const kept = Array.from(known.join('').replace(/\s+/g, ' ').trim());
  let text = kept.join('');
  while (textWidth(font, text) > roomPt && kept.pop()) {
    text = kept.join('').trimEnd() + ELLIPSIS;
  }
  return text;
}

/**
 * A name is real text when the app's font has all its characters. Otherwise it
 * is a picture of the system's lettering, over invisible text. Where the system
 * cannot set it either, the missing characters are left out.
 */
export async function setName(
  graphics: Graphics,
  file: PdfFile,
  font: Font,
  name: string,
  roomPt: number,
): Promise<SetName> {
  const text = settable(font, name, roomPt);
  const lettering = Array.from(name).every(char => font.glyphs.has(char))
    ? null
    : graphics.drawSystemText({
        text: name,
        size: TEXT_PT * PIXELS_PER_PT,
        height: LINE_PT * PIXELS_PER_PT,
        baseline: (LINE_PT - DESCENT_PT) * PIXELS_PER_PT,
        maxWidth: Math.floor(roomPt * PIXELS_PER_PT),
      });
  if (!lettering) {
    return {
      widthPt: textWidth(font, text),
      images: '',
      draw: (x, baseline) => showText(font, text, x, baseline),
    };
  }

  const { width, height } = lettering;
  const encoder = graphics.openEncoder();
  const jpeg = await encoder
    .encode(jobFor(lettering, PRINT_FORMAT))
    .finally(() => encoder.dispose());
  const widthPt = width / PIXELS_PER_PT;
  return {
    widthPt,
    images: `/Name ${await file.addJpeg(width, height, jpeg)}`,
    draw: (x, baseline) =>
      pdf`q 3 Tr ${showText(font, text, x, baseline)} ` +
      pdf`${widthPt} 0 0 ${LINE_PT} ${x} ${baseline - DESCENT_PT} cm /Name Do Q`,
  };
}
