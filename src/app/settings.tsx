export { ErrorScreen as ErrorBoundary } from "../components/ErrorScreen";
export { SettingsScreen as default } from "../screens/settings/SettingsScreen";
