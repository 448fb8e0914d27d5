import type { Sql } from "../../platform/types";
import type { Entitlement } from "../model";
import { selectOne, upsert } from "../statements";

export async function readEntitlement(sql: Sql): Promise<Entitlement> {
  const row = await selectOne<Omit<Entitlement, "active"> & { active: number }>(
    sql,
    `SELECT tier, active, expires_at AS expiresAt, free_used AS freeUsed,
       last_checked_at AS lastCheckedAt FROM entitlement`,
  );
  return { ...row, active: row.active === 1 };
}

export async function countFreeUse(sql: Sql, most: number): Promise<void> {
  await sql.execute("UPDATE entitlement SET free_used = free_used + 1 WHERE free_used < ?", [most]);
}

/** Call inside a transaction. */
export async function updateEntitlement(sql: Sql, change: Partial<Entitlement>): Promise<void> {
  const entitlement = { ...(await readEntitlement(sql)), ...change };
  await upsert(sql, "entitlement", [
    {
      id: 1,
      tier: entitlement.tier,
      active: Number(entitlement.active),
      expires_at: entitlement.expiresAt,
      free_used: entitlement.freeUsed,
      last_checked_at: entitlement.lastCheckedAt,
    },
  ]);
}
