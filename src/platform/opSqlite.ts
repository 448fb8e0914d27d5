import { openAsync } from "@op-engineering/op-sqlite";

import type { Sql, SqlRow } from "./types";

/** Holds what search and topic matching read in a library of 10,000 screenshots. The default is 2 MB. */
const CACHE_KIB = 32 * 1024;

/** `location` is an absolute folder on a phone. The browser keeps the file in its private storage. */
export async function openSqlite(location?: string): Promise<Sql> {
  const connection = await openAsync({ name: "library.sqlite", ...(location && { location }) });
  await connection.execute(`PRAGMA cache_size = -${CACHE_KIB}`);
  return {
    async execute(statement, params) {
      const { rows } = await connection.execute(statement, params?.length ? params : undefined);
      return rows as SqlRow[];
    },
  };
}
