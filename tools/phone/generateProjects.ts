import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";

import { expo, PROJECT_ROOT } from "./expoCli";

const PREBUILD_INPUTS = ["package.json", "app.json", "assets", "locales", "plugins"];

/** Generates `android/` and `ios/` in `folder`, as prebuild also edits the project it runs in. */
export function generateProjects(folder: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(folder, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, "node_modules"),
    path.join(folder, "node_modules"),
    "junction",
  );
  expo(folder, "prebuild", "--no-install");
}
