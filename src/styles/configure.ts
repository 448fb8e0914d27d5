import { StyleSheet } from "react-native-unistyles";

import { dark, light, type Theme } from "./themes";

declare module "react-native-unistyles" {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

StyleSheet.configure({ themes: { light, dark }, settings: { adaptiveThemes: true } });
