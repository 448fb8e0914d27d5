import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

export function StepDots({ step, total }: { step: number; total: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t("onboarding.step", { step: step + 1, total })}
      style={styles.row}
    >
      {Array.from({ length: total }, (_, position) => (
        <View key={position} style={styles.dot(position === step)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", justifyContent: "center", gap: 6, paddingBottom: 12 },
  dot: (current: boolean) => ({
    width: current ? 20 : 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: current ? theme.ink : theme.hairline,
  }),
}));
