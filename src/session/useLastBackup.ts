import { useTranslation } from "react-i18next";

import { useDates } from "../i18n/useDates";
import { lastBackupAt } from "../library/overview";
import { useRead } from "./useRead";

/** When the last backup was made, in words. */
export function useLastBackup(): string {
  const { t } = useTranslation();
  const dates = useDates();
  const time = useRead(["lastBackup"], lastBackupAt);
  if (time === undefined) return t("common.loading");
  return time === null ? t("backup.never") : t("backup.last", { date: dates.moment(time) });
}
