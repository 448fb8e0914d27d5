// The figures that Settings, Cleanup and the Library's header show.

import { type Plan, planOf, screenshotsLeft } from "../billing/allowance";
import type { Screenshot } from "../db/model";
import { readAppState } from "../db/repositories/appState";
import { readEntitlement } from "../db/repositories/entitlement";
import {
  countWithStatus,
  screenshotsWithStatus,
  totalOfCopies,
} from "../db/repositories/screenshots";
import type { Services } from "./services";

export interface Allowance {
  plan: Plan;
  /** Infinity with an unlock. */
  left: number;
  expiresAt: number | null;
}

export async function readAllowance({ db, system }: Services): Promise<Allowance> {
  const entitlement = await readEntitlement(db);
  return {
    plan: planOf(entitlement, system.now()),
    left: screenshotsLeft(entitlement, system.now()),
    expiresAt: entitlement.expiresAt,
  };
}

export function countWaiting({ db }: Services): Promise<number> {
  return countWithStatus(db, "pending", "processing");
}

export function failedScreenshots({ db }: Services): Promise<Screenshot[]> {
  return screenshotsWithStatus(db, "failed");
}

/** The image copies, and the bytes that they take. */
export function storageUsed({ db }: Services): Promise<{ count: number; bytes: number }> {
  return totalOfCopies(db);
}

export async function lastBackupAt({ db }: Services): Promise<number | null> {
  return (await readAppState(db)).lastBackupAt;
}
