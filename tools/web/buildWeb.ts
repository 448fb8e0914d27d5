import { execFileSync } from "node:child_process";
import { cp } from "node:fs/promises";
import { join } from "node:path";

import { SAMPLE_NAMES, SAMPLES_FOLDER } from "../../src/platform/web/samples";
import { writeOcrAssets } from "./ocrAssets";

export const PROJECT_ROOT = join(__dirname, "../..");
export const RELEASE_BUILD = join(PROJECT_ROOT, "dist/web");
/** The same app, plus the switches that force a permission or a billing result. */
export const TEST_BUILD = join(PROJECT_ROOT, "dist/web-test");

/** Exports the browser app with everything that it loads, so that it needs no other origin. */
export async function buildWeb(outDir: string, { testSwitches = false } = {}): Promise<void> {
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "export", "--platform", "web", "--output-dir", outDir],
    {
      cwd: PROJECT_ROOT,
      stdio: ["ignore", "ignore", "inherit"],
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        TEST_BUILD: testSwitches ? "1" : "",
      },
    },
  );
  await Promise.all([
    writeOcrAssets(outDir),
    // sqlite-wasm looks for its binary beside the worker's script.
    cp(
      require.resolve("@sqlite.org/sqlite-wasm/sqlite3.wasm"),
      join(outDir, "_expo/static/js/web/sqlite3.wasm"),
    ),
    ...SAMPLE_NAMES.map((name) =>
      cp(
        join(PROJECT_ROOT, "tests/corpus/practice/album", name),
        join(outDir, SAMPLES_FOLDER, name),
      ),
    ),
  ]);
}
