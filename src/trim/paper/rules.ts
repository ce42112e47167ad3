import type { Pace } from '@/tasks/pace';
import { quantile } from '../statistics';
import { inSteps, mapInSteps } from '../steps';

/** Lines are looked for where they cross this many probes across the sheet. */
const PROBES = 48;
/** A probe is this many cells wide, to catch a rule that fades in and out. */
const PROBE_CELLS = 4;
/** About 6°: more than anyone lays a page askew. */
const MAX_SLOPE = 0.1;
/** A printed rule has bare paper this many cells to each side of its middle. */
export const HALF_WIDTH = 3;
/** A rule shows at this share of the probes; writing and fading hide the rest. */
const MIN_SEEN = 0.5;
/** It shows at this share more of them than the paper beside it, unlike hatching. */
const MIN_LEAD = 0.3;
/** It has at least this share of the votes of any line close by. */
const RIVAL_SHARE = 0.75;
/** Where a line is this many times as dark as its median, ink lies on it. */
const INKED_FACTOR = 2;
/** A rule runs off the sheet, so it shows among this many probes at an end. */
const END_PROBES = 2;

/** One direction of lines. A cell is at `along * alongStep + across * acrossStep`. */
export interface Direction {
  start: number;
  length: number;
  breadth: number;
  alongStep: number;
  acrossStep: number;
}

interface Line {
  /** Where it crosses the middle of the sheet. */
  across: number;
  slope: number;
}

/** A thin straight line that runs off the sheet. */
export interface Rule extends Line {
  /** The upper quartile along it, in percent. */
  contrast: number;
  /** How many of its two ends reach the sheet's edge. */
  ends: number;
  /** The median number of marked cells across it. */
  width: number;
}

interface Crossings {
  along: number;
  found: Map<number, number>;
  places: number[];
}

export const driftAt = ({ length }: Direction, slope: number, along: number) =>
  Math.round(slope * (along - length / 2));

/** Where thin lines cross a probe, give or take a cell, and their contrast. */
function findCrossings(
  contrast: Uint8Array,
  direction: Direction,
  probe: number,
): Crossings {
  const { start, breadth, alongStep, acrossStep } = direction;
  const along = Math.floor(((probe + 0.5) * direction.length) / PROBES);
  const side = HALF_WIDTH * acrossStep;
  const found = new Map<number, number>();
  for (let offset = -PROBE_CELLS / 2; offset < PROBE_CELLS / 2; offset++) {
    let at = (start + along + offset) * alongStep + side;
    for (
      let across = HALF_WIDTH;
      across < breadth - HALF_WIDTH;
      across++, at += acrossStep
    ) {
      const own = contrast[at];
      if (
        own > 0 &&
        own >= 2 * Math.max(contrast[at - side], contrast[at + side])
      ) {
        for (let near = across - 1; near <= across + 1; near++) {
          found.set(near, Math.max(own, found.get(near) ?? 0));
        }
      }
    }
  }
  return { along, found, places: Array.from(found.keys()) };
}

/** How many probes see a line of this slope, for each place across the sheet. */
function countVotes(probes: Crossings[], direction: Direction, slope: number) {
  const { breadth } = direction;
  const votes = new Uint8Array(breadth);
  for (const { along, places } of probes) {
    const drift = driftAt(direction, slope, along);
    for (let index = 0; index < places.length; index++) {
      const across = places[index] - drift;
      if (across >= 0 && across < breadth) {
        votes[across]++;
      }
    }
  }
  return votes;
}

/** Straight lines through many crossings, in order (a Hough transform). */
async function findLines(
  probes: Crossings[],
  direction: Direction,
  pace: Pace,
) {
  const best = new Map<number, Line & { count: number }>();
  // Each tilt moves a line's ends by one more cell.
  const tilts = Math.ceil((MAX_SLOPE * direction.length) / 2);
  for (let tilt = -tilts; tilt <= tilts; tilt++) {
    const slope = (2 * tilt) / direction.length;
    const votes = countVotes(probes, direction, slope);
    votes.forEach((count, across) => {
      if (
        count >= MIN_SEEN * PROBES &&
        count > (best.get(across)?.count ?? 0)
      ) {
        const beside = Math.min(
          votes[across - HALF_WIDTH - 1] ?? 0,
          votes[across + HALF_WIDTH + 1] ?? 0,
        );
        if (count - beside >= MIN_LEAD * PROBES) {
          best.set(across, { across, slope, count });
        }
      }
    });
    await pace();
  }
  // A line that slants from one rule to the next also gathers votes, but fewer.
  const lines = Array.from(best.values()).sort((a, b) => a.across - b.across);
  const rivals = Array.from(
    { length: 4 * HALF_WIDTH + 1 },
    (_, step) => step - 2 * HALF_WIDTH,
  );
  return lines.filter(({ across, count }) =>
    rivals.every(
      step => count >= RIVAL_SHARE * (best.get(across + step)?.count ?? 0),
    ),
  );
}

function widthOf(
  line: Line,
  probes: Crossings[],
  contrast: Uint8Array,
  direction: Direction,
) {
  const { start, alongStep, acrossStep } = direction;
  const widths = probes.map(({ along }) => {
    const middle = line.across + driftAt(direction, line.slope, along);
    let marked = 0;
    for (let step = -HALF_WIDTH; step <= HALF_WIDTH; step++) {
      marked +=
        contrast[(start + along) * alongStep + (middle + step) * acrossStep] > 0
          ? 1
          : 0;
    }
    return marked;
  });
  return quantile(widths.filter(Boolean), 0.5);
}

export async function findRules(
  contrast: Uint8Array,
  direction: Direction,
  pace: Pace,
): Promise<Rule[]> {
  const probes: Crossings[] = [];
  await inSteps(PROBES, pace, probe => {
    probes.push(findCrossings(contrast, direction, probe));
  });
  const lines = await findLines(probes, direction, pace);
  const rules = await mapInSteps(lines, pace, ({ across, slope }) => {
    const seen = probes.map(
      ({ along, found }) =>
        found.get(across + driftAt(direction, slope, along)) ?? 0,
    );
    const ends = [seen.slice(0, END_PROBES), seen.slice(-END_PROBES)].filter(
      end => end.some(Boolean),
    ).length;
    const inked = INKED_FACTOR * quantile(seen.filter(Boolean), 0.5);
    const bare = seen.filter(own => own > 0 && own <= inked);
    const width = widthOf({ across, slope }, probes, contrast, direction);
    return { across, slope, ends, width, contrast: quantile(bare, 0.75) };
  });
  return rules.filter(rule => rule.ends > 0);
}
