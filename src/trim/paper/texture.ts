import type { Pace } from '@/tasks/pace';
import { intersectRects, type PixelRect } from '@/tiling/rect';
import { growRect, scaleRect } from '../rects';
import { sampleCells } from '../regions';
import { INK_TONE, type Cells } from '../scan';
import { inSteps } from '../steps';
import { SIDES, sideOf } from './outline';
import type { Sheet } from './sheet';
import { lumaOf, type TonedCells } from './tones';

/** A prime, so that the samples do not line up in columns. */
const CANVAS_STRIDE = 13;
/** With less blank canvas than this share, the image may be a padded scan. */
const MIN_BLANK_SHARE = 0.1;
/** On a digital canvas nearly every blank cell matches the next exactly. */
const MIN_MATCHING_SHARE = 0.9;

/** Enough to measure a share of a few percent, and the fewest that will do. */
const GRAIN_SAMPLES = 1500;
const MIN_MARGIN_SAMPLES = 60;
/** JPEG flattens grain within blocks of this width, so samples lie a block apart. */
const JPEG_BLOCK_PX = 8;
/** A cell darker than this share of the paper's level has a stroke in it. */
export const BARE_SHARE = 0.88;
/** Rounding the channels moves the luma by less than this. */
const MIN_BUMP = 0.75;
/** Real paper is bumpy at over half its samples, and a gradient at next to none. */
const MIN_BUMPY_SHARE = 0.04;
/** A white this even was drawn, or was bleached by a scanner. */
const MIN_EVEN_WHITE_SHARE = 0.6;

/** A lid's shadow is no wider than this many cells, and fades over this many. */
const SHADOW_CELLS = 24;
const FADE_CELLS = 3;
/** Fading gains this many tones a cell, which ringing does not keep up. */
const FADE_TONES = 5;

/** A quick test that spares most clean art the search for paper. */
export function hasCleanCanvas({ inkSum, colour }: Cells) {
  let blank = 0;
  let matching = 0;
  for (let at = 1; at < colour.length; at += CANVAS_STRIDE) {
    if (inkSum[at] === 0 && inkSum[at - 1] === 0) {
      blank++;
      matching += colour[at] === colour[at - 1] ? 1 : 0;
    }
  }
  return (
    blank * CANVAS_STRIDE >= MIN_BLANK_SHARE * colour.length &&
    matching >= MIN_MATCHING_SHARE * blank
  );
}

/**
 * Tells real paper from a background that a computer filled in, by the margins
 * around `artwork`: closer in, JPEG ringing would pass for grain.
 */
export async function textureOf(
  { cells, paper, level }: Sheet,
  artwork: PixelRect,
  pace: Pace,
) {
  const { colour, darkest, inkSum, cols, size } = cells;
  const apart = Math.ceil(JPEG_BLOCK_PX / size);
  const steps = [apart, apart * cols];
  const around = steps.flatMap(step => [-step, 0, step]);
  function isBump(at: number, step: number) {
    const before = lumaOf(colour[at]) - lumaOf(colour[at - step]);
    const after = lumaOf(colour[at]) - lumaOf(colour[at + step]);
    return (
      Math.min(before, after) > MIN_BUMP || Math.max(before, after) < -MIN_BUMP
    );
  }
  const ringing = growRect(artwork, 2 * JPEG_BLOCK_PX);
  const anywhere = sampleCells(paper, cells, GRAIN_SAMPLES);
  const inMargins = anywhere.filter(
    at =>
      !intersectRects(
        ringing,
        scaleRect({ x: at % cols, y: Math.floor(at / cols), w: 1, h: 1 }, size),
      ),
  );
  const samples = inMargins.length >= MIN_MARGIN_SAMPLES ? inMargins : anywhere;
  let bare = 0;
  let bumpy = 0;
  let evenWhite = 0;
  await inSteps(samples.length, pace, index => {
    const at = samples[index];
    if (around.every(step => darkest[at + step] > BARE_SHARE * level[at])) {
      bare++;
      bumpy += Number(steps.some(step => isBump(at, step)));
      evenWhite += Number(
        inkSum[at] === 0 &&
          steps.every(step => colour[at + step] === colour[at]),
      );
    }
  });
  if (evenWhite > MIN_EVEN_WHITE_SHARE * bare) {
    return 'evenWhite';
  }
  return bumpy > MIN_BUMPY_SHARE * bare ? 'grainy' : 'flat';
}

/** Whether a side of white paper fades to dark, as no drawn border does. */
export function hasLidShadow(cells: TonedCells) {
  return SIDES.some(side => {
    const { corner, along, inwards, lines } = sideOf(cells, side);
    return [0.25, 0.5, 0.75].every(share => {
      const start = corner + Math.floor(share * lines) * along;
      const tones = Array.from(
        { length: SHADOW_CELLS },
        (_, inset) => cells.darkest[start + inset * inwards],
      );
      const end = tones.findIndex(tone => tone >= INK_TONE);
      const fading = tones.filter(
        (tone, inset) => inset < end && tones[inset + 1] - tone >= FADE_TONES,
      );
      return fading.length >= Math.max(FADE_CELLS, end / 2);
    });
  });
}
