import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkAndroid } from "./phone/checkAndroid";
import { checkBundles } from "./phone/checkBundles";
import { checkIos } from "./phone/checkIos";
import { checkNativeSyntax } from "./phone/checkNativeSyntax";
import { generateProjects } from "./phone/generateProjects";

/** Each gets an empty folder, and throws at its first finding. */
const CHECKS: Record<string, (folder: string) => void | Promise<void>> = {
  syntax: checkNativeSyntax,
  async projects(folder) {
    generateProjects(folder);
    await checkAndroid(folder);
    checkIos(folder);
  },
  bundles: checkBundles,
};

/** `pnpm check:phone [NAME…]` checks all that can be known of the phone builds without an SDK. */
async function main(names: string[]): Promise<void> {
  for (const name of names.length > 0 ? names : Object.keys(CHECKS)) {
    const folder = mkdtempSync(path.join(tmpdir(), "phone-check-"));
    try {
      const check = CHECKS[name];
      if (!check) throw new Error(`The checks are ${Object.keys(CHECKS).join(", ")}`);
      await check(folder);
      console.log(`ok    ${name}`);
    } catch (error) {
      console.error(`FAIL  ${name}: ${(error as Error).message}`);
      process.exitCode = 1;
    } finally {
      rmSync(folder, { recursive: true });
    }
  }
}

void main(process.argv.slice(2));
