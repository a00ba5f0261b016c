import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { common } from "../i18n/common";
import { IconButton } from "./IconButton";
import { navigateBack } from "./navigateBack";
import { Surface } from "./palette";
import { Scrim } from "./Scrim";
import { useSnackbarOffset } from "./snackbarContext";
import { CARD_SCRIM_OPACITY, sizes, spacing, wallpaperPalette } from "./tokens";

export interface WallpaperScreenProps {
  /** Fills the screen, and receives the touches that no control takes. */
  background: ReactNode;
  /** `null` omits the button. */
  backIcon?: "arrow_back" | "close" | null;
  onBack?: () => void;
  /** Text and chips between the back button and the actions, over a scrim. */
  top?: ReactNode;
  /** Round icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Controls over a scrim, with margins and gaps. Scrolls when it does not fit. */
  bottom?: ReactNode;
  /** Stays in view below `bottom`, which it needs. */
  footer?: ReactNode;
  /** All text of `bottom` is on cards, so a lighter scrim keeps its contrast. */
  isBottomOnCards?: boolean;
  /** Shows the background alone and keeps the controls mounted. */
  areControlsHidden?: boolean;
  /** Fills the space between the header and `bottom`, with no scrim. */
  children?: ReactNode;
}

export function WallpaperScreen({
  background,
  backIcon = "arrow_back",
  onBack = navigateBack,
  top,
  actions,
  bottom,
  footer,
  isBottomOnCards = false,
  areControlsHidden = false,
  children,
}: WallpaperScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);
  const insetStyle = { paddingBottom: insets.bottom + spacing.md };
  useSnackbarOffset(bottom ? bottomHeight : insets.bottom);

  return (
    <Surface kind="wallpaper">
      <View style={styles.screen}>
        <StatusBar style="light" />
        <View style={StyleSheet.absoluteFill}>{background}</View>
        <View style={[styles.layer, areControlsHidden && styles.hidden]}>
          {/* Both scrims lie below both groups of controls, which their fades can reach. */}
          <View style={[styles.scrimAnchor, { top: 0, height: top ? headerHeight : 0 }]}>
            <Scrim edge="top" />
          </View>
          {Boolean(bottom) && (
            <View style={[styles.scrimAnchor, { bottom: 0, height: bottomHeight }]}>
              <Scrim edge="bottom" opacity={isBottomOnCards ? CARD_SCRIM_OPACITY : undefined} />
            </View>
          )}
          <View
            onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
            style={[styles.header, { paddingTop: insets.top + spacing.md }]}
          >
            {backIcon && (
              <IconButton
                variant="round"
                size={sizes.touchTarget}
                icon={backIcon}
                label={backIcon === "close" ? common.close : common.back}
                onPress={onBack}
              />
            )}
            <View style={styles.top}>{top}</View>
            {actions}
          </View>
          <View style={styles.middle}>{children}</View>
          {Boolean(bottom) && (
            <View
              onLayout={({ nativeEvent }) => setBottomHeight(nativeEvent.layout.height)}
              style={styles.bottom}
            >
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.bottomContent, !footer && insetStyle]}
              >
                {bottom}
              </ScrollView>
              {Boolean(footer) && <View style={[styles.bottomContent, insetStyle]}>{footer}</View>}
            </View>
          )}
        </View>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: wallpaperPalette.background },
  layer: { flex: 1, pointerEvents: "box-none" },
  hidden: { opacity: 0 },
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
  scrimAnchor: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
  top: { flex: 1, alignItems: "flex-start", paddingLeft: spacing.xs, pointerEvents: "box-none" },
  middle: { flex: 1, minHeight: spacing.sm, zIndex: 1, pointerEvents: "box-none" },
  bottom: { flexShrink: 1, gap: spacing.md },
  bottomContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
