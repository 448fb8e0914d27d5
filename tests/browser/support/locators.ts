import type { Page } from "playwright-core";

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: typeof name === "string" });

/** Screens below the top one stay in the page, hidden. */
export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });

export const heading = (page: Page, name: string) =>
  page.getByRole("heading", { name, exact: true });

export const item = (page: Page, words: string | RegExp) =>
  shown(page, "item").filter({ hasText: words });
