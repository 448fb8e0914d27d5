import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before, test } from "node:test";

const ROOT = join(__dirname, "../..");
const PRACTICE = "tests/corpus/practice";
const FLOORS = {
  right: 0.97,
  whole: 0.98,
  clean: 0.97,
  sections: 0.98,
  highlight: 0.99,
  numbers: 0.99,
  spacing: 0.95,
  steps: 0.95,
  grouping: 0.92,
  unmixed: 0.98,
  titles: 0.9,
  conflicts: 0.85,
};
const FLOOR_OF_A_PART = 0.95;
const PARTS = { lang: ["ko", "en"], kind: ["post", "chat", "notice", "product", "recipe"] };

const folder = mkdtempSync(join(tmpdir(), "practice-scores-"));
const exported = join(folder, "export.json");
const node = (...args) =>
  execFileSync(process.execPath, args, { cwd: ROOT, encoding: "utf8", stdio: "pipe" });
const score = (...options) =>
  JSON.parse(
    node("tests/corpus/score.mjs", `${PRACTICE}/truth.json`, exported, "--json", ...options),
  );

before(() =>
  node("--import", "tsx", "tools/organize.ts", `${PRACTICE}/album`, "--blocks", "--out", exported),
);
after(() => rmSync(folder, { recursive: true }));

test("every figure of the practice album reaches its floor", () => {
  const figures = score();
  const short = Object.entries(FLOORS).filter(([name, floor]) => !(figures[name] >= floor));
  assert.deepEqual(
    short.map(([name, floor]) => `${name} ${figures[name]} < ${floor}`),
    [],
  );
});

for (const [option, values] of Object.entries(PARTS)) {
  for (const value of values) {
    test(`sentences are right for ${option} ${value}`, () => {
      const { right } = score(`--${option}`, value);
      assert.ok(right >= FLOOR_OF_A_PART, `right is ${right}`);
    });
  }
}
