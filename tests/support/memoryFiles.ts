import type { Files } from "../../src/platform/types";

export interface MemoryFiles extends Files {
  contents: Map<string, Uint8Array>;
  /** What `freeBytes` reports. A larger write fails, as on a full disk. */
  free: number;
}

export function createMemoryFiles(): MemoryFiles {
  const files: MemoryFiles = {
    contents: new Map(),
    free: 64e9,
    async write(path, bytes) {
      if (bytes.length > files.free) throw new Error("No space left on device");
      files.contents.set(path, bytes.slice());
    },
    read: async (path) => files.contents.get(path) ?? null,
    remove: async (path) => void files.contents.delete(path),
    displayUri: async (path) => (files.contents.has(path) ? `memory:${path}` : null),
    freeBytes: async () => files.free,
  };
  return files;
}
