import { type ReactNode, useState } from "react";

import type { TimePickerProps } from "../../src/services/components";
import { SystemDialog } from "../preview/systemUi/SystemDialog";

export function WebTimePicker({ value, onConfirm, onDismiss }: TimePickerProps): ReactNode {
  const [time, setTime] = useState(value);
  return (
    <SystemDialog
      title="Select time"
      onCancel={onDismiss}
      actions={[
        { label: "Cancel", onPress: onDismiss },
        { label: "OK", onPress: () => onConfirm(time), isDisabled: time === "" },
      ]}
    >
      <input
        className="time-input"
        type="time"
        aria-label="Time"
        value={time}
        onChange={(event) => setTime(event.target.value)}
      />
    </SystemDialog>
  );
}
