import type { Database } from "../db/database";
import type { Platform } from "../platform/types";

/** What every operation on the library takes first. */
export type Services = Platform & { db: Database };
