import type { Pace } from '@/tasks/pace';
import { gridLength } from '../scan';
import { quantile } from '../statistics';
import { SIDES, sideOf, type Outline, type Side } from './outline';
import { Ground, type Sheet } from './sheet';

/** A fold further in than this share divides two pages that are both wanted. */
const MAX_DEPTH_SHARE = 0.25;
/** The page darkens by at least this share as it curves into the fold. */
const MIN_DIP = 0.08;
/** The shade spreads over at least this share of the image; a line does not. */
const MIN_WIDTH_SHARE = 0.02;
/** The fold keeps within this share of the image of a straight line. */
const STRAIGHT_SHARE = 0.012;
const PROBES = 16;
/** The fold has to show along most of the side. */
const MIN_AGREEING = 12;

function runningHighs(values: number[]) {
  let high = 1;
  return values.map(value => (high = Math.max(high, value)));
}

/** Where a line of cells runs through a soft valley of shade, if it does. */
function findValley(
  { level, ground, outline }: Sheet,
  side: Side,
  line: number,
) {
  const { corner, along, inwards, limit } = sideOf(outline, side);
  const start = outline[side][line];
  const path = Array.from(
    { length: (MAX_DEPTH_SHARE + 2 * MIN_WIDTH_SHARE) * limit - start },
    (_, step) => corner + line * along + (start + step) * inwards,
  );
  const levels = path.map(at => level[at]);
  const before = runningHighs(levels);
  const after = runningHighs([...levels].reverse()).reverse();
  const dips = levels.map(
    (own, step) => 1 - own / Math.min(before[step], after[step]),
  );
  const deepest = Math.max(...dips);
  const bottom = dips.indexOf(deepest);
  const slope = path.filter(
    (at, step) =>
      ground[at] === Ground.Paper &&
      dips[step] > deepest / 5 &&
      dips[step] < deepest * 0.8,
  );
  return deepest >= MIN_DIP &&
    slope.length >= MIN_WIDTH_SHARE * gridLength(outline)
    ? [{ line, inset: start + bottom }]
    : [];
}

function findFold(sheet: Sheet, side: Side) {
  const { outline } = sheet;
  const { lines } = sideOf(outline, side);
  const valleys = Array.from({ length: PROBES }, (_, probe) =>
    findValley(sheet, side, Math.floor(((probe + 0.5) * lines) / PROBES)),
  ).flat();
  const half = valleys.length >> 1;
  const tilt = quantile(
    valleys.slice(0, half).map(({ line, inset }, index) => {
      const other = valleys[index + half];
      return (other.inset - inset) / (other.line - line);
    }),
    0.5,
  );
  const origin = quantile(
    valleys.map(({ line, inset }) => inset - tilt * line),
    0.5,
  );
  const slack = STRAIGHT_SHARE * gridLength(outline);
  const agreeing = valleys.filter(
    ({ line, inset }) => Math.abs(origin + tilt * line - inset) <= slack,
  );
  return agreeing.length >= MIN_AGREEING
    ? outline[side].map((inset, line) =>
        Math.max(inset, origin + tilt * line + slack),
      )
    : outline[side];
}

/** The outline of one page of an open book: it ends at the fold. */
export async function stopAtGutter(sheet: Sheet, pace: Pace): Promise<Outline> {
  const outline = { ...sheet.outline };
  for (const side of SIDES) {
    outline[side] = findFold(sheet, side);
    await pace();
  }
  return outline;
}
