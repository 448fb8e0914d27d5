import assert from "node:assert/strict";
import { test } from "node:test";

/** `open(t)` gives `{ organizer }`, whose model, if it has one, answers sensibly. */
export function organizerContract(open) {
  test("it proposes a title exactly when it says that it is available", async (t) => {
    const { organizer } = await open(t);
    const status = await organizer.status();
    const proposal = organizer.organize(
      "Lemon cake\nBake for 40 minutes",
      [],
      new AbortController().signal,
    );
    if (status === "available") {
      assert.deepEqual(await proposal, { title: "Lemon cake", existing: null });
    } else {
      await assert.rejects(proposal);
    }
  });

  test("an aborted question rejects", async (t) => {
    const { organizer } = await open(t);
    await assert.rejects(organizer.organize("Lemon cake", [], AbortSignal.abort()));
  });
}
