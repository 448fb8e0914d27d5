export { ErrorScreen as ErrorBoundary } from "../components/ErrorScreen";
export { SearchScreen as default } from "../screens/search/SearchScreen";
