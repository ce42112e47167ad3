import type { SkParagraph } from '@shopify/react-native-skia';
import type { Pixels, SkiaApi, TextLine } from '@/services/graphics';
import { makeSurface, readPixels, using } from '../pixels';

/** Glyph 0 is the empty box. */
function lacksGlyphs(paragraph: SkParagraph) {
  let lacking = false;
  paragraph.extendedVisit((_line, run) => {
    lacking ||= run?.glyphs.includes(0) ?? false;
  });
  return lacking;
}

export function drawSystemText(skia: SkiaApi, line: TextLine): Pixels | null {
  const builder = skia.ParagraphBuilder.Make({ maxLines: 1, ellipsis: '…' })
    .pushStyle({ fontSize: line.size, color: skia.Color('black') })
    .addText(line.text);
  return using(builder.build(), paragraph => {
    paragraph.layout(line.maxWidth);
    const w = Math.min(line.maxWidth, Math.ceil(paragraph.getLongestLine()));
    if (w < 1 || lacksGlyphs(paragraph)) {
      return null;
    }
    const [{ baseline }] = paragraph.getLineMetrics();
    return using(makeSurface(skia, w, line.height), surface => {
      const canvas = surface.getCanvas();
      paragraph.paint(canvas, 0, line.baseline - baseline);
      return readPixels(canvas, { x: 0, y: 0, w, h: line.height });
    });
  });
}
