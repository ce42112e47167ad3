import { longSide } from '../rects';
import { gridLength, type Cells } from '../scan';
import { quantile, sumOf } from '../statistics';
import type { Blot } from './blots';
import type { Page } from './page';
import { RULED_STRENGTH } from './ruling';

/** Light pencil is over this percentage darker than paper; a stain is under it. */
const PENCIL_STRENGTH = 7;
/** Pen and print are over this percentage, even where they are thin. */
export const PEN_STRENGTH = 25;
/** A dot is as wide as any lens's blur plus this share: half a millimetre in all. */
const DOT_BLUR_PX = 2;
const DOT_SHARE = 1 / 800;
/** A fibre or a slip of the pencil is shorter than this share of the image. */
const STROKE_SHARE = 0.025;
/** Cells make a blot about this many longer than it is. */
const CELL_OVERSHOOT = 1.5;
/** Dust does not fall this many specks together. */
export const CROWD = 6;
/** Paper is flecked when most tiles of a grid this wide hold this many flecks. */
const FLECK_TILES = 6;
const FLECKS_PER_TILE = 3;
/** On flecked paper a mark has to be this many times as strong as the flecks. */
const FLECK_MARGIN = 2;
/** Over this share of the average ink, the "flecks" are the print of a faded page. */
const FADED_SHARE = 0.5;
/** A dot has a fleck's shape, so it needs this many times a stroke's strength… */
const DOT_MARGIN = 4;
/** …though never more than a full pen's, in percent. */
const FULL_STRENGTH = 70;
/** Flecks do not line up to this many times the shortest stroke. */
const LONG_STROKE = 4;

export interface Rated extends Blot {
  /** 1 on the line between dirt and artwork, 2 at twice the size and strength. */
  merit: number;
  /** Its strength, as a multiple of the least that artwork has on this paper. */
  clarity: number;
}

const meanByArea = <T extends Blot>(blots: T[], valueOf: (blot: T) => number) =>
  sumOf(blots, blot => valueOf(blot) * blot.area) /
  sumOf(blots, blot => blot.area);

/** The strength of the foxing or fibres that run through the whole paper. */
function fleckStrength(blots: Blot[], { cols, rows }: Cells) {
  const tiles = Array.from({ length: FLECK_TILES ** 2 }, (): number[] => []);
  for (const { rect, strength } of blots) {
    if (strength < PEN_STRENGTH) {
      const row = Math.floor((rect.y * FLECK_TILES) / rows);
      tiles[row * FLECK_TILES + Math.floor((rect.x * FLECK_TILES) / cols)].push(
        strength,
      );
    }
  }
  return quantile(
    tiles.map(flecks =>
      flecks.length < FLECKS_PER_TILE ? 0 : quantile(flecks, 0.75),
    ),
    0.33,
  );
}

/** Gives a function that rates a blot as a dot or as a stroke, whichever suits it. */
export function raterFor(blots: Blot[], { cells, ruled }: Page) {
  const length = gridLength(cells);
  const dotWidth = DOT_BLUR_PX + DOT_SHARE * length * cells.size;
  const faintest = Math.max(
    ruled ? RULED_STRENGTH : PENCIL_STRENGTH,
    Math.min(
      FLECK_MARGIN * fleckStrength(blots, cells),
      FADED_SHARE * meanByArea(blots, blot => blot.strength),
    ),
  );
  return (blot: Blot): Rated => {
    const { strength, mass, rect } = blot;
    const extent =
      Math.max(0, longSide(rect) - CELL_OVERSHOOT) / (STROKE_SHARE * length);
    const clarity =
      strength /
      (extent >= LONG_STROKE ? (PENCIL_STRENGTH + faintest) / 2 : faintest);
    const inkiness = strength / Math.min(DOT_MARGIN * faintest, FULL_STRENGTH);
    const asDot = Math.min(
      (Math.sqrt(mass) / dotWidth) * Math.min(1, inkiness),
      clarity,
    );
    const asStroke = Math.min(extent * Math.max(1, inkiness), clarity);
    return { ...blot, merit: Math.max(asDot, asStroke), clarity };
  };
}

/** How much a blot adds to a crowd, from 0 to 1. */
export const presenceOf = ({ merit }: Rated) => Math.min(1, 2 * merit);

/** The merit of small blots taken together: stipple, dashes, small print. */
export const crowdMerit = (group: Rated[]) =>
  Math.min(
    sumOf(group, presenceOf) / CROWD,
    meanByArea(group, blot => blot.clarity),
  );
