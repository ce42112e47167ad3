import type { Pace } from '@/tasks/pace';
import { containsRect } from '@/tiling/rect';
import { paintRegion, sampleCells } from '../regions';
import { inSteps } from '../steps';
import { levelUnderStrokes } from './level';
import { traceOutline, type Outline } from './outline';
import { findSurfaces, type Surface } from './surfaces';
import type { TonedCells } from './tones';

/** Paper photographed in a dim room is still this bright. */
const MIN_BRIGHTNESS = 80;
/** Even the margins of a crowded page cover this share of the image. */
const MIN_PAPER_SHARE = 0.06;
/** A smaller surface may be a glint or a scrap beside the sheet. */
const MIN_PART_SHARE = 0.015;
/** Light changes the tint by no more than this across one sheet. */
const SAME_TINT = 0.1;
/** Parts of a sheet that a thick line separates differ by less than this. */
const SAME_LEVEL = 0.1;
/** A hard shadow leaves at least this share of the light. */
const DEEPEST_SHADE = 0.5;
/** Shade holds ink when a few of this many cells are under this share of its level. */
const SHADE_SAMPLES = 4000;
const MIN_INKED_SAMPLES = 8;
const INKED_SHARE = 0.6;
/** A border at least this light is a mat or a margin, not a table. */
const MAT_LEVEL = 235;

/** What lies under a cell: paper, a fill of another colour, or neither. */
export const Ground = { Unsure: 0, Paper: 1, Fill: 2 } as const;

export interface Sheet {
  cells: TonedCells;
  /** The main stretch of bare paper. */
  paper: Surface;
  outline: Outline;
  /** For each cell: its `Ground`, its tone without strokes, its step in percent. */
  ground: Uint8Array;
  level: Uint8Array;
  steps: Uint8Array;
}

/** Light counts for far more than area: the table is often the larger. */
const likeness = ({ area, level }: Surface) => area * level ** 3;

const holdsInk = (surface: Surface, cells: TonedCells, level: Uint8Array) =>
  sampleCells(surface, cells, SHADE_SAMPLES).filter(
    at => cells.darkest[at] < INKED_SHARE * level[at],
  ).length >= MIN_INKED_SAMPLES;

function choosePaper(surfaces: Surface[], imageArea: number) {
  const [likeliest] = surfaces
    .filter(({ area }) => area >= MIN_PAPER_SHARE * imageArea)
    .sort((a, b) => likeness(b) - likeness(a));
  if (!likeliest || likeliest.brightness < MIN_BRIGHTNESS) {
    return null;
  }
  const mat = surfaces.find(
    ({ level, rect, area }) =>
      level >= Math.max(MAT_LEVEL, likeliest.level) &&
      area >= MIN_PART_SHARE * imageArea &&
      containsRect(rect, likeliest.rect),
  );
  return mat ?? likeliest;
}

function groundOf(
  surface: Surface,
  paper: Surface,
  cells: TonedCells,
  level: Uint8Array,
) {
  const light = surface.level / paper.level;
  const sameTint = surface.tint.every(
    (share, channel) => Math.abs(share - paper.tint[channel]) <= SAME_TINT,
  );
  if (!sameTint || light < DEEPEST_SHADE) {
    return Ground.Fill;
  }
  if (surface.area < MIN_PART_SHARE * level.length) {
    return Ground.Unsure;
  }
  return Math.abs(light - 1) <= SAME_LEVEL || holdsInk(surface, cells, level)
    ? Ground.Paper
    : Ground.Unsure;
}

/** The surface that is most like paper, and how far it reaches. */
export async function findSheet(
  cells: TonedCells,
  pace: Pace,
): Promise<Sheet | null> {
  const level = await levelUnderStrokes(cells, pace);
  const { steps, surfaces } = await findSurfaces(level, cells, pace);
  const paper = choosePaper(surfaces, level.length);
  if (!paper) {
    return null;
  }
  const ground = new Uint8Array(level.length);
  await inSteps(surfaces.length, pace, index => {
    const surface = surfaces[index];
    paintRegion(ground, cells, surface, groundOf(surface, paper, cells, level));
  });
  const outline = await traceOutline(ground, cells, pace);
  return { cells, paper, outline, ground, level, steps };
}
