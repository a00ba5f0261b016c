import { type ReactElement, useContext } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { Button } from "./Button";
import { Surface, useSystemPalette } from "./palette";
import { SnackbarStateContext } from "./snackbarContext";
import { Text } from "./Text";
import { darkPalette, radius, sizes, spacing } from "./tokens";
import { useIsLargeText } from "./useIsLargeText";
import { useSnackbar } from "./useSnackbar";

interface SnackbarProps {
  /** The sheet that contains this instance, or `null` for the root view. */
  sheetId: string | null;
  bottomOffset: number;
}

/** Controls that reach higher are covered, so that the snackbar stays on the screen. */
const MAX_OFFSET_SHARES = { inline: 0.7, stacked: 0.4 };

export function Snackbar({ sheetId, bottomOffset }: SnackbarProps): ReactElement | null {
  const state = useContext(SnackbarStateContext);
  const { hideSnackbar } = useSnackbar();
  const isDark = useSystemPalette().scheme === "dark";
  const isStacked = useIsLargeText();
  const maxOffset =
    useWindowDimensions().height * MAX_OFFSET_SHARES[isStacked ? "stacked" : "inline"];
  if (!state.snackbar || state.sheetId !== sheetId) return null;

  const { message, action } = state.snackbar;
  return (
    <Surface kind="dark">
      <View style={[styles.container, { bottom: Math.min(bottomOffset, maxOffset) + spacing.md }]}>
        <Animated.View
          entering={FadeInDown.duration(180)}
          style={[
            styles.bar,
            isStacked && styles.stackedBar,
            isDark && styles.barOnDark,
            !action && styles.nonInteractive,
          ]}
        >
          <Text
            role="alert"
            aria-live="polite"
            variant="bodySmall"
            style={[styles.message, !isStacked && styles.inlineMessage]}
          >
            {message}
          </Text>
          {action && (
            <Button
              variant="text"
              isCompact
              label={action.label}
              onPress={() => {
                hideSnackbar();
                action.onPress();
              }}
              style={isStacked ? styles.stackedAction : styles.inlineAction}
            />
          )}
        </Animated.View>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: "box-none",
  },
  bar: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: darkPalette.card,
    boxShadow: "0 6px 20px rgba(0, 0, 0, 0.35)",
  },
  barOnDark: { backgroundColor: darkPalette.control },
  nonInteractive: { pointerEvents: "none" },
  stackedBar: { flexDirection: "column", alignItems: "stretch" },
  message: { padding: spacing.md },
  inlineMessage: { flex: 1 },
  inlineAction: { maxWidth: "45%" },
  stackedAction: { alignSelf: "flex-end", marginTop: -spacing.md },
});
