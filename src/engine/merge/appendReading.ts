import { describeFact } from "../facts/describeFact";
import type { Item, Reading } from "../types";

export interface AppendIds {
  documentId: string;
  screenshotId: string;
  newId: () => string;
}

export function appendReading(items: Item[], reading: Reading, ids: AppendIds): Item[] {
  const result = [...items];
  let order = items.reduce((last, item) => Math.max(last, item.order), -1);
  for (const { section, stepNumber, stepList, heading, ...passage } of reading.sentences) {
    const sighting = { ...passage, screenshotId: ids.screenshotId };
    const position = items.findIndex((item) => item.originalText === passage.text);
    const twin = result[position];
    if (twin) {
      result[position] = { ...twin, sightings: [...twin.sightings, sighting] };
      continue;
    }
    const fact = describeFact(passage.text, heading);
    result.push({
      id: ids.newId(),
      documentId: ids.documentId,
      section,
      text: passage.text,
      originalText: passage.text,
      order: ++order,
      stepNumber,
      stepList: stepList === null ? null : `${ids.screenshotId}:${stepList}`,
      label: fact?.label ?? null,
      value: fact?.value ?? null,
      sightings: [sighting],
      conflictGroupId: null,
      verdict: null,
      userEdited: false,
      deletedAt: null,
    });
  }
  return result;
}
