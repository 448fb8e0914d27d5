import { chromium } from "playwright-core";

import { findBrowser } from "../../../tools/findBrowser";

export function launchBrowser() {
  return chromium.launch({
    executablePath: findBrowser(),
    args: ["--disable-background-networking", "--disable-component-update", "--disable-sync"],
  });
}
