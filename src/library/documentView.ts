import type { Memo, Screenshot, TopicDocument } from "../db/model";
import { findLiveDocument } from "../db/repositories/documents";
import { itemsOfDocuments } from "../db/repositories/items";
import { memosOfDocument } from "../db/repositories/memos";
import { screenshotsOfDocument } from "../db/repositories/screenshots";
import { inDisplayOrder } from "../engine/merge/displayOrder";
import type { Item } from "../engine/types";
import type { Services } from "./services";

export interface DocumentView {
  document: TopicDocument;
  /** In display order, with the superseded items and without the deleted ones. */
  items: Item[];
  /** Oldest first. */
  sources: Screenshot[];
  memos: Memo[];
}

/** Null if the document has been deleted or merged away. */
export function documentView({ db }: Services, id: string): Promise<DocumentView | null> {
  return db.read(async (sql) => {
    const document = await findLiveDocument(sql, id);
    if (!document) return null;
    return {
      document,
      items: inDisplayOrder(await itemsOfDocuments(sql, [id])),
      sources: await screenshotsOfDocument(sql, id),
      memos: (await memosOfDocument(sql, id)).filter((memo) => memo.deletedAt === null),
    };
  });
}
