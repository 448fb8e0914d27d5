import type { Sql } from "../../platform/types";
import type { AppState } from "../model";
import { selectOne, upsert } from "../statements";

export function readAppState(sql: Sql): Promise<AppState> {
  return selectOne(
    sql,
    `SELECT last_scan_at AS lastScanAt, engine_version AS engineVersion,
       last_backup_at AS lastBackupAt FROM app_state`,
  );
}

/** Call inside a transaction. */
export async function updateAppState(sql: Sql, change: Partial<AppState>): Promise<void> {
  const state = { ...(await readAppState(sql)), ...change };
  await upsert(sql, "app_state", [
    {
      id: 1,
      last_scan_at: state.lastScanAt,
      engine_version: state.engineVersion,
      last_backup_at: state.lastBackupAt,
    },
  ]);
}
