import { createHash, randomUUID } from "node:crypto";

import type { System } from "../types";

export const nodeSystem: System = {
  now: () => Date.now(),
  uuid: () => randomUUID(),
  sha256: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
};
