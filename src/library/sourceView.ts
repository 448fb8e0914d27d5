import type { Screenshot } from "../db/model";
import { recognizedText } from "../db/repositories/recognitions";
import { findScreenshot, setReviewed } from "../db/repositories/screenshots";
import { isInAlbum } from "./isInAlbum";
import type { Services } from "./services";

export interface SourceView {
  screenshot: Screenshot;
  /** Every recognized line, for when the copy cannot be shown. */
  text: string;
  /** Whether the album has the photo right now. */
  inAlbum: boolean;
}

export async function sourceView({ album, db }: Services, id: string): Promise<SourceView | null> {
  const screenshot = await findScreenshot(db, id);
  if (!screenshot) return null;
  const inAlbum = await isInAlbum(album, screenshot);
  return { screenshot, inAlbum, text: await recognizedText(db, id) };
}

export function markReviewed({ db }: Services, id: string, reviewed: boolean): Promise<void> {
  return db.transaction((sql) => setReviewed(sql, [id], reviewed));
}
