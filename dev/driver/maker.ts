import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import type { Point } from '@/tiling/rect';

type Role = Parameters<Page['getByRole']>[0];
/** One finger's way across the screen. */
type Stroke = [from: Point, to: Point];

export const shifted = ({ x, y }: Point, dx: number, dy = 0) => ({
  x: x + dx,
  y: y + dy,
});

export async function centreOf(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Works the app in Chromium as a person would: by its labels, and by touch. */
export async function createMaker(page: Page) {
  const session = await page.context().newCDPSession(page);
  const named = (role: Role) => (name: string | RegExp) =>
    page.getByRole(role, { name, exact: true });
  const button = named('button');
  const field = named('textbox');
  const canvas = named('img')('Sheet layout');

  const touch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  const lift = () => touch('touchEnd', []);

  /** Moves the fingers and leaves them on the screen. */
  async function slide(strokes: Stroke[], steps = 12) {
    await touch(
      'touchStart',
      strokes.map(([from]) => from),
    );
    for (let step = 1; step <= steps; step++) {
      const part = step / steps;
      await touch(
        'touchMove',
        strokes.map(([from, to]) =>
          shifted(from, (to.x - from.x) * part, (to.y - from.y) * part),
        ),
      );
    }
  }

  async function chooseSource(source: 'From Files' | 'From Photos') {
    await button('New project').tap();
    await page.getByRole('dialog').getByRole('button', { name: source }).tap();
  }

  async function openChooser() {
    const chooser = page.waitForEvent('filechooser');
    await chooseSource('From Files');
    return chooser;
  }

  /** Picks a file by its path, or by its bytes and a name. */
  async function pickFile(file: string | Buffer, name = 'Rose.png') {
    await (
      await openChooser()
    ).setFiles(
      typeof file === 'string'
        ? file
        : { name, buffer: file, mimeType: 'application/octet-stream' },
    );
  }

  return {
    page,
    session,
    button,
    field,
    canvas,
    radio: named('radio'),
    toggle: named('switch'),
    slider: named('slider'),
    image: named('img'),
    text: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    card: (name: string) => button(new RegExp(`^${name} ?[\\d.]+ ×`)),
    readout: page.getByRole('status'),
    touch,
    slide,
    lift,
    chooseSource,
    openChooser,
    pickFile,

    drag: (...strokes: Stroke[]) => slide(strokes).then(lift),

    importFile: (file: string | Buffer, name?: string) =>
      pickFile(file, name).then(() => canvas.waitFor()),

    async type(label: string, text: string) {
      await field(label).tap();
      await field(label).selectText();
      await page.keyboard.type(text);
    },

    async exportPdf(startWith = 'Export PDF') {
      const downloading = page.waitForEvent('download');
      await button(startWith).tap();
      const download = await downloading;
      return {
        name: download.suggestedFilename(),
        bytes: await readFile(await download.path()),
      };
    },
  };
}

export type Maker = Awaited<ReturnType<typeof createMaker>>;
