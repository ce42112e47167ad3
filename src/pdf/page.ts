import type { Layout, Tile } from '@/tiling/layout';
import type { InchRect } from '@/tiling/rect';
import { drawCutMarks } from './cutMarks';
import type { PdfFile, Ref } from './file';
import type { Footer } from './footer';
import { points, printableFrame } from './frame';
import type { Picture } from './pictures';
import { pdf } from './syntax';

/** What every page of a document has in common. */
export interface PageStyle {
  layout: Layout;
  footer: Footer;
  cutMarks: boolean;
  parent: Ref;
}

/**
 * Renderers round a picture's edges outward. Stopping a hair short keeps an edge
 * that lies between two dots from taking the next dot too.
 */
const HAIR_PT = 0.001;

/** Places the picture by inches. A negative width mirrors it. */
function drawArtwork(layout: Layout, tile: Tile, area: InchRect) {
  const frame = printableFrame(layout);
  const width = points(area.wIn) - 2 * HAIR_PT;
  const height = points(area.hIn) - 2 * HAIR_PT;
  const left = frame.left + points(area.xIn - tile.xIn) + HAIR_PT;
  const bottom = frame.top - points(area.yIn - tile.yIn) - HAIR_PT - height;
  const [across, x] = layout.mirrored ? [-width, left + width] : [width, left];
  return pdf`q ${across} 0 0 ${height} ${x} ${bottom} cm /Artwork Do Q`;
}

export async function addPage(
  file: PdfFile,
  { layout, footer, cutMarks, parent }: PageStyle,
  tile: Tile,
  picture: Picture | null,
) {
  const image =
    picture &&
    (await file.addJpeg(picture.width, picture.height, picture.jpeg));
  const contents = file.addText(
    [
      picture ? drawArtwork(layout, tile, picture.area) : '',
      cutMarks ? drawCutMarks(layout, tile) : '',
      footer.draw(tile),
    ].join('\n'),
  );
  const { widthPt, heightPt } = layout.paper;
  const images = footer.images + (image ? ` /Artwork ${image}` : '');
  return file.add(
    pdf`<< /Type /Page /Parent ${parent} /MediaBox [0 0 ${widthPt} ${heightPt}] ` +
      `/Resources << /Font << ${footer.fonts} >> /XObject << ${images} >> >> ` +
      `/Contents ${contents} >>`,
  );
}
