import { type ReactElement, useEffect, useRef, useState } from "react";
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";
import { common } from "../i18n/common";
import { Icon, type IconName } from "./Icon";
import { usePalette } from "./palette";
import { Text } from "./Text";
import { radius, spacing, typography } from "./tokens";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Shows a counter. Longer text is kept, so that the caller's validation can name the limit. */
  maxLength?: number;
  error?: string | null;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A sheet takes the input focus only once its window is shown. */
const AUTO_FOCUS_DELAY_MS = 250;

export function TextField({
  label,
  maxLength,
  error,
  icon,
  style,
  autoFocus,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? palette.accent : palette.border;
  const borderColor = error ? palette.error : focusColor;
  const { length } = inputProps.value;

  useEffect(() => {
    if (!autoFocus) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <View style={[styles.container, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[styles.field, { backgroundColor: palette.card, borderColor }]}
      >
        {icon && <Icon name={icon} color="secondary" />}
        <View style={styles.texts}>
          <Text variant="caption" color={error ? "error" : "secondary"}>
            {label}
          </Text>
          <TextInput
            ref={inputRef}
            aria-label={label}
            placeholderTextColor={palette.secondary}
            cursorColor={palette.accent}
            selectionHandleColor={palette.accent}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, { color: palette.text }]}
            {...inputProps}
          />
        </View>
        {maxLength !== undefined && (
          <Text variant="caption" color={length > maxLength ? "error" : "secondary"}>
            {common.characterCount(length, maxLength)}
          </Text>
        )}
      </Pressable>
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" variant="caption" color="error" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: {
    minHeight: 68,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 2,
  },
  texts: { flex: 1 },
  input: { ...typography.body, padding: 0, outlineWidth: 0, outlineStyle: "solid" },
  error: { paddingHorizontal: spacing.lg },
});
