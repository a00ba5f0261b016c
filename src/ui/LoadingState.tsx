import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { common } from "../i18n/common";
import { usePalette } from "./palette";
import { Text } from "./Text";
import { spacing } from "./tokens";

export function LoadingState({ message }: { message?: string }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={message ?? common.loading}
        size="large"
        color={palette.accent}
      />
      {message !== undefined && (
        <Text color="secondary" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xxl,
  },
});
