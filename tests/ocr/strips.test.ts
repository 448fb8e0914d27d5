import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { joinStrips, planStrips } from "../../src/platform/strips";

const RUNS = { seed: 5, numRuns: 200 };
const line = (text, y, h, x = 40, w = 600) => ({ text, x, y, w, h, confidence: 1 });

test("a usual screenshot is one strip", () => {
  for (const [width, height] of [
    [1170, 2532],
    [1080, 2640],
    [2532, 1170],
    [1, 1],
  ]) {
    assert.deepEqual(planStrips({ width, height }), [{ top: 0, height }]);
  }
});

test("strips cover the image from top to bottom and overlap", () => {
  const size = fc.record({
    width: fc.integer({ min: 1, max: 3000 }),
    height: fc.integer({ min: 1, max: 60_000 }),
  });
  fc.assert(
    fc.property(size, ({ width, height }) => {
      const strips = planStrips({ width, height });
      assert.equal(strips[0].top, 0);
      assert.equal(strips.at(-1).top + strips.at(-1).height, height);
      strips.slice(1).forEach((strip, i) => {
        assert.ok(strips[i].top + strips[i].height - strip.top >= 200);
      });
    }),
    RUNS,
  );
});

test("no line is lost, doubled or taken cut, wherever the cuts fall", () => {
  const row = fc.record({
    gap: fc.integer({ min: 8, max: 200 }),
    h: fc.integer({ min: 20, max: 140 }),
    jitter: fc.integer({ min: -3, max: 3 }),
  });
  fc.assert(
    fc.property(fc.array(row, { minLength: 30, maxLength: 120 }), (rows) => {
      let height = 0;
      const lines = rows.map(({ gap, h }, i) => line(`line ${i}`, (height += gap + h) - h, h));
      const strips = planStrips({ width: 1080, height: height + 10 }).map((strip, index) => ({
        ...strip,
        blocks: lines.flatMap((whole, i) => {
          const y = whole.y - strip.top;
          const shown = Math.min(y + whole.h, strip.height) - Math.max(y, 0);
          if (shown === whole.h) return [line(whole.text, y + (index % 2) * rows[i].jitter, shown)];
          return shown > 8 ? [line("cut", Math.max(y, 0), shown)] : [];
        }),
      }));
      const joined = joinStrips(strips).sort((a, b) => a.y - b.y);
      assert.deepEqual(
        joined.map(({ text }) => text),
        lines.map(({ text }) => text),
      );
      joined.forEach(({ y }, i) => assert.ok(Math.abs(y - lines[i].y) <= 3));
    }),
    RUNS,
  );
});

test("a line that only one strip saw is kept, with its words moved", () => {
  const word = { text: "faint", x: 40, y: 20, w: 600, h: 40 };
  const joined = joinStrips([
    { top: 0, height: 1000, blocks: [] },
    { top: 700, height: 1000, blocks: [{ ...line("faint", 20, 40), words: [word] }] },
  ]);
  assert.deepEqual(joined, [{ ...line("faint", 720, 40), words: [{ ...word, y: 720 }] }]);
});
