import { resolve } from "node:path";
import { parseArgs } from "node:util";

import { buildWeb, RELEASE_BUILD, TEST_BUILD } from "./buildWeb";

const { values } = parseArgs({
  options: { out: { type: "string" }, "test-switches": { type: "boolean", default: false } },
});
const testSwitches = values["test-switches"];

void buildWeb(resolve(values.out ?? (testSwitches ? TEST_BUILD : RELEASE_BUILD)), { testSwitches });
