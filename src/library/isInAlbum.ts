import type { Screenshot } from "../db/model";
import type { Album } from "../platform/types";

/** Whether the album has the photo right now. Without photo access, it counts as gone. */
export async function isInAlbum(album: Album, { assetId }: Screenshot): Promise<boolean> {
  return assetId !== null && (await album.has(assetId).catch(() => false));
}
