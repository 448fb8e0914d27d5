export const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

export const mean = (values: readonly number[]): number => sum(values) / values.length;

/** The value below which `share` of the values lie. There must be at least one. */
export const quantile = (values: readonly number[], share: number): number =>
  new Float64Array(values).sort()[Math.trunc(share * (values.length - 1) + 0.5)]!;

export const median = (values: readonly number[]): number => quantile(values, 0.5);

/** The item with the highest score, and the first of equals. There must be at least one. */
export function best<Item>(items: readonly Item[], score: (item: Item) => number): Item {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))]!;
}
