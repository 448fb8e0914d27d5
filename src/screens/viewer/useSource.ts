import { type SourceView, sourceView } from "../../library/sourceView";
import { useRead } from "../../session/useRead";

export function useSource(screenshotId: string): SourceView | null | undefined {
  return useRead(["source", screenshotId], (session) => sourceView(session, screenshotId));
}
