import type * as MediaLibrary from "expo-media-library/legacy";

import { type Feed, isDated, UNDATED_FIRST } from "./albumPages";
import type { Device } from "./device";

type Library = Pick<typeof MediaLibrary, "getAlbumsAsync" | "getAssetsAsync">;

const SCREENSHOT_FOLDER = /screen[ _-]?(shot|capture)|스크린\s?샷|截屏|截图/i;

/** Finds where the screenshots are: iOS marks each one, while Android only has folders. */
export function createFeedFinder(library: Library, device: Device): () => Promise<Feed[]> {
  // A folder's id is a hash of its path, so one look at it is enough.
  const otherFolders = new Set<string>();

  /** One photo tells the folder's path, and whether any photo in it lacks a capture time. */
  async function probe(filter: Feed["filter"]): Promise<MediaLibrary.Asset | undefined> {
    const options = { ...filter, mediaType: "photo", sortBy: UNDATED_FIRST, first: 1 } as const;
    return (await library.getAssetsAsync(options)).assets[0];
  }

  async function feedsOfFolder(album: string): Promise<Feed[]> {
    const first = await probe({ album });
    if (!first) return [];
    const folderPath = first.uri.slice(0, first.uri.lastIndexOf("/"));
    if (SCREENSHOT_FOLDER.test(folderPath)) return feedsOf({ album }, first);
    otherFolders.add(album);
    return [];
  }

  return async () => {
    if (device.os === "ios") {
      const filter: Feed["filter"] = { mediaSubtypes: ["screenshot"] };
      const first = await probe(filter);
      return first ? feedsOf(filter, first) : [];
    }
    const folders = (await library.getAlbumsAsync()).filter(({ id }) => !otherFolders.has(id));
    return (await Promise.all(folders.map(({ id }) => feedsOfFolder(id)))).flat();
  };
}

function feedsOf(filter: Feed["filter"], first: MediaLibrary.Asset): Feed[] {
  return (isDated(first) ? [true] : [true, false]).map((dated) => ({ filter, dated }));
}
