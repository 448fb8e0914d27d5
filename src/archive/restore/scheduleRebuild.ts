import { readAppState, updateAppState } from "../../db/repositories/appState";
import { allDocuments } from "../../db/repositories/documents";
import type { Sql } from "../../platform/types";

/** Has the next launch rebuild any unedited documents that an older engine made. */
export async function scheduleRebuild(sql: Sql): Promise<void> {
  let { engineVersion } = await readAppState(sql);
  for (const document of await allDocuments(sql)) {
    if (!document.userEdited) engineVersion = Math.min(engineVersion, document.engineVersion);
  }
  await updateAppState(sql, { engineVersion });
}
