import { readdir, readFile, stat } from "node:fs/promises";
import { join } from "node:path";

import { captureTime } from "../captureTime";
import type { Album, AlbumAsset } from "../types";

// Formats that the batch refuses are listed too, so that they are named and not passed over.
const IMAGE_NAME = /^[^.].*\.(png|jpe?g|webp|gif|bmp|heic|heif|avif|tiff?)$/i;

/** The images directly inside a folder, as they were when it was opened. Never changes a file. */
export async function openFolderAlbum(folder: string): Promise<Album> {
  const assets: AlbumAsset[] = [];
  for (const fileName of (await readdir(folder)).filter((name) => IMAGE_NAME.test(name))) {
    // A broken link stays in the list, and fails by name when it is read.
    const entry = await stat(join(folder, fileName)).catch(() => null);
    if (entry?.isDirectory()) continue;
    assets.push({ id: fileName, fileName, capturedAt: captureTime(fileName, entry?.mtimeMs ?? 0) });
  }
  assets.sort((a, b) => b.capturedAt - a.capturedAt || (a.id < b.id ? 1 : -1));

  return {
    access: async () => "full",
    requestAccess: async () => "full",
    selectMore: async () => {},
    openSettings: async () => {},
    async page(cursor, size) {
      const start = Number(cursor ?? 0);
      const end = start + size;
      return { assets: assets.slice(start, end), next: end < assets.length ? String(end) : null };
    },
    has: async (assetId) => assets.some((asset) => asset.id === assetId),
    read: (assetId) => readFile(join(folder, assetId)),
    remove: async () => [],
    reveal: async () => {},
  };
}
