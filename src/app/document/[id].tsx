export { ErrorScreen as ErrorBoundary } from "../../components/ErrorScreen";
export { DocumentScreen as default } from "../../screens/document/DocumentScreen";
