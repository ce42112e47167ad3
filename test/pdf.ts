import { PDFiumLibrary } from '@hyzyla/pdfium';

export interface Raster {
  width: number;
  height: number;
  rgba: Uint8Array;
}

export interface RenderedPage extends Raster {
  widthPt: number;
  heightPt: number;
  dpi: number;
  text: string;
}

let library: Promise<PDFiumLibrary> | undefined;

/** Renders every page with PDFium, which shares no code with the app. */
export async function renderPdf(bytes: Uint8Array, dpi: number) {
  library ??= PDFiumLibrary.init();
  const document = await (await library).loadDocument(bytes);
  const pages: RenderedPage[] = [];
  for (const page of document.pages()) {
    const { originalWidth: widthPt, originalHeight: heightPt } =
      page.getOriginalSize();
    const text = page.getText();
    const { width, height, data } = await page.render({
      width: Math.round((widthPt / 72) * dpi),
      height: Math.round((heightPt / 72) * dpi),
      renderFormFields: false,
    });
    pages.push({ widthPt, heightPt, dpi, text, width, height, rgba: data });
  }
  document.destroy();
  return pages;
}

/** The label printed in a page's footer, such as `R2 C3`. */
export const labelOf = ({ text }: RenderedPage) => /R\d+ C\d+/.exec(text)![0];

export function colourAt({ width, rgba }: Raster, x: number, y: number) {
  const at = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [rgba[at], rgba[at + 1], rgba[at + 2]];
}

/**
 * Cuts off each page's margins and tapes the pages together by their printed
 * labels, later ones on top. Where no page lies, the poster is white.
 */
export function tapeTogether(
  pages: RenderedPage[],
  { marginIn = 0.25, overlapIn = 0.25 } = {},
): Raster {
  const [{ widthPt, heightPt, dpi }] = pages;
  const px = (inches: number) => Math.round(inches * dpi);
  // A4 is laid out by its inches to two decimals.
  const [printW, printH] = [widthPt, heightPt].map(
    length => Number((length / 72).toFixed(2)) - 2 * marginIn,
  );
  const sheets = pages.map(page => {
    const [row, col] = labelOf(page).match(/\d+/g)!.map(Number);
    const x = px((col - 1) * (printW - overlapIn));
    const y = px((row - 1) * (printH - overlapIn));
    return { page, x, y };
  });
  const width = Math.max(...sheets.map(({ x }) => x)) + px(printW);
  const height = Math.max(...sheets.map(({ y }) => y)) + px(printH);
  const rgba = new Uint8Array(width * height * 4).fill(255);
  for (const { page, x, y } of sheets) {
    for (let row = 0; row < px(printH); row++) {
      const from = ((px(marginIn) + row) * page.width + px(marginIn)) * 4;
      const line = page.rgba.subarray(from, from + px(printW) * 4);
      rgba.set(line, ((y + row) * width + x) * 4);
    }
  }
  return { width, height, rgba };
}

const isDark = (r: number, g: number, b: number) =>
  r < 128 || g < 128 || b < 128;

const holds = (matches: typeof isDark, rgba: Uint8Array, pixel: number) =>
  matches(rgba[pixel * 4], rgba[pixel * 4 + 1], rgba[pixel * 4 + 2]);

/** The smallest box, in pixels, around what `matches` inside `area`. */
export function inkBox(
  { width, height, rgba }: Raster,
  area = { x: 0, y: 0, w: width, h: height },
  matches = isDark,
) {
  const { min, max } = Math;
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let y = area.y; y < area.y + area.h; y++) {
    for (let x = area.x; x < area.x + area.w; x++) {
      if (holds(matches, rgba, y * width + x)) {
        left = min(left, x);
        right = max(right, x);
        top = min(top, y);
        bottom = y;
      }
    }
  }
  return right < 0
    ? null
    : { x: left, y: top, w: right + 1 - left, h: bottom + 1 - top };
}

/** The length in inches of the footer's bar: the lowest long, level line. */
export function measureBar({ width, height, rgba, dpi }: RenderedPage) {
  for (let y = height - 1; y >= 0; y--) {
    for (let x = 0, run = 0; x < width; x++) {
      if (holds(isDark, rgba, y * width + x)) {
        run++;
      } else if (run > dpi / 2) {
        return run / dpi;
      } else {
        run = 0;
      }
    }
  }
  throw new Error('The page has no bar');
}
