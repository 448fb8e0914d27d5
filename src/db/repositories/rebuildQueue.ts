// The screenshots that a rebuild has yet to read again, kept so that it can resume.

import type { Sql } from "../../platform/types";
import { select, upsert } from "../statements";

/** Oldest first. Those without text come last, once all the topics they might join are indexed. */
export async function queueAllRecognized(sql: Sql): Promise<void> {
  await sql.execute("DELETE FROM rebuild_queue");
  await sql.execute(
    `INSERT INTO rebuild_queue (screenshot_id)
     SELECT id FROM screenshots WHERE id IN (SELECT screenshot_id FROM recognitions)
     ORDER BY status = 'noText', captured_at, file_name, id`,
  );
}

export function queueForRebuild(sql: Sql, screenshotIds: string[]): Promise<void> {
  return upsert(
    sql,
    "rebuild_queue",
    screenshotIds.map((id) => ({ screenshot_id: id })),
  );
}

export async function queuedForRebuild(sql: Sql): Promise<string[]> {
  const statement = "SELECT screenshot_id AS id FROM rebuild_queue ORDER BY position";
  return (await select<{ id: string }>(sql, statement)).map((row) => row.id);
}

export async function removeFromRebuild(sql: Sql, screenshotId: string): Promise<void> {
  await sql.execute("DELETE FROM rebuild_queue WHERE screenshot_id = ?", [screenshotId]);
}
