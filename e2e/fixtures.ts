import { test as base, expect } from '@playwright/test';
import sharp from 'sharp';
import { createMaker } from '../dev/driver/maker';
import { inkBox, renderPdf, tapeTogether } from '../test/pdf';

export { expect };

export const DPI = 200;

/** Opens a fresh install. Any uncaught error or outside request fails the test. */
export const test = base.extend({
  async app({ page, baseURL }, run) {
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    page.on('request', request => {
      if (
        /^https?:/.test(request.url()) &&
        !request.url().startsWith(baseURL)
      ) {
        problems.push(request.url());
      }
    });
    await page.goto('/');
    const maker = await createMaker(page);
    await maker.button('New project').waitFor();
    await run(maker);
    expect(problems).toEqual([]);
  },
});

export const storedProjects = app =>
  app.page.evaluate(
    () => JSON.parse(localStorage.getItem('projects'))?.data ?? [],
  );

/** Calls the browser's stand-in for the document directory. */
export const onFiles = (app, method, path) =>
  app.page.evaluate(
    `import('/browser/files.ts').then(({ files }) => files.${method}('${path}'))`,
  );

export async function pixelsOf(locator) {
  const { data, info } = await sharp(await locator.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { rgba: data, width: info.width, height: info.height };
}

export const isRed = (r, g, b) => r > 200 && g < 60 && b < 60;
export const isGreen = (r, g, b) => g > 100 && r < 60 && b < 60;
export const isDark = (r, g, b) => r + g + b < 384;

/** The box around a picture's pixels of one colour, in units of `unit` pixels. */
export function boundsOf(picture, matches, unit = 1) {
  const box = inkBox(picture, undefined, matches);
  return (
    box && {
      x: box.x / unit,
      y: box.y / unit,
      w: box.w / unit,
      h: box.h / unit,
    }
  );
}

/** Where a colour is in a view, in the page's points, once it has stopped moving. */
export async function settledBounds(locator, matches) {
  let last;
  await expect(async () => {
    const before = last;
    last = boundsOf(await pixelsOf(locator), matches);
    expect(last).not.toBeNull();
    expect(last).toEqual(before);
  }).toPass({ intervals: [250], timeout: 30_000 });
  const { x, y } = await locator.boundingBox();
  return { ...last, x: x + last.x, y: y + last.y };
}

export const middleOf = ({ x, y, w, h }) => ({ x: x + w / 2, y: y + h / 2 });

export function expectNear(actual, expected, tolerance) {
  expect(
    Math.abs(actual - expected),
    `${actual} against ${expected}`,
  ).toBeLessThanOrEqual(tolerance);
}

/** Exports, renders the pages with PDFium, and tapes them together. */
export async function exportPoster(app, dpi = DPI) {
  const pages = await renderPdf((await app.exportPdf()).bytes, dpi);
  return { pages, poster: tapeTogether(pages) };
}
