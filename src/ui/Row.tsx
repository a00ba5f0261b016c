import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./Icon";
import type { ColorName } from "./palette";
import { Text } from "./Text";
import { Thumbnail, type ThumbnailSource } from "./Thumbnail";
import { sizes, spacing } from "./tokens";
import { Touchable, type TouchableProps } from "./Touchable";
import { useIsLargeText } from "./useIsLargeText";

export interface RowProps extends Omit<TouchableProps, "children" | "disabled"> {
  title: string;
  subtitle?: string;
  /** A line in the error color, above the subtitle. */
  error?: string;
  icon?: IconName;
  /** `null` shows the placeholder. */
  thumbnail?: ThumbnailSource;
  /** Replaces the icon or thumbnail. */
  leading?: ReactNode;
  value?: string;
  /** A `Tag` at the end. Like `value`, it moves below the texts when they are large. */
  tag?: ReactNode;
  /** Non-interactive content at the end, such as an icon. */
  trailing?: ReactNode;
  /** A separate control at the end, outside the row's touch target. */
  action?: ReactNode;
  hasChevron?: boolean;
  /** Color of the title and the icon. */
  color?: ColorName;
  subtitleColor?: ColorName;
  /** Line limit of the title and of the subtitle. */
  numberOfLines?: number;
  isDisabled?: boolean;
}

export function Row({
  title,
  subtitle,
  error,
  icon,
  thumbnail,
  leading,
  value,
  tag,
  trailing,
  action,
  hasChevron,
  color,
  subtitleColor = "secondary",
  numberOfLines,
  isDisabled,
  style,
  ...touchableProps
}: RowProps): ReactElement {
  const isStacked = useIsLargeText();
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={color ?? "accent"} />}
      {thumbnail !== undefined && <Thumbnail source={thumbnail} width={40} height={56} />}
      <View style={styles.texts}>
        <Text color={color} numberOfLines={numberOfLines}>
          {title}
        </Text>
        {error !== undefined && (
          <Text variant="caption" color="error">
            {error}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color={subtitleColor} numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
        {value !== undefined && isStacked && (
          <Text variant="bodySmall" color="secondary">
            {value}
          </Text>
        )}
        {Boolean(tag) && isStacked && <View style={styles.stackedTag}>{tag}</View>}
      </View>
      {value !== undefined && !isStacked && (
        <Text variant="bodySmall" color="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {!isStacked && tag}
      {trailing}
      {hasChevron && <Icon name="chevron_right" size={22} color="secondary" />}
    </>
  );
  const contentStyle = [
    styles.content,
    Boolean(action) && styles.contentBeforeAction,
    isStacked && styles.wideContent,
    style,
  ];

  return (
    <View style={[styles.row, isStacked && styles.wrappingRow]}>
      {touchableProps.onPress || touchableProps.onLongPress ? (
        <Touchable
          feedback="highlight"
          disabled={isDisabled}
          style={contentStyle}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle} testID={touchableProps.testID}>
          {content}
        </View>
      )}
      {Boolean(action) && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  // A wide action then moves below the texts, while an icon button stays beside them.
  wrappingRow: { flexWrap: "wrap", justifyContent: "flex-end" },
  wideContent: { flexBasis: "70%" },
  content: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
  },
  contentBeforeAction: { paddingRight: spacing.xs },
  texts: { flex: 1 },
  stackedTag: { alignSelf: "flex-start", marginTop: spacing.xs },
  value: { maxWidth: "45%" },
  action: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
});
