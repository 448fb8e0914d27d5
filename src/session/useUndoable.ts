import { useTranslation } from "react-i18next";

import type { Undo } from "../library/undo";
import type { Session } from "./openSession";
import { showToast } from "./toasts";
import { useWrite } from "./useWrite";

/** Runs a delete, then says `done` with an offer to undo it. */
export function useUndoable(): (
  done: string,
  remove: (session: Session) => Promise<Undo>,
) => Promise<boolean> {
  const { t } = useTranslation();
  const write = useWrite();
  return (done, remove) =>
    write(async (session) => {
      const undo = await remove(session);
      showToast({ text: done, action: { label: t("common.undo"), run: () => void write(undo) } });
    });
}
