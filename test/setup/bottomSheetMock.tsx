import type { BottomSheetProps } from "@expo/ui/community/bottom-sheet";
import type { ReactElement } from "react";
import { View } from "react-native";

/** `fireEvent(screen.getByTestId("sheet"), "accessibilityEscape")` stands for Android Back. */
export function BottomSheet({ children, onClose }: BottomSheetProps): ReactElement {
  return (
    <View testID="sheet" role="dialog" onAccessibilityEscape={onClose}>
      {children}
    </View>
  );
}
