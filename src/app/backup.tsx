export { ErrorScreen as ErrorBoundary } from "../components/ErrorScreen";
export { BackupScreen as default } from "../screens/backup/BackupScreen";
