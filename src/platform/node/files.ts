import { existsSync } from "node:fs";
import { mkdir, readFile, rename, rm, statfs, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pathToFileURL } from "node:url";

import type { Files } from "../types";

export function createNodeFiles(root: string): Files {
  const exists = (path: string): boolean => existsSync(join(root, path));
  return {
    async write(path, bytes) {
      const target = join(root, path);
      const partial = join(root, `${path.replaceAll("/", "-")}.partial`);
      await mkdir(dirname(target), { recursive: true });
      await writeFile(partial, bytes);
      await rename(partial, target);
    },
    read: async (path) => (exists(path) ? readFile(join(root, path)) : null),
    remove: (path) => rm(join(root, path), { force: true }),
    displayUri: async (path) => (exists(path) ? pathToFileURL(join(root, path)).href : null),
    async freeBytes() {
      const { bavail, bsize } = await statfs(root);
      return bavail * bsize;
    },
  };
}
