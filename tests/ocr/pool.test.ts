import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as tick } from "node:timers/promises";

import { createPooledRecognizer } from "../../src/platform/ocr/pool";

/** A pool of two threads that answer only when told to. */
function openPool() {
  const threads = [];
  const recognizer = createPooledRecognizer({ read: async () => new Uint8Array(1) }, 2, (crash) => {
    const thread = { crash, answers: [], ended: false };
    threads.push(thread);
    return {
      reader: { read: () => new Promise((resolve) => thread.answers.push(resolve)) },
      end: () => void (thread.ended = true),
    };
  });
  return { recognizer, threads };
}

test("starts no more threads than its concurrency, and uses them again", async () => {
  const { recognizer, threads } = openPool();
  const reads = ["a", "b", "c"].map((path) => recognizer.recognize(path));
  await tick();
  threads[1].answers[0](["second"]);
  await tick();
  threads[1].answers[1](["third"]);
  threads[0].answers[0](["first"]);
  assert.deepEqual(await Promise.all(reads), [["first"], ["second"], ["third"]]);
  assert.equal(threads.length, 2);
});

test("a thread that dies rejects its read and is replaced", async () => {
  const { recognizer, threads } = openPool();
  const lost = recognizer.recognize("a");
  await tick();
  threads[0].crash(new Error("out of memory"));
  await assert.rejects(lost, /out of memory/);

  const next = recognizer.recognize("b");
  await tick();
  threads[1].answers[0]([]);
  assert.deepEqual(await next, []);
  assert.deepEqual(
    threads.map(({ ended }) => ended),
    [true, false],
  );
});

test("release ends every thread and rejects every read, started or waiting", async () => {
  const { recognizer, threads } = openPool();
  const reads = Promise.allSettled(["a", "b", "c"].map((path) => recognizer.recognize(path)));
  await tick();
  await recognizer.release();
  assert.deepEqual(
    (await reads).map(({ status }) => status),
    ["rejected", "rejected", "rejected"],
  );
  assert.deepEqual(
    threads.map(({ ended }) => ended),
    [true, true],
  );
});
