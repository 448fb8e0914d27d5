// Which of this device's photos the library already knows. Identical photos share one screenshot.

import type { AlbumAsset, Sql } from "../../platform/types";
import type { ScreenshotStatus } from "../model";
import { JSON_LIST, select, upsert } from "../statements";

export interface AlbumLink extends AlbumAsset {
  screenshotId: string;
}

export function linksOfAssets(
  sql: Sql,
  assetIds: string[],
): Promise<(AlbumLink & { status: ScreenshotStatus })[]> {
  return select(
    sql,
    `SELECT asset_id AS id, link.file_name AS fileName, link.captured_at AS capturedAt,
       screenshot_id AS screenshotId, status
     FROM album_links AS link JOIN screenshots ON screenshots.id = screenshot_id
     WHERE asset_id IN ${JSON_LIST}`,
    [JSON.stringify(assetIds)],
  );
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
