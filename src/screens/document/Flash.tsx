import { EaseView } from "react-native-ease";
import { useReducedMotion } from "react-native-reanimated";
import { useUnistyles } from "react-native-unistyles";

import { radius } from "../../styles/tokens";

const HOLD_MS = 1400;
const FADE_MS = 700;

/** Marks the row that a link led to, then fades. */
export function Flash({ onEnd }: { onEnd: () => void }) {
  const { theme } = useUnistyles();
  const still = useReducedMotion();
  return (
    <EaseView
      initialAnimate={{ opacity: 1 }}
      animate={{ opacity: 0 }}
      transition={{ type: "timing", delay: HOLD_MS, duration: still ? 1 : FADE_MS }}
      onTransitionEnd={onEnd}
      style={{
        position: "absolute",
        top: 2,
        bottom: 2,
        left: -8,
        right: -8,
        borderRadius: radius.inset,
        backgroundColor: theme.flash,
      }}
    />
  );
}
