import pLimit from "p-limit";
import { create } from "zustand";

import type { JobOptions, Progress } from "../batch/types";

export interface Job extends Progress {
  kind: "working" | "rebuilding" | "stopping";
}

/** The run or rebuild that is going on, if any. */
export const useJob = create<{ job: Job | null }>(() => ({ job: null }));

const inTurn = pLimit(1);
let current: AbortController | null = null;

/** A `quiet` job shows nothing until it finds work to do. */
export function runJob<T>(
  kind: "working" | "rebuilding",
  work: (options: JobOptions) => Promise<T>,
  { quiet = false } = {},
): Promise<T> {
  return inTurn(async () => {
    current = new AbortController();
    const { signal } = current;
    const onProgress = (progress: Progress): void =>
      useJob.setState({ job: { ...progress, kind: signal.aborted ? "stopping" : kind } });
    if (!quiet) onProgress({ done: 0, total: 0 });
    try {
      return await work({ signal, onProgress });
    } finally {
      current = null;
      useJob.setState({ job: null });
    }
  });
}

export function stopJob(): void {
  current?.abort();
  useJob.setState(({ job }) => ({ job: job && { ...job, kind: "stopping" } }));
}
