import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";

/** The system's own feedback needs no VIBRATE permission, which the app does not hold. */
export function playLongPressHaptic(): void {
  void performAndroidHapticsAsync(AndroidHaptics.Long_Press);
}
