// What a test does to the device, as opposed to the screens. Most of it needs the test build.
import type { Page } from "playwright-core";

import type { Switches } from "./switches";

export async function force(page: Page, switches: Partial<Switches>) {
  await page.evaluate((entries) => {
    for (const [name, value] of entries)
      localStorage.setItem(`switch.${name}`, JSON.stringify(value));
  }, Object.entries(switches));
}

/** Runs a statement on the app's own database. */
export const stored = (page: Page, statement: string) =>
  page.evaluate((text) => globalThis.probe.sql.execute(text), statement);

export const timesSettingsOpened = (page: Page) =>
  page.evaluate(() => globalThis.probe.settingsOpened);

/** Sends the app to the background and brings it back. */
export async function leaveAndReturn(page: Page) {
  await page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });
}

/** Empties the app's private folder, and launches the app again. */
export async function loseStoredImages(page: Page) {
  await page.evaluate(async () => {
    const opening = indexedDB.open("files");
    await new Promise((resolve) => opening.addEventListener("success", resolve));
    const clearing = opening.result.transaction("files", "readwrite");
    clearing.objectStore("files").clear();
    await new Promise((resolve) => clearing.addEventListener("complete", resolve));
  });
  await page.reload();
}
