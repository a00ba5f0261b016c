import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { type ColorName, usePalette } from "./palette";
import { Text } from "./Text";
import type { ThumbnailSource } from "./Thumbnail";
import { ThumbnailFan } from "./ThumbnailFan";
import { radius, spacing } from "./tokens";

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Up to three, shown instead of the icon. */
  pictures?: readonly ThumbnailSource[];
  icon?: IconName;
  iconColor?: ColorName;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  title,
  message,
  pictures = [],
  icon = "wallpaper",
  iconColor = "accent",
  action,
  secondaryAction,
  style,
}: EmptyStateProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.container, style]}>
      {pictures.length > 0 ? (
        <ThumbnailFan sources={pictures} />
      ) : (
        <View style={[styles.disc, { backgroundColor: palette.card }]}>
          <Icon name={icon} size={40} color={iconColor} />
        </View>
      )}
      <View style={styles.group}>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {(action || secondaryAction) && (
        <View style={styles.group}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xl,
    padding: spacing.xl,
  },
  disc: {
    width: 96,
    height: 96,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  group: { gap: spacing.sm, maxWidth: "100%" },
});
