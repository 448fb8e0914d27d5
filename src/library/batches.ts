/** What is held of files at one moment. */
const BYTES_AT_ONCE = 2e6;
export const FILES_AT_ONCE = 32;

/** Runs of values whose weights stay within the limit. A heavier value stands alone. */
export function inBatches<T>(
  values: T[],
  limit: number,
  weightOf: (value: T, position: number) => number = () => 1,
): T[][] {
  const batches: T[][] = [];
  let room = -1;
  values.forEach((value, position) => {
    const weight = weightOf(value, position);
    if (weight > room) {
      batches.push([]);
      room = limit;
    }
    batches.at(-1)!.push(value);
    room -= weight;
  });
  return batches;
}

/** Runs of files to handle together, since the browser takes its time over each, however small. */
export function inFileBatches<T>(values: T[], sizeOf: (value: T) => number): T[][] {
  return inBatches(values, BYTES_AT_ONCE, (value) =>
    Math.max(sizeOf(value), BYTES_AT_ONCE / FILES_AT_ONCE),
  );
}

/** Like `Promise.all`, but leaves nothing running when it rejects. */
export async function allEnded<T>(tasks: Promise<T>[]): Promise<T[]> {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}
