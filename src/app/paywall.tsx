export { ErrorScreen as ErrorBoundary } from "../components/ErrorScreen";
export { PaywallScreen as default } from "../screens/paywall/PaywallScreen";
