import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { common } from "../i18n/common";
import { Button, type ButtonProps } from "./Button";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { usePalette } from "./palette";
import { Text } from "./Text";
import { spacing } from "./tokens";

const TONES = {
  info: { icon: "info", color: "accent", fill: "card" },
  warning: { icon: "warning", color: "warning", fill: "warningContainer" },
  error: { icon: "error", color: "error", fill: "errorContainer" },
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: ButtonProps;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = "info",
  icon,
  action,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const palette = usePalette();
  const { icon: toneIcon, color, fill } = TONES[tone];
  return (
    <Card aria-live="polite" style={[styles.banner, { backgroundColor: palette[fill] }, style]}>
      <View style={styles.content}>
        <Icon name={icon ?? toneIcon} size={22} color={color} />
        <View style={styles.texts}>
          {title !== undefined && <Text variant="label">{title}</Text>}
          <Text variant="bodySmall">{message}</Text>
          {action && <Button variant="text" isCompact style={styles.action} {...action} />}
        </View>
      </View>
      {onDismiss && (
        <IconButton icon="close" label={common.dismiss} color="secondary" onPress={onDismiss} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "flex-start" },
  content: {
    flex: 1,
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  texts: { flex: 1, gap: 2 },
  // Aligns the text button's label, not its touch target, with the message.
  action: { alignSelf: "flex-start", marginLeft: -14, marginTop: -6, marginBottom: -14 },
});
