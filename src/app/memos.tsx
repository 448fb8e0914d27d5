export { ErrorScreen as ErrorBoundary } from "../components/ErrorScreen";
export { MemosScreen as default } from "../screens/memos/MemosScreen";
