import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import * as areas from "./areas";

export type Language = "en" | "ko";

type Areas = typeof areas;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof Areas]: Areas[Area]["en"] } };
  }
}

const stringsIn = (language: Language) => ({
  translation: Object.fromEntries(
    Object.entries(areas).map(([name, area]) => [name, area[language]]),
  ),
});

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: stringsIn("en"), ko: stringsIn("ko") },
  initAsync: false,
  // React renders strings as text, so escaping would only show up as entities.
  interpolation: { escapeValue: false },
});
