export { ErrorScreen as ErrorBoundary } from "../components/ErrorScreen";
export { CleanupScreen as default } from "../screens/cleanup/CleanupScreen";
