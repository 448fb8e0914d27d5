export { ErrorScreen as ErrorBoundary } from "../components/ErrorScreen";
export { OnboardingScreen as default } from "../screens/onboarding/OnboardingScreen";
