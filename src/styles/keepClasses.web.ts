import { UnistylesRuntime } from "react-native-unistyles";

/**
 * Unistyles drops a class with its last element, and restyles the whole page for each class that it
 * adds or drops. Kept classes make that a cost of a screen's first visit only. It has no such setting.
 */
export function keepClasses(): void {
  const { services } = UnistylesRuntime as unknown as { services: { shadowRegistry: object } };
  Object.assign(services.shadowRegistry, { add() {}, remove() {} });
}
