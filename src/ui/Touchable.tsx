import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { common } from "../i18n/common";
import { playHaptic } from "./haptics";
import { usePalette } from "./palette";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress" | "onLongPress"> {
  style?: StyleProp<ViewStyle>;
  /** "highlight" tints the background, for controls that have no fill of their own. */
  feedback?: "fade" | "highlight";
  onPress?: () => void;
  onLongPress?: () => void;
  /** Name of the screen-reader action that replaces the long press. */
  longPressLabel?: string;
}

/** Base of every control: button role, pressed and disabled states, accessible long press. */
export function Touchable({
  style,
  feedback = "fade",
  onPress,
  onLongPress,
  longPressLabel = common.moreOptions,
  accessibilityActions = [],
  onAccessibilityAction,
  ...pressableProps
}: TouchableProps): ReactElement {
  const palette = usePalette();
  const pressedStyle = feedback === "fade" ? styles.faded : { backgroundColor: palette.pressed };
  const longPressActions = onLongPress ? [{ name: "longpress", label: longPressLabel }] : [];

  function handleLongPress(): void {
    playHaptic("longPress");
    onLongPress?.();
  }

  return (
    <Pressable
      role="button"
      onPress={onPress && (() => onPress())}
      onLongPress={onLongPress && handleLongPress}
      accessibilityActions={[...longPressActions, ...accessibilityActions]}
      onAccessibilityAction={(event) => {
        if (event.nativeEvent.actionName === "longpress") onLongPress?.();
        else onAccessibilityAction?.(event);
      }}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
