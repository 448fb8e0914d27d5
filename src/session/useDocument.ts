import { type DocumentView, documentView } from "../library/documentView";
import { useRead } from "./useRead";

/** Shared by the Document and the Source Viewer, so that a tap needs no new query. */
export function useDocument(id: string): DocumentView | null | undefined {
  return useRead(["document", id], (session) => documentView(session, id));
}
