import type { Page } from "../../src/engine/types";
import type { Album, AlbumAccess, AlbumAsset } from "../../src/platform/types";
import type { Clock } from "./clock";
import { layOut } from "./layOut";
import { scriptedImage } from "./scriptedImage";

export interface MemoryAlbum extends Album {
  photos: Map<string, AlbumAsset & { bytes: Uint8Array }>;
  permission: AlbumAccess;
  /** The user's answer to the system's deletion prompt. */
  agreesToDelete: boolean;
  pagesRead: number;
  /** Takes a screenshot, a minute after the last event, of paragraphs, a page or a file's bytes. */
  add(content: string[] | Page | Uint8Array, asset?: Partial<AlbumAsset>): AlbumAsset;
}

export function createMemoryAlbum(clock: Clock): MemoryAlbum {
  let taken = 0;
  const album: MemoryAlbum = {
    photos: new Map(),
    permission: "full",
    agreesToDelete: true,
    pagesRead: 0,
    add(content, overrides) {
      taken += 1;
      clock.advance(60_000);
      const asset = {
        id: `asset-${taken}`,
        fileName: `IMG_${String(taken).padStart(5, "0")}.png`,
        capturedAt: clock.now(),
        ...overrides,
      };
      const bytes =
        content instanceof Uint8Array
          ? content
          : scriptedImage(Array.isArray(content) ? layOut(content) : content, asset.fileName);
      album.photos.set(asset.id, { ...asset, bytes });
      clock.advance(1000);
      return asset;
    },
    access: async () => album.permission,
    requestAccess: async () => album.permission,
    selectMore: async () => {},
    openSettings: async () => {},
    async page(cursor, size) {
      album.pagesRead += 1;
      const photos = [...album.photos.values()].reverse();
      photos.sort((a, b) => b.capturedAt - a.capturedAt);
      const start = Number(cursor ?? 0);
      const end = start + size;
      return {
        assets: photos.slice(start, end).map(({ bytes: _bytes, ...asset }) => asset),
        next: end < photos.length ? String(end) : null,
      };
    },
    has: async (assetId) => album.photos.has(assetId),
    async read(assetId) {
      const photo = album.photos.get(assetId);
      if (!photo) throw new Error("The photo is out of reach.");
      return photo.bytes;
    },
    remove: async (assetIds) =>
      album.agreesToDelete ? assetIds.filter((id) => album.photos.delete(id)) : [],
    reveal: async () => {},
  };
  return album;
}
