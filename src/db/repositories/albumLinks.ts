// Which of this device's photos the library already knows. Identical photos share one screenshot.

import type { AlbumAsset, Sql } from "../../platform/types";
import { JSON_LIST, select, selectJson, upsert } from "../statements";

export interface AlbumLink extends AlbumAsset {
  screenshotId: string;
}

export interface UnorganizedAsset {
  asset: AlbumAsset;
  /** Whether it has a pending screenshot already. */
  isQueued: boolean;
}

/** The photos that the library does not know, or only has waiting, in the order given. */
export async function unorganizedAssets(
  sql: Sql,
  assets: AlbumAsset[],
): Promise<UnorganizedAsset[]> {
  if (assets.length === 0) return [];
  // Android hands an old id to another photo when it rebuilds its media store, so all must match.
  const found = await selectJson<[position: number, isQueued: number][]>(
    sql,
    `SELECT json_group_array(json_array(photo.key, status IS 'pending') ORDER BY photo.key)
     FROM jsonb_each(?) AS photo
     LEFT JOIN album_links AS link ON asset_id = photo.value ->> 0
       AND link.file_name = photo.value ->> 1 AND link.captured_at = photo.value ->> 2
     LEFT JOIN screenshots ON screenshots.id = screenshot_id
     WHERE status IS NULL OR status = 'pending'`,
    [JSON.stringify(assets.map(({ id, fileName, capturedAt }) => [id, fileName, capturedAt]))],
  );
  return found.map(([position, isQueued]) => ({
    asset: assets[position]!,
    isQueued: isQueued === 1,
  }));
}

/** Oldest first. */
export function linksOfScreenshots(sql: Sql, screenshotIds: string[]): Promise<AlbumLink[]> {
  return select(
    sql,
    `SELECT asset_id AS id, file_name AS fileName, captured_at AS capturedAt,
       screenshot_id AS screenshotId
     FROM album_links WHERE screenshot_id IN ${JSON_LIST} ORDER BY captured_at, file_name`,
    [JSON.stringify(screenshotIds)],
  );
}

export function saveLinks(sql: Sql, links: AlbumLink[]): Promise<void> {
  return upsert(
    sql,
    "album_links",
    links.map((link) => ({
      asset_id: link.id,
      file_name: link.fileName,
      captured_at: link.capturedAt,
      screenshot_id: link.screenshotId,
    })),
  );
}

export async function moveLinks(sql: Sql, fromId: string, toId: string): Promise<void> {
  await sql.execute("UPDATE album_links SET screenshot_id = ? WHERE screenshot_id = ?", [
    toId,
    fromId,
  ]);
}

export async function removeLinks(sql: Sql, assetIds: string[]): Promise<void> {
  await sql.execute(`DELETE FROM album_links WHERE asset_id IN ${JSON_LIST}`, [
    JSON.stringify(assetIds),
  ]);
}
