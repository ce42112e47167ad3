import type { Pace } from '@/tasks/pace';
import type { PixelRect } from '@/tiling/rect';
import type { Grid } from '../scan';
import { quantile } from '../statistics';
import { inSteps, mapInSteps } from '../steps';

/** Lines are looked for where they cross this many probes across the sheet. */
const PROBES = 48;
/** A probe is this many cells wide, to catch a rule that fades in and out. */
const PROBE_CELLS = 4;
/** About 6°: more than anyone lays a page askew. */
const MAX_SLOPE = 0.1;
/** A printed rule has bare paper this many cells to each side of its middle. */
const HALF_WIDTH = 3;
/** A rule shows at this share of the probes; writing and fading hide the rest. */
const MIN_SEEN = 0.5;
/** It shows at this share more of them than the paper beside it, unlike hatching. */
const MIN_LEAD = 0.3;
/** A rule runs off the sheet, so it shows among this many probes at an end. */
const END_PROBES = 2;
/** Fewer parallel lines than this were drawn on purpose. */
const MIN_RULES = 6;
/** Ruling is printed pale; a grid darker than this percentage is artwork. */
const MAX_RULE_CONTRAST = 55;
/** A rule varies along its length by up to this factor. Ink on it is darker. */
const UNEVENNESS = 1.6;

/** One direction of lines. A cell is at `along * alongStep + across * acrossStep`. */
interface Direction {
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

interface Rule extends Line {
  contrast: number;
  /** How many of its two ends reach the sheet's edge. */
  ends: number;
}

interface Crossings {
  along: number;
  found: Map<number, number>;
  places: number[];
}

const driftAt = ({ length }: Direction, slope: number, along: number) =>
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
  return Array.from(best.values()).sort((a, b) => a.across - b.across);
}

async function findRules(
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
    return {
      across,
      slope,
      ends,
      contrast: quantile(seen.filter(Boolean), 0.5),
    };
  });
  return rules.filter(rule => rule.ends > 0);
}

function isRuling(rules: Rule[]) {
  const printed = rules.filter(
    rule => rule.ends === 2 && rule.contrast <= MAX_RULE_CONTRAST,
  );
  const distinct = printed.filter(
    (rule, index) =>
      index === 0 || rule.across - printed[index - 1].across > HALF_WIDTH,
  );
  return distinct.length >= MIN_RULES;
}

function erase(contrast: Uint8Array, direction: Direction, rule: Rule) {
  const { start, length, breadth, alongStep, acrossStep } = direction;
  const darkest = rule.contrast * UNEVENNESS;
  for (let along = 0; along < length; along++) {
    const middle = rule.across + driftAt(direction, rule.slope, along);
    for (let across = middle - 1; across <= middle + 1; across++) {
      const at = (start + along) * alongStep + across * acrossStep;
      if (across >= 0 && across < breadth && contrast[at] <= darkest) {
        contrast[at] = 0;
      }
    }
  }
}

/** Erases the printed lines of ruled and graph paper, and leaves the ink on them. */
export async function eraseRuling(
  contrast: Uint8Array,
  { cols, rows }: Grid,
  paper: PixelRect,
  pace: Pace,
) {
  const directions: Direction[] = [
    {
      start: paper.x,
      length: paper.w,
      breadth: rows,
      alongStep: 1,
      acrossStep: cols,
    },
    {
      start: paper.y,
      length: paper.h,
      breadth: cols,
      alongStep: cols,
      acrossStep: 1,
    },
  ];
  const found = [];
  for (const direction of directions) {
    found.push({
      direction,
      rules: await findRules(contrast, direction, pace),
    });
  }
  if (!found.some(({ rules }) => isRuling(rules))) {
    return false;
  }
  for (const { direction, rules } of found) {
    for (const rule of rules) {
      erase(contrast, direction, rule);
      await pace();
    }
  }
  return true;
}
