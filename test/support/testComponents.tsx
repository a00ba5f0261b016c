import { Children, type ReactNode } from "react";
import { TextInput, View } from "react-native";

import { PlaceholderAd } from "../../dev/components/PlaceholderAd";
import type { AppComponents, PagerProps, TimePickerProps } from "../../src/services/components";

/** Confirm with `fireEvent.changeText(picker, "17:30")`, dismiss with `fireEvent(picker, "blur")`. */
function TimePicker({ value, onConfirm, onDismiss }: TimePickerProps): ReactNode {
  return (
    <TextInput testID="time-picker" value={value} onChangeText={onConfirm} onBlur={onDismiss} />
  );
}

/** Renders the current page only. Swipe with `fireEvent(pager, "pageChange", pageIndex)`. */
function Pager({ pageIndex, children }: PagerProps): ReactNode {
  return <View testID="pager">{Children.toArray(children)[pageIndex]}</View>;
}

export const testComponents: AppComponents = { TimePicker, Pager, Ad: PlaceholderAd };
