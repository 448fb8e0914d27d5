export { ErrorScreen as ErrorBoundary } from "../components/ErrorScreen";
export { PermissionScreen as default } from "../screens/permission/PermissionScreen";
