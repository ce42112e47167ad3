import type { Graphics } from '@/services/graphics';
import { tileLabel, type Layout, type Tile } from '@/tiling/layout';
import type { PdfFile } from './file';
import { embedFont, encodeText, loadFont, textWidth, type Font } from './font';
import { points, printableFrame } from './frame';
import { pdf } from './syntax';

const TEXT_PT = 6.5;
const LINE_PT = 9.5;
const DESCENT_PT = 2;
const SPACING_PT = 10;
const PADDING_PT = 3;

const BAR_PT = points(1);
const BAR_WEIGHT_PT = 0.75;
const BAR_END_PT = 4.75;
const BAR_CAPTION = '1 in';

const ELLIPSIS = '…';
const OWN_CHARACTERS = `RC0123456789${BAR_CAPTION}${ELLIPSIS}`;

/** The line's height, and a little for A4's rounded inches. */
const MIN_MARGIN_IN = 0.15;

/** False when the footer has to sit on the artwork, on a white plate. */
export const footerFitsMargin = (marginIn: number) => marginIn >= MIN_MARGIN_IN;

export interface Footer {
  /** What a page that draws it lists among its resources. */
  resources: string;
  draw(tile: Tile): string;
}

/** What the font can set of `name`, shortened to fit `roomPt`. */
function settable(font: Font, name: string, roomPt: number) {
  const known = Array.from(name, char => (font.glyphs.has(char) ? char : ' '));
  const kept = Array.from(known.join('').replace(/\s+/g, ' ').trim());
  let text = kept.join('');
  while (textWidth(font, text, TEXT_PT) > roomPt && kept.pop()) {
    text = kept.join('').trimEnd() + ELLIPSIS;
  }
  return text;
}

/** Filled shapes, so that the ink itself is an inch from end to end. */
function drawBar(x: number, y: number) {
  const end = (at: number) =>
    pdf`${at} ${y} ${BAR_WEIGHT_PT} ${BAR_END_PT} re f`;
  const middle = y + (BAR_END_PT - BAR_WEIGHT_PT) / 2;
  return [
    pdf`${x} ${middle} ${BAR_PT} ${BAR_WEIGHT_PT} re f`,
    end(x),
    end(x + BAR_PT - BAR_WEIGHT_PT),
  ].join('\n');
}

/** Writes what all the footers share: label, bar, caption and name. */
export async function embedFooter(
  graphics: Graphics,
  file: PdfFile,
  layout: Layout,
  projectName: string,
): Promise<Footer> {
  const composedName = projectName.normalize('NFC');
  const font = await loadFont(graphics, OWN_CHARACTERS + composedName);
  const width = (text: string) => textWidth(font, text, TEXT_PT);

  const frame = printableFrame(layout);
  const inMargin = footerFitsMargin(layout.marginIn);
  const foot = inMargin ? frame.bottom - LINE_PT : frame.bottom;
  const baseline = foot + DESCENT_PT;
  // The line runs between the cut marks.
  const inset = points(layout.across.overlapIn) + SPACING_PT;
  const labelX = frame.left + inset;
  const labelWidth = Math.max(...layout.tiles.map(tileLabel).map(width));
  const barX = Math.round(labelX + labelWidth + SPACING_PT);
  const captionX = barX + BAR_PT + PADDING_PT;
  const captionEnd = captionX + width(BAR_CAPTION);
  const nameX = captionEnd + SPACING_PT;
  const name = settable(font, composedName, frame.right - inset - nameX);

  const plateX = labelX - PADDING_PT;
  const plateEnd = (name ? nameX + width(name) : captionEnd) + PADDING_PT;
  const plate = pdf`1 g ${plateX} ${foot} ${plateEnd - plateX} ${LINE_PT} re f`;
  const write = (text: string, x: number) =>
    pdf`BT /Footer ${TEXT_PT} Tf ${x} ${baseline} Td ${encodeText(font, text)} Tj ET`;

  return {
    resources: `/Font << /Footer ${await embedFont(file, font)} >>`,
    draw: tile =>
      [
        inMargin ? '' : plate,
        '0 g',
        write(tileLabel(tile), labelX),
        drawBar(barX, baseline),
        write(BAR_CAPTION, captionX),
        write(name, nameX),
      ].join('\n'),
  };
}
