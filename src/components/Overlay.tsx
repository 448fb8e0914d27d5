import { BlurView } from "expo-blur";
import type { ReactNode } from "react";
import { Modal, Pressable, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { COLUMN_WIDTH, darkroom, MARGIN } from "../styles/tokens";

const FILL = { position: "absolute", inset: 0 } as const;

interface Props {
  label: string;
  /** A tap beside the content, Escape, or Android's Back. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Content over a dimmed blur, kept above the keyboard. */
export function Overlay({ label, onDismiss, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onDismiss}
    >
      <BlurView intensity={30} tint="dark" style={FILL} />
      <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={onDismiss} />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
        <View pointerEvents="box-none" style={styles.column}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  backdrop: { ...FILL, backgroundColor: darkroom.backdrop },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    justifyContent: "center",
    paddingHorizontal: MARGIN,
    paddingTop: runtime.insets.top + 12,
    paddingBottom: runtime.insets.bottom + 12,
  },
}));
