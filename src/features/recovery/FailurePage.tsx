import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getErrorMessage } from "../../domain/errors";
import { strings } from "../../i18n";
import { Card } from "../../ui/Card";
import { usePalette } from "../../ui/palette";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";

/** A full screen that needs neither the store nor the router. */
export function FailurePage(props: { children: ReactNode; footer?: ReactNode }): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  // The router hides the splash screen when it is ready, which it may never be here.
  useEffect(() => hideSplashScreen(), []);
  const insetStyle = { paddingTop: insets.top, paddingBottom: insets.bottom };
  return (
    <View style={[styles.page, insetStyle, { backgroundColor: palette.background }]}>
      <StatusBar style={palette.scheme === "dark" ? "light" : "dark"} />
      <ScrollView contentContainerStyle={styles.content}>{props.children}</ScrollView>
      <View style={styles.footer}>{props.footer}</View>
    </View>
  );
}

export function ErrorDetails({ error }: { error: unknown }): ReactElement {
  return (
    <Card isPadded style={styles.details}>
      <Text variant="label">{strings.recovery.details}</Text>
      <Text variant="caption" color="secondary" numberOfLines={4} selectable>
        {getErrorMessage(error)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, padding: spacing.lg },
  details: { gap: spacing.xs },
});
