import assert from "node:assert/strict";
import { test } from "node:test";

import { TEST_BUILD } from "../../tools/web/buildWeb";
import { serveApp } from "./support/app";
import { assertAccessible } from "./support/axe";
import { stored } from "./support/device";
import { back, openFromMenu, organizeImages, RUN_TIMEOUT } from "./support/journeys";
import { button, heading, item, text } from "./support/locators";
import { PARADE, parade, pottery, POTTERY } from "./support/screenshots";
import { openDocument } from "./support/viewer";

const openApp = serveApp(TEST_BUILD);

/** Leaves items that the present rules would not make, so that a rebuild shows. */
const ageItems = (page) => stored(page, "UPDATE items SET text = 'Older rules: ' || text");

test("check 11: when the engine version rises, an unedited document is rebuilt once and an edited one is unchanged", async (t) => {
  const { page } = await openApp(t);
  await organizeImages(page, parade(), pottery());
  await openDocument(page, PARADE);
  await button(page, "More").click();
  await button(page, "Rename").click();
  await page.getByRole("textbox", { name: "Title" }).fill("My parade");
  await button(page, "Save").click();
  await heading(page, "My parade").first().waitFor();
  await back(page);

  await ageItems(page);
  await stored(page, "UPDATE app_state SET engine_version = engine_version - 1");
  await stored(page, "UPDATE documents SET engine_version = engine_version - 1");
  const edited = () =>
    stored(
      page,
      "SELECT * FROM documents JOIN items ON document_id = documents.id WHERE title = 'My parade'",
    );
  const before = await edited();
  await page.reload();

  await openDocument(page, POTTERY);
  await item(page, /^Aprons and clay/).waitFor();
  await back(page);
  await openDocument(page, "My parade");
  await item(page, /^Older rules: Everyone meets/).waitFor();
  assert.deepEqual(await edited(), before);

  await back(page);
  await ageItems(page);
  await page.reload();
  // A run waits for the launch's own work, so its result shows that no second rebuild is to come.
  await button(page, "Organize latest 100").click();
  await text(page, "Every screenshot is already organized.").waitFor();
  await openDocument(page, POTTERY);
  await item(page, /^Older rules: Aprons and clay/).waitFor();
});

test("Settings names a failed screenshot and retries it, re-organizes on request and counts the copies", async (t) => {
  const { page } = await openApp(t);
  const broken = {
    name: "broken.png",
    mimeType: "image/png",
    buffer: Buffer.from("not a picture"),
  };
  await organizeImages(page, pottery(), Promise.resolve(broken));
  await ageItems(page);
  await openFromMenu(page, "Settings");
  for (const words of [
    "AI organization is unsupported",
    "9 of 10 free left",
    "1 image copy",
    "broken.png",
    "The file is damaged",
  ]) {
    await text(page, words).waitFor();
  }
  await assertAccessible(page);

  await button(page, "Retry failed screenshots").click();
  await text(page, "1 screenshot failed again.").waitFor({ timeout: RUN_TIMEOUT });
  await button(page, /^Re-organize unedited documents/).click();
  await text(page, "1 document re-organized.").waitFor();
  assert.deepEqual(await stored(page, "SELECT text FROM items WHERE text LIKE 'Older%'"), []);
});

test("the chosen language applies at once and outlasts a reload", async (t) => {
  const { page } = await openApp(t);
  await openFromMenu(page, "Settings");
  await page.getByRole("radio", { name: "한국어" }).click();
  await heading(page, "설정").waitFor();
  await page.reload();
  assert.ok(await page.getByRole("radio", { name: "한국어" }).isChecked());

  await page.getByRole("radio", { name: "시스템 언어" }).click();
  await heading(page, "Settings").waitFor();
});

test("a group of choices is one tab stop, and answers the arrow keys and Space", async (t) => {
  const { page } = await openApp(t);
  await openFromMenu(page, "Settings");
  await page.getByRole("radio", { checked: true }).press("ArrowUp");
  await page.getByRole("radio", { name: "English", checked: true }).waitFor();
  await page.keyboard.press("Shift+Tab");
  assert.equal(await page.locator("[role=radio]:focus").count(), 0);

  await page.getByRole("radio", { name: "한국어" }).press("Space");
  await heading(page, "설정").waitFor();
});
