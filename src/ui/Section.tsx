import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Text } from "./Text";
import { spacing } from "./tokens";

interface SectionProps {
  title?: string;
  /** Explanatory text below the content. */
  note?: string;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Section({ title, note, children, style }: SectionProps): ReactElement {
  return (
    <View style={[styles.section, style]}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="secondary" style={styles.text}>
          {title}
        </Text>
      )}
      {children}
      {note !== undefined && (
        <Text variant="caption" color="secondary" style={styles.text}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  text: { paddingHorizontal: spacing.sm },
});
