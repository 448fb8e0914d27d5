import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";

import { startRun } from "../../src/batch/startRun";
import { failedScreenshots } from "../../src/library/overview";
import { allViews } from "../support/testLibrary";
import { createTestServices, relaunch } from "../support/testServices";
import { addUnrelated, assertFilesMatchScreenshots, freeUsed, statuses, times } from "./support";

const failures = async (services) => (await failedScreenshots(services)).map((s) => s.failure);

async function deviceWith(count) {
  const services = await createTestServices();
  addUnrelated(services, count);
  return services;
}

async function assertFinishesWhole(services, count, scope = "latest") {
  assert.equal((await startRun(services, scope)).outcome, "finished");
  assert.deepEqual(await statuses(services), times(count, "processed"));
  assert.equal((await allViews(services)).length, count);
  assert.equal(await freeUsed(services), count);
  await assertFilesMatchScreenshots(services);
}

test("under 200 MB the run pauses, and goes on once there is room", async () => {
  const services = await deviceWith(9);
  const { outcome, failed, waiting } = await startRun(services, "latest", {
    onProgress: ({ done }) => done === 1 && (services.files.free = 199_999_999),
  });
  assert.deepEqual([outcome, failed], ["lowStorage", 0]);
  assert.ok(waiting > 0 && waiting < 9);

  services.files.free = 200_000_000;
  await assertFinishesWhole(services, 9);
});

test("a write that fails is no fault of the screenshot", async () => {
  const services = await deviceWith(3);
  const { write } = services.files;
  services.files.write = (path, bytes) =>
    path.startsWith("thumbnails/") ? Promise.reject(new Error("ENOSPC")) : write(path, bytes);

  assert.equal((await startRun(services, "latest")).outcome, "storageError");
  assert.deepEqual(await statuses(services), times(3, "pending"));
  await assertFilesMatchScreenshots(services);

  services.files.write = write;
  await assertFinishesWhole(services, 3);
});

test("a database that fills up ends the run and loses nothing", async () => {
  const services = await deviceWith(9);
  const [{ page_count: pages }] = await services.db.execute("PRAGMA page_count");
  await services.db.execute(`PRAGMA max_page_count = ${pages + 1}`);

  const { outcome, failed, documentsMade } = await startRun(services, "latest");
  assert.deepEqual([outcome, failed], ["storageError", 0]);
  assert.equal(await freeUsed(services), documentsMade);

  await services.db.execute("PRAGMA max_page_count = 100000");
  await assertFinishesWhole(services, 9);
});

test("a recognizer that fails because the disk filled up does not fail the screenshot", async () => {
  const services = await deviceWith(1);
  services.recognizer.recognize = async () => {
    services.files.free = 0;
    throw new Error("could not write a temporary file");
  };
  assert.equal((await startRun(services, "latest")).outcome, "lowStorage");
  assert.deepEqual(await statuses(services), ["pending"]);
});

test("a run killed in mid-recognition resumes at the next launch", async () => {
  const killed = await deviceWith(6);
  const { recognizer } = killed;
  let calls = 0;
  killed.recognizer = {
    ...recognizer,
    recognize: (path) => ((calls += 1) > 2 ? new Promise(() => {}) : recognizer.recognize(path)),
  };
  void startRun(killed, "latest");
  await setImmediate();
  assert.deepEqual((await statuses(killed)).slice(1, 3), ["processed", "processing"]);

  await assertFinishesWhole({ ...(await relaunch(killed)), recognizer }, 6, "new");
});

test("a file that the database knows nothing about is never swept", async () => {
  const services = await deviceWith(1);
  await services.files.write("images/from-a-lost-database.png", Uint8Array.of(1));
  services.album.add(new Uint8Array(0));
  await startRun(services, "latest");
  assert.ok(await services.files.read("images/from-a-lost-database.png"));
});

test("a recognizer error is a failure that costs nothing, and a retry clears it", async () => {
  const services = await deviceWith(2);
  const { recognize } = services.recognizer;
  services.recognizer.recognize = () => Promise.reject(new Error("crashed"));

  assert.equal((await startRun(services, "latest")).failed, 2);
  assert.deepEqual(await failures(services), times(2, "recognition"));
  assert.equal(await freeUsed(services), 0);
  assert.equal((await startRun(services, "latest")).outcome, "nothingNew");

  services.recognizer.recognize = recognize;
  await assertFinishesWhole(services, 2, "retryFailed");
});

test("a photo out of reach fails, and one that has left the album is forgotten", async () => {
  const services = await deviceWith(2);
  services.album.read = async () => {
    services.album.photos.delete("asset-1");
    throw new Error("not downloaded");
  };
  await startRun(services, "latest");
  assert.deepEqual(await statuses(services), ["failed"]);
  assert.deepEqual(await failures(services), ["unavailable"]);
});

test("access revoked during a run leaves the rest waiting", async () => {
  const services = await deviceWith(3);
  services.album.read = async () => {
    services.album.permission = "denied";
    throw new Error("no permission");
  };
  assert.equal((await startRun(services, "latest")).outcome, "noAccess");
  assert.deepEqual(await statuses(services), times(3, "pending"));
});

test("an album that fails while access is granted is not taken for missing access", async () => {
  const services = await deviceWith(3);
  services.album.page = () => Promise.reject(new Error("the media store is busy"));
  assert.equal((await startRun(services, "latest")).outcome, "albumError");
});
