import { execFileSync } from "node:child_process";
import path from "node:path";

export const PROJECT_ROOT = path.join(__dirname, "../..");

function runExpoBin(bin: string, cwd: string, args: string[]): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${bin}`), ...args], {
    cwd,
    encoding: "utf8",
    maxBuffer: Infinity,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", TEST_BUILD: "" },
  });
}

export function expo(cwd: string, ...args: string[]): void {
  runExpoBin("cli", cwd, args);
}

/** What Gradle and CocoaPods are told to link. */
export function autolinking<Result>(command: string, platform: "android" | "apple"): Result {
  const output = runExpoBin("autolinking", PROJECT_ROOT, [
    command,
    "--platform",
    platform,
    "--json",
  ]);
  return JSON.parse(output) as Result;
}
