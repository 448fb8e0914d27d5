// Themes and strings must exist before the router loads any screen.
import "./src/styles/configure";
import "./src/i18n/i18n";
import "expo-router/entry";
