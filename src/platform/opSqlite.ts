import { openAsync } from "@op-engineering/op-sqlite";

import type { Sql, SqlRow } from "./types";

/** `location` is an absolute folder on a phone. The browser keeps the file in its private storage. */
export async function openSqlite(location?: string): Promise<Sql> {
  const connection = await openAsync({ name: "library.sqlite", ...(location && { location }) });
  return {
    async execute(statement, params) {
      const { rows } = await connection.execute(statement, params?.length ? params : undefined);
      return rows as SqlRow[];
    },
  };
}
