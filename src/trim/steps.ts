import type { Pace } from '@/tasks/pace';

/** This many rows of cells take a few milliseconds without a JIT. */
const STEP = 24;

/** Visits 0 to `count - 1`, pausing between every few. */
export async function inSteps(
  count: number,
  pace: Pace,
  visit: (index: number) => void,
) {
  for (let index = 0; index < count; index++) {
    visit(index);
    if (index % STEP === STEP - 1) {
      await pace();
    }
  }
}

export async function mapInSteps<From, To>(
  items: From[],
  pace: Pace,
  convert: (item: From) => To,
) {
  const converted: To[] = [];
  await inSteps(items.length, pace, index => {
    converted.push(convert(items[index]));
  });
  return converted;
}
