import type { Sql, SqlRow, SqlValue } from "../platform/types";

/** Follows `IN`, and takes one parameter: a list as JSON, however long. */
export const JSON_LIST = "(SELECT value FROM json_each(?))";

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

/** Runs a query whose columns the caller vouches for. */
export async function select<Row>(
  sql: Sql,
  statement: string,
  params: SqlValue[] = [],
): Promise<Row[]> {
  return (await sql.execute(statement, params)) as Row[];
}

/** For a query that always gives one row, such as a count. */
export async function selectOne<Row>(
  sql: Sql,
  statement: string,
  params: SqlValue[] = [],
): Promise<Row> {
  return (await sql.execute(statement, params))[0] as Row;
}

/** Inserts rows that share their columns, key first, and updates those that are already there. */
export async function upsert(sql: Sql, table: string, rows: SqlRow[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => "?").join(",")})`;
  // Assigning to the key would make SQLite check every row that refers to it.
  const updates = columns.slice(1).map((column) => `${column} = excluded.${column}`);
  const onConflict = updates.length > 0 ? `DO UPDATE SET ${updates.join(",")}` : "DO NOTHING";
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(start, start + ROWS_PER_STATEMENT);
    await sql.execute(
      `INSERT INTO ${table} (${columns.join(",")}) VALUES ${chunk.map(() => placeholders).join(",")}
       ON CONFLICT ${onConflict}`,
      chunk.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}
