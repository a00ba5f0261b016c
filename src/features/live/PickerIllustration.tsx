import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../i18n";
import { Icon } from "../../ui/Icon";
import { Surface, usePalette } from "../../ui/palette";
import { Text } from "../../ui/Text";
import { radius, spacing, wallpaperPalette } from "../../ui/tokens";
import { SkyGradient } from "./SkyGradient";

/** The bottom of the system picker, with a tap on its one button. */
export function PickerIllustration({ isGranted }: { isGranted: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <SkyGradient aria-hidden style={styles.picker}>
      <View style={styles.outerRipple}>
        <View style={styles.innerRipple}>
          <Surface kind="wallpaper">
            <View style={styles.button}>
              <Text variant="label" color="onAccent" allowFontScaling={false}>
                {strings.live.accessibility.illustrationButton}
              </Text>
            </View>
          </Surface>
        </View>
        <View style={[styles.pointer, { backgroundColor: palette.background }]}>
          <Icon name={isGranted ? "check" : "touch_app"} color={isGranted ? "success" : "accent"} />
        </View>
      </View>
    </SkyGradient>
  );
}

const RIPPLE = {
  padding: 10,
  borderRadius: radius.full,
  backgroundColor: "rgba(255, 255, 255, 0.16)",
};

const styles = StyleSheet.create({
  picker: {
    height: 124,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
  },
  outerRipple: RIPPLE,
  innerRipple: RIPPLE,
  button: {
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
    borderRadius: radius.full,
    backgroundColor: wallpaperPalette.accent,
  },
  pointer: {
    position: "absolute",
    right: 0,
    bottom: -spacing.xs,
    padding: 10,
    borderRadius: radius.full,
    boxShadow: "0 2px 8px rgba(0, 0, 0, 0.3)",
  },
});
