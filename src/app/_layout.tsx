export { ErrorScreen as ErrorBoundary } from "../components/ErrorScreen";
export { AppShell as default } from "../screens/shell/AppShell";
