import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useState } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { common } from "../i18n/common";
import { IconButton } from "./IconButton";
import { navigateBack } from "./navigateBack";
import { usePalette } from "./palette";
import { useSnackbarOffset } from "./snackbarContext";
import { Text } from "./Text";
import { sizes, spacing, typography } from "./tokens";

export interface ScreenProps {
  title: string;
  subtitle?: string;
  backIcon?: "arrow_back" | "close";
  onBack?: () => void;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /**
   * "scroll" scrolls the title and the children, with margins and gaps. "list" fixes the title and
   * leaves the rest to a child that scrolls itself, padded with `useListContentStyle`.
   */
  body?: "scroll" | "list";
  /** Pinned above the navigation bar and the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  children?: ReactNode;
}

const FLOATING_BUTTON_CLEARANCE = sizes.button + spacing.lg;

/** Content padding of a scrolling body: margins, and room for the navigation bar. */
export function useListContentStyle({
  hasFooter = false,
  hasFloatingButton = false,
}: { hasFooter?: boolean; hasFloatingButton?: boolean } = {}): ViewStyle {
  const insets = useSafeAreaInsets();
  const bottomInset = hasFooter ? 0 : insets.bottom;
  return {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg + bottomInset + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0),
  };
}

export function Screen({
  title,
  subtitle,
  backIcon = "arrow_back",
  onBack = navigateBack,
  actions,
  body = "scroll",
  footer,
  floatingButton,
  children,
}: ScreenProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasFooter = Boolean(footer);
  const hasFloatingButton = Boolean(floatingButton);
  const contentStyle = useListContentStyle({ hasFooter, hasFloatingButton });
  const [footerHeight, setFooterHeight] = useState(0);
  const [isTitleScrolledOut, setIsTitleScrolledOut] = useState(false);
  const bottomOffset = hasFooter ? footerHeight : insets.bottom;
  useSnackbarOffset(bottomOffset + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0));

  const heading = (
    <View style={body === "list" ? styles.fixedHeading : styles.scrollingHeading}>
      <Text role="heading" variant="title" numberOfLines={2}>
        {title}
      </Text>
      {subtitle !== undefined && <Text color="secondary">{subtitle}</Text>}
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: palette.background, paddingTop: insets.top }]}
    >
      <StatusBar style={palette.scheme === "dark" ? "light" : "dark"} />
      <View style={styles.header}>
        <IconButton
          icon={backIcon}
          label={backIcon === "close" ? common.close : common.back}
          onPress={onBack}
        />
        <Text aria-hidden variant="headline" numberOfLines={1} style={styles.headerTitle}>
          {body === "scroll" && isTitleScrolledOut ? title : ""}
        </Text>
        {actions}
      </View>
      <View style={styles.fill}>
        {body === "list" ? (
          <>
            {heading}
            {children}
          </>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={32}
            onScroll={({ nativeEvent }) =>
              setIsTitleScrolledOut(nativeEvent.contentOffset.y > typography.title.lineHeight)
            }
            contentContainerStyle={[styles.scrollContent, contentStyle]}
          >
            {heading}
            {children}
          </ScrollView>
        )}
      </View>
      {hasFooter && (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
        >
          {footer}
        </View>
      )}
      {hasFloatingButton && (
        <View style={[styles.floatingButton, { bottom: bottomOffset + spacing.lg }]}>
          {floatingButton}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.sm,
  },
  headerTitle: { flex: 1, paddingHorizontal: spacing.sm },
  fixedHeading: { gap: spacing.xs, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  scrollingHeading: { gap: spacing.xs, paddingHorizontal: spacing.sm, marginBottom: -spacing.xs },
  scrollContent: { flexGrow: 1, gap: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  floatingButton: { position: "absolute", right: spacing.lg },
});
