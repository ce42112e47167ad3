/** The value that `share` of the values lie below, or 0 when there are none. */
export function quantile(values: ArrayLike<number>, share: number) {
  const sorted = new Float32Array(values).sort();
  return sorted[Math.floor(share * (sorted.length - 1))] ?? 0;
}

export const sumOf = <T>(items: T[], valueOf: (item: T) => number) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

export const highestOf = <T>(items: T[], valueOf: (item: T) => number) =>
  items.reduce((high, item) => Math.max(high, valueOf(item)), -Infinity);

export const lowestOf = <T>(items: T[], valueOf: (item: T) => number) =>
  -highestOf(items, item => -valueOf(item));
