import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { MARGIN } from "../styles/tokens";
import { BackButton } from "./BackButton";
import { Screen } from "./Screen";
import { Text } from "./Text";

interface Props {
  title: string;
  /** The main action, and whatever reports on it. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with a back button, a title and content that scrolls. */
export function Page({ title, footer, children }: Props) {
  return (
    <Screen bar={<BackButton />}>
      <PageBody>
        <PageTitle title={title} />
        {children}
      </PageBody>
      <PageFooter>{footer}</PageFooter>
    </Screen>
  );
}

export function PageBody({ children }: { children: ReactNode }) {
  return (
    // Focusable, so that a keyboard can scroll a page that holds no control.
    <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
      <View style={styles.body}>{children}</View>
    </ScrollView>
  );
}

export function PageTitle({ title }: { title: string }) {
  return (
    <Text variant="display" role="heading" aria-level={1} style={styles.title}>
      {title}
    </Text>
  );
}

/** Stays under the thumb and clear of the home bar. Empty, it only clears the home bar. */
export function PageFooter({ children }: { children?: ReactNode }) {
  return <View style={styles.footer(Boolean(children))}>{children}</View>;
}

const styles = StyleSheet.create((_theme, runtime) => ({
  body: { flexGrow: 1, gap: 10, paddingHorizontal: MARGIN, paddingBottom: MARGIN },
  title: { paddingHorizontal: 4 },
  footer: (filled: boolean) => ({
    gap: 8,
    paddingHorizontal: MARGIN,
    paddingTop: filled ? 10 : 0,
    paddingBottom: runtime.insets.bottom + (filled ? MARGIN : 0),
  }),
}));
