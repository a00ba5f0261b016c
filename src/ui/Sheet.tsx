import { BottomSheet } from "@expo/ui/community/bottom-sheet";
import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { common } from "../i18n/common";
import { Surface, useSystemPalette } from "./palette";
import { Snackbar } from "./Snackbar";
import { useSnackbarAnchor } from "./snackbarContext";
import { Text } from "./Text";
import { radius, sizes, spacing } from "./tokens";
import { Touchable } from "./Touchable";
import { useConfirmDiscard } from "./useConfirmDiscard";
import { useKeyboardHeight } from "./useKeyboardHeight";

export interface SheetProps {
  /** Defaults to true, for a sheet that is shown while mounted. */
  isOpen?: boolean;
  /** Called on Back, a swipe down or a tap outside. It must close the sheet. */
  onClose: () => void;
  /** Asks before closing. The form's state must live above the sheet, which remounts if kept. */
  isDirty?: boolean;
  title?: string;
  message?: string;
  /** "list" gives a fixed height and no margins to a child that scrolls itself. */
  body?: "scroll" | "list";
  /** Keeps the title in view while the body scrolls. */
  isTitlePinned?: boolean;
  /** The least distance from the status bar. */
  topGap?: number;
  /** Pinned below the body. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Material's limit for a bottom sheet. */
const MAX_WIDTH = 640;
const DEFAULT_TOP_GAP = 72;

export function Sheet({ isOpen = true, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  isDirty,
  title,
  message,
  body = "scroll",
  isTitlePinned = body === "list",
  topGap = DEFAULT_TOP_GAP,
  footer,
  children,
}: SheetProps): ReactElement {
  const palette = useSystemPalette();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const confirmDiscard = useConfirmDiscard();
  const sheetId = useSnackbarAnchor({ kind: "sheet", bottomOffset: 0 });
  const [footerHeight, setFooterHeight] = useState(0);
  // The native sheet cannot veto a dismissal, so keeping it means presenting it again.
  const [presentationCount, setPresentationCount] = useState(0);
  const maxHeight =
    windowHeight - insets.top - insets.bottom - Math.max(keyboardHeight + spacing.lg, topGap);

  function handleDismiss(): void {
    if (!isDirty) {
      onClose();
      return;
    }
    confirmDiscard((shouldDiscard) => {
      if (shouldDiscard) onClose();
      else setPresentationCount((count) => count + 1);
    });
  }

  const heading = title !== undefined && (
    <View style={isTitlePinned ? styles.fixedHeading : styles.scrollingHeading}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      {message !== undefined && <Text color="secondary">{message}</Text>}
    </View>
  );

  return (
    <BottomSheet
      key={presentationCount}
      enablePanDownToClose
      handleComponent={null}
      onClose={handleDismiss}
      backgroundStyle={{ ...SHEET_SHAPE, backgroundColor: palette.sheet }}
    >
      <Surface kind="system">
        {/* The sheet is a separate Android window, outside the app's gesture root. */}
        <GestureHandlerRootView
          style={[styles.content, body === "list" ? { height: maxHeight } : { maxHeight }]}
        >
          <Touchable
            aria-label={common.closeSheet}

            onPress={handleDismiss}
            style={styles.handleTarget}
          >
            <View style={[styles.handle, { backgroundColor: palette.secondary }]} />
          </Touchable>
          {isTitlePinned && heading}
          {body === "list" ? (
            <View style={styles.listBody}>{children}</View>
          ) : (
            <ScrollView
              nestedScrollEnabled
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.scrollContent}
            >
              {!isTitlePinned && heading}
              {children}
            </ScrollView>
          )}
          {Boolean(footer) && (
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={styles.footer}
            >
              {footer}
            </View>
          )}
          <Snackbar sheetId={sheetId} bottomOffset={footer ? footerHeight : 0} />
        </GestureHandlerRootView>
      </Surface>
    </BottomSheet>
  );
}

const SHEET_SHAPE = {
  padding: 0,
  borderTopLeftRadius: radius.sheet,
  borderTopRightRadius: radius.sheet,
  outlineWidth: 0,
  boxShadow: "0 -8px 32px rgba(0, 0, 0, 0.25)",
};

const styles = StyleSheet.create({
  content: { maxWidth: MAX_WIDTH },
  // The margin lets the target overlap the space above the title.
  handleTarget: {
    alignSelf: "center",
    height: sizes.touchTarget,
    marginBottom: -spacing.md,
    padding: spacing.lg,
  },
  handle: { width: 32, height: 4, borderRadius: radius.full },
  scrollingHeading: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  fixedHeading: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  listBody: { flex: 1 },
  scrollContent: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
