import { createStore, del, get, set } from "idb-keyval";

import type { Files } from "../types";
import { blobOf, bytesOf } from "./blobs";

/** A blob gets a file of its own on disk, which for a small one costs five times the write. */
const MAX_INLINE_BYTES = 60_000;

type Stored = Blob | Uint8Array;

export function createWebFiles(): Files {
  const store = createStore("files", "files");
  const objectUrls = new Map<string, string>();

  function forgetUrl(path: string): void {
    const url = objectUrls.get(path);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(path);
  }

  return {
    async write(path, bytes) {
      // Without the copy, a view of a larger buffer would be stored with all of that buffer.
      await set(path, bytes.length > MAX_INLINE_BYTES ? blobOf(bytes) : bytes.slice(), store);
      forgetUrl(path);
    },
    async read(path) {
      const stored = await get<Stored>(path, store);
      return stored instanceof Blob ? bytesOf(stored) : (stored ?? null);
    },
    async remove(path) {
      await del(path, store);
      forgetUrl(path);
    },
    async displayUri(path) {
      const stored = await get<Stored>(path, store);
      if (!stored) return null;
      const url = objectUrls.get(path) ?? URL.createObjectURL(blobOf(stored));
      objectUrls.set(path, url);
      return url;
    },
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
