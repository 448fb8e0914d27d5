import { createStore, del, get, keys, set } from "idb-keyval";

import type { Files } from "../types";
import { blobOf, bytesOf } from "./blobs";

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
      await set(path, blobOf(bytes), store);
      forgetUrl(path);
    },
    async read(path) {
      const blob = await get<Blob>(path, store);
      return blob ? bytesOf(blob) : null;
    },
    async list(folder) {
      return (await keys<string>(store)).filter((path) => path.startsWith(`${folder}/`));
    },
    async remove(path) {
      await del(path, store);
      forgetUrl(path);
    },
    async displayUri(path) {
      const blob = await get<Blob>(path, store);
      if (!blob) return null;
      const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, url);
      return url;
    },
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
