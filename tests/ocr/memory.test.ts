import assert from "node:assert/strict";
import { test } from "node:test";

import { createBitmap } from "../../src/platform/ocr/bitmap";
import { withMemory } from "../../src/platform/ocr/memory";

function counted() {
  let runs = 0;
  const read = withMemory(async () => [[{ letter: String(++runs), chance: 1 }]]);
  return async (language: "kor" | "eng", shade: number, width = 10) => {
    const line = createBitmap(width, 36);
    line.data[5] = shade;
    return Number((await read(language, line))[0]![0]!.letter);
  };
}

test("a model runs again only for other pixels or another language", async () => {
  const runFor = counted();
  const shades = Array.from({ length: 256 }, (_, shade) => shade);
  const runForAll = () => Promise.all(shades.map((shade) => runFor("eng", shade)));
  const first = await runForAll();
  assert.equal(new Set(first).size, 256);
  assert.deepEqual(await runForAll(), first);
  assert.equal(await runFor("kor", 0), 257);
});

test("old lines are forgotten, but not a line that keeps coming", async () => {
  const runFor = counted();
  const [once, often] = [await runFor("eng", 1), await runFor("eng", 2)];
  for (let shade = 0; shade < 200; shade++) {
    await runFor("eng", shade, 1000);
    assert.equal(await runFor("eng", 2), often);
  }
  assert.notEqual(await runFor("eng", 1), once);
});
