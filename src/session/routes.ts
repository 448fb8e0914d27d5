import { router } from "expo-router";

/** With `itemId`, the document opens at that item and flashes it. */
export function openDocument(id: string, itemId?: string): void {
  router.push({ pathname: "/document/[id]", params: { id, ...(itemId && { itemId }) } });
}

export function openSource(
  documentId: string,
  at: { itemId: string } | { screenshotId: string },
): void {
  router.push({ pathname: "/source/[documentId]", params: { documentId, ...at } });
}

/** An existing memo by `id`, or a new one that may belong to a document. */
export function openMemo(params: { id: string } | { documentId?: string }): void {
  router.push({ pathname: "/memo", params });
}
