import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { HIGHLIGHTER, radius, TOUCH_TARGET } from "../styles/tokens";
import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props {
  label: string;
  done: number;
  /** Zero until it is known. */
  total: number;
  /** Shown in place of "done / total". */
  count?: string;
  onStop?: () => void;
}

export function ProgressPill({ label, done, total, count, onStop }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.pill}>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={styles.words}
      >
        <Text variant="button" tone="darkroom" style={styles.label}>
          {label}
        </Text>
        {total > 0 && (
          <Text variant="meta" tone="darkroom">
            {count ?? t("common.progress", { done, total })}
          </Text>
        )}
      </View>
      {onStop && (
        <Tappable aria-label={t("run.stop")} onPress={onStop} style={styles.stop}>
          <Icon name="x" tone="darkroom" />
        </Tappable>
      )}
      <View style={styles.bar(total > 0 ? done / total : 0)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Dark in both themes, so that the yellow bar shows.
  pill: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 22,
    overflow: "hidden",
    borderRadius: radius.pill,
    backgroundColor: theme.progress,
  },
  words: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
  label: { flex: 1 },
  stop: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginRight: -16,
    alignItems: "center",
    justifyContent: "center",
  },
  bar: (share: number) => ({
    position: "absolute",
    left: 0,
    right: `${100 - Math.round(share * 100)}%` as const,
    bottom: 0,
    height: 4,
    backgroundColor: HIGHLIGHTER,
  }),
}));
