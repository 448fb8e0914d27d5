import { chromium } from "playwright-core";

import { browserOptions } from "../../../tools/findBrowser";

export const launchBrowser = () => chromium.launch(browserOptions());
