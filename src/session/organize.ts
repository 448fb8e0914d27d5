import { create } from "zustand";

import { clearQueue, startRun } from "../batch/startRun";
import type { JobOptions, RunResult, RunScope } from "../batch/types";
import { runJob, stopJob, useJob } from "./jobs";
import type { Session } from "./openSession";
import { promptWith } from "./prompts";

/** The last run's result, until the user dismisses it or starts another. */
export const useRunResult = create<{ result: RunResult | null }>(() => ({ result: null }));

let clearing: Promise<unknown> | undefined;

export function dismissRunResult(): void {
  useRunResult.setState({ result: null });
}

/** Runs a batch with live progress, then reports it and opens what its outcome calls for. */
export async function organize(session: Session, scope: RunScope): Promise<void> {
  const asked = scope !== "new";
  let foundWork = false;

  async function run({ signal, onProgress }: JobOptions): Promise<RunResult> {
    if (asked) dismissRunResult();
    await session.billing.getEntitlement();
    return startRun(session, scope, {
      signal,
      onProgress(progress) {
        foundWork = true;
        onProgress?.(progress);
      },
    });
  }

  const result = await runJob("working", run, { quiet: !asked });
  // Someone who reads "Stopped" may close the app at once, so it must be true by then.
  await clearing;
  if (!asked && !foundWork) return;
  useRunResult.setState({ result });
  if (result.outcome === "allowanceSpent") promptWith("/paywall");
  if (result.outcome === "noAccess") promptWith("/permission");
}

/** The Stop button. Unlike a pause in the background, it leaves no run to resume by itself. */
export async function stopForGood(session: Session): Promise<void> {
  const organizing = useJob.getState().job?.kind === "working";
  stopJob();
  if (!organizing) return;
  const cleared = clearQueue(session);
  clearing = Promise.allSettled([cleared]);
  await cleared;
}
