import { Presets } from "react-native-pulsar";

export function playLongPressHaptic(): void {
  Presets.System.impactMedium();
}
