import pLimit from "p-limit";
import { create } from "zustand";

import type { JobOptions, Progress } from "../batch/types";

export interface Job extends Progress {
  kind: "working" | "rebuilding" | "stopping";
}

/** The run or rebuild that is going on, if any. */
export const useJob = create<{ job: Job | null }>(() => ({ job: null }));

export interface JobControls extends Required<JobOptions> {
  /** Whether the user pressed Stop, as opposed to leaving the app. */
  stoppedForGood(): boolean;
}

const inTurn = pLimit(1);
let current: { controller: AbortController; forGood: boolean } | null = null;

/** A `quiet` job shows nothing until it finds work to do. */
export function runJob<T>(
  kind: "working" | "rebuilding",
  work: (controls: JobControls) => Promise<T>,
  { quiet = false } = {},
): Promise<T> {
  return inTurn(async () => {
    const own = { controller: new AbortController(), forGood: false };
    current = own;
    const { signal } = own.controller;
    const onProgress = (progress: Progress): void =>
      useJob.setState({ job: { ...progress, kind: signal.aborted ? "stopping" : kind } });
    if (!quiet) onProgress({ done: 0, total: 0 });
    try {
      return await work({ signal, onProgress, stoppedForGood: () => own.forGood });
    } finally {
      current = null;
      useJob.setState({ job: null });
    }
  });
}

/** For when the app goes to the background. A run resumes by itself on the return. */
export function pauseJob(): void {
  current?.controller.abort();
  useJob.setState(({ job }) => ({ job: job && { ...job, kind: "stopping" } }));
}

/** The Stop button. */
export function stopJobForGood(): void {
  if (current) current.forGood = true;
  pauseJob();
}
