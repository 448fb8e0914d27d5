import assert from "node:assert/strict";
import { test } from "node:test";

import { TEST_BUILD } from "../../tools/web/buildWeb";
import { serveApp } from "./support/app";
import { assertAccessible } from "./support/axe";
import { force, leaveAndReturn, stored, timesSettingsOpened } from "./support/device";
import { addImages, answerOnboarding, finishOnboarding, organize } from "./support/journeys";
import { button, heading, shown, text } from "./support/locators";
import { parade } from "./support/screenshots";

const openApp = serveApp(TEST_BUILD);

test("check 1: with photo access denied, onboarding ends at the Permission screen and nothing is processed", async (t) => {
  const { page } = await openApp(t, { onboarded: false });
  await force(page, { access: "denied" });
  for (const title of ["Screenshots become documents", "Everything stays on this device"]) {
    await heading(page, title).waitFor();
    await button(page, "Next").click();
  }
  await heading(page, "Your first 10 are free").waitFor();
  await assertAccessible(page);
  await button(page, "Allow photo access").click();

  await heading(page, "Photo access is needed").waitFor();
  await assertAccessible(page);
  await button(page, "Open settings").click();
  assert.equal(await timesSettingsOpened(page), 1);

  await button(page, "Continue without access").click();
  await addImages(page, [await parade()]);
  await button(page, "Organize latest 100").click();
  await heading(page, "Photo access is needed").waitFor();
  assert.deepEqual(await stored(page, "SELECT id FROM screenshots"), []);
});

test("the Permission screen leaves by itself once limited access is granted", async (t) => {
  const { page } = await openApp(t, { onboarded: false });
  await force(page, { access: "denied" });
  await answerOnboarding(page);
  await heading(page, "Photo access is needed").waitFor();

  await force(page, { access: "limited" });
  await leaveAndReturn(page);
  await text(page, "Only the screenshots that you selected").waitFor();
  await addImages(page, [await parade()]);
  await organize(page);
  assert.equal(await shown(page, "document").count(), 1);
});

test("no address skips onboarding, and it is shown once", async (t) => {
  const { page } = await openApp(t, { onboarded: false, locale: "ko-KR" });
  await page.goto(new URL("/settings", page.url()).href);
  await heading(page, "스크린샷이 문서가 돼요").waitFor();
  await finishOnboarding(page);

  await page.goto(new URL("/onboarding", page.url()).href);
  await heading(page, "보관함").waitFor();
  assert.equal(new URL(page.url()).pathname, "/");
});
