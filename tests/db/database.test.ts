import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";

import { openDatabase } from "../../src/db/database";
import { NewerDatabaseError } from "../../src/db/migrations/migrate";
import { readAppState, updateAppState } from "../../src/db/repositories/appState";
import { saveSources } from "../../src/db/repositories/documentSources";
import { StorageError } from "../../src/db/storageError";
import { openMemorySql } from "../../src/platform/node/sql";

const open = async () => openDatabase(await openMemorySql());

test("a reopened database holds what was stored", async () => {
  const sql = await openMemorySql();
  const db = await openDatabase(sql);
  await db.transaction((tx) => updateAppState(tx, { lastScanAt: 1_790_000_000_123 }));

  const reopened = await openDatabase(await openMemorySql(sql.serialize()));
  assert.equal((await readAppState(reopened)).lastScanAt, 1_790_000_000_123);
});

test("a database from a later release is refused and left as it is", async () => {
  const sql = await openMemorySql();
  await openDatabase(sql);
  await sql.execute("PRAGMA user_version = 999");
  const before = sql.serialize();

  await assert.rejects(openDatabase(sql), NewerDatabaseError);
  assert.deepEqual(sql.serialize(), before);
});

test("a migration that fails leaves nothing behind, and runs again at the next launch", async () => {
  const sql = await openMemorySql();
  let statements = 0;
  const failing = {
    execute: (statement, params) =>
      (statements += 1) === 9 ? Promise.reject(new Error("I/O")) : sql.execute(statement, params),
  };
  await assert.rejects(openDatabase(failing), StorageError);
  assert.deepEqual(await sql.execute("SELECT name FROM sqlite_schema"), []);
  assert.equal((await readAppState(await openDatabase(sql))).lastScanAt, null);
});

test("a row cannot point at something that is not there", async () => {
  const db = await open();
  const source = { documentId: "none", screenshotId: "none" };
  await assert.rejects(saveSources(db, [source]), /FOREIGN KEY/);
});

test("a reader never sees a transaction that is later rolled back", async () => {
  const db = await open();
  const failing = db.transaction(async (sql) => {
    await updateAppState(sql, { lastBackupAt: 1 });
    await setImmediate();
    throw new Error("changed my mind");
  });
  const refused = assert.rejects(failing, /changed my mind/);
  await setImmediate();

  assert.equal((await readAppState(db)).lastBackupAt, null);
  await refused;
});

test("transactions started together do not lose each other's writes", async () => {
  const db = await open();
  const increment = () =>
    db.transaction(async (sql) => {
      const { engineVersion } = await readAppState(sql);
      await setImmediate();
      await updateAppState(sql, { engineVersion: engineVersion + 1 });
    });
  await Promise.all(Array.from({ length: 20 }, increment));
  assert.equal((await readAppState(db)).engineVersion, 20);
});

test("listeners hear of commits, and not of reads or rollbacks", async () => {
  const db = await open();
  let heard = 0;
  const stop = db.onCommit(() => (heard += 1));

  await db.read(readAppState);
  await assert.rejects(db.transaction(() => Promise.reject(new Error("no"))));
  assert.equal(heard, 0);
  await db.transaction((sql) => updateAppState(sql, { lastBackupAt: 1 }));
  assert.equal(heard, 1);
  stop();
  await db.transaction((sql) => updateAppState(sql, { lastBackupAt: 2 }));
  assert.equal(heard, 1);
});
