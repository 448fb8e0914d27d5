import { describeFact } from "../../engine/facts/describeFact";
import type { Item, Section } from "../../engine/types";
import { requireText } from "../errors";
import type { Services } from "../services";
import type { Undo } from "../undo";
import { changeItems } from "./changeItems";

export const MAX_ITEM_LENGTH = 5000;

/** The recognized words stay in `originalText`. */
export async function editItem(services: Services, itemId: string, typed: string): Promise<void> {
  const text = requireText(typed.normalize("NFC").trim(), MAX_ITEM_LENGTH);
  await changeItems(services, itemId, (item) =>
    item.id === itemId && item.text !== text ? reworded(item, text) : item,
  );
}

export async function moveItem(
  services: Services,
  itemId: string,
  section: Section,
): Promise<void> {
  await changeItems(services, itemId, (item) =>
    item.id === itemId && item.section !== section ? { ...item, section, userEdited: true } : item,
  );
}

export async function deleteItem(services: Services, itemId: string): Promise<Undo> {
  const deletedAt = services.system.now();
  const before = await changeItems(services, itemId, (item) =>
    item.id === itemId ? { ...item, deletedAt } : item,
  );
  // Deleting one side of a conflict ends it, so undoing brings back the user's answer too.
  const groupId = before.find((item) => item.id === itemId)?.conflictGroupId;
  const sides = before.filter((item) => groupId && item.conflictGroupId === groupId);
  return async () => {
    await changeItems(services, itemId, (item) => {
      const side = sides.find(({ id, value }) => id === item.id && value === item.value);
      const answered = side
        ? { ...item, conflictGroupId: side.conflictGroupId, verdict: side.verdict }
        : item;
      return item.id === itemId ? { ...answered, deletedAt: null } : answered;
    });
  };
}

function reworded(item: Item, text: string): Item {
  // Headings are not stored, so a label that came from one stands in for it.
  const heading = describeFact(item.text)?.label === item.label ? null : item.label;
  const { label = null, value = null } = describeFact(text, heading) ?? {};
  const edited = { ...item, text, userEdited: true };
  return label === item.label && value === item.value
    ? edited
    : { ...edited, label, value, conflictGroupId: null, verdict: null };
}
