import type { ComponentType, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

/** A dialog that is shown while it is mounted. Times are "HH:mm". */
export interface TimePickerProps {
  value: string;
  is24Hour: boolean;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}

export interface PagerProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export interface UiComponents {
  TimePicker: ComponentType<TimePickerProps>;
  Pager: ComponentType<PagerProps>;
}

/** The views that an entry point supplies. */
export interface AppComponents extends UiComponents {
  /** The content of the ad slot. */
  Ad: ComponentType;
}
