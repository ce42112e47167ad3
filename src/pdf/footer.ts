import type { Graphics } from '@/services/graphics';
import { tileLabel, type Layout, type Tile } from '@/tiling/layout';
import type { PdfFile } from './file';
import {
  DESCENT_PT,
  embedFont,
  LINE_PT,
  loadFont,
  showText,
  textWidth,
} from './font';
import { points, printableFrame } from './frame';
import { ELLIPSIS, setName } from './name';
import { pdf } from './syntax';

const SPACING_PT = 10;
const PADDING_PT = 3;

const BAR_PT = points(1);
const BAR_WEIGHT_PT = 0.75;
const BAR_END_PT = 4.75;
const BAR_CAPTION = '1 in';

const OWN_CHARACTERS = `RC0123456789${BAR_CAPTION}${ELLIPSIS}`;

/** The line's height, with a little to spare. */
const MIN_MARGIN_IN = 0.15;

/** False when the footer has to sit on the artwork, on a white plate. */
export const footerFitsMargin = (marginIn: number) => marginIn >= MIN_MARGIN_IN;

export interface Footer {
  /** The fonts and images that `draw` uses, as a page's resources list them. */
  fonts: string;
  images: string;
  draw(tile: Tile): string;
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

/** Half inches fall between a printer's dots, so the bar gains no dot. */
const nextHalfInch = (x: number) => Math.ceil(x / points(0.5)) * points(0.5);

/** Lays out the line of label, bar, caption and name, and writes its font. */
export async function embedFooter(
  graphics: Graphics,
  file: PdfFile,
  layout: Layout,
  projectName: string,
): Promise<Footer> {
  const composed = projectName.normalize('NFC');
  const font = await loadFont(graphics, OWN_CHARACTERS + composed);

  const frame = printableFrame(layout);
  const inMargin = footerFitsMargin(layout.marginIn);
  const foot = inMargin ? frame.bottom - LINE_PT : frame.bottom;
  const baseline = foot + DESCENT_PT;

  // The line runs between the cut marks.
  const inset = points(layout.across.overlapIn) + PADDING_PT * 2;
  const labelRoom = (tile: Tile) =>
    textWidth(font, tileLabel(tile)) + SPACING_PT;
  const widestLabel = Math.max(...layout.tiles.map(labelRoom));
  const barX = nextHalfInch(frame.left + inset + widestLabel);
  const labelX = barX - widestLabel;
  const captionX = barX + BAR_PT + PADDING_PT;
  const nameX = captionX + textWidth(font, BAR_CAPTION) + SPACING_PT;
  const nameRoom = frame.right - inset - nameX;
  const name = await setName(graphics, file, font, composed, nameRoom);

  const plateX = labelX - PADDING_PT;
  const plateWidth = nameX + name.widthPt + PADDING_PT - plateX;
  const plate = pdf`1 g ${plateX} ${foot} ${plateWidth} ${LINE_PT} re f`;

  return {
    fonts: await embedFont(file, font),
    images: name.images,
    draw: tile =>
      [
        inMargin ? '' : plate,
        '0 g',
        showText(font, tileLabel(tile), labelX, baseline),
        drawBar(barX, baseline),
        showText(font, BAR_CAPTION, captionX, baseline),
        name.draw(nameX, baseline),
      ].join('\n'),
  };
}
