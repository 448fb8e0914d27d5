import pLimit, { type LimitFunction } from "p-limit";

import type { Database } from "../db/database";
import type { Services } from "./services";

const queues = new WeakMap<Database, LimitFunction>();

/**
 * Runs long jobs one after another: a run, a rebuild, a backup, a restore.
 * Reads and edits go on meanwhile. A job must not start another.
 */
export function exclusively<T>({ db }: Services, job: () => Promise<T>): Promise<T> {
  const inTurn = queues.get(db) ?? pLimit(1);
  queues.set(db, inTurn);
  return inTurn(job);
}
