import type { FailureCause } from "../db/model";
import type { RunOutcome } from "./types";

/** This screenshot cannot be organized. The run goes on. */
export class ScreenshotFailure extends Error {
  readonly failure: FailureCause;

  constructor(failure: FailureCause) {
    super(failure);
    this.failure = failure;
  }
}

/** The run cannot go on, through no fault of a screenshot. */
export class RunHalted extends Error {
  readonly outcome: RunOutcome;

  constructor(outcome: RunOutcome) {
    super(outcome);
    this.outcome = outcome;
  }
}
