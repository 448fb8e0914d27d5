export { ErrorScreen as ErrorBoundary } from "../components/ErrorScreen";
export { LibraryScreen as default } from "../screens/library/LibraryScreen";
