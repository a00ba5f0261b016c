import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../ui/Text";
import { spacing } from "../../../ui/tokens";

/** The padded part of a card that holds a rule's controls. */
export function ControlPanel(props: { hint?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.panel}>
      {props.children}
      {props.hint !== undefined && (
        <Text variant="caption" color="secondary" style={styles.hint}>
          {props.hint}
        </Text>
      )}
    </View>
  );
}

export const controlStyles = StyleSheet.create({
  /** Three equal chips to a line, or fewer where a label needs the width. */
  gridChip: { flexGrow: 1, minWidth: "31%" },
});

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.md },
  hint: { paddingHorizontal: spacing.xs },
});
