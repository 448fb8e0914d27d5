export { ErrorScreen as ErrorBoundary } from "../components/ErrorScreen";
export { MemoScreen as default } from "../screens/memos/MemoScreen";
