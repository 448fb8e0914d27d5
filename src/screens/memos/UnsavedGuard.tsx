import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { ConfirmDialog } from "../../components/ConfirmDialog";

/** Asks before Back, a swipe or closing the tab drops text that could not be saved. */
export function UnsavedGuard({ active }: { active: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [departure, setDeparture] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setDeparture(data.action));

  useEffect(() => {
    if (!active || Platform.OS !== "web") return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  }, [active]);

  if (!departure) return null;
  return (
    <ConfirmDialog
      destructive
      title={t("common.discardTitle")}
      detail={t("memos.leaveDetail")}
      confirmLabel={t("common.discard")}
      onAnswer={(confirmed) => {
        setDeparture(null);
        if (confirmed) navigation.dispatch(departure);
      }}
    />
  );
}
