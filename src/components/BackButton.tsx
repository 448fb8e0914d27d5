import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconButton } from "./IconButton";

/** A screen opened by its address has nothing behind it, so it leads to the Library. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function BackButton() {
  const { t } = useTranslation();
  return <IconButton icon="chevron-left" label={t("common.back")} onPress={goBack} />;
}
