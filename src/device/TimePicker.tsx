import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { format, parse } from "date-fns";
import type { ReactElement } from "react";

import type { TimePickerProps } from "../services/components";

const TIME_FORMAT = "HH:mm";
/** A day without a daylight saving transition, on which every time exists. */
const REFERENCE_DATE = new Date(2026, 0, 15);

export function TimePicker({
  value,
  is24Hour,
  onConfirm,
  onDismiss,
}: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      presentation="dialog"
      value={parse(value, TIME_FORMAT, REFERENCE_DATE)}
      is24Hour={is24Hour}
      onValueChange={(_event, date) => onConfirm(format(date, TIME_FORMAT))}
      onDismiss={onDismiss}
    />
  );
}
