import assert from "node:assert/strict";
import { test } from "node:test";

import { createBitmap } from "../../src/platform/ocr/bitmap";
import { withMemory } from "../../src/platform/ocr/memory";

function counted() {
  let runs = 0;
  const read = withMemory(() => [[{ letter: String(++runs), chance: 1 }]]);
  return (language: "kor" | "eng", shade: number, width = 10) => {
    const line = createBitmap(width, 36);
    line.data[5] = shade;
    return Number(read(language, line)[0]![0]!.letter);
  };
}

test("a model runs again only for other pixels or another language", () => {
  const runFor = counted();
  const shades = Array.from({ length: 256 }, (_, shade) => shade);
  const first = shades.map((shade) => runFor("eng", shade));
  assert.equal(new Set(first).size, 256);
  assert.deepEqual(
    shades.map((shade) => runFor("eng", shade)),
    first,
  );
  assert.equal(runFor("kor", 0), 257);
});

test("old lines are forgotten, but not a line that keeps coming", () => {
  const runFor = counted();
  const [once, often] = [runFor("eng", 1), runFor("eng", 2)];
  for (let shade = 0; shade < 200; shade++) {
    runFor("eng", shade, 1000);
    assert.equal(runFor("eng", 2), often);
  }
  assert.notEqual(runFor("eng", 1), once);
});
