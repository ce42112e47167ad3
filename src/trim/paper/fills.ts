import type { Pace } from '@/tasks/pace';
import { INK_TONE } from '../scan';
import { inSteps } from '../steps';
import { depthInSheet } from './outline';
import { Ground, type Sheet } from './sheet';
import { BARE_SHARE } from './texture';

/** The edge of a shadow changes by less than this percentage over two cells. */
const DRAWN_EDGE = 25;
/** A softer edge than this many cells wide does not part two surfaces. */
const SOFT_EDGE_CELLS = 8;
/** Creases and cockles darken paper by less than this percentage. */
const MIN_WASH = 7;
/** White paper lay flat in a scanner, where they stay under this. */
const MIN_WASH_ON_WHITE = 4;
/** Coloured light lowers one channel against another by less than this share… */
const MAX_CAST = 0.15;
/** …and age browns a page's edges by less than this one. */
const MAX_BROWNING = 0.45;
/** Anything too wide to be a stroke covers one of the cells this far apart. */
const SPACING = 4;
/** Each round drains around two more bends; shadows have few. */
const DRAIN_ROUNDS = 3;

/**
 * Reads the level as a landscape, floods it, and lets the water run off the
 * sheet. A shadow comes in from outside and so drains. A wash stays full.
 */
async function flood({ level, outline }: Sheet, minDepth: number, pace: Pace) {
  const across = Math.ceil(outline.cols / SPACING);
  const down = Math.ceil(outline.rows / SPACING);
  const floor = new Uint8Array(across * down);
  const water = new Uint8Array(floor.length);
  const inland: number[] = [];
  await inSteps(down, pace, y => {
    for (let x = 0, node = y * across; x < across; x++, node++) {
      floor[node] = level[(y * outline.cols + x) * SPACING];
      water[node] = floor[node];
      if (depthInSheet(outline, x * SPACING, y * SPACING) >= SPACING) {
        water[node] = 255;
        inland.push(node);
      }
    }
  });
  for (let sweep = 0; sweep < 2 * DRAIN_ROUNDS; sweep++) {
    const back = sweep % 2 ? 1 : -1;
    for (const node of inland) {
      const behind = node + back * across;
      if (water[node] > floor[node]) {
        const lowest = Math.min(
          water[node],
          water[node + back],
          water[behind - 1],
          water[behind],
          water[behind + 1],
        );
        water[node] = Math.max(floor[node], lowest);
      }
    }
    inland.reverse();
    await pace();
  }
  const isPool = (node: number) =>
    floor[node] <= water[node] * (1 - minDepth / 100);
  return inland.filter(isPool).map(node => ({
    cell:
      (Math.floor(node / across) * outline.cols + (node % across)) * SPACING,
    shore: water[node],
    atShore: ![-1, 1, -across, across].every(step => isPool(node + step)),
  }));
}

async function addWashes(contrast: Uint8Array, sheet: Sheet, pace: Pace) {
  const { cells, level, outline, paper } = sheet;
  const minDepth =
    paper.level / cells.gain >= INK_TONE ? MIN_WASH_ON_WHITE : MIN_WASH;
  const pools = await flood(sheet, minDepth, pace);

  await inSteps(pools.length, pace, index => {
    const { cell, shore, atShore } = pools[index];
    // A soft edge fades on beyond the last cell that is deep enough.
    const radius = atShore ? SPACING : SPACING / 2;
    for (let dy = -radius; dy <= radius; dy++) {
      const middle = cell + dy * outline.cols;
      for (let at = middle - radius; at <= middle + radius; at++) {
        const percent = 100 - (100 * level[at]) / shore;
        if (percent >= MIN_WASH / 2 && cells.inkSum[at] > 0) {
          contrast[at] = Math.max(contrast[at], percent + MIN_WASH - minDepth);
        }
      }
    }
  });
}

/** A wash that runs off the sheet drains like a shadow, but it has a colour. */
async function addColours(
  contrast: Uint8Array,
  { cells, level, paper }: Sheet,
  pace: Pace,
) {
  const { cols, rows, colour, darkest } = cells;
  const [paperRed, paperGreen, paperBlue] = paper.tint;
  function isColoured(at: number) {
    const red = (colour[at] & 255) / paperRed;
    const green = ((colour[at] >> 8) & 255) / paperGreen;
    const blue = (colour[at] >> 16) / paperBlue;
    const cast = 1 - Math.min(red, green, blue) / Math.max(red, green, blue);
    return (
      level[at] < paper.level &&
      cast > (red >= green && green >= blue ? MAX_BROWNING : MAX_CAST) &&
      darkest[at] >= BARE_SHARE * level[at]
    );
  }
  // The wash ends somewhere in the next square, which is not wholly coloured.
  function paintAround(x: number, y: number) {
    const from = Math.max(0, x - SPACING + 1);
    const to = Math.min(cols, x + 2 * SPACING - 1);
    for (
      let row = Math.max(0, y - SPACING + 1);
      row < y + 2 * SPACING - 1;
      row++
    ) {
      contrast.fill(DRAWN_EDGE, row * cols + from, row * cols + to);
    }
  }
  await inSteps(Math.floor(rows / SPACING), pace, row => {
    const last = SPACING - 1;
    for (
      let x = 0, at = row * SPACING * cols;
      x + last < cols;
      x += SPACING, at += SPACING
    ) {
      if (
        isColoured(at) &&
        isColoured(at + last) &&
        isColoured(at + last * cols) &&
        isColoured(at + last * cols + last)
      ) {
        paintAround(x, row * SPACING);
      }
    }
  });
}

/** Whether a cell is in a fill, or on the soft edge that leads to one. */
function leadsToFill(ground: Uint8Array, from: number, step: number) {
  let at = from;
  for (
    let left = SOFT_EDGE_CELLS;
    left > 0 && ground[at] === Ground.Unsure;
    left--
  ) {
    at += step;
  }
  return ground[at] === Ground.Fill;
}

/** Adds the artwork that is too wide to be a stroke. */
export async function addFills(contrast: Uint8Array, sheet: Sheet, pace: Pace) {
  const { ground, steps, outline } = sheet;
  const directions = [-1, 1, -outline.cols, outline.cols];
  const inFill = (at: number) =>
    directions.some(step => leadsToFill(ground, at, step));
  await inSteps(outline.rows, pace, y => {
    const { Paper } = Ground;
    for (let at = y * outline.cols, end = at + outline.cols; at < end; at++) {
      if (ground[at] !== Paper && (steps[at] >= DRAWN_EDGE || inFill(at))) {
        contrast[at] = Math.max(
          contrast[at],
          Math.min(steps[at], 100),
          DRAWN_EDGE,
        );
      }
    }
  });
  await addColours(contrast, sheet, pace);
  await addWashes(contrast, sheet, pace);
}
