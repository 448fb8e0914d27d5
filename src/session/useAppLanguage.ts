import { useLocales } from "expo-localization";
import { useLayoutEffect } from "react";
import { Platform } from "react-native";

import { i18n } from "../i18n/i18n";
import { usePreferences } from "./preferences";

/** Keeps the interface in the chosen language, or the first system language that the app speaks. */
export function useAppLanguage(): void {
  const choice = usePreferences((preferences) => preferences.language);
  const system = useLocales().find(
    ({ languageCode }) => languageCode === "ko" || languageCode === "en",
  );
  const language = choice === "system" ? (system?.languageCode ?? "en") : choice;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === "web") document.documentElement.setAttribute("lang", language);
  }, [language]);
}
