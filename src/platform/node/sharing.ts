import { open, rename, rm } from "node:fs/promises";

import type { Sharing } from "../types";

/** Shares to one path, which is replaced whole or not at all, and picks that same file. */
export function createPathSharing(path: string): Sharing {
  return {
    async create() {
      const partial = `${path}.${process.pid}.partial`;
      const file = await open(partial, "w");
      return {
        append: (chunk) => file.appendFile(chunk),
        async share() {
          await file.close();
          await rename(partial, path);
          return true;
        },
        async discard() {
          await file.close();
          await rm(partial, { force: true });
        },
      };
    },
    async pick() {
      const file = await open(path, "r");
      return {
        size: (await file.stat()).size,
        async read(offset, length) {
          const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
          return buffer.subarray(0, bytesRead);
        },
        close: () => file.close(),
      };
    },
  };
}
