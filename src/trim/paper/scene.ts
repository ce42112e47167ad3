import type { Pace } from '@/tasks/pace';
import { inSteps } from '../steps';
import { depthInSheet, SIDES } from './outline';
import { Ground, type Sheet } from './sheet';
import { BARE_SHARE } from './texture';

/** The sheet is surveyed at every fourth cell each way. */
const STRIDE = 4;
/** Bare paper lines at least this share of a sheet's edge. */
const MIN_BARE_RIM = 0.75;
/** A sheet was the subject of the picture if it covers this share of it. */
const MIN_SHEET_SHARE = 0.15;
/** A sheet fills this share of its upright box lying askew, and lying straight. */
const ASKEW_SHARE = 0.6;
const STRAIGHT_SHARE = 0.85;
/** The brownest old page keeps this share in its lowest channel. */
const MIN_PALENESS = 0.5;
/** A surface that lines this share of a side of the image runs off that side. */
const OPEN_SIDE = 1 / 3;
/** This share of the image, all on one side, is land under a sky; less may be. */
const LAND_SHARE = 0.12;
const MAYBE_LAND_SHARE = 0.04;
/** Bluer or dimmer than this may be sky or wall as well as paper in shade. */
const SKY_BLUE = 0.06;
const WALL_BRIGHTNESS = 150;
/** The strokes of a drawing cover at least this share of its sheet. */
const MIN_STROKE_SHARE = 0.004;

/** Counts cells: the sheet's, those along its edge, and those drawn on. */
async function survey({ cells, outline, ground, level }: Sheet, pace: Pace) {
  const count = { sheet: 0, rim: 0, bareRim: 0, strokes: 0, fills: 0 };
  const weight = STRIDE ** 2;
  await inSteps(Math.ceil(cells.rows / STRIDE), pace, row => {
    const y = row * STRIDE;
    for (
      let x = 0, at = y * cells.cols;
      x < cells.cols;
      x += STRIDE, at += STRIDE
    ) {
      const depth = depthInSheet(outline, x, y);
      if (depth < 0) {
        continue;
      }
      count.sheet += weight;
      count.rim += depth < STRIDE ? weight : 0;
      if (ground[at] === Ground.Paper) {
        count.bareRim += depth < STRIDE ? weight : 0;
        count.strokes +=
          cells.darkest[at] < BARE_SHARE * level[at] ? weight : 0;
      } else {
        count.fills += weight;
      }
    }
  });
  return count;
}

/** Tells a sheet from a smooth part of a photograph, such as a sky or a wall. */
export async function looksLikePaper(sheet: Sheet, pace: Pace) {
  const { outline, paper } = sheet;
  const { cols, rows } = outline;
  const count = await survey(sheet, pace);
  const openSides = SIDES.map(side => outline[side]).filter(
    insets =>
      insets.filter(inset => inset === 0).length > OPEN_SIDE * insets.length,
  );
  const land = openSides.length >= 3 ? 1 - count.sheet / (cols * rows) : 0;
  const squareness = count.sheet / (paper.rect.w * paper.rect.h);
  const hasSheetShape =
    count.sheet >= MIN_SHEET_SHARE * cols * rows &&
    land <= LAND_SHARE &&
    depthInSheet(outline, cols >> 1, rows >> 1) >= 0 &&
    count.bareRim >= MIN_BARE_RIM * count.rim &&
    squareness >= ASKEW_SHARE;
  const [red, , blue] = paper.tint;
  const mayBeScenery =
    squareness < STRAIGHT_SHARE ||
    land > MAYBE_LAND_SHARE ||
    blue - red > SKY_BLUE ||
    paper.brightness < WALL_BRIGHTNESS;
  const hasLineWork =
    count.strokes >= Math.max(count.fills, MIN_STROKE_SHARE * count.sheet);
  return (
    hasSheetShape &&
    Math.min(...paper.tint) >= MIN_PALENESS &&
    (hasLineWork || !mayBeScenery)
  );
}
