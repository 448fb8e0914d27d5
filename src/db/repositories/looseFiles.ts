// Files that no screenshot may own: about to be written, or just given up. Only these are ever
// swept, so a file that the database knows nothing about is never deleted.

import type { Sql } from "../../platform/types";
import { JSON_LIST, select, upsert } from "../statements";

export function markLoose(sql: Sql, paths: string[]): Promise<void> {
  return upsert(
    sql,
    "loose_files",
    paths.map((path) => ({ path })),
  );
}

export async function unmarkLoose(sql: Sql, paths: string[]): Promise<void> {
  await sql.execute(`DELETE FROM loose_files WHERE path IN ${JSON_LIST}`, [JSON.stringify(paths)]);
}

export function looseFiles(sql: Sql): Promise<{ path: string; owned: number }[]> {
  return select(
    sql,
    `SELECT path,
       path IN (SELECT copy_path FROM screenshots WHERE copy_path IS NOT NULL) OR
       path IN (SELECT thumbnail_path FROM screenshots WHERE thumbnail_path IS NOT NULL) AS owned
     FROM loose_files`,
  );
}
