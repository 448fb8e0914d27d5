// Small screenshots, and the walks through the app that many tests begin with.
import type { Page } from "playwright-core";

import { addImages, button, organize } from "./app";
import { drawPage } from "./drawnPage";

export async function smallScreenshot(name: string, title: string, ...sentences: string[]) {
  const lines = [
    { text: title, y: 200, size: 72 },
    ...sentences.map((text, position) => ({ text, y: 340 + position * 120 })),
  ];
  return (await drawPage(name, lines, { height: 900 })).file;
}

export const PARADE = "Riverside Lantern Parade";
export const POTTERY = "Pottery Wheel Workshop";

export const parade = () =>
  smallScreenshot(
    "parade.png",
    PARADE,
    "Everyone meets beside the old bridge.",
    "The entry fee is $12.",
  );
export const pottery = () =>
  smallScreenshot("pottery.png", POTTERY, "Aprons and clay are provided.");

/** The text in view. Screens below the top one stay in the page, hidden. */
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });

export const heading = (page: Page, name: string) =>
  page.getByRole("heading", { name, exact: true });

export const back = (page: Page) => button(page, "Back").click();

export async function organizeImages(page: Page, ...images: ReturnType<typeof smallScreenshot>[]) {
  await addImages(page, await Promise.all(images));
  await organize(page);
}

export async function openFromMenu(page: Page, place: string) {
  await button(page, "Menu").click();
  await page.getByRole("dialog").getByRole("button", { name: place }).click();
  await heading(page, place).waitFor();
  await page.getByRole("dialog").waitFor({ state: "hidden" });
}

export async function writeMemo(page: Page, words: string) {
  await page.getByRole("textbox", { name: "Memo" }).fill(words);
  await text(page, /^Saved$/).waitFor();
}

/** From the Library and back to it. */
export async function subscribe(page: Page) {
  await openFromMenu(page, "Settings");
  await button(page, /^Free/).click();
  await button(page, "Unlock").click();
  await text(page, "Monthly subscription").waitFor();
  await back(page);
}

export async function downloadFrom(page: Page, name: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
  return download.path();
}
