export { ErrorScreen as ErrorBoundary } from "../../components/ErrorScreen";
export { ViewerScreen as default } from "../../screens/viewer/ViewerScreen";
