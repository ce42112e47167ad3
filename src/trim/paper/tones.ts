import type { Pace } from '@/tasks/pace';
import type { Cells } from '../scan';
import { quantile } from '../statistics';
import { inSteps } from '../steps';

/** A prime that leaves about a thousand samples, not lined up in columns. */
const SAMPLE_STRIDE = 251;
/** Paper is among the lightest quarter of any picture of a sheet. */
const LIGHT_SHARE = 0.25;
/** A deeper tint than this factor corrects is not paper's. */
const MAX_GAIN = 2;

export interface TonedCells extends Cells {
  /** The tone of each cell's darkest pixel, with the paper's tint taken out. */
  darkest: Uint8Array;
  /** The factor by which that raised the paper's own tone. */
  gain: number;
}

const channelsOf = (colour: number) => [
  colour & 255,
  (colour >> 8) & 255,
  (colour >> 16) & 255,
];

/** The weights that JPEG itself uses. */
export const lumaOf = (colour: number) =>
  0.299 * (colour & 255) +
  0.587 * ((colour >> 8) & 255) +
  0.114 * ((colour >> 16) & 255);

/** The factor for each channel that makes the paper grey. */
function whiteBalance({ colour }: Cells) {
  const samples = Array.from(
    { length: Math.ceil(colour.length / SAMPLE_STRIDE) },
    (_, index) => colour[index * SAMPLE_STRIDE],
  );
  const light = Math.floor(quantile(samples.map(lumaOf), 1 - LIGHT_SHARE));
  const lightest = samples
    .filter(sample => lumaOf(sample) > light - 1)
    .map(channelsOf);
  const paper = [0, 1, 2].map(
    channel =>
      1 +
      quantile(
        lightest.map(rgb => rgb[channel]),
        0.5,
      ),
  );
  return paper.map(value => Math.min(MAX_GAIN, Math.max(...paper) / value));
}

/** Without the balance, blue pencil on cream paper would have the paper's tone. */
export async function toneCells(cells: Cells, pace: Pace): Promise<TonedCells> {
  const { cols, rows, colour, inkColour, inkSum } = cells;
  const gains = whiteBalance(cells);
  const darkest = new Uint8Array(colour.length);
  await inSteps(rows, pace, y => {
    const [forRed, forGreen, forBlue] = gains.map(gain =>
      Math.round(gain * 256),
    );
    for (let at = y * cols, end = at + cols; at < end; at++) {
      const pixel = inkSum[at] > 0 ? inkColour[at] : colour[at];
      const red = (pixel & 255) * forRed;
      const green = ((pixel >> 8) & 255) * forGreen;
      const blue = ((pixel >> 16) & 255) * forBlue;
      const lower = red < green ? red : green;
      darkest[at] = (blue < lower ? blue : lower) >> 8;
    }
  });
  return { ...cells, darkest, gain: Math.max(...gains) };
}
