import assert from "node:assert/strict";
import { join } from "node:path";
import { after, before, type TestContext } from "node:test";

import type { Browser, BrowserContextOptions, Page } from "playwright-core";

import { PROJECT_ROOT, RELEASE_BUILD } from "../../../tools/web/buildWeb";
import { serve, type Site } from "../../../tools/web/serve";
import { launchBrowser } from "./launch";

export const PHONE = { width: 390, height: 844 };
export const RUN_TIMEOUT = 240_000;

export const practiceImage = (name: string) =>
  join(PROJECT_ROOT, "tests/corpus/practice/album", `Screenshot_${name}`);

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

/** Skips to the last panel and answers it. With access granted, that leads to the Library. */
export async function answerOnboarding(page: Page) {
  await button(page, /Skip|건너뛰기/).click();
  await button(page, /Allow photo access|사진 접근 허용/).click();
}

export async function finishOnboarding(page: Page) {
  await answerOnboarding(page);
  await button(page, /Organize latest 100|최근 100장 정리/).waitFor();
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: typeof name === "string" });

/** Screens below the top one stay in the page, hidden. */
export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

export async function addImages(page: Page, files: Parameters<Page["setInputFiles"]>[1]) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, /Add screenshots|스크린샷 추가/).click();
  await (await chooser).setFiles(files);
  await page.getByText(/screenshots? added|추가했어요/).waitFor();
}

export async function runEnded(page: Page) {
  const progress = page.getByRole("progressbar", { name: /Organizing|정리 중/ });
  await progress.waitFor();
  await progress.waitFor({ state: "hidden", timeout: RUN_TIMEOUT });
}

export async function organize(page: Page) {
  await Promise.all([runEnded(page), button(page, /Organize latest 100|최근 100장 정리/).click()]);
}
