import { AlreadyOpenError } from "../alreadyOpen";

// After a reload, the previous page needs a moment to let go.
const HANDOVER_MS = 2000;

let held = false;

/** SQLite's browser storage serves one tab, so this tab takes a lock for as long as it lives. */
export function claimTab(): Promise<void> {
  if (held) return Promise.resolve();
  return new Promise((resolve, reject) => {
    navigator.locks
      .request("library", { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
        held = true;
        resolve();
        return new Promise(() => {});
      })
      .catch(() => reject(new AlreadyOpenError()));
  });
}
