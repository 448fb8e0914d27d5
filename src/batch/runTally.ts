import type { Filed, RunResult } from "./types";

export function tally(filings: Filed[]): Omit<RunResult, "outcome" | "waiting"> {
  const count = (kind: Filed["kind"]): number =>
    filings.filter((filed) => filed.kind === kind).length;
  const touched = new Set(
    filings.flatMap((filed) => ("documentId" in filed ? filed.documentId : [])),
  );
  return {
    documentsMade: count("made"),
    documentsAddedTo: touched.size - count("made"),
    noText: count("noText"),
    failed: count("failed"),
    alreadyKnown: count("alreadyKnown"),
  };
}
