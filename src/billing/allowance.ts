import type { Entitlement } from "../db/model";
import { countFreeUse } from "../db/repositories/entitlement";
import type { Sql } from "../platform/types";

export const FREE_SCREENSHOTS = 10;
const GRACE = 7 * 24 * 60 * 60 * 1000;

export type Plan = "free" | "monthly" | "lifetime" | "grace" | "lapsed";

export function planOf({ tier, active, expiresAt }: Entitlement, now: number): Plan {
  if (tier === "free") return "free";
  if (!active) return "lapsed";
  if (expiresAt === null || now < expiresAt) return tier;
  // Still marked active past its end: the store has not been reached since.
  return now <= expiresAt + GRACE ? "grace" : "lapsed";
}

/** How many more screenshots may be organized: Infinity with an unlock. */
export function screenshotsLeft(entitlement: Entitlement, now: number): number {
  const plan = planOf(entitlement, now);
  if (plan === "free") return FREE_SCREENSHOTS - entitlement.freeUsed;
  return plan === "lapsed" ? 0 : Infinity;
}

/** Call in the transaction that stores the screenshot. */
export function chargeScreenshot(sql: Sql): Promise<void> {
  return countFreeUse(sql, FREE_SCREENSHOTS);
}
