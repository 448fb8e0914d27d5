import { exclusively } from "../library/exclusively";
import type { Services } from "../library/services";
import { ArchiveError } from "./errors";

export interface ArchiveOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Counts work as done. Rejects once the job is cancelled. */
export type Advance = (amount: number) => Promise<void>;

const BUSY_MS = 80;

export function trackProgress(total: number, { signal, onProgress }: ArchiveOptions): Advance {
  let done = 0;
  let busySince = -Infinity;
  return async (amount) => {
    done += amount;
    if (performance.now() - busySince >= BUSY_MS || done === total) {
      onProgress?.(total === 0 ? 1 : Math.min(done / total, 1));
      // A phone's file calls never yield, so without this nothing is drawn and Cancel is not heard.
      await new Promise((resolve) => setTimeout(resolve, 0));
      busySince = performance.now();
    }
    if (signal?.aborted) throw new ArchiveError("cancelled");
  };
}

/** Waits for any run or rebuild to end first. Cancelling does not have to wait with it. */
export function runAlone<T>(
  services: Services,
  { signal }: ArchiveOptions,
  job: () => Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = (): void => reject(new ArchiveError("cancelled"));
    signal?.addEventListener("abort", cancel);
    exclusively(services, async () => {
      signal?.removeEventListener("abort", cancel);
      if (signal?.aborted) throw new ArchiveError("cancelled");
      return job();
    }).then(resolve, reject);
  });
}
