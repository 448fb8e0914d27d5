import { View } from "react-native";
import { EaseView } from "react-native-ease";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { radius } from "../../styles/tokens";

/** Marks the row that a link led to. Nothing moves, so it also shows under Reduce Motion. */
export function Flash({ onEnd }: { onEnd: () => void }) {
  const { theme } = useUnistyles();
  return (
    <View testID="flash" style={styles.frame}>
      <EaseView
        initialAnimate={{ opacity: 1 }}
        animate={{ opacity: 0 }}
        // The curve holds, then fades, as the browser's version ignores a delay.
        transition={{ type: "timing", duration: 2400, easing: [1, 0, 0.9, 0] }}
        onTransitionEnd={onEnd}
        style={{ flex: 1, borderRadius: radius.inset, backgroundColor: theme.flash }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", top: 2, bottom: 2, left: -8, right: -8 },
});
