import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { type ColorName, usePalette } from "./palette";
import { Text } from "./Text";
import { radius, spacing } from "./tokens";

interface TagProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function Tag({ label, icon, color = "accent" }: TagProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tag, { borderColor: palette[color] }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionSmall" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  label: { fontWeight: "500" },
});
