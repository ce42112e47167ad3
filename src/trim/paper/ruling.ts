import type { Pace } from '@/tasks/pace';
import type { Grid } from '../scan';
import { highestOf, quantile } from '../statistics';
import { inSteps } from '../steps';
import {
  driftAt,
  findRules,
  HALF_WIDTH,
  type Direction,
  type Rule,
} from './rules';
import type { Sheet } from './sheet';

/** Fewer parallel lines than this were drawn on purpose. */
const MIN_RULES = 6;
/** Ruling is printed pale; a grid darker than this percentage is artwork. */
const MAX_RULE_CONTRAST = 60;
/** A pale line wider than this many cells is a line of writing. */
const MAX_RULE_CELLS = 3;
/** Even in perspective, a rule is within this slope of the next. Chance is not. */
const MAX_TURN = 0.015;
/** A rule varies along its length by up to this factor. Ink on it is darker. */
const UNEVENNESS = 1.5;
/** A stroke keeps this share of its contrast from one cell to the next. */
const STROKE_EVENNESS = 0.8;
/** What erasing leaves of a printed rule is under this percentage. */
export const RULED_STRENGTH = 13;

function isRuling(rules: Rule[]) {
  const printed = rules.filter(
    rule => rule.ends === 2 && rule.contrast <= MAX_RULE_CONTRAST,
  );
  const distinct = printed.filter(
    (rule, index) =>
      index === 0 || rule.across - printed[index - 1].across > HALF_WIDTH,
  );
  const turns = distinct
    .slice(1)
    .map((rule, before) => Math.abs(rule.slope - distinct[before].slope));
  return (
    distinct.length >= MIN_RULES &&
    quantile(turns, 0.5) <= MAX_TURN &&
    quantile(
      rules.map(rule => rule.width),
      0.5,
    ) <= MAX_RULE_CELLS
  );
}

/** Notes, for each cell along a rule, the most contrast that the rule explains. */
function cover(explained: Uint8Array, direction: Direction, rule: Rule) {
  const { start, length, breadth, alongStep, acrossStep } = direction;
  const most = Math.round(rule.contrast * UNEVENNESS);
  for (let along = 0; along < length; along++) {
    const middle = rule.across + driftAt(direction, rule.slope, along);
    for (let across = middle - 1; across <= middle + 1; across++) {
      const at = (start + along) * alongStep + across * acrossStep;
      if (across >= 0 && across < breadth && explained[at] < most) {
        explained[at] = most;
      }
    }
  }
}

/** Pencil is no darker than a rule, so a stroke keeps the cells where it meets one. */
async function spareStrokes(
  explained: Uint8Array,
  contrast: Uint8Array,
  { cols, rows }: Grid,
  pace: Pace,
) {
  const covered = explained.slice();
  const square = (radius: number) => {
    const steps = Array.from(
      { length: 2 * radius + 1 },
      (_, step) => step - radius,
    );
    return steps.flatMap(dy => steps.map(dx => dy * cols + dx));
  };
  const beside = square(1);
  const nearby = square(HALF_WIDTH);
  for (let y = HALF_WIDTH; y < rows - HALF_WIDTH; y++) {
    for (
      let at = y * cols + HALF_WIDTH, end = (y + 1) * cols - HALF_WIDTH;
      at < end;
      at++
    ) {
      if (contrast[at] > RULED_STRENGTH && covered[at] === 0) {
        const least =
          STROKE_EVENNESS * highestOf(beside, step => contrast[at + step]);
        // A darker stroke outlasts the erasing by itself.
        for (const step of least < MAX_RULE_CONTRAST ? nearby : []) {
          if (explained[at + step] > least) {
            explained[at + step] = least;
          }
        }
      }
    }
    await pace();
  }
}

/** Erases the printed lines of ruled and graph paper. False if there are none. */
export async function eraseRuling(
  contrast: Uint8Array,
  { cells, paper }: Sheet,
  pace: Pace,
) {
  const { cols, rows } = cells;
  const { x, y, w, h } = paper.rect;
  const directions: Direction[] = [
    { start: x, length: w, breadth: rows, alongStep: 1, acrossStep: cols },
    { start: y, length: h, breadth: cols, alongStep: cols, acrossStep: 1 },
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
  const explained = new Uint8Array(contrast.length);
  for (const { direction, rules } of found) {
    await inSteps(rules.length, pace, index =>
      cover(explained, direction, rules[index]),
    );
  }
  await spareStrokes(explained, contrast, cells, pace);
  await inSteps(rows, pace, row => {
    for (let at = row * cols, end = at + cols; at < end; at++) {
      if (contrast[at] <= explained[at]) {
        contrast[at] = 0;
      }
    }
  });
  return true;
}
