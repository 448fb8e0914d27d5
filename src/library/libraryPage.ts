import { type LibraryCursor, type LibraryRow, libraryRows } from "../db/repositories/libraryRows";
import type { Services } from "./services";

export type { LibraryCursor, LibraryRow };

export interface LibraryPage {
  rows: LibraryRow[];
  next: LibraryCursor | null;
}

/** Last updated first. Pass null for the first page, then each page's `next`. */
export async function libraryPage(
  { db }: Services,
  after: LibraryCursor | null = null,
  size = 30,
): Promise<LibraryPage> {
  const found = await libraryRows(db, after, size + 1);
  const rows = found.slice(0, size);
  const last = found.length > size ? rows.at(-1) : undefined;
  return { rows, next: last ? { updatedAt: last.updatedAt, id: last.id } : null };
}
