import { Stack } from "expo-router";
import { useUnistyles } from "react-native-unistyles";

import { useCatchUp } from "../../session/useCatchUp";

export function Navigator() {
  const { theme } = useUnistyles();
  useCatchUp();

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: theme.ground } }}>
      <Stack.Screen name="index" />
      <Stack.Screen
        name="source/[documentId]"
        options={{ animation: "fade", gestureEnabled: false }}
      />
    </Stack>
  );
}
