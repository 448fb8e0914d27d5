import assert from "node:assert/strict";
import { after, before, type TestContext } from "node:test";

import type { Browser, BrowserContextOptions } from "playwright-core";

import { RELEASE_BUILD } from "../../../tools/web/buildWeb";
import { serve, type Site } from "../../../tools/web/serve";
import { finishOnboarding } from "./journeys";
import { launchBrowser } from "./launch";

export const PHONE = { width: 390, height: 844 };

export interface OpenOptions extends BrowserContextOptions {
  /** False starts as a fresh install does. */
  onboarded?: boolean;
}

/** Serves a build for one test file. `WEB_BUILD` names another folder to serve. */
export function serveApp(build = RELEASE_BUILD) {
  let browser: Browser;
  let site: Site;
  before(async () => {
    [browser, site] = await Promise.all([
      launchBrowser(),
      serve(process.env.WEB_BUILD ?? build, 0),
    ]);
  });
  after(async () => {
    await browser.close();
    site.close();
  });

  /** A fresh browser profile. The test fails on any console error or request to another origin. */
  return async function openApp(
    test: Pick<TestContext, "after">,
    { onboarded = true, ...options }: OpenOptions = {},
  ) {
    const context = await browser.newContext({ viewport: PHONE, locale: "en-US", ...options });
    context.setDefaultTimeout(30_000);
    const problems: string[] = [];
    context.on("console", (line) => line.type() === "error" && problems.push(line.text()));
    context.on("weberror", (failure) => problems.push(failure.error().message));
    context.on("request", (request) => {
      const url = new URL(request.url());
      if (url.protocol !== "data:" && url.origin !== site.origin) problems.push(url.href);
    });
    test.after(async () => {
      await context.close();
      assert.deepEqual(problems, []);
    });

    const page = await context.newPage();
    await page.goto(site.origin);
    if (onboarded) await finishOnboarding(page);
    return { page, problems };
  };
}
