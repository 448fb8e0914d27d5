import type { Sharing } from "../types";
import { blobOf, bytesOf } from "./blobs";
import { pickFiles } from "./pickFiles";

// The browser gives no sign that a download has started reading its address.
const DOWNLOAD_GRACE_MS = 60_000;

export const webSharing: Sharing = {
  async create(fileName, mimeType) {
    // The browser pages blobs out to disk, so a large backup never sits in the page's memory.
    let parts: Blob[] = [];
    return {
      async append(chunk) {
        parts.push(blobOf(chunk));
      },
      async share() {
        const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
        Object.assign(document.createElement("a"), { href, download: fileName }).click();
        setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
        return true;
      },
      async discard() {
        parts = [];
      },
    };
  },
  async pick() {
    const [file] = await pickFiles({ accept: ".zip,application/zip", multiple: false });
    if (!file) return null;
    return {
      size: file.size,
      read: (offset, length) => bytesOf(file.slice(offset, offset + length)),
      close: async () => {},
    };
  },
};
